package offer

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/apperror"
	"tenfold/internal/database"
	"tenfold/internal/idempotency"
	"tenfold/internal/input"
	"tenfold/internal/model"
	"tenfold/internal/pagination"
	"tenfold/internal/ratelimit"
)

// maxSpanYears limits how far ahead an offer can start and how long it can last.
const maxSpanYears = 2

// creationLimit bounds the notifications that one salon can send to the users who saved it.
var creationLimit = ratelimit.Limit{Name: "offer_creation", MaxCount: 50, Window: 24 * time.Hour}

// ListStaffOffers returns the offers of salonID in every status, latest end first.
func (s *Service) ListStaffOffers(ctx context.Context, salonID uuid.UUID, cursor *string) (pagination.Page[model.Offer], error) {
	order := pagination.Order[model.Offer, time.Time]{Column: "ends_at", IsDescending: true, GetKey: getEndKey}
	return order.FindPage(preloadDetails(s.db.WithContext(ctx)).Where("salon_id = ?", salonID), cursor)
}

// GetStaffOffer returns one offer of salonID in any status.
func (s *Service) GetStaffOffer(ctx context.Context, salonID, offerID uuid.UUID) (*model.Offer, error) {
	return database.FindOne[model.Offer](preloadDetails(s.db.WithContext(ctx)).Where("id = ? AND salon_id = ?", offerID, salonID))
}

// CreateOffer adds an offer to salonID. AnnounceOffers notifies its audience when it starts.
func (s *Service) CreateOffer(ctx context.Context, key idempotency.Key, salonID uuid.UUID, terms model.OfferTerms) (*model.Offer, error) {
	offerID, err := idempotency.RunOnce(s.db.WithContext(ctx), key, func(tx *gorm.DB, offerID uuid.UUID) error {
		offer := &model.Offer{Record: model.Record{ID: offerID}, SalonID: salonID}
		if err := applyTerms(tx, offer, terms); err != nil {
			return err
		}
		if err := creationLimit.RecordEvent(tx, salonID.String()); err != nil {
			return err
		}
		return tx.Create(offer).Error
	})
	if err != nil {
		return nil, err
	}
	return s.GetStaffOffer(ctx, salonID, offerID)
}

// UpdateOffer replaces the terms of an offer that has not ended. Existing claims keep their copy.
func (s *Service) UpdateOffer(ctx context.Context, salonID, offerID uuid.UUID, terms model.OfferTerms) (*model.Offer, error) {
	return s.editOffer(ctx, salonID, offerID, func(tx *gorm.DB, offer *model.Offer) error {
		if offer.GetStatus(tx.NowFunc()) == model.OfferEnded {
			return ErrOfferNotActive
		}
		return applyTerms(tx, offer, terms)
	})
}

// EndOffer ends a scheduled or active offer now. An offer that has ended stays as it is.
func (s *Service) EndOffer(ctx context.Context, salonID, offerID uuid.UUID) (*model.Offer, error) {
	return s.editOffer(ctx, salonID, offerID, func(tx *gorm.DB, offer *model.Offer) error {
		if offer.EndsAt.After(tx.NowFunc()) {
			offer.EndsAt = tx.NowFunc()
		}
		if offer.StartsAt.After(offer.EndsAt) {
			offer.StartsAt = offer.EndsAt
		}
		return nil
	})
}

func (s *Service) editOffer(ctx context.Context, salonID, offerID uuid.UUID, edit func(*gorm.DB, *model.Offer) error) (*model.Offer, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		offer, err := database.LockOne[model.Offer](tx.Where("id = ? AND salon_id = ?", offerID, salonID))
		if err != nil {
			return err
		}
		if err := edit(tx, offer); err != nil {
			return err
		}
		return tx.Select("*").Updates(offer).Error
	})
	if err != nil {
		return nil, err
	}
	return s.GetStaffOffer(ctx, salonID, offerID)
}

// applyTerms normalises and validates terms, then assigns them to offer.
func applyTerms(tx *gorm.DB, offer *model.Offer, terms model.OfferTerms) (err error) {
	if terms.Title, err = input.NormalizeLine("title", terms.Title); err != nil {
		return err
	}
	terms.Description = input.NormalizeText(terms.Description)
	switch {
	case (terms.DiscountPct == nil) == (terms.DiscountCents == nil):
		return apperror.NewValidationError("discountPct", "or discountCents is required, but not both")
	case !terms.EndsAt.After(terms.StartsAt) || !terms.EndsAt.After(tx.NowFunc()):
		return apperror.NewValidationError("endsAt", "must be after startsAt and in the future")
	case terms.EndsAt.After(terms.StartsAt.AddDate(maxSpanYears, 0, 0)):
		return apperror.NewValidationError("endsAt", "must be within 2 years of startsAt")
	case terms.StartsAt.After(tx.NowFunc().AddDate(maxSpanYears, 0, 0)):
		return apperror.NewValidationError("startsAt", "must be within 2 years")
	case terms.MaxClaims != nil && *terms.MaxClaims < offer.ClaimCount:
		return apperror.NewValidationError("maxClaims", "must not be below claimCount")
	}
	if terms.PortfolioItemID != nil {
		salonItem := tx.Where("id = ? AND salon_id = ?", terms.PortfolioItemID, offer.SalonID)
		if _, err := database.FindOne[model.PortfolioItem](salonItem); err != nil {
			return err
		}
	}
	offer.OfferTerms = terms
	return nil
}
