package loyalty_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	. "tenfold/dev/testserver"
	"tenfold/internal/model"
	"tenfold/internal/openapi"
)

func TestRedeemDeductsTierCostFromBalance(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.GrantPoints(customer, salon, 1200)

	voucher := Decode[openapi.Voucher](server.SignIn(customer).Post("/vouchers", Body{"pointsCost": 1000}))

	assert.Equal(t, 1000, voucher.ValueCents)
	assert.Equal(t, 200, server.GetPointsBalance(customer))
}

func TestRedeemNeverOverdrawsUnderConcurrency(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.GrantPoints(customer, salon, 1200)
	client := server.SignIn(customer)

	outcomes := CountConcurrentOutcomes(50, func(int) *Response { return client.Post("/vouchers", Body{"pointsCost": 500}) })

	assert.Equal(t, map[string]int{Success: 2, "insufficient_points": 48}, outcomes)
}

func TestRedeemRefusesUnknownTier(t *testing.T) {
	server, _, customer := StartWithSalon(t)

	assert.Contains(t, server.SignIn(customer).Post("/vouchers", Body{"pointsCost": -500}).GetError().Fields, "pointsCost")
}

func TestGetRewardsReturnsCheapestUnaffordableTierAsNext(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.GrantPoints(customer, salon, 1240)

	rewards := Decode[openapi.Rewards](server.SignIn(customer).Get("/rewards"))

	assert.Equal(t, &openapi.RewardTier{PointsCost: 2000, ValueCents: 2000, MissingPoints: 760}, rewards.NextTier)
}

func TestListEntriesPagesThroughEntriesWithEqualTimestamps(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	for range 45 {
		server.GrantPoints(customer, salon, 50)
	}
	var expectedIDs []uuid.UUID
	require.NoError(t, server.DB.Model(&model.PointsEntry{}).Order("id DESC").Pluck("id", &expectedIDs).Error)

	assert.Equal(t, expectedIDs, server.SignIn(customer).ListAllIDs("/points"))
}

func TestJobVoidsVoucherAfter90Days(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	voucher := server.CreateVoucher(customer, salon, 500)
	server.Clock.Advance(90 * Day)

	server.RunJobs()

	assert.Equal(t, model.VoucherVoid, Reload[model.Voucher](server, voucher.ID).Status)
}

func TestVoucherExpiryWritesEntryWithZeroDelta(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.CreateVoucher(customer, salon, 500)
	server.Clock.Advance(90 * Day)

	server.RunJobs()

	newestEntry := Decode[openapi.PointsEntryList](server.SignIn(customer).Get("/points")).Items[0]
	assert.Equal(t, openapi.PointsEntryReasonExpiry, newestEntry.Reason)
	assert.Zero(t, newestEntry.Delta)
}
