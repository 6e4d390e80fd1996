package salon

import (
	"context"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/apperror"
	"tenfold/internal/database"
	"tenfold/internal/idempotency"
	"tenfold/internal/model"
)

// CreateClosure closes salonID from startDate to endDate inclusive. Existing bookings stay as they are.
func (e *Editor) CreateClosure(ctx context.Context, key idempotency.Key, salonID uuid.UUID, startDate, endDate civil.Date) (*model.SalonClosure, error) {
	if endDate.Before(startDate) {
		return nil, apperror.NewValidationError("endDate", "must not be before startDate")
	}
	insertClosure := func(tx *gorm.DB, closureID uuid.UUID) error {
		return tx.Create(&model.SalonClosure{
			Record:    model.Record{ID: closureID},
			SalonID:   salonID,
			StartDate: startDate,
			EndDate:   endDate,
		}).Error
	}
	return addToCollection[model.SalonClosure](ctx, e.db, key, salonID, insertClosure, whereClosureApplies)
}

// DeleteClosure deletes one closure of salonID.
func (e *Editor) DeleteClosure(ctx context.Context, salonID, closureID uuid.UUID) error {
	result := e.db.WithContext(ctx).Delete(&model.SalonClosure{}, "id = ? AND salon_id = ?", closureID, salonID)
	return database.RequireAffectedRow(result, apperror.ErrNotFound)
}

// whereClosureApplies excludes the closures that have ended in every time zone.
func whereClosureApplies(query *gorm.DB) *gorm.DB {
	return query.Where("end_date >= ?", civil.DateOf(query.NowFunc()).AddDays(-1))
}
