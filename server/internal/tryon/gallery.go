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
		query = query.Where("(expires_at IS NULL) = ?", *isSaved)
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

// SetSaved stores one try-on of userID and its images indefinitely, or for media.DefaultLifetime when isSaved is false.
func SetSaved(tx *gorm.DB, userID, tryOnID uuid.UUID, isSaved bool) (*model.TryOn, error) {
	if isSaved {
		return setExpiry(tx, userID, tryOnID, nil)
	}
	return setExpiry(tx, userID, tryOnID, new(tx.NowFunc().Add(media.DefaultLifetime)))
}

// DeleteTryOn deletes one try-on of userID, and its hand photo when no other try-on uses that.
func (s *Service) DeleteTryOn(ctx context.Context, userID, tryOnID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := setExpiry(tx, userID, tryOnID, new(tx.NowFunc())); err != nil {
			return err
		}
		return tx.Delete(&model.TryOn{}, "id = ?", tryOnID).Error
	})
}

// setExpiry sets expiresAt on a try-on and its result image. Deleting the expired image deletes the try-on row.
func setExpiry(tx *gorm.DB, userID, tryOnID uuid.UUID, expiresAt *time.Time) (*model.TryOn, error) {
	if _, err := auth.LockCaller(tx, userID); err != nil {
		return nil, err
	}
	tryOn, err := database.FindOne[model.TryOn](selectUserTryOns(tx, userID).Where("id = ?", tryOnID))
	if err != nil {
		return nil, err
	}
	tryOn.ExpiresAt = expiresAt
	if err := database.UpdateColumns(tx, tryOn, database.Columns{"expires_at": expiresAt}); err != nil {
		return nil, err
	}
	if err := media.SetExpiry(tx, expiresAt, tryOn.ResultMediaID); err != nil {
		return nil, err
	}
	return tryOn, syncSourceExpiry(tx, tryOn.SourceMediaID)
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
