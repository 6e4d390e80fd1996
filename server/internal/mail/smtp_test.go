package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenfold/dev/loopback"
	"tenfold/internal/mail"
)

func sendMessage(t *testing.T, config mail.SMTPConfig, message mail.Message) error {
	sender, err := mail.NewSMTPSender(config)
	require.NoError(t, err)
	return sender.Send(t.Context(), message)
}

func TestSendDeliversTextAndHTML(t *testing.T) {
	server := loopback.StartSMTPServer(t)

	require.NoError(t, sendMessage(t, server.Config, mail.Message{Recipient: "maya@example.com", Text: "plain part", HTML: "<p>HTML part</p>"}))

	assert.Regexp(t, `(?s)plain part.*<p>HTML part</p>`, server.GetLatestMessage("maya@example.com"))
}

func TestSendEncodesLineBreakInSubject(t *testing.T) {
	server := loopback.StartSMTPServer(t)

	require.NoError(t, sendMessage(t, server.Config, mail.Message{Recipient: "maya@example.com", Subject: "Gift\r\nBcc: dana@example.com"}))

	assert.NotContains(t, server.GetLatestMessage("maya@example.com"), "\nBcc:")
}

func TestSendErrorOmitsRecipient(t *testing.T) {
	err := sendMessage(t, loopback.StartSMTPServer(t).Config, mail.Message{Recipient: loopback.RefusedRecipient})

	require.ErrorIs(t, err, mail.ErrRecipientRefused)
	assert.NotContains(t, err.Error(), loopback.RefusedRecipient)
}

func TestSendRefusesServerWithoutStartTLS(t *testing.T) {
	config := loopback.StartSMTPServer(t).Config
	config.TLS = "starttls"

	assert.ErrorContains(t, sendMessage(t, config, mail.Message{Recipient: "maya@example.com"}), "STARTTLS")
}
