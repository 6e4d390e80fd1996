package checkout

import (
	"context"
	"net/http"
	"time"

	"gorm.io/gorm"

	"tenfold/internal/apperror"
	"tenfold/internal/codes"
	"tenfold/internal/database"
	"tenfold/internal/loyalty"
	"tenfold/internal/model"
	"tenfold/internal/ratelimit"
)

// ErrCodeNotFound reports a code that is neither a voucher nor a gift card.
var ErrCodeNotFound = apperror.New(http.StatusNotFound, "code_not_found", "We don't recognise that code")

var codeFailureLimit = ratelimit.Limit{Name: "code_lookup_failure", MaxCount: 20, Window: 10 * time.Minute}

// CodeLookup is a usable code. Kind is "voucher" or "gift_card".
type CodeLookup struct {
	Kind       string
	Code       string
	ValueCents int
}

// LookUpCode identifies typedCode by its length and returns its value, or why the salon of staff cannot accept it.
func (s *Service) LookUpCode(ctx context.Context, staff *model.User, typedCode string) (CodeLookup, error) {
	code := codes.Normalize(typedCode)
	if code == "" {
		return CodeLookup{}, ErrCodeNotFound
	}
	request := Request{GiftCardCode: code}
	if len(code) == loyalty.VoucherCodeLength {
		request = Request{VoucherCode: code}
	}
	items, err := s.previewItems(ctx, staff, request)
	if err != nil {
		return CodeLookup{}, err
	}
	if items.voucher != nil {
		return CodeLookup{Kind: "voucher", Code: code, ValueCents: items.voucher.ValueCents}, nil
	}
	return CodeLookup{Kind: "gift_card", Code: code, ValueCents: items.giftCard.BalanceCents}, nil
}

// requireKnownCode returns ErrCodeNotFound, and counts a failure against staff, unless a Row has typedCode.
func requireKnownCode[Row any](db *gorm.DB, staff *model.User, typedCode string) error {
	isKnown, err := codeFailureLimit.LimitFailures(db, staff.ID.String(), func(tx *gorm.DB) (bool, error) {
		rowCount, err := database.CountRows[Row](whereCode(tx, typedCode))
		return rowCount > 0, err
	})
	if err == nil && !isKnown {
		return ErrCodeNotFound
	}
	return err
}

func whereCode(db *gorm.DB, typedCode string) *gorm.DB {
	return db.Where("code = ?", codes.Normalize(typedCode))
}
