package booking

import (
	"context"
	"slices"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tenfold/internal/apperror"
	"tenfold/internal/database"
	"tenfold/internal/model"
	"tenfold/internal/salon"
)

// StaffBooking is a booking with User loaded and that user's number of approved visits at the salon.
type StaffBooking struct {
	model.Booking
	VisitCount int
}

// Schedule is one salon-local date of a salon.
type Schedule struct {
	Salon        *model.Salon
	Date         civil.Date
	Bookings     []StaffBooking
	BookingCount int
}

// GetStaffBooking returns one booking of salonID.
func (s *Service) GetStaffBooking(ctx context.Context, salonID, bookingID uuid.UUID) (*StaffBooking, error) {
	bookings, err := s.listStaffBookings(ctx, salonID, gorm.Expr("id = ?", bookingID))
	if err != nil {
		return nil, err
	}
	if len(bookings) == 0 {
		return nil, apperror.ErrNotFound
	}
	return &bookings[0], nil
}

// GetSchedule returns the bookings of salonID on date, apart from the declined ones. A nil date is today.
func (s *Service) GetSchedule(ctx context.Context, salonID uuid.UUID, date *civil.Date) (*Schedule, error) {
	staffSalon, err := salon.FindSalon(s.db.WithContext(ctx), salonID)
	if err != nil {
		return nil, err
	}
	schedule := &Schedule{Salon: staffSalon, Date: staffSalon.GetLocalDate(s.db.NowFunc())}
	if date != nil {
		schedule.Date = *date
	}
	day := salon.GetDateInterval(staffSalon, schedule.Date, schedule.Date)
	schedule.Bookings, err = s.listStaffBookings(ctx, salonID,
		gorm.Expr("start_at >= ? AND start_at < ? AND status <> ?", day.StartAt, day.EndAt, model.BookingDeclined))
	if err != nil {
		return nil, err
	}
	for _, booking := range schedule.Bookings {
		if slices.Contains(occupyingStatuses, booking.Status) {
			schedule.BookingCount++
		}
	}
	return schedule, nil
}

// ListRequests returns the requests of salonID that staff can still accept.
func (s *Service) ListRequests(ctx context.Context, salonID uuid.UUID) ([]StaffBooking, error) {
	return s.listStaffBookings(ctx, salonID, gorm.Expr("status = ? AND start_at > ?", model.BookingRequested, s.db.NowFunc()))
}

// ListConflicts returns the future open bookings of salonID that its current hours, closures or capacity exclude.
func (s *Service) ListConflicts(ctx context.Context, salonID uuid.UUID) ([]StaffBooking, error) {
	now := s.db.NowFunc()
	bookings, err := s.listStaffBookings(ctx, salonID, gorm.Expr(model.OpenBookingCondition+" AND start_at > ?", now))
	if err != nil {
		return nil, err
	}
	horizon := salon.Interval{StartAt: now, EndAt: now.AddDate(0, 0, horizonDays+1)}
	occupancyBySalon, err := ListOccupancy(s.db.WithContext(ctx), horizon, salonID)
	if err != nil {
		return nil, err
	}
	return slices.DeleteFunc(bookings, func(booking StaffBooking) bool {
		return !hasConflict(&booking.Booking, occupancyBySalon[salonID])
	}), nil
}

// FindCheckinBookingID returns the booking that a check-in of userID at bookedSalon on date belongs to, or nil.
// It prefers an open booking to a completed one, then the one nearest to the current time.
func FindCheckinBookingID(tx *gorm.DB, userID uuid.UUID, bookedSalon *model.Salon, date civil.Date) (*uuid.UUID, error) {
	day, now := salon.GetDateInterval(bookedSalon, date, date), tx.NowFunc()
	preference := gorm.Expr("status = 'completed', greatest(start_at - CAST(? AS timestamptz), CAST(? AS timestamptz) - end_at)", now, now)
	bookings, err := database.FindAll[model.Booking](tx.
		Where("user_id = ? AND salon_id = ? AND status IN ?", userID, bookedSalon.ID, occupyingStatuses).
		Where("start_at >= ? AND start_at < ?", day.StartAt, day.EndAt).
		Order(clause.OrderBy{Expression: preference}).Limit(1))
	if err != nil || len(bookings) == 0 {
		return nil, err
	}
	return &bookings[0].ID, nil
}

func hasConflict(booking *model.Booking, occupancy []salon.Interval) bool {
	hours, isOpen := salon.GetOpenInterval(booking.Salon, booking.Salon.GetLocalDate(booking.StartAt))
	return !isOpen || booking.StartAt.Before(hours.StartAt) || booking.EndAt.After(hours.EndAt) ||
		calculatePeakOccupancy(occupancy, getInterval(booking)) > booking.Salon.SlotCapacity
}

// listStaffBookings returns the bookings of salonID that meet condition, by start.
func (s *Service) listStaffBookings(ctx context.Context, salonID uuid.UUID, condition clause.Expr) ([]StaffBooking, error) {
	return database.FindAll[StaffBooking](s.db.WithContext(ctx).Table("bookings").
		Select(`bookings.*, (SELECT count(*) FROM visits
			WHERE visits.user_id = bookings.user_id AND visits.salon_id = bookings.salon_id AND visits.status = 'approved'
		) AS visit_count`).
		Preload("Salon").Preload("User").Preload("Visit").
		Where("salon_id = ?", salonID).Where(condition).Order("start_at, id"))
}
