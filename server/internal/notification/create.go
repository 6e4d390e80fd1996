// Package notification writes inbox entries in the transaction that causes them, and delivers them from a job.
package notification

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/mail"
	"tenfold/internal/model"
	"tenfold/internal/realtime"
)

// Event describes a notification apart from its recipients.
type Event struct {
	Type      model.NotificationType
	SubjectID uuid.UUID
	ActorID   *uuid.UUID
	Params    model.NotificationParams
}

// NotifyUsers creates one notification of event for each of userIDs.
func NotifyUsers(tx *gorm.DB, event Event, userIDs ...uuid.UUID) error {
	if len(userIDs) == 0 {
		return nil
	}
	now := tx.NowFunc()
	rows := make([]model.Notification, len(userIDs))
	for index, userID := range userIDs {
		rows[index] = model.Notification{
			UserID:    userID,
			Type:      event.Type,
			SubjectID: event.SubjectID,
			ActorID:   event.ActorID,
			Params:    event.Params,
			DeliverAt: &now,
		}
	}
	if err := tx.Create(&rows).Error; err != nil {
		return fmt.Errorf("create %s notifications: %w", event.Type, err)
	}
	return realtime.Publish(tx, realtime.Event{Type: realtime.NotificationCreated}, userIDs...)
}

// NotifyStaff creates one notification of event for each staff user of salonID.
func NotifyStaff(tx *gorm.DB, event Event, salonID uuid.UUID) error {
	var staffIDs []uuid.UUID
	if err := tx.Model(&model.User{}).Where("salon_id = ?", salonID).Pluck("id", &staffIDs).Error; err != nil {
		return fmt.Errorf("list staff of salon %s: %w", salonID, err)
	}
	return NotifyUsers(tx, event, staffIDs...)
}

// EnqueueMail stores an e-mail that Deliverer.DeliverMail sends after tx commits.
func EnqueueMail(tx *gorm.DB, recipient string, content mail.Content) error {
	message, err := mail.ComposeMessage(recipient, content)
	if err != nil {
		return err
	}
	return tx.Create(&model.OutgoingMail{
		Recipient: message.Recipient,
		Subject:   message.Subject,
		Text:      message.Text,
		HTML:      message.HTML,
		DeliverAt: tx.NowFunc(),
	}).Error
}
