// Package account updates a user's profile and deletes an account across all domains.
package account

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/auth"
	"tenfold/internal/input"
	"tenfold/internal/model"
)

// Service manages the account of a signed-in user.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// ProfileUpdate holds the profile fields to change. A nil field keeps its value.
type ProfileUpdate struct {
	DisplayName     *string
	Phone           *string
	Language        *string
	PushPreferences *model.PushPreferences
}

// UpdateProfile applies update to userID and returns the result.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, update ProfileUpdate) (user *model.User, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if user, err = auth.LockCaller(tx, userID); err != nil {
			return err
		}
		if err := applyUpdate(user, update); err != nil {
			return err
		}
		return tx.Select("display_name", "phone", "language", "push_bookings", "push_rewards", "push_offers").Updates(user).Error
	})
	return user, err
}

func applyUpdate(user *model.User, update ProfileUpdate) (err error) {
	if update.Language != nil {
		user.Language = *update.Language
	}
	if update.PushPreferences != nil {
		user.PushPreferences = *update.PushPreferences
	}
	if update.DisplayName != nil {
		if user.DisplayName, err = input.NormalizeLine("displayName", *update.DisplayName); err != nil {
			return err
		}
	}
	if update.Phone != nil {
		user.Phone, err = input.NormalizePhone("phone", *update.Phone)
	}
	return err
}
