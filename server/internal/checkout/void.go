package checkout

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/apperror"
	"tenfold/internal/database"
	"tenfold/internal/giftcard"
	"tenfold/internal/loyalty"
	"tenfold/internal/model"
	"tenfold/internal/offer"
	"tenfold/internal/visit"
)

const voidPeriod = 7 * 24 * time.Hour

// ErrVoidDeadlinePassed reports a checkout older than voidPeriod.
var ErrVoidDeadlinePassed = apperror.New(http.StatusConflict, "void_deadline_passed", "A checkout can be voided for 7 days")

// CanVoid reports whether checkout is unvoided and at most voidPeriod old at now.
func CanVoid(checkout *model.Checkout, now time.Time) bool {
	return checkout.VoidedAt == nil && !now.After(checkout.CreatedAt.Add(voidPeriod))
}

// VoidCheckout reverses one checkout of salonID and reopens its visit. Repeating the void changes nothing.
func (s *Service) VoidCheckout(ctx context.Context, salonID, checkoutID uuid.UUID) (*model.Checkout, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		checkout, err := database.LockOne[model.Checkout](tx.Where("id = ? AND salon_id = ?", checkoutID, salonID))
		if err != nil || checkout.VoidedAt != nil {
			return err
		}
		if !CanVoid(checkout, tx.NowFunc()) {
			return ErrVoidDeadlinePassed
		}
		if err := restoreItems(tx, checkout); err != nil {
			return err
		}
		return database.UpdateColumns(tx, checkout, database.Columns{"voided_at": tx.NowFunc()})
	})
	if err != nil {
		return nil, err
	}
	return s.getCheckout(ctx, salonID, checkoutID)
}

// restoreItems restores the voucher before it reopens the visit, so that the points reversal can void that voucher too.
func restoreItems(tx *gorm.DB, checkout *model.Checkout) (err error) {
	if checkout.VisitID != nil {
		if checkout.Visit, err = visit.LockVisit(tx, checkout.SalonID, *checkout.VisitID); err != nil {
			return err
		}
	}
	if checkout.OfferClaimID != nil {
		if err := offer.SetClaimStatus(tx, *checkout.OfferClaimID, model.OfferClaimClaimed); err != nil {
			return err
		}
	}
	if checkout.VoucherID != nil {
		if err := loyalty.RestoreVoucher(tx, *checkout.VoucherID); err != nil {
			return err
		}
	}
	if checkout.Visit != nil {
		if err := visit.ReopenVisit(tx, checkout.Visit, checkout); err != nil {
			return err
		}
	}
	if checkout.GiftCardID != nil {
		return giftcard.RestoreBalance(tx, checkout)
	}
	return nil
}
