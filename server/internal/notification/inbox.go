package notification

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/apperror"
	"tenfold/internal/database"
	"tenfold/internal/model"
	"tenfold/internal/pagination"
)

// Inbox reads and marks the notifications of a user.
type Inbox struct {
	db *gorm.DB
}

// NewInbox returns an Inbox on db.
func NewInbox(db *gorm.DB) *Inbox {
	return &Inbox{db: db}
}

// ListNotifications returns the notifications of userID, newest first, with Actor loaded.
func (i *Inbox) ListNotifications(ctx context.Context, userID uuid.UUID, cursor *string) (pagination.Page[model.Notification], error) {
	query := i.db.WithContext(ctx).Preload("Actor").Where("user_id = ?", userID)
	return pagination.FindNewestFirst[model.Notification](query, cursor)
}

// CountUnread returns the number of unread notifications of userID.
func (i *Inbox) CountUnread(ctx context.Context, userID uuid.UUID) (int, error) {
	return database.CountRows[model.Notification](i.db.WithContext(ctx).Where("user_id = ? AND read_at IS NULL", userID))
}

// MarkRead marks one notification of userID as read.
func (i *Inbox) MarkRead(ctx context.Context, userID, notificationID uuid.UUID) error {
	result := i.db.WithContext(ctx).Model(&model.Notification{}).
		Where("id = ? AND user_id = ?", notificationID, userID).Update("read_at", i.db.NowFunc())
	return database.RequireAffectedRow(result, apperror.ErrNotFound)
}

// MarkAllRead marks every notification of userID as read.
func (i *Inbox) MarkAllRead(ctx context.Context, userID uuid.UUID) error {
	return i.db.WithContext(ctx).Model(&model.Notification{}).
		Where("user_id = ? AND read_at IS NULL", userID).Update("read_at", i.db.NowFunc()).Error
}
