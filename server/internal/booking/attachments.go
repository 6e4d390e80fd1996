package booking

import (
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/apperror"
	"tenfold/internal/database"
	"tenfold/internal/loyalty"
	"tenfold/internal/model"
	"tenfold/internal/offer"
	"tenfold/internal/pricing"
	"tenfold/internal/tryon"
)

// ErrExpiresBeforeBooking reports a voucher or offer claim that would no longer be usable at checkout.
var ErrExpiresBeforeBooking = apperror.New(http.StatusConflict, "expires_before_booking",
	"Your voucher or offer expires before that appointment")

// attachDiscounts validates the optional voucher and offer claim, and sets their IDs and amounts on booking.
func attachDiscounts(tx *gorm.DB, booking *model.Booking, voucherID, offerClaimID *uuid.UUID) error {
	var deductions pricing.Deductions
	if offerClaimID != nil {
		claim, err := offer.LockUsableClaim(tx, *offerClaimID, *booking.UserID, booking.SalonID)
		if err != nil {
			return err
		}
		if err := validateReservation(booking, claim.ReservingBooking, claim.ExpiresAt); err != nil {
			return err
		}
		deductions.OfferDiscount = claim.Discount
	}
	if voucherID != nil {
		voucher, err := loyalty.LockUsableVoucher(tx.Where("id = ? AND user_id = ?", voucherID, booking.UserID))
		if err != nil {
			return err
		}
		if err := validateReservation(booking, voucher.ReservingBooking, voucher.ExpiresAt); err != nil {
			return err
		}
		deductions.VoucherValueCents = voucher.ValueCents
	}
	totals := pricing.CalculateTotals(booking.PriceCents, deductions)
	booking.OfferClaimID, booking.OfferCents = offerClaimID, totals.OfferCents
	booking.VoucherID, booking.VoucherCents = voucherID, totals.VoucherCents
	return nil
}

// validateReservation compares expiresAt with the end of booking, because checkout follows the service.
func validateReservation(booking, reservingBooking *model.Booking, expiresAt time.Time) error {
	if reservingBooking != nil && reservingBooking.ID != booking.ID {
		return apperror.ErrAlreadyReserved
	}
	if !expiresAt.After(booking.EndAt) {
		return ErrExpiresBeforeBooking
	}
	return nil
}

// attachTryOn saves the optional try-on and copies its design, shape and length to booking.
func attachTryOn(tx *gorm.DB, booking *model.Booking, tryOnID *uuid.UUID) error {
	if tryOnID == nil {
		return nil
	}
	savedTryOn, err := tryon.SetSaved(tx, *booking.UserID, *tryOnID, true)
	if err != nil {
		return err
	}
	booking.TryOnID = tryOnID
	booking.Design = &model.BookingDesign{
		DesignID: savedTryOn.DesignID,
		Name:     savedTryOn.Design.Name,
		Shape:    savedTryOn.Shape,
		Length:   savedTryOn.Length,
	}
	return nil
}

// DetachVouchers removes the voided voucherIDs from the open bookings that reserve them.
func DetachVouchers(tx *gorm.DB, voucherIDs []uuid.UUID) error {
	return tx.Model(&model.Booking{}).Where(model.OpenBookingCondition).Where("voucher_id IN ?", voucherIDs).
		Updates(database.Columns{"voucher_id": nil, "voucher_cents": 0}).Error
}
