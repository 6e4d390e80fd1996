package giftcard

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/apperror"
	"tenfold/internal/auth"
	"tenfold/internal/database"
	"tenfold/internal/model"
)

var errWebhookSignature = apperror.NewValidationError("signature", "must match the event")

// GetPayment returns one payment of purchaserID, after reconciling it while it is open.
func (s *Service) GetPayment(ctx context.Context, purchaserID, paymentID uuid.UUID) (*model.Payment, error) {
	db := s.db.WithContext(ctx)
	payment, err := findPayment(db.Where("purchaser_id = ?", purchaserID), paymentID)
	if err != nil || !payment.IsOpen() {
		return payment, err
	}
	if err := s.reconcilePayment(ctx, payment); err != nil {
		return nil, err
	}
	return findPayment(db, paymentID)
}

// HandleWebhook reconciles the payment that a signed event names. It uses no other part of the event,
// so a repeated, late or reordered event is harmless.
func (s *Service) HandleWebhook(ctx context.Context, payload []byte, header http.Header) error {
	if s.processor == nil {
		return apperror.ErrNotFound
	}
	paymentID, err := s.processor.ParseWebhook(payload, header)
	if err != nil {
		return errWebhookSignature // The processor's error can quote part of the signing secret.
	}
	payment, err := findPayment(s.db.WithContext(ctx), paymentID)
	if errors.Is(err, apperror.ErrNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	return s.reconcilePayment(ctx, payment)
}

// DeleteUnpaidCards reconciles the open payments older than unpaidCardLifetime,
// then deletes the cards of that age whose payment has expired.
func (s *Service) DeleteUnpaidCards(ctx context.Context) error {
	db, cutoff := s.db.WithContext(ctx), s.db.NowFunc().Add(-unpaidCardLifetime)
	payments, err := database.FindAll[model.Payment](db.Where("status IN ('pending', 'failed') AND created_at <= ?", cutoff))
	if err != nil {
		return err
	}
	var jobErrors []error
	for _, payment := range payments {
		jobErrors = append(jobErrors, s.reconcilePayment(ctx, &payment))
	}
	deletion := db.Where("status = 'pending_payment' AND created_at <= ?", cutoff).
		Where("EXISTS (SELECT FROM payments WHERE payments.id = payment_id AND payments.status = ?)", model.PaymentExpired).
		Delete(&model.GiftCard{})
	return errors.Join(append(jobErrors, deletion.Error)...)
}

// reconcilePayment copies the processor's state to payment and its card. It is the only path that activates a card.
func (s *Service) reconcilePayment(ctx context.Context, payment *model.Payment) error {
	state, err := s.getPaymentState(ctx, payment)
	if err != nil {
		return errors.Join(apperror.ErrServiceUnavailable, err)
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock orders this activation before or after a deletion of the account, so one of them mails the code.
		if _, err := auth.LockUser(tx, payment.PurchaserID); err != nil {
			return err
		}
		lockedPayment, err := database.LockOne[model.Payment](tx.Where("id = ?", payment.ID))
		switch {
		case err != nil:
			return err
		case state.Status == model.PaymentPaid:
			return applyPaidState(tx, lockedPayment, state)
		case lockedPayment.IsOpen():
			return database.UpdateColumns(tx, lockedPayment, database.Columns{"status": state.Status})
		default:
			return nil
		}
	})
}

func (s *Service) getPaymentState(ctx context.Context, payment *model.Payment) (PaymentState, error) {
	switch {
	case s.processor == nil:
		return PaymentState{}, fmt.Errorf("reconcile payment %s: no card processor is configured", payment.ID)
	case payment.ProcessorRef != "":
		return s.processor.GetPaymentState(ctx, payment.ProcessorRef)
	// Without ProcessorRef, no client has received a payment page.
	case s.canOpenCheckoutPage(payment):
		return PaymentState{Status: model.PaymentPending}, nil
	default:
		return PaymentState{Status: model.PaymentExpired}, nil
	}
}

func applyPaidState(tx *gorm.DB, payment *model.Payment, state PaymentState) error {
	if state.AmountCents != payment.AmountCents || state.Currency != Currency {
		return fmt.Errorf("payment %s: processor reports %d %s, expected %d %s",
			payment.ID, state.AmountCents, state.Currency, payment.AmountCents, Currency)
	}
	// DeleteUnpaidCards may have deleted the card before this confirmation.
	if err := insertPendingCard(tx, payment); err != nil {
		return err
	}
	card, err := database.LockOne[model.GiftCard](tx.Where("id = ?", payment.GiftCardID))
	if err != nil {
		return err
	}
	if card.Status == model.GiftCardPendingPayment {
		if err := activateCard(tx, card); err != nil {
			return err
		}
	}
	return recordRefunds(tx, payment, card, max(payment.RefundedCents, state.RefundedCents))
}

func activateCard(tx *gorm.DB, card *model.GiftCard) error {
	if err := appendTxn(tx, card, model.GiftCardTxnPurchase, card.InitialCents, card.PaymentID); err != nil {
		return err
	}
	return mailCodesIfOwnerDeleted(tx, card)
}

// recordRefunds stores the status and total refundedCents of the locked, paid payment, and debits its locked card.
func recordRefunds(tx *gorm.DB, payment *model.Payment, card *model.GiftCard, refundedCents int) error {
	status := model.PaymentPaid
	if refundedCents > 0 {
		status = model.PaymentRefunded
	}
	if err := database.UpdateColumns(tx, payment, database.Columns{"status": status, "refunded_cents": refundedCents}); err != nil {
		return err
	}
	return deductRefunds(tx, card)
}
