package auth

import (
	"context"
	"crypto/hmac"
	"errors"
	"log/slog"
	"net/http"
	"time"

	"gorm.io/gorm"

	"tenfold/internal/apperror"
	"tenfold/internal/codes"
	"tenfold/internal/database"
	"tenfold/internal/i18n"
	"tenfold/internal/input"
	"tenfold/internal/mail"
	"tenfold/internal/model"
	"tenfold/internal/ratelimit"
)

const (
	codeLength      = 6
	codeLifetime    = 10 * time.Minute
	resendInterval  = time.Minute
	maxAttemptCount = 5
)

// Errors of SendCode and VerifyCode.
var (
	ErrResendTooSoon  = apperror.New(http.StatusTooManyRequests, "resend_too_soon", "We just sent you a code")
	ErrCodeInvalid    = apperror.New(http.StatusBadRequest, "sign_in_code_invalid", "That code isn't right")
	ErrCodeExpired    = apperror.New(http.StatusBadRequest, "sign_in_code_expired", "That code has expired")
	ErrAccountDeleted = apperror.New(http.StatusForbidden, "account_deleted", "This account has been deleted")
)

var (
	addressSendLimit    = ratelimit.Limit{Name: "sign_in_send_address", MaxCount: 10, Window: time.Hour}
	addressFailureLimit = ratelimit.Limit{Name: "sign_in_failure", MaxCount: 20, Window: 24 * time.Hour}
)

// SendCode e-mails a new code to typedEmail. It reads no user row, so it cannot reveal whether one exists.
func (s *Service) SendCode(ctx context.Context, typedEmail, language, clientIP string) error {
	email, err := input.NormalizeEmail(typedEmail)
	if err != nil {
		return err
	}
	code := codes.Generate(codes.Digits, codeLength)
	if err := s.storeCode(ctx, email, code, clientIP); err != nil {
		return err
	}
	if err := s.sendCodeMail(ctx, email, code, language); err != nil {
		// Deleting the undelivered code allows a retry before resendInterval.
		deletion := s.db.WithContext(context.WithoutCancel(ctx)).Delete(&model.SignInCode{Email: email})
		responseError := apperror.ErrServiceUnavailable
		if errors.Is(err, mail.ErrRecipientRefused) {
			slog.WarnContext(ctx, "send sign-in code", "error", err) // A misconfigured relay refuses every address.
			responseError = apperror.NewValidationError("email", "does not accept mail")
		}
		return errors.Join(responseError, err, deletion.Error)
	}
	return nil
}

func (s *Service) storeCode(ctx context.Context, email, code, clientIP string) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := s.ipSendLimit.RecordEvent(tx, clientIP); err != nil {
			return err
		}
		if err := addressSendLimit.RecordEvent(tx, email); err != nil {
			return err
		}
		err := tx.Delete(&model.SignInCode{Email: email}, "created_at <= ?", tx.NowFunc().Add(-resendInterval)).Error
		if err != nil {
			return err
		}
		err = tx.Create(&model.SignInCode{Email: email, CodeHMAC: s.hashCode(email, code)}).Error
		if errors.Is(err, gorm.ErrDuplicatedKey) {
			return ErrResendTooSoon
		}
		return err
	})
}

func (s *Service) sendCodeMail(ctx context.Context, email, code, language string) error {
	content := mail.TranslateContent(language, "mail.signIn", i18n.Params{"Code": code})
	content.Codes = []mail.LabelledCode{{Code: code}}
	message, err := mail.ComposeMessage(email, content)
	if err != nil {
		return err
	}
	return s.mailSender.Send(ctx, message)
}

// VerifyCode consumes the code of typedEmail and returns its user, whom it creates with language on first sign-in.
func (s *Service) VerifyCode(ctx context.Context, typedEmail, typedCode, language string) (*model.User, error) {
	email, err := input.NormalizeEmail(typedEmail)
	if err != nil {
		return nil, err
	}
	db := s.db.WithContext(ctx)
	isMatch, err := addressFailureLimit.LimitFailures(db, email, func(tx *gorm.DB) (bool, error) {
		return s.consumeCode(tx, email, codes.Normalize(typedCode))
	})
	if err != nil {
		return nil, err
	}
	if !isMatch {
		return nil, ErrCodeInvalid
	}
	user, err := FindOrCreateUser(db, email, language)
	if err != nil {
		return nil, err
	}
	if user.DeletionRequestedAt != nil {
		return nil, ErrAccountDeleted
	}
	return user, nil
}

// consumeCode deletes the stored code when it equals code, and otherwise increments its AttemptCount.
func (s *Service) consumeCode(tx *gorm.DB, email, code string) (bool, error) {
	storedCode, err := database.LockOne[model.SignInCode](tx.
		Where("email = ? AND attempt_count < ?", email, maxAttemptCount).
		Where("created_at > ?", tx.NowFunc().Add(-codeLifetime)))
	if errors.Is(err, apperror.ErrNotFound) {
		return false, ErrCodeExpired
	}
	if err != nil {
		return false, err
	}
	if !hmac.Equal(storedCode.CodeHMAC, s.hashCode(email, code)) {
		return false, tx.Model(storedCode).Update("attempt_count", storedCode.AttemptCount+1).Error
	}
	return true, tx.Delete(storedCode).Error
}

func (s *Service) hashCode(email, code string) []byte {
	return computeHMAC(s.codeKey, email+" "+code)
}
