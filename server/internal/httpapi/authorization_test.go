package httpapi_test

import (
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenfold/dev/fixture"
	. "tenfold/dev/testserver"
	"tenfold/internal/checkout"
	"tenfold/internal/model"
	"tenfold/internal/openapi"
)

// publicOperationIDs is independent of openapi.yaml, so that a mistaken "security: []" fails a test.
var publicOperationIDs = []string{
	"getHealth", "getReadiness", "sendSignInCode", "verifySignInCode", "getMediaContent", "getMediaThumbnail", "getDesignThumbnail",
}

func TestEveryNonPublicOperationRequiresToken(t *testing.T) {
	client := Start(t).NewAnonymousClient()

	for _, operation := range listOperations(t) {
		isUnauthorized := operation.send(client, uuid.New(), nil, nil).GetOutcome() == "unauthorized"

		assert.Equal(t, !slices.Contains(publicOperationIDs, operation.OperationID), isUnauthorized, operation.OperationID)
	}
}

func TestEveryStaffOperationRefusesCustomer(t *testing.T) {
	server, _, customer := StartWithSalon(t)

	for _, operation := range listOperations(t) {
		if strings.HasPrefix(operation.path, "/staff") {
			assert.Equal(t, "forbidden", operation.send(server.SignIn(customer), uuid.New(), nil, nil).GetOutcome(), operation.OperationID)
		}
	}
}

// createPrivateResources returns, for each path prefix, the ID of a resource of customer or salon.
func createPrivateResources(server *Server, salon *fixture.Salon, customer *model.User) map[string]uuid.UUID {
	booking, visit := server.CreateConfirmedBooking(customer, salon.Service, StartTime.Add(Day)), server.CheckIn(customer, salon)
	card := server.CreateGiftCard(customer, salon, 5000)
	closure := Decode[openapi.SalonClosure](server.SignIn(salon.Staff).Post("/staff/closures", Body{"startDate": "2027-07-04", "endDate": "2027-07-04"}))
	client := server.SignIn(customer)
	tryOn := server.CreateTryOn(customer, "Peach Aura")
	return map[string]uuid.UUID{
		"/bookings":        booking.ID,
		"/gift-cards":      card.ID,
		"/media":           tryOn.SourceMediaID,
		"/notifications":   client.ListAllIDs("/notifications")[0],
		"/payments":        card.PaymentID,
		"/tryons":          tryOn.ID,
		"/visits":          visit.ID,
		"/vouchers":        server.CreateVoucher(customer, salon, 500).ID,
		"/staff/bookings":  booking.ID,
		"/staff/checkouts": server.CreateCheckout(salon, checkout.Request{BillCents: 4200}).ID,
		"/staff/closures":  closure.ID,
		"/staff/offers":    server.CreateOffer(salon).ID,
		"/staff/portfolio": server.CreatePortfolioItem(salon, "daisy", "Daisies").ID,
		"/staff/services":  salon.Service.ID,
		"/staff/visits":    visit.ID,
	}
}

func TestEveryOperationHidesAnotherOwnersPathID(t *testing.T) {
	server, otherSalon, _ := StartWithSalon(t)
	resourceIDByPrefix := createPrivateResources(server, server.CreateSalon(), server.CreateCustomer())
	sharedPrefixes := []string{"/salons", "/offers", "/designs"}

	for _, operation := range listOperations(t) {
		prefix, _, hasID := strings.Cut(operation.path, "/{id}")
		if !hasID || slices.Contains(sharedPrefixes, prefix) {
			continue
		}
		require.Contains(t, resourceIDByPrefix, prefix)

		response := operation.send(server.SignIn(otherSalon.Staff), resourceIDByPrefix[prefix], nil, operation.buildBody(otherSalon))

		assert.Equal(t, "not_found", response.GetOutcome(), operation.OperationID)
	}
}

func TestOperationsHideAnotherOwnersIDInBody(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	foreignIDs := createPrivateResources(server, server.CreateSalon(), server.CreateCustomer())
	foreignClaimID := server.ClaimOffer(server.CreateCustomer(), server.CreateOffer(salon)).ID
	foreignStaff := server.SignIn(server.CreateSalon().Staff)
	uploadForeignPhoto := func(purpose string) uuid.UUID {
		return Decode[openapi.Media](foreignStaff.Upload(purpose, server.ReadArtwork("cover-sky"))).ID
	}
	overridesByOperation := map[string][]Body{
		"createBooking":       {{"voucherId": foreignIDs["/vouchers"]}, {"offerClaimId": foreignClaimID}, {"tryOnId": foreignIDs["/tryons"]}},
		"createCheckout":      {{"visitId": foreignIDs["/visits"]}, {"visitId": server.CheckIn(customer, salon).ID, "offerClaimId": foreignClaimID}},
		"createGuestBooking":  {{"serviceId": foreignIDs["/staff/services"]}},
		"createOffer":         {{"portfolioItemId": foreignIDs["/staff/portfolio"]}},
		"createPortfolioItem": {{"mediaId": uploadForeignPhoto("portfolio")}, {"mediaId": foreignIDs["/media"]}},
		"updateSalon":         {{"photoIds": []uuid.UUID{uploadForeignPhoto("salon")}}},
	}

	for _, operation := range listOperations(t) {
		for _, overrides := range overridesByOperation[operation.OperationID] {
			body := operation.buildBody(salon)
			maps.Copy(body, overrides)

			assert.Equal(t, "not_found", operation.send(server.SignIn(salon.Staff), "", nil, body).GetOutcome(), overrides)
		}
	}
}
