package booking

import (
	"context"

	"gorm.io/gorm"

	"tenfold/internal/database"
	"tenfold/internal/model"
)

// DeclineUnansweredRequests declines each request whose start has passed, unless its customer is checked in.
func (s *Service) DeclineUnansweredRequests(ctx context.Context) error {
	isUnanswered := gorm.Expr(`status = 'requested' AND start_at <= ?
		AND NOT EXISTS (SELECT FROM visits WHERE booking_id = bookings.id AND visits.status = 'pending')`, s.db.NowFunc())
	declineBooking := func(tx *gorm.DB, booking *model.Booking) error {
		return applyDecision(tx, booking, model.BookingDeclined)
	}
	return database.ForEachLockedRow(s.db.WithContext(ctx), isUnanswered, declineBooking, "Salon")
}

// SendReminders notifies the customer of each confirmed booking once, reminderLeadTime before its start.
func (s *Service) SendReminders(ctx context.Context) error {
	now := s.db.NowFunc()
	isDue := gorm.Expr("status = 'confirmed' AND remind_at <= ? AND start_at > ?", now, now)
	return database.ForEachLockedRow(s.db.WithContext(ctx), isDue, sendReminder, "Salon")
}

func sendReminder(tx *gorm.DB, booking *model.Booking) error {
	if err := database.UpdateColumns(tx, booking, database.Columns{"remind_at": nil}); err != nil {
		return err
	}
	return notifyCustomer(tx, booking, model.NotificationBookingReminder)
}
