package tryon

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/auth"
	"tenfold/internal/database"
	"tenfold/internal/media"
	"tenfold/internal/model"
	"tenfold/internal/pagination"
)

// ListTryOns returns the try-ons of userID, newest first. A non-nil isSaved selects the saved or the recent ones.
func (s *Service) ListTryOns(ctx context.Context, userID uuid.UUID, isSaved *bool, cursor *string) (pagination.Page[model.TryOn], error) {
	query := selectUserTryOns(s.db.WithContext(ctx), userID)
	if isSaved != nil {
		query = query.Where("is_saved = ?", *isSaved)
	}
	return pagination.FindNewestFirst[model.TryOn](query, cursor)
}

// GetTryOn returns one try-on of userID.
func (s *Service) GetTryOn(ctx context.Context, userID, tryOnID uuid.UUID) (*model.TryOn, error) {
	return database.FindOne[model.TryOn](selectUserTryOns(s.db.WithContext(ctx), userID).Where("id = ?", tryOnID))
}

// UpdateSaved is SetSaved in its own transaction.
func (s *Service) UpdateSaved(ctx context.Context, userID, tryOnID uuid.UUID, isSaved bool) (tryOn *model.TryOn, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		tryOn, err = SetSaved(tx, userID, tryOnID, isSaved)
		return err
	})
	return tryOn, err
}

// SetSaved marks one try-on of userID as saved or recent. A saved or booked try-on and its images
// are stored indefinitely; any other expires after media.DefaultLifetime.
func SetSaved(tx *gorm.DB, userID, tryOnID uuid.UUID, isSaved bool) (*model.TryOn, error) {
	tryOn, err := lockUserTryOn(tx, userID, tryOnID)
	if err != nil {
		return nil, err
	}
	bookingCount, err := database.CountRows[model.Booking](tx.Where("try_on_id = ?", tryOnID))
	if err != nil {
		return nil, err
	}
	if err := database.UpdateColumns(tx, tryOn, database.Columns{"is_saved": isSaved}); err != nil {
		return nil, err
	}
	if isSaved || bookingCount > 0 {
		return tryOn, setExpiry(tx, tryOn, nil)
	}
	return tryOn, setExpiry(tx, tryOn, new(tx.NowFunc().Add(media.DefaultLifetime)))
}

// DeleteTryOn deletes one try-on of userID, and its hand photo when no other try-on uses that.
func (s *Service) DeleteTryOn(ctx context.Context, userID, tryOnID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		tryOn, err := lockUserTryOn(tx, userID, tryOnID)
		if err != nil {
			return err
		}
		if err := setExpiry(tx, tryOn, new(tx.NowFunc())); err != nil {
			return err
		}
		return tx.Delete(&model.TryOn{}, "id = ?", tryOnID).Error
	})
}

// lockUserTryOn locks userID, which serialises the changes to try-ons that share a photo, and returns one try-on.
func lockUserTryOn(tx *gorm.DB, userID, tryOnID uuid.UUID) (*model.TryOn, error) {
	if _, err := auth.LockCaller(tx, userID); err != nil {
		return nil, err
	}
	return database.FindOne[model.TryOn](selectUserTryOns(tx, userID).Where("id = ?", tryOnID))
}

// setExpiry sets expiresAt on tryOn and its result image. Deleting the expired image deletes the try-on row.
func setExpiry(tx *gorm.DB, tryOn *model.TryOn, expiresAt *time.Time) error {
	tryOn.ExpiresAt = expiresAt
	if err := database.UpdateColumns(tx, tryOn, database.Columns{"expires_at": expiresAt}); err != nil {
		return err
	}
	if err := media.SetExpiry(tx, expiresAt, tryOn.ResultMediaID); err != nil {
		return err
	}
	return syncSourceExpiry(tx, tryOn.SourceMediaID)
}

// syncSourceExpiry makes the hand photo sourceMediaID expire with the last of its try-ons.
// The caller holds the lock on the photo's owner.
func syncSourceExpiry(tx *gorm.DB, sourceMediaID uuid.UUID) error {
	lastExpiring, err := database.FindOne[model.TryOn](
		tx.Where("source_media_id = ?", sourceMediaID).Order("expires_at DESC NULLS FIRST"))
	if err != nil {
		return err
	}
	return media.SetExpiry(tx, lastExpiring.ExpiresAt, sourceMediaID)
}

func selectUserTryOns(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return media.WhereUnexpired(db).Preload("SourceMedia").Preload("Design").Where("user_id = ?", userID)
}
