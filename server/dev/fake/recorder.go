package fake

import (
	"context"
	"log/slog"
	"slices"
	"strings"
	"sync"

	"tenfold/internal/mail"
	"tenfold/internal/notification"
)

// recorder stores the messages that it is asked to send.
type recorder[Message any] struct {
	mutex     sync.Mutex
	messages  []Message
	sendError error
}

// Send records message, or returns the error from SetSendError.
func (r *recorder[Message]) Send(_ context.Context, message Message) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.sendError == nil {
		r.messages = append(r.messages, message)
	}
	return r.sendError
}

// SetSendError makes Send fail with err, or succeed when err is nil.
func (r *recorder[Message]) SetSendError(err error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.sendError = err
}

func (r *recorder[Message]) listNewestFirst(isMatch func(Message) bool) []Message {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	matches := []Message{}
	for _, message := range slices.Backward(r.messages) {
		if isMatch(message) {
			matches = append(matches, message)
		}
	}
	return matches
}

// Mailbox is an in-memory mail.Sender.
type Mailbox struct {
	recorder[mail.Message]
}

// Send logs the subject of message, which holds a sign-in code, and records it.
func (m *Mailbox) Send(ctx context.Context, message mail.Message) error {
	slog.InfoContext(ctx, "mail", "to", message.Recipient, "subject", message.Subject)
	return m.recorder.Send(ctx, message)
}

// ListMessages returns the e-mails to recipient, newest first.
func (m *Mailbox) ListMessages(recipient string) []mail.Message {
	return m.listNewestFirst(func(message mail.Message) bool { return strings.EqualFold(message.Recipient, recipient) })
}

// PushRecorder is an in-memory notification.PushSender.
type PushRecorder struct {
	recorder[notification.PushMessage]
}

// ListMessages returns the push messages to token, newest first.
func (p *PushRecorder) ListMessages(token string) []notification.PushMessage {
	return p.listNewestFirst(func(message notification.PushMessage) bool { return message.Token == token })
}
