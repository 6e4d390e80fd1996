// Package realtime carries live events from a transaction to the WebSocket connections of every server instance,
// through PostgreSQL LISTEN and NOTIFY.
package realtime

import (
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const (
	channelName = "live_events"
	// maxTopicsPerPayload keeps a payload below the NOTIFY limit of 8,000 bytes.
	maxTopicsPerPayload = 150
)

// EventType is a value of LiveEvent.type in openapi.yaml, or SessionChanged.
type EventType string

// EventType values.
const (
	Connected           EventType = "connected"
	BookingChanged      EventType = "booking_changed"
	VisitChanged        EventType = "visit_changed"
	VisitApproved       EventType = "visit_approved"
	WalletChanged       EventType = "wallet_changed"
	NotificationCreated EventType = "notification_created"
	// SessionChanged makes a connection authenticate again. Clients never receive it.
	SessionChanged EventType = "session_changed"
)

// Event tells a client what to refetch. It holds no resource data.
type Event struct {
	Type       EventType `json:"type"`
	ResourceID uuid.UUID `json:"resourceId,omitzero"`
}

type envelope struct {
	Event  Event
	Topics []uuid.UUID
}

// Publish sends event to the subscribers of topics when tx commits.
// A topic is a user ID, or a salon ID for that salon's staff.
func Publish(tx *gorm.DB, event Event, topics ...uuid.UUID) error {
	for topicChunk := range slices.Chunk(topics, maxTopicsPerPayload) {
		payload, err := json.Marshal(envelope{Event: event, Topics: topicChunk})
		if err != nil {
			return fmt.Errorf("encode event %s: %w", event.Type, err)
		}
		if err := tx.Exec("SELECT pg_notify(?, ?)", channelName, string(payload)).Error; err != nil {
			return fmt.Errorf("publish event %s: %w", event.Type, err)
		}
	}
	return nil
}

// PublishWalletChanged reports a change to the points, vouchers, offer claims or gift cards of userIDs.
func PublishWalletChanged(tx *gorm.DB, userIDs ...uuid.UUID) error {
	return Publish(tx, Event{Type: WalletChanged}, userIDs...)
}
