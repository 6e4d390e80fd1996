package testserver

import (
	"bytes"
	"cmp"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenfold/api"
	"tenfold/internal/apperror"
)

// Success is the result of Response.GetOutcome for a 2xx status.
const Success = "success"

// Response is a recorded HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// GetError returns the decoded error body, which is empty for a 2xx status.
func (r *Response) GetError() apperror.Error {
	var body apperror.Error
	if r.Status >= http.StatusBadRequest {
		assert.NoError(r.t, json.Unmarshal(r.Body, &body))
	}
	return body
}

// GetOutcome returns the error code, or Success.
func (r *Response) GetOutcome() string {
	return cmp.Or(r.GetError().Code, Success)
}

// RequireSuccess ends the test unless the status is 2xx.
func (r *Response) RequireSuccess() {
	r.t.Helper()
	require.Equal(r.t, Success, r.GetOutcome(), "%s", r.Body)
}

// Decode returns the body of a successful response.
func Decode[ResponseBody any](response *Response) ResponseBody {
	response.t.Helper()
	response.RequireSuccess()
	var body ResponseBody
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// CountConcurrentOutcomes calls send from requestCount goroutines and counts the responses by GetOutcome.
func CountConcurrentOutcomes(requestCount int, send func(index int) *Response) map[string]int {
	responses := make([]*Response, requestCount)
	var requests sync.WaitGroup
	for index := range responses {
		requests.Go(func() { responses[index] = send(index) })
	}
	requests.Wait()
	countsByOutcome := map[string]int{}
	for _, response := range responses {
		countsByOutcome[response.GetOutcome()]++
	}
	return countsByOutcome
}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(document)
})

// validateResponse accepts any response to a route that openapi.yaml does not describe.
func validateResponse(request *http.Request, response *Response) error {
	contractRouter, err := loadContractRouter()
	if err != nil {
		return err
	}
	route, _, _ := contractRouter.FindRoute(request)
	if route == nil {
		return nil
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   strings.HasPrefix(response.Header.Get("Content-Type"), "image/"),
		},
	})
}
