package model

import (
	"time"

	"github.com/google/uuid"
)

// NotificationType is the event that a Notification reports.
type NotificationType string

// NotificationType values.
const (
	NotificationBookingConfirmed      NotificationType = "booking_confirmed"
	NotificationBookingDeclined       NotificationType = "booking_declined"
	NotificationBookingReminder       NotificationType = "booking_reminder"
	NotificationBookingCancelled      NotificationType = "booking_cancelled"
	NotificationPointsAwarded         NotificationType = "points_awarded"
	NotificationVisitRejected         NotificationType = "visit_rejected"
	NotificationCheckoutVoided        NotificationType = "checkout_voided"
	NotificationVoucherExpiring       NotificationType = "voucher_expiring"
	NotificationGiftCardReceived      NotificationType = "gift_card_received"
	NotificationOfferStarted          NotificationType = "offer_started"
	NotificationStaffBookingRequested NotificationType = "staff_booking_requested"
	NotificationStaffBookingCreated   NotificationType = "staff_booking_created"
	NotificationStaffBookingCancelled NotificationType = "staff_booking_cancelled"
	NotificationStaffCheckedIn        NotificationType = "staff_checked_in"
)

// Notification is an inbox entry and, while DeliverAt is set, an outbox entry for push or e-mail.
// The text names Actor by reference, so that deleting an account leaves no copy of its name.
type Notification struct {
	Record
	UserID       uuid.UUID
	Type         NotificationType
	SubjectID    uuid.UUID
	ActorID      *uuid.UUID
	Params       NotificationParams `gorm:"serializer:json"`
	ReadAt       *time.Time
	DeliverAt    *time.Time
	AttemptCount int

	User  *User
	Actor *User
}

// NotificationParams holds the values that the text of a Notification interpolates.
type NotificationParams struct {
	SalonName   string    `json:"salonName,omitempty"`
	ServiceName string    `json:"serviceName,omitempty"`
	OfferTitle  string    `json:"offerTitle,omitempty"`
	LocalStart  time.Time `json:"localStart,omitzero"`
	Zone        string    `json:"zone,omitempty"`
	Points      int       `json:"points,omitempty"`
	AmountCents int       `json:"amountCents,omitempty"`
}

// OutgoingMail is an outbox entry for one e-mail. Delivery deletes it.
type OutgoingMail struct {
	Record
	Recipient    string
	Subject      string
	Text         string
	HTML         string
	DeliverAt    time.Time
	AttemptCount int
}
