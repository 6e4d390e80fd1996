package tryon

import (
	"context"
	"errors"
	"fmt"
	"image"
	"net/http"
	"time"

	"github.com/google/uuid"

	"tenfold/internal/apperror"
	"tenfold/internal/database"
	"tenfold/internal/model"
	"tenfold/internal/nail"
	"tenfold/internal/nailrender"
)

// renderQueueTimeout is shorter than the app's request timeout, so that an overloaded server still responds.
const renderQueueTimeout = 10 * time.Second

// ErrNoHandDetected reports a photo in which detection found no nail.
var ErrNoHandDetected = apperror.New(http.StatusUnprocessableEntity, "no_hand_detected", "Show the back of your hand in good light")

// renderResult stores the result image of tryOn, and sets its ResultMediaID, its ExpiresAt and any missing NailBoxes.
// The caller has checked that the user owns SourceMedia. A request holds no pixels while it waits for a slot.
func (s *Service) renderResult(ctx context.Context, tryOn *model.TryOn) error {
	queueContext, cancel := context.WithTimeout(ctx, renderQueueTimeout)
	defer cancel()
	if err := s.renderSlots.Acquire(queueContext, 1); err != nil {
		return apperror.ErrServiceUnavailable
	}
	defer s.renderSlots.Release(1)

	photo, err := s.photoCache.getOrLoad(ctx, tryOn.SourceMediaID, func(ctx context.Context) (*image.RGBA, error) {
		return s.media.LoadImage(ctx, tryOn.SourceMedia)
	})
	if err != nil {
		return err
	}
	if len(tryOn.NailBoxes) == 0 {
		if tryOn.NailBoxes, err = s.getDetectedBoxes(ctx, tryOn.SourceMediaID, photo); err != nil {
			return err
		}
	}
	texture, err := s.loadTexture(ctx, tryOn.Design)
	if err != nil {
		return err
	}
	rendered := nailrender.RenderNails(photo, tryOn.NailBoxes, nailrender.Manicure{Texture: texture, Shape: tryOn.Shape, Length: tryOn.Length})
	result, err := s.media.StoreImage(ctx, tryOn.UserID, model.MediaTryOn, rendered)
	if err != nil {
		return err
	}
	tryOn.ResultMediaID, tryOn.ExpiresAt = result.ID, result.ExpiresAt
	return nil
}

// getDetectedBoxes shares one detection between concurrent requests, so cancelling ctx does not stop it.
func (s *Service) getDetectedBoxes(ctx context.Context, mediaID uuid.UUID, photo *image.RGBA) ([]nail.Box, error) {
	detection, err, _ := s.detections.Do(mediaID.String(), func() (any, error) {
		return s.findOrCreateDetection(context.WithoutCancel(ctx), mediaID, photo)
	})
	if err != nil {
		return nil, err
	}
	boxes := detection.(*model.NailDetection).NailBoxes
	if len(boxes) == 0 {
		return nil, ErrNoHandDetected
	}
	return boxes, nil
}

func (s *Service) findOrCreateDetection(ctx context.Context, mediaID uuid.UUID, photo *image.RGBA) (*model.NailDetection, error) {
	db := s.db.WithContext(ctx)
	detection, err := database.FindOne[model.NailDetection](db.Where("media_id = ?", mediaID))
	if !errors.Is(err, apperror.ErrNotFound) {
		return detection, err
	}
	boxes, err := s.detector.DetectNails(ctx, photo)
	if err != nil {
		return nil, fmt.Errorf("detect nails in media %s: %w", mediaID, err)
	}
	detection = &model.NailDetection{MediaID: mediaID, NailBoxes: boxes}
	_, err = database.InsertIfAbsent(db, detection)
	return detection, err
}
