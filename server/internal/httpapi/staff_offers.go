package httpapi

import (
	"context"

	"tenfold/internal/model"
	"tenfold/internal/openapi"
)

func (h *handler) ListStaffOffers(ctx context.Context, request openapi.ListStaffOffersRequestObject) (openapi.ListStaffOffersResponseObject, error) {
	page, err := h.Offers.ListStaffOffers(ctx, getStaffSalonID(ctx), request.Params.Cursor)
	return openapi.ListStaffOffers200JSONResponse{Items: convertAll(page.Items, h.toOffer), NextCursor: page.NextCursor}, err
}

func (h *handler) GetStaffOffer(ctx context.Context, request openapi.GetStaffOfferRequestObject) (openapi.GetStaffOfferResponseObject, error) {
	row, err := h.Offers.GetStaffOffer(ctx, getStaffSalonID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetStaffOffer200JSONResponse(h.toOffer(row)), nil
}

func (h *handler) CreateOffer(ctx context.Context, request openapi.CreateOfferRequestObject) (openapi.CreateOfferResponseObject, error) {
	key := newIdempotencyKey(ctx, request.Params.IdempotencyKey, request)
	row, err := h.Offers.CreateOffer(ctx, key, getStaffSalonID(ctx), fromOfferRequest(request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.CreateOffer201JSONResponse(h.toOffer(row)), nil
}

func (h *handler) UpdateOffer(ctx context.Context, request openapi.UpdateOfferRequestObject) (openapi.UpdateOfferResponseObject, error) {
	row, err := h.Offers.UpdateOffer(ctx, getStaffSalonID(ctx), request.ID, fromOfferRequest(request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.UpdateOffer200JSONResponse(h.toOffer(row)), nil
}

func (h *handler) EndOffer(ctx context.Context, request openapi.EndOfferRequestObject) (openapi.EndOfferResponseObject, error) {
	row, err := h.Offers.EndOffer(ctx, getStaffSalonID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.EndOffer200JSONResponse(h.toOffer(row)), nil
}

func fromOfferRequest(body *openapi.OfferRequest) model.OfferTerms {
	return model.OfferTerms{
		Discount:        model.Discount{DiscountPct: body.DiscountPct, DiscountCents: body.DiscountCents},
		Title:           body.Title,
		Description:     body.Description,
		Kind:            model.OfferKind(body.Kind),
		StartsAt:        body.StartsAt,
		EndsAt:          body.EndsAt,
		MaxClaims:       body.MaxClaims,
		PortfolioItemID: body.PortfolioItemID,
	}
}
