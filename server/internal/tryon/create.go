package tryon

import (
	"context"
	"errors"
	"fmt"
	"image"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tenfold/internal/apperror"
	"tenfold/internal/auth"
	"tenfold/internal/media"
	"tenfold/internal/model"
	"tenfold/internal/nail"
	"tenfold/internal/ratelimit"
)

// ErrShapeNotAllowed reports a shape that is not in the Shapes of the design.
var ErrShapeNotAllowed = apperror.New(http.StatusBadRequest, "shape_not_allowed", "This design doesn't come in that shape")

// renderLimit bounds the storage that one account can fill.
var renderLimit = ratelimit.Limit{Name: "try_on", MaxCount: 600, Window: time.Hour}

// Request is the input of CreateTryOn. Without NailBoxes, the nails of the photo MediaID are detected.
type Request struct {
	MediaID   uuid.UUID
	DesignID  uuid.UUID
	Shape     nail.Shape
	Length    nail.Length
	NailBoxes []nail.Box
}

// CreateTryOn renders request on a hand photo of userID, and stores the result as a recent try-on.
// It returns ErrNoHandDetected when request has no boxes and the photo shows no nail.
func (s *Service) CreateTryOn(ctx context.Context, userID uuid.UUID, request Request) (*model.TryOn, error) {
	tryOn, err := s.buildTryOn(ctx, userID, request)
	if err != nil {
		return nil, err
	}
	if err := renderLimit.RecordEvent(s.db.WithContext(ctx), userID.String()); err != nil {
		return nil, err
	}
	if err := s.renderResult(ctx, tryOn); err != nil {
		return nil, err
	}
	// The result image exists now, so a cancelled request must still record it or expire it.
	db := s.db.WithContext(context.WithoutCancel(ctx))
	if err := db.Transaction(func(tx *gorm.DB) error { return insertTryOn(tx, tryOn) }); err != nil {
		return nil, errors.Join(err, media.SetExpiry(db, new(db.NowFunc()), tryOn.ResultMediaID))
	}
	return tryOn, nil
}

// buildTryOn validates request, and returns a try-on without a result.
func (s *Service) buildTryOn(ctx context.Context, userID uuid.UUID, request Request) (*model.TryOn, error) {
	source, err := media.FindHandPhoto(s.db.WithContext(ctx), userID, request.MediaID)
	if err != nil {
		return nil, err
	}
	design, err := s.findDesign(ctx, request.DesignID)
	if err != nil {
		return nil, err
	}
	if !slices.Contains(design.Shapes, request.Shape) {
		return nil, ErrShapeNotAllowed
	}
	for _, box := range request.NailBoxes {
		if !box.IsCenteredIn(image.Rect(0, 0, source.WidthPx, source.HeightPx)) {
			return nil, apperror.NewValidationError("nailBoxes", "must each have their centre inside the photo")
		}
	}
	return &model.TryOn{
		UserID:        userID,
		SourceMediaID: source.ID,
		DesignID:      design.ID,
		Shape:         request.Shape,
		Length:        request.Length,
		NailBoxes:     request.NailBoxes,
		SourceMedia:   source,
		Design:        design,
	}, nil
}

// insertTryOn checks the account and the photo again under the user's lock, since a render outlasts their deletion.
func insertTryOn(tx *gorm.DB, tryOn *model.TryOn) error {
	if _, err := auth.LockCaller(tx, tryOn.UserID); err != nil {
		return err
	}
	if _, err := media.FindHandPhoto(tx, tryOn.UserID, tryOn.SourceMediaID); err != nil {
		return err
	}
	if err := tx.Omit(clause.Associations).Create(tryOn).Error; err != nil {
		return fmt.Errorf("create try-on of media %s: %w", tryOn.SourceMediaID, err)
	}
	return syncSourceExpiry(tx, tryOn.SourceMediaID)
}
