package mail

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"
)

// smtpTimeout applies to each SMTP phase, and keeps a stalled send below the app's 15 s request timeout.
const smtpTimeout = 6 * time.Second

// SMTPConfig holds the SMTP settings. TLS is "starttls", "implicit" or "none".
type SMTPConfig struct {
	Host     string `env:"HOST,required,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	TLS      string `env:"TLS" envDefault:"starttls"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,required,notEmpty"`
}

// SMTPSender is the production Sender.
type SMTPSender struct {
	client *gomail.Client
	from   string
}

// NewSMTPSender validates config and returns a sender. It opens no connection.
func NewSMTPSender(config SMTPConfig) (*SMTPSender, error) {
	options := []gomail.Option{gomail.WithPort(config.Port), gomail.WithTimeout(smtpTimeout)}
	switch config.TLS {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "implicit":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_TLS is %q, expected starttls, implicit or none", config.TLS)
	}
	if config.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username), gomail.WithPassword(config.Password))
	}
	if err := gomail.NewMsg().From(config.From); err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &SMTPSender{client: client, from: config.From}, nil
}

// Send implements Sender. Its error omits message.Recipient, because callers log it.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	smtpMessage := gomail.NewMsg()
	smtpMessage.Subject(message.Subject)
	smtpMessage.SetBodyString(gomail.TypeTextPlain, message.Text)
	smtpMessage.AddAlternativeString(gomail.TypeTextHTML, message.HTML)
	err := errors.Join(smtpMessage.From(s.from), smtpMessage.To(message.Recipient))
	if err == nil {
		err = s.client.DialAndSendWithContext(ctx, smtpMessage)
	}
	if err == nil {
		return nil
	}
	redactedCause := strings.ReplaceAll(err.Error(), message.Recipient, "[recipient]")
	sendError, isSendError := errors.AsType[*gomail.SendError](err)
	if isSendError && sendError.Reason == gomail.ErrSMTPRcptTo && !sendError.IsTemp() {
		return fmt.Errorf("%w: %s", ErrRecipientRefused, redactedCause)
	}
	return fmt.Errorf("send mail: %s", redactedCause)
}
