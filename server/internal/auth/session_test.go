package auth_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	. "tenfold/dev/testserver"
	"tenfold/internal/apperror"
	"tenfold/internal/auth"
	"tenfold/internal/database"
	"tenfold/internal/model"
)

func TestRevokeSessionInvalidatesOnlyThatToken(t *testing.T) {
	server := Start(t)
	customer := server.CreateCustomer()
	phone, tablet := server.SignIn(customer), server.SignIn(customer)

	phone.Delete("/auth/session").RequireSuccess()

	assert.Equal(t, "unauthorized", phone.Get("/me").GetOutcome())
	assert.Equal(t, Success, tablet.Get("/me").GetOutcome())
}

func TestAuthenticateRejectsTokenSignedWithAnotherSecret(t *testing.T) {
	server := Start(t)
	otherService := auth.NewService(server.DB, nil, auth.Config{Secret: "another secret"})
	token, err := otherService.CreateSession(t.Context(), server.CreateCustomer().ID)
	require.NoError(t, err)

	_, err = server.Auth.Authenticate(t.Context(), token)

	assert.ErrorIs(t, err, apperror.ErrUnauthorized)
}

func TestAuthenticateRejectsTokenAfterOneYear(t *testing.T) {
	server := Start(t)
	client := server.SignIn(server.CreateCustomer())

	server.Clock.Advance(366 * Day)

	assert.Equal(t, "unauthorized", client.Get("/me").GetOutcome())
}

func TestRoleChangeAppliesToExistingSession(t *testing.T) {
	server := Start(t)
	salon := server.CreateSalon()
	staff := server.SignIn(salon.Staff)

	server.UpdateRow(salon.Staff, database.Columns{"role": model.RoleCustomer, "salon_id": nil})

	assert.Equal(t, "forbidden", staff.Get("/staff/salon").GetOutcome())
}
