package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"tenfold/internal/apperror"
	"tenfold/internal/database"
)

// statusClientClosedRequest is the conventional log status of a request whose client has disconnected.
const statusClientClosedRequest = 499

// writeError responds with the apperror.Error in err, and masks any other error. observeRequest logs the cause of a 5xx.
func writeError(c *gin.Context, err error) {
	_ = c.Error(err)
	codedError, isCoded := errors.AsType[*apperror.Error](err)
	switch {
	case c.Request.Context().Err() != nil:
		c.AbortWithStatus(statusClientClosedRequest)
	case isCoded:
		c.AbortWithStatusJSON(codedError.Status, codedError)
	case database.IsDataException(err):
		c.AbortWithStatusJSON(apperror.ErrMalformedRequest.Status, apperror.ErrMalformedRequest)
	default:
		c.AbortWithStatusJSON(apperror.ErrInternal.Status, apperror.ErrInternal)
	}
}

// writeRequestError responds to a request that could not be read, decoded or validated.
func writeRequestError(c *gin.Context, err error) {
	writeError(c, toRequestError(err))
}

func writePanic(c *gin.Context, recovered any) {
	writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

func toRequestError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return apperror.ErrPayloadTooLarge
	}
	field, cause := "", "is malformed or missing"
	if schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err); isSchemaError {
		field, cause = strings.Join(schemaError.JSONPointer(), "."), "is invalid: "+schemaError.Reason
	}
	if requestError, isRequestError := errors.AsType[*openapi3filter.RequestError](err); isRequestError && requestError.Parameter != nil {
		field = requestError.Parameter.Name
	}
	if field == "" {
		return apperror.ErrMalformedRequest
	}
	return apperror.NewValidationError(field, cause)
}
