package auth_test

import (
	"errors"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	. "tenfold/dev/testserver"
	"tenfold/internal/mail"
	"tenfold/internal/openapi"
	"tenfold/internal/services"
)

const testEmail = "maya@example.com"

func requestCode(server *Server, email string) *Response {
	return server.NewAnonymousClient().Post("/auth/code", Body{"email": email})
}

func receiveCode(server *Server, email string) string {
	requestCode(server, email).RequireSuccess()
	return server.Mailbox.ListMessages(email)[0].Subject[:6]
}

func verifyCode(server *Server, email, code string) *Response {
	return server.NewAnonymousClient().Post("/auth/verify", Body{"email": email, "code": code})
}

func TestVerifyCodeCreatesCustomerOnFirstSignIn(t *testing.T) {
	server := Start(t)

	session := Decode[openapi.Session](verifyCode(server, testEmail, receiveCode(server, testEmail)))

	user := Decode[openapi.User](server.NewAnonymousClient().WithHeader("Authorization", "Bearer "+session.Token).Get("/me"))
	assert.Equal(t, testEmail, user.Email)
	assert.Equal(t, openapi.UserRoleCustomer, user.Role)
}

func TestVerifyCodeMatchesExistingUserIgnoringCaseAndSpaces(t *testing.T) {
	server := Start(t)
	customer := server.CreateCustomer()
	code := receiveCode(server, customer.Email)

	session := Decode[openapi.Session](verifyCode(server, " "+strings.ToUpper(customer.Email)+" ", code[:3]+" - "+code[3:]))

	assert.Equal(t, customer.ID, session.User.ID)
}

func TestVerifyCodeRejectsWrongCode(t *testing.T) {
	server := Start(t)
	receiveCode(server, testEmail)

	assert.Equal(t, "sign_in_code_invalid", verifyCode(server, testEmail, "wrong").GetOutcome())
}

func TestVerifyCodeRejectsCodeAfterTenMinutes(t *testing.T) {
	server := Start(t)
	code := receiveCode(server, testEmail)

	server.Clock.Advance(10 * time.Minute)

	assert.Equal(t, "sign_in_code_expired", verifyCode(server, testEmail, code).GetOutcome())
}

func TestVerifyCodeAcceptsCodeOnceUnderConcurrency(t *testing.T) {
	server := Start(t)
	code := receiveCode(server, testEmail)

	outcomes := CountConcurrentOutcomes(50, func(int) *Response { return verifyCode(server, testEmail, code) })

	assert.Equal(t, map[string]int{Success: 1, "sign_in_code_expired": 49}, outcomes)
}

func TestVerifyCodeAllowsFiveAttemptsUnderConcurrency(t *testing.T) {
	server := Start(t)
	receiveCode(server, testEmail)

	outcomes := CountConcurrentOutcomes(50, func(int) *Response { return verifyCode(server, testEmail, "wrong") })

	assert.Equal(t, map[string]int{"sign_in_code_invalid": 5, "sign_in_code_expired": 45}, outcomes)
}

func TestVerifyCodeIsRateLimitedAfterTwentyFailuresAcrossCodes(t *testing.T) {
	server := Start(t)
	for range 4 {
		receiveCode(server, testEmail)
		for range 5 {
			verifyCode(server, testEmail, "wrong")
		}
		server.Clock.Advance(time.Minute)
	}

	response := verifyCode(server, testEmail, receiveCode(server, testEmail))

	assert.Equal(t, "rate_limited", response.GetOutcome())
}

func TestSendCodeRefusesResendWithinOneMinute(t *testing.T) {
	server := Start(t)
	receiveCode(server, testEmail)

	server.Clock.Advance(59 * time.Second)

	assert.Equal(t, "resend_too_soon", requestCode(server, testEmail).GetOutcome())
}

func TestSendCodeIsRateLimitedPerIPDespiteForwardedHeader(t *testing.T) {
	server := Start(t, func(dependencies *services.Dependencies) { dependencies.AuthConfig.MaxCodesPerIPPerHour = 1 })
	receiveCode(server, testEmail)

	response := server.NewAnonymousClient().WithHeader("X-Forwarded-For", "203.0.113.9").
		Post("/auth/code", Body{"email": "dana@example.com"})

	assert.Equal(t, "rate_limited", response.GetOutcome())
}

func TestSendCodeAllowsImmediateRetryAfterMailFailure(t *testing.T) {
	server := Start(t)
	server.Mailbox.SetSendError(errors.New("SMTP server unavailable"))
	failedResponse := requestCode(server, testEmail)
	server.Mailbox.SetSendError(nil)

	retryResponse := requestCode(server, testEmail)

	assert.Equal(t, "service_unavailable", failedResponse.GetOutcome())
	assert.Equal(t, Success, retryResponse.GetOutcome())
}

func TestSendCodeNamesEmailFieldWhenMailServerRefusesAddress(t *testing.T) {
	server := Start(t)
	server.Mailbox.SetSendError(mail.ErrRecipientRefused)

	assert.Contains(t, requestCode(server, testEmail).GetError().Fields, "email")
}

func TestSendCodeUsesRequestedLanguage(t *testing.T) {
	server := Start(t)

	server.NewAnonymousClient().Post("/auth/code", Body{"email": testEmail, "language": "es"}).RequireSuccess()

	assert.Contains(t, server.Mailbox.ListMessages(testEmail)[0].Subject, "es tu código de Tenfold")
}
