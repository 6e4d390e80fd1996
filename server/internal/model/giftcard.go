package model

import (
	"time"

	"github.com/google/uuid"
)

// GiftCardStatus is the state of a GiftCard.
type GiftCardStatus string

// GiftCardStatus values.
const (
	GiftCardPendingPayment GiftCardStatus = "pending_payment"
	GiftCardActive         GiftCardStatus = "active"
	GiftCardDepleted       GiftCardStatus = "depleted"
	GiftCardRefunded       GiftCardStatus = "refunded"
)

// GiftCard is a prepaid balance at one salon. SenderID, SentAt and Message describe its latest transfer.
type GiftCard struct {
	Record
	SalonID      uuid.UUID
	PaymentID    uuid.UUID
	PurchaserID  uuid.UUID
	OwnerID      uuid.UUID
	SenderID     *uuid.UUID
	SentAt       *time.Time
	Message      string
	Code         string
	InitialCents int
	BalanceCents int
	Status       GiftCardStatus

	Salon  *Salon
	Sender *User
}

// GiftCardTxnReason is the cause of a GiftCardTxn.
type GiftCardTxnReason string

// GiftCardTxnReason values.
const (
	GiftCardTxnPurchase GiftCardTxnReason = "purchase"
	GiftCardTxnCheckout GiftCardTxnReason = "checkout"
	GiftCardTxnReversal GiftCardTxnReason = "reversal"
	GiftCardTxnRefund   GiftCardTxnReason = "refund"
)

// GiftCardTxn is a row of the append-only gift card ledger. RefID is a Payment or a Checkout.
type GiftCardTxn struct {
	Record
	GiftCardID uuid.UUID
	DeltaCents int
	Reason     GiftCardTxnReason
	RefID      uuid.UUID
}

// PaymentStatus is the state of a Payment.
type PaymentStatus string

// PaymentStatus values. PaymentFailed is not terminal: another card can still pay.
const (
	PaymentPending  PaymentStatus = "pending"
	PaymentFailed   PaymentStatus = "failed"
	PaymentPaid     PaymentStatus = "paid"
	PaymentExpired  PaymentStatus = "expired"
	PaymentRefunded PaymentStatus = "refunded"
)

// Payment is the permanent record of one gift card purchase.
type Payment struct {
	Record
	GiftCardID    uuid.UUID
	SalonID       uuid.UUID
	PurchaserID   uuid.UUID
	AmountCents   int
	RefundedCents int
	Status        PaymentStatus
	ProcessorRef  string
	CheckoutURL   string

	Salon *Salon
}

// IsOpen reports whether Status is PaymentPending or PaymentFailed.
func (p *Payment) IsOpen() bool {
	return p.Status == PaymentPending || p.Status == PaymentFailed
}
