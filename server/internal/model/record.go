// Package model holds the GORM rows and their enums. The SQL migrations define the schema.
package model

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Record holds the columns that most tables share.
type Record struct {
	ID        uuid.UUID
	CreatedAt time.Time
}

// BeforeCreate is the GORM hook that assigns ID when the caller has not.
func (r *Record) BeforeCreate(*gorm.DB) error {
	if r.ID == uuid.Nil {
		r.ID = NewID()
	}
	return nil
}

// GetID returns ID, for generic code.
func (r Record) GetID() uuid.UUID {
	return r.ID
}

// GetCreationKey returns the values that sort rows in creation order.
func (r Record) GetCreationKey() (time.Time, uuid.UUID) {
	return r.CreatedAt, r.ID
}

// NewID returns a time-ordered UUID, so that ID breaks ties in creation order.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}
