package httpapi

import (
	"bytes"
	"context"

	"github.com/google/uuid"

	"tenfold/internal/model"
	"tenfold/internal/nail"
	"tenfold/internal/openapi"
	"tenfold/internal/tryon"
)

func (h *handler) ListDesigns(ctx context.Context, _ openapi.ListDesignsRequestObject) (openapi.ListDesignsResponseObject, error) {
	designs, err := h.TryOns.ListDesigns(ctx)
	return openapi.ListDesigns200JSONResponse{Items: convertAll(designs, toDesign)}, err
}

func (h *handler) GetDesignThumbnail(ctx context.Context, request openapi.GetDesignThumbnailRequestObject) (openapi.GetDesignThumbnailResponseObject, error) {
	content, err := h.TryOns.GetDesignThumbnail(ctx, request.ID)
	return openapi.GetDesignThumbnail200ImagePngResponse{
		Body:          bytes.NewReader(content),
		ContentLength: int64(len(content)),
		Headers:       openapi.GetDesignThumbnail200ResponseHeaders{CacheControl: publicImageCacheControl},
	}, err
}

func (h *handler) CreateTryOn(ctx context.Context, request openapi.CreateTryOnRequestObject) (openapi.CreateTryOnResponseObject, error) {
	body := request.Body
	row, err := h.TryOns.CreateTryOn(ctx, getCaller(ctx).ID, tryon.Request{
		MediaID:   body.MediaID,
		DesignID:  body.DesignID,
		Shape:     nail.Shape(body.Shape),
		Length:    nail.Length(body.Length),
		NailBoxes: convertAll(body.NailBoxes, func(box *openapi.NailBox) nail.Box { return nail.Box(*box) }),
	})
	if err != nil {
		return nil, err
	}
	return openapi.CreateTryOn201JSONResponse(toTryOn(row)), nil
}

func (h *handler) ListTryOns(ctx context.Context, request openapi.ListTryOnsRequestObject) (openapi.ListTryOnsResponseObject, error) {
	page, err := h.TryOns.ListTryOns(ctx, getCaller(ctx).ID, request.Params.IsSaved, request.Params.Cursor)
	return openapi.ListTryOns200JSONResponse{Items: convertAll(page.Items, toTryOn), NextCursor: page.NextCursor}, err
}

func (h *handler) GetTryOn(ctx context.Context, request openapi.GetTryOnRequestObject) (openapi.GetTryOnResponseObject, error) {
	row, err := h.TryOns.GetTryOn(ctx, getCaller(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetTryOn200JSONResponse(toTryOn(row)), nil
}

func (h *handler) UpdateTryOn(ctx context.Context, request openapi.UpdateTryOnRequestObject) (openapi.UpdateTryOnResponseObject, error) {
	row, err := h.TryOns.UpdateSaved(ctx, getCaller(ctx).ID, request.ID, request.Body.IsSaved)
	if err != nil {
		return nil, err
	}
	return openapi.UpdateTryOn200JSONResponse(toTryOn(row)), nil
}

func (h *handler) DeleteTryOn(ctx context.Context, request openapi.DeleteTryOnRequestObject) (openapi.DeleteTryOnResponseObject, error) {
	return openapi.DeleteTryOn204Response{}, h.TryOns.DeleteTryOn(ctx, getCaller(ctx).ID, request.ID)
}

func toTryOn(row *model.TryOn) openapi.TryOn {
	result := toMedia(&row.ResultMediaID)
	return openapi.TryOn{
		ID:           row.ID,
		SourcePhoto:  toSizedMedia(row.SourceMedia),
		Design:       toDesign(row.Design),
		Shape:        openapi.NailShape(row.Shape),
		Length:       openapi.NailLength(row.Length),
		ResultURL:    result.URL,
		ThumbnailURL: result.ThumbnailURL,
		NailBoxes:    convertAll(row.NailBoxes, func(box *nail.Box) openapi.NailBox { return openapi.NailBox(*box) }),
		IsSaved:      row.IsSaved,
		CreatedAt:    row.CreatedAt,
	}
}

func toDesign(design *model.Design) openapi.Design {
	return openapi.Design{
		ID:       design.ID,
		Name:     design.Name,
		Style:    openapi.DesignStyle(design.Style),
		ImageURL: getDesignImageURL(design.ID),
		Shapes:   convertAll(design.Shapes, func(shape *nail.Shape) openapi.NailShape { return openapi.NailShape(*shape) }),
	}
}

func getDesignImageURL(designID uuid.UUID) string {
	return "/designs/" + designID.String() + "/thumbnail"
}
