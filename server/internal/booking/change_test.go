package booking_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	. "tenfold/dev/testserver"
	"tenfold/internal/model"
	"tenfold/internal/openapi"
)

func postReschedule(server *Server, customer *model.User, bookingID uuid.UUID, startAt time.Time) *Response {
	return server.SignIn(customer).Post("/bookings/"+bookingID.String()+"/reschedule", Body{"startAt": startAt})
}

func TestCancelBookingSucceedsAtDeadline(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	booking := server.CreateConfirmedBooking(customer, salon.Service, server.GetLocalInstant(salon, 0, 14, 0))
	server.Clock.Set(server.GetLocalInstant(salon, 0, 12, 0))

	cancelled := Decode[openapi.Booking](server.SignIn(customer).PostAction("/bookings/%s/cancel", booking.ID))

	assert.Equal(t, openapi.BookingStatusCancelled, cancelled.Status)
}

func TestCancelBookingFailsOneSecondAfterDeadline(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	booking := server.CreateConfirmedBooking(customer, salon.Service, server.GetLocalInstant(salon, 0, 14, 0))
	server.Clock.Set(server.GetLocalInstant(salon, 0, 12, 0).Add(time.Second))

	response := server.SignIn(customer).PostAction("/bookings/%s/cancel", booking.ID)

	assert.Equal(t, "Contact the salon", response.GetError().Message)
}

func TestCancelBookingFreesSlot(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	booking := server.CreateBooking(customer, salon.Service, server.GetLocalInstant(salon, 1, 10, 0))

	server.SignIn(customer).PostAction("/bookings/%s/cancel", booking.ID).RequireSuccess()

	assert.Equal(t, Success, postBooking(server, server.CreateCustomer(), salon.Service, booking.StartAt).GetOutcome())
}

func TestRescheduleAcceptsSlotThatOverlapsOwnSlot(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	booking := server.CreateBooking(customer, salon.Service, server.GetLocalInstant(salon, 1, 10, 0))

	moved := Decode[openapi.Booking](postReschedule(server, customer, booking.ID, server.GetLocalInstant(salon, 1, 10, 30)))

	assert.Equal(t, []string{"10:30", "11:30"}, []string{moved.LocalStart.Time, moved.LocalEnd.Time})
}

func TestRescheduleReturnsConfirmedBookingToRequested(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	booking := server.CreateConfirmedBooking(customer, salon.Service, server.GetLocalInstant(salon, 1, 10, 0))

	moved := Decode[openapi.Booking](postReschedule(server, customer, booking.ID, server.GetLocalInstant(salon, 2, 10, 0)))

	assert.Equal(t, openapi.BookingStatusRequested, moved.Status)
}

func TestFailedRescheduleLeavesBookingIntact(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	bookingID := server.CreateConfirmedBooking(customer, salon.Service, server.GetLocalInstant(salon, 1, 10, 0)).ID
	otherBooking := server.CreateBooking(server.CreateCustomer(), salon.Service, server.GetLocalInstant(salon, 2, 10, 0))
	expected := Reload[model.Booking](server, bookingID)

	response := postReschedule(server, customer, bookingID, otherBooking.StartAt)

	require.Equal(t, "slot_taken", response.GetOutcome())
	assert.Equal(t, expected, Reload[model.Booking](server, bookingID))
}

func TestRescheduleFailsAfterCancelDeadline(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	booking := server.CreateConfirmedBooking(customer, salon.Service, StartTime.Add(90*time.Minute))

	response := postReschedule(server, customer, booking.ID, server.GetLocalInstant(salon, 2, 10, 0))

	assert.Equal(t, "cancel_deadline_passed", response.GetOutcome())
}
