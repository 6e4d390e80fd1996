package salon

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tenfold/internal/model"
)

const earthRadiusMiles = 3958.8

var (
	// ignoredCharacters matches combining marks and apostrophes, which do not separate words.
	ignoredCharacters = regexp.MustCompile(`[\p{Mn}'’]`)
	dottedInitials    = regexp.MustCompile(`\b(\pL)\.(\pL)\b`)
	zipPlusFour       = regexp.MustCompile(`\b(\d{5})[- ]?\d{4}\b`)
	// innerConjunction matches "and" between two words. It is dropped, as "&" is.
	innerConjunction = regexp.MustCompile(`\b\s+and\b`)
	abbreviations    = map[string]string{"saint": "st", "fort": "ft"}
)

// Position is a point in degrees.
type Position struct {
	Lat float64
	Lng float64
}

// BuildSearchText returns the value of Salon.SearchText for the name, city, state and postcode of salon.
// It also holds the abbreviation of each word that has one.
func BuildSearchText(salon *model.Salon) string {
	fields := []string{salon.Name, salon.City, salon.State, StateNames[salon.State], salon.Postcode}
	words := splitSearchWords(strings.Join(fields, " "))
	for _, word := range words {
		if abbreviation, hasAbbreviation := abbreviations[word]; hasAbbreviation {
			words = append(words, abbreviation)
		}
	}
	return strings.Join(words, " ")
}

// WhereTextMatches restricts a salon query to the rows in which each word of searchText starts a word.
func WhereTextMatches(query *gorm.DB, searchText string) *gorm.DB {
	if strings.TrimSpace(searchText) == "" {
		return query
	}
	var prefixTerms []string
	for _, word := range splitSearchWords(searchText) {
		term := word + ":*"
		if abbreviation, hasAbbreviation := abbreviations[word]; hasAbbreviation {
			term = "(" + term + " | " + abbreviation + ")"
		}
		prefixTerms = append(prefixTerms, term)
	}
	return query.Where("search_vector @@ to_tsquery('simple', ?)", strings.Join(prefixTerms, " & "))
}

// WhereWithinMiles restricts a salon query to the rows at most radiusMiles from origin.
// The bounding box condition lets PostgreSQL use the position index.
func WhereWithinMiles(query *gorm.DB, origin Position, radiusMiles float64) *gorm.DB {
	chordLength := radiusMiles / earthRadiusMiles
	return query.Where("position <@ cube_enlarge(?, ?, 3)", buildPoint(origin), chordLength).
		Where("? <= ?", BuildDistance(origin), chordLength)
}

// BuildDistance returns the SQL expression for the distance of a salon from origin, as a chord of the unit sphere.
func BuildDistance(origin Position) clause.Expr {
	return gorm.Expr("(position <-> ?)", buildPoint(origin))
}

func buildPoint(position Position) clause.Expr {
	return gorm.Expr("to_unit_sphere(?, ?)", position.Lat, position.Lng)
}

// splitSearchWords returns the lower-case words of text without diacritics.
// A word holds only letters and digits, so it cannot contain a tsquery operator.
func splitSearchWords(text string) []string {
	text = ignoredCharacters.ReplaceAllString(strings.ToLower(norm.NFKD.String(text)), "")
	text = strings.ReplaceAll(text, "đ", "d") // The Vietnamese letter has no decomposition.
	text = dottedInitials.ReplaceAllString(text, "$1$2")
	text = innerConjunction.ReplaceAllString(text, "")
	text = zipPlusFour.ReplaceAllString(text, "$1")
	return strings.FieldsFunc(text, func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
}
