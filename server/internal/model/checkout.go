package model

import (
	"time"

	"github.com/google/uuid"
)

// Totals is a bill before tip and the amounts deducted from it.
type Totals struct {
	BillCents     int
	OfferCents    int
	VoucherCents  int
	GiftCardCents int
}

// NetCents returns the bill after offer and voucher, which is the amount that earns points.
func (t Totals) NetCents() int {
	return t.BillCents - t.OfferCents - t.VoucherCents
}

// DueCents returns the amount that the salon collects on its own terminal.
func (t Totals) DueCents() int {
	return t.NetCents() - t.GiftCardCents
}

// Checkout is one settled bill. PointsWithheld is the part of the earned points that repaid Visit.UnrecoveredPoints.
type Checkout struct {
	Record
	Totals
	SalonID        uuid.UUID
	StaffID        uuid.UUID
	VisitID        *uuid.UUID
	OfferClaimID   *uuid.UUID
	VoucherID      *uuid.UUID
	GiftCardID     *uuid.UUID
	PointsAwarded  int
	PointsWithheld int
	VoidedAt       *time.Time

	Salon *Salon
	Visit *Visit
}
