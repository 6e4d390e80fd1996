package notification_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	. "tenfold/dev/testserver"
	"tenfold/internal/model"
	"tenfold/internal/openapi"
)

func getInbox(server *Server, user *model.User) openapi.NotificationList {
	return Decode[openapi.NotificationList](server.SignIn(user).Get("/notifications"))
}

func TestInboxStatesBookingTimeInSalonZone(t *testing.T) {
	server := Start(t)
	salon, customer := server.CreateSalon(server.WithTimezone("America/Los_Angeles")), server.CreateCustomer()

	server.CreateConfirmedBooking(customer, salon.Service, server.GetLocalInstant(salon, 5, 14, 0))

	assert.Equal(t, "Gel manicure at Rosewater Nails, Sat, Jun 12 at 2:00 PM PDT.", getInbox(server, customer).Items[0].Body)
}

func TestInboxUsesCurrentLanguageOfRecipient(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.CheckIn(customer, salon)

	server.SignIn(salon.Staff).Patch("/me", Body{"language": "vi"}).RequireSuccess()

	assert.Equal(t, "Maya Reyes đã check-in.", getInbox(server, salon.Staff).Items[0].Body)
}

func TestMarkReadAffectsOneNotification(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.CheckIn(customer, salon)
	server.CheckIn(server.CreateCustomer(), salon)

	server.SignIn(salon.Staff).PostAction("/notifications/%s/read", getInbox(server, salon.Staff).Items[0].ID).RequireSuccess()

	assert.Equal(t, 1, getInbox(server, salon.Staff).UnreadCount)
}

func TestMarkAllReadAffectsOnlyCaller(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.CreateApprovedVisit(customer, salon, 4200)

	server.SignIn(customer).PostAction("/notifications/read").RequireSuccess()

	assert.Zero(t, getInbox(server, customer).UnreadCount)
	assert.Equal(t, 1, getInbox(server, salon.Staff).UnreadCount)
}
