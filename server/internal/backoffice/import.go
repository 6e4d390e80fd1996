package backoffice

import (
	"errors"
	"fmt"
	"io"
	"maps"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tenfold/internal/model"
	"tenfold/internal/spreadsheet"
)

const paymentAccountColumn = "payment_account_id"

// Each column of the file has the name of its database column.
var importSchema = spreadsheet.Schema{
	RequiredColumns: []string{"external_id", "name", "address", "city", "state", "postcode", "phone", "lat", "lng", "timezone"},
	OptionalColumns: []string{paymentAccountColumn},
}

// ImportResult counts the salons of one file.
type ImportResult struct {
	CreatedCount int
	UpdatedCount int
}

// ImportSalons upserts every row of the CSV file by external_id, or returns an error for each bad cell and writes nothing.
// An update changes only the columns that the file has. With isDryRun it returns the counts without writing.
func ImportSalons(db *gorm.DB, file io.Reader, isDryRun bool) (result ImportResult, err error) {
	rows, err := spreadsheet.ReadRows(file, importSchema)
	if err != nil {
		return result, err
	}
	if len(rows) == 0 {
		return result, errors.New("the file has no rows below the header")
	}
	salons, err := parseSalons(rows)
	if err != nil {
		return result, err
	}
	if result, err = countChanges(db, salons); err != nil || isDryRun {
		return result, err
	}
	upsert := clause.OnConflict{
		Columns:   []clause.Column{{Name: "external_id"}},
		DoUpdates: clause.AssignmentColumns(append(slices.Sorted(maps.Keys(rows[0].Cells)), "search_text")),
	}
	return result, db.Transaction(func(tx *gorm.DB) error { return tx.Clauses(upsert).Create(&salons).Error })
}

func parseSalons(rows []spreadsheet.Row) ([]model.Salon, error) {
	var salons []model.Salon
	var rowErrors []error
	lineNumberByExternalID := map[string]int{}
	for _, row := range rows {
		parser := rowParser{row: row}
		parsedSalon := parser.parseSalon()
		if firstLineNumber, isRepeated := lineNumberByExternalID[parsedSalon.ExternalID]; isRepeated && parsedSalon.ExternalID != "" {
			parser.addError("external_id", fmt.Sprintf("repeats line %d", firstLineNumber))
		}
		lineNumberByExternalID[parsedSalon.ExternalID] = row.LineNumber
		salons, rowErrors = append(salons, parsedSalon), append(rowErrors, parser.cellErrors...)
	}
	return salons, errors.Join(rowErrors...)
}

func countChanges(db *gorm.DB, salons []model.Salon) (ImportResult, error) {
	var storedExternalIDs []string
	if err := db.Model(&model.Salon{}).Pluck("external_id", &storedExternalIDs).Error; err != nil {
		return ImportResult{}, fmt.Errorf("list external IDs: %w", err)
	}
	slices.Sort(storedExternalIDs)
	var result ImportResult
	for _, importedSalon := range salons {
		if _, isStored := slices.BinarySearch(storedExternalIDs, importedSalon.ExternalID); isStored {
			result.UpdatedCount++
		} else {
			result.CreatedCount++
		}
	}
	return result, nil
}
