package backoffice

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/apperror"
	"tenfold/internal/auth"
	"tenfold/internal/database"
	"tenfold/internal/i18n"
	"tenfold/internal/input"
	"tenfold/internal/model"
	"tenfold/internal/realtime"
)

// LinkStaff makes the user with typedEmail staff of salonID, and creates that user if needed.
func LinkStaff(db *gorm.DB, typedEmail string, salonID uuid.UUID) error {
	email, err := input.NormalizeEmail(typedEmail)
	if err != nil {
		return err
	}
	user, err := auth.FindOrCreateUser(db, email, i18n.DefaultLanguage)
	if err != nil {
		return err
	}
	if user.DeletionRequestedAt != nil {
		return fmt.Errorf("the account of %s is deleted and not yet purged", email)
	}
	return setRole(db, user, model.RoleStaff, &salonID)
}

// UnlinkStaff makes the staff user with typedEmail a customer.
func UnlinkStaff(db *gorm.DB, typedEmail string) error {
	email, err := input.NormalizeEmail(typedEmail)
	if err != nil {
		return err
	}
	user, err := database.FindOne[model.User](db.Where("email = ? AND role = ?", email, model.RoleStaff))
	if errors.Is(err, apperror.ErrNotFound) {
		return fmt.Errorf("no staff user has the address %s", email)
	}
	if err != nil {
		return err
	}
	return setRole(db, user, model.RoleCustomer, nil)
}

func setRole(db *gorm.DB, user *model.User, role model.Role, salonID *uuid.UUID) error {
	return db.Transaction(func(tx *gorm.DB) error {
		if err := database.UpdateColumns(tx, user, database.Columns{"role": role, "salon_id": salonID}); err != nil {
			return err
		}
		return realtime.Publish(tx, realtime.Event{Type: realtime.SessionChanged}, user.ID)
	})
}
