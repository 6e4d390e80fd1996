// Package services constructs the domain services that the HTTP API and the jobs call.
package services

import (
	"gorm.io/gorm"

	"tenfold/internal/account"
	"tenfold/internal/auth"
	"tenfold/internal/booking"
	"tenfold/internal/checkout"
	"tenfold/internal/discovery"
	"tenfold/internal/giftcard"
	"tenfold/internal/loyalty"
	"tenfold/internal/mail"
	"tenfold/internal/media"
	"tenfold/internal/notification"
	"tenfold/internal/offer"
	"tenfold/internal/salon"
	"tenfold/internal/tryon"
	"tenfold/internal/visit"
)

// Dependencies holds the adapters that an entry point supplies. CardProcessor and PushSender can be nil.
type Dependencies struct {
	DB            *gorm.DB
	AuthConfig    auth.Config
	MailSender    mail.Sender
	ObjectStore   media.ObjectStore
	NailDetector  tryon.NailDetector
	CardProcessor giftcard.Processor
	PushSender    notification.PushSender
}

// Services holds one instance of each domain service.
type Services struct {
	DB          *gorm.DB
	Accounts    *account.Service
	Auth        *auth.Service
	Bookings    *booking.Service
	Checkouts   *checkout.Service
	Deliverer   *notification.Deliverer
	Discovery   *discovery.Service
	GiftCards   *giftcard.Service
	Inbox       *notification.Inbox
	Loyalty     *loyalty.Service
	Media       *media.Service
	Offers      *offer.Service
	SalonEditor *salon.Editor
	TryOns      *tryon.Service
	Visits      *visit.Service
}

// New returns the Services on dependencies.
func New(dependencies Dependencies) *Services {
	db := dependencies.DB
	mediaService := media.NewService(db, dependencies.ObjectStore)
	return &Services{
		DB:          db,
		Accounts:    account.NewService(db),
		Auth:        auth.NewService(db, dependencies.MailSender, dependencies.AuthConfig),
		Bookings:    booking.NewService(db),
		Checkouts:   checkout.NewService(db),
		Deliverer:   notification.NewDeliverer(db, dependencies.MailSender, dependencies.PushSender),
		Discovery:   discovery.NewService(db, dependencies.CardProcessor != nil),
		GiftCards:   giftcard.NewService(db, dependencies.CardProcessor),
		Inbox:       notification.NewInbox(db),
		Loyalty:     loyalty.NewService(db),
		Media:       mediaService,
		Offers:      offer.NewService(db),
		SalonEditor: salon.NewEditor(db),
		TryOns:      tryon.NewService(db, mediaService, dependencies.NailDetector),
		Visits:      visit.NewService(db),
	}
}
