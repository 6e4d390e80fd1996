// Package apperror defines the coded errors that the API returns. Any other error is masked as ErrInternal.
package apperror

import "net/http"

// Error is an expected failure. Code is a value of ErrorCode in openapi.yaml, and Message is user-facing.
type Error struct {
	Status  int               `json:"-"`
	Code    string            `json:"code"`
	Message string            `json:"message"`
	Fields  map[string]string `json:"fields,omitempty"`
}

// Errors that belong to no single domain package.
var (
	ErrMalformedRequest   = New(http.StatusBadRequest, "validation_failed", "The request holds a malformed value")
	ErrUnauthorized       = New(http.StatusUnauthorized, "unauthorized", "Sign in to continue")
	ErrForbidden          = New(http.StatusForbidden, "forbidden", "Only salon staff can do this")
	ErrNotFound           = New(http.StatusNotFound, "not_found", "Not found")
	ErrLimitReached       = New(http.StatusConflict, "limit_reached", "The list is full, remove an item first")
	ErrAlreadyUsed        = New(http.StatusConflict, "already_used", "Already used")
	ErrAlreadyReserved    = New(http.StatusConflict, "already_reserved", "Reserved for another booking")
	ErrPayloadTooLarge    = New(http.StatusRequestEntityTooLarge, "payload_too_large", "The request is too large")
	ErrRateLimited        = New(http.StatusTooManyRequests, "rate_limited", "Too many attempts, try again later")
	ErrInternal           = New(http.StatusInternalServerError, "internal_error", "Something went wrong")
	ErrServiceUnavailable = New(http.StatusServiceUnavailable, "service_unavailable", "Try again in a moment")
)

// New returns an Error with the HTTP status, code and message.
func New(status int, code, message string) *Error {
	return &Error{Status: status, Code: code, Message: message}
}

// NewValidationError returns a validation_failed Error for one field. The cause completes a sentence
// that starts with the field name, such as "must not be empty".
func NewValidationError(field, cause string) *Error {
	err := New(http.StatusBadRequest, "validation_failed", field+" "+cause)
	err.Fields = map[string]string{field: cause}
	return err
}

func (e *Error) Error() string {
	return e.Message
}
