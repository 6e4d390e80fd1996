// Package auth signs users in with e-mailed one-time codes and manages their sessions.
package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"time"

	"gorm.io/gorm"

	"tenfold/internal/mail"
	"tenfold/internal/model"
	"tenfold/internal/ratelimit"
)

// Config holds the settings of a Service. The default of MaxCodesPerIPPerHour suits a salon's shared Wi-Fi.
type Config struct {
	Secret               string `env:"SESSION_SECRET,required,notEmpty"`
	MaxCodesPerIPPerHour int    `env:"MAX_SIGN_IN_CODES_PER_IP_PER_HOUR" envDefault:"60"`
}

// Service issues sign-in codes and sessions.
type Service struct {
	db          *gorm.DB
	mailSender  mail.Sender
	tokenKey    []byte
	codeKey     []byte
	ipSendLimit ratelimit.Limit
}

// NewService returns a Service whose token and code keys derive from config.Secret.
func NewService(db *gorm.DB, mailSender mail.Sender, config Config) *Service {
	return &Service{
		db:          db,
		mailSender:  mailSender,
		tokenKey:    computeHMAC([]byte(config.Secret), "session token"),
		codeKey:     computeHMAC([]byte(config.Secret), "sign-in code"),
		ipSendLimit: ratelimit.Limit{Name: "sign_in_send_ip", MaxCount: config.MaxCodesPerIPPerHour, Window: time.Hour},
	}
}

// DeleteExpiredCredentials deletes expired sessions and sign-in codes.
func (s *Service) DeleteExpiredCredentials(ctx context.Context) error {
	db, now := s.db.WithContext(ctx), s.db.NowFunc()
	return errors.Join(
		db.Delete(&model.Session{}, "expires_at <= ?", now).Error,
		db.Delete(&model.SignInCode{}, "created_at <= ?", now.Add(-codeLifetime)).Error,
	)
}

func computeHMAC(key []byte, message string) []byte {
	digest := hmac.New(sha256.New, key)
	digest.Write([]byte(message))
	return digest.Sum(nil)
}
