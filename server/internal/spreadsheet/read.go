// Package spreadsheet reads and writes CSV files as spreadsheet programs save and open them.
package spreadsheet

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"tenfold/internal/input"
)

var (
	lineEndingReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

	errEncoding = errors.New(`the file is not UTF-8 text; save it as "CSV UTF-8"`)
)

// Schema names the columns of a table. A header matches a name whatever its case, spacing and punctuation.
type Schema struct {
	RequiredColumns []string
	OptionalColumns []string
}

// Row is one data row. Cells holds the trimmed text of each schema column that the file has.
type Row struct {
	LineNumber int
	Cells      map[string]string
	// HasExtraCells is true when the row has text beyond the last header, so its cells may have shifted.
	HasExtraCells bool
}

// ReadRows returns the non-empty rows below the header, which is the line that holds the most columns of schema.
func ReadRows(file io.Reader, schema Schema) ([]Row, error) {
	content, err := io.ReadAll(transform.NewReader(file, transform.Chain(unicode.BOMOverride(transform.Nop), encoding.UTF8Validator)))
	if errors.Is(err, encoding.ErrInvalidUTF8) {
		return nil, errEncoding
	}
	if err != nil {
		return nil, fmt.Errorf("read file: %w", err)
	}
	lines := strings.Split(lineEndingReplacer.Replace(string(content)), "\n")
	fileHeader := findHeader(lines, slices.Concat(schema.RequiredColumns, schema.OptionalColumns))
	if err := fileHeader.validate(schema.RequiredColumns); err != nil {
		return nil, err
	}

	reader := newReader(strings.Join(lines[fileHeader.lineNumber:], "\n"), fileHeader.delimiter)
	var rows []Row
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return rows, nil
		}
		if parseError, isParseError := errors.AsType[*csv.ParseError](err); isParseError {
			return nil, fmt.Errorf("line %d: %w", fileHeader.lineNumber+parseError.StartLine, parseError.Err)
		}
		if isBlank(cells) || slices.Equal(cells, fileHeader.cells) {
			continue
		}
		lineOffset, _ := reader.FieldPos(0)
		rows = append(rows, fileHeader.buildRow(cells, fileHeader.lineNumber+lineOffset))
	}
}

func newReader(text string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.TrimLeadingSpace = delimiter != '\t' // Trimming would also skip the tab after an empty cell.
	return reader
}

func isBlank(cells []string) bool {
	return input.NormalizeText(strings.Join(cells, "")) == ""
}
