package checkout

import (
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/apperror"
	"tenfold/internal/giftcard"
	"tenfold/internal/loyalty"
	"tenfold/internal/model"
	"tenfold/internal/offer"
	"tenfold/internal/pricing"
	"tenfold/internal/salon"
	"tenfold/internal/visit"
)

// ErrOwnVisit reports a staff user who approves their own visit.
var ErrOwnVisit = apperror.New(http.StatusForbidden, "own_visit", "Ask a colleague to approve your visit")

// items holds the locked, usable rows that a Request names. A field is nil when the request omits it.
type items struct {
	visit      *model.Visit
	offerClaim *model.OfferClaim
	voucher    *model.Voucher
	giftCard   *model.GiftCard
}

// lockItems takes its locks in the lock order: user, visit, offer claim, voucher, gift card.
func lockItems(tx *gorm.DB, staff *model.User, request Request) (locked items, err error) {
	salonID := *staff.SalonID
	if request.VisitID != nil {
		if locked.visit, err = visit.LockPendingVisit(tx, salonID, *request.VisitID); err != nil {
			return items{}, err
		}
		if locked.visit.UserID == staff.ID {
			return items{}, ErrOwnVisit
		}
	}
	if request.OfferClaimID != nil {
		if locked.offerClaim, err = offer.LockUsableClaim(tx, *request.OfferClaimID, locked.visit.UserID, salonID); err != nil {
			return items{}, err
		}
		if err := locked.validateReservation(tx, salonID, locked.offerClaim.ReservingBooking); err != nil {
			return items{}, err
		}
	}
	if request.VoucherCode != "" {
		if locked.voucher, err = loyalty.LockUsableVoucher(whereCode(tx, request.VoucherCode)); err != nil {
			return items{}, err
		}
		if err := locked.validateReservation(tx, salonID, locked.voucher.ReservingBooking); err != nil {
			return items{}, err
		}
	}
	if request.GiftCardCode != "" {
		locked.giftCard, err = giftcard.LockSpendableCard(whereCode(tx, request.GiftCardCode), salonID)
	}
	return locked, err
}

// validateReservation accepts a reservation by the visit's booking, or by another booking at salonID today,
// which covers a customer who did not check in.
func (i items) validateReservation(tx *gorm.DB, salonID uuid.UUID, reservingBooking *model.Booking) error {
	if reservingBooking == nil {
		return nil
	}
	if i.visit != nil && i.visit.BookingID != nil && *i.visit.BookingID == reservingBooking.ID {
		return nil
	}
	staffSalon, err := salon.FindSalon(tx, salonID)
	if err != nil {
		return err
	}
	if reservingBooking.SalonID != salonID || !staffSalon.IsSameLocalDate(reservingBooking.StartAt, tx.NowFunc()) {
		return apperror.ErrAlreadyReserved
	}
	return nil
}

// buildCheckout refers only to the items that reduce the bill, so an item that deducts nothing is not consumed.
func (i items) buildCheckout(staff *model.User, billCents int) *model.Checkout {
	checkout := &model.Checkout{
		Totals:  pricing.CalculateTotals(billCents, i.getDeductions()),
		SalonID: *staff.SalonID,
		StaffID: staff.ID,
	}
	if checkout.OfferCents > 0 {
		checkout.OfferClaimID = &i.offerClaim.ID
	}
	if checkout.VoucherCents > 0 {
		checkout.VoucherID = &i.voucher.ID
	}
	if checkout.GiftCardCents > 0 {
		checkout.GiftCardID = &i.giftCard.ID
	}
	if i.visit != nil {
		earnedPoints := pricing.CalculateVisitPoints(checkout.NetCents())
		checkout.VisitID = &i.visit.ID
		checkout.PointsWithheld = min(earnedPoints, i.visit.UnrecoveredPoints)
		checkout.PointsAwarded = earnedPoints - checkout.PointsWithheld
	}
	return checkout
}

func (i items) getDeductions() pricing.Deductions {
	var deductions pricing.Deductions
	if i.offerClaim != nil {
		deductions.OfferDiscount = i.offerClaim.Discount
	}
	if i.voucher != nil {
		deductions.VoucherValueCents = i.voucher.ValueCents
	}
	if i.giftCard != nil {
		deductions.GiftCardBalanceCents = i.giftCard.BalanceCents
	}
	return deductions
}

// applyCheckout consumes the items that the checkout from buildCheckout refers to.
func (i items) applyCheckout(tx *gorm.DB, checkout *model.Checkout) error {
	if checkout.OfferClaimID != nil {
		if err := offer.SetClaimStatus(tx, i.offerClaim.ID, model.OfferClaimUsed); err != nil {
			return err
		}
	}
	if checkout.VoucherID != nil {
		if err := loyalty.ConsumeVoucher(tx, i.voucher, checkout.SalonID); err != nil {
			return err
		}
	}
	if checkout.GiftCardID != nil {
		if err := giftcard.DebitCard(tx, i.giftCard, checkout); err != nil {
			return err
		}
	}
	if checkout.VisitID != nil {
		return visit.ApproveVisit(tx, i.visit, checkout)
	}
	return nil
}
