package codes_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tenfold/internal/codes"
)

func TestNormalizeIgnoresCaseSpacesAndDashes(t *testing.T) {
	assert.Equal(t, "K7QM4XRD", codes.Normalize(" k7qm – 4xrd\n"))
}

func TestNormalizeMapsAmbiguousLettersToDigits(t *testing.T) {
	assert.Equal(t, "0111", codes.Normalize("OIil"))
}
