package discovery_test

import (
	"cmp"
	"maps"
	"math"
	"math/rand/v2"
	"net/http"
	"net/url"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	. "tenfold/dev/testserver"
	"tenfold/internal/model"
	"tenfold/internal/openapi"
)

func searchSalonIDs(server *Server, query string) []uuid.UUID {
	return server.SignIn(server.CreateCustomer()).ListAllIDs("/salons?" + query)
}

func calculateHaversine(firstLat, firstLng, secondLat, secondLng float64) float64 {
	const radiansPerDegree = math.Pi / 180
	latSine, lngSine := math.Sin((secondLat-firstLat)*radiansPerDegree/2), math.Sin((secondLng-firstLng)*radiansPerDegree/2)
	return latSine*latSine + math.Cos(firstLat*radiansPerDegree)*math.Cos(secondLat*radiansPerDegree)*lngSine*lngSine
}

func TestSearchSortsLikeHaversineAcrossPages(t *testing.T) {
	server := Start(t)
	random := rand.New(rand.NewPCG(1, 2))
	distanceByID := map[uuid.UUID]float64{}
	for range 50 {
		salon := server.CreateSalon(func(row *model.Salon) { row.Lat, row.Lng = 60+2*random.Float64(), -151+2*random.Float64() })
		distanceByID[salon.ID] = calculateHaversine(61.2, -149.9, salon.Lat, salon.Lng)
	}
	expectedIDs := slices.SortedFunc(maps.Keys(distanceByID), func(first, second uuid.UUID) int {
		return cmp.Compare(distanceByID[first], distanceByID[second])
	})

	assert.Equal(t, expectedIDs, searchSalonIDs(server, "lat=61.2&lng=-149.9"))
}

func TestSearchPagesThroughSalonsAtEqualDistance(t *testing.T) {
	server := Start(t)
	var expectedIDs []uuid.UUID
	for range 25 {
		expectedIDs = append(expectedIDs, server.CreateSalon().ID)
	}

	assert.Equal(t, expectedIDs, searchSalonIDs(server, "lat=30&lng=-97"))
}

func TestSearchMatchesUsualSpellings(t *testing.T) {
	server := Start(t)
	createSalon := func(name, city, state, postcode string) uuid.UUID {
		return server.CreateSalon(func(row *model.Salon) { row.Name, row.City, row.State, row.Postcode = name, city, state, postcode }).ID
	}
	spellingsBySalon := map[uuid.UUID][]string{
		createSalon("Petal & Polish", "Austin", "TX", "78702"):       {"austin", " Austin, TX ", "austin texas", "78702-1234", "petal and polish", "pet"},
		createSalon("Đẹp Nails", "San José", "CA", "95125"):          {"san jose", "SAN JOSÉ", "dep nails"},
		createSalon("Kim’s Studio", "St. Louis", "MO", "63101"):      {"kims", "Kim's", "saint louis", "st louis"},
		createSalon("Capitol Gloss", "Washington", "DC", "20001"):    {"Washington, D.C."},
		createSalon("Andrea’s Fortune", "Fort Myers", "FL", "33901"): {"and", "fort", "ft. myers"},
	}
	for expectedID, spellings := range spellingsBySalon {
		for _, spelling := range spellings {
			assert.Equal(t, []uuid.UUID{expectedID}, searchSalonIDs(server, "q="+url.QueryEscape(spelling)), spelling)
		}
	}
}

func TestSearchTreatsOperatorsAsText(t *testing.T) {
	server, _, _ := StartWithSalon(t)

	for _, searchText := range []string{"%", "_", "zzz | austin", "!zzz", "'; --", ":*", "\x00"} {
		assert.Empty(t, searchSalonIDs(server, "q="+url.QueryEscape(searchText)), searchText)
	}
}

func TestSearchOmitsInactiveSalon(t *testing.T) {
	server, _, _ := StartWithSalon(t, func(row *model.Salon) { row.Active = false })

	assert.Empty(t, searchSalonIDs(server, "q=austin"))
}

