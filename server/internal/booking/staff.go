package booking

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tenfold/internal/apperror"
	"tenfold/internal/database"
	"tenfold/internal/idempotency"
	"tenfold/internal/input"
	"tenfold/internal/model"
	"tenfold/internal/salon"
)

var notificationTypeByDecision = map[model.BookingStatus]model.NotificationType{
	model.BookingConfirmed: model.NotificationBookingConfirmed,
	model.BookingDeclined:  model.NotificationBookingDeclined,
	model.BookingCancelled: model.NotificationBookingCancelled,
}

// GuestRequest describes a walk-in or phone booking.
type GuestRequest struct {
	GuestName  string
	GuestPhone string
	Note       string
	ServiceID  uuid.UUID
	StartAt    time.Time
}

// ListNextStatuses returns the statuses that staff can set on booking at now.
func ListNextStatuses(booking *model.Booking, now time.Time) []model.BookingStatus {
	hasStarted := !now.Before(booking.StartAt)
	switch {
	case booking.Status == model.BookingRequested && hasStarted && !booking.IsCheckedIn():
		return []model.BookingStatus{model.BookingDeclined}
	case booking.Status == model.BookingRequested:
		return []model.BookingStatus{model.BookingConfirmed, model.BookingDeclined}
	case booking.Status != model.BookingConfirmed:
		return nil
	case hasStarted && !booking.IsCheckedIn():
		return []model.BookingStatus{model.BookingCompleted, model.BookingNoShow, model.BookingCancelled}
	case hasStarted || booking.Salon.IsSameLocalDate(booking.StartAt, now):
		return []model.BookingStatus{model.BookingCompleted, model.BookingCancelled}
	default:
		return []model.BookingStatus{model.BookingCancelled}
	}
}

// DecideBooking sets status on one booking of salonID. Repeating a decision changes nothing.
func (s *Service) DecideBooking(ctx context.Context, salonID, bookingID uuid.UUID, status model.BookingStatus) (*StaffBooking, error) {
	return s.decideWithReason(ctx, salonID, bookingID, status, "")
}

// CancelWithReason cancels one confirmed booking of salonID. The customer sees typedReason.
func (s *Service) CancelWithReason(ctx context.Context, salonID, bookingID uuid.UUID, typedReason string) (*StaffBooking, error) {
	reason, err := input.NormalizeLine("reason", typedReason)
	if err != nil {
		return nil, err
	}
	return s.decideWithReason(ctx, salonID, bookingID, model.BookingCancelled, reason)
}

// CreateGuestBooking records a confirmed booking without a user and without the customer lead time.
func (s *Service) CreateGuestBooking(ctx context.Context, key idempotency.Key, salonID uuid.UUID, request GuestRequest) (*StaffBooking, error) {
	guestName, err := input.NormalizeLine("guestName", request.GuestName)
	if err != nil {
		return nil, err
	}
	guestPhone, err := input.NormalizePhone("guestPhone", request.GuestPhone)
	if err != nil {
		return nil, err
	}
	bookingID, err := idempotency.RunOnce(s.db.WithContext(ctx), key, func(tx *gorm.DB, bookingID uuid.UUID) error {
		booking, err := buildBooking(tx.Where("salon_id = ?", salonID), request.ServiceID, request.StartAt)
		if err != nil {
			return err
		}
		booking.ID, booking.Status = bookingID, model.BookingConfirmed
		booking.GuestName, booking.GuestPhone, booking.Note = guestName, guestPhone, input.NormalizeText(request.Note)
		if booking.Salon, err = salon.LockSalon(tx, salonID); err != nil {
			return err
		}
		if err := validateCapacity(tx, booking, staffLeadTime); err != nil {
			return err
		}
		if err := tx.Omit(clause.Associations).Create(booking).Error; err != nil {
			return fmt.Errorf("create guest booking at salon %s: %w", salonID, err)
		}
		return publishChange(tx, booking)
	})
	if err != nil {
		return nil, err
	}
	return s.GetStaffBooking(ctx, salonID, bookingID)
}

// CompleteIfOpen completes bookingID at checkout, unless it has already reached a final status.
func CompleteIfOpen(tx *gorm.DB, bookingID uuid.UUID) error {
	booking, err := database.LockOne[model.Booking](tx.Where("id = ?", bookingID).Where(model.OpenBookingCondition))
	if errors.Is(err, apperror.ErrNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	return setStatus(tx, booking, model.BookingCompleted)
}

func (s *Service) decideWithReason(ctx context.Context, salonID, bookingID uuid.UUID, status model.BookingStatus, reason string) (*StaffBooking, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		booking, err := lockBooking(tx.Where("id = ? AND salon_id = ?", bookingID, salonID))
		if err != nil || booking.Status == status {
			return err
		}
		if !slices.Contains(ListNextStatuses(booking, tx.NowFunc()), status) {
			return ErrStatusConflict
		}
		booking.CancelReason = reason
		return applyDecision(tx, booking, status)
	})
	if err != nil {
		return nil, err
	}
	return s.GetStaffBooking(ctx, salonID, bookingID)
}

func applyDecision(tx *gorm.DB, booking *model.Booking, status model.BookingStatus) error {
	if err := setStatus(tx, booking, status); err != nil {
		return err
	}
	if notificationType, hasNotification := notificationTypeByDecision[status]; hasNotification {
		return notifyCustomer(tx, booking, notificationType)
	}
	return nil
}
