// Command admin is the back-office tool. It works on the database at DATABASE_URL.
package main

import (
	"errors"
	"os"
	"time"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"tenfold/internal/database"
)

func main() {
	rootCommand := newRootCommand()
	rootCommand.SetOut(os.Stdout)
	if rootCommand.Execute() != nil {
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	rootCommand := &cobra.Command{Use: "admin", Short: "Tenfold back office", SilenceUsage: true}
	rootCommand.AddCommand(
		newImportSalonsCommand(),
		newListSalonsCommand(),
		newActivateSalonCommand(),
		newDeactivateSalonCommand(),
		newLinkStaffCommand(),
		newUnlinkStaffCommand(),
		newAddDesignCommand(),
		newRefundGiftCardCommand(),
		newExportSettlementCommand(),
		newVerifyLedgerCommand(),
	)
	return rootCommand
}

// withDatabase adapts run to cobra's RunE, and gives it the migrated database at DATABASE_URL.
func withDatabase(run func(command *cobra.Command, db *gorm.DB, args []string) error) func(*cobra.Command, []string) error {
	return func(command *cobra.Command, args []string) error {
		databaseURL := os.Getenv("DATABASE_URL")
		if databaseURL == "" {
			return errors.New("DATABASE_URL is not set")
		}
		pool, err := database.Connect(command.Context(), databaseURL)
		if err != nil {
			return err
		}
		defer pool.Close()
		if err := database.Migrate(command.Context(), pool); err != nil {
			return err
		}
		db, err := database.Open(pool, time.Now)
		if err != nil {
			return err
		}
		return run(command, db.WithContext(command.Context()), args)
	}
}
