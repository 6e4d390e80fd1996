package input_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenfold/internal/input"
)

func TestNormalizePhoneAcceptsUsualSpellings(t *testing.T) {
	for _, text := range []string{"5125550142", "(512) 555-0142", "512.555.0142", "+1 512 555 0142", "1-512-555-0142", "\u202a512\u2011555\u20110142\u202c"} {
		phone, err := input.NormalizePhone("phone", text)

		require.NoError(t, err, text)
		assert.Equal(t, "(512) 555-0142", phone)
	}
}

func TestNormalizePhoneRejectsIncompleteAndForeignNumbers(t *testing.T) {
	for _, text := range []string{"555-0142", "+44 20 7946 0958", "call me"} {
		_, err := input.NormalizePhone("phone", text)

		assert.EqualError(t, err, "phone must be a 10-digit US phone number", text)
	}
}

func TestNormalizeEmailAcceptsPastedForms(t *testing.T) {
	for _, text := range []string{" Maya@Example.com\n", "Maya Reyes <maya@example.com>", "maya@example.com\u200b"} {
		email, err := input.NormalizeEmail(text)

		require.NoError(t, err, text)
		assert.Equal(t, "maya@example.com", email)
	}
}

func TestNormalizeEmailRejectsMalformedAddresses(t *testing.T) {
	for _, text := range []string{"", "maya", "maya@example", "a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com", `"a b"@example.com`} {
		_, err := input.NormalizeEmail(text)

		assert.EqualError(t, err, "email must be an e-mail address", text)
	}
}

func TestNormalizeLineComposesAccentsAndCollapsesSpaces(t *testing.T) {
	line, err := input.NormalizeLine("displayName", "  Jose\u0301 \t Reyes\n")

	require.NoError(t, err)
	assert.Equal(t, "José Reyes", line)
}
