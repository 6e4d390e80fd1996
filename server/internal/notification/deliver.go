package notification

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/database"
	"tenfold/internal/i18n"
	"tenfold/internal/mail"
	"tenfold/internal/model"
)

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
	db := d.db.WithContext(ctx)
	return drainOutbox(db, "outgoing_mails", func(rowID uuid.UUID) error {
		row, err := database.FindOne[model.OutgoingMail](db.Where("id = ?", rowID))
		if err != nil {
			return err
		}
		err = d.mailSender.Send(ctx, mail.Message{Recipient: row.Recipient, Subject: row.Subject, Text: row.Text, HTML: row.HTML})
		if err != nil && row.AttemptCount < maxAttemptCount {
			return err
		}
		return errors.Join(err, db.Delete(row).Error)
	})
}

// DeliverNotifications pushes each due notification, or enqueues its e-mail.
func (d *Deliverer) DeliverNotifications(ctx context.Context) error {
	db := d.db.WithContext(ctx)
	return drainOutbox(db, "notifications", func(rowID uuid.UUID) error {
		row, err := database.FindOne[model.Notification](db.Joins("User").Joins("Actor").Where("notifications.id = ?", rowID))
		if err != nil {
			return err
		}
		err = d.deliverNotification(ctx, row)
		if err != nil && row.AttemptCount < maxAttemptCount {
			return err
		}
		return errors.Join(err, database.UpdateColumns(db, row, database.Columns{"deliver_at": nil}))
	})
}

func (d *Deliverer) deliverNotification(ctx context.Context, row *model.Notification) error {
	if row.User.DeletionRequestedAt != nil {
		return nil
	}
	settings, text := settingsByType[row.Type], RenderText(row, row.User.Language)
	hasPushToken, err := d.pushToDevices(ctx, row.User, settings.category, text)
	if err != nil || hasPushToken || !settings.hasMailFallback {
		return err
	}
	return enqueueBookingMail(d.db.WithContext(ctx), row.User, text)
}

// pushToDevices sends text to each device of recipient if pushCategory is enabled, and drops the invalid tokens.
// It reports whether recipient still has a push token.
func (d *Deliverer) pushToDevices(ctx context.Context, recipient *model.User, pushCategory category, text Text) (bool, error) {
	if d.pushSender == nil {
		return false, nil
	}
	db := d.db.WithContext(ctx)
	sessions, err := database.FindAll[model.Session](db.Where("user_id = ? AND push_token IS NOT NULL", recipient.ID))
	tokenCount := len(sessions)
	if err != nil || !isPushEnabled(recipient.PushPreferences, pushCategory) {
		return tokenCount > 0, err
	}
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
		if errors.Is(err, ErrPushTokenInvalid) {
			tokenCount--
			err = database.UpdateColumns(db, &session, database.Columns{"push_token": nil})
		}
		sendErrors = append(sendErrors, err)
	}
	return tokenCount > 0, errors.Join(sendErrors...)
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
