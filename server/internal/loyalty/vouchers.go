package loyalty

import (
	"context"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/apperror"
	"tenfold/internal/codes"
	"tenfold/internal/database"
	"tenfold/internal/idempotency"
	"tenfold/internal/model"
	"tenfold/internal/realtime"
)

// VoucherCodeLength is the number of characters in a voucher code.
const VoucherCodeLength = 8

const (
	voucherLifetime  = 90 * 24 * time.Hour
	reminderLeadTime = 7 * 24 * time.Hour
)

// ErrVoucherExpired reports a voucher that is void or past its ExpiresAt.
var ErrVoucherExpired = apperror.New(http.StatusConflict, "voucher_expired", "This voucher has expired")

// RedeemPoints debits pointsCost from userID and returns the new voucher of that tier.
func (s *Service) RedeemPoints(ctx context.Context, key idempotency.Key, userID uuid.UUID, pointsCost int) (*model.Voucher, error) {
	tierIndex := slices.IndexFunc(Tiers, func(tier Tier) bool { return tier.PointsCost == pointsCost })
	if tierIndex < 0 {
		return nil, apperror.NewValidationError("pointsCost", "must be the cost of a reward tier")
	}
	voucherID, err := idempotency.RunOnce(s.db.WithContext(ctx), key, func(tx *gorm.DB, voucherID uuid.UUID) error {
		debit := model.PointsEntry{UserID: userID, Delta: -pointsCost, Reason: model.PointsRedemption, RefID: voucherID}
		if err := appendEntry(tx, debit); err != nil {
			return err
		}
		expiresAt := tx.NowFunc().Add(voucherLifetime)
		return tx.Create(&model.Voucher{
			Record:     model.Record{ID: voucherID},
			UserID:     userID,
			Code:       codes.Generate(codes.CrockfordBase32, VoucherCodeLength),
			ValueCents: Tiers[tierIndex].ValueCents,
			PointsCost: pointsCost,
			Status:     model.VoucherActive,
			ExpiresAt:  expiresAt,
			RemindAt:   new(expiresAt.Add(-reminderLeadTime)),
		}).Error
	})
	if err != nil {
		return nil, err
	}
	return s.GetVoucher(ctx, userID, voucherID)
}

// GetVoucher returns one voucher of userID, with ReservingBooking loaded.
func (s *Service) GetVoucher(ctx context.Context, userID, voucherID uuid.UUID) (*model.Voucher, error) {
	return database.FindOne[model.Voucher](
		model.PreloadReservingBooking(s.db.WithContext(ctx)).Where("id = ? AND user_id = ?", voucherID, userID))
}

// ListUsableVouchers returns the active, unexpired vouchers of userID, soonest expiry first.
func (s *Service) ListUsableVouchers(ctx context.Context, userID uuid.UUID) ([]model.Voucher, error) {
	return database.FindAll[model.Voucher](s.db.WithContext(ctx).Scopes(model.PreloadReservingBooking, WhereVoucherUsable).
		Where("user_id = ?", userID).Order("expires_at, id"))
}

// LockUsableVoucher locks the voucher that query selects, with ReservingBooking loaded, or returns why it is unusable.
func LockUsableVoucher(query *gorm.DB) (*model.Voucher, error) {
	voucher, err := database.LockOne[model.Voucher](model.PreloadReservingBooking(query))
	switch {
	case err != nil:
		return nil, err
	case voucher.Status == model.VoucherUsed:
		return nil, apperror.ErrAlreadyUsed
	case voucher.Status == model.VoucherVoid || !query.NowFunc().Before(voucher.ExpiresAt):
		return nil, ErrVoucherExpired
	default:
		return voucher, nil
	}
}

// ConsumeVoucher marks a voucher from LockUsableVoucher as used at salonID.
func ConsumeVoucher(tx *gorm.DB, voucher *model.Voucher, salonID uuid.UUID) error {
	return updateVoucher(tx, voucher,
		database.Columns{"status": model.VoucherUsed, "salon_id_used": salonID, "used_at": tx.NowFunc()})
}

// RestoreVoucher returns the used voucherID to active, with its original expiry.
func RestoreVoucher(tx *gorm.DB, voucherID uuid.UUID) error {
	voucher, err := database.LockOne[model.Voucher](tx.Where("id = ?", voucherID))
	if err != nil {
		return err
	}
	return updateVoucher(tx, voucher, database.Columns{"status": model.VoucherActive, "salon_id_used": nil, "used_at": nil})
}

// ExpireUserVouchers ends the validity of every usable voucher of userID now.
func ExpireUserVouchers(tx *gorm.DB, userID uuid.UUID) error {
	return WhereVoucherUsable(tx.Model(&model.Voucher{})).Where("user_id = ?", userID).Update("expires_at", tx.NowFunc()).Error
}

// voidVoucher voids the locked voucher and records that in the ledger with reason and returnedPoints.
func voidVoucher(tx *gorm.DB, voucher *model.Voucher, reason model.PointsReason, returnedPoints int) error {
	if err := updateVoucher(tx, voucher, database.Columns{"status": model.VoucherVoid}); err != nil {
		return err
	}
	return appendEntry(tx, model.PointsEntry{UserID: voucher.UserID, Delta: returnedPoints, Reason: reason, RefID: voucher.ID})
}

func updateVoucher(tx *gorm.DB, voucher *model.Voucher, columns database.Columns) error {
	if err := database.UpdateColumns(tx, voucher, columns); err != nil {
		return err
	}
	return realtime.PublishWalletChanged(tx, voucher.UserID)
}

// WhereVoucherUsable restricts a voucher query to the active, unexpired rows.
func WhereVoucherUsable(query *gorm.DB) *gorm.DB {
	return query.Where("status = 'active' AND expires_at > ?", query.NowFunc())
}
