// Package codes generates, normalises and formats the short codes that people read and type.
package codes

import (
	"crypto/rand"
	"math/big"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// Alphabets for Generate.
const (
	Digits          = "0123456789"
	CrockfordBase32 = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
)

// crockfordReplacer maps the letters that Crockford base32 omits to the digits that they resemble.
var crockfordReplacer = strings.NewReplacer("O", "0", "I", "1", "L", "1")

// Generate returns length uniformly random characters of alphabet.
func Generate(alphabet string, length int) string {
	code := make([]byte, length)
	for index := range code {
		// rand.Reader never returns an error.
		alphabetIndex, _ := rand.Int(rand.Reader, big.NewInt(int64(len(alphabet))))
		code[index] = alphabet[alphabetIndex.Int64()]
	}
	return string(code)
}

// Normalize returns the stored form of a typed code: upper case, with letters and digits only.
func Normalize(typedCode string) string {
	groups := strings.FieldsFunc(norm.NFKC.String(typedCode), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
	return crockfordReplacer.Replace(strings.ToUpper(strings.Join(groups, "")))
}

// Format returns code in dash-separated groups of four characters.
func Format(code string) string {
	var groups []string
	for group := range slices.Chunk([]byte(code), 4) {
		groups = append(groups, string(group))
	}
	return strings.Join(groups, "-")
}
