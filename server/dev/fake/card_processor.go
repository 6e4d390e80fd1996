package fake

import (
	"context"
	"crypto/rand"
	"errors"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"

	"tenfold/internal/giftcard"
	"tenfold/internal/model"
)

// CardProcessor is an in-memory giftcard.Processor. Its processor reference is the payment ID.
type CardProcessor struct {
	getCurrentTime func() time.Time
	webhookSecret  string

	mutex       sync.Mutex
	requests    map[string]giftcard.CheckoutRequest
	states      map[string]giftcard.PaymentState
	outageError error
}

// NewCardProcessor returns a processor whose pages expire by getCurrentTime.
func NewCardProcessor(getCurrentTime func() time.Time) *CardProcessor {
	return &CardProcessor{
		getCurrentTime: getCurrentTime,
		webhookSecret:  rand.Text(),
		requests:       map[string]giftcard.CheckoutRequest{},
		states:         map[string]giftcard.PaymentState{},
	}
}

// CreateCheckout implements giftcard.Processor. The page URL is relative to the dev server.
func (p *CardProcessor) CreateCheckout(_ context.Context, request giftcard.CheckoutRequest) (giftcard.CheckoutPage, error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	processorRef := request.PaymentID.String()
	p.requests[processorRef] = request
	p.states[processorRef] = giftcard.PaymentState{Status: model.PaymentPending, AmountCents: request.AmountCents, Currency: giftcard.Currency}
	return giftcard.CheckoutPage{ProcessorRef: processorRef, URL: "/dev/payments/" + processorRef}, p.outageError
}

// GetPaymentState implements giftcard.Processor. A page from before a restart counts as expired.
func (p *CardProcessor) GetPaymentState(_ context.Context, processorRef string) (giftcard.PaymentState, error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	state := p.states[processorRef]
	if state.Status != model.PaymentPaid && !p.getCurrentTime().Before(p.requests[processorRef].ExpiresAt) {
		state.Status = model.PaymentExpired
	}
	return state, p.outageError
}

// RefundPayment implements giftcard.Processor.
func (p *CardProcessor) RefundPayment(_ context.Context, processorRef string, amountCents int, _ string) error {
	p.UpdateState(processorRef, func(state *giftcard.PaymentState) { state.RefundedCents += amountCents })
	return nil
}

// ParseWebhook implements giftcard.Processor for the output of BuildWebhook.
func (p *CardProcessor) ParseWebhook(payload []byte, header http.Header) (uuid.UUID, error) {
	if header.Get("Signature") != p.webhookSecret {
		return uuid.Nil, errors.New("signature header does not equal the webhook secret")
	}
	return uuid.ParseBytes(payload)
}

// BuildWebhook returns the payload and header of an authentic event about processorRef.
func (p *CardProcessor) BuildWebhook(processorRef string) ([]byte, http.Header) {
	return []byte(processorRef), http.Header{"Signature": {p.webhookSecret}}
}

// FindRequest returns the request that opened the page processorRef.
func (p *CardProcessor) FindRequest(processorRef string) (giftcard.CheckoutRequest, bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	request, isFound := p.requests[processorRef]
	return request, isFound
}

// SetStatus records the outcome of a payment attempt.
func (p *CardProcessor) SetStatus(processorRef string, status model.PaymentStatus) {
	p.UpdateState(processorRef, func(state *giftcard.PaymentState) { state.Status = status })
}

// UpdateState applies update to the state of processorRef.
func (p *CardProcessor) UpdateState(processorRef string, update func(*giftcard.PaymentState)) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	state := p.states[processorRef]
	update(&state)
	p.states[processorRef] = state
}

// SetOutageError makes CreateCheckout and GetPaymentState fail with err, or succeed when err is nil.
func (p *CardProcessor) SetOutageError(err error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.outageError = err
}
