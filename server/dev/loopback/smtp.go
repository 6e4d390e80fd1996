// Package loopback starts third-party SMTP and S3-compatible servers on 127.0.0.1, for the production adapters.
package loopback

import (
	"context"
	"io"
	"net"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"tenfold/dev/fake"
	"tenfold/internal/mail"
)

// RefusedRecipient is the address for which SMTPServer answers 550.
const RefusedRecipient = "refused@example.com"

// SMTPServer stores each message in Mailbox, with its raw headers and body as Text.
type SMTPServer struct {
	Config  mail.SMTPConfig
	Mailbox fake.Mailbox
}

// StartSMTPServer returns a plain-text server that runs until the test ends.
func StartSMTPServer(t testing.TB) *SMTPServer {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	port := listener.Addr().(*net.TCPAddr).Port
	server := &SMTPServer{Config: mail.SMTPConfig{Host: "127.0.0.1", Port: port, TLS: "none", From: "Tenfold <hello@example.com>"}}
	protocolServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{server: server}, nil
	}))
	go func() { _ = protocolServer.Serve(listener) }()
	t.Cleanup(func() { _ = protocolServer.Close() })
	return server
}

// GetLatestMessage returns the headers and body of the latest message to recipient.
func (s *SMTPServer) GetLatestMessage(recipient string) string {
	return s.Mailbox.ListMessages(recipient)[0].Text
}

type smtpSession struct {
	server    *SMTPServer
	recipient string
}

func (*smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (*smtpSession) Reset()                               {}
func (*smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == RefusedRecipient {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox for " + recipient}
	}
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	message, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	return s.server.Mailbox.Send(context.Background(), mail.Message{Recipient: s.recipient, Text: string(message)})
}
