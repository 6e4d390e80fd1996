package giftcard

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"

	"tenfold/internal/model"
)

// Currency is the lower-case ISO code of every payment.
const Currency = "usd"

// Processor is a card processor with a hosted payment page.
type Processor interface {
	// CreateCheckout opens a payment page. A repeated request with the same PaymentID returns the same page.
	CreateCheckout(ctx context.Context, request CheckoutRequest) (CheckoutPage, error)
	// GetPaymentState returns the current state of the page with processorRef.
	GetPaymentState(ctx context.Context, processorRef string) (PaymentState, error)
	// RefundPayment returns amountCents to the payer, once for each idempotencyKey.
	RefundPayment(ctx context.Context, processorRef string, amountCents int, idempotencyKey string) error
	// ParseWebhook verifies the signature of an event and returns its payment ID, or uuid.Nil when it has none.
	ParseWebhook(payload []byte, header http.Header) (uuid.UUID, error)
}

// CheckoutRequest describes a payment page. The money goes to DestinationAccountID.
type CheckoutRequest struct {
	PaymentID            uuid.UUID
	AmountCents          int
	SalonName            string
	DestinationAccountID string
	ExpiresAt            time.Time
}

// CheckoutPage is a payment page and the processor's reference to it.
type CheckoutPage struct {
	ProcessorRef string
	URL          string
}

// PaymentState is the processor's record of a payment. Status is never PaymentRefunded; see RefundedCents.
type PaymentState struct {
	Status        model.PaymentStatus
	AmountCents   int
	Currency      string
	RefundedCents int
}
