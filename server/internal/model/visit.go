package model

import (
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
)

// VisitStatus is the state of a Visit.
type VisitStatus string

// VisitStatus values.
const (
	VisitPending  VisitStatus = "pending"
	VisitApproved VisitStatus = "approved"
	VisitRejected VisitStatus = "rejected"
)

// Visit is one check-in. UnrecoveredPoints is the part of a voided award that the balance did not cover;
// the next checkout of the visit withholds it.
type Visit struct {
	Record
	UserID            uuid.UUID
	SalonID           uuid.UUID
	BookingID         *uuid.UUID
	LocalDate         civil.Date
	Status            VisitStatus
	AmountCents       *int
	PointsAwarded     int
	UnrecoveredPoints int
	DecidedBy         *uuid.UUID
	ExpiresAt         time.Time

	Salon   *Salon
	User    *User
	Booking *Booking
}

// CanUseBookedDiscounts reports whether the visit is pending and its loaded Booking was neither cancelled nor declined.
func (v *Visit) CanUseBookedDiscounts() bool {
	return v.Status == VisitPending && (v.Booking.IsOpen() || v.Booking.Status == BookingCompleted)
}

// CheckinCode is a 6-digit code that identifies one salon until ExpiresAt.
type CheckinCode struct {
	Code      string `gorm:"primaryKey"`
	SalonID   uuid.UUID
	RotatesAt time.Time
	ExpiresAt time.Time
}
