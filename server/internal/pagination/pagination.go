// Package pagination implements keyset pagination with opaque cursors.
package pagination

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tenfold/internal/apperror"
	"tenfold/internal/database"
)

// PageSize is the maximum number of items in a Page.
const PageSize = 20

var errInvalidCursor = apperror.NewValidationError("cursor", "must be the nextCursor of a previous page")

// Page is one part of a list. NextCursor is nil on the last page.
type Page[Item any] struct {
	Items      []Item
	NextCursor *string
}

// Order sorts rows by Column, then by id. Value is the Go type of Column.
type Order[Row, Value any] struct {
	Column       string
	IsDescending bool
	GetKey       func(Row) (Value, uuid.UUID)
}

// Key is the decoded form of a cursor: the sort key of the last row of the previous page.
type Key[Value any] struct {
	Value Value
	ID    uuid.UUID
}

// FindPage returns the rows of query that follow cursor, or the first page when cursor is nil.
func (o Order[Row, Value]) FindPage(query *gorm.DB, cursor *string) (Page[Row], error) {
	sortColumn := clause.Column{Table: clause.CurrentTable, Name: o.Column}
	idColumn := clause.Column{Table: clause.CurrentTable, Name: "id"}
	followsCursor := "(?, ?) > (?, ?)"
	if o.IsDescending {
		followsCursor = "(?, ?) < (?, ?)"
	}
	if cursor != nil {
		key, err := DecodeCursor[Value](*cursor)
		if err != nil {
			return Page[Row]{}, err
		}
		query = query.Where(followsCursor, sortColumn, idColumn, key.Value, key.ID)
	}
	query = query.
		Order(clause.OrderByColumn{Column: sortColumn, Desc: o.IsDescending}).
		Order(clause.OrderByColumn{Column: idColumn, Desc: o.IsDescending})

	rows, err := database.FindAll[Row](query.Limit(PageSize + 1))
	if err != nil || len(rows) <= PageSize {
		return Page[Row]{Items: rows}, err
	}
	nextCursor, err := encodeCursor(o.GetKey(rows[PageSize-1]))
	return Page[Row]{Items: rows[:PageSize], NextCursor: &nextCursor}, err
}

// FindNewestFirst is FindPage in descending order of created_at, for a Row that embeds model.Record.
func FindNewestFirst[Row interface{ GetCreationKey() (time.Time, uuid.UUID) }](query *gorm.DB, cursor *string) (Page[Row], error) {
	return Order[Row, time.Time]{Column: "created_at", IsDescending: true, GetKey: Row.GetCreationKey}.FindPage(query, cursor)
}

// DecodeCursor returns the Key in cursor, or a validation error.
func DecodeCursor[Value any](cursor string) (Key[Value], error) {
	var key Key[Value]
	encodedKey, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || json.Unmarshal(encodedKey, &key) != nil {
		return key, errInvalidCursor
	}
	return key, nil
}

func encodeCursor[Value any](value Value, id uuid.UUID) (string, error) {
	encodedKey, err := json.Marshal(Key[Value]{Value: value, ID: id})
	if err != nil {
		return "", fmt.Errorf("encode cursor for row %s: %w", id, err)
	}
	return base64.RawURLEncoding.EncodeToString(encodedKey), nil
}
