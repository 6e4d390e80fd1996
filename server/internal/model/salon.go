package model

import (
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
)

// Salon is one location. PaymentAccountID is empty when it sells no gift cards.
type Salon struct {
	Record
	ExternalID       string
	Name             string
	Address          string
	City             string
	State            string
	Postcode         string
	Phone            string
	Lat              float64
	Lng              float64
	Timezone         Timezone       `gorm:"type:text"`
	Hours            WeeklyHours    `gorm:"serializer:json"`
	Closures         []SalonClosure `gorm:"serializer:json"`
	PhotoIDs         []uuid.UUID    `gorm:"serializer:json"`
	SlotCapacity     int
	AutoConfirm      bool
	PaymentAccountID string
	Active           bool
	SearchText       string
}

// GetLocalDate returns the calendar date of instant in the salon's time zone.
func (s *Salon) GetLocalDate(instant time.Time) civil.Date {
	return civil.DateOf(instant.In(s.Timezone.Location))
}

// IsSameLocalDate reports whether first and second fall on one calendar date in the salon's time zone.
func (s *Salon) IsSameLocalDate(first, second time.Time) bool {
	return s.GetLocalDate(first) == s.GetLocalDate(second)
}

// SalonClosure is an inclusive range of salon-local dates without opening hours.
type SalonClosure struct {
	ID        uuid.UUID  `json:"id"`
	StartDate civil.Date `json:"startDate"`
	EndDate   civil.Date `json:"endDate"`
}

// Service is an entry of a salon's menu.
type Service struct {
	Record
	SalonID     uuid.UUID
	Name        string
	DurationMin int
	PriceCents  int
	ArchivedAt  *time.Time
}

// Duration returns DurationMin as a time.Duration.
func (s *Service) Duration() time.Duration {
	return time.Duration(s.DurationMin) * time.Minute
}

// PortfolioItem is a captioned photo of past work.
type PortfolioItem struct {
	Record
	SalonID uuid.UUID
	MediaID uuid.UUID
	Caption string
}

// Favourite is a salon that a user has saved.
type Favourite struct {
	UserID    uuid.UUID `gorm:"primaryKey"`
	SalonID   uuid.UUID `gorm:"primaryKey"`
	CreatedAt time.Time
}
