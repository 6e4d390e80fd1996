package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tenfold/dev/fixture"
	. "tenfold/dev/testserver"
)

func TestListQueryCountIsIndependentOfRowCount(t *testing.T) {
	server, salon, customer := StartWithSalon(t, fixture.WithCapacity(10))
	addOneRowToEachList := func(dayOffset int) {
		otherSalon, otherCustomer := server.CreateSalon(), server.CreateCustomer()
		server.CreateConfirmedBooking(customer, otherSalon.Service, server.GetLocalInstant(salon, dayOffset, 10, 0))
		server.CreateTryOn(customer, "Cat Eye")
		server.CreateVoucher(customer, otherSalon, 500)
		server.CreateGiftCard(customer, otherSalon, 5000)
		server.ClaimOffer(customer, server.CreateOffer(otherSalon))
		server.CheckIn(customer, otherSalon)
		server.CreateBooking(otherCustomer, salon.Service, server.GetLocalInstant(salon, 0, 14, 0))
		server.CheckIn(otherCustomer, salon)
		server.CreateApprovedVisit(server.CreateCustomer(), salon, 4200)
		server.CreateOffer(salon)
	}
	queryCount := 0
	require.NoError(t, server.DB.Callback().Query().After("gorm:query").Register("count", func(*gorm.DB) { queryCount++ }))
	customerClient, staffClient := server.SignIn(customer), server.SignIn(salon.Staff)
	countQueriesByPath := func() map[string]int {
		countsByPath := map[string]int{}
		for _, operation := range listOperations(t) {
			if operation.method == http.MethodGet && !strings.Contains(operation.path, "{id}") {
				queryCount = 0
				customerClient.Get("%s", operation.path)
				staffClient.Get("%s", operation.path)
				countsByPath[operation.path] = queryCount
			}
		}
		return countsByPath
	}
	addOneRowToEachList(1)
	expectedCounts := countQueriesByPath()

	addOneRowToEachList(2)
	addOneRowToEachList(3)

	assert.Equal(t, expectedCounts, countQueriesByPath())
}
