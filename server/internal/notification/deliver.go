package notification

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"tenfold/internal/database"
	"tenfold/internal/i18n"
	"tenfold/internal/mail"
	"tenfold/internal/model"
)

// maxPushAttemptCount ends the retries of a push after about 15 minutes. A booking update then goes by e-mail.
const maxPushAttemptCount = 5

// ErrPushTokenInvalid is the error of a PushSender for a token that will never work again.
var ErrPushTokenInvalid = errors.New("push token is invalid")

// PushSender delivers one PushMessage.
type PushSender interface {
	Send(ctx context.Context, message PushMessage) error
}

// PushMessage is a notification addressed to one device. Platform is "ios" or "android".
type PushMessage struct {
	Token    string `json:"token"`
	Platform string `json:"platform"`
	Category string `json:"category"`
	Title    string `json:"title"`
	Body     string `json:"body"`
	Link     string `json:"link"`
}

// Deliverer sends stored notifications and e-mails.
type Deliverer struct {
	db         *gorm.DB
	mailSender mail.Sender
	pushSender PushSender
}

// NewDeliverer returns a Deliverer. With a nil pushSender it treats every user as having no push token.
func NewDeliverer(db *gorm.DB, mailSender mail.Sender, pushSender PushSender) *Deliverer {
	return &Deliverer{db: db, mailSender: mailSender, pushSender: pushSender}
}

// DeliverMail sends and deletes each due OutgoingMail.
func (d *Deliverer) DeliverMail(ctx context.Context) error {
	return outbox[model.OutgoingMail]{
		db: d.db.WithContext(ctx),
		deliverRow: func(row *model.OutgoingMail) error {
			return d.mailSender.Send(ctx, mail.Message{Recipient: row.Recipient, Subject: row.Subject, Text: row.Text, HTML: row.HTML})
		},
		finishRows: func(rows *gorm.DB) *gorm.DB { return rows.Delete(&model.OutgoingMail{}) },
	}.deliverDueRows()
}

// DeliverNotifications pushes each due notification, or enqueues its e-mail.
func (d *Deliverer) DeliverNotifications(ctx context.Context) error {
	return outbox[model.Notification]{
		db:         d.db.WithContext(ctx),
		preloads:   []func(*gorm.DB) *gorm.DB{preloadUsers},
		deliverRow: func(row *model.Notification) error { return d.deliverNotification(ctx, row) },
		finishRows: func(rows *gorm.DB) *gorm.DB { return rows.Update("deliver_at", nil) },
	}.deliverDueRows()
}

func preloadUsers(query *gorm.DB) *gorm.DB {
	return query.Preload("Actor").Preload("User.PushSessions", "push_token IS NOT NULL")
}

func (d *Deliverer) deliverNotification(ctx context.Context, row *model.Notification) error {
	settings := settingsByType[row.Type]
	canPush := d.pushSender != nil && len(row.User.PushSessions) > 0
	if row.User.DeletionRequestedAt != nil || (canPush && !isPushEnabled(row.User.PushPreferences, settings.category)) {
		return nil
	}
	text := RenderText(row, row.User.Language)
	if canPush {
		isPushed, err := d.pushToDevices(ctx, row.User.PushSessions, settings.category, text)
		if isPushed {
			return nil // A retry for another device would repeat the message on this one.
		}
		if err != nil && row.AttemptCount < maxPushAttemptCount {
			return err
		}
	}
	if settings.hasMailFallback {
		return enqueueBookingMail(d.db.WithContext(ctx), row.User, text)
	}
	return nil
}

// pushToDevices sends text to each of sessions, drops the invalid tokens, and reports whether any send succeeded.
func (d *Deliverer) pushToDevices(ctx context.Context, sessions []model.Session, pushCategory category, text Text) (bool, error) {
	isPushed := false
	var sendErrors []error
	for _, session := range sessions {
		err := d.pushSender.Send(ctx, PushMessage{
			Token:    *session.PushToken,
			Platform: session.PushPlatform,
			Category: string(pushCategory),
			Title:    text.Title,
			Body:     text.Body,
			Link:     text.Link,
		})
		isPushed = isPushed || err == nil
		if errors.Is(err, ErrPushTokenInvalid) {
			err = database.UpdateColumns(d.db.WithContext(ctx), &session, database.Columns{"push_token": nil})
		}
		sendErrors = append(sendErrors, err)
	}
	return isPushed, errors.Join(sendErrors...)
}

func enqueueBookingMail(db *gorm.DB, recipient *model.User, text Text) error {
	return EnqueueMail(db, recipient.Email, mail.Content{
		Language: recipient.Language,
		Subject:  text.Title,
		Heading:  text.Title,
		Body:     text.Body,
		Footer:   i18n.Translate(recipient.Language, "mail.bookingUpdate.footer", nil),
	})
}
