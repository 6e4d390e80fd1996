package booking_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"tenfold/dev/fixture"
	. "tenfold/dev/testserver"
	"tenfold/internal/model"
	"tenfold/internal/openapi"
)

func listSlots(server *Server, salon *fixture.Salon, service *model.Service, date string) []openapi.Slot {
	response := server.SignIn(server.CreateCustomer()).Get("/salons/%s/slots?serviceId=%s&date=%s", salon.ID, service.ID, date)
	return Decode[openapi.SlotList](response).Items
}

func TestListSlotsFollowsDaylightSavingTime(t *testing.T) {
	server := Start(t)
	server.Clock.Set(time.Date(2027, time.November, 1, 0, 0, 0, 0, time.UTC))
	testCases := []struct{ timezone, date, expectedFirstStart string }{
		{"America/New_York", "2027-11-06", "13:00"},
		{"America/New_York", "2027-11-08", "14:00"},
		{"America/Phoenix", "2027-11-06", "16:00"},
		{"America/Phoenix", "2027-11-08", "16:00"},
	}
	for _, testCase := range testCases {
		salon := server.CreateSalon(server.WithTimezone(testCase.timezone))

		slots := listSlots(server, salon, salon.Service, testCase.date)

		assert.Equal(t, testCase.expectedFirstStart, slots[0].StartAt.Format("15:04"), testCase)
	}
}

func TestListSlotsUsesWallClockHoursOnTransitionDay(t *testing.T) {
	server := Start(t)
	server.Clock.Set(time.Date(2027, time.March, 1, 0, 0, 0, 0, time.UTC))
	salon := server.CreateSalon(server.WithTimezone("America/New_York"), fixture.WithDailyHours(13, 18))

	slots := listSlots(server, salon, salon.Service, "2027-03-14")

	assert.Equal(t, "17:00", slots[0].StartAt.Format("15:04"))
	assert.Equal(t, "21:00", slots[len(slots)-1].StartAt.Format("15:04"))
}

func TestListSlotsEndsWithLastSlotThatFitsBeforeClosing(t *testing.T) {
	server := Start(t)
	salon := server.CreateSalon(fixture.WithDailyHours(9, 17))

	slots := listSlots(server, salon, createService(server, salon, 45), "2027-06-08")

	require.Len(t, slots, 30)
	assert.Equal(t, "16:15", slots[29].LocalStart.Time)
}

func TestListSlotsStartsOneHourFromNow(t *testing.T) {
	server, salon, _ := StartWithSalon(t)
	server.Clock.Set(server.GetLocalInstant(salon, 0, 10, 1))

	slots := listSlots(server, salon, salon.Service, "2027-06-07")

	assert.Equal(t, "11:15", slots[0].LocalStart.Time)
}

func TestListSlotsIsEmptyOnClosedDate(t *testing.T) {
	server, salon, _ := StartWithSalon(t, fixture.WithCapacity(6))
	createClosure(server, salon, "2027-06-24", "2027-06-26")

	assert.Empty(t, listSlots(server, salon, salon.Service, "2027-06-25"))
}

func TestListSlotsForRescheduleIncludesOwnSlot(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	booking := server.CreateBooking(customer, salon.Service, server.GetLocalInstant(salon, 1, 9, 0))

	slots := Decode[openapi.SlotList](server.SignIn(customer).
		Get("/salons/%s/slots?serviceId=%s&date=2027-06-08&rescheduleBookingId=%s", salon.ID, salon.Service.ID, booking.ID))

	assert.Equal(t, "09:00", slots.Items[0].LocalStart.Time)
}

func TestListStaffSlotsStartsAtCurrentGridSlot(t *testing.T) {
	server, salon, _ := StartWithSalon(t)
	server.Clock.Set(server.GetLocalInstant(salon, 0, 10, 7))

	slots := Decode[openapi.SlotList](server.SignIn(salon.Staff).Get("/staff/slots?serviceId=%s&date=2027-06-07", salon.Service.ID))

	assert.Equal(t, "10:00", slots.Items[0].LocalStart.Time)
}

func TestListAvailabilityDistinguishesFullClosedAndFreeDates(t *testing.T) {
	server, salon, customer := StartWithSalon(t, fixture.WithDailyHours(12, 13))
	server.CreateBooking(customer, salon.Service, server.GetLocalInstant(salon, 0, 12, 0))
	createClosure(server, salon, "2027-06-08", "2027-06-08")

	days := Decode[openapi.DayAvailabilityList](server.SignIn(customer).Get("/salons/%s/availability?serviceId=%s", salon.ID, salon.Service.ID)).Items

	today := salon.GetLocalDate(StartTime)
	assert.Equal(t, []openapi.DayAvailability{
		{Date: today, IsOpen: true, SlotCount: 0},
		{Date: today.AddDays(1), IsOpen: false, SlotCount: 0},
		{Date: today.AddDays(2), IsOpen: true, SlotCount: 1},
	}, days[:3])
}

func TestSlotIsBookableExactlyWhenListed(t *testing.T) {
	server := Start(t)
	CheckProperty(t, func(t *rapid.T) {
		salon := server.CreateSalon(
			fixture.WithCapacity(rapid.IntRange(1, 3).Draw(t, "capacity")),
			fixture.WithDailyHours(rapid.IntRange(9, 10).Draw(t, "openHour"), rapid.IntRange(11, 13).Draw(t, "closeHour")),
		)
		for range 8 {
			service := createService(server, salon, rapid.IntRange(10, 120).Draw(t, "durationMin"))
			minute := 15*rapid.IntRange(0, 16).Draw(t, "gridIndex") + rapid.SampledFrom([]int{0, 0, 0, 5}).Draw(t, "gridOffsetMin")
			startAt := server.GetLocalInstant(salon, 0, 9, minute)
			isListed := slices.ContainsFunc(listSlots(server, salon, service, "2027-06-07"), func(slot openapi.Slot) bool {
				return slot.StartAt.Equal(startAt)
			})

			outcome := postBooking(server, server.CreateCustomer(), service, startAt).GetOutcome()

			require.Equal(t, isListed, outcome == Success, outcome)
		}
	})
}
