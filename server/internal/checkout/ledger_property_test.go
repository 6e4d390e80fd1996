package checkout_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	. "tenfold/dev/testserver"
	"tenfold/internal/backoffice"
	"tenfold/internal/openapi"
)

// requireNoInternalError also catches a negative balance, which violates a CHECK constraint.
func requireNoInternalError(t *rapid.T, response *Response) {
	require.NotEqual(t, "internal_error", response.GetOutcome())
}

func TestBalancesEqualLedgersAfterAnyActionSequence(t *testing.T) {
	server := Start(t)
	CheckProperty(t, func(t *rapid.T) {
		server.Clock.Set(StartTime)
		salon, customer := server.CreateSalon(), server.CreateCustomer()
		voucherCodes := []string{""}
		giftCardCodes := []string{"", server.CreateGiftCard(customer, salon, 10_000).Code}
		checkoutIDs := []uuid.UUID{uuid.Nil}

		t.Repeat(map[string]func(*rapid.T){
			"redeem": func(t *rapid.T) {
				response := server.SignIn(customer).Post("/vouchers", Body{"pointsCost": rapid.SampledFrom([]int{500, 1000}).Draw(t, "pointsCost")})
				requireNoInternalError(t, response)
				if response.GetOutcome() == Success {
					voucherCodes = append(voucherCodes, Decode[openapi.Voucher](response).Code)
				}
			},
			"checkout": func(t *rapid.T) {
				requireNoInternalError(t, server.SignIn(customer).Post("/visits", Body{"code": server.GetCheckinCode(salon)}))
				body := Body{
					"billCents":    rapid.IntRange(0, 150).Draw(t, "billDollars")*100 + 99,
					"voucherCode":  rapid.SampledFrom(voucherCodes).Draw(t, "voucherCode"),
					"giftCardCode": rapid.SampledFrom(giftCardCodes).Draw(t, "giftCardCode"),
				}
				if pendingVisitIDs := server.SignIn(customer).ListAllIDs("/visits"); len(pendingVisitIDs) > 0 {
					body["visitId"] = pendingVisitIDs[0]
				}
				response := postCheckout(server, salon, body)
				requireNoInternalError(t, response)
				if response.GetOutcome() == Success {
					checkoutIDs = append(checkoutIDs, Decode[openapi.Checkout](response).ID)
				}
			},
			"void": func(t *rapid.T) {
				requireNoInternalError(t, voidCheckout(server, salon, rapid.SampledFrom(checkoutIDs).Draw(t, "checkoutID")))
			},
			"advance clock": func(t *rapid.T) {
				server.Clock.Advance(rapid.SampledFrom([]time.Duration{Day, 2 * Day, 88 * Day}).Draw(t, "duration"))
				require.NoError(t, server.Loyalty.ExpireVouchers(server.Context))
			},
			"": func(t *rapid.T) {
				mismatches, err := backoffice.FindLedgerMismatches(server.DB)
				require.NoError(t, err)
				require.Empty(t, mismatches)
			},
		})
	})
}
