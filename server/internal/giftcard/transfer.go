package giftcard

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/apperror"
	"tenfold/internal/auth"
	"tenfold/internal/codes"
	"tenfold/internal/database"
	"tenfold/internal/idempotency"
	"tenfold/internal/input"
	"tenfold/internal/model"
	"tenfold/internal/notification"
	"tenfold/internal/ratelimit"
	"tenfold/internal/realtime"
)

// ErrTransferToSelf reports a transfer to the sender's own address.
var ErrTransferToSelf = apperror.New(http.StatusConflict, "transfer_to_self", "This card is already yours")

// transferLimit bounds the e-mails that one user can cause.
var transferLimit = ratelimit.Limit{Name: "gift_card_transfer", MaxCount: 100, Window: 24 * time.Hour}

// Transfer describes the sending of one card to the address Email.
type Transfer struct {
	CardID  uuid.UUID
	Email   string
	Message string
}

// TransferCard gives an active card of sender a new owner and a new code, so that the sender can no longer spend it.
func (s *Service) TransferCard(ctx context.Context, key idempotency.Key, sender *model.User, transfer Transfer) error {
	email, err := input.NormalizeEmail(transfer.Email)
	if err != nil {
		return err
	}
	if email == sender.Email {
		return ErrTransferToSelf
	}
	_, err = idempotency.RunOnce(s.db.WithContext(ctx), key, func(tx *gorm.DB, _ uuid.UUID) error {
		if err := transferLimit.RecordEvent(tx, sender.ID.String()); err != nil {
			return err
		}
		card, err := database.LockOne[model.GiftCard](selectPaidCards(tx, sender.ID).Where("id = ?", transfer.CardID))
		if err != nil {
			return err
		}
		if card.Status != model.GiftCardActive {
			return ErrDepleted
		}
		recipient, err := auth.FindOrCreateUser(tx, email, sender.Language)
		if err != nil {
			return err
		}
		card.OwnerID, card.Code = recipient.ID, codes.Generate(codes.CrockfordBase32, codeLength)
		card.Sender, card.SenderID, card.Message = sender, &sender.ID, input.NormalizeText(transfer.Message)
		card.SentAt = new(tx.NowFunc())
		if err := tx.Select("owner_id", "code", "sender_id", "message", "sent_at").Updates(card).Error; err != nil {
			return err
		}
		return announceTransfer(tx, card, recipient)
	})
	return err
}

// ForwardLateGifts moves the cards sent to email between the deletion and the purge of purgedUser to a new user,
// so that the address finds them at its next sign-up.
func ForwardLateGifts(tx *gorm.DB, purgedUser *model.User, email string) error {
	cards, err := database.FindAll[model.GiftCard](tx.Where("owner_id = ? AND sent_at > ?", purgedUser.ID, purgedUser.DeletionRequestedAt))
	if err != nil || len(cards) == 0 {
		return err
	}
	newUser, err := auth.FindOrCreateUser(tx, email, purgedUser.Language)
	if err != nil {
		return err
	}
	return database.UpdateColumns(tx, &cards, database.Columns{"owner_id": newUser.ID})
}

func announceTransfer(tx *gorm.DB, card *model.GiftCard, recipient *model.User) error {
	if err := realtime.PublishWalletChanged(tx, card.Sender.ID, recipient.ID); err != nil {
		return err
	}
	if err := mailGift(tx, card, recipient); err != nil {
		return err
	}
	return notification.NotifyUsers(tx, notification.Event{
		Type:      model.NotificationGiftCardReceived,
		SubjectID: card.ID,
		ActorID:   card.SenderID,
		Params:    model.NotificationParams{SalonName: card.Salon.Name, AmountCents: card.BalanceCents},
	}, recipient.ID)
}
