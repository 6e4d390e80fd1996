package booking_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	. "tenfold/dev/testserver"
	"tenfold/internal/model"
)

func TestJobDeclinesRequestUnansweredAtStart(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	booking := server.CreateBooking(customer, salon.Service, server.GetLocalInstant(salon, 1, 10, 0))
	server.Clock.Set(booking.StartAt)

	server.RunJobs()

	assert.Equal(t, model.BookingDeclined, Reload[model.Booking](server, booking.ID).Status)
}

func TestJobLeavesRequestOfCheckedInCustomerOpen(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	booking := server.CreateBooking(customer, salon.Service, server.GetLocalInstant(salon, 0, 14, 0))
	server.Clock.Set(booking.StartAt)
	server.CheckIn(customer, salon)

	server.RunJobs()

	assert.Equal(t, model.BookingRequested, Reload[model.Booking](server, booking.ID).Status)
}

func TestTwoJobRunsSendOneReminder(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	booking := server.CreateConfirmedBooking(customer, salon.Service, server.GetLocalInstant(salon, 5, 10, 0))
	server.Clock.Set(booking.StartAt.Add(-Day))

	server.RunJobs()
	server.RunJobs()

	assert.Equal(t, 1, server.CountNotifications(customer, model.NotificationBookingReminder))
}

func TestJobSendsNoReminderForCancelledBooking(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	booking := server.CreateConfirmedBooking(customer, salon.Service, server.GetLocalInstant(salon, 5, 10, 0))
	server.SignIn(customer).PostAction("/bookings/%s/cancel", booking.ID).RequireSuccess()
	server.Clock.Set(booking.StartAt.Add(-Day))

	server.RunJobs()

	assert.Zero(t, server.CountNotifications(customer, model.NotificationBookingReminder))
}

func TestJobSendsNoReminderForPreviousTimeOfRescheduledBooking(t *testing.T) {
	server, salon, customer := StartWithSalon(t, func(row *model.Salon) { row.AutoConfirm = true })
	booking := server.CreateBooking(customer, salon.Service, server.GetLocalInstant(salon, 5, 10, 0))
	postReschedule(server, customer, booking.ID, server.GetLocalInstant(salon, 9, 10, 0)).RequireSuccess()
	server.Clock.Set(booking.StartAt.Add(-Day))

	server.RunJobs()

	assert.Zero(t, server.CountNotifications(customer, model.NotificationBookingReminder))
}
