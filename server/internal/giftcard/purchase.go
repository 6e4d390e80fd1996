package giftcard

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/apperror"
	"tenfold/internal/auth"
	"tenfold/internal/codes"
	"tenfold/internal/database"
	"tenfold/internal/idempotency"
	"tenfold/internal/model"
	"tenfold/internal/salon"
)

const (
	maxDailyPurchaseCents = 200_000
	// checkoutPageLifetime ends before unpaidCardLifetime, so that the page has expired when the job checks it.
	checkoutPageLifetime = 45 * time.Minute
	unpaidCardLifetime   = time.Hour
	// checkoutOpeningPeriod leaves a page the 30 minutes of lifetime that the processor requires.
	checkoutOpeningPeriod = 14 * time.Minute
)

// Errors of PurchaseCard.
var (
	ErrUnavailable   = apperror.New(http.StatusConflict, "gift_cards_unavailable", "Gift cards aren't available for this salon")
	ErrPurchaseLimit = apperror.New(http.StatusConflict, "purchase_limit_exceeded", "You can buy up to $2,000 in gift cards a day")
)

// PurchaseCard creates a pending_payment card and returns its payment, with the URL of the payment page.
// The rows commit before the processor call, so a retry with the same key continues the same payment.
func (s *Service) PurchaseCard(ctx context.Context, key idempotency.Key, purchaserID, salonID uuid.UUID, amountCents int) (*model.Payment, error) {
	db := s.db.WithContext(ctx)
	cardSalon, err := salon.FindSalon(db, salonID)
	if err != nil {
		return nil, err
	}
	if !s.IsSoldAt(cardSalon) {
		return nil, ErrUnavailable
	}
	paymentID, err := idempotency.RunOnce(db, key, func(tx *gorm.DB, paymentID uuid.UUID) error {
		return createPendingPurchase(tx, &model.Payment{
			Record:      model.Record{ID: paymentID},
			GiftCardID:  model.NewID(),
			SalonID:     salonID,
			PurchaserID: purchaserID,
			AmountCents: amountCents,
			Status:      model.PaymentPending,
		})
	})
	if err != nil {
		return nil, err
	}
	payment, err := findPayment(db, paymentID)
	if err != nil || payment.ProcessorRef != "" || !payment.IsOpen() {
		return payment, err
	}
	if !s.canOpenCheckoutPage(payment) {
		return s.GetPayment(ctx, purchaserID, paymentID) // Reconciling expires the payment.
	}
	return payment, s.openCheckoutPage(ctx, payment)
}

func (s *Service) canOpenCheckoutPage(payment *model.Payment) bool {
	return s.db.NowFunc().Before(payment.CreatedAt.Add(checkoutOpeningPeriod))
}

func createPendingPurchase(tx *gorm.DB, payment *model.Payment) error {
	if _, err := auth.LockCaller(tx, payment.PurchaserID); err != nil {
		return err
	}
	var purchasedCents int
	err := tx.Model(&model.Payment{}).Select("coalesce(sum(amount_cents), 0)").
		Where("purchaser_id = ? AND status <> ?", payment.PurchaserID, model.PaymentExpired).
		Where("created_at > ?", tx.NowFunc().Add(-24*time.Hour)).Scan(&purchasedCents).Error
	if err != nil {
		return fmt.Errorf("sum purchases of user %s: %w", payment.PurchaserID, err)
	}
	if purchasedCents+payment.AmountCents > maxDailyPurchaseCents {
		return ErrPurchaseLimit
	}
	if err := tx.Create(payment).Error; err != nil {
		return fmt.Errorf("create payment %s: %w", payment.ID, err)
	}
	return insertPendingCard(tx, payment)
}

// insertPendingCard does nothing when the card of payment exists.
func insertPendingCard(tx *gorm.DB, payment *model.Payment) error {
	_, err := database.InsertIfAbsent(tx, &model.GiftCard{
		Record:       model.Record{ID: payment.GiftCardID},
		SalonID:      payment.SalonID,
		PaymentID:    payment.ID,
		PurchaserID:  payment.PurchaserID,
		OwnerID:      payment.PurchaserID,
		Code:         codes.Generate(codes.CrockfordBase32, codeLength),
		InitialCents: payment.AmountCents,
		Status:       model.GiftCardPendingPayment,
	})
	return err
}

func (s *Service) openCheckoutPage(ctx context.Context, payment *model.Payment) error {
	page, err := s.processor.CreateCheckout(ctx, CheckoutRequest{
		PaymentID:            payment.ID,
		AmountCents:          payment.AmountCents,
		SalonName:            payment.Salon.Name,
		DestinationAccountID: payment.Salon.PaymentAccountID,
		ExpiresAt:            payment.CreatedAt.Add(checkoutPageLifetime),
	})
	if err != nil {
		return errors.Join(apperror.ErrServiceUnavailable, err)
	}
	payment.ProcessorRef, payment.CheckoutURL = page.ProcessorRef, page.URL
	return s.db.WithContext(ctx).Select("processor_ref", "checkout_url").Updates(payment).Error
}

func findPayment(query *gorm.DB, paymentID uuid.UUID) (*model.Payment, error) {
	return database.FindOne[model.Payment](query.Preload("Salon").Where("id = ?", paymentID))
}
