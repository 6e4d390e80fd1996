package salon

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/input"
	"tenfold/internal/media"
	"tenfold/internal/model"
)

// Editor applies the changes that staff make to their salon.
type Editor struct {
	db *gorm.DB
}

// NewEditor returns an Editor on db.
func NewEditor(db *gorm.DB) *Editor {
	return &Editor{db: db}
}

// Update holds the salon fields to change. A nil field keeps its value.
type Update struct {
	Phone        *string
	PhotoIDs     *[]uuid.UUID
	Hours        *model.WeeklyHours
	SlotCapacity *int
	AutoConfirm  *bool
}

// UpdateSalon applies update to salonID. Existing bookings stay as they are.
func (e *Editor) UpdateSalon(ctx context.Context, salonID uuid.UUID, update Update) error {
	return e.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		salon, err := LockSalon(tx, salonID)
		if err != nil {
			return err
		}
		if err := applyUpdate(tx, salon, update); err != nil {
			return err
		}
		return tx.Select("phone", "photo_ids", "hours", "slot_capacity", "auto_confirm").Updates(salon).Error
	})
}

func applyUpdate(tx *gorm.DB, salon *model.Salon, update Update) (err error) {
	if update.SlotCapacity != nil {
		salon.SlotCapacity = *update.SlotCapacity
	}
	if update.AutoConfirm != nil {
		salon.AutoConfirm = *update.AutoConfirm
	}
	if update.Phone != nil {
		if salon.Phone, err = input.NormalizePhone("phone", *update.Phone); err != nil {
			return err
		}
	}
	if update.Hours != nil {
		if err := validateHours(*update.Hours); err != nil {
			return err
		}
		salon.Hours = *update.Hours
	}
	if update.PhotoIDs != nil {
		return replacePhotos(tx, salon, *update.PhotoIDs)
	}
	return nil
}

func replacePhotos(tx *gorm.DB, salon *model.Salon, photoIDs []uuid.UUID) error {
	if err := media.Attach(tx, salon.ID, model.MediaSalon, photoIDs...); err != nil {
		return err
	}
	removedIDs := slices.DeleteFunc(salon.PhotoIDs, func(id uuid.UUID) bool { return slices.Contains(photoIDs, id) })
	salon.PhotoIDs = photoIDs
	return media.SetExpiry(tx, new(tx.NowFunc()), removedIDs...)
}
