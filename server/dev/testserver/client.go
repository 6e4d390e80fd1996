package testserver

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"mime/multipart"
	"net/http"
	"net/http/httptest"
	"strings"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenfold/internal/model"
)

// Body is a JSON request body.
type Body = map[string]any

// Client sends requests to a Server with fixed headers. It is safe for concurrent use.
type Client struct {
	server *Server
	header http.Header
}

// NewAnonymousClient returns a Client without a session.
func (s *Server) NewAnonymousClient() *Client {
	return &Client{server: s, header: http.Header{"Content-Type": {"application/json"}}}
}

// SignIn returns a Client with a new session of user.
func (s *Server) SignIn(user *model.User) *Client {
	return s.NewAnonymousClient().WithHeader("Authorization", "Bearer "+s.CreateToken(user))
}

// SignInWithCode requests a code for email, and returns the response to verifying it.
func (s *Server) SignInWithCode(email string) *Response {
	client := s.NewAnonymousClient()
	client.Post("/auth/code", Body{"email": email}).RequireSuccess()
	return client.Post("/auth/verify", Body{"email": email, "code": s.Mailbox.ListMessages(email)[0].Subject[:6]})
}

// WithHeader returns a copy of the client that sends the header name with value.
func (c *Client) WithHeader(name, value string) *Client {
	header := c.header.Clone()
	header.Set(name, value)
	return &Client{server: c.server, header: header}
}

// Get sends a GET request to fmt.Sprintf(pathFormat, pathArguments...).
func (c *Client) Get(pathFormat string, pathArguments ...any) *Response {
	return c.Send(http.MethodGet, fmt.Sprintf(pathFormat, pathArguments...), nil)
}

// ListAllIDs returns the item IDs of every page of the list at path.
func (c *Client) ListAllIDs(path string) []uuid.UUID {
	c.server.t.Helper()
	type page struct {
		Items      []struct{ ID uuid.UUID }
		NextCursor string
	}
	basePath, query, _ := strings.Cut(path, "?")
	var itemIDs []uuid.UUID
	for {
		currentPage := Decode[page](c.Get("%s", path))
		for _, item := range currentPage.Items {
			itemIDs = append(itemIDs, item.ID)
		}
		if currentPage.NextCursor == "" {
			return itemIDs
		}
		path = basePath + "?cursor=" + currentPage.NextCursor + "&" + query
	}
}

// Delete sends a DELETE request to fmt.Sprintf(pathFormat, pathArguments...).
func (c *Client) Delete(pathFormat string, pathArguments ...any) *Response {
	return c.Send(http.MethodDelete, fmt.Sprintf(pathFormat, pathArguments...), nil)
}

// PostAction sends a POST request without a body to fmt.Sprintf(pathFormat, pathArguments...).
func (c *Client) PostAction(pathFormat string, pathArguments ...any) *Response {
	return c.Send(http.MethodPost, fmt.Sprintf(pathFormat, pathArguments...), nil)
}

// Post sends body to path.
func (c *Client) Post(path string, body Body) *Response {
	return c.SendJSON(http.MethodPost, path, body)
}

// Put sends body to path.
func (c *Client) Put(path string, body Body) *Response {
	return c.SendJSON(http.MethodPut, path, body)
}

// Patch sends body to path.
func (c *Client) Patch(path string, body Body) *Response {
	return c.SendJSON(http.MethodPatch, path, body)
}

// Upload sends content to POST /media with purpose.
func (c *Client) Upload(purpose string, content []byte) *Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	require.NoError(c.server.t, errors.Join(form.WriteField("purpose", purpose), form.WriteField("file", string(content)), form.Close()))
	return c.WithHeader("Content-Type", form.FormDataContentType()).Send(http.MethodPost, "/media", body.Bytes())
}

// SendJSON is Send with body encoded as JSON.
func (c *Client) SendJSON(method, path string, body Body) *Response {
	encodedBody, err := json.Marshal(body)
	require.NoError(c.server.t, err)
	return c.Send(method, path, encodedBody)
}

// Send serves one request, and fails the test when the response does not conform to openapi.yaml.
func (c *Client) Send(method, path string, body []byte) *Response {
	request := httptest.NewRequestWithContext(c.server.Context, method, path, bytes.NewReader(body))
	request.Header = c.header.Clone()
	recorder := httptest.NewRecorder()
	c.server.Handler.ServeHTTP(recorder, request)

	response := &Response{t: c.server.t, Status: recorder.Code, Header: recorder.Header(), Body: recorder.Body.Bytes()}
	assert.NoError(c.server.t, validateResponse(request, response), "%s %s", method, path)
	return response
}
