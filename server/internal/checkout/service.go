// Package checkout settles a bill: one offer claim, one voucher, one gift card and the visit's points, in one transaction.
package checkout

import (
	"context"
	"fmt"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/apperror"
	"tenfold/internal/database"
	"tenfold/internal/idempotency"
	"tenfold/internal/model"
	"tenfold/internal/pagination"
	"tenfold/internal/salon"
)

// Service settles and voids bills at the salon of a staff user.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// Request is a bill before tip and what to apply to it. OfferClaimID requires VisitID.
type Request struct {
	BillCents    int
	GiftCardCode string
	OfferClaimID *uuid.UUID
	VisitID      *uuid.UUID
	VoucherCode  string
}

// PreviewCheckout returns the unsaved checkout that CreateCheckout would store for request.
func (s *Service) PreviewCheckout(ctx context.Context, staff *model.User, request Request) (*model.Checkout, error) {
	items, err := s.previewItems(ctx, staff, request)
	if err != nil {
		return nil, err
	}
	return items.buildCheckout(staff, request.BillCents), nil
}

// CreateCheckout applies request in full or not at all. Without VisitID it awards no points.
func (s *Service) CreateCheckout(ctx context.Context, key idempotency.Key, staff *model.User, request Request) (*model.Checkout, error) {
	if request.VisitID == nil && request.BillCents == 0 {
		return nil, apperror.NewValidationError("billCents", "must be above 0 without visitId")
	}
	db := s.db.WithContext(ctx)
	if err := validateRequest(db, staff, request); err != nil {
		return nil, err
	}
	checkoutID, err := idempotency.RunOnce(db, key, func(tx *gorm.DB, checkoutID uuid.UUID) error {
		items, err := lockItems(tx, staff, request)
		if err != nil {
			return err
		}
		checkout := items.buildCheckout(staff, request.BillCents)
		checkout.ID = checkoutID
		if err := tx.Create(checkout).Error; err != nil {
			return fmt.Errorf("create checkout at salon %s: %w", checkout.SalonID, err)
		}
		return items.applyCheckout(tx, checkout)
	})
	if err != nil {
		return nil, err
	}
	return s.getCheckout(ctx, *staff.SalonID, checkoutID)
}

// ListCheckouts returns the checkouts of salonID, newest first, with Salon and Visit.User loaded.
func (s *Service) ListCheckouts(ctx context.Context, salonID uuid.UUID, cursor *string) (pagination.Page[model.Checkout], error) {
	return pagination.FindNewestFirst[model.Checkout](s.selectCheckouts(ctx, salonID), cursor)
}

// SumRevenueCents returns the total of the unvoided bills of staffSalon on date, after offers and vouchers.
func (s *Service) SumRevenueCents(ctx context.Context, staffSalon *model.Salon, date civil.Date) (int, error) {
	day := salon.GetDateInterval(staffSalon, date, date)
	dayTotals, err := database.FindAll[model.Totals](s.db.WithContext(ctx).Model(&model.Checkout{}).
		Where("salon_id = ? AND created_at >= ? AND created_at < ? AND voided_at IS NULL", staffSalon.ID, day.StartAt, day.EndAt))
	revenueCents := 0
	for _, totals := range dayTotals {
		revenueCents += totals.NetCents()
	}
	return revenueCents, err
}

// previewItems calls lockItems outside a transaction, where each lock ends with its statement.
func (s *Service) previewItems(ctx context.Context, staff *model.User, request Request) (items, error) {
	db := s.db.WithContext(ctx)
	if err := validateRequest(db, staff, request); err != nil {
		return items{}, err
	}
	return lockItems(db, staff, request)
}

func (s *Service) getCheckout(ctx context.Context, salonID, checkoutID uuid.UUID) (*model.Checkout, error) {
	return database.FindOne[model.Checkout](s.selectCheckouts(ctx, salonID).Where("id = ?", checkoutID))
}

func (s *Service) selectCheckouts(ctx context.Context, salonID uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).Preload("Salon").Preload("Visit.User").Where("salon_id = ?", salonID)
}
