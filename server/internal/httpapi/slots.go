package httpapi

import (
	"context"

	"cloud.google.com/go/civil"

	"tenfold/internal/booking"
	"tenfold/internal/model"
	"tenfold/internal/openapi"
	"tenfold/internal/salon"
)

func (h *handler) ListSlots(ctx context.Context, request openapi.ListSlotsRequestObject) (openapi.ListSlotsResponseObject, error) {
	query := booking.SlotQuery{
		SalonID:             request.ID,
		ServiceID:           request.Params.ServiceID,
		UserID:              getCaller(ctx).ID,
		RescheduleBookingID: getOrZero(request.Params.RescheduleBookingID),
	}
	slotList, err := h.Bookings.ListSlots(ctx, query, civil.DateOf(request.Params.Date.Time))
	if err != nil {
		return nil, err
	}
	return openapi.ListSlots200JSONResponse{Items: toSlots(slotList.Salon, slotList.Slots)}, nil
}

func (h *handler) ListStaffSlots(ctx context.Context, request openapi.ListStaffSlotsRequestObject) (openapi.ListStaffSlotsResponseObject, error) {
	query := booking.SlotQuery{SalonID: getStaffSalonID(ctx), ServiceID: request.Params.ServiceID, IsStaff: true}
	slotList, err := h.Bookings.ListSlots(ctx, query, civil.DateOf(request.Params.Date.Time))
	if err != nil {
		return nil, err
	}
	return openapi.ListStaffSlots200JSONResponse{Items: toSlots(slotList.Salon, slotList.Slots)}, nil
}

func (h *handler) ListAvailability(ctx context.Context, request openapi.ListAvailabilityRequestObject) (openapi.ListAvailabilityResponseObject, error) {
	days, err := h.Bookings.ListAvailability(ctx, booking.SlotQuery{
		SalonID:             request.ID,
		ServiceID:           request.Params.ServiceID,
		UserID:              getCaller(ctx).ID,
		RescheduleBookingID: getOrZero(request.Params.RescheduleBookingID),
	})
	if err != nil {
		return nil, err
	}
	return openapi.ListAvailability200JSONResponse{Items: convertAll(days, toDayAvailability)}, nil
}

func toDayAvailability(day *booking.DayAvailability) openapi.DayAvailability {
	return openapi.DayAvailability(*day)
}

func toSlots(slotSalon *model.Salon, slots []salon.Interval) []openapi.Slot {
	return convertAll(slots, func(slot *salon.Interval) openapi.Slot {
		return openapi.Slot{
			StartAt:    slot.StartAt,
			LocalStart: toLocalTime(slotSalon, slot.StartAt),
			LocalEnd:   toLocalTime(slotSalon, slot.EndAt),
		}
	})
}
