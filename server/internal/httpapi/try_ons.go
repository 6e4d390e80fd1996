package httpapi

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"tenfold/internal/model"
	"tenfold/internal/nail"
	"tenfold/internal/openapi"
)

func (h *handler) ListDesigns(_ context.Context, _ openapi.ListDesignsRequestObject) (openapi.ListDesignsResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h *handler) GetDesignThumbnail(_ context.Context, _ openapi.GetDesignThumbnailRequestObject) (openapi.GetDesignThumbnailResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h *handler) CreateTryOn(_ context.Context, _ openapi.CreateTryOnRequestObject) (openapi.CreateTryOnResponseObject, error) {
	return nil, errors.ErrUnsupported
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
		IsSaved:      row.ExpiresAt == nil,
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
