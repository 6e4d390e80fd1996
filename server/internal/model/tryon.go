package model

import (
	"time"

	"github.com/google/uuid"

	"tenfold/internal/nail"
)

// Design is an entry of the try-on catalogue.
type Design struct {
	Record
	Name   string
	Style  string
	Shapes []nail.Shape `gorm:"serializer:json"`
}

// TryOn is a Design rendered on a hand photo. ExpiresAt is nil while it is saved.
type TryOn struct {
	Record
	UserID        uuid.UUID
	SourceMediaID uuid.UUID
	ResultMediaID uuid.UUID
	DesignID      uuid.UUID
	Shape         nail.Shape
	Length        nail.Length
	NailBoxes     []nail.Box `gorm:"serializer:json"`
	ExpiresAt     *time.Time

	SourceMedia *Media
	Design      *Design
}
