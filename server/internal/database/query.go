package database

import (
	"errors"
	"fmt"

	"github.com/google/uuid"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tenfold/internal/apperror"
)

// RowLock locks the selected rows until the transaction ends.
// NO KEY UPDATE does not conflict with the foreign key checks of concurrent inserts.
var RowLock = clause.Locking{Strength: "NO KEY UPDATE"}

// Columns maps column names to their new values. Unlike a struct, it can hold zero values.
type Columns = map[string]any

// FindOne returns the first row of query, or apperror.ErrNotFound.
func FindOne[Row any](query *gorm.DB) (*Row, error) {
	var row Row
	err := query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, apperror.ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("find %T: %w", row, err)
	}
	return &row, nil
}

// LockOne is FindOne with RowLock.
func LockOne[Row any](query *gorm.DB) (*Row, error) {
	return FindOne[Row](query.Clauses(RowLock))
}

// FindAll returns every row of query.
func FindAll[Row any](query *gorm.DB) ([]Row, error) {
	var rows []Row
	if err := query.Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("find %T: %w", rows, err)
	}
	return rows, nil
}

// CountRows returns the number of rows of query.
func CountRows[Row any](query *gorm.DB) (int, error) {
	var row Row
	var rowCount int64
	if err := query.Model(&row).Count(&rowCount).Error; err != nil {
		return 0, fmt.Errorf("count %T: %w", row, err)
	}
	return int(rowCount), nil
}

// InsertIfAbsent inserts row and returns true, or returns false when it conflicts with a unique index.
func InsertIfAbsent(tx *gorm.DB, row any) (bool, error) {
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(row)
	if result.Error != nil {
		return false, fmt.Errorf("insert %T: %w", row, result.Error)
	}
	return result.RowsAffected > 0, nil
}

// RequireAffectedRow returns the error of an UPDATE or DELETE result, or noRowError when it matched no row.
func RequireAffectedRow(result *gorm.DB, noRowError error) error {
	if result.Error != nil {
		return fmt.Errorf("write %s: %w", result.Statement.Table, result.Error)
	}
	if result.RowsAffected == 0 {
		return noRowError
	}
	return nil
}

// UpdateColumns sets columns on the row with the primary key of row. It never writes an association.
func UpdateColumns(tx *gorm.DB, row any, columns Columns) error {
	if err := tx.Model(row).Omit(clause.Associations).Updates(columns).Error; err != nil {
		return fmt.Errorf("update %T: %w", row, err)
	}
	return nil
}

// ForEachLockedRow calls process for each row that meets condition, in one transaction per row, with the row locked
// and associations loaded. It tests condition again under the lock, so concurrent jobs process each row once.
// An error for one row does not stop the others.
func ForEachLockedRow[Row any](db *gorm.DB, condition clause.Expr, process func(tx *gorm.DB, row *Row) error, associations ...string) error {
	var rowIDs []uuid.UUID
	if err := db.Model(new(Row)).Where(condition).Pluck("id", &rowIDs).Error; err != nil {
		return fmt.Errorf("list IDs of %T: %w", new(Row), err)
	}
	var rowErrors []error
	for _, rowID := range rowIDs {
		rowErrors = append(rowErrors, db.Transaction(func(tx *gorm.DB) error {
			query := tx.Clauses(RowLock).Where("id = ?", rowID).Where(condition)
			for _, association := range associations {
				query = query.Preload(association)
			}
			rows, err := FindAll[Row](query)
			if err != nil || len(rows) == 0 {
				return err
			}
			return process(tx, &rows[0])
		}))
	}
	return errors.Join(rowErrors...)
}
