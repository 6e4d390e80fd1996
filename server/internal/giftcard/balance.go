package giftcard

import (
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/apperror"
	"tenfold/internal/database"
	"tenfold/internal/model"
	"tenfold/internal/realtime"
)

// Errors of LockSpendableCard.
var (
	ErrWrongSalon = apperror.New(http.StatusConflict, "gift_card_wrong_salon", "This gift card is for another salon")
	ErrDepleted   = apperror.New(http.StatusConflict, "gift_card_depleted", "This gift card has no balance left")
)

// LockSpendableCard locks the card that query selects, or returns why salonID cannot accept it.
func LockSpendableCard(query *gorm.DB, salonID uuid.UUID) (*model.GiftCard, error) {
	card, err := database.LockOne[model.GiftCard](query)
	switch {
	case err != nil:
		return nil, err
	case card.SalonID != salonID:
		return nil, ErrWrongSalon
	case card.Status != model.GiftCardActive:
		return nil, ErrDepleted
	default:
		return card, nil
	}
}

// DebitCard deducts checkout.GiftCardCents from a card from LockSpendableCard.
func DebitCard(tx *gorm.DB, card *model.GiftCard, checkout *model.Checkout) error {
	return appendTxn(tx, card, model.GiftCardTxnCheckout, -checkout.GiftCardCents, checkout.ID)
}

// RestoreBalance returns checkout.GiftCardCents to the card of the voided checkout.
func RestoreBalance(tx *gorm.DB, checkout *model.Checkout) error {
	card, err := database.LockOne[model.GiftCard](tx.Where("id = ?", checkout.GiftCardID))
	if err != nil {
		return err
	}
	if err := appendTxn(tx, card, model.GiftCardTxnReversal, checkout.GiftCardCents, checkout.ID); err != nil {
		return err
	}
	if err := deductRefunds(tx, card); err != nil {
		return err
	}
	return mailCodesIfOwnerDeleted(tx, card)
}

// deductRefunds debits the locked card, as far as its balance allows, by the part of its payment's RefundedCents
// that the ledger does not show yet. A refund of money that was already spent is deducted if a void restores it.
func deductRefunds(tx *gorm.DB, card *model.GiftCard) error {
	var undeductedCents int
	err := tx.Raw(`
		SELECT refunded_cents + (SELECT coalesce(sum(delta_cents), 0) FROM gift_card_txns WHERE gift_card_id = ? AND reason = ?)
		FROM payments WHERE id = ?`, card.ID, model.GiftCardTxnRefund, card.PaymentID).Scan(&undeductedCents).Error
	if err != nil {
		return fmt.Errorf("sum refunds of gift card %s: %w", card.ID, err)
	}
	debitCents := min(undeductedCents, card.BalanceCents)
	if debitCents == 0 {
		return nil
	}
	return appendTxn(tx, card, model.GiftCardTxnRefund, -debitCents, card.PaymentID)
}

// appendTxn is the only writer of gift_cards.balance_cents, so the balance always equals the sum of the ledger.
// The caller holds the lock on card.
func appendTxn(tx *gorm.DB, card *model.GiftCard, reason model.GiftCardTxnReason, deltaCents int, refID uuid.UUID) error {
	card.BalanceCents += deltaCents
	switch {
	case card.BalanceCents > 0:
		card.Status = model.GiftCardActive
	case reason == model.GiftCardTxnRefund:
		card.Status = model.GiftCardRefunded
	default:
		card.Status = model.GiftCardDepleted
	}
	if err := database.UpdateColumns(tx, card, database.Columns{"balance_cents": card.BalanceCents, "status": card.Status}); err != nil {
		return err
	}
	txn := model.GiftCardTxn{GiftCardID: card.ID, DeltaCents: deltaCents, Reason: reason, RefID: refID}
	if err := tx.Create(&txn).Error; err != nil {
		return fmt.Errorf("create %s transaction for gift card %s: %w", reason, card.ID, err)
	}
	return realtime.PublishWalletChanged(tx, card.OwnerID)
}
