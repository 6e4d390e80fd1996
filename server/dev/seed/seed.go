// Package seed fills an empty dev database with fictional salons and activity, dated relative to today.
package seed

import (
	"sync"
	"time"

	"tenfold/dev/fixture"
	"tenfold/internal/booking"
	"tenfold/internal/checkout"
	"tenfold/internal/database"
	"tenfold/internal/giftcard"
	"tenfold/internal/idempotency"
	"tenfold/internal/model"
)

const day = 24 * time.Hour

// CreateSeedData creates the salons, and the history of the two test logins.
func CreateSeedData(builder *fixture.Builder) {
	salons := make([]*seededSalon, len(salonLocations))
	var creations sync.WaitGroup
	for index := range salons {
		creations.Go(func() { salons[index] = createSalon(builder, index) })
	}
	creations.Wait()

	petal, juniper := salons[0], salons[1]
	customer := builder.CreateCustomer()
	builder.UpdateRow(customer, database.Columns{"email": "customer@tenfold.test", "phone": "(512) 555-0117"})
	builder.UpdateRow(petal.Staff, database.Columns{"email": "staff@tenfold.test"})
	builder.AddFavourite(customer, petal.Salon)
	builder.AddFavourite(customer, salons[2].Salon)

	createCustomerHistory(builder, customer, salons)
	createGiftCards(builder, customer, petal, juniper)
	createSchedule(builder, petal)
	createOffers(builder, customer, salons)
	builder.RequireNoError(builder.DB.Exec("UPDATE notifications SET deliver_at = NULL").Error)
	builder.RequireNoError(builder.DB.Exec("UPDATE notifications SET read_at = created_at WHERE created_at < ?", builder.Clock.Now().Add(-time.Hour)).Error)
}

func createCustomerHistory(builder *fixture.Builder, customer *model.User, salons []*seededSalon) {
	petal := salons[0]
	pastVisits := []struct {
		daysAgo     int
		salon       *seededSalon
		serviceName string
	}{
		{96, petal, "Gel-X full set"},
		{74, salons[2], "Spa pedicure"},
		{53, petal, "Dip powder"},
		{33, salons[4], "Custom nail art"},
		{12, petal, "Gel manicure"},
	}
	for _, visit := range pastVisits {
		startAt := builder.GetLocalInstant(visit.salon.Salon, -visit.daysAgo, 14, 0)
		simulateAppointment(builder, customer, visit.salon, visit.serviceName, startAt)
	}

	var reservedVoucher *model.Voucher
	builder.RunAt(builder.Clock.Now().Add(-30*day), func() { builder.RedeemPoints(customer, 500) })
	builder.RunAt(builder.Clock.Now().Add(-2*day), func() { reservedVoucher = builder.RedeemPoints(customer, 1000) })
	nextBooking := builder.RequestBooking(customer, booking.Request{
		ServiceID: petal.Service.ID,
		StartAt:   builder.GetLocalInstant(petal.Salon, 2, 10, 30),
		VoucherID: &reservedVoucher.ID,
		TryOnID:   &builder.CreateTryOn(customer, "Peach Aura").ID,
	})
	builder.DecideBooking(nextBooking, model.BookingConfirmed)
	builder.CreateBooking(customer, salons[2].services["Spa pedicure"], builder.GetLocalInstant(salons[2].Salon, 9, 16, 0))
}

func createGiftCards(builder *fixture.Builder, customer *model.User, petal, juniper *seededSalon) {
	builder.RunAt(builder.Clock.Now().Add(-25*day), func() {
		sender := builder.CreateUser("Sofía Reyes")
		builder.RequireNoError(builder.GiftCards.TransferCard(builder.Context, idempotency.Key{}, sender, giftcard.Transfer{
			CardID:  builder.CreateGiftCard(sender, juniper.Salon, 5000).ID,
			Email:   customer.Email,
			Message: "Happy birthday! Get the sparkly ones.",
		}))
	})
	builder.RunAt(builder.Clock.Now().Add(-20*day), func() {
		card := builder.CreateGiftCard(customer, petal.Salon, 10000)
		builder.CreateCheckout(petal.Salon, checkout.Request{BillCents: 6400, GiftCardCode: card.Code})
	})
}
