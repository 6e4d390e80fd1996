// Package tryon renders catalogue designs on hand photos and keeps the results.
package tryon

import (
	"context"
	"image"

	"gorm.io/gorm"

	"tenfold/internal/media"
	"tenfold/internal/nail"
)

// NailDetector finds the visible nails in a photo. It returns no boxes, and no error, when there are none.
type NailDetector interface {
	DetectNails(ctx context.Context, photo *image.RGBA) ([]nail.Box, error)
}

// Service manages designs and try-ons. Each returned try-on has SourceMedia and Design loaded.
type Service struct {
	db       *gorm.DB
	media    *media.Service
	detector NailDetector
}

// NewService returns a Service that stores its images through mediaService.
func NewService(db *gorm.DB, mediaService *media.Service, detector NailDetector) *Service {
	return &Service{db: db, media: mediaService, detector: detector}
}
