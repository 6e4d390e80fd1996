package i18n

import (
	"regexp"
	"slices"
	"testing"

	goi18n "github.com/nicksnyder/go-i18n/v2/i18n"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func loadPlaceholdersByMessage(t *testing.T, path string) map[string][]string {
	content, err := localeFiles.ReadFile(path)
	require.NoError(t, err)
	file, err := goi18n.ParseMessageFileBytes(content, path, nil)
	require.NoError(t, err)
	placeholdersByMessage := map[string][]string{}
	for _, message := range file.Messages {
		placeholders := regexp.MustCompile(`{{.*?}}`).FindAllString(message.Other, -1)
		placeholdersByMessage[message.ID] = slices.Sorted(slices.Values(placeholders))
	}
	return placeholdersByMessage
}

func TestEveryLocaleHasTheEnglishMessagesAndPlaceholders(t *testing.T) {
	expected := loadPlaceholdersByMessage(t, "locales/en.json")

	assert.Equal(t, expected, loadPlaceholdersByMessage(t, "locales/es.json"))
	assert.Equal(t, expected, loadPlaceholdersByMessage(t, "locales/vi.json"))
}

func TestFormatCentsGroupsThousands(t *testing.T) {
	assert.Equal(t, "$1,250.05", FormatCents(125005))
}
