package checkout_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tenfold/dev/fixture"
	. "tenfold/dev/testserver"
	"tenfold/internal/booking"
	"tenfold/internal/codes"
	"tenfold/internal/model"
	"tenfold/internal/openapi"
)

func lookUpCode(server *Server, salon *fixture.Salon, code string) *Response {
	return server.SignIn(salon.Staff).Post("/staff/code-lookups", Body{"code": code})
}

func createReservedVoucher(server *Server, salon *fixture.Salon, customer *model.User, dayOffset int) *model.Voucher {
	voucher := server.CreateVoucher(customer, salon, 500)
	server.RequestBooking(customer, booking.Request{
		ServiceID: salon.Service.ID, StartAt: server.GetLocalInstant(salon, dayOffset, 14, 0), VoucherID: &voucher.ID,
	})
	return voucher
}

func TestLookUpCodeIdentifiesVoucherTypedInLowerCaseWithDash(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	voucher := server.CreateVoucher(customer, salon, 1000)

	lookup := Decode[openapi.CodeLookup](lookUpCode(server, salon, strings.ToLower(codes.Format(voucher.Code))))

	assert.Equal(t, openapi.CodeLookup{Kind: "voucher", Code: voucher.Code, ValueCents: 1000}, lookup)
}

func TestLookUpCodeIdentifiesGiftCard(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	card := server.CreateGiftCard(customer, salon, 5000)

	lookup := Decode[openapi.CodeLookup](lookUpCode(server, salon, card.Code))

	assert.Equal(t, openapi.CodeLookup{Kind: "gift_card", Code: card.Code, ValueCents: 5000}, lookup)
}

func TestLookUpCodeRefusesExpiredVoucherBeforeJobRuns(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	voucher := server.CreateVoucher(customer, salon, 500)
	server.Clock.Advance(90 * Day)

	assert.Equal(t, "voucher_expired", lookUpCode(server, salon, voucher.Code).GetOutcome())
}

func TestLookUpCodeRefusesVoucherReservedForAnotherDay(t *testing.T) {
	server, salon, customer := StartWithSalon(t)

	assert.Equal(t, "already_reserved", lookUpCode(server, salon, createReservedVoucher(server, salon, customer, 1).Code).GetOutcome())
}

func TestLookUpCodeAcceptsVoucherReservedAtThisSalonToday(t *testing.T) {
	server, salon, customer := StartWithSalon(t)

	assert.Equal(t, Success, lookUpCode(server, salon, createReservedVoucher(server, salon, customer, 0).Code).GetOutcome())
}

func TestLookUpCodeIsRateLimitedAfterTwentyUnknownCodes(t *testing.T) {
	server, salon, _ := StartWithSalon(t)

	outcomes := CountConcurrentOutcomes(50, func(int) *Response { return lookUpCode(server, salon, "AAAA-AAAA") })

	assert.Equal(t, map[string]int{"code_not_found": 20, "rate_limited": 30}, outcomes)
}
