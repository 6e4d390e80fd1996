package giftcard

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"tenfold/internal/codes"
	"tenfold/internal/database"
	"tenfold/internal/model"
)

// RefundCard returns the balance of the card with typedCode to its purchaser, and reports the amount in cents.
// The card is emptied before the processor call, so it cannot be spent meanwhile. After a processor error,
// calling RefundCard again completes the refund.
func (s *Service) RefundCard(ctx context.Context, typedCode string) (int, error) {
	if s.processor == nil {
		return 0, ErrUnavailable
	}
	payment, err := s.refundBalanceInLedger(ctx, codes.Normalize(typedCode))
	if err != nil {
		return 0, err
	}
	state, err := s.processor.GetPaymentState(ctx, payment.ProcessorRef)
	if err != nil {
		return 0, err
	}
	unsentCents := payment.RefundedCents - state.RefundedCents
	if unsentCents <= 0 {
		return 0, ErrDepleted
	}
	idempotencyKey := fmt.Sprintf("refund-%s-%d", payment.ID, payment.RefundedCents)
	return unsentCents, s.processor.RefundPayment(ctx, payment.ProcessorRef, unsentCents, idempotencyKey)
}

// refundBalanceInLedger moves the balance of the card with code to its payment's RefundedCents.
func (s *Service) refundBalanceInLedger(ctx context.Context, code string) (payment *model.Payment, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		payment, err = database.LockOne[model.Payment](tx.Where(
			"id = (SELECT payment_id FROM gift_cards WHERE code = ? AND status <> ?)", code, model.GiftCardPendingPayment))
		if err != nil {
			return err
		}
		card, err := database.LockOne[model.GiftCard](tx.Where("id = ?", payment.GiftCardID))
		if err != nil {
			return err
		}
		payment.RefundedCents += card.BalanceCents
		return recordRefunds(tx, payment, card, payment.RefundedCents)
	})
	return payment, err
}
