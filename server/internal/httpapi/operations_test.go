package httpapi_test

import (
	"fmt"
	"net/url"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tenfold/api"
	"tenfold/dev/fixture"
	. "tenfold/dev/testserver"
)

// operation is one operation of openapi.yaml.
type operation struct {
	*openapi3.Operation
	method string
	path   string
}

func listOperations(t *testing.T) []operation {
	document, err := api.LoadDocument()
	require.NoError(t, err)
	var operations []operation
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operations = append(operations, operation{Operation: definition, method: method, path: path})
		}
	}
	return operations
}

func (o operation) getBodySchema() *openapi3.Schema {
	if o.RequestBody == nil || o.RequestBody.Value.Content["application/json"] == nil {
		return openapi3.NewObjectSchema()
	}
	return o.RequestBody.Value.Content["application/json"].Schema.Value
}

// buildBody returns the required properties of the request body, with values that pass validation.
func (o operation) buildBody(salon *fixture.Salon) Body {
	validValues := Body{
		"amountCents": 5000, "billCents": 4200, "caption": "Daisies", "code": "123456", "designId": uuid.New(),
		"durationMin": 30, "email": "dana@example.com", "endDate": "2027-07-04", "endsAt": StartTime.Add(Day),
		"guestName": "Jo", "isSaved": true, "kind": "flash", "length": "short", "mediaId": uuid.New(), "name": "Pedicure",
		"platform": "ios", "pointsCost": 500, "priceCents": 4800, "reason": "Power cut", "salonId": salon.ID,
		"serviceId": salon.Service.ID, "shape": "round", "startAt": StartTime.Add(2 * Day), "startDate": "2027-07-04",
		"startsAt": StartTime, "title": "Happy hour", "token": "device-token",
	}
	body := Body{}
	for _, property := range o.getBodySchema().Required {
		body[property] = validValues[property]
	}
	if o.getBodySchema().Properties["discountPct"] != nil {
		body["discountPct"] = 20
	}
	return body
}

func (o operation) send(client *Client, resourceID any, query url.Values, body Body) *Response {
	target := strings.ReplaceAll(o.path, "{id}", fmt.Sprint(resourceID)) + "?" + query.Encode()
	return client.SendJSON(o.method, target, body)
}
