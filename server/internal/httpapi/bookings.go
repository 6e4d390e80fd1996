package httpapi

import (
	"context"

	"tenfold/internal/booking"
	"tenfold/internal/model"
	"tenfold/internal/openapi"
	"tenfold/internal/pricing"
)

func (h *handler) ListBookings(ctx context.Context, request openapi.ListBookingsRequestObject) (openapi.ListBookingsResponseObject, error) {
	listBookings := h.Bookings.ListUpcomingBookings
	if getOrZero(request.Params.Period) == openapi.ListBookingsParamsPeriodPast {
		listBookings = h.Bookings.ListPastBookings
	}
	page, err := listBookings(ctx, getCaller(ctx).ID, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	return openapi.ListBookings200JSONResponse{Items: convertAll(page.Items, h.toBooking), NextCursor: page.NextCursor}, nil
}

func (h *handler) CreateBooking(ctx context.Context, request openapi.CreateBookingRequestObject) (openapi.CreateBookingResponseObject, error) {
	key := newIdempotencyKey(ctx, request.Params.IdempotencyKey, request)
	row, err := h.Bookings.CreateBooking(ctx, key, getCaller(ctx).ID, fromBookingRequest(request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.CreateBooking201JSONResponse(h.toBooking(row)), nil
}

func (h *handler) PreviewBookingPrice(ctx context.Context, request openapi.PreviewBookingPriceRequestObject) (openapi.PreviewBookingPriceResponseObject, error) {
	totals, err := h.Bookings.PreviewPrice(ctx, getCaller(ctx).ID, fromBookingRequest(request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.PreviewBookingPrice200JSONResponse(toBookingPrice(totals)), nil
}

func (h *handler) GetBooking(ctx context.Context, request openapi.GetBookingRequestObject) (openapi.GetBookingResponseObject, error) {
	row, err := h.Bookings.GetBooking(ctx, getCaller(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetBooking200JSONResponse(h.toBooking(row)), nil
}

func (h *handler) CancelBooking(ctx context.Context, request openapi.CancelBookingRequestObject) (openapi.CancelBookingResponseObject, error) {
	row, err := h.Bookings.CancelBooking(ctx, getCaller(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.CancelBooking200JSONResponse(h.toBooking(row)), nil
}

func (h *handler) RescheduleBooking(ctx context.Context, request openapi.RescheduleBookingRequestObject) (openapi.RescheduleBookingResponseObject, error) {
	key := newIdempotencyKey(ctx, request.Params.IdempotencyKey, request)
	row, err := h.Bookings.RescheduleBooking(ctx, key, getCaller(ctx).ID, request.ID, request.Body.StartAt)
	if err != nil {
		return nil, err
	}
	return openapi.RescheduleBooking200JSONResponse(h.toBooking(row)), nil
}

func fromBookingRequest(body *openapi.BookingRequest) booking.Request {
	return booking.Request{
		ServiceID:    body.ServiceID,
		StartAt:      body.StartAt,
		VoucherID:    body.VoucherID,
		OfferClaimID: body.OfferClaimID,
		TryOnID:      body.TryOnID,
		Note:         body.Note,
	}
}

func (h *handler) toBooking(row *model.Booking) openapi.Booking {
	response := openapi.Booking{
		ID:                  row.ID,
		Status:              openapi.BookingStatus(row.Status),
		Salon:               toSalonSummary(row.Salon),
		ServiceID:           row.ServiceID,
		ServiceName:         row.ServiceName,
		DurationMin:         int(row.Duration().Minutes()),
		StartAt:             row.StartAt,
		EndAt:               row.EndAt,
		LocalStart:          toLocalTime(row.Salon, row.StartAt),
		LocalEnd:            toLocalTime(row.Salon, row.EndAt),
		Price:               toBookingPrice(row.Totals()),
		Design:              toBookingDesign(row.Design),
		TryOnID:             row.TryOnID,
		Note:                row.Note,
		CancelReason:        row.CancelReason,
		CanCancel:           booking.CanCancel(row, h.getCurrentTime()),
		CancelDeadline:      booking.GetCancelDeadline(row),
		LocalCancelDeadline: toLocalTime(row.Salon, booking.GetCancelDeadline(row)),
		CanCheckIn:          booking.CanCheckIn(row, h.getCurrentTime()),
	}
	if row.Visit != nil {
		response.VisitID = &row.Visit.ID
	}
	return response
}

func toBookingPrice(totals model.Totals) openapi.BookingPrice {
	return openapi.BookingPrice{
		PriceCents:   totals.BillCents,
		OfferCents:   totals.OfferCents,
		VoucherCents: totals.VoucherCents,
		DueCents:     totals.DueCents(),
		Points:       pricing.CalculateVisitPoints(totals.NetCents()),
	}
}

func toBookingDesign(design *model.BookingDesign) *openapi.BookingDesign {
	if design == nil {
		return nil
	}
	return &openapi.BookingDesign{
		Name:     design.Name,
		ImageURL: getDesignImageURL(design.DesignID),
		Shape:    openapi.NailShape(design.Shape),
		Length:   openapi.NailLength(design.Length),
	}
}
