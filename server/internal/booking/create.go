package booking

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tenfold/internal/apperror"
	"tenfold/internal/auth"
	"tenfold/internal/database"
	"tenfold/internal/idempotency"
	"tenfold/internal/input"
	"tenfold/internal/model"
	"tenfold/internal/salon"
)

const (
	maxOpenRequestsPerSalon = 3
	reminderLeadTime        = 24 * time.Hour
)

// Errors of the per-customer limits.
var (
	ErrOverlap          = apperror.New(http.StatusConflict, "booking_overlap", "You already have a booking at that time")
	ErrOpenRequestLimit = apperror.New(http.StatusConflict, "open_request_limit", "Wait for the salon to answer your other requests")
)

// Request holds the choices of a customer.
type Request struct {
	ServiceID    uuid.UUID
	StartAt      time.Time
	VoucherID    *uuid.UUID
	OfferClaimID *uuid.UUID
	TryOnID      *uuid.UUID
	Note         string
}

// CreateBooking books request for userID. It returns ErrSlotTaken when peak occupancy in the slot reaches SlotCapacity.
func (s *Service) CreateBooking(ctx context.Context, key idempotency.Key, userID uuid.UUID, request Request) (*model.Booking, error) {
	var booking *model.Booking
	bookingID, err := idempotency.RunOnce(s.db.WithContext(ctx), key, func(tx *gorm.DB, bookingID uuid.UUID) (err error) {
		if booking, err = buildBooking(tx, request.ServiceID, request.StartAt); err != nil {
			return err
		}
		booking.ID, booking.UserID, booking.Note = bookingID, &userID, input.NormalizeText(request.Note)
		if booking.Salon, err = lockSalonAndCaller(tx, booking.SalonID, userID); err != nil {
			return err
		}
		if err := validateSlotRequest(tx, booking); err != nil {
			return err
		}
		setInitialStatus(booking, tx.NowFunc())
		if err := attachDiscounts(tx, booking, request.VoucherID, request.OfferClaimID); err != nil {
			return err
		}
		if err := attachTryOn(tx, booking, request.TryOnID); err != nil {
			return err
		}
		if err := tx.Omit(clause.Associations).Create(booking).Error; err != nil {
			return fmt.Errorf("create booking at salon %s: %w", booking.SalonID, err)
		}
		return announceRequest(tx, booking)
	})
	if err != nil {
		return nil, err
	}
	if isReplay := booking == nil; isReplay {
		return s.GetBooking(ctx, userID, bookingID)
	}
	return booking, nil
}

// PreviewPrice returns the totals that CreateBooking would store for request.
// It runs outside a transaction, where each lock ends with its statement.
func (s *Service) PreviewPrice(ctx context.Context, userID uuid.UUID, request Request) (model.Totals, error) {
	db := s.db.WithContext(ctx)
	booking, err := buildBooking(db, request.ServiceID, request.StartAt)
	if err != nil {
		return model.Totals{}, err
	}
	booking.UserID = &userID
	if err := attachDiscounts(db, booking, request.VoucherID, request.OfferClaimID); err != nil {
		return model.Totals{}, err
	}
	return booking.Totals(), nil
}

// buildBooking returns an unsaved booking with the current terms of serviceID.
func buildBooking(db *gorm.DB, serviceID uuid.UUID, startAt time.Time) (*model.Booking, error) {
	service, err := salon.FindService(db, serviceID)
	if err != nil {
		return nil, err
	}
	return &model.Booking{
		SalonID:     service.SalonID,
		ServiceID:   service.ID,
		ServiceName: service.Name,
		PriceCents:  service.PriceCents,
		StartAt:     startAt.UTC(),
		EndAt:       startAt.UTC().Add(service.Duration()),
	}, nil
}

// lockSalonAndCaller takes the first two locks of the lock order.
func lockSalonAndCaller(tx *gorm.DB, salonID, userID uuid.UUID) (*model.Salon, error) {
	lockedSalon, err := salon.LockSalon(tx, salonID)
	if err != nil {
		return nil, err
	}
	_, err = auth.LockCaller(tx, userID)
	return lockedSalon, err
}

// validateSlotRequest validates the slot of a new or moved customer booking.
func validateSlotRequest(tx *gorm.DB, booking *model.Booking) error {
	if err := validateCapacity(tx, booking, customerLeadTime); err != nil {
		return err
	}
	return validateCustomerLimits(tx, booking)
}

// setInitialStatus sets the Status and RemindAt of a new or moved customer booking.
func setInitialStatus(booking *model.Booking, now time.Time) {
	booking.Status = model.BookingRequested
	if booking.Salon.AutoConfirm {
		booking.Status = model.BookingConfirmed
	}
	booking.RemindAt = nil
	if remindAt := booking.StartAt.Add(-reminderLeadTime); remindAt.After(now) {
		booking.RemindAt = &remindAt
	}
}

func validateCustomerLimits(tx *gorm.DB, booking *model.Booking) error {
	otherBookings, err := database.FindAll[model.Booking](tx.Select("salon_id", "status", "start_at", "end_at").
		Where("user_id = ? AND id <> ?", booking.UserID, booking.ID).Where(buildUpcomingCondition(tx.NowFunc())))
	if err != nil {
		return err
	}
	openRequestCount := 0
	for _, other := range otherBookings {
		if getInterval(&other).Overlaps(getInterval(booking)) {
			return ErrOverlap
		}
		if other.SalonID == booking.SalonID && other.Status == model.BookingRequested {
			openRequestCount++
		}
	}
	if openRequestCount >= maxOpenRequestsPerSalon {
		return ErrOpenRequestLimit
	}
	return nil
}
