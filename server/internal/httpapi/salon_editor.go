package httpapi

import (
	"context"

	"tenfold/internal/model"
	"tenfold/internal/openapi"
	"tenfold/internal/pricing"
	"tenfold/internal/salon"
)

func (h *handler) GetStaffSalon(ctx context.Context, _ openapi.GetStaffSalonRequestObject) (openapi.GetStaffSalonResponseObject, error) {
	detail, err := h.getSalon(ctx, getStaffSalonID(ctx))
	return openapi.GetStaffSalon200JSONResponse(detail), err
}

func (h *handler) UpdateSalon(ctx context.Context, request openapi.UpdateSalonRequestObject) (openapi.UpdateSalonResponseObject, error) {
	err := h.SalonEditor.UpdateSalon(ctx, getStaffSalonID(ctx), salon.Update{
		Phone:        request.Body.Phone,
		PhotoIDs:     request.Body.PhotoIds,
		Hours:        request.Body.Hours,
		SlotCapacity: request.Body.SlotCapacity,
		AutoConfirm:  request.Body.AutoConfirm,
	})
	if err != nil {
		return nil, err
	}
	detail, err := h.getSalon(ctx, getStaffSalonID(ctx))
	return openapi.UpdateSalon200JSONResponse(detail), err
}

func (h *handler) CreateSalonClosure(ctx context.Context, request openapi.CreateSalonClosureRequestObject) (openapi.CreateSalonClosureResponseObject, error) {
	key := newIdempotencyKey(ctx, request.Params.IdempotencyKey, request)
	closure, err := h.SalonEditor.CreateClosure(ctx, key, getStaffSalonID(ctx), request.Body.StartDate, request.Body.EndDate)
	if err != nil {
		return nil, err
	}
	return openapi.CreateSalonClosure201JSONResponse(toSalonClosure(closure)), nil
}

func (h *handler) DeleteSalonClosure(ctx context.Context, request openapi.DeleteSalonClosureRequestObject) (openapi.DeleteSalonClosureResponseObject, error) {
	return openapi.DeleteSalonClosure204Response{}, h.SalonEditor.DeleteClosure(ctx, getStaffSalonID(ctx), request.ID)
}

func (h *handler) CreateService(ctx context.Context, request openapi.CreateServiceRequestObject) (openapi.CreateServiceResponseObject, error) {
	key := newIdempotencyKey(ctx, request.Params.IdempotencyKey, request)
	service, err := h.SalonEditor.CreateService(ctx, key, getStaffSalonID(ctx), salon.ServiceTerms(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.CreateService201JSONResponse(toService(service)), nil
}

func (h *handler) UpdateService(ctx context.Context, request openapi.UpdateServiceRequestObject) (openapi.UpdateServiceResponseObject, error) {
	service, err := h.SalonEditor.UpdateService(ctx, getStaffSalonID(ctx), request.ID, salon.ServiceTerms(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.UpdateService200JSONResponse(toService(service)), nil
}

func (h *handler) ArchiveService(ctx context.Context, request openapi.ArchiveServiceRequestObject) (openapi.ArchiveServiceResponseObject, error) {
	return openapi.ArchiveService204Response{}, h.SalonEditor.ArchiveService(ctx, getStaffSalonID(ctx), request.ID)
}

func (h *handler) CreatePortfolioItem(ctx context.Context, request openapi.CreatePortfolioItemRequestObject) (openapi.CreatePortfolioItemResponseObject, error) {
	key := newIdempotencyKey(ctx, request.Params.IdempotencyKey, request)
	item, err := h.SalonEditor.CreatePortfolioItem(ctx, key, getStaffSalonID(ctx), request.Body.MediaID, request.Body.Caption)
	if err != nil {
		return nil, err
	}
	return openapi.CreatePortfolioItem201JSONResponse(toPortfolioItem(item)), nil
}

func (h *handler) UpdatePortfolioItem(ctx context.Context, request openapi.UpdatePortfolioItemRequestObject) (openapi.UpdatePortfolioItemResponseObject, error) {
	item, err := h.SalonEditor.UpdateCaption(ctx, getStaffSalonID(ctx), request.ID, request.Body.Caption)
	if err != nil {
		return nil, err
	}
	return openapi.UpdatePortfolioItem200JSONResponse(toPortfolioItem(item)), nil
}

func (h *handler) DeletePortfolioItem(ctx context.Context, request openapi.DeletePortfolioItemRequestObject) (openapi.DeletePortfolioItemResponseObject, error) {
	return openapi.DeletePortfolioItem204Response{}, h.SalonEditor.DeletePortfolioItem(ctx, getStaffSalonID(ctx), request.ID)
}

func toSalonClosure(closure *model.SalonClosure) openapi.SalonClosure {
	return openapi.SalonClosure{ID: closure.ID, StartDate: closure.StartDate, EndDate: closure.EndDate}
}

func toService(service *model.Service) openapi.Service {
	return openapi.Service{
		ID:          service.ID,
		Name:        service.Name,
		DurationMin: service.DurationMin,
		PriceCents:  service.PriceCents,
		Points:      pricing.CalculateVisitPoints(service.PriceCents),
	}
}

func toPortfolioItem(item *model.PortfolioItem) openapi.PortfolioItem {
	return openapi.PortfolioItem{ID: item.ID, Photo: toMedia(&item.MediaID), Caption: item.Caption}
}
