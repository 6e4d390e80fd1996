package httpapi_test

import (
	"errors"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	. "tenfold/dev/testserver"
	"tenfold/internal/backoffice"
	"tenfold/internal/checkout"
	"tenfold/internal/httpapi"
	"tenfold/internal/realtime"
)

// openSocket authenticates with token on a second server instance that shares the database of server.
func openSocket(t *testing.T, server *Server, token string) (*websocket.Conn, *realtime.Hub) {
	hub := realtime.NewHub(server.DatabaseURL)
	router, err := httpapi.NewRouter(server.Services, hub, nil)
	require.NoError(t, err)
	secondInstance := httptest.NewServer(router)
	t.Cleanup(secondInstance.Close)

	socket, response, err := websocket.DefaultDialer.Dial("ws://"+secondInstance.Listener.Addr().String()+"/events", nil)
	require.NoError(t, err)
	t.Cleanup(func() { _ = socket.Close() })
	require.NoError(t, errors.Join(response.Body.Close(), socket.SetReadDeadline(time.Now().Add(20*time.Second)), socket.WriteJSON(Body{"token": token})))
	return socket, hub
}

// openListeningSocket waits for the Connected event of the socket, then for that of the hub's database connection.
func openListeningSocket(t *testing.T, server *Server, token string) *websocket.Conn {
	socket, hub := openSocket(t, server, token)
	require.Equal(t, realtime.Connected, readEvent(t, socket).Type)
	go hub.Listen(t.Context())
	require.Equal(t, realtime.Connected, readEvent(t, socket).Type)
	return socket
}

func readEvent(t *testing.T, socket *websocket.Conn) realtime.Event {
	var event realtime.Event
	require.NoError(t, socket.ReadJSON(&event))
	return event
}

func readCloseCode(t *testing.T, socket *websocket.Conn) int {
	_, _, err := socket.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(t, err, &closeError)
	return closeError.Code
}

func TestStaffSocketReceivesOnlyOwnSalonsCheckIn(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	socket := openListeningSocket(t, server, server.CreateToken(salon.Staff))

	server.CheckIn(customer, server.CreateSalon())
	visit := server.CheckIn(customer, salon)

	assert.Equal(t, realtime.Event{Type: realtime.VisitChanged, ResourceID: visit.ID}, readEvent(t, socket))
}

func TestCustomerSocketReceivesApproval(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	visit := server.CheckIn(customer, salon)
	socket := openListeningSocket(t, server, server.CreateToken(customer))

	server.CreateCheckout(salon, checkout.Request{BillCents: 4200, VisitID: &visit.ID})

	events := []realtime.Event{readEvent(t, socket), readEvent(t, socket), readEvent(t, socket)}
	assert.Contains(t, events, realtime.Event{Type: realtime.VisitApproved, ResourceID: visit.ID})
}

func TestSocketClosesForInvalidToken(t *testing.T) {
	socket, _ := openSocket(t, Start(t), "invalid")

	assert.Equal(t, 4401, readCloseCode(t, socket))
}

func TestSocketClosesWhenSessionIsRevoked(t *testing.T) {
	server, _, customer := StartWithSalon(t)
	token := server.CreateToken(customer)
	socket := openListeningSocket(t, server, token)

	server.NewAnonymousClient().WithHeader("Authorization", "Bearer "+token).Delete("/auth/session").RequireSuccess()

	assert.Equal(t, 4401, readCloseCode(t, socket))
}

func TestSocketClosesWhenStaffIsUnlinked(t *testing.T) {
	server, salon, _ := StartWithSalon(t)
	socket := openListeningSocket(t, server, server.CreateToken(salon.Staff))

	require.NoError(t, backoffice.UnlinkStaff(server.DB, salon.Staff.Email))

	assert.Equal(t, websocket.CloseGoingAway, readCloseCode(t, socket))
}
