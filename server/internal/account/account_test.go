package account_test

import (
	"os"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm/clause"

	"tenfold/dev/fixture"
	. "tenfold/dev/testserver"
	"tenfold/internal/backoffice"
	"tenfold/internal/booking"
	"tenfold/internal/checkout"
	"tenfold/internal/model"
	"tenfold/internal/openapi"
)

func deleteAccount(server *Server, user *model.User) {
	server.SignIn(user).Delete("/me").RequireSuccess()
}

func dumpAllTables(t *testing.T, server *Server) string {
	tableNames, err := server.DB.Migrator().GetTables()
	require.NoError(t, err)
	var allRows []string
	for _, tableName := range tableNames {
		var rows []string
		require.NoError(t, server.DB.Raw("SELECT CAST(source AS text) FROM ? AS source", clause.Table{Name: tableName}).Scan(&rows).Error)
		allRows = append(allRows, rows...)
	}
	return strings.Join(allRows, "\n")
}

func TestUpdateProfileLeavesNameUnchangedWhenPhoneIsInvalid(t *testing.T) {
	server, _, customer := StartWithSalon(t)

	response := server.SignIn(customer).Patch("/me", Body{"displayName": "Dana", "phone": "555"})

	require.Contains(t, response.GetError().Fields, "phone")
	assert.Equal(t, "Maya Reyes", Reload[model.User](server, customer.ID).DisplayName)
}

func TestDeletionPreviewSummarisesWalletAndBookings(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.GrantPoints(customer, salon, 240)
	server.CreateVoucher(customer, salon, 1000)
	server.CreateGiftCard(customer, salon, 5000)
	server.CreateBooking(customer, salon.Service, StartTime.Add(Day))

	preview := Decode[openapi.DeletionPreview](server.SignIn(customer).Get("/me/deletion-preview"))

	assert.Equal(t, openapi.DeletionPreview{
		PointsBalance: 240, VoucherCount: 1, VoucherValueCents: 1000, GiftCardCount: 1, GiftCardBalanceCents: 5000, FutureBookingCount: 1,
	}, preview)
}

func TestDeleteAccountRevokesOtherSessions(t *testing.T) {
	server, _, customer := StartWithSalon(t)
	tablet := server.SignIn(customer)

	deleteAccount(server, customer)

	assert.Equal(t, "unauthorized", tablet.Get("/me").GetOutcome())
}

func TestSignInIsRefusedUntilPurge(t *testing.T) {
	server, _, customer := StartWithSalon(t)
	deleteAccount(server, customer)
	server.Clock.Advance(7*Day - time.Second)
	server.RunJobs()

	assert.Equal(t, "account_deleted", server.SignInWithCode(customer.Email).GetOutcome())
}

func TestSignInAfterPurgeCreatesNewAccount(t *testing.T) {
	server, _, customer := StartWithSalon(t)
	deleteAccount(server, customer)
	server.Clock.Advance(7 * Day)
	server.RunJobs()

	assert.NotEqual(t, customer.ID, Decode[openapi.Session](server.SignInWithCode(customer.Email)).User.ID)
}

func TestDeleteAccountCancelsBookingInsideCancelDeadline(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	bookingID := server.CreateConfirmedBooking(customer, salon.Service, StartTime.Add(time.Hour)).ID

	deleteAccount(server, customer)

	assert.Equal(t, model.BookingCancelled, Reload[model.Booking](server, bookingID).Status)
}

func TestScheduleListsPastBookingOfPurgedUserAnonymously(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.CreateConfirmedBooking(customer, salon.Service, StartTime.Add(time.Hour))
	server.CreateApprovedVisit(customer, salon, 4200)
	deleteAccount(server, customer)
	server.Clock.Advance(7 * Day)
	server.RunJobs()

	bookings := Decode[openapi.Schedule](server.SignIn(salon.Staff).Get("/staff/schedule?date=2027-06-07")).Bookings

	assert.Equal(t, openapi.BookingStatusCompleted, bookings[0].Status)
	assert.Empty(t, bookings[0].CustomerName)
}

func TestDeleteAccountMailsGiftCardCodeThatStaysSpendable(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.CreateGiftCard(customer, salon, 5000)
	deleteAccount(server, customer)
	server.RunJobs()
	mailedCode := regexp.MustCompile(`(\w{4}-){3}\w{4}`).FindString(server.Mailbox.ListMessages(customer.Email)[0].Text)
	server.Clock.Advance(7 * Day)
	server.RunJobs()

	settled := server.CreateCheckout(salon, checkout.Request{BillCents: 5000, GiftCardCode: mailedCode})

	assert.Equal(t, 5000, settled.GiftCardCents)
}

