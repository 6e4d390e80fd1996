// Package giftcard sells, transfers, debits and refunds salon gift cards.
package giftcard

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/database"
	"tenfold/internal/model"
	"tenfold/internal/pagination"
)

const codeLength = 16

// Service manages gift cards and their payments. Each returned card has Salon and Sender loaded.
type Service struct {
	db        *gorm.DB
	processor Processor
}

// NewService returns a Service. With a nil processor it refuses purchases, and existing cards still work.
func NewService(db *gorm.DB, processor Processor) *Service {
	return &Service{db: db, processor: processor}
}

// IsSoldAt reports whether customers can buy gift cards for salon.
func (s *Service) IsSoldAt(salon *model.Salon) bool {
	return s.processor != nil && salon.Active && salon.PaymentAccountID != ""
}

// ListCards returns the paid cards of ownerID, newest first.
func (s *Service) ListCards(ctx context.Context, ownerID uuid.UUID, cursor *string) (pagination.Page[model.GiftCard], error) {
	return pagination.FindNewestFirst[model.GiftCard](selectPaidCards(s.db.WithContext(ctx), ownerID), cursor)
}

// GetCard returns one paid card of ownerID.
func (s *Service) GetCard(ctx context.Context, ownerID, cardID uuid.UUID) (*model.GiftCard, error) {
	return database.FindOne[model.GiftCard](selectPaidCards(s.db.WithContext(ctx), ownerID).Where("id = ?", cardID))
}

// ListTxns returns the ledger of one paid card of ownerID, newest first.
func (s *Service) ListTxns(ctx context.Context, ownerID, cardID uuid.UUID) ([]model.GiftCardTxn, error) {
	if _, err := s.GetCard(ctx, ownerID, cardID); err != nil {
		return nil, err
	}
	return database.FindAll[model.GiftCardTxn](s.db.WithContext(ctx).Where("gift_card_id = ?", cardID).Order("created_at DESC, id DESC"))
}

// ListActiveCards returns the cards of ownerID that have a balance.
func ListActiveCards(db *gorm.DB, ownerID uuid.UUID) ([]model.GiftCard, error) {
	return database.FindAll[model.GiftCard](selectPaidCards(db, ownerID).Where("status = ?", model.GiftCardActive).Order("id"))
}

func selectPaidCards(db *gorm.DB, ownerID uuid.UUID) *gorm.DB {
	return db.Preload("Salon").Preload("Sender").Where("owner_id = ? AND status <> ?", ownerID, model.GiftCardPendingPayment)
}
