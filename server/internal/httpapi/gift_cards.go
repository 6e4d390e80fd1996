package httpapi

import (
	"context"

	"tenfold/internal/giftcard"
	"tenfold/internal/model"
	"tenfold/internal/openapi"
)

func (h *handler) ListGiftCards(ctx context.Context, request openapi.ListGiftCardsRequestObject) (openapi.ListGiftCardsResponseObject, error) {
	page, err := h.GiftCards.ListCards(ctx, getCaller(ctx).ID, request.Params.Cursor)
	return openapi.ListGiftCards200JSONResponse{Items: convertAll(page.Items, toGiftCard), NextCursor: page.NextCursor}, err
}

func (h *handler) GetGiftCard(ctx context.Context, request openapi.GetGiftCardRequestObject) (openapi.GetGiftCardResponseObject, error) {
	card, err := h.GiftCards.GetCard(ctx, getCaller(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetGiftCard200JSONResponse(toGiftCard(card)), nil
}

func (h *handler) ListGiftCardTxns(ctx context.Context, request openapi.ListGiftCardTxnsRequestObject) (openapi.ListGiftCardTxnsResponseObject, error) {
	txns, err := h.GiftCards.ListTxns(ctx, getCaller(ctx).ID, request.ID)
	return openapi.ListGiftCardTxns200JSONResponse{Items: convertAll(txns, toGiftCardTxn)}, err
}

func (h *handler) TransferGiftCard(ctx context.Context, request openapi.TransferGiftCardRequestObject) (openapi.TransferGiftCardResponseObject, error) {
	key := newIdempotencyKey(ctx, request.Params.IdempotencyKey, request)
	transfer := giftcard.Transfer{CardID: request.ID, Email: request.Body.Email, Message: request.Body.Message}
	return openapi.TransferGiftCard204Response{}, h.GiftCards.TransferCard(ctx, key, getCaller(ctx).User, transfer)
}

func toGiftCard(card *model.GiftCard) openapi.GiftCard {
	response := openapi.GiftCard{
		ID:           card.ID,
		Salon:        toSalonSummary(card.Salon),
		Code:         card.Code,
		InitialCents: card.InitialCents,
		BalanceCents: card.BalanceCents,
		Status:       openapi.GiftCardStatus(card.Status),
		Message:      card.Message,
		CreatedAt:    card.CreatedAt,
	}
	if card.Sender != nil {
		response.IsGift, response.SenderName = true, card.Sender.DisplayName
	}
	return response
}

func toGiftCardTxn(txn *model.GiftCardTxn) openapi.GiftCardTxn {
	return openapi.GiftCardTxn{
		ID:         txn.ID,
		DeltaCents: txn.DeltaCents,
		Reason:     openapi.GiftCardTxnReason(txn.Reason),
		CreatedAt:  txn.CreatedAt,
	}
}
