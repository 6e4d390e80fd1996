package tryon

import (
	"bytes"
	"context"
	"fmt"
	"image/png"
	"slices"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/apperror"
	"tenfold/internal/database"
	"tenfold/internal/input"
	"tenfold/internal/model"
	"tenfold/internal/nail"
	"tenfold/internal/nailrender"
)

const maxDesignNameLength = 40

// designStyles are the values of DesignStyle in openapi.yaml.
var designStyles = []string{"solid", "french", "ombre", "shimmer", "art"}

// NewDesign is the input of AddDesign.
type NewDesign struct {
	Name   string
	Style  string
	Shapes []nail.Shape
	// Texture is a PNG or JPEG file: a flat picture of one nail, with the tip at the top.
	Texture []byte
}

// ListDesigns returns the catalogue, oldest first.
func (s *Service) ListDesigns(ctx context.Context) ([]model.Design, error) {
	return database.FindAll[model.Design](s.db.WithContext(ctx).Order("created_at, id"))
}

// AddDesign appends a design to the catalogue. It returns a validation error that names the invalid field.
func (s *Service) AddDesign(ctx context.Context, newDesign NewDesign) (*model.Design, error) {
	design, err := buildDesign(newDesign)
	if err != nil {
		return nil, err
	}
	if err := validateTexture(newDesign.Texture); err != nil {
		return nil, err
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		isInserted, err := database.InsertIfAbsent(tx, design)
		if err != nil {
			return err
		}
		if !isInserted {
			return apperror.NewValidationError("name", "is already in the catalogue")
		}
		return tx.Create(&model.DesignTexture{DesignID: design.ID, Content: newDesign.Texture}).Error
	})
	if err != nil {
		return nil, err
	}
	return design, nil
}

// GetDesignThumbnail returns a PNG of designID on one nail, which is almond when the design allows that shape.
func (s *Service) GetDesignThumbnail(ctx context.Context, designID uuid.UUID) ([]byte, error) {
	return s.thumbnailCache.getOrLoad(ctx, designID, func(ctx context.Context) ([]byte, error) {
		design, err := s.findDesign(ctx, designID)
		if err != nil {
			return nil, err
		}
		texture, err := s.loadTexture(ctx, design)
		if err != nil {
			return nil, err
		}
		shape := design.Shapes[0]
		if slices.Contains(design.Shapes, nail.ShapeAlmond) {
			shape = nail.ShapeAlmond
		}
		var content bytes.Buffer
		if err := png.Encode(&content, nailrender.RenderThumbnail(texture, shape)); err != nil {
			return nil, fmt.Errorf("encode thumbnail of design %s: %w", designID, err)
		}
		return content.Bytes(), nil
	})
}

func (s *Service) findDesign(ctx context.Context, designID uuid.UUID) (*model.Design, error) {
	return database.FindOne[model.Design](s.db.WithContext(ctx).Where("id = ?", designID))
}

func buildDesign(newDesign NewDesign) (*model.Design, error) {
	name, err := input.NormalizeLine("name", newDesign.Name)
	if err != nil {
		return nil, err
	}
	if utf8.RuneCountInString(name) > maxDesignNameLength {
		return nil, apperror.NewValidationError("name", fmt.Sprintf("must have at most %d characters", maxDesignNameLength))
	}
	if !slices.Contains(designStyles, newDesign.Style) {
		return nil, apperror.NewValidationError("style", fmt.Sprintf("must be one of %v", designStyles))
	}
	isUnknown := func(shape nail.Shape) bool { return !slices.Contains(nail.ListShapes(), shape) }
	if len(newDesign.Shapes) == 0 || slices.ContainsFunc(newDesign.Shapes, isUnknown) {
		return nil, apperror.NewValidationError("shapes", fmt.Sprintf("must be one or more of %v", nail.ListShapes()))
	}
	isExcluded := func(shape nail.Shape) bool { return !slices.Contains(newDesign.Shapes, shape) }
	return &model.Design{Name: name, Style: newDesign.Style, Shapes: slices.DeleteFunc(nail.ListShapes(), isExcluded)}, nil
}
