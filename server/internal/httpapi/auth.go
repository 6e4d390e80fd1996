package httpapi

import (
	"cmp"
	"context"

	"github.com/gin-gonic/gin"

	"tenfold/internal/i18n"
	"tenfold/internal/openapi"
)

func (h *handler) SendSignInCode(ctx context.Context, request openapi.SendSignInCodeRequestObject) (openapi.SendSignInCodeResponseObject, error) {
	clientIP := ctx.(*gin.Context).ClientIP()
	return openapi.SendSignInCode204Response{}, h.Auth.SendCode(ctx, request.Body.Email, getLanguage(request.Body.Language), clientIP)
}

func (h *handler) VerifySignInCode(ctx context.Context, request openapi.VerifySignInCodeRequestObject) (openapi.VerifySignInCodeResponseObject, error) {
	user, err := h.Auth.VerifyCode(ctx, request.Body.Email, request.Body.Code, getLanguage(request.Body.Language))
	if err != nil {
		return nil, err
	}
	token, err := h.Auth.CreateSession(ctx, user.ID)
	if err != nil {
		return nil, err
	}
	return openapi.VerifySignInCode200JSONResponse{Token: token, User: toUser(user)}, nil
}

func (h *handler) RevokeSession(ctx context.Context, _ openapi.RevokeSessionRequestObject) (openapi.RevokeSessionResponseObject, error) {
	return openapi.RevokeSession204Response{}, h.Auth.RevokeSession(ctx, getCaller(ctx))
}

func (h *handler) SetPushToken(ctx context.Context, request openapi.SetPushTokenRequestObject) (openapi.SetPushTokenResponseObject, error) {
	return openapi.SetPushToken204Response{}, h.Auth.SetPushToken(ctx, getCaller(ctx).SessionID, request.Body.Token, string(request.Body.Platform))
}

func (h *handler) DeletePushToken(ctx context.Context, _ openapi.DeletePushTokenRequestObject) (openapi.DeletePushTokenResponseObject, error) {
	return openapi.DeletePushToken204Response{}, h.Auth.DeletePushToken(ctx, getCaller(ctx).SessionID)
}

func getLanguage(language *openapi.Language) string {
	return cmp.Or(string(getOrZero(language)), i18n.DefaultLanguage)
}
