package offer

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/apperror"
	"tenfold/internal/database"
	"tenfold/internal/idempotency"
	"tenfold/internal/model"
	"tenfold/internal/salon"
)

// claimGracePeriod is the time for which a claim stays usable after its offer ends.
const claimGracePeriod = 30 * 24 * time.Hour

// Errors of ClaimOffer.
var (
	ErrSoldOut        = apperror.New(http.StatusConflict, "sold_out", "Sold out")
	ErrAlreadyClaimed = apperror.New(http.StatusConflict, "already_claimed", "You've already unlocked this offer")
	ErrOfferNotActive = apperror.New(http.StatusConflict, "offer_not_active", "This offer isn't available")
)

// ClaimOffer copies the terms of an active offer into the wallet of userID.
func (s *Service) ClaimOffer(ctx context.Context, key idempotency.Key, userID, offerID uuid.UUID) (*model.OfferClaim, error) {
	db := s.db.WithContext(ctx)
	claimID, err := idempotency.RunOnce(db, key, func(tx *gorm.DB, claimID uuid.UUID) error {
		offer, err := database.LockOne[model.Offer](tx.Where("id = ? AND salon_id IN (?)", offerID, salon.SelectActiveIDs(tx)))
		if err != nil {
			return err
		}
		if offer.GetStatus(tx.NowFunc()) != model.OfferActive {
			return ErrOfferNotActive
		}
		isInserted, err := database.InsertIfAbsent(tx, &model.OfferClaim{
			Record:    model.Record{ID: claimID},
			Discount:  offer.Discount,
			OfferID:   offer.ID,
			UserID:    userID,
			SalonID:   offer.SalonID,
			Status:    model.OfferClaimClaimed,
			Title:     offer.Title,
			ExpiresAt: offer.EndsAt.Add(claimGracePeriod),
		})
		if err != nil {
			return err
		}
		if !isInserted {
			return ErrAlreadyClaimed
		}
		result := tx.Model(offer).Where(notSoldOutCondition).Update("claim_count", gorm.Expr("claim_count + 1"))
		return database.RequireAffectedRow(result, ErrSoldOut)
	})
	if err != nil {
		return nil, err
	}
	return database.FindOne[model.OfferClaim](model.PreloadReservingBooking(db).Preload("Salon").Where("id = ?", claimID))
}

// ListUserClaims returns the usable claims of userID.
func (s *Service) ListUserClaims(ctx context.Context, userID uuid.UUID) ([]model.OfferClaim, error) {
	return ListUsableClaims(s.db.WithContext(ctx).Where("user_id = ?", userID))
}

// ListUsableClaims returns the unused, unexpired claims of query, soonest expiry first,
// with Salon and ReservingBooking loaded.
func ListUsableClaims(query *gorm.DB) ([]model.OfferClaim, error) {
	return database.FindAll[model.OfferClaim](
		query.Scopes(model.PreloadReservingBooking, WhereClaimUsable).Preload("Salon").Order("expires_at, id"))
}

// WhereClaimUsable restricts a claim query to the unused, unexpired rows.
func WhereClaimUsable(query *gorm.DB) *gorm.DB {
	return query.Where("status = ? AND expires_at > ?", model.OfferClaimClaimed, query.NowFunc())
}

// LockUsableClaim locks a claim of userID at salonID, with ReservingBooking loaded, or returns why it is unusable.
func LockUsableClaim(tx *gorm.DB, claimID, userID, salonID uuid.UUID) (*model.OfferClaim, error) {
	claim, err := database.LockOne[model.OfferClaim](
		model.PreloadReservingBooking(tx).Where("id = ? AND user_id = ? AND salon_id = ?", claimID, userID, salonID))
	switch {
	case err != nil:
		return nil, err
	case claim.Status == model.OfferClaimUsed:
		return nil, apperror.ErrAlreadyUsed
	case !tx.NowFunc().Before(claim.ExpiresAt):
		return nil, ErrOfferNotActive
	default:
		return claim, nil
	}
}

// SetClaimStatus consumes or restores claimID.
func SetClaimStatus(tx *gorm.DB, claimID uuid.UUID, status model.OfferClaimStatus) error {
	return tx.Model(&model.OfferClaim{}).Where("id = ?", claimID).Update("status", status).Error
}
