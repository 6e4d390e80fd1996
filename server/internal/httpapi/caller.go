package httpapi

import (
	"context"

	"github.com/google/uuid"

	"tenfold/internal/auth"
	"tenfold/internal/idempotency"
)

const callerKey = "caller"

// getCaller returns the authenticated caller, or nil in an operation whose session is optional and absent.
func getCaller(ctx context.Context) *auth.Caller {
	caller, _ := ctx.Value(callerKey).(*auth.Caller)
	return caller
}

// getStaffSalonID returns the caller's salon in an operation under /staff.
func getStaffSalonID(ctx context.Context) uuid.UUID {
	return *getCaller(ctx).SalonID
}

func newIdempotencyKey(ctx context.Context, headerValue *string, request any) idempotency.Key {
	return idempotency.Key{UserID: getCaller(ctx).ID, Value: headerValue, Request: request}
}
