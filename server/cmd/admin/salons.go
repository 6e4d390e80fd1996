package main

import (
	"fmt"
	"os"
	"text/tabwriter"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"tenfold/internal/backoffice"
	"tenfold/internal/i18n"
)

func newImportSalonsCommand() *cobra.Command {
	command := &cobra.Command{Use: "import-salons FILE", Short: "Create or update salons from a CSV file, all rows or none", Args: cobra.ExactArgs(1)}
	isDryRun := command.Flags().Bool("dry-run", false, "validate and count without writing")
	command.RunE = withDatabase(func(command *cobra.Command, db *gorm.DB, args []string) error {
		file, err := os.Open(args[0])
		if err != nil {
			return err
		}
		defer file.Close()
		result, err := backoffice.ImportSalons(db, file, *isDryRun)
		if err != nil {
			return fmt.Errorf("no salon was imported:\n%w", err)
		}
		if *isDryRun {
			command.Printf("Dry run: %d to create, %d to update.\n", result.CreatedCount, result.UpdatedCount)
		} else {
			command.Printf("Imported: %d created, %d updated.\n", result.CreatedCount, result.UpdatedCount)
		}
		return nil
	})
	return command
}

func newListSalonsCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "list-salons",
		Short: "List every salon",
		Args:  cobra.NoArgs,
		RunE: withDatabase(func(command *cobra.Command, db *gorm.DB, _ []string) error {
			salons, err := backoffice.ListSalons(db)
			if err != nil {
				return err
			}
			table := tabwriter.NewWriter(command.OutOrStdout(), 0, 0, 2, ' ', 0)
			fmt.Fprintln(table, "EXTERNAL ID\tNAME\tADDRESS\tPHONE\tPOSITION\tTIMEZONE\tPAYMENT ACCOUNT\tACTIVE")
			for _, salon := range salons {
				fmt.Fprintf(table, "%s\t%s\t%s, %s, %s %s\t%s\t%g, %g\t%s\t%s\t%t\n",
					salon.ExternalID, salon.Name, salon.Address, salon.City, salon.State, salon.Postcode, salon.Phone,
					salon.Lat, salon.Lng, salon.Timezone.Location, salon.PaymentAccountID, salon.Active)
			}
			return table.Flush()
		}),
	}
}

func newActivateSalonCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "activate-salon SALON",
		Short: "Show a salon to customers again",
		Args:  cobra.ExactArgs(1),
		RunE: withDatabase(func(command *cobra.Command, db *gorm.DB, args []string) error {
			salon, err := backoffice.SetSalonActive(db, args[0], true)
			if err != nil {
				return err
			}
			command.Printf("Activated %s.\n", salon.Name)
			return nil
		}),
	}
}

func newDeactivateSalonCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "deactivate-salon SALON",
		Short: "Hide a salon, and report its future bookings and gift card balances",
		Args:  cobra.ExactArgs(1),
		RunE: withDatabase(func(command *cobra.Command, db *gorm.DB, args []string) error {
			salon, err := backoffice.SetSalonActive(db, args[0], false)
			if err != nil {
				return err
			}
			obligations, err := backoffice.GetObligations(db, salon)
			if err != nil {
				return err
			}
			command.Printf("Deactivated %s.\nFuture bookings: %d\nGift cards with a balance: %d, totalling %s\n", salon.Name,
				obligations.FutureBookingCount, obligations.GiftCardCount, i18n.FormatCents(obligations.GiftCardBalanceCents))
			return nil
		}),
	}
}
