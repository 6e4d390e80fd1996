package main

import (
	"fmt"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"tenfold/internal/backoffice"
	"tenfold/internal/giftcard"
	"tenfold/internal/i18n"
	"tenfold/internal/payment"
)

func newRefundGiftCardCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "refund-gift-card CODE",
		Short: "Return the balance of a gift card to its purchaser",
		Args:  cobra.ExactArgs(1),
		RunE: withDatabase(func(command *cobra.Command, db *gorm.DB, args []string) error {
			config, err := env.ParseAs[payment.Config]()
			if err != nil {
				return err
			}
			processor, err := payment.NewStripeProcessor(config)
			if err != nil {
				return err
			}
			refundedCents, err := giftcard.NewService(db, processor).RefundCard(command.Context(), args[0])
			if err != nil {
				return fmt.Errorf("refund gift card: %w", err)
			}
			command.Printf("Refunded %s.\n", i18n.FormatCents(refundedCents))
			return nil
		}),
	}
}

func newExportSettlementCommand() *cobra.Command {
	command := &cobra.Command{Use: "export-settlement --month YYYY-MM", Short: "Write one month's totals per salon as CSV", Args: cobra.NoArgs}
	month := command.Flags().String("month", "", "calendar month as YYYY-MM")
	command.RunE = withDatabase(func(command *cobra.Command, db *gorm.DB, _ []string) error {
		return backoffice.WriteSettlement(db, *month, command.OutOrStdout())
	})
	return command
}

func newVerifyLedgerCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "verify-ledger",
		Short: "Exit with status 1 if any balance differs from its ledger",
		Args:  cobra.NoArgs,
		RunE: withDatabase(func(command *cobra.Command, db *gorm.DB, _ []string) error {
			mismatches, err := backoffice.FindLedgerMismatches(db)
			if err != nil {
				return err
			}
			for _, mismatch := range mismatches {
				command.Printf("%s %s: balance %d, ledger %d\n", mismatch.Kind, mismatch.ID, mismatch.Balance, mismatch.LedgerSum)
			}
			if len(mismatches) > 0 {
				return fmt.Errorf("balances that differ from their ledger: %d", len(mismatches))
			}
			command.Println("Every balance equals its ledger.")
			return nil
		}),
	}
}
