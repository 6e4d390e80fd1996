package httpapi

import (
	"context"

	"tenfold/internal/account"
	"tenfold/internal/model"
	"tenfold/internal/openapi"
)

func (h *handler) GetCurrentUser(ctx context.Context, _ openapi.GetCurrentUserRequestObject) (openapi.GetCurrentUserResponseObject, error) {
	return openapi.GetCurrentUser200JSONResponse(toUser(getCaller(ctx).User)), nil
}

func (h *handler) UpdateCurrentUser(ctx context.Context, request openapi.UpdateCurrentUserRequestObject) (openapi.UpdateCurrentUserResponseObject, error) {
	user, err := h.Accounts.UpdateProfile(ctx, getCaller(ctx).ID, account.ProfileUpdate{
		DisplayName:     request.Body.DisplayName,
		Phone:           request.Body.Phone,
		Language:        (*string)(request.Body.Language),
		PushPreferences: (*model.PushPreferences)(request.Body.PushPreferences),
	})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateCurrentUser200JSONResponse(toUser(user)), nil
}

func (h *handler) GetDeletionPreview(ctx context.Context, _ openapi.GetDeletionPreviewRequestObject) (openapi.GetDeletionPreviewResponseObject, error) {
	preview, err := h.Accounts.PreviewDeletion(ctx, getCaller(ctx).User)
	return openapi.GetDeletionPreview200JSONResponse(preview), err
}

func (h *handler) DeleteCurrentUser(ctx context.Context, _ openapi.DeleteCurrentUserRequestObject) (openapi.DeleteCurrentUserResponseObject, error) {
	return openapi.DeleteCurrentUser204Response{}, h.Accounts.DeleteAccount(ctx, getCaller(ctx).ID)
}

func toUser(user *model.User) openapi.User {
	return openapi.User{
		ID:              user.ID,
		Email:           user.Email,
		DisplayName:     user.DisplayName,
		Phone:           user.Phone,
		Role:            openapi.UserRole(user.Role),
		SalonID:         user.SalonID,
		PointsBalance:   user.PointsBalance,
		Language:        openapi.Language(user.Language),
		PushPreferences: openapi.PushPreferences(user.PushPreferences),
	}
}
