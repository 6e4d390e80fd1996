// Package payment implements giftcard.Processor on Stripe Checkout. No other package names the vendor.
package payment

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/stripe/stripe-go/v85"

	"tenfold/internal/giftcard"
	"tenfold/internal/model"
)

// requestTimeout keeps a call and its one retry below the app's 15 s request timeout.
const requestTimeout = 6 * time.Second

// Config holds the processor settings. An empty SecretKey disables gift card sales.
// PublicURL is the origin of this server, to which the payment page returns.
type Config struct {
	SecretKey     string `env:"STRIPE_SECRET_KEY"`
	WebhookSecret string `env:"STRIPE_WEBHOOK_SECRET"`
	APIURL        string `env:"STRIPE_API_URL" envDefault:"https://api.stripe.com"`
	PublicURL     string `env:"PUBLIC_URL"`
}

// StripeProcessor implements giftcard.Processor with destination charges to each salon's connected account.
type StripeProcessor struct {
	client *stripe.Client
	config Config
}

// NewStripeProcessor validates config and returns a processor. It makes no request.
func NewStripeProcessor(config Config) (*StripeProcessor, error) {
	if config.SecretKey == "" || config.WebhookSecret == "" || !strings.HasPrefix(config.PublicURL, "https://") {
		return nil, errors.New("the card processor requires STRIPE_SECRET_KEY, STRIPE_WEBHOOK_SECRET and an https PUBLIC_URL")
	}
	backends := stripe.NewBackendsWithConfig(&stripe.BackendConfig{
		URL:               &config.APIURL,
		HTTPClient:        &http.Client{Timeout: requestTimeout},
		MaxNetworkRetries: stripe.Int64(1),
		EnableTelemetry:   new(false),
		LeveledLogger:     &stripe.LeveledLogger{Level: stripe.LevelNull},
	})
	return &StripeProcessor{client: stripe.NewClient(config.SecretKey, stripe.WithBackends(backends)), config: config}, nil
}

// CreateCheckout implements giftcard.Processor.
func (p *StripeProcessor) CreateCheckout(ctx context.Context, request giftcard.CheckoutRequest) (giftcard.CheckoutPage, error) {
	// Events about the session, its PaymentIntent and that intent's charges all carry this metadata.
	metadata := map[string]string{"payment_id": request.PaymentID.String()}
	returnURL := strings.TrimSuffix(p.config.PublicURL, "/") + "/payment-return/" + request.PaymentID.String()
	params := &stripe.CheckoutSessionCreateParams{
		Mode:               stripe.String(stripe.CheckoutSessionModePayment),
		PaymentMethodTypes: stripe.StringSlice([]string{"card"}),
		SuccessURL:         &returnURL,
		CancelURL:          &returnURL,
		ExpiresAt:          new(request.ExpiresAt.Unix()),
		Metadata:           metadata,
		LineItems: []*stripe.CheckoutSessionCreateLineItemParams{{
			Quantity: stripe.Int64(1),
			PriceData: &stripe.CheckoutSessionCreateLineItemPriceDataParams{
				Currency:    new(giftcard.Currency),
				UnitAmount:  new(int64(request.AmountCents)),
				ProductData: &stripe.CheckoutSessionCreateLineItemPriceDataProductDataParams{Name: new(request.SalonName + " gift card")},
			},
		}},
		PaymentIntentData: &stripe.CheckoutSessionCreatePaymentIntentDataParams{
			Metadata:     metadata,
			TransferData: &stripe.CheckoutSessionCreatePaymentIntentDataTransferDataParams{Destination: &request.DestinationAccountID},
		},
	}
	params.SetIdempotencyKey(request.PaymentID.String())
	session, err := p.client.V1CheckoutSessions.Create(ctx, params)
	if err != nil {
		return giftcard.CheckoutPage{}, fmt.Errorf("create Checkout Session for payment %s: %w", request.PaymentID, err)
	}
	return giftcard.CheckoutPage{ProcessorRef: session.ID, URL: session.URL}, nil
}

// GetPaymentState implements giftcard.Processor.
func (p *StripeProcessor) GetPaymentState(ctx context.Context, processorRef string) (giftcard.PaymentState, error) {
	session, err := p.retrieveSession(ctx, processorRef)
	if err != nil {
		return giftcard.PaymentState{}, err
	}
	state := giftcard.PaymentState{
		Status:      getPaymentStatus(session),
		AmountCents: int(session.AmountTotal),
		Currency:    string(session.Currency),
	}
	if session.PaymentIntent != nil && session.PaymentIntent.LatestCharge != nil {
		state.RefundedCents = int(session.PaymentIntent.LatestCharge.AmountRefunded)
	}
	return state, nil
}

// RefundPayment implements giftcard.Processor. It takes the refunded amount back from the salon's account.
func (p *StripeProcessor) RefundPayment(ctx context.Context, processorRef string, amountCents int, idempotencyKey string) error {
	session, err := p.retrieveSession(ctx, processorRef)
	if err != nil {
		return err
	}
	if session.PaymentIntent == nil {
		return fmt.Errorf("refund Checkout Session %s: it has no PaymentIntent", processorRef)
	}
	params := &stripe.RefundCreateParams{
		PaymentIntent:   &session.PaymentIntent.ID,
		Amount:          new(int64(amountCents)),
		ReverseTransfer: new(true),
	}
	params.SetIdempotencyKey(idempotencyKey)
	if _, err := p.client.V1Refunds.Create(ctx, params); err != nil {
		return fmt.Errorf("refund Checkout Session %s: %w", processorRef, err)
	}
	return nil
}

// ParseWebhook implements giftcard.Processor. It accepts any API version, because it reads only the metadata.
func (p *StripeProcessor) ParseWebhook(payload []byte, header http.Header) (uuid.UUID, error) {
	event, err := stripe.ConstructEvent(payload, header.Get("Stripe-Signature"), p.config.WebhookSecret,
		stripe.WithIgnoreAPIVersionMismatch())
	if err != nil {
		return uuid.Nil, fmt.Errorf("verify webhook: %w", err)
	}
	metadata, _ := event.Data.Object["metadata"].(map[string]any)
	paymentID, _ := uuid.Parse(fmt.Sprint(metadata["payment_id"])) // Another product's event gives uuid.Nil.
	return paymentID, nil
}

func (p *StripeProcessor) retrieveSession(ctx context.Context, sessionID string) (*stripe.CheckoutSession, error) {
	params := &stripe.CheckoutSessionRetrieveParams{}
	params.AddExpand("payment_intent.latest_charge")
	session, err := p.client.V1CheckoutSessions.Retrieve(ctx, sessionID, params)
	if err != nil {
		return nil, fmt.Errorf("retrieve Checkout Session %s: %w", sessionID, err)
	}
	return session, nil
}

// getPaymentStatus reads a decline from the PaymentIntent, because a declined card leaves the session open.
func getPaymentStatus(session *stripe.CheckoutSession) model.PaymentStatus {
	switch {
	case session.PaymentStatus == stripe.CheckoutSessionPaymentStatusPaid:
		return model.PaymentPaid
	case session.Status == stripe.CheckoutSessionStatusExpired:
		return model.PaymentExpired
	case session.PaymentIntent != nil && session.PaymentIntent.LastPaymentError != nil:
		return model.PaymentFailed
	default:
		return model.PaymentPending
	}
}
