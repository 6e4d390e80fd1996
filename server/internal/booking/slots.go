package booking

import (
	"context"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/database"
	"tenfold/internal/model"
	"tenfold/internal/salon"
)

// SlotQuery identifies the slots to list. With RescheduleBookingID, a booking of UserID,
// the slots have that booking's duration and ignore its occupancy.
type SlotQuery struct {
	SalonID             uuid.UUID
	ServiceID           uuid.UUID
	UserID              uuid.UUID
	RescheduleBookingID uuid.UUID
	IsStaff             bool
}

// SlotList is the free slots of one salon.
type SlotList struct {
	Salon *model.Salon
	Slots []salon.Interval
}

// DayAvailability summarises one salon-local date.
type DayAvailability struct {
	Date      civil.Date
	IsOpen    bool
	SlotCount int
}

// ListSlots returns the free slots of query on date.
func (s *Service) ListSlots(ctx context.Context, query SlotQuery, date civil.Date) (SlotList, error) {
	db := s.db.WithContext(ctx)
	calendar, err := findCalendar(db, query)
	if err != nil {
		return SlotList{}, err
	}
	window := salon.GetDateInterval(calendar.Salon, date, date)
	if err := calendar.loadOccupancy(db, window, query.RescheduleBookingID); err != nil {
		return SlotList{}, err
	}
	return SlotList{Salon: calendar.Salon, Slots: calendar.ListFreeSlots(date)}, nil
}

// ListAvailability returns one entry for each date from today to the booking horizon.
func (s *Service) ListAvailability(ctx context.Context, query SlotQuery) ([]DayAvailability, error) {
	db := s.db.WithContext(ctx)
	calendar, err := findCalendar(db, query)
	if err != nil {
		return nil, err
	}
	today, lastDate := calendar.Salon.GetLocalDate(db.NowFunc()), calendar.Salon.GetLocalDate(calendar.latestStart)
	window := salon.GetDateInterval(calendar.Salon, today, lastDate)
	if err := calendar.loadOccupancy(db, window, query.RescheduleBookingID); err != nil {
		return nil, err
	}
	var days []DayAvailability
	for date := today; !date.After(lastDate); date = date.AddDays(1) {
		_, isOpen := salon.GetOpenInterval(calendar.Salon, date)
		days = append(days, DayAvailability{Date: date, IsOpen: isOpen, SlotCount: len(calendar.ListFreeSlots(date))})
	}
	return days, nil
}

func findCalendar(db *gorm.DB, query SlotQuery) (*Calendar, error) {
	bookedSalon, err := salon.FindSalon(db, query.SalonID)
	if err != nil {
		return nil, err
	}
	duration, err := findSlotDuration(db, query)
	if err != nil {
		return nil, err
	}
	if query.IsStaff {
		return newCalendar(bookedSalon, duration, db.NowFunc(), staffLeadTime), nil
	}
	return NewCustomerCalendar(bookedSalon, duration, db.NowFunc()), nil
}

func findSlotDuration(db *gorm.DB, query SlotQuery) (time.Duration, error) {
	atSalon := db.Where("salon_id = ?", query.SalonID)
	if query.RescheduleBookingID != uuid.Nil {
		booking, err := database.FindOne[model.Booking](atSalon.Where("id = ? AND user_id = ?", query.RescheduleBookingID, query.UserID))
		if err != nil {
			return 0, err
		}
		return booking.Duration(), nil
	}
	service, err := salon.FindService(atSalon, query.ServiceID)
	if err != nil {
		return 0, err
	}
	return service.Duration(), nil
}

// validateCapacity checks the slot of booking against the other bookings of booking.Salon.
// The caller holds the salon lock, taken in an earlier statement so that this query sees every committed booking.
func validateCapacity(tx *gorm.DB, booking *model.Booking, leadTime time.Duration) error {
	calendar := newCalendar(booking.Salon, booking.Duration(), tx.NowFunc(), leadTime)
	if err := calendar.loadOccupancy(tx, getInterval(booking), booking.ID); err != nil {
		return err
	}
	return calendar.validateSlot(getInterval(booking))
}

func getInterval(booking *model.Booking) salon.Interval {
	return salon.Interval{StartAt: booking.StartAt, EndAt: booking.EndAt}
}
