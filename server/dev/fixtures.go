package main

import (
	"cmp"
	"fmt"
	"math/rand/v2"
	"net/http"
	"slices"
	"time"

	"github.com/gin-gonic/gin"

	"tenfold/dev/fixture"
	"tenfold/internal/codes"
	"tenfold/internal/model"
)

// fixtureLocalHour is the hour that it always is at a fixture salon, so that tests pass at any time of day.
const fixtureLocalHour = 11

// fixtureRequest is the starting state of one end-to-end test. e2e/support/fixtures.ts documents the fields.
type fixtureRequest struct {
	SalonName         string
	CustomerName      string
	HasNoPhotos       bool
	PointsBalance     int
	PointsEntryCount  int
	VoucherPointsCost int
	GiftCardCents     int
	IsCheckedIn       bool
	IsFavourite       bool
	Booking           *struct {
		Status      model.BookingStatus
		StartsInMin int
	}
	Offer *struct {
		Kind      model.OfferKind
		IsClaimed bool
		IsSoldOut bool
	}
}

// createFixture creates two salons two miles apart, a staff user, two customers and the requested state.
func (s *devServer) createFixture(c *gin.Context) {
	var request fixtureRequest
	if c.BindJSON(&request) != nil {
		return
	}
	builder := s.newBuilder(c.Request.Context())
	mainSalon, neighbourSalon := createFixtureSalons(builder, request)
	customer := builder.CreateUser(cmp.Or(request.CustomerName, "Maya Reyes"))
	timezone := mainSalon.Timezone.Location.String()
	response := gin.H{

		"salon":          describeSalon(mainSalon),
		"neighbourSalon": describeSalon(neighbourSalon),
		"staff":          describeUser(builder, mainSalon.Staff, timezone),
		"customer":       describeUser(builder, customer, timezone),
		"otherCustomer":  describeUser(builder, builder.CreateUser("Dana Kim"), timezone),
	}
	for range request.PointsEntryCount {
		builder.GrantPoints(customer, mainSalon, 50)
	}
	if request.PointsBalance > 0 {
		builder.GrantPoints(customer, mainSalon, request.PointsBalance)
	}
	if request.VoucherPointsCost > 0 {
		response["voucherCode"] = builder.CreateVoucher(customer, mainSalon, request.VoucherPointsCost).Code
	}
	if request.GiftCardCents > 0 {
		response["giftCardCode"] = builder.CreateGiftCard(customer, mainSalon, request.GiftCardCents).Code
	}
	if request.IsFavourite {
		builder.AddFavourite(customer, mainSalon)
	}
	if request.Booking != nil {
		response["bookingId"] = createFixtureBooking(builder, request, customer, mainSalon).ID
	}
	if request.Offer != nil {
		response["offerId"] = createFixtureOffer(builder, request, customer, mainSalon).ID
	}
	if request.IsCheckedIn {
		response["visitId"] = builder.CheckIn(customer, mainSalon).ID
	}
	c.JSON(http.StatusCreated, response)
}

// createFixtureSalons gives both salons a unique city at a random position, so that a search finds only them.
func createFixtureSalons(builder *fixture.Builder, request fixtureRequest) (mainSalon, neighbourSalon *fixture.Salon) {
	cityName := "Lark" + codes.Generate("bcdfghjkmnpqrstvwxz", 6)
	lat, lng := 40+8*rand.Float64(), -120+35*rand.Float64()
	// The sign of an Etc/GMT name is the opposite of its UTC offset.
	timezone := builder.LoadTimezone(fmt.Sprintf("Etc/GMT%+d", builder.Clock.Now().Hour()-fixtureLocalHour))
	createAt := func(name string, latOffset float64) *fixture.Salon {
		return builder.CreateSalon(func(row *model.Salon) {
			row.Name, row.City, row.State, row.Postcode = name, cityName, "MT", "59001"
			row.Lat, row.Lng, row.Timezone = lat+latOffset, lng, timezone
		})
	}
	mainSalon = createAt(cmp.Or(request.SalonName, "Rosewater Nails"), 0)
	if !request.HasNoPhotos {
		builder.SetPhotos(mainSalon, "blush")
	}
	return mainSalon, createAt("Amber Nail Studio", 0.029)
}

// createFixtureBooking rounds the start down to the slot grid.
func createFixtureBooking(builder *fixture.Builder, request fixtureRequest, customer *model.User, salon *fixture.Salon) (booking *model.Booking) {
	startAt := builder.Clock.Now().Add(time.Duration(request.Booking.StartsInMin) * time.Minute).Truncate(15 * time.Minute)
	status := request.Booking.Status
	requestTime := slices.MinFunc([]time.Time{builder.Clock.Now(), startAt.Add(-2 * time.Hour)}, time.Time.Compare)
	builder.RunAt(requestTime, func() {
		booking = builder.CreateBooking(customer, salon.Service, startAt)
		if status != model.BookingRequested && status != model.BookingDeclined {
			builder.DecideBooking(booking, model.BookingConfirmed)
		}
	})
	builder.DecideBooking(booking, status)
	return booking
}

func createFixtureOffer(builder *fixture.Builder, request fixtureRequest, customer *model.User, salon *fixture.Salon) *model.Offer {
	offer := builder.CreateOffer(salon, func(terms *model.OfferTerms) {
		terms.Kind, terms.MaxClaims, terms.EndsAt = request.Offer.Kind, new(1), terms.StartsAt.Add(45*time.Minute)
	})
	if request.Offer.IsClaimed {
		builder.ClaimOffer(customer, offer)
	}
	if request.Offer.IsSoldOut {
		builder.ClaimOffer(builder.CreateCustomer(), offer)
	}
	return offer
}

func describeSalon(salon *fixture.Salon) gin.H {
	return gin.H{"id": salon.ID, "name": salon.Name, "city": salon.City, "lat": salon.Lat, "lng": salon.Lng, "serviceId": salon.Service.ID}
}

func describeUser(builder *fixture.Builder, user *model.User, timezone string) gin.H {
	return gin.H{"userId": user.ID, "email": user.Email, "token": builder.CreateToken(user), "timezone": timezone}
}
