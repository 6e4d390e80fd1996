// Package offer holds salon offers and the claims that customers make on them.
package offer

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/database"
	"tenfold/internal/model"
	"tenfold/internal/pagination"
	"tenfold/internal/salon"
)

const (
	nearbyRadiusMiles   = 25
	notSoldOutCondition = "max_claims IS NULL OR claim_count < max_claims"
)

// Service lists, claims and edits offers. Each returned offer has Salon and PortfolioItem loaded.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// Area selects the salons within nearbyRadiusMiles of Origin or, without Origin, those that match SearchText.
// The zero value selects every salon.
type Area struct {
	Origin     *salon.Position
	SearchText string
}

// ListOffers returns the active offers of the salons in area and of the favourites of userID, soonest end first.
func (s *Service) ListOffers(ctx context.Context, userID uuid.UUID, area Area, cursor *string) (pagination.Page[model.Offer], error) {
	db := s.db.WithContext(ctx)
	query := whereActive(preloadForCustomer(db, userID)).Where("salon_id IN (?)", selectSalonIDs(db, userID, area))
	return pagination.Order[model.Offer, time.Time]{Column: "ends_at", GetKey: getEndKey}.FindPage(query, cursor)
}

// GetOffer returns an offer that has started, with the claim of userID as CallerClaim.
func (s *Service) GetOffer(ctx context.Context, userID, offerID uuid.UUID) (*model.Offer, error) {
	return database.FindOne[model.Offer](
		preloadForCustomer(s.db.WithContext(ctx), userID).Where("id = ? AND starts_at <= ?", offerID, s.db.NowFunc()))
}

// ListSalonOffers returns the active offers of salonID, soonest end first, with the claim of userID as CallerClaim.
func ListSalonOffers(db *gorm.DB, userID, salonID uuid.UUID) ([]model.Offer, error) {
	return database.FindAll[model.Offer](
		whereActive(preloadForCustomer(db, userID)).Where("salon_id = ?", salonID).Order("ends_at, id"))
}

// WhereClaimable restricts an offer query to the active rows that are not sold out.
func WhereClaimable(query *gorm.DB) *gorm.DB {
	return whereActive(query).Where(notSoldOutCondition)
}

// whereActive restricts an offer query to the rows whose [starts_at, ends_at) contains the current time.
func whereActive(query *gorm.DB) *gorm.DB {
	now := query.NowFunc()
	return query.Where("starts_at <= ? AND ends_at > ?", now, now)
}

func selectSalonIDs(db *gorm.DB, userID uuid.UUID, area Area) *gorm.DB {
	activeIDs, favouriteIDs := salon.SelectActiveIDs(db), salon.WhereFavourite(salon.SelectActiveIDs(db), userID)
	switch {
	case area.Origin != nil:
		return db.Raw("? UNION ?", salon.WhereWithinMiles(activeIDs, *area.Origin, nearbyRadiusMiles), favouriteIDs)
	case area.SearchText != "":
		return db.Raw("? UNION ?", salon.WhereTextMatches(activeIDs, area.SearchText), favouriteIDs)
	default:
		return activeIDs
	}
}

func preloadDetails(query *gorm.DB) *gorm.DB {
	return query.Preload("Salon").Preload("PortfolioItem")
}

func preloadForCustomer(query *gorm.DB, userID uuid.UUID) *gorm.DB {
	return preloadDetails(query).Preload("CallerClaim", "user_id = ?", userID)
}

func getEndKey(offer model.Offer) (time.Time, uuid.UUID) {
	return offer.EndsAt, offer.ID
}
