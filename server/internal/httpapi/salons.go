package httpapi

import (
	"context"

	"github.com/google/uuid"

	"tenfold/internal/apperror"
	"tenfold/internal/discovery"
	"tenfold/internal/model"
	"tenfold/internal/openapi"
	"tenfold/internal/salon"
)

func (h *handler) ListSalons(ctx context.Context, request openapi.ListSalonsRequestObject) (openapi.ListSalonsResponseObject, error) {
	origin, err := toPosition(request.Params.Lat, request.Params.Lng)
	if err != nil {
		return nil, err
	}
	filter := discovery.Filter{
		SearchText:     getOrZero(request.Params.Q),
		Origin:         origin,
		IsOpenNow:      getOrZero(request.Params.OpenNow),
		HasOffers:      getOrZero(request.Params.HasOffers),
		IsFavourite:    getOrZero(request.Params.Favourites),
		SellsGiftCards: getOrZero(request.Params.SellsGiftCards),
	}
	page, err := h.Discovery.SearchSalons(ctx, getCaller(ctx).ID, filter, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	return openapi.ListSalons200JSONResponse{Items: convertAll(page.Items, h.toSearchResult), NextCursor: page.NextCursor}, nil
}

func (h *handler) GetSalon(ctx context.Context, request openapi.GetSalonRequestObject) (openapi.GetSalonResponseObject, error) {
	detail, err := h.getSalon(ctx, request.ID)
	return openapi.GetSalon200JSONResponse(detail), err
}

func (h *handler) AddFavourite(ctx context.Context, request openapi.AddFavouriteRequestObject) (openapi.AddFavouriteResponseObject, error) {
	return openapi.AddFavourite204Response{}, h.Discovery.AddFavourite(ctx, getCaller(ctx).ID, request.ID)
}

func (h *handler) RemoveFavourite(ctx context.Context, request openapi.RemoveFavouriteRequestObject) (openapi.RemoveFavouriteResponseObject, error) {
	return openapi.RemoveFavourite204Response{}, h.Discovery.RemoveFavourite(ctx, getCaller(ctx).ID, request.ID)
}

func (h *handler) getSalon(ctx context.Context, salonID uuid.UUID) (openapi.Salon, error) {
	detail, err := h.Discovery.GetSalonDetail(ctx, getCaller(ctx).User, salonID)
	if err != nil {
		return openapi.Salon{}, err
	}
	row := detail.Salon
	return openapi.Salon{
		ID:             row.ID,
		Name:           row.Name,
		Address:        row.Address,
		City:           row.City,
		State:          row.State,
		Postcode:       row.Postcode,
		Phone:          row.Phone,
		Lat:            row.Lat,
		Lng:            row.Lng,
		Timezone:       row.Timezone.Location.String(),
		Today:          row.GetLocalDate(h.getCurrentTime()),
		OpenStatus:     h.toOpenStatus(row),
		Hours:          row.Hours,
		Closures:       convertAll(row.Closures, toSalonClosure),
		SlotCapacity:   row.SlotCapacity,
		AutoConfirm:    row.AutoConfirm,
		SellsGiftCards: h.GiftCards.IsSoldAt(row),
		IsFavourite:    detail.IsFavourite,
		Photos:         convertAll(row.PhotoIDs, toMedia),
		Services:       convertAll(detail.Services, toService),
		Portfolio:      convertAll(detail.Portfolio, toPortfolioItem),
		Offers:         convertAll(detail.Offers, h.toOffer),
	}, nil
}

func (h *handler) toSearchResult(result *discovery.SearchResult) openapi.SalonSearchResult {
	row := result.Salon
	response := openapi.SalonSearchResult{
		ID:            row.ID,
		Name:          row.Name,
		Address:       row.Address,
		City:          row.City,
		State:         row.State,
		Lat:           row.Lat,
		Lng:           row.Lng,
		Photo:         toCoverPhoto(row),
		Today:         row.GetLocalDate(h.getCurrentTime()),
		OpenStatus:    h.toOpenStatus(row),
		IsFavourite:   result.IsFavourite,
		NextSlots:     toSlots(row, result.NextSlots),
		OfferDiscount: (*openapi.Discount)(result.OfferDiscount),
	}
	if result.CheapestService != nil {
		response.CheapestService = new(toService(result.CheapestService))
	}
	return response
}

func (h *handler) toOpenStatus(row *model.Salon) openapi.OpenStatus {
	status := salon.GetOpenStatus(row, h.getCurrentTime())
	response := openapi.OpenStatus{IsOpen: status.IsOpen}
	if status.ChangesAt != nil {
		response.ChangesAt = new(toLocalTime(row, *status.ChangesAt))
	}
	return response
}

func toSalonSummary(row *model.Salon) openapi.SalonSummary {
	return openapi.SalonSummary{
		ID:       row.ID,
		Name:     row.Name,
		Address:  row.Address,
		City:     row.City,
		State:    row.State,
		Postcode: row.Postcode,
		Phone:    row.Phone,
		Lat:      row.Lat,
		Lng:      row.Lng,
		Photo:    toCoverPhoto(row),
	}
}

func toCoverPhoto(row *model.Salon) *openapi.Media {
	if len(row.PhotoIDs) == 0 {
		return nil
	}
	return new(toMedia(&row.PhotoIDs[0]))
}

// toPosition returns nil when both query parameters are absent.
func toPosition(lat, lng *float64) (position *salon.Position, err error) {
	if (lat == nil) != (lng == nil) {
		return nil, apperror.NewValidationError("lat", "and lng must be sent together")
	}
	if lat != nil {
		position = &salon.Position{Lat: *lat, Lng: *lng}
	}
	return position, nil
}
