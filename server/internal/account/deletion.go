package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/auth"
	"tenfold/internal/booking"
	"tenfold/internal/database"
	"tenfold/internal/giftcard"
	"tenfold/internal/loyalty"
	"tenfold/internal/media"
	"tenfold/internal/model"
)

// purgeDelay is the time for which the address of a deleted account cannot sign in.
const purgeDelay = 7 * 24 * time.Hour

// purgeStatements remove the remaining personal data of the user @id. Ledger rows, visits and bookings stay,
// attached to a user row that identifies nobody.
var purgeStatements = []string{
	"DELETE FROM favourites WHERE user_id = @id",
	"DELETE FROM notifications WHERE user_id = @id",
	"DELETE FROM outgoing_mails WHERE recipient = @email",
	"DELETE FROM sign_in_codes WHERE email = @email",
	"UPDATE bookings SET note = '', cancel_reason = '' WHERE user_id = @id",
	"UPDATE gift_cards SET message = '' WHERE sender_id = @id OR owner_id = @id",
}

// DeletionPreview summarises what DeleteAccount would affect.
type DeletionPreview struct {
	FutureBookingCount   int
	GiftCardBalanceCents int
	GiftCardCount        int
	PointsBalance        int
	VoucherCount         int
	VoucherValueCents    int
}

// PreviewDeletion returns the DeletionPreview of user.
func (s *Service) PreviewDeletion(ctx context.Context, user *model.User) (DeletionPreview, error) {
	db := s.db.WithContext(ctx)
	vouchers, err := database.FindAll[model.Voucher](loyalty.WhereVoucherUsable(db).Where("user_id = ?", user.ID))
	if err != nil {
		return DeletionPreview{}, err
	}
	cards, err := giftcard.ListActiveCards(db, user.ID)
	if err != nil {
		return DeletionPreview{}, err
	}
	preview := DeletionPreview{PointsBalance: user.PointsBalance, VoucherCount: len(vouchers), GiftCardCount: len(cards)}
	for _, voucher := range vouchers {
		preview.VoucherValueCents += voucher.ValueCents
	}
	for _, card := range cards {
		preview.GiftCardBalanceCents += card.BalanceCents
	}
	preview.FutureBookingCount, err = database.CountRows[model.Booking](booking.WhereFuture(db).Where("user_id = ?", user.ID))
	return preview, err
}

// DeleteAccount signs userID out everywhere, removes its name, phone and photos, and ends its bookings and vouchers.
// Its gift cards stay spendable by their e-mailed codes.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := auth.LockCaller(tx, userID)
		if err != nil {
			return err
		}
		deletionSteps := []func(*gorm.DB, uuid.UUID) error{
			auth.RevokeAllSessions,
			booking.CancelFutureBookings,
			loyalty.ExpireUserVouchers,
			media.ExpireUserMedia,
		}
		for _, runStep := range deletionSteps {
			if err := runStep(tx, userID); err != nil {
				return err
			}
		}
		if err := giftcard.MailActiveCodes(tx, user); err != nil {
			return err
		}
		return database.UpdateColumns(tx, user, database.Columns{
			"deletion_requested_at": tx.NowFunc(),
			"display_name":          "",
			"phone":                 "",
			"role":                  model.RoleCustomer,
			"salon_id":              nil,
		})
	})
}

// PurgeDeletedUsers releases the address and runs purgeStatements for each account deleted at least purgeDelay ago.
func (s *Service) PurgeDeletedUsers(ctx context.Context) error {
	isDue := gorm.Expr("email IS NOT NULL AND deletion_requested_at <= ?", s.db.NowFunc().Add(-purgeDelay))
	return database.ForEachLockedRow(s.db.WithContext(ctx), isDue, func(tx *gorm.DB, user *model.User) error {
		email := user.Email
		if err := database.UpdateColumns(tx, user, database.Columns{"email": nil}); err != nil {
			return err
		}
		if err := giftcard.ForwardLateGifts(tx, user, email); err != nil {
			return err
		}
		for _, statement := range purgeStatements {
			if err := tx.Exec(statement, map[string]any{"id": user.ID, "email": email}).Error; err != nil {
				return fmt.Errorf("purge user %s: %w", user.ID, err)
			}
		}
		return nil
	})
}
