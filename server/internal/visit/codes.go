package visit

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/apperror"
	"tenfold/internal/codes"
	"tenfold/internal/database"
	"tenfold/internal/model"
	"tenfold/internal/ratelimit"
	"tenfold/internal/salon"
)

// CodeRotationPeriod is the time for which staff display one check-in code.
const CodeRotationPeriod = 60 * time.Second

const (
	codeLength   = 6
	codeLifetime = 90 * time.Second
	// expiredCodeRetention is the time for which an expired code gives ErrCodeExpired instead of ErrCodeInvalid.
	expiredCodeRetention = 10 * time.Minute
)

// Errors of a typed or scanned code.
var (
	ErrCodeInvalid = apperror.New(http.StatusBadRequest, "checkin_code_invalid", "That code isn't right")
	ErrCodeExpired = apperror.New(http.StatusBadRequest, "checkin_code_expired", "Code expired, ask staff to refresh")
)

var codeFailureLimit = ratelimit.Limit{Name: "checkin_failure", MaxCount: 10, Window: 15 * time.Minute}

// GetCurrentCode returns the code that salonID displays now, and creates it when the previous one has rotated.
func (s *Service) GetCurrentCode(ctx context.Context, salonID uuid.UUID) (code *model.CheckinCode, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := salon.LockSalon(tx, salonID); err != nil {
			return err
		}
		code, err = database.FindOne[model.CheckinCode](tx.Where("salon_id = ? AND rotates_at > ?", salonID, tx.NowFunc()))
		if errors.Is(err, apperror.ErrNotFound) {
			code, err = createCode(tx, salonID)
		}
		return err
	})
	return code, err
}

// DeleteExpiredCodes deletes the codes that expired more than expiredCodeRetention ago.
func (s *Service) DeleteExpiredCodes(ctx context.Context) error {
	return s.db.WithContext(ctx).Delete(&model.CheckinCode{}, "expires_at <= ?", s.db.NowFunc().Add(-expiredCodeRetention)).Error
}

// createCode retries until the code is unique across salons, so that six digits identify salonID.
func createCode(tx *gorm.DB, salonID uuid.UUID) (*model.CheckinCode, error) {
	now := tx.NowFunc()
	for {
		code := &model.CheckinCode{
			Code:      codes.Generate(codes.Digits, codeLength),
			SalonID:   salonID,
			RotatesAt: now.Add(CodeRotationPeriod),
			ExpiresAt: now.Add(codeLifetime),
		}
		if isInserted, err := database.InsertIfAbsent(tx, code); err != nil || isInserted {
			return code, err
		}
	}
}

// findStoredCode returns the stored code of an active salon, valid or expired. It counts a miss against userID.
func findStoredCode(db *gorm.DB, userID uuid.UUID, typedCode string) (*model.CheckinCode, error) {
	var code model.CheckinCode
	isFound, err := codeFailureLimit.LimitFailures(db, userID.String(), func(tx *gorm.DB) (bool, error) {
		result := tx.Where("code = ? AND salon_id IN (?)", codes.Normalize(typedCode), salon.SelectActiveIDs(tx)).Find(&code)
		return result.RowsAffected > 0, result.Error
	})
	if err != nil {
		return nil, err
	}
	if !isFound {
		return nil, ErrCodeInvalid
	}
	return &code, nil
}
