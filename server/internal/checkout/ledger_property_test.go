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

func TestBalancesEqualLedgersAfterAnyActionSequence(t *testing.T) {
	server := Start(t)
	CheckProperty(t, func(t *rapid.T) {
		server.Clock.Set(StartTime)
		salon, customer := server.CreateSalon(), server.CreateCustomer()
		voucherCodes := []string{""}
		giftCardCodes := []string{"", server.CreateGiftCard(customer, salon, 10_000).Code}
		checkoutIDs := []uuid.UUID{uuid.Nil}
		// A negative balance would violate a CHECK constraint, which the API reports as internal_error.
		requireHandled := func(response *Response) bool {
			require.NotEqual(t, "internal_error", response.GetOutcome())
			return response.GetOutcome() == Success
		}

		t.Repeat(map[string]func(*rapid.T){
			"redeem": func(t *rapid.T) {
				response := server.SignIn(customer).Post("/vouchers", Body{"pointsCost": rapid.SampledFrom([]int{500, 1000}).Draw(t, "pointsCost")})
				if requireHandled(response) {
					voucherCodes = append(voucherCodes, Decode[openapi.Voucher](response).Code)
				}
			},
			"checkout": func(t *rapid.T) {
				requireHandled(server.SignIn(customer).Post("/visits", Body{"code": server.GetCheckinCode(salon)}))
				body := Body{
					"billCents":    rapid.IntRange(0, 150).Draw(t, "billDollars")*100 + 99,
					"voucherCode":  rapid.SampledFrom(voucherCodes).Draw(t, "voucherCode"),
					"giftCardCode": rapid.SampledFrom(giftCardCodes).Draw(t, "giftCardCode"),
				}
				if pendingVisitIDs := server.SignIn(customer).ListAllIDs("/visits"); len(pendingVisitIDs) > 0 {
					body["visitId"] = pendingVisitIDs[0]
				}
				if response := postCheckout(server, salon, body); requireHandled(response) {
					checkoutIDs = append(checkoutIDs, Decode[openapi.Checkout](response).ID)
				}
			},
			"void": func(t *rapid.T) {
				requireHandled(voidCheckout(server, salon, rapid.SampledFrom(checkoutIDs).Draw(t, "checkoutID")))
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
