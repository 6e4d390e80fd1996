package main

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	. "tenfold/dev/testserver"
	"tenfold/internal/database"
	"tenfold/internal/model"
	"tenfold/internal/openapi"
)

func runAdmin(t *testing.T, server *Server, args ...string) (string, error) {
	t.Setenv("DATABASE_URL", server.DatabaseURL)
	var output strings.Builder
	command := newRootCommand()
	command.SetOut(&output)
	command.SetErr(&output)
	command.SetArgs(args)
	err := command.ExecuteContext(t.Context())
	return output.String(), err
}

func requireAdmin(t *testing.T, server *Server, args ...string) string {
	output, err := runAdmin(t, server, args...)
	require.NoError(t, err)
	return output
}

func TestImportSalonsMakesSalonsSearchable(t *testing.T) {
	server := Start(t)

	requireAdmin(t, server, "import-salons", "../../../docs/salons.example.csv")

	assert.Len(t, server.SignIn(server.CreateCustomer()).ListAllIDs("/salons?q=boston"), 1)
}

func TestListSalonsPrintsExternalID(t *testing.T) {
	server, salon, _ := StartWithSalon(t)

	assert.Contains(t, requireAdmin(t, server, "list-salons"), salon.ExternalID)
}

func TestDeactivateSalonReportsFutureBookingsAndGiftCards(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.Clock.Set(time.Now())
	server.CreateBooking(customer, salon.Service, server.GetLocalInstant(salon, 2, 10, 0))
	server.CreateGiftCard(customer, salon, 5000)

	output := requireAdmin(t, server, "deactivate-salon", salon.ExternalID)

	assert.Equal(t, "Deactivated Rosewater Nails.\nFuture bookings: 1\nGift cards with a balance: 1, totalling $50.00\n", output)
}

func TestActivateSalonShowsItToCustomers(t *testing.T) {
	server, salon, customer := StartWithSalon(t, func(row *model.Salon) { row.Active = false })

	requireAdmin(t, server, "activate-salon", salon.ExternalID)

	assert.Equal(t, Success, server.SignIn(customer).Get("/salons/%s", salon.ID).GetOutcome())
}

func TestLinkStaffAppliesAtFirstSignIn(t *testing.T) {
	server, salon, _ := StartWithSalon(t)

	requireAdmin(t, server, "link-staff", "Linh@Example.com", salon.ExternalID)

	assert.Equal(t, &salon.ID, Decode[openapi.Session](server.SignInWithCode("linh@example.com")).User.SalonID)
}

func TestUnlinkStaffRemovesAccess(t *testing.T) {
	server, salon, _ := StartWithSalon(t)

	requireAdmin(t, server, "unlink-staff", salon.Staff.Email)

	assert.Equal(t, "forbidden", server.SignIn(salon.Staff).Get("/staff/salon").GetOutcome())
}

func TestAddDesignExtendsCatalogue(t *testing.T) {
	server, _, customer := StartWithSalon(t)

	requireAdmin(t, server, "add-design", "../../internal/tryon/textures/sky.png", "--name", "Cornflower", "--style", "solid")

	assert.Len(t, server.SignIn(customer).ListAllIDs("/designs"), 25)
}

func TestRefundGiftCardSendsBalanceToProcessor(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	var refundedAmount string
	processorAPI := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		refundedAmount = request.FormValue("amount")
		_, _ = io.WriteString(writer, `{"payment_status": "paid", "payment_intent": {"id": "pi_1"}}`)
	}))
	defer processorAPI.Close()
	t.Setenv("STRIPE_API_URL", processorAPI.URL)
	t.Setenv("STRIPE_SECRET_KEY", "sk_test")
	t.Setenv("STRIPE_WEBHOOK_SECRET", "whsec_test")
	t.Setenv("PUBLIC_URL", "https://api.example.com")

	requireAdmin(t, server, "refund-gift-card", server.CreateGiftCard(customer, salon, 5000).Code)

	assert.Equal(t, "5000", refundedAmount)
}

func TestVerifyLedgerSucceedsForConsistentBalances(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.CreateApprovedVisit(customer, salon, 4200)

	assert.Equal(t, "Every balance equals its ledger.\n", requireAdmin(t, server, "verify-ledger"))
}

func TestVerifyLedgerFailsForEditedBalances(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.UpdateRow(customer, database.Columns{"points_balance": 10})
	server.UpdateRow(server.CreateGiftCard(customer, salon, 5000), database.Columns{"balance_cents": 4999})

	_, err := runAdmin(t, server, "verify-ledger")

	assert.EqualError(t, err, "balances that differ from their ledger: 2")
}
