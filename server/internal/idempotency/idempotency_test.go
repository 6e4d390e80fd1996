package idempotency_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	. "tenfold/dev/testserver"
	"tenfold/internal/model"
)

func TestConcurrentRequestsWithOneKeyTakeEffectOnce(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.GrantPoints(customer, salon, 1200)
	client := server.SignIn(customer).WithHeader("Idempotency-Key", "key-1")

	outcomes := CountConcurrentOutcomes(50, func(int) *Response { return client.Post("/vouchers", Body{"pointsCost": 500}) })

	assert.Equal(t, map[string]int{Success: 50}, outcomes)
	assert.Equal(t, 1, CountRows[model.Voucher](server))
	assert.Equal(t, 700, server.GetPointsBalance(customer))
}

func TestKeyWithDifferentRequestIsRefused(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.GrantPoints(customer, salon, 2000)
	client := server.SignIn(customer).WithHeader("Idempotency-Key", "key-1")
	client.Post("/vouchers", Body{"pointsCost": 500}).RequireSuccess()

	assert.Equal(t, "idempotency_key_reused", client.Post("/vouchers", Body{"pointsCost": 1000}).GetOutcome())
}

func TestKeyOfFailedRequestCanBeRetried(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	client := server.SignIn(customer).WithHeader("Idempotency-Key", "key-1")
	require.Equal(t, "insufficient_points", client.Post("/vouchers", Body{"pointsCost": 500}).GetOutcome())
	server.GrantPoints(customer, salon, 500)

	assert.Equal(t, Success, client.Post("/vouchers", Body{"pointsCost": 500}).GetOutcome())
}

func TestKeysOfDifferentUsersAreIndependent(t *testing.T) {
	server, salon, customer := StartWithSalon(t)

	for _, user := range []*model.User{customer, server.CreateCustomer()} {
		server.GrantPoints(user, salon, 500)
		server.SignIn(user).WithHeader("Idempotency-Key", "key-1").Post("/vouchers", Body{"pointsCost": 500}).RequireSuccess()
	}

	assert.Equal(t, 2, CountRows[model.Voucher](server))
}