func TestPaymentConfirmedAfterDeletionMailsCode(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	payment := server.StartPurchase(customer, salon, 5000)
	deleteAccount(server, customer)

	server.CardProcessor.SetStatus(payment.ProcessorRef, model.PaymentPaid)
	server.Clock.Advance(time.Hour)
	server.RunJobs()

	assert.Contains(t, server.Mailbox.ListMessages(customer.Email)[0].Text, "$50.00")
}

func TestVoidAfterDeletionMailsCodeOfRestoredCard(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	settled := server.CreateCheckout(salon, checkout.Request{BillCents: 5000, GiftCardCode: server.CreateGiftCard(customer, salon, 5000).Code})
	deleteAccount(server, customer)

	server.SignIn(salon.Staff).PostAction("/staff/checkouts/%s/void", settled.ID).RequireSuccess()
	server.RunJobs()

	assert.Contains(t, server.Mailbox.ListMessages(customer.Email)[0].Text, "$50.00")
}

func TestGiftSentBeforePurgeReachesNextAccountOfAddress(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	deleteAccount(server, customer)
	server.Clock.Advance(Day)
	sender := server.CreateCustomer()
	cardID := server.CreateGiftCard(sender, salon, 5000).ID
	server.SignIn(sender).Post("/gift-cards/"+cardID.String()+"/transfer", Body{"email": customer.Email}).RequireSuccess()
	server.Clock.Advance(6 * Day)
	server.RunJobs()

	newUser := Reload[model.User](server, Decode[openapi.Session](server.SignInWithCode(customer.Email)).User.ID)

	assert.Equal(t, []uuid.UUID{cardID}, server.SignIn(newUser).ListAllIDs("/gift-cards"))
}

// purgeCustomerWithHistory gives customer personal data in every feature, then deletes and purges the account.
func purgeCustomerWithHistory(server *Server, salon *fixture.Salon, customer *model.User) {
	client := server.SignIn(customer)
	client.Patch("/me", Body{"phone": "737 555 0199"}).RequireSuccess()
	client.Put("/me/push-token", Body{"token": "private-device", "platform": "ios"}).RequireSuccess()
	server.AddFavourite(customer, salon)
	server.RequestBooking(customer, booking.Request{
		ServiceID: salon.Service.ID, StartAt: StartTime.Add(time.Hour), Note: "private note", TryOnID: &server.CreateTryOn(customer, "Cat Eye").ID,
	})
	server.CreateApprovedVisit(customer, salon, 9000)
	server.RedeemPoints(customer, 500)
	client.Post("/gift-cards/"+server.CreateGiftCard(customer, salon, 5000).ID.String()+"/transfer",
		Body{"email": "dana@example.com", "message": "private message"}).RequireSuccess()
	server.CreateGiftCard(customer, salon, 2500)

	deleteAccount(server, customer)
	server.SignInWithCode(customer.Email)
	server.Clock.Advance(7 * Day)
	server.RunJobs()
}

func TestPurgeLeavesNoPersonalDataInAnyTable(t *testing.T) {
	server, salon, customer := StartWithSalon(t)

	purgeCustomerWithHistory(server, salon, customer)

	databaseText := dumpAllTables(t, server)
	require.Contains(t, databaseText, customer.ID.String())
	for _, personalText := range []string{customer.Email, "Maya", "555-0199", "private"} {
		assert.NotContains(t, databaseText, personalText)
	}
}

func TestPurgeLeavesNoPhotoInObjectStore(t *testing.T) {
	server, salon, customer := StartWithSalon(t)

	purgeCustomerWithHistory(server, salon, customer)

	objects, err := os.ReadDir(server.ObjectStore.Directory)
	require.NoError(t, err)
	assert.Empty(t, objects)
}

func TestPurgeLeavesLedgersBalanced(t *testing.T) {
	server, salon, customer := StartWithSalon(t)

	purgeCustomerWithHistory(server, salon, customer)

	mismatches, err := backoffice.FindLedgerMismatches(server.DB)
	require.NoError(t, err)
	assert.Empty(t, mismatches)
	assert.Equal(t, 400, server.GetPointsBalance(customer))
}
