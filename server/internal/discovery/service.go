// Package discovery finds salons and combines each with its services, offers, free slots and favourite state.
package discovery

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/database"
	"tenfold/internal/model"
	"tenfold/internal/offer"
	"tenfold/internal/salon"
)

// Service searches salons and manages favourites.
type Service struct {
	db               *gorm.DB
	hasCardProcessor bool
}

// NewService returns a Service on db. Without hasCardProcessor, no salon sells gift cards.
func NewService(db *gorm.DB, hasCardProcessor bool) *Service {
	return &Service{db: db, hasCardProcessor: hasCardProcessor}
}

// SalonDetail is everything that the salon screen shows to one user.
type SalonDetail struct {
	Salon       *model.Salon
	Services    []model.Service
	Portfolio   []model.PortfolioItem
	Offers      []model.Offer
	IsFavourite bool
}

// GetSalonDetail returns salonID as viewer sees it. Only its own staff can see an inactive salon.
func (s *Service) GetSalonDetail(ctx context.Context, viewer *model.User, salonID uuid.UUID) (*SalonDetail, error) {
	db := s.db.WithContext(ctx)
	foundSalon, err := salon.FindSalon(db.Where("active OR id = ?", viewer.SalonID), salonID)
	if err != nil {
		return nil, err
	}
	salon.RemoveEndedClosures(foundSalon, db.NowFunc())

	detail := &SalonDetail{Salon: foundSalon}
	if detail.Services, err = salon.ListServices(db, salonID); err != nil {
		return nil, err
	}
	if detail.Portfolio, err = salon.ListPortfolio(db, salonID); err != nil {
		return nil, err
	}
	if detail.Offers, err = offer.ListSalonOffers(db, viewer.ID, salonID); err != nil {
		return nil, err
	}
	favouriteIDs, err := filterFavouriteIDs(db, viewer.ID, salonID)
	detail.IsFavourite = len(favouriteIDs) > 0
	return detail, err
}

// AddFavourite saves the active salonID for userID. Repeating the call changes nothing.
func (s *Service) AddFavourite(ctx context.Context, userID, salonID uuid.UUID) error {
	db := s.db.WithContext(ctx)
	if _, err := salon.FindSalon(db.Where("active"), salonID); err != nil {
		return err
	}
	_, err := database.InsertIfAbsent(db, &model.Favourite{UserID: userID, SalonID: salonID})
	return err
}

// RemoveFavourite removes salonID from the favourites of userID. Repeating the call changes nothing.
func (s *Service) RemoveFavourite(ctx context.Context, userID, salonID uuid.UUID) error {
	return s.db.WithContext(ctx).Delete(&model.Favourite{}, "user_id = ? AND salon_id = ?", userID, salonID).Error
}

// filterFavouriteIDs returns those of salonIDs that are favourites of userID.
func filterFavouriteIDs(db *gorm.DB, userID uuid.UUID, salonIDs ...uuid.UUID) ([]uuid.UUID, error) {
	var favouriteIDs []uuid.UUID
	err := db.Model(&model.Favourite{}).Where("user_id = ? AND salon_id IN ?", userID, salonIDs).Pluck("salon_id", &favouriteIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list favourites of user %s: %w", userID, err)
	}
	return favouriteIDs, nil
}
