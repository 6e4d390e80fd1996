package model

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/nail"
)

// BookingStatus is the state of a Booking.
type BookingStatus string

// BookingStatus values.
const (
	BookingRequested BookingStatus = "requested"
	BookingConfirmed BookingStatus = "confirmed"
	BookingDeclined  BookingStatus = "declined"
	BookingCancelled BookingStatus = "cancelled"
	BookingCompleted BookingStatus = "completed"
	BookingNoShow    BookingStatus = "no_show"
)

// OpenBookingCondition is the SQL form of Booking.IsOpen.
// It holds literals because PostgreSQL cannot match a partial index against bind parameters.
const OpenBookingCondition = "bookings.status IN ('requested', 'confirmed')"

// Booking is an appointment, with a copy of the service terms that the customer saw.
// UserID is nil for a walk-in or phone booking.
type Booking struct {
	Record
	UserID       *uuid.UUID
	SalonID      uuid.UUID
	ServiceID    uuid.UUID
	ServiceName  string
	PriceCents   int
	StartAt      time.Time
	EndAt        time.Time
	Status       BookingStatus
	OfferClaimID *uuid.UUID
	OfferCents   int
	VoucherID    *uuid.UUID
	VoucherCents int
	TryOnID      *uuid.UUID
	Design       *BookingDesign `gorm:"serializer:json"`
	Note         string
	GuestName    string
	GuestPhone   string
	CancelReason string
	RemindAt     *time.Time

	Salon      *Salon
	User       *User
	Visit      *Visit `gorm:"foreignKey:BookingID"`
	Voucher    *Voucher
	OfferClaim *OfferClaim
}

// BookingDesign is the part of a TryOn that staff may see.
type BookingDesign struct {
	DesignID uuid.UUID   `json:"designId"`
	Name     string      `json:"name"`
	Shape    nail.Shape  `json:"shape"`
	Length   nail.Length `json:"length"`
}

// IsOpen reports whether Status is BookingRequested or BookingConfirmed.
func (b *Booking) IsOpen() bool {
	return b.Status == BookingRequested || b.Status == BookingConfirmed
}

// IsCheckedIn reports whether the loaded Visit awaits a decision.
func (b *Booking) IsCheckedIn() bool {
	return b.Visit != nil && b.Visit.Status == VisitPending
}

// Duration returns EndAt minus StartAt.
func (b *Booking) Duration() time.Duration {
	return b.EndAt.Sub(b.StartAt)
}

// Totals returns the expected bill.
func (b *Booking) Totals() Totals {
	return Totals{BillCents: b.PriceCents, OfferCents: b.OfferCents, VoucherCents: b.VoucherCents}
}

// PreloadReservingBooking makes a Voucher or OfferClaim query load the open booking that holds each row.
func PreloadReservingBooking(query *gorm.DB) *gorm.DB {
	return query.Preload("ReservingBooking", OpenBookingCondition)
}
