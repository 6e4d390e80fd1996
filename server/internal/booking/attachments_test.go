package booking_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tenfold/dev/fixture"
	. "tenfold/dev/testserver"
	"tenfold/internal/model"
	"tenfold/internal/openapi"
)

func postBookingWithVoucher(server *Server, salon *fixture.Salon, customer *model.User, voucher *model.Voucher, dayOffset int) *Response {
	return server.SignIn(customer).Post("/bookings", Body{
		"serviceId": salon.Service.ID,
		"startAt":   server.GetLocalInstant(salon, dayOffset, 10, 0),
		"voucherId": voucher.ID,
	})
}

func TestPreviewPriceAppliesOfferBeforeVoucher(t *testing.T) {
	server, salon, customer := StartWithSalon(t)

	price := Decode[openapi.BookingPrice](server.SignIn(customer).Post("/bookings/preview", Body{
		"serviceId":    salon.Service.ID,
		"startAt":      server.GetLocalInstant(salon, 1, 10, 0),
		"voucherId":    server.CreateVoucher(customer, salon, 1000).ID,
		"offerClaimId": server.ClaimOffer(customer, server.CreateOffer(salon)).ID,
	}))

	assert.Equal(t, openapi.BookingPrice{PriceCents: 4200, OfferCents: 840, VoucherCents: 1000, DueCents: 2360, Points: 230}, price)
}

func TestCreateBookingRefusesReservedVoucher(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	voucher := server.CreateVoucher(customer, salon, 500)
	postBookingWithVoucher(server, salon, customer, voucher, 1).RequireSuccess()

	assert.Equal(t, "already_reserved", postBookingWithVoucher(server, salon, customer, voucher, 2).GetOutcome())
}

func TestCreateBookingRefusesVoucherThatExpiresFirst(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	voucher := server.CreateVoucher(customer, salon, 500)
	server.Clock.Advance(85 * Day)

	assert.Equal(t, "expires_before_booking", postBookingWithVoucher(server, salon, customer, voucher, 6).GetOutcome())
}

func TestCreateBookingRefusesOfferClaimOfAnotherSalon(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	claim := server.ClaimOffer(customer, server.CreateOffer(server.CreateSalon()))

	response := server.SignIn(customer).Post("/bookings",
		Body{"serviceId": salon.Service.ID, "startAt": server.GetLocalInstant(salon, 1, 10, 0), "offerClaimId": claim.ID})

	assert.Equal(t, "not_found", response.GetOutcome())
}

func TestDeclineReleasesVoucherUnchanged(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	voucher := server.CreateVoucher(customer, salon, 500)
	expected := Decode[openapi.Voucher](server.SignIn(customer).Get("/vouchers/%s", voucher.ID))
	booking := Decode[openapi.Booking](postBookingWithVoucher(server, salon, customer, voucher, 1))

	server.SignIn(salon.Staff).PostAction("/staff/bookings/%s/decline", booking.ID).RequireSuccess()

	assert.Equal(t, expected, Decode[openapi.Voucher](server.SignIn(customer).Get("/vouchers/%s", voucher.ID)))
}

func TestRescheduleRefusesDateAfterVoucherExpiry(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	voucher := server.CreateVoucher(customer, salon, 500)
	server.Clock.Advance(85 * Day)
	booking := Decode[openapi.Booking](postBookingWithVoucher(server, salon, customer, voucher, 1))

	response := postReschedule(server, customer, booking.ID, server.GetLocalInstant(salon, 6, 10, 0))

	assert.Equal(t, "expires_before_booking", response.GetOutcome())
}
