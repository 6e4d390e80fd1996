package httpapi

import (
	"bytes"
	"context"
	"errors"
	"io"
	"mime/multipart"

	"github.com/google/uuid"

	"tenfold/internal/apperror"
	"tenfold/internal/media"
	"tenfold/internal/model"
	"tenfold/internal/openapi"
)

const (
	uploadRoute = "POST /media"
	// The content of an image URL never changes.
	publicImageCacheControl  = "public, max-age=31536000, immutable"
	privateImageCacheControl = "no-store"
)

func (h *handler) UploadMedia(ctx context.Context, request openapi.UploadMediaRequestObject) (openapi.UploadMediaResponseObject, error) {
	parts, err := readUploadParts(request.Body)
	if err != nil {
		return nil, toRequestError(err)
	}
	purpose := openapi.MediaUploadPurpose(parts["purpose"])
	if !purpose.Valid() {
		return nil, apperror.NewValidationError("purpose", "must be hand, portfolio or salon")
	}
	row, err := h.Media.UploadImage(ctx, getCaller(ctx).User, model.MediaPurpose(purpose), parts["file"])
	if err != nil {
		return nil, err
	}
	return openapi.UploadMedia201JSONResponse(toSizedMedia(row)), nil
}

func (h *handler) GetMediaContent(ctx context.Context, request openapi.GetMediaContentRequestObject) (openapi.GetMediaContentResponseObject, error) {
	content, cacheControl, err := h.readImage(ctx, request.ID, media.VariantFull)
	return openapi.GetMediaContent200ImageJpegResponse{
		Body:          bytes.NewReader(content),
		ContentLength: int64(len(content)),
		Headers:       openapi.GetMediaContent200ResponseHeaders{CacheControl: cacheControl},
	}, err
}

func (h *handler) GetMediaThumbnail(ctx context.Context, request openapi.GetMediaThumbnailRequestObject) (openapi.GetMediaThumbnailResponseObject, error) {
	content, cacheControl, err := h.readImage(ctx, request.ID, media.VariantThumbnail)
	return openapi.GetMediaThumbnail200ImageJpegResponse{
		Body:          bytes.NewReader(content),
		ContentLength: int64(len(content)),
		Headers:       openapi.GetMediaThumbnail200ResponseHeaders{CacheControl: cacheControl},
	}, err
}

func (h *handler) readImage(ctx context.Context, mediaID uuid.UUID, variant media.Variant) (content []byte, cacheControl string, err error) {
	readerID := uuid.Nil
	if caller := getCaller(ctx); caller != nil {
		readerID = caller.ID
	}
	row, content, err := h.Media.ReadImage(ctx, readerID, mediaID, variant)
	if err != nil {
		return nil, "", err
	}
	if row.Purpose.IsPublic() {
		return content, publicImageCacheControl, nil
	}
	return content, privateImageCacheControl, nil
}

// readUploadParts returns the content of each part by form name. limitBodySize bounds the total.
func readUploadParts(reader *multipart.Reader) (map[string][]byte, error) {
	parts := map[string][]byte{}
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			return parts, nil
		}
		if err != nil {
			return nil, err
		}
		if parts[part.FormName()], err = io.ReadAll(part); err != nil {
			return nil, err
		}
	}
}

func toMedia(mediaID *uuid.UUID) openapi.Media {
	url := "/media/" + mediaID.String()
	return openapi.Media{ID: *mediaID, URL: url, ThumbnailURL: url + "/thumbnail"}
}

func toSizedMedia(row *model.Media) openapi.Media {
	response := toMedia(&row.ID)
	response.WidthPx, response.HeightPx = &row.WidthPx, &row.HeightPx
	return response
}
