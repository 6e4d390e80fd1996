package httpapi

import (
	"context"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"

	"tenfold/internal/booking"
	"tenfold/internal/model"
	"tenfold/internal/openapi"
)

func (h *handler) GetSchedule(ctx context.Context, request openapi.GetScheduleRequestObject) (openapi.GetScheduleResponseObject, error) {
	var date *civil.Date
	if request.Params.Date != nil {
		date = new(civil.DateOf(request.Params.Date.Time))
	}
	schedule, err := h.Bookings.GetSchedule(ctx, getStaffSalonID(ctx), date)
	if err != nil {
		return nil, err
	}
	checkinCount, err := h.Visits.CountCheckins(ctx, schedule.Salon.ID, schedule.Date)
	if err != nil {
		return nil, err
	}
	revenueCents, err := h.Checkouts.SumRevenueCents(ctx, schedule.Salon, schedule.Date)
	if err != nil {
		return nil, err
	}
	return openapi.GetSchedule200JSONResponse{
		Date:         schedule.Date,
		Today:        schedule.Salon.GetLocalDate(h.getCurrentTime()),
		SalonName:    schedule.Salon.Name,
		Bookings:     convertAll(schedule.Bookings, h.toStaffBooking),
		BookingCount: schedule.BookingCount,
		CheckinCount: checkinCount,
		RevenueCents: revenueCents,
	}, nil
}

func (h *handler) ListBookingRequests(ctx context.Context, _ openapi.ListBookingRequestsRequestObject) (openapi.ListBookingRequestsResponseObject, error) {
	rows, err := h.Bookings.ListRequests(ctx, getStaffSalonID(ctx))
	return openapi.ListBookingRequests200JSONResponse{Items: convertAll(rows, h.toStaffBooking)}, err
}

func (h *handler) ListBookingConflicts(ctx context.Context, _ openapi.ListBookingConflictsRequestObject) (openapi.ListBookingConflictsResponseObject, error) {
	rows, err := h.Bookings.ListConflicts(ctx, getStaffSalonID(ctx))
	return openapi.ListBookingConflicts200JSONResponse{Items: convertAll(rows, h.toStaffBooking)}, err
}

func (h *handler) CreateGuestBooking(ctx context.Context, request openapi.CreateGuestBookingRequestObject) (openapi.CreateGuestBookingResponseObject, error) {
	key := newIdempotencyKey(ctx, request.Params.IdempotencyKey, request)
	row, err := h.Bookings.CreateGuestBooking(ctx, key, getStaffSalonID(ctx), booking.GuestRequest(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.CreateGuestBooking201JSONResponse(h.toStaffBooking(row)), nil
}

func (h *handler) GetStaffBooking(ctx context.Context, request openapi.GetStaffBookingRequestObject) (openapi.GetStaffBookingResponseObject, error) {
	row, err := h.Bookings.GetStaffBooking(ctx, getStaffSalonID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetStaffBooking200JSONResponse(h.toStaffBooking(row)), nil
}

func (h *handler) ConfirmBooking(ctx context.Context, request openapi.ConfirmBookingRequestObject) (openapi.ConfirmBookingResponseObject, error) {
	response, err := h.decideBooking(ctx, request.ID, model.BookingConfirmed)
	return openapi.ConfirmBooking200JSONResponse(response), err
}

func (h *handler) DeclineBooking(ctx context.Context, request openapi.DeclineBookingRequestObject) (openapi.DeclineBookingResponseObject, error) {
	response, err := h.decideBooking(ctx, request.ID, model.BookingDeclined)
	return openapi.DeclineBooking200JSONResponse(response), err
}

func (h *handler) CompleteBooking(ctx context.Context, request openapi.CompleteBookingRequestObject) (openapi.CompleteBookingResponseObject, error) {
	response, err := h.decideBooking(ctx, request.ID, model.BookingCompleted)
	return openapi.CompleteBooking200JSONResponse(response), err
}

func (h *handler) MarkBookingNoShow(ctx context.Context, request openapi.MarkBookingNoShowRequestObject) (openapi.MarkBookingNoShowResponseObject, error) {
	response, err := h.decideBooking(ctx, request.ID, model.BookingNoShow)
	return openapi.MarkBookingNoShow200JSONResponse(response), err
}

func (h *handler) CancelStaffBooking(ctx context.Context, request openapi.CancelStaffBookingRequestObject) (openapi.CancelStaffBookingResponseObject, error) {
	row, err := h.Bookings.CancelWithReason(ctx, getStaffSalonID(ctx), request.ID, request.Body.Reason)
	if err != nil {
		return nil, err
	}
	return openapi.CancelStaffBooking200JSONResponse(h.toStaffBooking(row)), nil
}

func (h *handler) decideBooking(ctx context.Context, bookingID uuid.UUID, status model.BookingStatus) (openapi.StaffBooking, error) {
	row, err := h.Bookings.DecideBooking(ctx, getStaffSalonID(ctx), bookingID, status)
	if err != nil {
		return openapi.StaffBooking{}, err
	}
	return h.toStaffBooking(row), nil
}

func (h *handler) toStaffBooking(row *booking.StaffBooking) openapi.StaffBooking {
	response := openapi.StaffBooking{
		ID:            row.ID,
		Status:        toBookingStatus(&row.Status),
		CustomerName:  row.GuestName,
		CustomerPhone: row.GuestPhone,
		IsGuest:       row.User == nil,
		VisitCount:    row.VisitCount,
		ServiceName:   row.ServiceName,
		DurationMin:   int(row.Duration().Minutes()),
		StartAt:       row.StartAt,
		LocalStart:    toLocalTime(row.Salon, row.StartAt),
		LocalEnd:      toLocalTime(row.Salon, row.EndAt),
		Price:         toBookingPrice(row.Totals()),
		Design:        toBookingDesign(row.Design),
		Note:          row.Note,
		CancelReason:  row.CancelReason,
		NextStatuses:  convertAll(booking.ListNextStatuses(&row.Booking, h.getCurrentTime()), toBookingStatus),
	}
	if row.User != nil {
		response.CustomerName, response.CustomerPhone = row.User.DisplayName, row.User.Phone
	}
	if row.IsCheckedIn() {
		response.PendingVisitID = &row.Visit.ID
	}
	return response
}

func toBookingStatus(status *model.BookingStatus) openapi.BookingStatus {
	return openapi.BookingStatus(*status)
}
