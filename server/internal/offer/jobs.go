package offer

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/database"
	"tenfold/internal/model"
	"tenfold/internal/notification"
	"tenfold/internal/salon"
)

// AnnounceOffers notifies, once for each offer that has started, the users who have its salon as a favourite.
func (s *Service) AnnounceOffers(ctx context.Context) error {
	db, now := s.db.WithContext(ctx), s.db.NowFunc()
	isDue := gorm.Expr("announced_at IS NULL AND starts_at <= ? AND ends_at > ? AND salon_id IN (?)",
		now, now, salon.SelectActiveIDs(db))
	return database.ForEachLockedRow(db, isDue, announceOffer)
}

func announceOffer(tx *gorm.DB, offer *model.Offer) error {
	offerSalon, err := salon.FindSalon(tx, offer.SalonID)
	if err != nil {
		return err
	}
	var userIDs []uuid.UUID
	if err := tx.Model(&model.Favourite{}).Where("salon_id = ?", offer.SalonID).Pluck("user_id", &userIDs).Error; err != nil {
		return fmt.Errorf("list favourites of salon %s: %w", offer.SalonID, err)
	}
	if err := database.UpdateColumns(tx, offer, database.Columns{"announced_at": tx.NowFunc()}); err != nil {
		return err
	}
	return notification.NotifyUsers(tx, notification.Event{
		Type:      model.NotificationOfferStarted,
		SubjectID: offer.ID,
		Params:    model.NotificationParams{SalonName: offerSalon.Name, OfferTitle: offer.Title},
	}, userIDs...)
}
