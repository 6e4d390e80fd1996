package httpapi

import (
	"context"

	"tenfold/internal/loyalty"
	"tenfold/internal/model"
	"tenfold/internal/openapi"
)

func (h *handler) GetRewards(ctx context.Context, _ openapi.GetRewardsRequestObject) (openapi.GetRewardsResponseObject, error) {
	pointsBalance := getCaller(ctx).PointsBalance
	toRewardTier := func(tier *loyalty.Tier) openapi.RewardTier {
		return openapi.RewardTier{
			PointsCost:    tier.PointsCost,
			ValueCents:    tier.ValueCents,
			MissingPoints: tier.CountMissingPoints(pointsBalance),
		}
	}
	response := openapi.GetRewards200JSONResponse{PointsBalance: pointsBalance, Tiers: convertAll(loyalty.Tiers, toRewardTier)}
	if nextTier := loyalty.FindNextTier(pointsBalance); nextTier != nil {
		response.NextTier = new(toRewardTier(nextTier))
	}
	return response, nil
}

func (h *handler) ListPointsEntries(ctx context.Context, request openapi.ListPointsEntriesRequestObject) (openapi.ListPointsEntriesResponseObject, error) {
	page, err := h.Loyalty.ListEntries(ctx, getCaller(ctx).ID, request.Params.Cursor)
	return openapi.ListPointsEntries200JSONResponse{Items: convertAll(page.Items, toPointsEntry), NextCursor: page.NextCursor}, err
}

func (h *handler) ListVouchers(ctx context.Context, _ openapi.ListVouchersRequestObject) (openapi.ListVouchersResponseObject, error) {
	vouchers, err := h.Loyalty.ListUsableVouchers(ctx, getCaller(ctx).ID)
	return openapi.ListVouchers200JSONResponse{Items: convertAll(vouchers, toVoucher)}, err
}

func (h *handler) CreateVoucher(ctx context.Context, request openapi.CreateVoucherRequestObject) (openapi.CreateVoucherResponseObject, error) {
	key := newIdempotencyKey(ctx, request.Params.IdempotencyKey, request)
	voucher, err := h.Loyalty.RedeemPoints(ctx, key, getCaller(ctx).ID, request.Body.PointsCost)
	if err != nil {
		return nil, err
	}
	return openapi.CreateVoucher201JSONResponse(toVoucher(voucher)), nil
}

func (h *handler) GetVoucher(ctx context.Context, request openapi.GetVoucherRequestObject) (openapi.GetVoucherResponseObject, error) {
	voucher, err := h.Loyalty.GetVoucher(ctx, getCaller(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetVoucher200JSONResponse(toVoucher(voucher)), nil
}

func toPointsEntry(entry *model.PointsEntry) openapi.PointsEntry {
	response := openapi.PointsEntry{
		ID:        entry.ID,
		Delta:     entry.Delta,
		Reason:    openapi.PointsEntryReason(entry.Reason),
		CreatedAt: entry.CreatedAt,
	}
	if entry.Salon != nil {
		response.SalonName = &entry.Salon.Name
	}
	return response
}

func toVoucher(voucher *model.Voucher) openapi.Voucher {
	return openapi.Voucher{
		ID:         voucher.ID,
		Code:       voucher.Code,
		ValueCents: voucher.ValueCents,
		PointsCost: voucher.PointsCost,
		Status:     openapi.VoucherStatus(voucher.Status),
		ExpiresAt:  voucher.ExpiresAt,
		IsReserved: voucher.ReservingBooking != nil,
	}
}
