package booking_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tenfold/dev/fixture"
	. "tenfold/dev/testserver"
	"tenfold/internal/model"
	"tenfold/internal/openapi"
)

func TestCreateBookingStartsAsRequested(t *testing.T) {
	server, salon, customer := StartWithSalon(t)

	booking := Decode[openapi.Booking](postBooking(server, customer, salon.Service, server.GetLocalInstant(salon, 1, 10, 0)))

	assert.Equal(t, openapi.BookingStatusRequested, booking.Status)
}

func TestCreateBookingStartsAsConfirmedWithAutoConfirm(t *testing.T) {
	server, salon, customer := StartWithSalon(t, func(row *model.Salon) { row.AutoConfirm = true })

	booking := Decode[openapi.Booking](postBooking(server, customer, salon.Service, server.GetLocalInstant(salon, 1, 10, 0)))

	assert.Equal(t, openapi.BookingStatusConfirmed, booking.Status)
}

func TestCreateBookingReturnsSalonLocalTimeForAnotherZonesOffset(t *testing.T) {
	server := Start(t)
	salon := server.CreateSalon(server.WithTimezone("America/Los_Angeles"))

	booking := Decode[openapi.Booking](server.SignIn(server.CreateCustomer()).
		Post("/bookings", Body{"serviceId": salon.Service.ID, "startAt": "2027-06-12T17:00:00-04:00"}))

	assert.Equal(t, "2027-06-12T21:00:00Z", booking.StartAt.Format(time.RFC3339))
	assert.Equal(t, "14:00 PDT", booking.LocalStart.Time+" "+booking.LocalStart.Zone)
}

func TestCreateBookingNeverExceedsCapacityUnderConcurrency(t *testing.T) {
	server, salon, _ := StartWithSalon(t, fixture.WithCapacity(3))

	outcomes := CountConcurrentOutcomes(50, func(int) *Response {
		return postBooking(server, server.CreateCustomer(), salon.Service, server.GetLocalInstant(salon, 1, 10, 0))
	})

	assert.Equal(t, map[string]int{Success: 3, "slot_taken": 47}, outcomes)
}

func TestCreateBookingSharesCapacityAcrossServices(t *testing.T) {
	server, salon, customer := StartWithSalon(t, fixture.WithCapacity(2))
	startAt := server.GetLocalInstant(salon, 1, 10, 0)
	server.CreateBooking(server.CreateCustomer(), salon.Service, startAt)
	server.CreateBooking(server.CreateCustomer(), salon.Service, startAt)

	response := postBooking(server, customer, createService(server, salon, 60), startAt)

	assert.Equal(t, "Slot taken", response.GetError().Message)
}

func TestCreateBookingMeasuresPeakOccupancyInsteadOfOverlapCount(t *testing.T) {
	server, salon, _ := StartWithSalon(t, fixture.WithCapacity(2))
	halfHourService := createService(server, salon, 30)
	server.CreateBooking(server.CreateCustomer(), halfHourService, server.GetLocalInstant(salon, 1, 10, 0))
	server.CreateBooking(server.CreateCustomer(), halfHourService, server.GetLocalInstant(salon, 1, 10, 30))

	responseAtPeakOne := postBooking(server, server.CreateCustomer(), salon.Service, server.GetLocalInstant(salon, 1, 10, 0))
	responseAtPeakTwo := postBooking(server, server.CreateCustomer(), halfHourService, server.GetLocalInstant(salon, 1, 10, 15))

	assert.Equal(t, Success, responseAtPeakOne.GetOutcome())
	assert.Equal(t, "slot_taken", responseAtPeakTwo.GetOutcome())
}

func TestCreateBookingCountsBookingCheckedOutEarly(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.CreateConfirmedBooking(customer, createService(server, salon, 90), server.GetLocalInstant(salon, 0, 14, 0))
	server.Clock.Set(server.GetLocalInstant(salon, 0, 12, 30))
	server.CreateApprovedVisit(customer, salon, 4800)

	response := postBooking(server, server.CreateCustomer(), salon.Service, server.GetLocalInstant(salon, 0, 14, 30))

	assert.Equal(t, "slot_taken", response.GetOutcome())
}

func TestCreateBookingRefusesUnlistedStart(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	createClosure(server, salon, "2027-06-09", "2027-06-11")
	startsByCause := map[string]time.Time{
		"ends after closing": server.GetLocalInstant(salon, 1, 18, 15),
		"off the grid":       server.GetLocalInstant(salon, 1, 10, 5),
		"within lead time":   server.GetLocalInstant(salon, 0, 9, 45),
		"beyond 60 days":     server.GetLocalInstant(salon, 60, 9, 15),
		"closed date":        server.GetLocalInstant(salon, 3, 10, 0),
	}
	for cause, startAt := range startsByCause {
		assert.Equal(t, "slot_unavailable", postBooking(server, customer, salon.Service, startAt).GetOutcome(), cause)
	}
}

func TestCreateBookingRefusesInactiveSalon(t *testing.T) {
	server, salon, customer := StartWithSalon(t, func(row *model.Salon) { row.Active = false })

	response := postBooking(server, customer, salon.Service, server.GetLocalInstant(salon, 1, 10, 0))

	assert.Equal(t, "slot_unavailable", response.GetOutcome())
}

func TestCreateBookingRefusesConcurrentOverlapsAcrossSalons(t *testing.T) {
	server := Start(t)
	customer := server.CreateCustomer()

	outcomes := CountConcurrentOutcomes(10, func(int) *Response {
		salon := server.CreateSalon()
		return postBooking(server, customer, salon.Service, server.GetLocalInstant(salon, 1, 10, 0))
	})

	assert.Equal(t, map[string]int{Success: 1, "booking_overlap": 9}, outcomes)
}

func TestCreateBookingRefusesFourthOpenRequest(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	for dayOffset := 1; dayOffset <= 3; dayOffset++ {
		server.CreateBooking(customer, salon.Service, server.GetLocalInstant(salon, dayOffset, 10, 0))
	}

	response := postBooking(server, customer, salon.Service, server.GetLocalInstant(salon, 4, 10, 0))

	assert.Equal(t, "open_request_limit", response.GetOutcome())
}

func TestBookingKeepsTermsAfterServiceUpdate(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	bookingID := server.CreateBooking(customer, salon.Service, server.GetLocalInstant(salon, 1, 10, 0)).ID
	expected := Decode[openapi.Booking](server.SignIn(customer).Get("/bookings/%s", bookingID))

	server.SignIn(salon.Staff).
		Put("/staff/services/"+salon.Service.ID.String(), Body{"name": "Deluxe gel", "durationMin": 90, "priceCents": 6000}).RequireSuccess()

	assert.Equal(t, expected, Decode[openapi.Booking](server.SignIn(customer).Get("/bookings/%s", bookingID)))
}

func TestListBookingsMovesBookingToPastAtItsEnd(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	endedBooking := server.CreateConfirmedBooking(customer, salon.Service, server.GetLocalInstant(salon, 1, 10, 0))
	futureBooking := server.CreateConfirmedBooking(customer, salon.Service, server.GetLocalInstant(salon, 2, 10, 0))

	server.Clock.Set(endedBooking.EndAt)

	assert.Equal(t, []uuid.UUID{futureBooking.ID}, server.SignIn(customer).ListAllIDs("/bookings?period=upcoming"))
	assert.Equal(t, []uuid.UUID{endedBooking.ID}, server.SignIn(customer).ListAllIDs("/bookings?period=past"))
}
