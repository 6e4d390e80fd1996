package httpapi

import (
	"context"
	"errors"

	"tenfold/internal/apperror"
	"tenfold/internal/database"
	"tenfold/internal/openapi"
)

func (h *handler) GetHealth(_ context.Context, _ openapi.GetHealthRequestObject) (openapi.GetHealthResponseObject, error) {
	return openapi.GetHealth200JSONResponse{Status: "ok"}, nil
}

func (h *handler) GetReadiness(ctx context.Context, _ openapi.GetReadinessRequestObject) (openapi.GetReadinessResponseObject, error) {
	if err := database.Ping(ctx, h.DB); err != nil {
		return nil, errors.Join(apperror.ErrServiceUnavailable, err)
	}
	return openapi.GetReadiness200JSONResponse{Status: "ok"}, nil
}
