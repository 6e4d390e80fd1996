package notification_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	. "tenfold/dev/testserver"
	"tenfold/internal/model"
)

// runJobsTwice shows that a job creates no duplicate.
func runJobsTwice(server *Server) {
	server.RunJobs()
	server.RunJobs()
}

func TestRepeatedDecisionNotifiesCustomerOnce(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	typeByDecision := map[model.BookingStatus]model.NotificationType{
		model.BookingConfirmed: model.NotificationBookingConfirmed,
		model.BookingDeclined:  model.NotificationBookingDeclined,
	}
	for status, expectedType := range typeByDecision {
		server.Clock.Advance(Day)
		booking := server.CreateBooking(customer, salon.Service, server.GetLocalInstant(salon, 5, 10, 0))

		server.DecideBooking(booking, status)
		server.DecideBooking(booking, status)

		assert.Equal(t, 1, server.CountNotifications(customer, expectedType))
	}
}

func TestStaffCancellationNotifiesCustomer(t *testing.T) {
	server, salon, customer := StartWithSalon(t)

	server.DecideBooking(server.CreateConfirmedBooking(customer, salon.Service, StartTime.Add(Day)), model.BookingCancelled)

	assert.Equal(t, 1, server.CountNotifications(customer, model.NotificationBookingCancelled))
}

func TestRequestNotifiesStaff(t *testing.T) {
	server, salon, customer := StartWithSalon(t)

	server.CreateBooking(customer, salon.Service, StartTime.Add(Day))

	assert.Equal(t, 1, server.CountNotifications(salon.Staff, model.NotificationStaffBookingRequested))
}

func TestCustomerCancellationNotifiesStaff(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	booking := server.CreateBooking(customer, salon.Service, StartTime.Add(Day))

	server.SignIn(customer).PostAction("/bookings/%s/cancel", booking.ID).RequireSuccess()

	assert.Equal(t, 1, server.CountNotifications(salon.Staff, model.NotificationStaffBookingCancelled))
}

func TestCheckInNotifiesStaff(t *testing.T) {
	server, salon, customer := StartWithSalon(t)

	server.CheckIn(customer, salon)

	assert.Equal(t, 1, server.CountNotifications(salon.Staff, model.NotificationStaffCheckedIn))
}

func TestApprovalNotifiesCustomer(t *testing.T) {
	server, salon, customer := StartWithSalon(t)

	server.CreateApprovedVisit(customer, salon, 4200)

	assert.Equal(t, 1, server.CountNotifications(customer, model.NotificationPointsAwarded))
}

func TestAutomaticRejectionNotifiesCustomerOnce(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.CheckIn(customer, salon)
	server.Clock.Advance(Day)

	runJobsTwice(server)

	assert.Equal(t, 1, server.CountNotifications(customer, model.NotificationVisitRejected))
}

func TestVoidNotifiesCustomer(t *testing.T) {
	server, salon, customer := StartWithSalon(t)

	server.SignIn(salon.Staff).PostAction("/staff/checkouts/%s/void", server.CreateApprovedVisit(customer, salon, 4200).ID).RequireSuccess()

	assert.Equal(t, 1, server.CountNotifications(customer, model.NotificationCheckoutVoided))
}

func TestTransferNotifiesRecipient(t *testing.T) {
	server, salon, sender := StartWithSalon(t)
	recipient, card := server.CreateCustomer(), server.CreateGiftCard(sender, salon, 5000)

	server.SignIn(sender).Post("/gift-cards/"+card.ID.String()+"/transfer", Body{"email": recipient.Email}).RequireSuccess()

	assert.Equal(t, 1, server.CountNotifications(recipient, model.NotificationGiftCardReceived))
}

func TestVoucherReminderIsCreatedOnceSevenDaysBeforeExpiry(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.Clock.Set(server.CreateVoucher(customer, salon, 500).ExpiresAt.Add(-7*Day - time.Second))
	server.RunJobs()
	require.Zero(t, server.CountNotifications(customer, model.NotificationVoucherExpiring))

	server.Clock.Advance(time.Second)
	runJobsTwice(server)

	assert.Equal(t, 1, server.CountNotifications(customer, model.NotificationVoucherExpiring))
}

func TestOfferIsAnnouncedOnceWhenItStarts(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.AddFavourite(customer, salon)
	offer := server.CreateOffer(salon, func(terms *model.OfferTerms) { terms.StartsAt = StartTime.Add(Day) })
	server.RunJobs()
	require.Zero(t, server.CountNotifications(customer, model.NotificationOfferStarted))

	server.Clock.Set(offer.StartsAt)
	runJobsTwice(server)

	assert.Equal(t, 1, server.CountNotifications(customer, model.NotificationOfferStarted))
}

func TestOfferIsNotAnnouncedWithoutFavourite(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.CreateOffer(salon)

	server.RunJobs()

	assert.Zero(t, server.CountNotifications(customer, model.NotificationOfferStarted))
}
