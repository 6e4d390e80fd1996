package notification

import (
	"strings"

	"tenfold/internal/i18n"
	"tenfold/internal/model"
)

// category selects the user's push preference. It is also the ID of the Android notification channel.
type category string

const (
	categoryBookings category = "bookings"
	categoryRewards  category = "rewards"
	categoryOffers   category = "offers"
)

type typeSettings struct {
	category category
	// linkPath follows "tenfold://". Its {id} is the notification's SubjectID.
	linkPath string
	// hasMailFallback sends the notification by e-mail to a user without a push token.
	hasMailFallback bool
}

var settingsByType = map[model.NotificationType]typeSettings{
	model.NotificationBookingConfirmed:      {category: categoryBookings, linkPath: "bookings/{id}", hasMailFallback: true},
	model.NotificationBookingDeclined:       {category: categoryBookings, linkPath: "bookings/{id}", hasMailFallback: true},
	model.NotificationBookingReminder:       {category: categoryBookings, linkPath: "bookings/{id}", hasMailFallback: true},
	model.NotificationBookingCancelled:      {category: categoryBookings, linkPath: "bookings/{id}", hasMailFallback: true},
	model.NotificationPointsAwarded:         {category: categoryRewards, linkPath: "visits/{id}"},
	model.NotificationVisitRejected:         {category: categoryRewards, linkPath: "visits/{id}"},
	model.NotificationCheckoutVoided:        {category: categoryRewards, linkPath: "points"},
	model.NotificationVoucherExpiring:       {category: categoryRewards, linkPath: "vouchers/{id}"},
	model.NotificationGiftCardReceived:      {category: categoryRewards, linkPath: "gift-cards/{id}"},
	model.NotificationOfferStarted:          {category: categoryOffers, linkPath: "offers/{id}"},
	model.NotificationStaffBookingRequested: {category: categoryBookings, linkPath: "staff/bookings/{id}", hasMailFallback: true},
	model.NotificationStaffBookingCreated:   {category: categoryBookings, linkPath: "staff/bookings/{id}", hasMailFallback: true},
	model.NotificationStaffBookingCancelled: {category: categoryBookings, linkPath: "staff/bookings/{id}", hasMailFallback: true},
	model.NotificationStaffCheckedIn:        {category: categoryBookings, linkPath: "staff/queue"},
}

func isPushEnabled(preferences model.PushPreferences, notificationCategory category) bool {
	return map[category]bool{
		categoryBookings: preferences.Bookings,
		categoryRewards:  preferences.Rewards,
		categoryOffers:   preferences.Offers,
	}[notificationCategory]
}

// Text is a notification as its recipient reads it.
type Text struct {
	Title string
	Body  string
	Link  string
}

// RenderText returns the Text of row in language. row.Actor must be loaded.
func RenderText(row *model.Notification, language string) Text {
	params := i18n.Params{
		"SalonName":   row.Params.SalonName,
		"ServiceName": row.Params.ServiceName,
		"OfferTitle":  row.Params.OfferTitle,
		"Points":      i18n.FormatInteger(row.Params.Points),
		"Amount":      i18n.FormatCents(row.Params.AmountCents),
		"StartTime":   i18n.FormatDateTime(language, row.Params.LocalStart) + " " + row.Params.Zone,
		"ActorName":   GetActorName(row.Actor, language),
	}
	messagePrefix := "notification." + string(row.Type)
	return Text{
		Title: i18n.Translate(language, messagePrefix+".title", params),
		Body:  i18n.Translate(language, messagePrefix+".body", params),
		Link:  "tenfold://" + strings.Replace(settingsByType[row.Type].linkPath, "{id}", row.SubjectID.String(), 1),
	}
}

// GetActorName returns the display name of actor, or a generic term in language when it has none.
func GetActorName(actor *model.User, language string) string {
	if actor == nil || actor.DisplayName == "" {
		return i18n.Translate(language, "anonymousUser", nil)
	}
	return actor.DisplayName
}
