package booking_test

import (
	"time"

	"tenfold/dev/fixture"
	. "tenfold/dev/testserver"
	"tenfold/internal/model"
	"tenfold/internal/salon"
)

func postBooking(server *Server, customer *model.User, service *model.Service, startAt time.Time) *Response {
	return server.SignIn(customer).Post("/bookings", Body{"serviceId": service.ID, "startAt": startAt})
}

func createService(server *Server, owner *fixture.Salon, durationMin int) *model.Service {
	return server.CreateService(owner, salon.ServiceTerms{Name: "Pedicure", DurationMin: durationMin, PriceCents: 4800})
}

func createClosure(server *Server, owner *fixture.Salon, startDate, endDate string) {
	server.SignIn(owner.Staff).Post("/staff/closures", Body{"startDate": startDate, "endDate": endDate}).RequireSuccess()
}
