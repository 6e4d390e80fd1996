package main

import (
	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"tenfold/internal/backoffice"
)

func newLinkStaffCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "link-staff EMAIL SALON",
		Short: "Make an address staff of a salon, also before its first sign-in",
		Args:  cobra.ExactArgs(2),
		RunE: withDatabase(func(command *cobra.Command, db *gorm.DB, args []string) error {
			salon, err := backoffice.FindSalon(db, args[1])
			if err != nil {
				return err
			}
			if err := backoffice.LinkStaff(db, args[0], salon.ID); err != nil {
				return err
			}
			command.Printf("%s is now staff of %s.\n", args[0], salon.Name)
			return nil
		}),
	}
}

func newUnlinkStaffCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "unlink-staff EMAIL",
		Short: "Make a staff user a customer",
		Args:  cobra.ExactArgs(1),
		RunE: withDatabase(func(command *cobra.Command, db *gorm.DB, args []string) error {
			if err := backoffice.UnlinkStaff(db, args[0]); err != nil {
				return err
			}
			command.Printf("%s is now a customer.\n", args[0])
			return nil
		}),
	}
}
