package backoffice

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"

	"tenfold/internal/input"
	"tenfold/internal/model"
	"tenfold/internal/salon"
	"tenfold/internal/spreadsheet"
)

var (
	// A spreadsheet that treats a ZIP code as a number drops up to two leading zeros.
	postcodePattern       = regexp.MustCompile(`^(\d{3,5})([- ]?\d{4})?$`)
	paymentAccountPattern = regexp.MustCompile(`^(acct_\w+)?$`)
	// numberFormatting matches what a spreadsheet adds around digits: ="02134", '02134 and 2134.0.
	numberFormatting   = regexp.MustCompile(`^(="|')|("|[.,]00?)$`)
	coordinateReplacer = strings.NewReplacer(",", ".", "−", "-", "–", "-", "°", "")
)

// rowParser converts one row to a salon and collects an error for each bad cell.
type rowParser struct {
	row        spreadsheet.Row
	cellErrors []error
}

// parseSalon gives a new salon no hours, so it cannot be booked until its staff set them.
func (p *rowParser) parseSalon() model.Salon {
	if p.row.HasExtraCells {
		p.cellErrors = append(p.cellErrors,
			fmt.Errorf("line %d: more cells than the header; put quotes around a value that contains the delimiter", p.row.LineNumber))
		return model.Salon{}
	}
	parsed := model.Salon{
		ExternalID:       p.parseRequiredText("external_id"),
		Name:             p.parseRequiredText("name"),
		Address:          p.parseRequiredText("address"),
		City:             p.parseRequiredText("city"),
		State:            p.parseState(),
		Postcode:         p.parsePostcode(),
		Phone:            p.parsePhone(),
		Lat:              p.parseCoordinate("lat", isUSLatitude),
		Lng:              p.parseCoordinate("lng", isUSLongitude),
		Timezone:         p.parseTimezone(),
		PaymentAccountID: p.parsePaymentAccountID(),
		Hours:            model.WeeklyHours{},
		PhotoIDs:         []uuid.UUID{},
		Closures:         []model.SalonClosure{},
		SlotCapacity:     1,
		Active:           true,
	}
	parsed.SearchText = salon.BuildSearchText(&parsed)
	return parsed
}

func (p *rowParser) addError(column, cause string) {
	p.cellErrors = append(p.cellErrors, fmt.Errorf("line %d, column %s: %q %s", p.row.LineNumber, column, p.row.Cells[column], cause))
}

func (p *rowParser) parseRequiredText(column string) string {
	text := p.row.Cells[column]
	if text == "" || utf8.RuneCountInString(text) > 120 || strings.ContainsFunc(text, unicode.IsControl) {
		p.addError(column, "must have 1 to 120 printable characters")
	}
	return text
}

func (p *rowParser) parseState() string {
	text := strings.ReplaceAll(p.row.Cells["state"], ".", "")
	for code, name := range salon.StateNames {
		if strings.EqualFold(text, code) || strings.EqualFold(text, name) {
			return code
		}
	}
	p.addError("state", "is not a US state code or name")
	return ""
}

func (p *rowParser) parsePostcode() string {
	match := postcodePattern.FindStringSubmatch(p.getUnformattedCell("postcode"))
	if match == nil {
		p.addError("postcode", "is not a ZIP code")
		return ""
	}
	return fmt.Sprintf("%05s", match[1])
}

func (p *rowParser) parsePhone() string {
	phone, err := input.NormalizePhone("phone", p.getUnformattedCell("phone"))
	if err != nil || strings.Contains(strings.ToUpper(p.row.Cells["phone"]), "E+") {
		p.addError("phone", "is not a 10-digit US phone number")
	}
	return phone
}

func (p *rowParser) parseCoordinate(column string, isInRange func(degrees float64) bool) float64 {
	degrees, err := strconv.ParseFloat(coordinateReplacer.Replace(p.getUnformattedCell(column)), 64)
	if err != nil || !isInRange(degrees) {
		p.addError(column, "is not a US coordinate in decimal degrees, such as lat 30.2641 and lng -97.7295")
	}
	return degrees
}

// parseTimezone requires an Area/Location name, because "EST" and "MST" load as zones without daylight saving time.
func (p *rowParser) parseTimezone() model.Timezone {
	name := strings.ReplaceAll(p.row.Cells["timezone"], " ", "_")
	timezone, err := model.LoadTimezone(name)
	if err != nil || !strings.Contains(name, "/") {
		p.addError("timezone", "is not an IANA time zone name, such as America/Chicago")
	}
	return timezone
}

func (p *rowParser) parsePaymentAccountID() string {
	if !paymentAccountPattern.MatchString(p.row.Cells[paymentAccountColumn]) {
		p.addError(paymentAccountColumn, "must be empty or a connected account ID that starts with acct_")
	}
	return p.row.Cells[paymentAccountColumn]
}

func (p *rowParser) getUnformattedCell(column string) string {
	return numberFormatting.ReplaceAllString(p.row.Cells[column], "")
}

// isUSLatitude covers American Samoa to Alaska.
func isUSLatitude(degrees float64) bool {
	return degrees >= -15 && degrees <= 72
}

// isUSLongitude covers Guam eastward to the Virgin Islands, so it catches a missing minus sign.
func isUSLongitude(degrees float64) bool {
	return (degrees >= 144 && degrees <= 180) || (degrees >= -180 && degrees <= -64)
}
