package giftcard_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenfold/dev/fixture"
	. "tenfold/dev/testserver"
	"tenfold/internal/giftcard"
	"tenfold/internal/model"
	"tenfold/internal/openapi"
	"tenfold/internal/services"
)

func postPurchase(client *Client, salon *fixture.Salon, amountCents int) *Response {
	return client.Post("/gift-cards", Body{"salonId": salon.ID, "amountCents": amountCents})
}

func sendWebhook(server *Server, paymentID uuid.UUID) *Response {
	payload, header := server.CardProcessor.BuildWebhook(paymentID.String())
	return server.NewAnonymousClient().WithHeader("Signature", header.Get("Signature")).Send(http.MethodPost, "/payment-webhook", payload)
}

func listBalances(server *Server, owner *model.User) []int {
	var balances []int
	for _, card := range Decode[openapi.GiftCardList](server.SignIn(owner).Get("/gift-cards")).Items {
		balances = append(balances, card.BalanceCents)
	}
	return balances
}

func TestRepeatedPaidWebhooksActivateOneCard(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	payment := server.StartPurchase(customer, salon, 5000)
	server.CardProcessor.SetStatus(payment.ProcessorRef, model.PaymentPaid)

	outcomes := CountConcurrentOutcomes(50, func(int) *Response { return sendWebhook(server, payment.ID) })

	require.Equal(t, map[string]int{Success: 50}, outcomes)
	assert.Equal(t, []int{5000}, listBalances(server, customer))
}

func TestPaidWebhookRecreatesDeletedCard(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	payment := server.StartPurchase(customer, salon, 5000)
	server.Clock.Advance(time.Hour)
	server.RunJobs()
	server.CardProcessor.SetStatus(payment.ProcessorRef, model.PaymentPaid)

	sendWebhook(server, payment.ID).RequireSuccess()

	assert.Equal(t, []int{5000}, listBalances(server, customer))
}

func TestDeclinedPaymentActivatesNoCard(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	paymentID := server.StartPurchase(customer, salon, 5000).ID
	server.CardProcessor.SetStatus(paymentID.String(), model.PaymentFailed)

	payment := Decode[openapi.Payment](server.SignIn(customer).Get("/payments/%s", paymentID))

	require.Equal(t, openapi.PaymentStatusFailed, payment.Status)
	assert.Empty(t, listBalances(server, customer))
}

func TestMismatchedAmountOrCurrencyActivatesNoCard(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	for _, mismatchedState := range []giftcard.PaymentState{
		{Status: model.PaymentPaid, AmountCents: 50, Currency: "usd"},
		{Status: model.PaymentPaid, AmountCents: 5000, Currency: "vnd"},
	} {
		payment := server.StartPurchase(customer, salon, 5000)
		server.CardProcessor.UpdateState(payment.ProcessorRef, func(state *giftcard.PaymentState) { *state = mismatchedState })

		sendWebhook(server, payment.ID)

		assert.Empty(t, listBalances(server, customer))
	}
}

func TestUnsignedWebhookIsRefused(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	payload, _ := server.CardProcessor.BuildWebhook(server.StartPurchase(customer, salon, 5000).ProcessorRef)

	assert.Equal(t, "validation_failed", server.NewAnonymousClient().Send(http.MethodPost, "/payment-webhook", payload).GetOutcome())
}

func TestJobDeletesUnpaidCardAfterOneHour(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.StartPurchase(customer, salon, 5000)
	server.Clock.Advance(time.Hour)

	server.RunJobs()

	assert.Zero(t, CountRows[model.GiftCard](server))
}

func TestJobActivatesPaidCardWhoseWebhookWasLost(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.CardProcessor.SetStatus(server.StartPurchase(customer, salon, 5000).ProcessorRef, model.PaymentPaid)
	server.Clock.Advance(time.Hour)

	server.RunJobs()

	assert.Equal(t, []int{5000}, listBalances(server, customer))
}

func TestJobRetainsUnpaidCardWhileProcessorIsUnreachable(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.StartPurchase(customer, salon, 5000)
	server.Clock.Advance(time.Hour)
	server.CardProcessor.SetOutageError(errors.New("connection refused"))

	require.Error(t, server.GiftCards.DeleteUnpaidCards(t.Context()))

	assert.Equal(t, 1, CountRows[model.GiftCard](server))
}

func TestPurchaseRetryAfterProcessorOutageContinuesSamePayment(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	client := server.SignIn(customer).WithHeader("Idempotency-Key", "key-1")
	server.CardProcessor.SetOutageError(errors.New("connection refused"))
	require.Equal(t, "service_unavailable", postPurchase(client, salon, 5000).GetOutcome())
	server.CardProcessor.SetOutageError(nil)

	payment := Decode[openapi.Payment](postPurchase(client, salon, 5000))

	assert.NotNil(t, payment.CheckoutURL)
	assert.Equal(t, 1, CountRows[model.Payment](server))
}

func TestPurchaseRetryAfterLongOutageExpiresPayment(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	client := server.SignIn(customer).WithHeader("Idempotency-Key", "key-1")
	server.CardProcessor.SetOutageError(errors.New("connection refused"))
	postPurchase(client, salon, 5000)
	server.Clock.Advance(15 * time.Minute)

	assert.Equal(t, openapi.PaymentStatusExpired, Decode[openapi.Payment](postPurchase(client, salon, 5000)).Status)
}

func TestPurchaseRefusesAmountOutsideRange(t *testing.T) {
	server, salon, customer := StartWithSalon(t)

	for _, amountCents := range []int{2499, 50_001} {
		assert.Contains(t, postPurchase(server.SignIn(customer), salon, amountCents).GetError().Fields, "amountCents")
	}
}

func TestPurchaseNeverExceedsDailyLimitUnderConcurrency(t *testing.T) {
	server, salon, customer := StartWithSalon(t)

	outcomes := CountConcurrentOutcomes(10, func(int) *Response { return postPurchase(server.SignIn(customer), salon, 50_000) })

	assert.Equal(t, map[string]int{Success: 4, "purchase_limit_exceeded": 6}, outcomes)
}

func TestPurchaseFailsWithoutPaymentAccount(t *testing.T) {
	server, salon, customer := StartWithSalon(t, func(row *model.Salon) { row.PaymentAccountID = "" })

	assert.Equal(t, "gift_cards_unavailable", postPurchase(server.SignIn(customer), salon, 5000).GetOutcome())
}

func TestPurchaseFailsWithoutProcessor(t *testing.T) {
	server := Start(t, func(dependencies *services.Dependencies) { dependencies.CardProcessor = nil })

	response := postPurchase(server.SignIn(server.CreateCustomer()), server.CreateSalon(), 5000)

	assert.Equal(t, "gift_cards_unavailable", response.GetOutcome())
}
