// Package salon holds salon records, their opening hours, services and portfolio.
package salon

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/database"
	"tenfold/internal/model"
)

// FindSalon returns salonID, active or not.
func FindSalon(db *gorm.DB, salonID uuid.UUID) (*model.Salon, error) {
	return database.FindOne[model.Salon](db.Where("id = ?", salonID))
}

// LockSalon is FindSalon with the row lock that serialises changes to the salon's occupancy and settings.
func LockSalon(tx *gorm.DB, salonID uuid.UUID) (*model.Salon, error) {
	return database.LockOne[model.Salon](tx.Where("id = ?", salonID))
}

// SelectActiveIDs returns a subquery for the IDs of the active salons.
func SelectActiveIDs(db *gorm.DB) *gorm.DB {
	return db.Model(&model.Salon{}).Select("id").Where("active")
}

// WhereFavourite restricts a salon query to the favourites of userID.
func WhereFavourite(query *gorm.DB, userID uuid.UUID) *gorm.DB {
	return query.Where("id IN (SELECT salon_id FROM favourites WHERE user_id = ?)", userID)
}
