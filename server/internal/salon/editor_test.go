package salon_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tenfold/dev/fixture"
	. "tenfold/dev/testserver"
	"tenfold/internal/model"
	"tenfold/internal/openapi"
)

func getSalonAsCustomer(server *Server, salon *fixture.Salon) openapi.Salon {
	return Decode[openapi.Salon](server.SignIn(server.CreateCustomer()).Get("/salons/%s", salon.ID))
}

func TestUpdateSalonChangesOnlyFieldsPresent(t *testing.T) {
	server, salon, _ := StartWithSalon(t, func(row *model.Salon) { row.AutoConfirm = true })
	expected := getSalonAsCustomer(server, salon)
	expected.AutoConfirm = false

	server.SignIn(salon.Staff).Patch("/staff/salon", Body{"autoConfirm": false}).RequireSuccess()

	assert.Equal(t, expected, getSalonAsCustomer(server, salon))
}

func TestUpdateSalonNamesWeekdayWithInvalidHours(t *testing.T) {
	server, salon, _ := StartWithSalon(t)

	for _, hours := range []Body{{"open": "17:00", "close": "09:00"}, {"open": "09:10", "close": "17:00"}} {
		response := server.SignIn(salon.Staff).Patch("/staff/salon", Body{"hours": Body{"monday": hours}})

		assert.Contains(t, response.GetError().Fields, "hours.monday")
	}
}

func TestOpenStatusReportsNextOpeningAfterClosedWeekdays(t *testing.T) {
	server, salon, _ := StartWithSalon(t)

	server.SignIn(salon.Staff).Patch("/staff/salon", Body{"hours": Body{"friday": Body{"open": "10:30", "close": "24:00"}}}).RequireSuccess()

	nextOpening := getSalonAsCustomer(server, salon).OpenStatus.ChangesAt
	assert.Equal(t, "2027-06-11 10:30", nextOpening.Date.String()+" "+nextOpening.Time)
}

func TestAttachedPhotoOutlivesUploadLifetime(t *testing.T) {
	server, salon, _ := StartWithSalon(t)
	server.SetPhotos(salon, "blush")
	server.Clock.Advance(2 * Day)

	server.RunJobs()

	assert.Equal(t, Success, server.NewAnonymousClient().Get("/media/%s", salon.PhotoIDs[0]).GetOutcome())
}

func TestRemovedPhotoIsNoLongerServed(t *testing.T) {
	server, salon, _ := StartWithSalon(t)
	server.SetPhotos(salon, "blush")

	server.SignIn(salon.Staff).Patch("/staff/salon", Body{"photoIds": []string{}}).RequireSuccess()

	assert.Equal(t, "not_found", server.NewAnonymousClient().Get("/media/%s", salon.PhotoIDs[0]).GetOutcome())
}

func TestArchivedServiceLeavesMenu(t *testing.T) {
	server, salon, _ := StartWithSalon(t)

	server.SignIn(salon.Staff).Delete("/staff/services/%s", salon.Service.ID).RequireSuccess()

	assert.Empty(t, getSalonAsCustomer(server, salon).Services)
}

func TestCreateServiceStopsAtOneHundred(t *testing.T) {
	server, salon, _ := StartWithSalon(t)
	staff := server.SignIn(salon.Staff)

	outcomes := CountConcurrentOutcomes(100, func(int) *Response {
		return staff.Post("/staff/services", Body{"name": "Pedicure", "durationMin": 45, "priceCents": 4800})
	})

	assert.Equal(t, map[string]int{Success: 99, "limit_reached": 1}, outcomes)
}

func TestDeleteClosureReopensDate(t *testing.T) {
	server, salon, _ := StartWithSalon(t)
	staff := server.SignIn(salon.Staff)
	closure := Decode[openapi.SalonClosure](staff.Post("/staff/closures", Body{"startDate": "2027-06-07", "endDate": "2027-06-08"}))

	staff.Delete("/staff/closures/%s", closure.ID).RequireSuccess()

	assert.True(t, getSalonAsCustomer(server, salon).OpenStatus.IsOpen)
}

func TestUpdateCaptionReachesCustomers(t *testing.T) {
	server, salon, _ := StartWithSalon(t)
	item := server.CreatePortfolioItem(salon, "daisy", "Daisies")

	server.SignIn(salon.Staff).Patch("/staff/portfolio/"+item.ID.String(), Body{"caption": "Spring daisies"}).RequireSuccess()

	assert.Equal(t, "Spring daisies", getSalonAsCustomer(server, salon).Portfolio[0].Caption)
}

func TestDeletePortfolioItemMakesOfferUseCoverPhoto(t *testing.T) {
	server, salon, _ := StartWithSalon(t)
	server.SetPhotos(salon, "blush")
	item := server.CreatePortfolioItem(salon, "daisy", "Daisies")
	server.CreateOffer(salon, func(terms *model.OfferTerms) { terms.PortfolioItemID = &item.ID })

	server.SignIn(salon.Staff).Delete("/staff/portfolio/%s", item.ID).RequireSuccess()

	assert.Equal(t, salon.PhotoIDs[0], getSalonAsCustomer(server, salon).Offers[0].Photo.ID)
}
