package backoffice

import (
	"errors"
	"fmt"

	"gorm.io/gorm"

	"tenfold/internal/apperror"
	"tenfold/internal/booking"
	"tenfold/internal/database"
	"tenfold/internal/model"
)

// Obligations is what a salon still owes its customers.
type Obligations struct {
	FutureBookingCount   int
	GiftCardCount        int
	GiftCardBalanceCents int
}

// ListSalons returns every salon by external ID.
func ListSalons(db *gorm.DB) ([]model.Salon, error) {
	return database.FindAll[model.Salon](db.Order("external_id"))
}

// FindSalon returns the salon whose external ID or ID is reference.
func FindSalon(db *gorm.DB, reference string) (*model.Salon, error) {
	found, err := database.FindOne[model.Salon](db.Where("? IN (external_id, CAST(id AS text))", reference))
	if errors.Is(err, apperror.ErrNotFound) {
		return nil, fmt.Errorf("no salon has the external_id or ID %q", reference)
	}
	return found, err
}

// SetSalonActive shows or hides the salon with reference. Its bookings and gift cards stay as they are.
func SetSalonActive(db *gorm.DB, reference string, isActive bool) (*model.Salon, error) {
	target, err := FindSalon(db, reference)
	if err != nil {
		return nil, err
	}
	return target, database.UpdateColumns(db, target, database.Columns{"active": isActive})
}

// GetObligations returns the Obligations of target.
func GetObligations(db *gorm.DB, target *model.Salon) (obligations Obligations, err error) {
	err = db.Model(&model.GiftCard{}).Where("salon_id = ? AND status = ?", target.ID, model.GiftCardActive).
		Select("count(*) AS gift_card_count, coalesce(sum(balance_cents), 0) AS gift_card_balance_cents").Scan(&obligations).Error
	if err != nil {
		return obligations, fmt.Errorf("sum gift cards of salon %s: %w", target.ID, err)
	}
	obligations.FutureBookingCount, err = database.CountRows[model.Booking](booking.WhereFuture(db).Where("salon_id = ?", target.ID))
	return obligations, err
}
