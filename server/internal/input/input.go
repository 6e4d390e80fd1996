// Package input normalises text as people type or paste it.
package input

import (
	"net/mail"
	"strings"
	"unicode"

	"github.com/nyaruka/phonenumbers"
	"golang.org/x/text/unicode/norm"

	"tenfold/internal/apperror"
)

// NormalizeText composes text to NFC and trims white space and invisible format characters from its ends.
func NormalizeText(text string) string {
	return strings.TrimFunc(norm.NFC.String(text), func(character rune) bool {
		return unicode.IsSpace(character) || unicode.Is(unicode.Cf, character)
	})
}

// NormalizeLine is NormalizeText with each run of white space reduced to one space.
// It returns a validation error for field when the result is empty.
func NormalizeLine(field, text string) (string, error) {
	line := strings.Join(strings.Fields(NormalizeText(text)), " ")
	if line == "" {
		return "", apperror.NewValidationError(field, "must not be empty")
	}
	return line, nil
}

// NormalizeEmail returns the lower-case address in text, which can have the form "Name <address>".
func NormalizeEmail(text string) (string, error) {
	errInvalid := apperror.NewValidationError("email", "must be an e-mail address")
	parsed, err := mail.ParseAddress(NormalizeText(text))
	if err != nil {
		return "", errInvalid
	}
	// The second parse rejects a quoted local part, which is not a valid address without its quotes.
	_, err = mail.ParseAddress(parsed.Address)
	_, domain, _ := strings.Cut(parsed.Address, "@")
	if err != nil || !strings.Contains(domain, ".") {
		return "", errInvalid
	}
	return strings.ToLower(parsed.Address), nil
}

// NormalizePhone returns the US number in text as "(512) 555-0142", or "" for blank text.
func NormalizePhone(field, text string) (string, error) {
	text = NormalizeText(text)
	if text == "" {
		return "", nil
	}
	number, err := phonenumbers.Parse(text, "US")
	if err != nil || number.GetCountryCode() != 1 ||
		phonenumbers.IsPossibleNumberWithReason(number) != phonenumbers.IS_POSSIBLE {
		return "", apperror.NewValidationError(field, "must be a 10-digit US phone number")
	}
	return phonenumbers.Format(number, phonenumbers.NATIONAL), nil
}
