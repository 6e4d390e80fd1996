package httpapi

import (
	"context"

	"tenfold/internal/model"
	"tenfold/internal/notification"
	"tenfold/internal/openapi"
)

func (h *handler) ListNotifications(ctx context.Context, request openapi.ListNotificationsRequestObject) (openapi.ListNotificationsResponseObject, error) {
	caller := getCaller(ctx)
	page, err := h.Inbox.ListNotifications(ctx, caller.ID, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	unreadCount, err := h.Inbox.CountUnread(ctx, caller.ID)
	if err != nil {
		return nil, err
	}
	items := convertAll(page.Items, func(row *model.Notification) openapi.Notification { return toNotification(row, caller.Language) })
	return openapi.ListNotifications200JSONResponse{Items: items, NextCursor: page.NextCursor, UnreadCount: unreadCount}, nil
}

func (h *handler) MarkNotificationRead(ctx context.Context, request openapi.MarkNotificationReadRequestObject) (openapi.MarkNotificationReadResponseObject, error) {
	return openapi.MarkNotificationRead204Response{}, h.Inbox.MarkRead(ctx, getCaller(ctx).ID, request.ID)
}

func (h *handler) MarkAllNotificationsRead(ctx context.Context, _ openapi.MarkAllNotificationsReadRequestObject) (openapi.MarkAllNotificationsReadResponseObject, error) {
	return openapi.MarkAllNotificationsRead204Response{}, h.Inbox.MarkAllRead(ctx, getCaller(ctx).ID)
}

func toNotification(row *model.Notification, language string) openapi.Notification {
	text := notification.RenderText(row, language)
	return openapi.Notification{
		ID:        row.ID,
		Type:      openapi.NotificationType(row.Type),
		Title:     text.Title,
		Body:      text.Body,
		Link:      text.Link,
		IsRead:    row.ReadAt != nil,
		CreatedAt: row.CreatedAt,
	}
}
