package httpapi

import (
	"context"

	"tenfold/internal/model"
	"tenfold/internal/openapi"
	"tenfold/internal/visit"
)

func (h *handler) CreateVisit(ctx context.Context, request openapi.CreateVisitRequestObject) (openapi.CreateVisitResponseObject, error) {
	key := newIdempotencyKey(ctx, request.Params.IdempotencyKey, request)
	row, err := h.Visits.CheckIn(ctx, key, getCaller(ctx).ID, request.Body.Code)
	if err != nil {
		return nil, err
	}
	return openapi.CreateVisit201JSONResponse(toVisit(row)), nil
}

func (h *handler) GetVisit(ctx context.Context, request openapi.GetVisitRequestObject) (openapi.GetVisitResponseObject, error) {
	row, err := h.Visits.GetVisit(ctx, getCaller(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetVisit200JSONResponse(toVisit(row)), nil
}

func (h *handler) ListPendingVisits(ctx context.Context, _ openapi.ListPendingVisitsRequestObject) (openapi.ListPendingVisitsResponseObject, error) {
	rows, err := h.Visits.ListPendingVisits(ctx, getCaller(ctx).ID)
	return openapi.ListPendingVisits200JSONResponse{Items: convertAll(rows, toVisit)}, err
}

func (h *handler) GetCheckinCode(ctx context.Context, _ openapi.GetCheckinCodeRequestObject) (openapi.GetCheckinCodeResponseObject, error) {
	code, err := h.Visits.GetCurrentCode(ctx, getStaffSalonID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetCheckinCode200JSONResponse{
		Code:             code.Code,
		Link:             "tenfold://check-in/" + code.Code,
		ExpiresAt:        code.ExpiresAt,
		RotatesInMs:      int(code.RotatesAt.Sub(h.getCurrentTime()).Milliseconds()),
		RotationPeriodMs: int(visit.CodeRotationPeriod.Milliseconds()),
	}, nil
}

func (h *handler) ListStaffVisits(ctx context.Context, _ openapi.ListStaffVisitsRequestObject) (openapi.ListStaffVisitsResponseObject, error) {
	rows, err := h.Visits.ListQueue(ctx, getStaffSalonID(ctx))
	return openapi.ListStaffVisits200JSONResponse{Items: convertAll(rows, toStaffVisit)}, err
}

func (h *handler) GetStaffVisit(ctx context.Context, request openapi.GetStaffVisitRequestObject) (openapi.GetStaffVisitResponseObject, error) {
	row, err := h.Visits.GetStaffVisit(ctx, getStaffSalonID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetStaffVisit200JSONResponse(toStaffVisit(row)), nil
}

func (h *handler) ListVisitOfferClaims(ctx context.Context, request openapi.ListVisitOfferClaimsRequestObject) (openapi.ListVisitOfferClaimsResponseObject, error) {
	claims, err := h.Visits.ListOfferClaims(ctx, getStaffSalonID(ctx), request.ID)
	return openapi.ListVisitOfferClaims200JSONResponse{Items: convertAll(claims, toOfferClaim)}, err
}

func (h *handler) RejectVisit(ctx context.Context, request openapi.RejectVisitRequestObject) (openapi.RejectVisitResponseObject, error) {
	row, err := h.Visits.RejectVisit(ctx, getCaller(ctx).User, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.RejectVisit200JSONResponse(toStaffVisit(row)), nil
}

func toVisit(row *model.Visit) openapi.Visit {
	return openapi.Visit{
		ID:             row.ID,
		Status:         openapi.VisitStatus(row.Status),
		Salon:          toSalonSummary(row.Salon),
		BookingID:      row.BookingID,
		AmountCents:    row.AmountCents,
		PointsAwarded:  row.PointsAwarded,
		LocalCreatedAt: toLocalTime(row.Salon, row.CreatedAt),
	}
}

func toStaffVisit(row *model.Visit) openapi.StaffVisit {
	return openapi.StaffVisit{
		ID:             row.ID,
		Status:         openapi.VisitStatus(row.Status),
		CustomerName:   row.User.DisplayName,
		CreatedAt:      row.CreatedAt,
		LocalCreatedAt: toLocalTime(row.Salon, row.CreatedAt),
		Booking:        toVisitBooking(row),
	}
}

func toVisitBooking(visitRow *model.Visit) *openapi.VisitBooking {
	row := visitRow.Booking
	if row == nil {
		return nil
	}
	response := &openapi.VisitBooking{ID: row.ID, ServiceName: row.ServiceName, PriceCents: row.PriceCents}
	if !visitRow.CanUseBookedDiscounts() {
		return response
	}
	if row.Voucher != nil {
		response.VoucherCode = &row.Voucher.Code
	}
	if row.OfferClaim != nil {
		response.OfferClaimID = &row.OfferClaim.ID
	}
	return response
}
