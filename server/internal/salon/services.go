package salon

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/apperror"
	"tenfold/internal/database"
	"tenfold/internal/idempotency"
	"tenfold/internal/input"
	"tenfold/internal/model"
)

// ServiceTerms holds the fields of a service that staff edit.
type ServiceTerms struct {
	DurationMin int
	Name        string
	PriceCents  int
}

// FindService returns serviceID unless it is archived.
func FindService(db *gorm.DB, serviceID uuid.UUID) (*model.Service, error) {
	return database.FindOne[model.Service](whereNotArchived(db).Where("id = ?", serviceID))
}

// ListServices returns the unarchived services of salonID in creation order.
func ListServices(db *gorm.DB, salonID uuid.UUID) ([]model.Service, error) {
	return database.FindAll[model.Service](whereNotArchived(db).Where("salon_id = ?", salonID).Order("id"))
}

// ListCheapestServices returns the cheapest unarchived service of each of salonIDs that has one.
func ListCheapestServices(db *gorm.DB, salonIDs []uuid.UUID) ([]model.Service, error) {
	return database.FindAll[model.Service](whereNotArchived(db).Select("DISTINCT ON (salon_id) *").
		Where("salon_id IN ?", salonIDs).Order("salon_id, price_cents, id"))
}

// CreateService adds a service to salonID.
func (e *Editor) CreateService(ctx context.Context, key idempotency.Key, salonID uuid.UUID, terms ServiceTerms) (*model.Service, error) {
	insertService := func(tx *gorm.DB, serviceID uuid.UUID) error {
		service, err := buildService(salonID, serviceID, terms)
		if err != nil {
			return err
		}
		return tx.Create(service).Error
	}
	return addToCollection[model.Service](ctx, e.db, key, salonID, insertService, whereNotArchived)
}

// UpdateService replaces the terms of one service of salonID.
func (e *Editor) UpdateService(ctx context.Context, salonID, serviceID uuid.UUID, terms ServiceTerms) (*model.Service, error) {
	service, err := buildService(salonID, serviceID, terms)
	if err != nil {
		return nil, err
	}
	result := whereNotArchived(e.db.WithContext(ctx)).Where("id = ? AND salon_id = ?", serviceID, salonID).
		Select("name", "duration_min", "price_cents").Updates(service)
	return service, database.RequireAffectedRow(result, apperror.ErrNotFound)
}

// ArchiveService removes one service of salonID from the menu. Its bookings still refer to it.
func (e *Editor) ArchiveService(ctx context.Context, salonID, serviceID uuid.UUID) error {
	result := e.db.WithContext(ctx).Model(&model.Service{}).
		Where("id = ? AND salon_id = ?", serviceID, salonID).Update("archived_at", e.db.NowFunc())
	return database.RequireAffectedRow(result, apperror.ErrNotFound)
}

func buildService(salonID, serviceID uuid.UUID, terms ServiceTerms) (*model.Service, error) {
	name, err := input.NormalizeLine("name", terms.Name)
	if err != nil {
		return nil, err
	}
	return &model.Service{
		Record:      model.Record{ID: serviceID},
		SalonID:     salonID,
		Name:        name,
		DurationMin: terms.DurationMin,
		PriceCents:  terms.PriceCents,
	}, nil
}

func whereNotArchived(query *gorm.DB) *gorm.DB {
	return query.Where("archived_at IS NULL")
}
