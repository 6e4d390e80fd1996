package booking

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/model"
	"tenfold/internal/notification"
	"tenfold/internal/realtime"
)

// announceRequest reports a new or moved customer booking to staff, and an automatic confirmation to the customer.
func announceRequest(tx *gorm.DB, booking *model.Booking) error {
	if err := publishChange(tx, booking); err != nil {
		return err
	}
	if booking.Status == model.BookingRequested {
		return notifyStaff(tx, booking, model.NotificationStaffBookingRequested)
	}
	if err := notifyStaff(tx, booking, model.NotificationStaffBookingCreated); err != nil {
		return err
	}
	return notifyCustomer(tx, booking, model.NotificationBookingConfirmed)
}

func publishChange(tx *gorm.DB, booking *model.Booking) error {
	topics := []uuid.UUID{booking.SalonID}
	if booking.UserID != nil {
		topics = append(topics, *booking.UserID)
	}
	return realtime.Publish(tx, realtime.Event{Type: realtime.BookingChanged, ResourceID: booking.ID}, topics...)
}

// notifyCustomer does nothing for a guest booking.
func notifyCustomer(tx *gorm.DB, booking *model.Booking, notificationType model.NotificationType) error {
	if booking.UserID == nil {
		return nil
	}
	return notification.NotifyUsers(tx, buildEvent(booking, notificationType), *booking.UserID)
}

func notifyStaff(tx *gorm.DB, booking *model.Booking, notificationType model.NotificationType) error {
	event := buildEvent(booking, notificationType)
	event.ActorID = booking.UserID
	return notification.NotifyStaff(tx, event, booking.SalonID)
}

func buildEvent(booking *model.Booking, notificationType model.NotificationType) notification.Event {
	localStart := booking.StartAt.In(booking.Salon.Timezone.Location)
	return notification.Event{
		Type:      notificationType,
		SubjectID: booking.ID,
		Params: model.NotificationParams{
			SalonName:   booking.Salon.Name,
			ServiceName: booking.ServiceName,
			LocalStart:  localStart,
			Zone:        localStart.Format("MST"),
		},
	}
}
