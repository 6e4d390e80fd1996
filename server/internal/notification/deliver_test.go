package notification_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenfold/dev/fake"
	. "tenfold/dev/testserver"
	"tenfold/internal/apperror"
	"tenfold/internal/database"
	"tenfold/internal/mail"
	"tenfold/internal/model"
	"tenfold/internal/notification"
	"tenfold/internal/services"
)

const pushToken = "device-token"

func registerPushToken(server *Server, user *model.User) *Client {
	client := server.SignIn(user)
	client.Put("/me/push-token", Body{"token": pushToken, "platform": "ios"}).RequireSuccess()
	return client
}

func TestPointsAwardIsPushedOnce(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	registerPushToken(server, customer)
	visitID := server.CreateApprovedVisit(customer, salon, 4200).VisitID

	server.RunJobs()
	server.Clock.Advance(Day)
	server.RunJobs()

	assert.Equal(t, []notification.PushMessage{{
		Token:    pushToken,
		Platform: "ios",
		Category: "rewards",
		Title:    "+420 points",
		Body:     "You earned 420 points at Rosewater Nails.",
		Link:     "tenfold://visits/" + visitID.String(),
	}}, server.PushRecorder.ListMessages(pushToken))
}

func TestPushIsWithheldWhenCategoryIsOff(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	registerPushToken(server, customer).
		Patch("/me", Body{"pushPreferences": Body{"bookings": true, "rewards": false, "offers": true}}).RequireSuccess()
	server.CreateApprovedVisit(customer, salon, 4200)

	server.RunJobs()

	assert.Empty(t, server.PushRecorder.ListMessages(pushToken))
}

func TestOfferPushIsOffByDefault(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	registerPushToken(server, customer)
	server.AddFavourite(customer, salon)
	server.CreateOffer(salon)

	server.RunJobs()

	assert.Empty(t, server.PushRecorder.ListMessages(pushToken))
}

func TestPushTokenMovesToLatestUser(t *testing.T) {
	server, salon, previousUser := StartWithSalon(t)
	registerPushToken(server, previousUser)
	registerPushToken(server, server.CreateCustomer())
	server.CreateApprovedVisit(previousUser, salon, 4200)

	server.RunJobs()

	assert.Empty(t, server.PushRecorder.ListMessages(pushToken))
}

func TestSignOutStopsPush(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	registerPushToken(server, customer).Delete("/auth/session").RequireSuccess()
	server.CreateApprovedVisit(customer, salon, 4200)

	server.RunJobs()

	assert.Empty(t, server.PushRecorder.ListMessages(pushToken))
}

func TestFailedPushIsRetriedAfterDelay(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	registerPushToken(server, customer)
	server.CreateApprovedVisit(customer, salon, 4200)
	server.PushRecorder.SetSendError(errors.New("gateway unavailable"))
	require.Error(t, server.Deliverer.DeliverNotifications(t.Context()))
	server.PushRecorder.SetSendError(nil)

	server.Clock.Advance(time.Minute)
	server.RunJobs()

	assert.Len(t, server.PushRecorder.ListMessages(pushToken), 1)
}

func TestInvalidPushTokenIsDropped(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	registerPushToken(server, customer)
	server.CreateApprovedVisit(customer, salon, 4200)
	server.PushRecorder.SetSendError(notification.ErrPushTokenInvalid)

	server.RunJobs()

	_, err := database.FindOne[model.Session](server.DB.Where("push_token = ?", pushToken))
	assert.ErrorIs(t, err, apperror.ErrNotFound)
}

func TestBookingUpdateIsMailedWithoutPushToken(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.CreateConfirmedBooking(customer, salon.Service, StartTime.Add(Day))

	server.RunJobs()

	assert.Equal(t, "Booking confirmed", server.Mailbox.ListMessages(customer.Email)[0].Subject)
}

func TestBookingUpdateIsMailedWithoutPushGateway(t *testing.T) {
	server := Start(t, func(dependencies *services.Dependencies) { dependencies.PushSender = nil })
	customer := server.CreateCustomer()
	registerPushToken(server, customer)
	server.CreateConfirmedBooking(customer, server.CreateSalon().Service, StartTime.Add(Day))

	server.RunJobs()

	assert.Len(t, server.Mailbox.ListMessages(customer.Email), 1)
}

func TestBookingUpdateIsMailedWhenPushTokenProvesInvalid(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	registerPushToken(server, customer)
	server.PushRecorder.SetSendError(notification.ErrPushTokenInvalid)
	server.CreateConfirmedBooking(customer, salon.Service, StartTime.Add(Day))

	server.RunJobs()

	assert.Len(t, server.Mailbox.ListMessages(customer.Email), 1)
}

func TestBookingUpdateIsMailedAfterFiveFailedPushes(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	registerPushToken(server, customer)
	server.PushRecorder.SetSendError(errors.New("gateway unavailable"))
	server.CreateConfirmedBooking(customer, salon.Service, StartTime.Add(Day))
	for range 4 {
		require.Error(t, server.Deliverer.DeliverNotifications(t.Context()))
		server.Clock.Advance(10 * time.Minute)
	}

	server.RunJobs()

	assert.Len(t, server.Mailbox.ListMessages(customer.Email), 1)
}

// iosOnlyPushSender records iOS messages and fails for Android.
type iosOnlyPushSender struct{ fake.PushRecorder }

func (s *iosOnlyPushSender) Send(ctx context.Context, message notification.PushMessage) error {
	if message.Platform != "ios" {
		return errors.New("platform disabled")
	}
	return s.PushRecorder.Send(ctx, message)
}

func TestFailingDeviceDoesNotRepeatPushOnOtherDevice(t *testing.T) {
	sender := &iosOnlyPushSender{}
	server := Start(t, func(dependencies *services.Dependencies) { dependencies.PushSender = sender })
	customer := server.CreateCustomer()
	registerPushToken(server, customer)
	server.SignIn(customer).Put("/me/push-token", Body{"token": "tablet-token", "platform": "android"}).RequireSuccess()
	server.CreateApprovedVisit(customer, server.CreateSalon(), 4200)

	server.RunJobs()
	server.Clock.Advance(time.Hour)
	server.RunJobs()

	assert.Len(t, sender.ListMessages(pushToken), 1)
}

func TestFailedMailIsRetriedAfterDelay(t *testing.T) {
	server := Start(t)
	require.NoError(t, notification.EnqueueMail(server.DB, "maya@example.com", mail.Content{Subject: "Gift card"}))
	server.Mailbox.SetSendError(errors.New("SMTP server unavailable"))
	require.Error(t, server.Deliverer.DeliverMail(t.Context()))
	server.Mailbox.SetSendError(nil)

	server.Clock.Advance(time.Minute)
	server.RunJobs()

	assert.Len(t, server.Mailbox.ListMessages("maya@example.com"), 1)
}
