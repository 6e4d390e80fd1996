package seed

import (
	"fmt"
	"time"

	"tenfold/dev/fixture"
	"tenfold/internal/booking"
	"tenfold/internal/checkout"
	"tenfold/internal/database"
	"tenfold/internal/model"
)

var dailyAppointments = []struct {
	customerName string
	serviceName  string
	hour, minute int
}{
	{"Priya Shah", "Classic manicure", 9, 0},
	{"Elena Vargas", "Spa pedicure", 9, 30},
	{"Jo Whitaker", "Dip powder", 11, 0},
	{"Tess Bennett", "Gel manicure", 11, 45},
	{"Amara Okafor", "Gel-X full set", 13, 30},
	{"Thảo Nguyễn", "Custom nail art", 15, 15},
	{"Camille Laurent", "Gel manicure", 16, 30},
	{"Renee Carter", "Spa pedicure", 17, 45},
}

// createSchedule gives staffSalon full days around today, two open requests and a customer in the queue.
func createSchedule(builder *fixture.Builder, staffSalon *seededSalon) {
	for index, appointment := range dailyAppointments {
		customer := builder.CreateUser(appointment.customerName)
		builder.UpdateRow(customer, database.Columns{"phone": fmt.Sprintf("(512) 555-01%02d", 20+index)})
		for _, dayOffset := range []int{-1 - index, 0, 1 + index%2*2} {
			startAt := builder.GetLocalInstant(staffSalon.Salon, dayOffset, appointment.hour, appointment.minute)
			simulateAppointment(builder, customer, staffSalon, appointment.serviceName, startAt)
		}
	}
	dana := builder.CreateUser("Dana Kim")
	builder.RequestBooking(dana, booking.Request{
		TryOnID:   &builder.CreateTryOn(dana, "Cat Eye").ID,
		ServiceID: staffSalon.services["Gel-X full set"].ID,
		StartAt:   builder.GetLocalInstant(staffSalon.Salon, 3, 14, 0),
		Note:      "I have an old set that needs to come off first.",
	})
	builder.CreateBooking(builder.CreateUser("Noor Haddad"), staffSalon.Service, builder.GetLocalInstant(staffSalon.Salon, 5, 12, 15))
	builder.RunAt(builder.Clock.Now().Add(-20*time.Minute), func() { builder.CheckIn(builder.CreateUser("Alex Moreno"), staffSalon.Salon) })
}

// simulateAppointment books and confirms an appointment, then runs its check-in and checkout if their times have passed.
func simulateAppointment(builder *fixture.Builder, customer *model.User, visited *seededSalon, serviceName string, startAt time.Time) {
	now, service := builder.Clock.Now(), visited.services[serviceName]
	builder.RunAt(startAt.Add(-5*day), func() { builder.CreateConfirmedBooking(customer, service, startAt) })

	var visit *model.Visit
	if checkinTime := startAt.Add(-4 * time.Minute); checkinTime.Before(now) {
		builder.RunAt(checkinTime, func() { visit = builder.CheckIn(customer, visited.Salon) })
	}
	if checkoutTime := startAt.Add(service.Duration()); checkoutTime.Before(now) {
		builder.RunAt(checkoutTime, func() {
			builder.CreateCheckout(visited.Salon, checkout.Request{BillCents: service.PriceCents, VisitID: &visit.ID})
		})
	}
}
