package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"
)

const subscriptionBufferSize = 64

// Hub forwards published events to the subscriptions of one server instance.
type Hub struct {
	databaseURL string

	mutex                sync.Mutex
	subscriptionsByTopic map[uuid.UUID][]*subscription
}

type subscription struct {
	events     chan Event
	onOverflow func()
}

// NewHub returns a Hub that receives events once Listen runs.
func NewHub(databaseURL string) *Hub {
	return &Hub{databaseURL: databaseURL, subscriptionsByTopic: map[uuid.UUID][]*subscription{}}
}

// Listen receives events until ctx ends, and reconnects after a failure.
func (h *Hub) Listen(ctx context.Context) {
	listener := pgxlisten.Listener{
		Connect:        func(ctx context.Context) (*pgx.Conn, error) { return pgx.Connect(ctx, h.databaseURL) },
		ReconnectDelay: time.Second,
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				slog.WarnContext(ctx, "listen for live events", "error", err)
			}
		},
	}
	listener.Handle(channelName, h)
	_ = listener.Listen(ctx) // With Connect and a handler set, the only error is ctx.Err().
}

// Subscribe returns the events of topics until ctx ends. The hub never waits for a subscriber:
// when subscriptionBufferSize events are unread, it drops the event and calls onOverflow.
func (h *Hub) Subscribe(ctx context.Context, topics []uuid.UUID, onOverflow func()) <-chan Event {
	newSubscription := &subscription{events: make(chan Event, subscriptionBufferSize), onOverflow: onOverflow}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, topic := range topics {
		h.subscriptionsByTopic[topic] = append(h.subscriptionsByTopic[topic], newSubscription)
	}
	context.AfterFunc(ctx, func() { h.unsubscribe(newSubscription, topics) })
	return newSubscription.events
}

func (h *Hub) unsubscribe(target *subscription, topics []uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, topic := range topics {
		h.subscriptionsByTopic[topic] = slices.DeleteFunc(h.subscriptionsByTopic[topic],
			func(candidate *subscription) bool { return candidate == target })
		if len(h.subscriptionsByTopic[topic]) == 0 {
			delete(h.subscriptionsByTopic, topic)
		}
	}
}

// HandleNotification implements pgxlisten.Handler.
func (h *Hub) HandleNotification(_ context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	var message envelope
	if err := json.Unmarshal([]byte(notification.Payload), &message); err != nil {
		return fmt.Errorf("decode live event: %w", err)
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, topic := range message.Topics {
		for _, subscriber := range h.subscriptionsByTopic[topic] {
			subscriber.sendEvent(message.Event)
		}
	}
	return nil
}

// HandleBacklog implements pgxlisten.BacklogHandler, which runs after each reconnection.
// It sends Connected so that clients refetch whatever changed during the gap.
func (h *Hub) HandleBacklog(context.Context, string, *pgx.Conn) error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	distinctSubscribers := map[*subscription]bool{}
	for _, subscriptions := range h.subscriptionsByTopic {
		for _, subscriber := range subscriptions {
			distinctSubscribers[subscriber] = true
		}
	}
	for subscriber := range distinctSubscribers {
		subscriber.sendEvent(Event{Type: Connected})
	}
	return nil
}

func (s *subscription) sendEvent(event Event) {
	select {
	case s.events <- event:
	default:
		s.onOverflow()
	}
}
