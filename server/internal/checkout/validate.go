package checkout

import (
	"net/http"

	"gorm.io/gorm"

	"tenfold/internal/apperror"
	"tenfold/internal/model"
)

const (
	confirmationThresholdCents = 30_000
	maxBillCents               = 200_000
)

// ErrBillTooLarge reports a bill above maxBillCents.
var ErrBillTooLarge = apperror.New(http.StatusUnprocessableEntity, "bill_too_large", "A bill can be at most $2,000")

// RequiresConfirmation reports whether billCents is large enough to be a likely typing error.
func RequiresConfirmation(billCents int) bool {
	return billCents > confirmationThresholdCents
}

// validateRequest runs before the checkout transaction, so that a failed code lookup stays counted.
func validateRequest(db *gorm.DB, staff *model.User, request Request) error {
	if request.BillCents > maxBillCents {
		return ErrBillTooLarge
	}
	if request.OfferClaimID != nil && request.VisitID == nil {
		return apperror.NewValidationError("offerClaimId", "requires visitId")
	}
	if request.VoucherCode != "" {
		if err := requireKnownCode[model.Voucher](db, staff, request.VoucherCode); err != nil {
			return err
		}
	}
	if request.GiftCardCode != "" {
		return requireKnownCode[model.GiftCard](db, staff, request.GiftCardCode)
	}
	return nil
}
