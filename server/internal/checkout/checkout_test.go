package checkout_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenfold/dev/fixture"
	. "tenfold/dev/testserver"
	"tenfold/internal/model"
	"tenfold/internal/openapi"
)

func postCheckout(server *Server, salon *fixture.Salon, body Body) *Response {
	return server.SignIn(salon.Staff).Post("/staff/checkouts", body)
}

// buildFullCheckoutBody returns an $80 bill with a visit, a 20% offer, a $10 voucher and a $50 gift card.
func buildFullCheckoutBody(server *Server, salon *fixture.Salon, customer *model.User) Body {
	return Body{
		"billCents":    8000,
		"visitId":      server.CheckIn(customer, salon).ID,
		"offerClaimId": server.ClaimOffer(customer, server.CreateOffer(salon)).ID,
		"voucherCode":  server.CreateVoucher(customer, salon, 1000).Code,
		"giftCardCode": server.CreateGiftCard(customer, salon, 5000).Code,
	}
}

func TestCheckoutAppliesOfferThenVoucherThenGiftCard(t *testing.T) {
	server, salon, customer := StartWithSalon(t)

	checkout := Decode[openapi.Checkout](postCheckout(server, salon, buildFullCheckoutBody(server, salon, customer)))

	assert.Equal(t, []int{1600, 1000, 5000, 400}, []int{checkout.OfferCents, checkout.VoucherCents, checkout.GiftCardCents, checkout.DueCents})
}

func TestCheckoutAwardsPointsIncludingGiftCardPart(t *testing.T) {
	server, salon, customer := StartWithSalon(t)

	postCheckout(server, salon, buildFullCheckoutBody(server, salon, customer)).RequireSuccess()

	assert.Equal(t, 540, server.GetPointsBalance(customer))
}

func TestPreviewConsumesNothing(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	body := buildFullCheckoutBody(server, salon, customer)

	preview := Decode[openapi.CheckoutPreview](server.SignIn(salon.Staff).Post("/staff/checkouts/preview", body))

	assert.Equal(t, preview, Decode[openapi.CheckoutPreview](postCheckout(server, salon, body)))
}

func TestCheckoutLeavesNoRemainderOfLargerVoucher(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	voucher := server.CreateVoucher(customer, salon, 1000)

	totals := Decode[openapi.CheckoutPreview](postCheckout(server, salon,
		Body{"billCents": 800, "visitId": server.CheckIn(customer, salon).ID, "voucherCode": voucher.Code}))

	assert.Equal(t, openapi.CheckoutPreview{BillCents: 800, VoucherCents: 800, DueCents: 0, PointsAwarded: 50}, totals)
	assert.Equal(t, model.VoucherUsed, Reload[model.Voucher](server, voucher.ID).Status)
}

func TestCheckoutDoesNotConsumeVoucherThatDeductsNothing(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	voucher := server.CreateVoucher(customer, salon, 1000)

	postCheckout(server, salon, Body{"billCents": 0, "visitId": server.CheckIn(customer, salon).ID, "voucherCode": voucher.Code}).RequireSuccess()

	assert.Equal(t, model.VoucherActive, Reload[model.Voucher](server, voucher.ID).Status)
}

func TestCheckoutWithAnotherSalonsGiftCardLeavesVoucherActive(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	voucher, card := server.CreateVoucher(customer, salon, 500), server.CreateGiftCard(customer, server.CreateSalon(), 5000)

	response := postCheckout(server, salon, Body{"billCents": 4200, "voucherCode": voucher.Code, "giftCardCode": card.Code})

	require.Equal(t, "gift_card_wrong_salon", response.GetOutcome())
	assert.Equal(t, model.VoucherActive, Reload[model.Voucher](server, voucher.ID).Status)
}

func TestCheckoutApprovesVisitOnceUnderConcurrency(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	body := Body{"billCents": 4200, "visitId": server.CheckIn(customer, salon).ID}

	outcomes := CountConcurrentOutcomes(50, func(int) *Response { return postCheckout(server, salon, body) })

	assert.Equal(t, map[string]int{Success: 1, "visit_already_decided": 49}, outcomes)
	assert.Equal(t, 1, CountRows[model.PointsEntry](server))
	assert.Equal(t, 420, server.GetPointsBalance(customer))
}

func TestCheckoutUsesVoucherOnceUnderConcurrency(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	body := Body{"billCents": 4200, "voucherCode": server.CreateVoucher(customer, salon, 500).Code}

	outcomes := CountConcurrentOutcomes(50, func(int) *Response { return postCheckout(server, server.CreateSalon(), body) })

	assert.Equal(t, map[string]int{Success: 1, "already_used": 49}, outcomes)
}

func TestCheckoutNeverOverdrawsGiftCardUnderConcurrency(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	body := Body{"billCents": 4000, "giftCardCode": server.CreateGiftCard(customer, salon, 5000).Code}

	outcomes := CountConcurrentOutcomes(50, func(int) *Response { return postCheckout(server, salon, body) })

	require.Equal(t, map[string]int{Success: 2, "gift_card_depleted": 48}, outcomes)
	checkouts := Decode[openapi.CheckoutList](server.SignIn(salon.Staff).Get("/staff/checkouts")).Items
	assert.ElementsMatch(t, []int{0, 3000}, []int{checkouts[0].DueCents, checkouts[1].DueCents})
}

func TestCheckoutWithoutVisitAwardsNoPoints(t *testing.T) {
	server, salon, customer := StartWithSalon(t)

	postCheckout(server, salon, Body{"billCents": 4200, "giftCardCode": server.CreateGiftCard(customer, salon, 5000).Code}).RequireSuccess()

	assert.Zero(t, CountRows[model.PointsEntry](server))
}

func TestCheckoutRefusesOwnVisit(t *testing.T) {
	server, salon, _ := StartWithSalon(t)

	response := postCheckout(server, salon, Body{"billCents": 4200, "visitId": server.CheckIn(salon.Staff, salon).ID})

	assert.Equal(t, "own_visit", response.GetOutcome())
}

func TestCheckoutRefusesBillAboveTwoThousandDollars(t *testing.T) {
	server, salon, _ := StartWithSalon(t)

	assert.Equal(t, "bill_too_large", postCheckout(server, salon, Body{"billCents": 200_001}).GetOutcome())
}

func TestPreviewRequiresConfirmationAboveThreeHundredDollars(t *testing.T) {
	server, salon, _ := StartWithSalon(t)

	for billCents, expected := range map[int]bool{30_000: false, 30_001: true} {
		preview := Decode[openapi.CheckoutPreview](server.SignIn(salon.Staff).Post("/staff/checkouts/preview", Body{"billCents": billCents}))

		assert.Equal(t, expected, preview.RequiresConfirmation, "billCents=%d", billCents)
	}
}

func TestCheckoutRefusesExpiredVisitBeforeJobRuns(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	visit := server.CheckIn(customer, salon)
	server.Clock.Advance(Day)

	assert.Equal(t, "visit_already_decided", postCheckout(server, salon, Body{"billCents": 4200, "visitId": visit.ID}).GetOutcome())
}
