package auth

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/apperror"
	"tenfold/internal/database"
	"tenfold/internal/model"
)

// FindOrCreateUser returns the user with the normalised email, and creates a customer with language when there is none.
// A user can therefore hold a gift card or a staff role before the first sign-in.
func FindOrCreateUser(tx *gorm.DB, email, language string) (*model.User, error) {
	newUser := model.User{
		Email:           email,
		Role:            model.RoleCustomer,
		Language:        language,
		PushPreferences: model.PushPreferences{Bookings: true, Rewards: true, Offers: false},
	}
	if _, err := database.InsertIfAbsent(tx, &newUser); err != nil {
		return nil, err
	}
	return database.FindOne[model.User](tx.Where("email = ?", email))
}

// LockUser serialises the transactions that change the bookings, points or wallet of userID.
func LockUser(tx *gorm.DB, userID uuid.UUID) (*model.User, error) {
	return database.LockOne[model.User](tx.Where("id = ?", userID))
}

// LockCaller is LockUser for the user who sent the request.
// It returns apperror.ErrUnauthorized when a concurrent request has deleted the account.
func LockCaller(tx *gorm.DB, userID uuid.UUID) (*model.User, error) {
	user, err := LockUser(tx, userID)
	if err != nil {
		return nil, err
	}
	if user.DeletionRequestedAt != nil {
		return nil, apperror.ErrUnauthorized
	}
	return user, nil
}
