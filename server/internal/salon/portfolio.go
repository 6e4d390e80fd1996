package salon

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tenfold/internal/apperror"
	"tenfold/internal/database"
	"tenfold/internal/idempotency"
	"tenfold/internal/input"
	"tenfold/internal/media"
	"tenfold/internal/model"
)

// ListPortfolio returns the portfolio of salonID, newest first.
func ListPortfolio(db *gorm.DB, salonID uuid.UUID) ([]model.PortfolioItem, error) {
	return database.FindAll[model.PortfolioItem](db.Where("salon_id = ?", salonID).Order("id DESC"))
}

// CreatePortfolioItem adds the uploaded portfolio image mediaID to salonID.
func (e *Editor) CreatePortfolioItem(ctx context.Context, key idempotency.Key, salonID, mediaID uuid.UUID, caption string) (*model.PortfolioItem, error) {
	insertItem := func(tx *gorm.DB, itemID uuid.UUID) error {
		if err := media.Attach(tx, salonID, model.MediaPortfolio, mediaID); err != nil {
			return err
		}
		err := tx.Create(&model.PortfolioItem{
			Record:  model.Record{ID: itemID},
			SalonID: salonID,
			MediaID: mediaID,
			Caption: input.NormalizeText(caption),
		}).Error
		if errors.Is(err, gorm.ErrDuplicatedKey) {
			return apperror.NewValidationError("mediaId", "is already in the portfolio")
		}
		return err
	}
	return addToCollection[model.PortfolioItem](ctx, e.db, key, salonID, insertItem)
}

// UpdateCaption replaces the caption of one portfolio item of salonID.
func (e *Editor) UpdateCaption(ctx context.Context, salonID, itemID uuid.UUID, caption string) (*model.PortfolioItem, error) {
	var item model.PortfolioItem
	result := e.db.WithContext(ctx).Model(&item).Clauses(clause.Returning{}).
		Where("id = ? AND salon_id = ?", itemID, salonID).Update("caption", input.NormalizeText(caption))
	return &item, database.RequireAffectedRow(result, apperror.ErrNotFound)
}

// DeletePortfolioItem deletes one portfolio item of salonID and expires its image.
func (e *Editor) DeletePortfolioItem(ctx context.Context, salonID, itemID uuid.UUID) error {
	return e.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var item model.PortfolioItem
		result := tx.Clauses(clause.Returning{}).Delete(&item, "id = ? AND salon_id = ?", itemID, salonID)
		if err := database.RequireAffectedRow(result, apperror.ErrNotFound); err != nil {
			return err
		}
		return media.SetExpiry(tx, new(tx.NowFunc()), item.MediaID)
	})
}
