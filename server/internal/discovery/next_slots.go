package discovery

import (
	"maps"
	"slices"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/booking"
	"tenfold/internal/salon"
)

const (
	maxNextSlotCount = 3
	// minNextSlotSpacing makes the suggested slots distinct choices instead of consecutive grid steps.
	minNextSlotSpacing = time.Hour
)

// searchPassDayCounts loads a whole week of bookings only for the salons with no slot today or tomorrow.
var searchPassDayCounts = []int{2, 7}

// assignNextSlots sets NextSlots on each result that has a CheapestService and a free slot within a week.
func assignNextSlots(db *gorm.DB, resultsBySalon map[uuid.UUID]*SearchResult) error {
	now, unresolved := db.NowFunc(), maps.Clone(resultsBySalon)
	for _, dayCount := range searchPassDayCounts {
		maps.DeleteFunc(unresolved, func(_ uuid.UUID, result *SearchResult) bool {
			return result.CheapestService == nil || len(result.NextSlots) > 0
		})
		if len(unresolved) == 0 {
			return nil
		}
		// The extra hour covers the 25-hour day on which daylight saving time ends.
		window := salon.Interval{StartAt: now, EndAt: now.AddDate(0, 0, dayCount).Add(time.Hour)}
		occupancyBySalon, err := booking.ListOccupancy(db, window, slices.Collect(maps.Keys(unresolved))...)
		if err != nil {
			return err
		}
		for salonID, result := range unresolved {
			calendar := booking.NewCustomerCalendar(result.Salon, result.CheapestService.Duration(), now)
			calendar.Occupancy = occupancyBySalon[salonID]
			result.NextSlots = findNextSlots(calendar, result.Salon.GetLocalDate(now), dayCount)
		}
	}
	return nil
}

// findNextSlots returns free slots on the first of dayCount dates from firstDate that has any.
func findNextSlots(calendar *booking.Calendar, firstDate civil.Date, dayCount int) []salon.Interval {
	for dayOffset := range dayCount {
		if freeSlots := calendar.ListFreeSlots(firstDate.AddDays(dayOffset)); len(freeSlots) > 0 {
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
