package booking

import (
	"fmt"
	"net/http"
	"slices"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/apperror"
	"tenfold/internal/model"
	"tenfold/internal/salon"
)

const (
	slotStep    = salon.GridStepMin * time.Minute
	horizonDays = 60
	// maxDuration equals the CHECK constraint on bookings, and gives the occupancy query its lower index bound.
	maxDuration = 8 * time.Hour

	customerLeadTime = time.Hour
	// staffLeadTime is negative, so that a walk-in can take the slot that has just started.
	staffLeadTime = -slotStep + time.Microsecond
)

// Errors of Calendar.validateSlot.
var (
	ErrSlotTaken       = apperror.New(http.StatusConflict, "slot_taken", "Slot taken")
	ErrSlotUnavailable = apperror.New(http.StatusUnprocessableEntity, "slot_unavailable", "That time can't be booked")
)

// Calendar decides which slots of one duration a salon can take. Listing and booking share it,
// so a slot is bookable exactly when it is listed.
type Calendar struct {
	Salon    *model.Salon
	Duration time.Duration
	// Occupancy holds the bookings that occupy capacity in the dates of interest.
	Occupancy []salon.Interval

	earliestStart time.Time
	latestStart   time.Time
}

// NewCustomerCalendar returns a Calendar with the lead time and horizon that apply to customers at now.
func NewCustomerCalendar(bookedSalon *model.Salon, duration time.Duration, now time.Time) *Calendar {
	return newCalendar(bookedSalon, duration, now, customerLeadTime)
}

func newCalendar(bookedSalon *model.Salon, duration time.Duration, now time.Time, leadTime time.Duration) *Calendar {
	return &Calendar{
		Salon:         bookedSalon,
		Duration:      duration,
		earliestStart: now.Add(leadTime),
		latestStart:   now.AddDate(0, 0, horizonDays),
	}
}

// ListFreeSlots returns the slots of date in which peak occupancy is below SlotCapacity.
func (c *Calendar) ListFreeSlots(date civil.Date) []salon.Interval {
	dateOccupancy := filterOverlapping(c.Occupancy, salon.GetDateInterval(c.Salon, date, date))
	return slices.DeleteFunc(c.listGridSlots(date), func(slot salon.Interval) bool {
		return !c.hasCapacity(dateOccupancy, slot)
	})
}

// validateSlot returns nil exactly when ListFreeSlots includes slot.
func (c *Calendar) validateSlot(slot salon.Interval) error {
	isOnGrid := slices.ContainsFunc(c.listGridSlots(c.Salon.GetLocalDate(slot.StartAt)), func(gridSlot salon.Interval) bool {
		return gridSlot.StartAt.Equal(slot.StartAt)
	})
	if !isOnGrid {
		return ErrSlotUnavailable
	}
	if !c.hasCapacity(c.Occupancy, slot) {
		return ErrSlotTaken
	}
	return nil
}

// listGridSlots returns the slots that fit in the opening hours of date and start in [earliestStart, latestStart].
func (c *Calendar) listGridSlots(date civil.Date) []salon.Interval {
	hours, isOpen := salon.GetOpenInterval(c.Salon, date)
	if !isOpen || !c.Salon.Active {
		return nil
	}
	slots := make([]salon.Interval, 0, max(hours.EndAt.Sub(hours.StartAt)/slotStep, 0))
	for startAt := hours.StartAt; !startAt.Add(c.Duration).After(hours.EndAt); startAt = startAt.Add(slotStep) {
		if !startAt.Before(c.earliestStart) && !startAt.After(c.latestStart) {
			slots = append(slots, salon.Interval{StartAt: startAt, EndAt: startAt.Add(c.Duration)})
		}
	}
	return slots
}

func (c *Calendar) hasCapacity(occupancy []salon.Interval, slot salon.Interval) bool {
	return calculatePeakOccupancy(occupancy, slot) < c.Salon.SlotCapacity
}

// loadOccupancy sets Occupancy to the bookings that overlap window, apart from ignoredBookingID.
func (c *Calendar) loadOccupancy(db *gorm.DB, window salon.Interval, ignoredBookingID uuid.UUID) error {
	occupancyBySalon, err := ListOccupancy(db.Where("id <> ?", ignoredBookingID), window, c.Salon.ID)
	c.Occupancy = occupancyBySalon[c.Salon.ID]
	return err
}

// ListOccupancy returns, for each of salonIDs, the intervals of the bookings that occupy capacity in window.
func ListOccupancy(db *gorm.DB, window salon.Interval, salonIDs ...uuid.UUID) (map[uuid.UUID][]salon.Interval, error) {
	var rows []struct {
		salon.Interval
		SalonID uuid.UUID
	}
	err := db.Table("bookings").Select("salon_id, start_at, end_at").
		Where("salon_id IN ? AND status IN ?", salonIDs, occupyingStatuses).
		Where("start_at > ? AND start_at < ? AND end_at > ?", window.StartAt.Add(-maxDuration), window.EndAt, window.StartAt).
		Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list occupancy of %d salons: %w", len(salonIDs), err)
	}
	occupancyBySalon := map[uuid.UUID][]salon.Interval{}
	for _, row := range rows {
		occupancyBySalon[row.SalonID] = append(occupancyBySalon[row.SalonID], row.Interval)
	}
	return occupancyBySalon, nil
}

// calculatePeakOccupancy returns the greatest number of intervals of occupancy that share an instant of slot.
// The count rises only where an interval starts, so those are the only instants to test.
func calculatePeakOccupancy(occupancy []salon.Interval, slot salon.Interval) int {
	overlapping := filterOverlapping(occupancy, slot)
	peakCount := 0
	for _, candidate := range overlapping {
		concurrentCount := 0
		for _, interval := range overlapping {
			if interval.Contains(candidate.StartAt) {
				concurrentCount++
			}
		}
		peakCount = max(peakCount, concurrentCount)
	}
	return peakCount
}

func filterOverlapping(intervals []salon.Interval, window salon.Interval) []salon.Interval {
	var overlapping []salon.Interval
	for _, interval := range intervals {
		if interval.Overlaps(window) {
			overlapping = append(overlapping, interval)
		}
	}
	return overlapping
}
