package httpapi

import (
	"context"

	"tenfold/internal/model"
	"tenfold/internal/offer"
	"tenfold/internal/openapi"
)

func (h *handler) ListOffers(ctx context.Context, request openapi.ListOffersRequestObject) (openapi.ListOffersResponseObject, error) {
	origin, err := toPosition(request.Params.Lat, request.Params.Lng)
	if err != nil {
		return nil, err
	}
	area := offer.Area{Origin: origin, SearchText: getOrZero(request.Params.Q)}
	page, err := h.Offers.ListOffers(ctx, getCaller(ctx).ID, area, request.Params.Cursor)
	return openapi.ListOffers200JSONResponse{Items: convertAll(page.Items, h.toOffer), NextCursor: page.NextCursor}, err
}

func (h *handler) GetOffer(ctx context.Context, request openapi.GetOfferRequestObject) (openapi.GetOfferResponseObject, error) {
	row, err := h.Offers.GetOffer(ctx, getCaller(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetOffer200JSONResponse(h.toOffer(row)), nil
}

func (h *handler) ClaimOffer(ctx context.Context, request openapi.ClaimOfferRequestObject) (openapi.ClaimOfferResponseObject, error) {
	key := newIdempotencyKey(ctx, request.Params.IdempotencyKey, request)
	claim, err := h.Offers.ClaimOffer(ctx, key, getCaller(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.ClaimOffer201JSONResponse(toOfferClaim(claim)), nil
}

func (h *handler) ListOfferClaims(ctx context.Context, _ openapi.ListOfferClaimsRequestObject) (openapi.ListOfferClaimsResponseObject, error) {
	claims, err := h.Offers.ListUserClaims(ctx, getCaller(ctx).ID)
	return openapi.ListOfferClaims200JSONResponse{Items: convertAll(claims, toOfferClaim)}, err
}

func (h *handler) toOffer(row *model.Offer) openapi.Offer {
	now := h.getCurrentTime()
	response := openapi.Offer{
		ID:              row.ID,
		Salon:           toSalonSummary(row.Salon),
		Title:           row.Title,
		Description:     row.Description,
		Kind:            openapi.OfferKind(row.Kind),
		Status:          openapi.OfferStatus(row.GetStatus(now)),
		DiscountPct:     row.DiscountPct,
		DiscountCents:   row.DiscountCents,
		StartsAt:        row.StartsAt,
		EndsAt:          row.EndsAt,
		LocalStart:      toLocalTime(row.Salon, row.StartsAt),
		LocalEnd:        toLocalTime(row.Salon, row.EndsAt),
		ServerTime:      now,
		MaxClaims:       row.MaxClaims,
		ClaimCount:      row.ClaimCount,
		PortfolioItemID: row.PortfolioItemID,
		Photo:           toCoverPhoto(row.Salon),
	}
	if row.MaxClaims != nil {
		response.RemainingClaimCount = new(*row.MaxClaims - row.ClaimCount)
	}
	if row.PortfolioItem != nil {
		response.Photo = new(toMedia(&row.PortfolioItem.MediaID))
	}
	if row.CallerClaim != nil {
		response.ClaimStatus = new(openapi.OfferClaimStatus(row.CallerClaim.Status))
	}
	return response
}

func toOfferClaim(claim *model.OfferClaim) openapi.OfferClaim {
	return openapi.OfferClaim{
		ID:             claim.ID,
		OfferID:        claim.OfferID,
		Salon:          toSalonSummary(claim.Salon),
		Title:          claim.Title,
		DiscountPct:    claim.DiscountPct,
		DiscountCents:  claim.DiscountCents,
		ExpiresAt:      claim.ExpiresAt,
		LocalExpiresAt: toLocalTime(claim.Salon, claim.ExpiresAt),
		IsReserved:     claim.ReservingBooking != nil,
	}
}
