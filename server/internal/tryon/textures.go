package tryon

import (
	"bytes"
	"context"
	"embed"
	"fmt"
	"image"

	"tenfold/internal/apperror"
	"tenfold/internal/database"
	"tenfold/internal/media"
	"tenfold/internal/model"
)

const (
	minTextureSidePx = 32
	maxTextureSidePx = 1024
)

//go:embed textures/*.png
var embeddedTextures embed.FS

func (s *Service) loadTexture(ctx context.Context, design *model.Design) (*image.RGBA, error) {
	return s.textureCache.getOrLoad(ctx, design.ID, func(ctx context.Context) (*image.RGBA, error) {
		content, err := s.readTexture(ctx, design)
		if err != nil {
			return nil, fmt.Errorf("read texture of design %s: %w", design.ID, err)
		}
		return media.DecodeImage(content)
	})
}

func (s *Service) readTexture(ctx context.Context, design *model.Design) ([]byte, error) {
	if design.EmbeddedTextureName != nil {
		return embeddedTextures.ReadFile("textures/" + *design.EmbeddedTextureName + ".png")
	}
	texture, err := database.FindOne[model.DesignTexture](s.db.WithContext(ctx).Where("design_id = ?", design.ID))
	if err != nil {
		return nil, err
	}
	return texture.Content, nil
}

func validateTexture(content []byte) error {
	errInvalid := apperror.NewValidationError("texture",
		fmt.Sprintf("must be a PNG or JPEG file with sides of %d to %d pixels", minTextureSidePx, maxTextureSidePx))
	header, _, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil || min(header.Width, header.Height) < minTextureSidePx || max(header.Width, header.Height) > maxTextureSidePx {
		return errInvalid
	}
	if _, err := media.DecodeImage(content); err != nil {
		return errInvalid
	}
	return nil
}
