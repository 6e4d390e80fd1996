package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/apperror"
	"tenfold/internal/database"
	"tenfold/internal/model"
	"tenfold/internal/realtime"
)

const sessionLifetime = 365 * 24 * time.Hour

// Caller is the user and session behind a request.
type Caller struct {
	*model.User
	SessionID uuid.UUID
}

// CreateSession stores a session for userID and returns its signed token.
func (s *Service) CreateSession(ctx context.Context, userID uuid.UUID) (string, error) {
	session := model.Session{UserID: userID, ExpiresAt: s.db.NowFunc().Add(sessionLifetime)}
	if err := s.db.WithContext(ctx).Create(&session).Error; err != nil {
		return "", fmt.Errorf("create session for user %s: %w", userID, err)
	}
	return s.SignToken(session)
}

// SignToken returns the token of session. It holds only the session's ID and expiry.
func (s *Service) SignToken(session model.Session) (string, error) {
	claims := jwt.RegisteredClaims{ID: session.ID.String(), ExpiresAt: jwt.NewNumericDate(session.ExpiresAt)}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.tokenKey)
}

// Authenticate returns the Caller of token, or apperror.ErrUnauthorized.
// It reads the database on each call, so that a revocation or role change applies at once.
func (s *Service) Authenticate(ctx context.Context, token string) (*Caller, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.tokenKey, nil },
		jwt.WithValidMethods([]string{"HS256"}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.db.NowFunc))
	if err != nil {
		return nil, apperror.ErrUnauthorized
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return nil, apperror.ErrUnauthorized
	}
	user, err := database.FindOne[model.User](s.db.WithContext(ctx).
		Where("id = (SELECT user_id FROM sessions WHERE id = ?) AND deletion_requested_at IS NULL", sessionID))
	if errors.Is(err, apperror.ErrNotFound) {
		return nil, apperror.ErrUnauthorized
	}
	if err != nil {
		return nil, err
	}
	return &Caller{User: user, SessionID: sessionID}, nil
}

// RevokeSession deletes the session of caller, and with it the push token.
func (s *Service) RevokeSession(ctx context.Context, caller *Caller) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Delete(&model.Session{}, "id = ?", caller.SessionID).Error; err != nil {
			return fmt.Errorf("delete session %s: %w", caller.SessionID, err)
		}
		return realtime.Publish(tx, realtime.Event{Type: realtime.SessionChanged}, caller.ID)
	})
}

// RevokeAllSessions deletes every session of userID.
func RevokeAllSessions(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Delete(&model.Session{}, "user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("delete sessions of user %s: %w", userID, err)
	}
	return realtime.Publish(tx, realtime.Event{Type: realtime.SessionChanged}, userID)
}

// SetPushToken moves pushToken to sessionID, so that a shared phone receives only its current user's messages.
func (s *Service) SetPushToken(ctx context.Context, sessionID uuid.UUID, pushToken, platform string) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Model(&model.Session{}).Where("push_token = ?", pushToken).Update("push_token", nil).Error
		if err != nil {
			return fmt.Errorf("release push token: %w", err)
		}
		return tx.Model(&model.Session{}).Where("id = ?", sessionID).
			Updates(database.Columns{"push_token": pushToken, "push_platform": platform}).Error
	})
}

// DeletePushToken removes the push token of sessionID.
func (s *Service) DeletePushToken(ctx context.Context, sessionID uuid.UUID) error {
	return s.db.WithContext(ctx).Model(&model.Session{}).Where("id = ?", sessionID).Update("push_token", nil).Error
}
