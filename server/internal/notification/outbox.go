package notification

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	outboxBatchSize         = 100
	maxConcurrentDeliveries = 8
	// The delay before a retry starts at firstRetryDelay and doubles with each attempt.
	firstRetryDelay = time.Minute
	// maxAttemptCount ends the retries about 34 hours after the first attempt.
	maxAttemptCount = 12
)

// drainOutbox calls deliver for each row of table whose deliver_at has passed. Claiming a row schedules its retry,
// so a crash or an error loses nothing, and a concurrent job skips the row. Delivery is at least once.
func drainOutbox(db *gorm.DB, table string, deliver func(rowID uuid.UUID) error) error {
	var deliveryErrors []error
	for {
		rowIDs, err := claimDueRows(db, table)
		if err != nil || len(rowIDs) == 0 {
			return errors.Join(append(deliveryErrors, err)...)
		}
		var deliveries errgroup.Group
		deliveries.SetLimit(maxConcurrentDeliveries)
		for _, rowID := range rowIDs {
			deliveries.Go(func() error { return deliver(rowID) })
		}
		deliveryErrors = append(deliveryErrors, deliveries.Wait())
	}
}

func claimDueRows(db *gorm.DB, table string) ([]uuid.UUID, error) {
	var rowIDs []uuid.UUID
	err := db.Raw(`
		UPDATE @table SET
			attempt_count = attempt_count + 1,
			deliver_at = CAST(@now AS timestamptz) + make_interval(secs => @delaySeconds * power(2, attempt_count))
		WHERE id = ANY(ARRAY(
			SELECT id FROM @table WHERE deliver_at <= @now ORDER BY deliver_at LIMIT @batchSize FOR UPDATE SKIP LOCKED))
		RETURNING id`,
		map[string]any{
			"table":        clause.Table{Name: table},
			"now":          db.NowFunc(),
			"delaySeconds": firstRetryDelay.Seconds(),
			"batchSize":    outboxBatchSize,
		}).Scan(&rowIDs).Error
	if err != nil {
		return nil, fmt.Errorf("claim due rows of %s: %w", table, err)
	}
	return rowIDs, nil
}
