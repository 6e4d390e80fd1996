package checkout_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tenfold/dev/fixture"
	. "tenfold/dev/testserver"
	"tenfold/internal/booking"
	"tenfold/internal/openapi"
)

func voidCheckout(server *Server, salon *fixture.Salon, checkoutID uuid.UUID) *Response {
	return server.SignIn(salon.Staff).PostAction("/staff/checkouts/%s/void", checkoutID)
}

func TestVoidAllowsIdenticalCheckoutAgain(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	body := buildFullCheckoutBody(server, salon, customer)
	firstResponse := postCheckout(server, salon, body)

	voidCheckout(server, salon, Decode[openapi.Checkout](firstResponse).ID).RequireSuccess()

	assert.Equal(t, Decode[openapi.CheckoutPreview](firstResponse), Decode[openapi.CheckoutPreview](postCheckout(server, salon, body)))
}

func TestVoidReversesPointsOnceUnderConcurrency(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.GrantPoints(customer, salon, 1000)
	checkoutID := server.CreateApprovedVisit(customer, salon, 4200).ID

	CountConcurrentOutcomes(50, func(int) *Response { return voidCheckout(server, salon, checkoutID) })

	assert.Equal(t, 1000, server.GetPointsBalance(customer))
}

func TestVoidRecoversPointsFromNewestVouchersOnly(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	olderVoucher := server.CreateVoucher(customer, salon, 500)
	checkoutID := server.CreateApprovedVisit(customer, salon, 5000).ID
	server.RedeemPoints(customer, 500)

	voidCheckout(server, salon, checkoutID).RequireSuccess()

	assert.Equal(t, []uuid.UUID{olderVoucher.ID}, server.SignIn(customer).ListAllIDs("/vouchers"))
}

func TestVoidRemovesRecoveredVoucherFromBooking(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	checkoutID := server.CreateApprovedVisit(customer, salon, 5000).ID
	bookingID := server.RequestBooking(customer, booking.Request{
		ServiceID: salon.Service.ID, StartAt: server.GetLocalInstant(salon, 3, 10, 0), VoucherID: &server.RedeemPoints(customer, 500).ID,
	}).ID

	voidCheckout(server, salon, checkoutID).RequireSuccess()

	assert.Equal(t, 4200, Decode[openapi.Booking](server.SignIn(customer).Get("/bookings/%s", bookingID)).Price.DueCents)
}

func TestRepeatedVoidAndReentryNeverAwardsSpentPointsAgain(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	firstCheckout := server.CreateApprovedVisit(customer, salon, 5000)
	postCheckout(server, salon, Body{"billCents": 2500, "voucherCode": server.RedeemPoints(customer, 500).Code}).RequireSuccess()

	checkoutID := firstCheckout.ID
	for range 2 {
		voidCheckout(server, salon, checkoutID).RequireSuccess()
		checkoutID = Decode[openapi.Checkout](postCheckout(server, salon, Body{"billCents": 5000, "visitId": firstCheckout.VisitID})).ID

		assert.Zero(t, server.GetPointsBalance(customer))
	}
}

func TestVoidOnSeventhDayReopensVisit(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	checkout := server.CreateApprovedVisit(customer, salon, 4200)
	server.Clock.Advance(7 * Day)

	voidCheckout(server, salon, checkout.ID).RequireSuccess()

	assert.Equal(t, []uuid.UUID{*checkout.VisitID}, server.SignIn(salon.Staff).ListAllIDs("/staff/visits"))
}

func TestVoidFailsAfterSevenDays(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	checkoutID := server.CreateApprovedVisit(customer, salon, 4200).ID
	server.Clock.Advance(7*Day + time.Second)

	assert.Equal(t, "void_deadline_passed", voidCheckout(server, salon, checkoutID).GetOutcome())
}
