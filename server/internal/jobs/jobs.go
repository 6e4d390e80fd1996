// Package jobs runs the periodic jobs on asynq. Each job scans PostgreSQL for due rows and is idempotent,
// so losing Redis or running a job twice loses and doubles nothing.
package jobs

import (
	"context"
	"time"

	"tenfold/internal/idempotency"
	"tenfold/internal/ratelimit"
	"tenfold/internal/services"
)

// Job is a function that runs once per Interval.
type Job struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// ListJobs returns every job. The delivery jobs come last, so one pass in this order delivers what the others create.
func ListJobs(domain *services.Services) []Job {
	return []Job{
		{"decline_unanswered_requests", time.Minute, domain.Bookings.DeclineUnansweredRequests},
		{"send_booking_reminders", time.Minute, domain.Bookings.SendReminders},
		{"reject_expired_visits", time.Minute, domain.Visits.RejectExpiredVisits},
		{"expire_vouchers", time.Minute, domain.Loyalty.ExpireVouchers},
		{"send_voucher_reminders", time.Minute, domain.Loyalty.SendExpiryReminders},
		{"announce_offers", 10 * time.Second, domain.Offers.AnnounceOffers},
		{"delete_unpaid_gift_cards", time.Minute, domain.GiftCards.DeleteUnpaidCards},
		{"purge_deleted_users", 10 * time.Minute, domain.Accounts.PurgeDeletedUsers},
		{"delete_expired_media", time.Minute, domain.Media.DeleteExpiredMedia},
		{"delete_expired_checkin_codes", time.Minute, domain.Visits.DeleteExpiredCodes},
		{"delete_expired_credentials", 10 * time.Minute, domain.Auth.DeleteExpiredCredentials},
		{"delete_expired_rate_limits", 10 * time.Minute, func(ctx context.Context) error {
			return ratelimit.DeleteExpiredCounters(ctx, domain.DB)
		}},
		{"delete_expired_idempotency_keys", 10 * time.Minute, func(ctx context.Context) error {
			return idempotency.DeleteExpiredKeys(ctx, domain.DB)
		}},
		{"deliver_notifications", 2 * time.Second, domain.Deliverer.DeliverNotifications},
		{"deliver_mail", 2 * time.Second, domain.Deliverer.DeliverMail},
	}
}
