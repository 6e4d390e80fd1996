// Package i18n translates and formats the text of notifications and e-mails.
package i18n

import (
	"embed"
	"fmt"
	"time"

	goi18n "github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

// DefaultLanguage applies when a request names no language.
const DefaultLanguage = "en"

// Params holds the values that a message interpolates.
type Params map[string]any

//go:embed locales/*.json
var localeFiles embed.FS

var (
	bundle        = loadBundle()
	numberPrinter = message.NewPrinter(language.AmericanEnglish)
)

func loadBundle() *goi18n.Bundle {
	newBundle := goi18n.NewBundle(language.English)
	for _, path := range []string{"locales/en.json", "locales/es.json", "locales/vi.json"} {
		if _, err := newBundle.LoadMessageFileFS(localeFiles, path); err != nil {
			panic(fmt.Errorf("load embedded file %s: %w", path, err))
		}
	}
	return newBundle
}

// Translate returns the message with messageID in languageCode. It panics on an unknown messageID.
func Translate(languageCode, messageID string, params Params) string {
	localizer := goi18n.NewLocalizer(bundle, languageCode)
	return localizer.MustLocalize(&goi18n.LocalizeConfig{MessageID: messageID, TemplateData: params})
}

// FormatDateTime returns the weekday, date and time of localTime, such as "Sat, Jun 12 at 2:00 PM".
func FormatDateTime(languageCode string, localTime time.Time) string {
	return Translate(languageCode, "dateTime", Params{
		"Weekday": Translate(languageCode, "weekday."+localTime.Format("Mon"), nil),
		"Month":   Translate(languageCode, "month."+localTime.Format("Jan"), nil),
		"Day":     localTime.Day(),
		"Time":    localTime.Format("3:04 PM"),
	})
}

// FormatCents returns a non-negative amount such as "$1,250.00".
func FormatCents(amountCents int) string {
	return numberPrinter.Sprintf("$%d.%02d", amountCents/100, amountCents%100)
}

// FormatInteger returns value with thousands separators.
func FormatInteger(value int) string {
	return numberPrinter.Sprintf("%d", value)
}
