// Package ratelimit counts events per subject in fixed windows. The counters are in PostgreSQL,
// so they hold across server instances and survive the loss of Redis.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"time"

	"gorm.io/gorm"

	"tenfold/internal/apperror"
)

// Limit allows MaxCount events per subject in a Window that starts at the subject's first event.
type Limit struct {
	Name     string
	MaxCount int
	Window   time.Duration
}

// RecordEvent counts one event for subject, and returns apperror.ErrRateLimited above MaxCount.
func (l Limit) RecordEvent(db *gorm.DB, subject string) error {
	eventCount, err := l.incrementCounter(db, subject, 1)
	if err != nil {
		return err
	}
	if eventCount > l.MaxCount {
		return apperror.ErrRateLimited
	}
	return nil
}

// LimitFailures calls attempt in a transaction, unless subject has MaxCount failures. When attempt returns false,
// it counts a failure and still commits. The counter's row lock serialises the attempts of one subject.
func (l Limit) LimitFailures(db *gorm.DB, subject string, attempt func(tx *gorm.DB) (bool, error)) (bool, error) {
	var isSuccess bool
	err := db.Transaction(func(tx *gorm.DB) error {
		failureCount, err := l.incrementCounter(tx, subject, 0)
		if err != nil {
			return err
		}
		if failureCount >= l.MaxCount {
			return apperror.ErrRateLimited
		}
		if isSuccess, err = attempt(tx); err != nil || isSuccess {
			return err
		}
		return l.RecordEvent(tx, subject)
	})
	return isSuccess, err
}

// incrementCounter stores subject as a hash, because it can be an e-mail or IP address.
func (l Limit) incrementCounter(db *gorm.DB, subject string, increment int) (int, error) {
	keyHash := sha256.Sum256([]byte(l.Name + ":" + subject))
	now := db.NowFunc()
	var eventCount int
	err := db.Raw(`
		INSERT INTO rate_limits AS stored (key_hash, event_count, expires_at) VALUES (?, ?, ?)
		ON CONFLICT (key_hash) DO UPDATE SET
			event_count = excluded.event_count + CASE WHEN stored.expires_at > ? THEN stored.event_count ELSE 0 END,
			expires_at = CASE WHEN stored.expires_at > ? THEN stored.expires_at ELSE excluded.expires_at END
		RETURNING event_count`,
		hex.EncodeToString(keyHash[:]), increment, now.Add(l.Window), now, now).Scan(&eventCount).Error
	if err != nil {
		return 0, fmt.Errorf("increment rate limit %s: %w", l.Name, err)
	}
	return eventCount, nil
}

// DeleteExpiredCounters deletes the counters whose window has ended.
func DeleteExpiredCounters(ctx context.Context, db *gorm.DB) error {
	return db.WithContext(ctx).Exec("DELETE FROM rate_limits WHERE expires_at <= ?", db.NowFunc()).Error
}
