// Package idempotency makes a retried request take effect once.
package idempotency

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/apperror"
	"tenfold/internal/database"
	"tenfold/internal/model"
)

const keyRetention = 24 * time.Hour

// ErrKeyReused reports a key that was first sent with a different request.
var ErrKeyReused = apperror.New(http.StatusUnprocessableEntity, "idempotency_key_reused",
	"Idempotency-Key was already used for a different request")

// Key identifies one user action. Value is nil when the client sent no Idempotency-Key header.
type Key struct {
	UserID  uuid.UUID
	Value   *string
	Request any
}

// RunOnce calls action in a transaction with a new resource ID, and returns that ID.
// When a transaction with the same key has committed, it returns the earlier ID without calling action.
func RunOnce(db *gorm.DB, key Key, action func(tx *gorm.DB, resourceID uuid.UUID) error) (uuid.UUID, error) {
	newID := model.NewID()
	var resourceID uuid.UUID
	err := db.Transaction(func(tx *gorm.DB) (err error) {
		resourceID, err = registerKey(tx, key, newID)
		if err != nil || resourceID != newID {
			return err
		}
		return action(tx, newID)
	})
	return resourceID, err
}

// registerKey returns the resource ID of key, which is newID on first use.
// The insert waits for a concurrent transaction that holds the same key.
func registerKey(tx *gorm.DB, key Key, newID uuid.UUID) (uuid.UUID, error) {
	if key.Value == nil {
		return newID, nil
	}
	encodedRequest, err := json.Marshal(key.Request)
	if err != nil {
		return uuid.Nil, apperror.ErrMalformedRequest
	}
	requestHash := sha256.Sum256(fmt.Appendf(encodedRequest, "%T", key.Request))

	row := model.IdempotencyKey{UserID: key.UserID, Key: *key.Value, RequestHash: requestHash[:], ResourceID: newID}
	isInserted, err := database.InsertIfAbsent(tx, &row)
	if err != nil || isInserted {
		return newID, err
	}
	storedRow, err := database.FindOne[model.IdempotencyKey](tx.Where("user_id = ? AND key = ?", row.UserID, row.Key))
	if err != nil {
		return uuid.Nil, err
	}
	if !bytes.Equal(storedRow.RequestHash, row.RequestHash) {
		return uuid.Nil, ErrKeyReused
	}
	return storedRow.ResourceID, nil
}

// DeleteExpiredKeys deletes the keys older than keyRetention.
func DeleteExpiredKeys(ctx context.Context, db *gorm.DB) error {
	return db.WithContext(ctx).Delete(&model.IdempotencyKey{}, "created_at <= ?", db.NowFunc().Add(-keyRetention)).Error
}
