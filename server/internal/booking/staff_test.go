package booking_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenfold/dev/fixture"
	. "tenfold/dev/testserver"
	"tenfold/internal/openapi"
)

func TestConfirmFailsAfterCustomerCancels(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	booking := server.CreateBooking(customer, salon.Service, server.GetLocalInstant(salon, 1, 10, 0))
	server.SignIn(customer).PostAction("/bookings/%s/cancel", booking.ID).RequireSuccess()

	response := server.SignIn(salon.Staff).PostAction("/staff/bookings/%s/confirm", booking.ID)

	assert.Equal(t, "booking_status_conflict", response.GetOutcome())
}

func TestNoShowFailsBeforeStart(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	booking := server.CreateConfirmedBooking(customer, salon.Service, server.GetLocalInstant(salon, 0, 14, 0))

	response := server.SignIn(salon.Staff).PostAction("/staff/bookings/%s/no-show", booking.ID)

	assert.Equal(t, "booking_status_conflict", response.GetOutcome())
}

func TestNoShowAwardsNoPoints(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	booking := server.CreateConfirmedBooking(customer, salon.Service, server.GetLocalInstant(salon, 0, 14, 0))
	server.Clock.Set(booking.StartAt)

	noShow := Decode[openapi.StaffBooking](server.SignIn(salon.Staff).PostAction("/staff/bookings/%s/no-show", booking.ID))

	require.Equal(t, openapi.BookingStatusNoShow, noShow.Status)
	assert.Zero(t, server.GetPointsBalance(customer))
}

func TestStaffCancellationShowsReasonToCustomer(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	booking := server.CreateConfirmedBooking(customer, salon.Service, server.GetLocalInstant(salon, 1, 10, 0))

	server.SignIn(salon.Staff).Post("/staff/bookings/"+booking.ID.String()+"/cancel", Body{"reason": "Power cut"}).RequireSuccess()

	assert.Equal(t, "Power cut", Decode[openapi.Booking](server.SignIn(customer).Get("/bookings/%s", booking.ID)).CancelReason)
}

func TestGuestBookingNeedsNoLeadTime(t *testing.T) {
	server, salon, _ := StartWithSalon(t)
	server.Clock.Advance(5 * time.Minute)

	booking := Decode[openapi.StaffBooking](server.SignIn(salon.Staff).
		Post("/staff/bookings", Body{"serviceId": salon.Service.ID, "startAt": StartTime, "guestName": "Jo"}))

	assert.Equal(t, openapi.BookingStatusConfirmed, booking.Status)
}

func TestGuestBookingOccupiesCapacity(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	startAt := server.GetLocalInstant(salon, 1, 10, 0)

	server.SignIn(salon.Staff).Post("/staff/bookings", Body{"serviceId": salon.Service.ID, "startAt": startAt, "guestName": "Jo"}).RequireSuccess()

	assert.Equal(t, "slot_taken", postBooking(server, customer, salon.Service, startAt).GetOutcome())
}

func TestStaffBookingCountsApprovedVisitsAtOwnSalon(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.CreateApprovedVisit(customer, salon, 4200)
	server.CreateApprovedVisit(customer, server.CreateSalon(), 4200)
	booking := server.CreateBooking(customer, salon.Service, server.GetLocalInstant(salon, 1, 10, 0))

	staffBooking := Decode[openapi.StaffBooking](server.SignIn(salon.Staff).Get("/staff/bookings/%s", booking.ID))

	assert.Equal(t, 1, staffBooking.VisitCount)
}

func TestScheduleTotalsCoverOnlyTheLocalDate(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.CreateConfirmedBooking(customer, salon.Service, server.GetLocalInstant(salon, 0, 18, 0))
	server.CreateConfirmedBooking(customer, salon.Service, server.GetLocalInstant(salon, 1, 10, 0))
	server.RunAt(server.GetLocalInstant(salon, 0, 23, 0), func() { server.CreateApprovedVisit(customer, salon, 4200) })
	server.RunAt(server.GetLocalInstant(salon, 1, 10, 0), func() { server.CreateApprovedVisit(customer, salon, 9900) })

	schedule := Decode[openapi.Schedule](server.SignIn(salon.Staff).Get("/staff/schedule?date=2027-06-07"))

	assert.Equal(t, []int{1, 1, 4200}, []int{schedule.BookingCount, schedule.CheckinCount, schedule.RevenueCents})
}

func TestListRequestsCoversAllDatesSoonestFirst(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	laterRequest := server.CreateBooking(customer, salon.Service, server.GetLocalInstant(salon, 40, 10, 0))
	earlierRequest := server.CreateBooking(customer, salon.Service, server.GetLocalInstant(salon, 1, 10, 0))
	server.CreateConfirmedBooking(customer, salon.Service, server.GetLocalInstant(salon, 2, 10, 0))

	assert.Equal(t, []uuid.UUID{earlierRequest.ID, laterRequest.ID}, server.SignIn(salon.Staff).ListAllIDs("/staff/booking-requests"))
}

func TestListConflictsIncludesBookingOnNewClosedDate(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	affected := server.CreateConfirmedBooking(customer, salon.Service, server.GetLocalInstant(salon, 1, 10, 0))
	server.CreateConfirmedBooking(customer, salon.Service, server.GetLocalInstant(salon, 2, 10, 0))

	createClosure(server, salon, "2027-06-08", "2027-06-08")

	assert.Equal(t, []uuid.UUID{affected.ID}, server.SignIn(salon.Staff).ListAllIDs("/staff/booking-conflicts"))
}

func TestListConflictsIncludesBookingOutsideNewHours(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	affected := server.CreateConfirmedBooking(customer, salon.Service, server.GetLocalInstant(salon, 1, 16, 30))

	server.SignIn(salon.Staff).Patch("/staff/salon", Body{"hours": fixture.BuildDailyHours(9, 17)}).RequireSuccess()

	assert.Equal(t, []uuid.UUID{affected.ID}, server.SignIn(salon.Staff).ListAllIDs("/staff/booking-conflicts"))
}

func TestListConflictsIncludesBookingsAboveNewCapacity(t *testing.T) {
	server, salon, customer := StartWithSalon(t, fixture.WithCapacity(2))
	first := server.CreateBooking(customer, salon.Service, server.GetLocalInstant(salon, 1, 10, 0))
	second := server.CreateBooking(server.CreateCustomer(), salon.Service, server.GetLocalInstant(salon, 1, 10, 30))

	server.SignIn(salon.Staff).Patch("/staff/salon", Body{"slotCapacity": 1}).RequireSuccess()

	assert.Equal(t, []uuid.UUID{first.ID, second.ID}, server.SignIn(salon.Staff).ListAllIDs("/staff/booking-conflicts"))
}
