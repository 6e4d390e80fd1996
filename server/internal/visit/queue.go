package visit

import (
	"context"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/database"
	"tenfold/internal/loyalty"
	"tenfold/internal/model"
	"tenfold/internal/offer"
)

// ListQueue returns the visits of salonID that await a decision, oldest first.
func (s *Service) ListQueue(ctx context.Context, salonID uuid.UUID) ([]model.Visit, error) {
	return listPending(s.selectStaffVisits(ctx, salonID))
}

// GetStaffVisit returns one visit of salonID.
func (s *Service) GetStaffVisit(ctx context.Context, salonID, visitID uuid.UUID) (*model.Visit, error) {
	return database.FindOne[model.Visit](s.selectStaffVisits(ctx, salonID).Where("id = ?", visitID))
}

// ListOfferClaims returns the usable claims at salonID of the customer of visitID.
func (s *Service) ListOfferClaims(ctx context.Context, salonID, visitID uuid.UUID) ([]model.OfferClaim, error) {
	db := s.db.WithContext(ctx)
	visit, err := database.FindOne[model.Visit](db.Where("id = ? AND salon_id = ?", visitID, salonID))
	if err != nil {
		return nil, err
	}
	return offer.ListUsableClaims(db.Where("user_id = ? AND salon_id = ?", visit.UserID, salonID))
}

// CountCheckins returns the number of pending and approved visits of salonID on date.
func (s *Service) CountCheckins(ctx context.Context, salonID uuid.UUID, date civil.Date) (int, error) {
	return database.CountRows[model.Visit](s.db.WithContext(ctx).
		Where("salon_id = ? AND local_date = ? AND status <> ?", salonID, date, model.VisitRejected))
}

// selectStaffVisits loads User and Booking, and the booking's Voucher and OfferClaim while they are usable.
func (s *Service) selectStaffVisits(ctx context.Context, salonID uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).Preload("Salon").Preload("User").
		Preload("Booking.Voucher", loyalty.WhereVoucherUsable).Preload("Booking.OfferClaim", offer.WhereClaimUsable).
		Where("salon_id = ?", salonID)
}
