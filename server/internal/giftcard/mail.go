package giftcard

import (
	"gorm.io/gorm"

	"tenfold/internal/codes"
	"tenfold/internal/database"
	"tenfold/internal/i18n"
	"tenfold/internal/mail"
	"tenfold/internal/model"
	"tenfold/internal/notification"
)

// MailActiveCodes e-mails the owner of a deleted account the codes of the cards that have a balance, if any.
func MailActiveCodes(tx *gorm.DB, owner *model.User) error {
	cards, err := ListActiveCards(tx, owner.ID)
	if err != nil || len(cards) == 0 {
		return err
	}
	content := mail.TranslateContent(owner.Language, "mail.accountDeleted", nil)
	for _, card := range cards {
		content.Codes = append(content.Codes, labelCode(&card))
	}
	return notification.EnqueueMail(tx, owner.Email, content)
}

// mailCodesIfOwnerDeleted covers a card that gains a balance after its owner has lost access to the wallet.
func mailCodesIfOwnerDeleted(tx *gorm.DB, card *model.GiftCard) error {
	owner, err := database.FindOne[model.User](tx.Where("id = ?", card.OwnerID))
	if err != nil || owner.DeletionRequestedAt == nil || owner.Email == "" {
		return err
	}
	return MailActiveCodes(tx, owner)
}

func mailGift(tx *gorm.DB, card *model.GiftCard, recipient *model.User) error {
	content := mail.TranslateContent(recipient.Language, "mail.giftCard", i18n.Params{
		"SenderName":   notification.GetActorName(card.Sender, recipient.Language),
		"SalonName":    card.Salon.Name,
		"SalonAddress": card.Salon.Address + ", " + card.Salon.City,
		"Amount":       i18n.FormatCents(card.BalanceCents),
	})
	content.Quote = card.Message
	content.Codes = []mail.LabelledCode{labelCode(card)}
	return notification.EnqueueMail(tx, recipient.Email, content)
}

func labelCode(card *model.GiftCard) mail.LabelledCode {
	return mail.LabelledCode{Label: card.Salon.Name + " · " + i18n.FormatCents(card.BalanceCents), Code: codes.Format(card.Code)}
}
