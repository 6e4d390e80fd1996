package backoffice_test

import (
	"bytes"
	"encoding/csv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	. "tenfold/dev/testserver"
	"tenfold/internal/backoffice"
	"tenfold/internal/checkout"
	"tenfold/internal/model"
)

func exportFirstRow(t *testing.T, server *Server, month string) []string {
	var output bytes.Buffer
	require.NoError(t, backoffice.WriteSettlement(server.DB, month, &output))
	records, err := csv.NewReader(&output).ReadAll()
	require.NoError(t, err)
	return records[1]
}

func TestSettlementTotalsPointsVouchersAndGiftCards(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.CreateApprovedVisit(customer, salon, 10_000)
	server.CreateCheckout(salon, checkout.Request{
		BillCents:    3000,
		VoucherCode:  server.RedeemPoints(customer, 1000).Code,
		GiftCardCode: server.CreateGiftCard(customer, salon, 5000).Code,
	})

	assert.Equal(t, []string{"1000", "10.00", "50.00", "20.00", "0.00", "30.00"}, exportFirstRow(t, server, "2027-06")[2:])
}

func TestSettlementCountsVoidInItsOwnLocalMonth(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.Clock.Set(time.Date(2027, time.June, 30, 23, 30, 0, 0, salon.Timezone.Location))
	checkoutID := server.CreateCheckout(salon, checkout.Request{BillCents: 3000, VoucherCode: server.CreateVoucher(customer, salon, 500).Code}).ID
	server.Clock.Advance(time.Hour)

	server.SignIn(salon.Staff).PostAction("/staff/checkouts/%s/void", checkoutID).RequireSuccess()

	assert.Equal(t, "5.00", exportFirstRow(t, server, "2027-06")[3])
	assert.Equal(t, "-5.00", exportFirstRow(t, server, "2027-07")[3])
}

func TestSettlementEscapesFormulaText(t *testing.T) {
	server, _, _ := StartWithSalon(t, func(row *model.Salon) { row.ExternalID, row.Name = "@id", "=1+1;+2" })

	assert.Equal(t, []string{"'@id", "'=1+1;'+2"}, exportFirstRow(t, server, "2027-06")[:2])
}
