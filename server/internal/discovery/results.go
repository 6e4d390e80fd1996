package discovery

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/database"
	"tenfold/internal/model"
	"tenfold/internal/offer"
	"tenfold/internal/salon"
)

// SearchResult is a salon as its card shows it. NextSlots are free slots for CheapestService.
type SearchResult struct {
	Salon           *model.Salon
	IsFavourite     bool
	CheapestService *model.Service
	NextSlots       []salon.Interval
	OfferDiscount   *model.Discount
}

// buildResults runs the same number of queries for any number of salons.
func buildResults(db *gorm.DB, userID uuid.UUID, salons []model.Salon) ([]SearchResult, error) {
	results := make([]SearchResult, len(salons))
	resultsBySalon := make(map[uuid.UUID]*SearchResult, len(salons))
	salonIDs := make([]uuid.UUID, len(salons))
	for index := range salons {
		results[index].Salon = &salons[index]
		salonIDs[index] = salons[index].ID
		resultsBySalon[salons[index].ID] = &results[index]
	}

	cheapestServices, err := salon.ListCheapestServices(db, salonIDs)
	if err != nil {
		return nil, err
	}
	for _, service := range cheapestServices {
		resultsBySalon[service.SalonID].CheapestService = &service
	}

	firstEndingOffers, err := database.FindAll[model.Offer](offer.WhereClaimable(db).
		Select("DISTINCT ON (salon_id) salon_id, discount_pct, discount_cents").
		Where("salon_id IN ?", salonIDs).Order("salon_id, ends_at"))
	if err != nil {
		return nil, err
	}
	for _, salonOffer := range firstEndingOffers {
		resultsBySalon[salonOffer.SalonID].OfferDiscount = &salonOffer.Discount
	}

	favouriteIDs, err := filterFavouriteIDs(db, userID, salonIDs...)
	if err != nil {
		return nil, err
	}
	for _, salonID := range favouriteIDs {
		resultsBySalon[salonID].IsFavourite = true
	}
	return results, assignNextSlots(db, resultsBySalon)
}
