package notification

import (
	"errors"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tenfold/internal/database"
)

const (
	outboxBatchSize         = 100
	maxConcurrentDeliveries = 16
	// The delay before a retry starts at firstRetryDelay and doubles with each attempt.
	firstRetryDelay = time.Minute
	// maxAttemptCount ends the retries about 34 hours after the first attempt.
	maxAttemptCount = 12
)

type outboxRow interface {
	GetID() uuid.UUID
}

// outbox delivers the rows of a table that has the columns deliver_at and attempt_count, at least once.
type outbox[Row outboxRow] struct {
	db *gorm.DB
	// preloads load the associations that deliverRow needs.
	preloads   []func(*gorm.DB) *gorm.DB
	deliverRow func(*Row) error
	// finishRows takes the rows of its query out of the outbox.
	finishRows func(*gorm.DB) *gorm.DB
}

// deliverDueRows processes batches until no row is due, and returns the first delivery error of each batch.
func (o outbox[Row]) deliverDueRows() error {
	var batchErrors []error
	for {
		rows, err := o.claimBatch()
		if err != nil || len(rows) == 0 {
			return errors.Join(append(batchErrors, err)...)
		}
		batchErrors = append(batchErrors, o.deliverBatch(rows))
	}
}

// claimBatch schedules the retry of the rows that it returns, so a crash loses nothing and a concurrent job skips them.
func (o outbox[Row]) claimBatch() ([]Row, error) {
	var rows []Row
	now := o.db.NowFunc()
	dueIDs := o.db.Model(new(Row)).Select("id").Where("deliver_at <= ?", now).Order("deliver_at").Limit(outboxBatchSize).
		Clauses(clause.Locking{Strength: "UPDATE", Options: "SKIP LOCKED"})
	err := o.db.Model(&rows).Clauses(clause.Returning{Columns: []clause.Column{{Name: "id"}}}).
		Where("id = ANY(ARRAY(?))", dueIDs).
		Updates(database.Columns{
			"attempt_count": gorm.Expr("attempt_count + 1"),
			"deliver_at": gorm.Expr("CAST(? AS timestamptz) + make_interval(secs => ? * power(2, attempt_count))",
				now, firstRetryDelay.Seconds()),
		}).Error
	if err != nil || len(rows) == 0 {
		return nil, err
	}
	return database.FindAll[Row](o.db.Scopes(o.preloads...).Where("id IN ?", listIDs(rows)))
}

func (o outbox[Row]) deliverBatch(rows []Row) error {
	rowErrors := make([]error, len(rows))
	var deliveries errgroup.Group
	deliveries.SetLimit(maxConcurrentDeliveries)
	for index := range rows {
		deliveries.Go(func() error {
			rowErrors[index] = o.deliverRow(&rows[index])
			return rowErrors[index]
		})
	}
	firstError := deliveries.Wait()

	var deliveredIDs []uuid.UUID
	for index, row := range rows {
		if rowErrors[index] == nil {
			deliveredIDs = append(deliveredIDs, row.GetID())
		}
	}
	finishedRows := o.db.Model(new(Row)).Where("id IN ? OR (id IN ? AND attempt_count >= ?)", deliveredIDs, listIDs(rows), maxAttemptCount)
	return errors.Join(firstError, o.finishRows(finishedRows).Error)
}

func listIDs[Row outboxRow](rows []Row) []uuid.UUID {
	rowIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		rowIDs[index] = row.GetID()
	}
	return rowIDs
}
