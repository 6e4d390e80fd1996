package offer_test

import (
	"maps"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	. "tenfold/dev/testserver"
	"tenfold/internal/model"
	"tenfold/internal/openapi"
)

func buildOfferBody(overrides Body) Body {
	body := Body{"title": "Happy hour", "kind": "flash", "discountPct": 20, "startsAt": StartTime, "endsAt": StartTime.Add(time.Hour)}
	maps.Copy(body, overrides)
	return body
}

func claimOffer(server *Server, customer *model.User, offerID uuid.UUID) *Response {
	return server.SignIn(customer).PostAction("/offers/%s/claims", offerID)
}

func TestListOffersShowsOfferOnlyBetweenStartAndEnd(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	offer := server.CreateOffer(salon)
	expectedCountByTime := map[time.Time]int{
		offer.StartsAt.Add(-time.Second): 0,
		offer.StartsAt:                   1,
		offer.EndsAt.Add(-time.Second):   1,
		offer.EndsAt:                     0,
	}
	for currentTime, expectedCount := range expectedCountByTime {
		server.Clock.Set(currentTime)

		assert.Len(t, server.SignIn(customer).ListAllIDs("/offers"), expectedCount, currentTime)
	}
}

func TestListOffersWithPositionCoversNearbyAndFavouriteSalons(t *testing.T) {
	server, nearbySalon, customer := StartWithSalon(t)
	moveThirtyMilesNorth := func(row *model.Salon) { row.Lat += 0.44 }
	favouriteSalon := server.CreateSalon(moveThirtyMilesNorth)
	server.AddFavourite(customer, favouriteSalon)
	expectedIDs := []uuid.UUID{server.CreateOffer(nearbySalon).ID, server.CreateOffer(favouriteSalon).ID}
	server.CreateOffer(server.CreateSalon(moveThirtyMilesNorth))

	assert.Equal(t, expectedIDs, server.SignIn(customer).ListAllIDs("/offers?lat=30.26&lng=-97.74"))
}

func TestClaimOfferNeverExceedsMaxClaimsUnderConcurrency(t *testing.T) {
	server, salon, _ := StartWithSalon(t)
	offer := server.CreateOffer(salon, func(terms *model.OfferTerms) { terms.MaxClaims = new(3) })

	outcomes := CountConcurrentOutcomes(50, func(int) *Response { return claimOffer(server, server.CreateCustomer(), offer.ID) })

	assert.Equal(t, map[string]int{Success: 3, "sold_out": 47}, outcomes)
}

func TestClaimOfferSucceedsOncePerUserUnderConcurrency(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	offer := server.CreateOffer(salon)

	outcomes := CountConcurrentOutcomes(50, func(int) *Response { return claimOffer(server, customer, offer.ID) })

	assert.Equal(t, map[string]int{Success: 1, "already_claimed": 49}, outcomes)
}

func TestClaimOfferFailsAfterStaffEndIt(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	offer := server.CreateOffer(salon)

	server.SignIn(salon.Staff).PostAction("/staff/offers/%s/end", offer.ID).RequireSuccess()

	assert.Equal(t, "offer_not_active", claimOffer(server, customer, offer.ID).GetOutcome())
}

func TestGetOfferReportsOnlyTheCallersClaim(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	offer := server.CreateOffer(salon)
	server.ClaimOffer(customer, offer)

	assert.NotNil(t, Decode[openapi.Offer](server.SignIn(customer).Get("/offers/%s", offer.ID)).ClaimStatus)
	assert.Nil(t, Decode[openapi.Offer](server.SignIn(server.CreateCustomer()).Get("/offers/%s", offer.ID)).ClaimStatus)
}

func TestClaimKeepsTermsAfterOfferUpdate(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	offer := server.CreateOffer(salon)
	expectedClaim := Decode[openapi.OfferClaim](claimOffer(server, customer, offer.ID))

	server.SignIn(salon.Staff).Put("/staff/offers/"+offer.ID.String(), buildOfferBody(Body{"discountPct": 5})).RequireSuccess()

	assert.Equal(t, expectedClaim, Decode[openapi.OfferClaimList](server.SignIn(customer).Get("/offer-claims")).Items[0])
}

func TestClaimIsUsableUntilThirtyDaysAfterOfferEnds(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	offer := server.CreateOffer(salon)
	server.ClaimOffer(customer, offer)

	for elapsed, expectedCount := range map[time.Duration]int{30*Day - time.Second: 1, 30 * Day: 0} {
		server.Clock.Set(offer.EndsAt.Add(elapsed))

		assert.Len(t, server.SignIn(customer).ListAllIDs("/offer-claims"), expectedCount, elapsed)
	}
}

func TestCreateOfferNamesInvalidField(t *testing.T) {
	server, salon, _ := StartWithSalon(t)
	overridesByField := map[string]Body{
		"discountPct": {"discountCents": 500},
		"endsAt":      {"endsAt": StartTime},
		"title":       {"title": "  "},
	}
	for expectedField, overrides := range overridesByField {
		assert.Contains(t, server.SignIn(salon.Staff).Post("/staff/offers", buildOfferBody(overrides)).GetError().Fields, expectedField)
	}
}

func TestUpdateOfferRefusesMaxClaimsBelowClaimCount(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	offer := server.CreateOffer(salon)
	server.ClaimOffer(customer, offer)
	server.ClaimOffer(server.CreateCustomer(), offer)

	response := server.SignIn(salon.Staff).Put("/staff/offers/"+offer.ID.String(), buildOfferBody(Body{"maxClaims": 1}))

	assert.Contains(t, response.GetError().Fields, "maxClaims")
}
