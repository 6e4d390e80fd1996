package model

import (
	"time"

	"github.com/google/uuid"
)

// Role is the access level of a User.
type Role string

// Role values.
const (
	RoleCustomer Role = "customer"
	RoleStaff    Role = "staff"
)

// User is an account. SalonID is set exactly when Role is RoleStaff.
type User struct {
	Record
	Email               string
	DisplayName         string
	Phone               string
	Role                Role
	SalonID             *uuid.UUID
	PointsBalance       int
	Language            string
	PushPreferences     PushPreferences `gorm:"embedded;embeddedPrefix:push_"`
	DeletionRequestedAt *time.Time

	PushSessions []Session
}

// PushPreferences enables push messages per notification category.
type PushPreferences struct {
	Bookings bool
	Offers   bool
	Rewards  bool
}

// Session is one sign-in on one device. Deleting the row revokes its token.
type Session struct {
	Record
	UserID       uuid.UUID
	PushToken    *string
	PushPlatform string
	ExpiresAt    time.Time
}

// SignInCode is the latest one-time code of an e-mail address.
type SignInCode struct {
	Email        string `gorm:"primaryKey"`
	CodeHMAC     []byte `gorm:"column:code_hmac"`
	AttemptCount int
	CreatedAt    time.Time
}

// IdempotencyKey records the resource that a request with an Idempotency-Key header created.
type IdempotencyKey struct {
	UserID      uuid.UUID `gorm:"primaryKey"`
	Key         string    `gorm:"primaryKey"`
	RequestHash []byte
	ResourceID  uuid.UUID
	CreatedAt   time.Time
}
