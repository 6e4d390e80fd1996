// Package booking lists free slots and manages bookings from request to completion.
package booking

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tenfold/internal/database"
	"tenfold/internal/model"
	"tenfold/internal/pagination"
)

// occupyingStatuses includes completed, because a booking can be checked out before its slot has passed.
var occupyingStatuses = []model.BookingStatus{model.BookingRequested, model.BookingConfirmed, model.BookingCompleted}

// Service manages bookings. Each returned booking has Salon and Visit loaded.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// GetBooking returns one booking of userID.
func (s *Service) GetBooking(ctx context.Context, userID, bookingID uuid.UUID) (*model.Booking, error) {
	return database.FindOne[model.Booking](s.selectUserBookings(ctx, userID).Where("bookings.id = ?", bookingID))
}

// ListUpcomingBookings returns the open bookings of userID that have not ended, soonest first.
func (s *Service) ListUpcomingBookings(ctx context.Context, userID uuid.UUID, cursor *string) (pagination.Page[model.Booking], error) {
	order := pagination.Order[model.Booking, time.Time]{Column: "start_at", GetKey: getStartKey}
	return order.FindPage(s.selectUserBookings(ctx, userID).Where(buildUpcomingCondition(s.db.NowFunc())), cursor)
}

// ListPastBookings returns the other bookings of userID, latest first.
func (s *Service) ListPastBookings(ctx context.Context, userID uuid.UUID, cursor *string) (pagination.Page[model.Booking], error) {
	order := pagination.Order[model.Booking, time.Time]{Column: "start_at", IsDescending: true, GetKey: getStartKey}
	return order.FindPage(s.selectUserBookings(ctx, userID).Where("NOT (?)", buildUpcomingCondition(s.db.NowFunc())), cursor)
}

// WhereFuture restricts a booking query to the open bookings that have not started.
func WhereFuture(query *gorm.DB) *gorm.DB {
	return query.Where(model.OpenBookingCondition).Where("start_at > ?", query.NowFunc())
}

func (s *Service) selectUserBookings(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).Joins("Salon").Joins("Visit").Where("bookings.user_id = ?", userID)
}

func buildUpcomingCondition(now time.Time) clause.Expr {
	return gorm.Expr(model.OpenBookingCondition+" AND end_at > ? AND start_at > ?", now, now.Add(-maxDuration))
}

func getStartKey(booking model.Booking) (time.Time, uuid.UUID) {
	return booking.StartAt, booking.ID
}
