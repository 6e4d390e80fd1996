// Package visit checks customers in with a rotating code and records the decision of staff.
package visit

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/apperror"
	"tenfold/internal/auth"
	"tenfold/internal/booking"
	"tenfold/internal/database"
	"tenfold/internal/idempotency"
	"tenfold/internal/model"
	"tenfold/internal/notification"
	"tenfold/internal/realtime"
	"tenfold/internal/salon"
)

// decisionPeriod is the time that staff have to approve a pending visit.
const decisionPeriod = 24 * time.Hour

// ErrAlreadyCheckedIn reports a second check-in at one salon on one salon-local date.
var ErrAlreadyCheckedIn = apperror.New(http.StatusConflict, "already_checked_in", "Already checked in today")

// Service manages check-in codes and visits. Each returned visit has Salon loaded.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// CheckIn creates a pending visit of userID at the salon that displays typedCode.
func (s *Service) CheckIn(ctx context.Context, key idempotency.Key, userID uuid.UUID, typedCode string) (*model.Visit, error) {
	db := s.db.WithContext(ctx)
	code, err := findStoredCode(db, userID, typedCode)
	if err != nil {
		return nil, err
	}
	visitID, err := idempotency.RunOnce(db, key, func(tx *gorm.DB, visitID uuid.UUID) error {
		if tx.NowFunc().After(code.ExpiresAt) {
			return ErrCodeExpired
		}
		return createVisit(tx, &model.Visit{Record: model.Record{ID: visitID}, UserID: userID, SalonID: code.SalonID})
	})
	if err != nil {
		return nil, err
	}
	return s.GetVisit(ctx, userID, visitID)
}

// GetVisit returns one visit of userID.
func (s *Service) GetVisit(ctx context.Context, userID, visitID uuid.UUID) (*model.Visit, error) {
	return database.FindOne[model.Visit](s.db.WithContext(ctx).Preload("Salon").Where("id = ? AND user_id = ?", visitID, userID))
}

// ListPendingVisits returns the visits of userID that await a decision, oldest first.
func (s *Service) ListPendingVisits(ctx context.Context, userID uuid.UUID) ([]model.Visit, error) {
	return listPending(s.db.WithContext(ctx).Preload("Salon").Where("user_id = ?", userID))
}

func listPending(query *gorm.DB) ([]model.Visit, error) {
	return database.FindAll[model.Visit](query.Where("status = 'pending' AND expires_at > ?", query.NowFunc()).Order("created_at, id"))
}

// createVisit completes and inserts visit, which has its ID, UserID and SalonID set.
func createVisit(tx *gorm.DB, visit *model.Visit) error {
	visitedSalon, err := salon.FindSalon(tx, visit.SalonID)
	if err != nil {
		return err
	}
	if _, err := auth.LockCaller(tx, visit.UserID); err != nil {
		return err
	}
	now := tx.NowFunc()
	visit.Status, visit.LocalDate, visit.ExpiresAt = model.VisitPending, visitedSalon.GetLocalDate(now), now.Add(decisionPeriod)
	if visit.BookingID, err = booking.FindCheckinBookingID(tx, visit.UserID, visitedSalon, visit.LocalDate); err != nil {
		return err
	}
	isInserted, err := database.InsertIfAbsent(tx, visit)
	if err != nil {
		return err
	}
	if !isInserted {
		return ErrAlreadyCheckedIn
	}
	if err := publishEvent(tx, visit, realtime.VisitChanged); err != nil {
		return err
	}
	event := notification.Event{Type: model.NotificationStaffCheckedIn, SubjectID: visit.ID, ActorID: &visit.UserID}
	return notification.NotifyStaff(tx, event, visit.SalonID)
}

func publishEvent(tx *gorm.DB, visit *model.Visit, eventType realtime.EventType) error {
	return realtime.Publish(tx, realtime.Event{Type: eventType, ResourceID: visit.ID}, visit.UserID, visit.SalonID)
}
