// Package media validates, stores and serves images.
package media

import (
	"context"
	"errors"
	"fmt"
	"image"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"tenfold/internal/apperror"
	"tenfold/internal/database"
	"tenfold/internal/model"
	"tenfold/internal/ratelimit"
)

// DefaultLifetime is the time for which a new image stays stored, unless SetExpiry or Attach changes it.
const DefaultLifetime = 24 * time.Hour

var uploadLimit = ratelimit.Limit{Name: "upload", MaxCount: 200, Window: time.Hour}

// Variant is one of the stored sizes of an image.
type Variant string

// Variant values.
const (
	VariantFull      Variant = "full"
	VariantThumbnail Variant = "thumbnail"
)

// ObjectStore holds objects by key. DeleteObject succeeds for an absent key.
type ObjectStore interface {
	PutObject(ctx context.Context, key string, content []byte) error
	GetObject(ctx context.Context, key string) ([]byte, error)
	DeleteObject(ctx context.Context, key string) error
}

// Service stores each image as a Media row and one object per Variant.
type Service struct {
	db          *gorm.DB
	objectStore ObjectStore
}

// NewService returns a Service on db and objectStore.
func NewService(db *gorm.DB, objectStore ObjectStore) *Service {
	return &Service{db: db, objectStore: objectStore}
}

// UploadImage validates and normalises content, then stores it for uploader.
// A public purpose needs a staff uploader, whose salon owns the image.
func (s *Service) UploadImage(ctx context.Context, uploader *model.User, purpose model.MediaPurpose, content []byte) (*model.Media, error) {
	ownerID := uploader.ID
	if purpose.IsPublic() {
		if uploader.Role != model.RoleStaff {
			return nil, apperror.ErrForbidden
		}
		ownerID = *uploader.SalonID
	}
	if err := uploadLimit.RecordEvent(s.db.WithContext(ctx), uploader.ID.String()); err != nil {
		return nil, err
	}
	photo, err := decodeUpload(ctx, content)
	if err != nil {
		return nil, err
	}
	return s.StoreImage(ctx, ownerID, purpose, photo)
}

// StoreImage encodes and stores photo for DefaultLifetime.
// It inserts the row first, so that DeleteExpiredMedia removes the objects of a failed call.
func (s *Service) StoreImage(ctx context.Context, ownerID uuid.UUID, purpose model.MediaPurpose, photo *image.RGBA) (*model.Media, error) {
	row := &model.Media{
		OwnerID:   ownerID,
		Purpose:   purpose,
		WidthPx:   photo.Bounds().Dx(),
		HeightPx:  photo.Bounds().Dy(),
		ExpiresAt: new(s.db.NowFunc().Add(DefaultLifetime)),
	}
	if err := s.db.WithContext(ctx).Create(row).Error; err != nil {
		return nil, fmt.Errorf("create %s media: %w", purpose, err)
	}
	var writes errgroup.Group
	for variant, maxSidePx := range maxSidePxByVariant {
		writes.Go(func() error {
			content, err := encodeJPEG(shrinkToFit(photo, maxSidePx))
			if err != nil {
				return err
			}
			return s.objectStore.PutObject(ctx, getObjectKey(row.ID, variant), content)
		})
	}
	return row, writes.Wait()
}

// ReadImage returns the row and JPEG bytes of mediaID. A private image is not found unless readerID owns it.
func (s *Service) ReadImage(ctx context.Context, readerID, mediaID uuid.UUID, variant Variant) (*model.Media, []byte, error) {
	row, err := database.FindOne[model.Media](WhereUnexpired(s.db.WithContext(ctx)).Where("id = ?", mediaID))
	if err != nil {
		return nil, nil, err
	}
	if !row.Purpose.IsPublic() && row.OwnerID != readerID {
		return nil, nil, apperror.ErrNotFound
	}
	content, err := s.objectStore.GetObject(ctx, getObjectKey(mediaID, variant))
	return row, content, err
}

// FindHandPhoto returns the unexpired hand photo mediaID. It is not found unless userID owns it.
func FindHandPhoto(db *gorm.DB, userID, mediaID uuid.UUID) (*model.Media, error) {
	return database.FindOne[model.Media](
		WhereUnexpired(db).Where("id = ? AND owner_id = ? AND purpose = ?", mediaID, userID, model.MediaHand))
}

// LoadImage returns the pixels of row at full size. The caller has checked access to row.
func (s *Service) LoadImage(ctx context.Context, row *model.Media) (*image.RGBA, error) {
	content, err := s.objectStore.GetObject(ctx, getObjectKey(row.ID, VariantFull))
	if err != nil {
		return nil, err
	}
	return DecodeImage(content)
}

// DeleteExpiredMedia deletes the objects, then the row, of each expired image.
func (s *Service) DeleteExpiredMedia(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	expiredRows, err := database.FindAll[model.Media](db.Where("expires_at <= ?", db.NowFunc()))
	if err != nil {
		return err
	}
	for _, row := range expiredRows {
		err := errors.Join(
			s.objectStore.DeleteObject(ctx, getObjectKey(row.ID, VariantFull)),
			s.objectStore.DeleteObject(ctx, getObjectKey(row.ID, VariantThumbnail)),
		)
		if err != nil {
			return err
		}
		if err := db.Delete(&row).Error; err != nil {
			return fmt.Errorf("delete media %s: %w", row.ID, err)
		}
	}
	return nil
}

func getObjectKey(mediaID uuid.UUID, variant Variant) string {
	return fmt.Sprintf("%s-%s.jpg", mediaID, variant)
}
