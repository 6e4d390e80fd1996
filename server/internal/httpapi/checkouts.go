package httpapi

import (
	"context"

	"tenfold/internal/checkout"
	"tenfold/internal/model"
	"tenfold/internal/openapi"
)

func (h *handler) LookUpCode(ctx context.Context, request openapi.LookUpCodeRequestObject) (openapi.LookUpCodeResponseObject, error) {
	lookup, err := h.Checkouts.LookUpCode(ctx, getCaller(ctx).User, request.Body.Code)
	if err != nil {
		return nil, err
	}
	return openapi.LookUpCode200JSONResponse{Kind: openapi.CodeLookupKind(lookup.Kind), Code: lookup.Code, ValueCents: lookup.ValueCents}, nil
}

func (h *handler) PreviewCheckout(ctx context.Context, request openapi.PreviewCheckoutRequestObject) (openapi.PreviewCheckoutResponseObject, error) {
	preview, err := h.Checkouts.PreviewCheckout(ctx, getCaller(ctx).User, checkout.Request(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.PreviewCheckout200JSONResponse{
		BillCents:            preview.BillCents,
		OfferCents:           preview.OfferCents,
		VoucherCents:         preview.VoucherCents,
		GiftCardCents:        preview.GiftCardCents,
		DueCents:             preview.DueCents(),
		PointsAwarded:        preview.PointsAwarded,
		RequiresConfirmation: checkout.RequiresConfirmation(preview.BillCents),
	}, nil
}

func (h *handler) CreateCheckout(ctx context.Context, request openapi.CreateCheckoutRequestObject) (openapi.CreateCheckoutResponseObject, error) {
	key := newIdempotencyKey(ctx, request.Params.IdempotencyKey, request)
	row, err := h.Checkouts.CreateCheckout(ctx, key, getCaller(ctx).User, checkout.Request(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.CreateCheckout201JSONResponse(h.toCheckout(row)), nil
}

func (h *handler) ListCheckouts(ctx context.Context, request openapi.ListCheckoutsRequestObject) (openapi.ListCheckoutsResponseObject, error) {
	page, err := h.Checkouts.ListCheckouts(ctx, getStaffSalonID(ctx), request.Params.Cursor)
	return openapi.ListCheckouts200JSONResponse{Items: convertAll(page.Items, h.toCheckout), NextCursor: page.NextCursor}, err
}

func (h *handler) VoidCheckout(ctx context.Context, request openapi.VoidCheckoutRequestObject) (openapi.VoidCheckoutResponseObject, error) {
	row, err := h.Checkouts.VoidCheckout(ctx, getStaffSalonID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.VoidCheckout200JSONResponse(h.toCheckout(row)), nil
}

func (h *handler) toCheckout(row *model.Checkout) openapi.Checkout {
	response := openapi.Checkout{
		ID:             row.ID,
		VisitID:        row.VisitID,
		BillCents:      row.BillCents,
		OfferCents:     row.OfferCents,
		VoucherCents:   row.VoucherCents,
		GiftCardCents:  row.GiftCardCents,
		DueCents:       row.DueCents(),
		PointsAwarded:  row.PointsAwarded,
		IsVoided:       row.VoidedAt != nil,
		CanVoid:        checkout.CanVoid(row, h.getCurrentTime()),
		LocalCreatedAt: toLocalTime(row.Salon, row.CreatedAt),
	}
	if row.Visit != nil {
		response.CustomerName = row.Visit.User.DisplayName
	}
	return response
}
