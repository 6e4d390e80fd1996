package model

import (
	"time"

	"github.com/google/uuid"
)

// OfferKind is "standard" or "flash".
type OfferKind string

// OfferStatus is the position of an instant relative to an Offer's [StartsAt, EndsAt).
type OfferStatus string

// OfferStatus values.
const (
	OfferScheduled OfferStatus = "scheduled"
	OfferActive    OfferStatus = "active"
	OfferEnded     OfferStatus = "ended"
)

// Discount is a percentage or a fixed amount. The zero value is no discount.
type Discount struct {
	DiscountCents *int
	DiscountPct   *int
}

// OfferTerms holds the fields of an Offer that staff edit.
type OfferTerms struct {
	Discount
	Title           string
	Description     string
	Kind            OfferKind
	StartsAt        time.Time
	EndsAt          time.Time
	MaxClaims       *int
	PortfolioItemID *uuid.UUID
}

// Offer is a discount that customers can claim in [StartsAt, EndsAt).
type Offer struct {
	Record
	OfferTerms
	SalonID     uuid.UUID
	ClaimCount  int
	AnnouncedAt *time.Time

	Salon         *Salon
	PortfolioItem *PortfolioItem
	CallerClaim   *OfferClaim
}

// GetStatus returns the status of the offer at now.
func (o *Offer) GetStatus(now time.Time) OfferStatus {
	switch {
	case now.Before(o.StartsAt):
		return OfferScheduled
	case now.Before(o.EndsAt):
		return OfferActive
	default:
		return OfferEnded
	}
}

// OfferClaimStatus is the state of an OfferClaim.
type OfferClaimStatus string

// OfferClaimStatus values.
const (
	OfferClaimClaimed OfferClaimStatus = "claimed"
	OfferClaimUsed    OfferClaimStatus = "used"
)

// OfferClaim is an offer in a user's wallet, with a copy of the terms at the time of the claim.
type OfferClaim struct {
	Record
	Discount
	OfferID   uuid.UUID
	UserID    uuid.UUID
	SalonID   uuid.UUID
	Status    OfferClaimStatus
	Title     string
	ExpiresAt time.Time

	Salon            *Salon
	ReservingBooking *Booking
}
