package httpapi_test

import (
	"encoding/base64"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenfold/dev/fixture"
	. "tenfold/dev/testserver"
	"tenfold/internal/openapi"
)

var oddTexts = []string{
	"", " ", "a\x00b", "\xff", "😀", "NaN", "-1", "1e999", "99999999999999999999", strings.Repeat("x", 2000),
	"0000-01-01", "9999-12-31", "2027-02-30", "0000-01-01T00:00:00+23:00", "9999-12-31T23:59:59-23:00", uuid.Nil.String(),
	base64.RawURLEncoding.EncodeToString([]byte(`{"Value":"a\u0000"}`)),
}

var oddJSONValues = []any{nil, true, -1, 0.5, 1 << 62, 1e300, []any{nil}, Body{"monday": nil}, Body{}}

func TestOddBodyValueNeverCausesServerError(t *testing.T) {
	server, salon, _ := StartWithSalon(t, fixture.WithCapacity(50))
	staff := server.SignIn(salon.Staff)
	resourceIDByPrefix := createPrivateResources(server, salon, salon.Staff)
	oddValues := slices.Clone(oddJSONValues)
	for _, text := range oddTexts {
		oddValues = append(oddValues, text)
	}

	for _, operation := range listOperations(t) {
		prefix, _, _ := strings.Cut(operation.path, "/{id}")
		for property := range operation.getBodySchema().Properties {
			for _, oddValue := range oddValues {
				body := operation.buildBody(salon)
				body[property] = oddValue

				response := operation.send(staff, resourceIDByPrefix[prefix], nil, body)

				assert.Less(t, response.Status, http.StatusInternalServerError, "%s %s=%#.40v", operation.OperationID, property, oddValue)
			}
		}
	}
}

func TestOddQueryValueNeverCausesServerError(t *testing.T) {
	server, salon, _ := StartWithSalon(t)
	staff := server.SignIn(salon.Staff)

	for _, operation := range listOperations(t) {
		for _, parameter := range operation.Parameters {
			if parameter.Value.In != openapi3.ParameterInQuery {
				continue
			}
			for _, oddText := range oddTexts {
				query := url.Values{"serviceId": {salon.Service.ID.String()}, "date": {"2027-06-08"}, "lat": {"30"}, "lng": {"-97"}}
				query.Set(parameter.Value.Name, oddText)

				response := operation.send(staff, salon.ID, query, nil)

				assert.Less(t, response.Status, http.StatusInternalServerError, "%s %s=%.40q", operation.OperationID, parameter.Value.Name, oddText)
			}
		}
	}
}

func TestMalformedRequestIsRefusedAsValidationFailure(t *testing.T) {
	server, _, customer := StartWithSalon(t)
	client := server.SignIn(customer)
	responsesByCause := map[string]*Response{
		"truncated JSON":  client.Send(http.MethodPost, "/vouchers", []byte(`{"pointsCost":`)),
		"NUL byte":        client.Patch("/me", Body{"displayName": "a\x00b"}),
		"invalid path ID": client.Get("/bookings/not-a-uuid"),
		"invalid cursor":  client.Get("/points?cursor=abc"),
		"lat without lng": client.Get("/salons?lat=30"),
	}

	for cause, response := range responsesByCause {
		assert.Equal(t, "validation_failed", response.GetOutcome(), cause)
	}
}

func TestPropertyInAnotherCaseCannotReplaceValidatedValue(t *testing.T) {
	server, salon, customer := StartWithSalon(t)

	payment := Decode[openapi.Payment](server.SignIn(customer).Post("/gift-cards", Body{"salonId": salon.ID, "amountCents": 5000, "amountcents": 1}))

	assert.Equal(t, 5000, payment.AmountCents)
}

func TestOversizedBodyIsRefused(t *testing.T) {
	response := Start(t).NewAnonymousClient().Post("/auth/code", Body{"email": strings.Repeat("x", 1<<20)})

	assert.Equal(t, "payload_too_large", response.GetOutcome())
}

func TestInternalErrorIsMasked(t *testing.T) {
	server, _, customer := StartWithSalon(t)
	require.NoError(t, server.DB.Exec("DROP TABLE points_entries").Error)

	response := server.SignIn(customer).Get("/points")

	assert.JSONEq(t, `{"code": "internal_error", "message": "Something went wrong"}`, string(response.Body))
}
