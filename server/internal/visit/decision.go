package visit

import (
	"context"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/apperror"
	"tenfold/internal/booking"
	"tenfold/internal/database"
	"tenfold/internal/loyalty"
	"tenfold/internal/model"
	"tenfold/internal/notification"
	"tenfold/internal/realtime"
)

// ErrAlreadyDecided reports a visit that is approved, rejected or past its ExpiresAt.
var ErrAlreadyDecided = apperror.New(http.StatusConflict, "visit_already_decided", "This visit has already been handled")

// LockVisit locks the customer of one visit of salonID, then the visit, and returns it with User and Salon loaded.
func LockVisit(tx *gorm.DB, salonID, visitID uuid.UUID) (*model.Visit, error) {
	customer, err := database.LockOne[model.User](
		tx.Where("id = (SELECT user_id FROM visits WHERE id = ? AND salon_id = ?)", visitID, salonID))
	if err != nil {
		return nil, err
	}
	visit, err := database.LockOne[model.Visit](tx.Preload("Salon").Where("id = ?", visitID))
	if err != nil {
		return nil, err
	}
	visit.User = customer
	return visit, nil
}

// LockPendingVisit is LockVisit for a visit that staff can still decide.
func LockPendingVisit(tx *gorm.DB, salonID, visitID uuid.UUID) (*model.Visit, error) {
	visit, err := LockVisit(tx, salonID, visitID)
	if err != nil {
		return nil, err
	}
	if visit.Status != model.VisitPending || !tx.NowFunc().Before(visit.ExpiresAt) {
		return nil, ErrAlreadyDecided
	}
	return visit, nil
}

// ApproveVisit awards the points of checkout for the locked visit and completes the visit's booking.
func ApproveVisit(tx *gorm.DB, visit *model.Visit, checkout *model.Checkout) error {
	err := database.UpdateColumns(tx, visit, database.Columns{
		"status":             model.VisitApproved,
		"amount_cents":       checkout.NetCents(),
		"points_awarded":     checkout.PointsAwarded,
		"unrecovered_points": visit.UnrecoveredPoints - checkout.PointsWithheld,
		"decided_by":         checkout.StaffID,
	})
	if err != nil {
		return err
	}
	if err := loyalty.AwardPoints(tx, visit.UserID, checkout); err != nil {
		return err
	}
	if visit.BookingID != nil {
		if err := booking.CompleteIfOpen(tx, *visit.BookingID); err != nil {
			return err
		}
	}
	params := model.NotificationParams{Points: checkout.PointsAwarded}
	return announceDecision(tx, visit, realtime.VisitApproved, model.NotificationPointsAwarded, params)
}

// ReopenVisit reverses the points of the voided checkout and returns the locked visit to pending for decisionPeriod.
func ReopenVisit(tx *gorm.DB, visit *model.Visit, checkout *model.Checkout) error {
	reversal, err := loyalty.ReversePoints(tx, visit.User, checkout)
	if err != nil {
		return err
	}
	if err := booking.DetachVouchers(tx, reversal.VoidedVoucherIDs); err != nil {
		return err
	}
	err = database.UpdateColumns(tx, visit, database.Columns{
		"status":             model.VisitPending,
		"amount_cents":       nil,
		"points_awarded":     0,
		"unrecovered_points": visit.UnrecoveredPoints + checkout.PointsWithheld + reversal.UnrecoveredPoints,
		"decided_by":         nil,
		"expires_at":         tx.NowFunc().Add(decisionPeriod),
	})
	if err != nil {
		return err
	}
	params := model.NotificationParams{AmountCents: checkout.BillCents}
	return announceDecision(tx, visit, realtime.VisitChanged, model.NotificationCheckoutVoided, params)
}

// RejectVisit rejects one pending visit at the salon of staff. Repeating the rejection changes nothing.
func (s *Service) RejectVisit(ctx context.Context, staff *model.User, visitID uuid.UUID) (*model.Visit, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		visit, err := LockVisit(tx, *staff.SalonID, visitID)
		if err != nil || visit.Status == model.VisitRejected {
			return err
		}
		if visit.Status == model.VisitApproved {
			return ErrAlreadyDecided
		}
		return markRejected(tx, visit, &staff.ID)
	})
	if err != nil {
		return nil, err
	}
	return s.GetStaffVisit(ctx, *staff.SalonID, visitID)
}

// RejectExpiredVisits rejects each pending visit past its ExpiresAt.
func (s *Service) RejectExpiredVisits(ctx context.Context) error {
	isExpired := gorm.Expr("status = 'pending' AND expires_at <= ?", s.db.NowFunc())
	rejectVisit := func(tx *gorm.DB, visit *model.Visit) error { return markRejected(tx, visit, nil) }
	return database.ForEachLockedRow(s.db.WithContext(ctx), isExpired, rejectVisit, "Salon")
}

func markRejected(tx *gorm.DB, visit *model.Visit, staffID *uuid.UUID) error {
	if err := database.UpdateColumns(tx, visit, database.Columns{"status": model.VisitRejected, "decided_by": staffID}); err != nil {
		return err
	}
	return announceDecision(tx, visit, realtime.VisitChanged, model.NotificationVisitRejected, model.NotificationParams{})
}

func announceDecision(tx *gorm.DB, visit *model.Visit, eventType realtime.EventType, notificationType model.NotificationType, params model.NotificationParams) error {
	if err := publishEvent(tx, visit, eventType); err != nil {
		return err
	}
	params.SalonName = visit.Salon.Name
	return notification.NotifyUsers(tx, notification.Event{Type: notificationType, SubjectID: visit.ID, Params: params}, visit.UserID)
}
