// Package mail composes e-mails and sends them by SMTP.
package mail

import (
	"context"
	_ "embed"
	"errors"
	"fmt"
	"html/template"
	"strings"

	"tenfold/internal/i18n"
)

// ErrRecipientRefused is the error of a Sender for an address that the mail server refuses permanently.
var ErrRecipientRefused = errors.New("recipient refused")

// Sender delivers one Message.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// Message is an e-mail with plain-text and HTML alternatives.
type Message struct {
	Recipient string `json:"to"`
	Subject   string `json:"subject"`
	Text      string `json:"text"`
	HTML      string `json:"html"`
}

// Content is the translated text of an e-mail. Quote and Codes are optional.
type Content struct {
	Language string
	Subject  string
	Heading  string
	Body     string
	Quote    string
	Codes    []LabelledCode
	Footer   string
}

// LabelledCode is a code that the layout shows on a card.
type LabelledCode struct {
	Label string
	Code  string
}

//go:embed layout.html.tmpl
var layoutSource string

var layoutTemplate = template.Must(template.New("layout").Parse(layoutSource))

// TranslateContent returns the subject, heading, body and footer messages under messagePrefix.
func TranslateContent(language, messagePrefix string, params i18n.Params) Content {
	return Content{
		Language: language,
		Subject:  i18n.Translate(language, messagePrefix+".subject", params),
		Heading:  i18n.Translate(language, messagePrefix+".heading", params),
		Body:     i18n.Translate(language, messagePrefix+".body", params),
		Footer:   i18n.Translate(language, messagePrefix+".footer", params),
	}
}

// ComposeMessage renders content as a Message to recipient.
func ComposeMessage(recipient string, content Content) (Message, error) {
	var html strings.Builder
	if err := layoutTemplate.Execute(&html, content); err != nil {
		return Message{}, fmt.Errorf("render mail layout: %w", err)
	}
	return Message{Recipient: recipient, Subject: content.Subject, Text: renderText(content), HTML: html.String()}, nil
}

func renderText(content Content) string {
	paragraphs := []string{content.Heading}
	if content.Quote != "" {
		paragraphs = append(paragraphs, "“"+content.Quote+"”")
	}
	paragraphs = append(paragraphs, content.Body)
	for _, code := range content.Codes {
		paragraphs = append(paragraphs, strings.TrimSpace(code.Label+"\n"+code.Code))
	}
	return strings.Join(append(paragraphs, content.Footer), "\n\n")
}
