package model

import (
	"time"

	"github.com/google/uuid"
)

// MediaPurpose determines who owns a Media row and who can read it.
type MediaPurpose string

// MediaPurpose values.
const (
	MediaHand      MediaPurpose = "hand"
	MediaTryOn     MediaPurpose = "try_on"
	MediaPortfolio MediaPurpose = "portfolio"
	MediaSalon     MediaPurpose = "salon"
)

// IsPublic reports whether a salon owns the image and anyone can read it.
// Otherwise a user owns it and is its only reader.
func (p MediaPurpose) IsPublic() bool {
	return p == MediaPortfolio || p == MediaSalon
}

// Media is a JPEG and its thumbnail in the object store. From ExpiresAt it is unreadable, and a job deletes it.
type Media struct {
	Record
	OwnerID   uuid.UUID
	Purpose   MediaPurpose
	WidthPx   int
	HeightPx  int
	ExpiresAt *time.Time
}
