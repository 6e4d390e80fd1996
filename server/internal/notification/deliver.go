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
	db := d.db.WithContext(ctx)
	sessions, err := database.FindAll[model.Session](db.Where("user_id = ? AND push_token IS NOT NULL", row.UserID))
	if err != nil {
		return err
	}
	settings := settingsByType[row.Type]
	canPush := d.pushSender != nil && len(sessions) > 0
	switch {
	case canPush && isPushEnabled(row.User.PushPreferences, settings.category):
		return d.pushToSessions(ctx, sessions, settings.category, RenderText(row, row.User.Language))
	case !canPush && settings.hasMailFallback:
		return enqueueBookingMail(db, row.User, RenderText(row, row.User.Language))
	default:
		return nil
	}
}

func (d *Deliverer) pushToSessions(ctx context.Context, sessions []model.Session, pushCategory category, text Text) error {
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
			err = database.UpdateColumns(d.db.WithContext(ctx), &session, database.Columns{"push_token": nil})
		}
		sendErrors = append(sendErrors, err)
	}
	return errors.Join(sendErrors...)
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
