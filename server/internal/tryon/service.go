// Package tryon renders catalogue designs on hand photos and keeps the results.
package tryon

import (
	"context"
	"image"
	"runtime"
	"time"

	"golang.org/x/sync/semaphore"
	"golang.org/x/sync/singleflight"
	"gorm.io/gorm"

	"tenfold/internal/media"
	"tenfold/internal/nail"
)

const (
	// A decoded photo takes up to 10 MB. It stays in memory only while its owner is likely to try another design.
	photoCacheSize     = 12
	photoCacheLifetime = 2 * time.Minute
	// A design never changes, so its images do not expire.
	designCacheSize     = 64
	designCacheLifetime = 0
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

	renderSlots    *semaphore.Weighted
	detections     singleflight.Group
	photoCache     *cache[*image.RGBA]
	textureCache   *cache[*image.RGBA]
	thumbnailCache *cache[[]byte]
}

// NewService returns a Service that stores its images through mediaService.
// It renders one try-on at a time for every two processors, so that a burst leaves time for other requests.
func NewService(db *gorm.DB, mediaService *media.Service, detector NailDetector) *Service {
	return &Service{
		db:             db,
		media:          mediaService,
		detector:       detector,
		renderSlots:    semaphore.NewWeighted(int64(max(1, runtime.GOMAXPROCS(0)/2))),
		photoCache:     newCache[*image.RGBA](photoCacheSize, photoCacheLifetime),
		textureCache:   newCache[*image.RGBA](designCacheSize, designCacheLifetime),
		thumbnailCache: newCache[[]byte](designCacheSize, designCacheLifetime),
	}
}
