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
	// EmbeddedTextureName names a file in the server binary. It is nil when the design has a DesignTexture.
	EmbeddedTextureName *string
}

// DesignTexture is the image file of a Design that an administrator added.
type DesignTexture struct {
	DesignID uuid.UUID `gorm:"primaryKey"`
	Content  []byte
}

// NailDetection holds the boxes detected in a hand photo, which are none when it shows no nail.
type NailDetection struct {
	MediaID   uuid.UUID  `gorm:"primaryKey"`
	NailBoxes []nail.Box `gorm:"serializer:json"`
}

// TryOn is a Design rendered on a hand photo. ExpiresAt is nil while it is saved or booked.
type TryOn struct {
	Record
	UserID        uuid.UUID
	SourceMediaID uuid.UUID
	ResultMediaID uuid.UUID
	DesignID      uuid.UUID
	Shape         nail.Shape
	Length        nail.Length
	NailBoxes     []nail.Box `gorm:"serializer:json"`
	IsSaved       bool
	ExpiresAt     *time.Time

	SourceMedia *Media
	Design      *Design
}
