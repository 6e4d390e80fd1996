package model

import (
	"time"

	"github.com/google/uuid"
)

// PointsReason is the cause of a PointsEntry.
type PointsReason string

// PointsReason values.
const (
	PointsVisit      PointsReason = "visit"
	PointsRedemption PointsReason = "redemption"
	PointsReversal   PointsReason = "reversal"
	PointsExpiry     PointsReason = "expiry"
)

// PointsEntry is a row of the append-only points ledger. RefID is a Checkout or a Voucher.
type PointsEntry struct {
	Record
	UserID  uuid.UUID
	SalonID *uuid.UUID
	Delta   int
	Reason  PointsReason
	RefID   uuid.UUID

	Salon *Salon
}

// VoucherStatus is the state of a Voucher.
type VoucherStatus string

// VoucherStatus values.
const (
	VoucherActive VoucherStatus = "active"
	VoucherUsed   VoucherStatus = "used"
	VoucherVoid   VoucherStatus = "void"
)

// Voucher is a single-use discount bought with points.
type Voucher struct {
	Record
	UserID      uuid.UUID
	Code        string
	ValueCents  int
	PointsCost  int
	Status      VoucherStatus
	SalonIDUsed *uuid.UUID
	UsedAt      *time.Time
	ExpiresAt   time.Time
	RemindAt    *time.Time

	ReservingBooking *Booking
}
