package media

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/apperror"
	"tenfold/internal/model"
)

// WhereUnexpired restricts query to the rows whose expires_at is NULL or in the future.
func WhereUnexpired(query *gorm.DB) *gorm.DB {
	return query.Where("expires_at IS NULL OR expires_at > ?", query.NowFunc())
}

// Attach removes the expiry of mediaIDs. It returns apperror.ErrNotFound unless salonID owns all of them.
func Attach(tx *gorm.DB, salonID uuid.UUID, purpose model.MediaPurpose, mediaIDs ...uuid.UUID) error {
	result := WhereUnexpired(tx.Model(&model.Media{})).
		Where("id IN ? AND owner_id = ? AND purpose = ?", mediaIDs, salonID, purpose).Update("expires_at", nil)
	if result.Error != nil {
		return fmt.Errorf("attach media to salon %s: %w", salonID, result.Error)
	}
	if int(result.RowsAffected) != len(mediaIDs) {
		return apperror.ErrNotFound
	}
	return nil
}

// SetExpiry replaces the expiry of mediaIDs. A nil expiresAt stores them indefinitely.
func SetExpiry(tx *gorm.DB, expiresAt *time.Time, mediaIDs ...uuid.UUID) error {
	return tx.Model(&model.Media{}).Where("id IN ?", mediaIDs).Update("expires_at", expiresAt).Error
}

// ExpireUserMedia expires every hand photo and try-on result of userID now.
func ExpireUserMedia(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Model(&model.Media{}).Where("owner_id = ?", userID).Update("expires_at", tx.NowFunc()).Error
}
