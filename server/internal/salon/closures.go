package salon

import (
	"context"
	"slices"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/apperror"
	"tenfold/internal/idempotency"
	"tenfold/internal/model"
)

// CreateClosure closes salonID from startDate to endDate inclusive. Existing bookings stay as they are.
func (e *Editor) CreateClosure(ctx context.Context, key idempotency.Key, salonID uuid.UUID, startDate, endDate civil.Date) (*model.SalonClosure, error) {
	closureID, err := idempotency.RunOnce(e.db.WithContext(ctx), key, func(tx *gorm.DB, closureID uuid.UUID) error {
		salon, err := LockSalon(tx, salonID)
		if err != nil {
			return err
		}
		if endDate.Before(startDate) || endDate.Before(salon.GetLocalDate(tx.NowFunc())) {
			return apperror.NewValidationError("endDate", "must not be before startDate or today")
		}
		RemoveEndedClosures(salon, tx.NowFunc())
		if len(salon.Closures) >= maxCollectionSize {
			return apperror.ErrLimitReached
		}
		salon.Closures = append(salon.Closures, model.SalonClosure{ID: closureID, StartDate: startDate, EndDate: endDate})
		slices.SortFunc(salon.Closures, func(first, second model.SalonClosure) int { return first.StartDate.Compare(second.StartDate) })
		return tx.Select("closures").Updates(salon).Error
	})
	return &model.SalonClosure{ID: closureID, StartDate: startDate, EndDate: endDate}, err
}

// DeleteClosure deletes one closure of salonID.
func (e *Editor) DeleteClosure(ctx context.Context, salonID, closureID uuid.UUID) error {
	return e.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		salon, err := LockSalon(tx, salonID)
		if err != nil {
			return err
		}
		index := slices.IndexFunc(salon.Closures, func(closure model.SalonClosure) bool { return closure.ID == closureID })
		if index < 0 {
			return apperror.ErrNotFound
		}
		salon.Closures = slices.Delete(salon.Closures, index, index+1)
		return tx.Select("closures").Updates(salon).Error
	})
}

// RemoveEndedClosures removes from salon.Closures those that end before the local date of now.
func RemoveEndedClosures(salon *model.Salon, now time.Time) {
	salon.Closures = slices.DeleteFunc(salon.Closures, func(closure model.SalonClosure) bool {
		return closure.EndDate.Before(salon.GetLocalDate(now))
	})
}
