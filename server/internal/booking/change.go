package booking

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/apperror"
	"tenfold/internal/database"
	"tenfold/internal/idempotency"
	"tenfold/internal/model"
)

const cancelLeadTime = 2 * time.Hour

// Errors of a status change.
var (
	ErrCancelDeadlinePassed = apperror.New(http.StatusConflict, "cancel_deadline_passed", "Contact the salon")
	ErrStatusConflict       = apperror.New(http.StatusConflict, "booking_status_conflict", "This booking has changed")
)

// GetCancelDeadline returns the last instant at which the customer can cancel or reschedule booking.
func GetCancelDeadline(booking *model.Booking) time.Time {
	return booking.StartAt.Add(-cancelLeadTime)
}

// CanCancel reports whether the customer can cancel or reschedule booking at now.
func CanCancel(booking *model.Booking, now time.Time) bool {
	return validateCustomerChange(booking, now) == nil
}

// CanCheckIn reports whether booking is open, is on the salon's current date and has no visit.
func CanCheckIn(booking *model.Booking, now time.Time) bool {
	return booking.IsOpen() && booking.Visit == nil && booking.Salon.IsSameLocalDate(booking.StartAt, now)
}

// CancelBooking cancels one booking of userID until its cancel deadline.
func (s *Service) CancelBooking(ctx context.Context, userID, bookingID uuid.UUID) (*model.Booking, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		booking, err := lockBooking(tx.Where("id = ? AND user_id = ?", bookingID, userID))
		if err != nil || booking.Status == model.BookingCancelled {
			return err
		}
		if err := validateCustomerChange(booking, tx.NowFunc()); err != nil {
			return err
		}
		return cancelForCustomer(tx, booking)
	})
	if err != nil {
		return nil, err
	}
	return s.GetBooking(ctx, userID, bookingID)
}

// RescheduleBooking moves one booking of userID to startAt. On any error the booking stays as it was.
func (s *Service) RescheduleBooking(ctx context.Context, key idempotency.Key, userID, bookingID uuid.UUID, startAt time.Time) (*model.Booking, error) {
	original, err := s.GetBooking(ctx, userID, bookingID)
	if err != nil {
		return nil, err
	}
	_, err = idempotency.RunOnce(s.db.WithContext(ctx), key, func(tx *gorm.DB, _ uuid.UUID) error {
		lockedSalon, err := lockSalonAndCaller(tx, original.SalonID, userID)
		if err != nil {
			return err
		}
		booking, err := lockBooking(tx.Where("id = ?", bookingID))
		if err != nil {
			return err
		}
		booking.Salon = lockedSalon
		return moveBooking(tx, booking, startAt)
	})
	if err != nil {
		return nil, err
	}
	return s.GetBooking(ctx, userID, bookingID)
}

// CancelFutureBookings cancels each open booking of userID that has not started, whatever its cancel deadline.
func CancelFutureBookings(tx *gorm.DB, userID uuid.UUID) error {
	bookings, err := database.FindAll[model.Booking](
		WhereFuture(tx).Clauses(database.RowLock).Preload("Salon").Where("user_id = ?", userID))
	if err != nil {
		return err
	}
	for _, booking := range bookings {
		if err := cancelForCustomer(tx, &booking); err != nil {
			return err
		}
	}
	return nil
}

func moveBooking(tx *gorm.DB, booking *model.Booking, startAt time.Time) error {
	if err := validateCustomerChange(booking, tx.NowFunc()); err != nil {
		return err
	}
	booking.StartAt, booking.EndAt = startAt, startAt.Add(booking.Duration())
	if err := validateSlotRequest(tx, booking); err != nil {
		return err
	}
	setInitialStatus(booking, tx.NowFunc())
	if err := attachDiscounts(tx, booking, booking.VoucherID, booking.OfferClaimID); err != nil {
		return err
	}
	if err := tx.Select("start_at", "end_at", "status", "remind_at").Updates(booking).Error; err != nil {
		return fmt.Errorf("move booking %s: %w", booking.ID, err)
	}
	return announceRequest(tx, booking)
}

// validateCustomerChange also refuses a booking with a visit, which has to stay on the date of that visit.
func validateCustomerChange(booking *model.Booking, now time.Time) error {
	if !booking.IsOpen() {
		return ErrStatusConflict
	}
	if now.After(GetCancelDeadline(booking)) || booking.Visit != nil {
		return ErrCancelDeadlinePassed
	}
	return nil
}

func cancelForCustomer(tx *gorm.DB, booking *model.Booking) error {
	if err := setStatus(tx, booking, model.BookingCancelled); err != nil {
		return err
	}
	return notifyStaff(tx, booking, model.NotificationStaffBookingCancelled)
}

func lockBooking(query *gorm.DB) (*model.Booking, error) {
	return database.LockOne[model.Booking](query.Preload("Salon").Preload("Visit"))
}

// setStatus stores status and the CancelReason of the locked booking.
func setStatus(tx *gorm.DB, booking *model.Booking, status model.BookingStatus) error {
	err := database.UpdateColumns(tx, booking, database.Columns{"status": status, "cancel_reason": booking.CancelReason})
	if err != nil {
		return err
	}
	return publishChange(tx, booking)
}
