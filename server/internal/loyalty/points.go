// Package loyalty holds the points ledger and the vouchers that points buy.
package loyalty

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/apperror"
	"tenfold/internal/database"
	"tenfold/internal/model"
	"tenfold/internal/pagination"
	"tenfold/internal/realtime"
)

// ErrInsufficientPoints reports a debit above the balance.
var ErrInsufficientPoints = apperror.New(http.StatusConflict, "insufficient_points", "Not enough points")

// Service reads and redeems the points of a user.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// ListEntries returns the ledger of userID, newest first, with Salon loaded.
func (s *Service) ListEntries(ctx context.Context, userID uuid.UUID, cursor *string) (pagination.Page[model.PointsEntry], error) {
	query := s.db.WithContext(ctx).Preload("Salon").Where("user_id = ?", userID)
	return pagination.FindNewestFirst[model.PointsEntry](query, cursor)
}

// AwardPoints credits checkout.PointsAwarded to userID.
func AwardPoints(tx *gorm.DB, userID uuid.UUID, checkout *model.Checkout) error {
	return appendEntry(tx, model.PointsEntry{
		UserID:  userID,
		SalonID: &checkout.SalonID,
		Delta:   checkout.PointsAwarded,
		Reason:  model.PointsVisit,
		RefID:   checkout.ID,
	})
}

// Reversal is the outcome of ReversePoints.
type Reversal struct {
	UnrecoveredPoints int
	VoidedVoucherIDs  []uuid.UUID
}

// ReversePoints debits checkout.PointsAwarded from the locked user. While the balance is too low it voids
// active vouchers, newest first, and returns their points. The debit then stops at a balance of 0.
func ReversePoints(tx *gorm.DB, user *model.User, checkout *model.Checkout) (Reversal, error) {
	vouchers, err := database.FindAll[model.Voucher](
		WhereVoucherUsable(tx).Clauses(database.RowLock).Where("user_id = ?", user.ID).Order("created_at DESC, id DESC"))
	if err != nil {
		return Reversal{}, err
	}
	var reversal Reversal
	pointsBalance := user.PointsBalance
	for _, voucher := range vouchers {
		if pointsBalance >= checkout.PointsAwarded {
			break
		}
		if err := voidVoucher(tx, &voucher, model.PointsReversal, voucher.PointsCost); err != nil {
			return Reversal{}, err
		}
		pointsBalance += voucher.PointsCost
		reversal.VoidedVoucherIDs = append(reversal.VoidedVoucherIDs, voucher.ID)
	}
	recoveredPoints := min(pointsBalance, checkout.PointsAwarded)
	reversal.UnrecoveredPoints = checkout.PointsAwarded - recoveredPoints
	return reversal, appendEntry(tx, model.PointsEntry{
		UserID:  user.ID,
		SalonID: &checkout.SalonID,
		Delta:   -recoveredPoints,
		Reason:  model.PointsReversal,
		RefID:   checkout.ID,
	})
}

// appendEntry is the only writer of users.points_balance, so the balance always equals the sum of the ledger.
func appendEntry(tx *gorm.DB, entry model.PointsEntry) error {
	result := tx.Model(&model.User{}).Where("id = ? AND points_balance + ? >= 0", entry.UserID, entry.Delta).
		Update("points_balance", gorm.Expr("points_balance + ?", entry.Delta))
	if err := database.RequireAffectedRow(result, ErrInsufficientPoints); err != nil {
		return err
	}
	if err := tx.Create(&entry).Error; err != nil {
		return fmt.Errorf("create %s entry for user %s: %w", entry.Reason, entry.UserID, err)
	}
	return realtime.PublishWalletChanged(tx, entry.UserID)
}