func TestOpenNowFilterAndOpenStatusAgreeAtEdgesOfHours(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	opensAt, closesAt := server.GetLocalInstant(salon, 0, 9, 0), server.GetLocalInstant(salon, 0, 19, 0)
	expectedByTime := map[time.Time]bool{opensAt.Add(-time.Second): false, opensAt: true, closesAt.Add(-time.Second): true, closesAt: false}
	for currentTime, expectedIsOpen := range expectedByTime {
		server.Clock.Set(currentTime)

		isListed := len(searchSalonIDs(server, "openNow=true")) == 1
		openStatus := Decode[openapi.Salon](server.SignIn(customer).Get("/salons/%s", salon.ID)).OpenStatus

		assert.Equal(t, expectedIsOpen, isListed, currentTime)
		assert.Equal(t, expectedIsOpen, openStatus.IsOpen, currentTime)
	}
}

func TestOpenNowUsesEachSalonsTimezone(t *testing.T) {
	server := Start(t)
	newYorkSalon := server.CreateSalon(server.WithTimezone("America/New_York"))
	server.CreateSalon(server.WithTimezone("America/Los_Angeles"))

	assert.Equal(t, []uuid.UUID{newYorkSalon.ID}, searchSalonIDs(server, "openNow=true"))
}

func TestOpenNowOmitsSalonOnClosedDate(t *testing.T) {
	server, salon, _ := StartWithSalon(t)

	server.SignIn(salon.Staff).Post("/staff/closures", Body{"startDate": "2027-06-07", "endDate": "2027-06-07"}).RequireSuccess()

	assert.Empty(t, searchSalonIDs(server, "openNow=true"))
}

func TestHasOffersListsOnlySalonsWithActiveOffer(t *testing.T) {
	server, salon, _ := StartWithSalon(t)
	server.CreateOffer(salon)
	server.CreateOffer(server.CreateSalon(), func(terms *model.OfferTerms) { terms.StartsAt = StartTime.Add(Day) })

	assert.Equal(t, []uuid.UUID{salon.ID}, searchSalonIDs(server, "hasOffers=true"))
}

func TestSearchResultSuggestsOnlyFreeSlots(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.CreateBooking(customer, salon.Service, server.GetLocalInstant(salon, 0, 10, 0))

	results := Decode[openapi.SalonSearchResultList](server.SignIn(customer).Get("/salons?lat=30&lng=-97"))

	assert.Equal(t, "11:00", results.Items[0].NextSlots[0].LocalStart.Time)
}

func TestSearchResultSuggestsFreeSlotsAfterClosedDays(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.SignIn(salon.Staff).Post("/staff/closures", Body{"startDate": "2027-06-07", "endDate": "2027-06-11"}).RequireSuccess()
	server.CreateBooking(customer, salon.Service, server.GetLocalInstant(salon, 5, 9, 0))

	results := Decode[openapi.SalonSearchResultList](server.SignIn(customer).Get("/salons"))

	assert.Equal(t, server.GetLocalInstant(salon, 5, 10, 0), results.Items[0].NextSlots[0].StartAt)
}

func TestAddFavouriteTwiceStoresItOnce(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.CreateSalon()
	client := server.SignIn(customer)

	client.Send(http.MethodPut, "/salons/"+salon.ID.String()+"/favourite", nil).RequireSuccess()
	client.Send(http.MethodPut, "/salons/"+salon.ID.String()+"/favourite", nil).RequireSuccess()

	assert.Equal(t, []uuid.UUID{salon.ID}, client.ListAllIDs("/salons?favourites=true"))
}

func TestRemoveFavouriteDeletesIt(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	server.AddFavourite(customer, salon)

	server.SignIn(customer).Delete("/salons/%s/favourite", salon.ID).RequireSuccess()

	assert.Empty(t, server.SignIn(customer).ListAllIDs("/salons?favourites=true"))
}
