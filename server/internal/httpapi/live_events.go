package httpapi

import (
	"context"
	"errors"
	"net/http"
	"slices"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"tenfold/internal/apperror"
	"tenfold/internal/realtime"
)

const (
	closeCodeUnauthorized = 4401
	maxClientMessageBytes = 2048
	tokenTimeout          = 10 * time.Second
	socketWriteTimeout    = 10 * time.Second
	pingInterval          = 30 * time.Second
	pongTimeout           = 2*pingInterval + socketWriteTimeout
)

var errTopicsChanged = errors.New("the caller's salon has changed")

// upgrader accepts any Origin, because the socket authenticates with a message and not with a cookie.
var upgrader = websocket.Upgrader{CheckOrigin: func(*http.Request) bool { return true }}

// serveLiveEvents implements the protocol that LiveEvent in openapi.yaml describes.
func (h *handler) serveLiveEvents(c *gin.Context) {
	socket, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return // Upgrade has written the error response.
	}
	defer socket.Close()

	closeCode := websocket.CloseGoingAway
	if err := h.streamEvents(c.Request.Context(), socket); errors.Is(err, apperror.ErrUnauthorized) {
		closeCode = closeCodeUnauthorized
	}
	_ = socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(socketWriteTimeout))
}

// streamEvents writes the caller's events to socket until the client disconnects, falls behind or loses access.
func (h *handler) streamEvents(ctx context.Context, socket *websocket.Conn) error {
	ctx, disconnect := context.WithCancel(ctx)
	defer disconnect()
	token, err := readToken(socket)
	if err != nil {
		return err
	}
	topics, err := h.findTopics(ctx, token)
	if err != nil {
		return err
	}
	events := h.hub.Subscribe(ctx, topics, disconnect)
	go readUntilClosed(socket, disconnect)
	pingTicks := time.Tick(pingInterval)

	err = writeEvent(socket, realtime.Event{Type: realtime.Connected})
	for err == nil {
		select {
		case <-ctx.Done():
			err = ctx.Err()
		case <-pingTicks:
			// The periodic check covers a change made directly in the database, which publishes no event.
			err = errors.Join(h.verifyTopics(ctx, token, topics),
				socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout)))
		case event := <-events:
			if event.Type == realtime.SessionChanged {
				err = h.verifyTopics(ctx, token, topics)
			} else {
				err = writeEvent(socket, event)
			}
		}
	}
	return err
}

func (h *handler) findTopics(ctx context.Context, token string) ([]uuid.UUID, error) {
	caller, err := h.Auth.Authenticate(ctx, token)
	if err != nil {
		return nil, err
	}
	if caller.SalonID != nil {
		return []uuid.UUID{caller.ID, *caller.SalonID}, nil
	}
	return []uuid.UUID{caller.ID}, nil
}

func (h *handler) verifyTopics(ctx context.Context, token string, subscribedTopics []uuid.UUID) error {
	topics, err := h.findTopics(ctx, token)
	if err == nil && !slices.Equal(topics, subscribedTopics) {
		return errTopicsChanged
	}
	return err
}

func readToken(socket *websocket.Conn) (string, error) {
	var message struct {
		Token string `json:"token"`
	}
	socket.SetReadLimit(maxClientMessageBytes)
	if err := socket.SetReadDeadline(time.Now().Add(tokenTimeout)); err != nil {
		return "", err
	}
	err := socket.ReadJSON(&message)
	return message.Token, err
}

// readUntilClosed processes control frames, and calls disconnect when the client closes or misses pongTimeout.
func readUntilClosed(socket *websocket.Conn, disconnect func()) {
	defer disconnect()
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	socket.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = socket.NextReader()
	}
}

func writeEvent(socket *websocket.Conn, event realtime.Event) error {
	if err := socket.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return socket.WriteJSON(event)
}
