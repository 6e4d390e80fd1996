package salon

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/apperror"
	"tenfold/internal/database"
	"tenfold/internal/idempotency"
)

// maxCollectionSize limits a salon's services, portfolio items and closures, which one response carries in full.
const maxCollectionSize = 100

// addToCollection calls insert once per key, under the salon lock, and returns the inserted row.
// It returns apperror.ErrLimitReached when salonID has maxCollectionSize rows in scopes.
func addToCollection[Row any](
	ctx context.Context, db *gorm.DB, key idempotency.Key, salonID uuid.UUID,
	insert func(tx *gorm.DB, rowID uuid.UUID) error, scopes ...func(*gorm.DB) *gorm.DB,
) (*Row, error) {
	db = db.WithContext(ctx)
	rowID, err := idempotency.RunOnce(db, key, func(tx *gorm.DB, rowID uuid.UUID) error {
		if _, err := LockSalon(tx, salonID); err != nil {
			return err
		}
		rowCount, err := database.CountRows[Row](tx.Scopes(scopes...).Where("salon_id = ?", salonID))
		if err != nil {
			return err
		}
		if rowCount >= maxCollectionSize {
			return apperror.ErrLimitReached
		}
		return insert(tx, rowID)
	})
	if err != nil {
		return nil, err
	}
	return database.FindOne[Row](db.Where("id = ?", rowID))
}
