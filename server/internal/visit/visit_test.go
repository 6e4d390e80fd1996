package visit_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tenfold/dev/fixture"
	. "tenfold/dev/testserver"
	"tenfold/internal/booking"
	"tenfold/internal/model"
	"tenfold/internal/openapi"
)

func postVisit(server *Server, customer *model.User, code string) *Response {
	return server.SignIn(customer).Post("/visits", Body{"code": code})
}

func getCheckinCode(server *Server, salon *fixture.Salon) string {
	return Decode[openapi.CheckinCode](server.SignIn(salon.Staff).Get("/staff/checkin-code")).Code
}

func TestCheckinCodeRotatesAfterSixtySeconds(t *testing.T) {
	server, salon, _ := StartWithSalon(t)
	firstCode := getCheckinCode(server, salon)

	server.Clock.Advance(59 * time.Second)
	codeAt59Seconds := getCheckinCode(server, salon)
	server.Clock.Advance(time.Second)
	codeAt60Seconds := getCheckinCode(server, salon)

	assert.Equal(t, firstCode, codeAt59Seconds)
	assert.NotEqual(t, firstCode, codeAt60Seconds)
}

func TestCheckInAcceptsCodeForNinetySeconds(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	code := getCheckinCode(server, salon)
	server.Clock.Advance(90 * time.Second)

	assert.Equal(t, openapi.VisitStatusPending, Decode[openapi.Visit](postVisit(server, customer, code)).Status)
}

func TestCheckInRefusesExpiredCode(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	code := getCheckinCode(server, salon)
	server.Clock.Advance(91 * time.Second)
	server.RunJobs()

	assert.Equal(t, "Code expired, ask staff to refresh", postVisit(server, customer, code).GetError().Message)
}

func TestCheckInCreatesOneVisitPerDayUnderConcurrency(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	code := getCheckinCode(server, salon)

	outcomes := CountConcurrentOutcomes(50, func(int) *Response { return postVisit(server, customer, code) })

	assert.Equal(t, map[string]int{Success: 1, "already_checked_in": 49}, outcomes)
}

func TestCheckInRefusesSecondVisitAfterUTCMidnight(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.CheckIn(customer, salon)
	server.Clock.Set(server.GetLocalInstant(salon, 0, 23, 59))

	assert.Equal(t, "Already checked in today", postVisit(server, customer, getCheckinCode(server, salon)).GetError().Message)
}

func TestCheckInAcceptsSecondVisitAfterLocalMidnight(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.CheckIn(customer, salon)
	server.Clock.Set(server.GetLocalInstant(salon, 1, 0, 0))

	assert.Equal(t, Success, postVisit(server, customer, getCheckinCode(server, salon)).GetOutcome())
}

func TestCheckInIsRateLimitedAfterTenWrongCodes(t *testing.T) {
	server, _, customer := StartWithSalon(t)

	outcomes := CountConcurrentOutcomes(50, func(int) *Response { return postVisit(server, customer, "000000") })

	assert.Equal(t, map[string]int{"checkin_code_invalid": 10, "rate_limited": 40}, outcomes)
}

func TestStaffVisitPrefillsFromSameDayBooking(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	voucher, claim := server.CreateVoucher(customer, salon, 1000), server.ClaimOffer(customer, server.CreateOffer(salon))
	bookingID := server.RequestBooking(customer, booking.Request{
		ServiceID: salon.Service.ID, StartAt: server.GetLocalInstant(salon, 0, 14, 0), VoucherID: &voucher.ID, OfferClaimID: &claim.ID,
	}).ID

	visit := Decode[openapi.StaffVisit](server.SignIn(salon.Staff).Get("/staff/visits/%s", server.CheckIn(customer, salon).ID))

	expected := &openapi.VisitBooking{ID: bookingID, ServiceName: "Gel manicure", PriceCents: 4200, VoucherCode: &voucher.Code, OfferClaimID: &claim.ID}
	assert.Equal(t, expected, visit.Booking)
}

func TestStaffVisitOmitsVoucherOfDeclinedBooking(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	request := server.RequestBooking(customer, booking.Request{
		ServiceID: salon.Service.ID, StartAt: server.GetLocalInstant(salon, 0, 14, 0), VoucherID: &server.CreateVoucher(customer, salon, 500).ID,
	})
	visitID := server.CheckIn(customer, salon).ID

	server.DecideBooking(request, model.BookingDeclined)

	assert.Nil(t, Decode[openapi.StaffVisit](server.SignIn(salon.Staff).Get("/staff/visits/%s", visitID)).Booking.VoucherCode)
}

func TestCheckInLinksToNearestOfTwoSameDayBookings(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.CreateConfirmedBooking(customer, salon.Service, server.GetLocalInstant(salon, 0, 10, 0))
	afternoonBooking := server.CreateConfirmedBooking(customer, salon.Service, server.GetLocalInstant(salon, 0, 15, 0))
	server.Clock.Set(server.GetLocalInstant(salon, 0, 14, 55))

	assert.Equal(t, &afternoonBooking.ID, server.CheckIn(customer, salon).BookingID)
}

func TestApprovalCompletesLinkedBooking(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	bookingID := server.CreateConfirmedBooking(customer, salon.Service, server.GetLocalInstant(salon, 0, 14, 0)).ID

	server.CreateApprovedVisit(customer, salon, 4200)

	assert.Equal(t, model.BookingCompleted, Reload[model.Booking](server, bookingID).Status)
}

func TestRejectVisitRemovesItFromQueue(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	rejectedVisit, waitingVisit := server.CheckIn(customer, salon), server.CheckIn(server.CreateCustomer(), salon)

	server.SignIn(salon.Staff).PostAction("/staff/visits/%s/reject", rejectedVisit.ID).RequireSuccess()

	assert.Equal(t, []uuid.UUID{waitingVisit.ID}, server.SignIn(salon.Staff).ListAllIDs("/staff/visits"))
}

func TestRejectVisitFailsAfterApproval(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	visitID := server.CreateApprovedVisit(customer, salon, 4200).VisitID

	assert.Equal(t, "visit_already_decided", server.SignIn(salon.Staff).PostAction("/staff/visits/%s/reject", visitID).GetOutcome())
}

func TestJobRejectsVisitAfter24Hours(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	visit := server.CheckIn(customer, salon)
	server.Clock.Advance(Day)

	server.RunJobs()

	assert.Equal(t, model.VisitRejected, Reload[model.Visit](server, visit.ID).Status)
}
