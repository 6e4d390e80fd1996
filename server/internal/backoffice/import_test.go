package backoffice_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	. "tenfold/dev/testserver"
	"tenfold/internal/backoffice"
	"tenfold/internal/model"
)

const (
	headerLine = "external_id,name,address,city,state,postcode,phone,lat,lng,timezone\n"
	salonLine  = "bos-1,Uñas Room,12 Charles St,Boston,MA,02114,(617) 555-0163,42.3571,-71.0702,America/New_York\n"
	cleanFile  = headerLine + salonLine
)

func importSalons(server *Server, content string) error {
	_, err := backoffice.ImportSalons(server.DB, strings.NewReader(content), false)
	return err
}

func findImportedSalon(t *testing.T, server *Server) *model.Salon {
	imported, err := backoffice.FindSalon(server.DB, "bos-1")
	require.NoError(t, err)
	return imported
}

func TestImportReadsSpreadsheetVariantsLikeCleanFile(t *testing.T) {
	server := Start(t)
	require.NoError(t, importSalons(server, cleanFile))
	expected := findImportedSalon(t, server)
	utf16File, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(cleanFile)
	require.NoError(t, err)
	variants := map[string]string{
		"byte order mark":               "\ufeff" + cleanFile,
		"UTF-16":                        utf16File,
		"CRLF":                          strings.ReplaceAll(cleanFile, "\n", "\r\n"),
		"tabs":                          strings.ReplaceAll(cleanFile, ",", "\t"),
		"semicolons and decimal commas": strings.NewReplacer(",", ";", ".", ",").Replace(cleanFile),
		"header case and spacing":       strings.Replace(cleanFile, "external_id,name", " External ID , NAME", 1),
		"title above header":            "Salons, spring 2027\n\n" + cleanFile,
		"empty rows":                    headerLine + ",,,,,,,,,\n\n" + salonLine + ",,,,,,,,,\n",
		"ZIP code without leading zero": strings.Replace(cleanFile, "02114", "2114", 1),
		"ZIP+4":                         strings.Replace(cleanFile, "02114", "02114-1234", 1),
		"state name":                    strings.Replace(cleanFile, "MA", "massachusetts", 1),
	}
	for variantName, content := range variants {
		t.Run(variantName, func(t *testing.T) {
			require.NoError(t, importSalons(server, content))

			assert.Equal(t, expected, findImportedSalon(t, server))
		})
	}
}

func TestImportReportsEveryBadCellByLineAndColumn(t *testing.T) {
	badLine := strings.NewReplacer("bos-1", "bos-2", "MA", "XX", "America/New_York", "EST").Replace(salonLine)

	err := importSalons(Start(t), "Title\n"+cleanFile+"\n"+badLine+salonLine)

	assert.EqualError(t, err, `line 5, column state: "XX" is not a US state code or name
line 5, column timezone: "EST" is not an IANA time zone name, such as America/Chicago
line 6, column external_id: "bos-1" repeats line 3`)
}

func TestImportNamesCauseOfUnreadableFile(t *testing.T) {
	server := Start(t)
	contentByMessage := map[string]string{
		`save it as "CSV UTF-8"`:              strings.Replace(cleanFile, "ñ", "\xf1", 1),
		"the header lacks these columns: lat": strings.Replace(cleanFile, "lat,", "y,", 1),
		"line 2: more cells than the header":  strings.Replace(cleanFile, "42.3571", "42,3571", 1),
		`line 2: extraneous or missing "`:     strings.Replace(cleanFile, "Uñas", `"Uñas`, 1),
		"line 2, column lng":                  strings.Replace(cleanFile, "-71", "71", 1),
	}
	for expectedMessage, content := range contentByMessage {
		assert.ErrorContains(t, importSalons(server, content), expectedMessage)
	}
}

func TestImportWithOneBadRowWritesNothing(t *testing.T) {
	server := Start(t)

	require.Error(t, importSalons(server, cleanFile+"bos-2,Incomplete\n"))

	assert.Zero(t, CountRows[model.Salon](server))
}

func TestDryRunCountsWithoutWriting(t *testing.T) {
	server := Start(t)

	result, err := backoffice.ImportSalons(server.DB, strings.NewReader(cleanFile), true)

	require.NoError(t, err)
	assert.Equal(t, backoffice.ImportResult{CreatedCount: 1}, result)
	assert.Zero(t, CountRows[model.Salon](server))
}

func TestImportUpdatesOnlyColumnsInFile(t *testing.T) {
	server, salon, _ := StartWithSalon(t, func(row *model.Salon) { row.ExternalID = "bos-1" })

	require.NoError(t, importSalons(server, cleanFile))

	updated := Reload[model.Salon](server, salon.ID)
	assert.Equal(t, "Uñas Room", updated.Name)
	assert.Equal(t, salon.Hours, updated.Hours)
	assert.Equal(t, salon.PaymentAccountID, updated.PaymentAccountID)
}
