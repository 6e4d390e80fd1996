package discovery

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/booking"
	"tenfold/internal/database"
	"tenfold/internal/model"
	"tenfold/internal/offer"
	"tenfold/internal/salon"
)

const (
	nextSlotSearchDays = 7
	maxNextSlotCount   = 3
	// minNextSlotSpacing makes the suggested slots distinct choices instead of consecutive grid steps.
	minNextSlotSpacing = time.Hour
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

	firstEndingOffers, err := database.FindAll[model.Offer](offer.WhereActive(db).
		Select("DISTINCT ON (salon_id) salon_id, discount_pct, discount_cents").
		Where("salon_id IN ?", salonIDs).Where("max_claims IS NULL OR claim_count < max_claims").Order("salon_id, ends_at"))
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
	now := db.NowFunc()
	window := salon.Interval{StartAt: now, EndAt: now.AddDate(0, 0, nextSlotSearchDays+1)}
	occupancyBySalon, err := booking.ListOccupancy(db, window, salonIDs...)
	if err != nil {
		return nil, err
	}
	for salonID, result := range resultsBySalon {
		result.IsFavourite = slices.Contains(favouriteIDs, salonID)
		result.NextSlots = findNextSlots(result, occupancyBySalon[salonID], now)
	}
	return results, nil
}

// findNextSlots returns free slots on the first of the next nextSlotSearchDays dates that has any.
func findNextSlots(result *SearchResult, occupancy []salon.Interval, now time.Time) []salon.Interval {
	if result.CheapestService == nil {
		return nil
	}
	calendar := booking.NewCustomerCalendar(result.Salon, result.CheapestService.Duration(), now)
	calendar.Occupancy = occupancy
	today := result.Salon.GetLocalDate(now)
	for dayOffset := range nextSlotSearchDays {
		if freeSlots := calendar.ListFreeSlots(today.AddDays(dayOffset)); len(freeSlots) > 0 {
			return selectSpacedSlots(freeSlots)
		}
	}
	return nil
}

func selectSpacedSlots(freeSlots []salon.Interval) []salon.Interval {
	selectedSlots := []salon.Interval{freeSlots[0]}
	for _, slot := range freeSlots {
		previousSlot := selectedSlots[len(selectedSlots)-1]
		if len(selectedSlots) < maxNextSlotCount && slot.StartAt.Sub(previousSlot.StartAt) >= minNextSlotSpacing {
			selectedSlots = append(selectedSlots, slot)
		}
	}
	return selectedSlots
}
