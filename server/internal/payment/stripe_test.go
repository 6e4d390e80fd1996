package payment_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/stripe/stripe-go/v85"

	"tenfold/internal/giftcard"
	"tenfold/internal/model"
	"tenfold/internal/payment"
)

const webhookSecret = "whsec_test"

var paymentID = uuid.MustParse("11111111-1111-4111-8111-111111111111")

// startProcessor returns a processor whose local API answers responseBody, and the latest request to that API.
func startProcessor(t *testing.T, responseBody string) (*payment.StripeProcessor, *http.Request) {
	var latestRequest http.Request
	api := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		assert.NoError(t, request.ParseForm())
		latestRequest = *request
		_, _ = io.WriteString(writer, responseBody)
	}))
	t.Cleanup(api.Close)
	processor, err := payment.NewStripeProcessor(
		payment.Config{SecretKey: "sk_test", WebhookSecret: webhookSecret, APIURL: api.URL, PublicURL: "https://api.example.com"})
	require.NoError(t, err)
	return processor, &latestRequest
}

func createCheckout(t *testing.T) *http.Request {
	processor, request := startProcessor(t, `{"id": "cs_1", "url": "https://pay.example.com/cs_1"}`)
	page, err := processor.CreateCheckout(t.Context(), giftcard.CheckoutRequest{
		PaymentID: paymentID, AmountCents: 5000, SalonName: "Petal & Polish", DestinationAccountID: "acct_1", ExpiresAt: time.Unix(1_800_000_000, 0),
	})
	require.NoError(t, err)
	require.Equal(t, giftcard.CheckoutPage{ProcessorRef: "cs_1", URL: "https://pay.example.com/cs_1"}, page)
	return request
}

func parseSignedEvent(t *testing.T, secret string, signedAt time.Time, metadata string) (uuid.UUID, error) {
	processor, _ := startProcessor(t, "")
	signed := stripe.GenerateTestSignedPayload(&stripe.UnsignedPayload{
		Payload:   []byte(`{"object": "event", "type": "checkout.session.completed", "data": {"object": {"metadata": ` + metadata + `}}}`),
		Secret:    secret,
		Timestamp: signedAt,
	})
	return processor.ParseWebhook(signed.Payload, http.Header{"Stripe-Signature": {signed.Header}})
}

func TestCreateCheckoutRequestsDestinationCharge(t *testing.T) {
	returnURL := "https://api.example.com/payment-return/" + paymentID.String()

	assert.Equal(t, url.Values{
		"mode":                    {"payment"},
		"payment_method_types[0]": {"card"},
		"success_url":             {returnURL},
		"cancel_url":              {returnURL},
		"expires_at":              {"1800000000"},
		"metadata[payment_id]":    {paymentID.String()},

		"line_items[0][quantity]":                         {"1"},
		"line_items[0][price_data][currency]":             {"usd"},
		"line_items[0][price_data][unit_amount]":          {"5000"},
		"line_items[0][price_data][product_data][name]":   {"Petal & Polish gift card"},
		"payment_intent_data[metadata][payment_id]":       {paymentID.String()},
		"payment_intent_data[transfer_data][destination]": {"acct_1"},
	}, createCheckout(t).Form)
}

func TestCreateCheckoutUsesPaymentIDAsIdempotencyKey(t *testing.T) {
	assert.Equal(t, paymentID.String(), createCheckout(t).Header.Get("Idempotency-Key"))
}

func TestGetPaymentStateMapsSession(t *testing.T) {
	expectedStateBySession := map[string]giftcard.PaymentState{
		`{"status": "open", "payment_status": "unpaid"}`:    {Status: model.PaymentPending},
		`{"status": "expired", "payment_status": "unpaid"}`: {Status: model.PaymentExpired},
		`{"status": "open", "payment_status": "unpaid", "payment_intent": {"last_payment_error": {"code": "card_declined"}}}`: {
			Status: model.PaymentFailed,
		},
		`{"payment_status": "paid", "amount_total": 5000, "currency": "usd", "payment_intent": {"latest_charge": {"amount_refunded": 1000}}}`: {
			Status: model.PaymentPaid, AmountCents: 5000, Currency: "usd", RefundedCents: 1000,
		},
	}
	for session, expectedState := range expectedStateBySession {
		processor, _ := startProcessor(t, session)

		state, err := processor.GetPaymentState(t.Context(), "cs_1")

		require.NoError(t, err)
		assert.Equal(t, expectedState, state, session)
	}
}

func TestRefundPaymentReversesTransferToSalon(t *testing.T) {
	processor, request := startProcessor(t, `{"payment_intent": {"id": "pi_1"}}`)

	require.NoError(t, processor.RefundPayment(t.Context(), "cs_1", 3000, "refund-1"))

	assert.Equal(t, url.Values{"payment_intent": {"pi_1"}, "amount": {"3000"}, "reverse_transfer": {"true"}}, request.Form)
}

func TestParseWebhookReturnsPaymentIDOfSignedEvent(t *testing.T) {
	parsedID, err := parseSignedEvent(t, webhookSecret, time.Now(), `{"payment_id": "`+paymentID.String()+`"}`)

	require.NoError(t, err)
	assert.Equal(t, paymentID, parsedID)
}

func TestParseWebhookReturnsNilIDForUnrelatedEvent(t *testing.T) {
	parsedID, err := parseSignedEvent(t, webhookSecret, time.Now(), `null`)

	require.NoError(t, err)
	assert.Equal(t, uuid.Nil, parsedID)
}

func TestParseWebhookRejectsAnotherSecret(t *testing.T) {
	_, err := parseSignedEvent(t, "whsec_other", time.Now(), `{}`)

	assert.Error(t, err)
}

func TestParseWebhookRejectsOldSignature(t *testing.T) {
	_, err := parseSignedEvent(t, webhookSecret, time.Now().Add(-time.Hour), `{}`)

	assert.Error(t, err)
}
