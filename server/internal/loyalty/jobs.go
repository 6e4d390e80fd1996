package loyalty

import (
	"context"

	"gorm.io/gorm"

	"tenfold/internal/database"
	"tenfold/internal/model"
	"tenfold/internal/notification"
)

// ExpireVouchers voids each active voucher past its ExpiresAt. The ledger entry has delta 0: the points are not returned.
func (s *Service) ExpireVouchers(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	isExpired := gorm.Expr("status = 'active' AND expires_at <= ?", db.NowFunc())
	// The batch locks users rather than vouchers, because the lock order puts a user before its vouchers.
	hasExpiredVoucher := gorm.Expr("id IN (SELECT user_id FROM vouchers WHERE ?)", isExpired)
	return database.ForEachLockedRow(db, hasExpiredVoucher, func(tx *gorm.DB, user *model.User) error {
		vouchers, err := database.FindAll[model.Voucher](tx.Clauses(database.RowLock).Where(isExpired).Where("user_id = ?", user.ID))
		if err != nil {
			return err
		}
		for _, voucher := range vouchers {
			if err := voidVoucher(tx, &voucher, model.PointsExpiry, 0); err != nil {
				return err
			}
		}
		return nil
	})
}

// SendExpiryReminders notifies the owner of each usable voucher once, reminderLeadTime before it expires.
func (s *Service) SendExpiryReminders(ctx context.Context) error {
	now := s.db.NowFunc()
	isDue := gorm.Expr("status = 'active' AND remind_at <= ? AND expires_at > ?", now, now)
	return database.ForEachLockedRow(s.db.WithContext(ctx), isDue, func(tx *gorm.DB, voucher *model.Voucher) error {
		if err := database.UpdateColumns(tx, voucher, database.Columns{"remind_at": nil}); err != nil {
			return err
		}
		return notification.NotifyUsers(tx, notification.Event{
			Type:      model.NotificationVoucherExpiring,
			SubjectID: voucher.ID,
			Params:    model.NotificationParams{AmountCents: voucher.ValueCents},
		}, voucher.UserID)
	})
}
