package giftcard_test

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	. "tenfold/dev/testserver"
	"tenfold/internal/checkout"
	"tenfold/internal/giftcard"
	"tenfold/internal/model"
)

func refundAtProcessor(server *Server, card *model.GiftCard, amountCents int) {
	server.CardProcessor.UpdateState(card.PaymentID.String(), func(state *giftcard.PaymentState) { state.RefundedCents += amountCents })
	sendWebhook(server, card.PaymentID).RequireSuccess()
}

func TestFullRefundMarksCardRefunded(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	card := server.CreateGiftCard(customer, salon, 5000)

	refundAtProcessor(server, card, 5000)

	assert.Equal(t, model.GiftCardRefunded, Reload[model.GiftCard](server, card.ID).Status)
}

func TestRepeatedWebhookDeductsPartialRefundOnce(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	card := server.CreateGiftCard(customer, salon, 5000)

	refundAtProcessor(server, card, 1000)
	sendWebhook(server, card.PaymentID).RequireSuccess()

	assert.Equal(t, []int{4000}, listBalances(server, customer))
}

func TestVoidDoesNotRestoreRefundedMoney(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	card := server.CreateGiftCard(customer, salon, 5000)
	checkoutID := server.CreateCheckout(salon, checkout.Request{BillCents: 2000, GiftCardCode: card.Code}).ID
	refundAtProcessor(server, card, 5000)

	server.SignIn(salon.Staff).PostAction("/staff/checkouts/%s/void", checkoutID).RequireSuccess()

	assert.Equal(t, []int{0}, listBalances(server, customer))
}

func TestRefundCardReturnsOnlyUnspentBalance(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	card := server.CreateGiftCard(customer, salon, 5000)
	server.CreateCheckout(salon, checkout.Request{BillCents: 2000, GiftCardCode: card.Code})

	refundedCents, err := server.GiftCards.RefundCard(t.Context(), card.Code)

	require.NoError(t, err)
	assert.Equal(t, 3000, refundedCents)
}

func TestRefundCardFailsWhenRepeated(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	card := server.CreateGiftCard(customer, salon, 5000)
	_, err := server.GiftCards.RefundCard(t.Context(), card.Code)
	require.NoError(t, err)

	_, err = server.GiftCards.RefundCard(t.Context(), card.Code)

	assert.ErrorIs(t, err, giftcard.ErrDepleted)
}

func TestRefundCardCompletesOnRetryAfterProcessorOutage(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	card := server.CreateGiftCard(customer, salon, 5000)
	server.CardProcessor.SetOutageError(errors.New("connection refused"))
	_, err := server.GiftCards.RefundCard(t.Context(), card.Code)
	require.Error(t, err)
	server.CardProcessor.SetOutageError(nil)

	refundedCents, err := server.GiftCards.RefundCard(t.Context(), card.Code)

	require.NoError(t, err)
	assert.Equal(t, 5000, refundedCents)
}
