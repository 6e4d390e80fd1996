package spreadsheet

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"tenfold/internal/input"
)

var nonAlphanumeric = regexp.MustCompile(`[^a-z0-9]`)

type header struct {
	lineNumber      int
	delimiter       rune
	cells           []string
	indexesByColumn map[string][]int
}

// findHeader returns the first line, and its delimiter, that holds the most of columns.
func findHeader(lines, columns []string) header {
	columnsByKey := map[string]string{}
	for _, column := range columns {
		columnsByKey[toColumnKey(column)] = column
	}
	var best header
	for lineIndex, line := range lines {
		for _, delimiter := range []rune{',', ';', '\t', '|'} {
			cells, _ := newReader(line, delimiter).Read() // A line that does not parse is not the header.
			candidate := header{lineNumber: lineIndex + 1, delimiter: delimiter, cells: cells, indexesByColumn: map[string][]int{}}
			for cellIndex, cell := range cells {
				if column, isColumn := columnsByKey[toColumnKey(cell)]; isColumn {
					candidate.indexesByColumn[column] = append(candidate.indexesByColumn[column], cellIndex)
				}
			}
			if len(candidate.indexesByColumn) > len(best.indexesByColumn) {
				best = candidate
			}
		}
	}
	return best
}

func (h header) validate(requiredColumns []string) error {
	var missingColumns []string
	for _, column := range requiredColumns {
		if len(h.indexesByColumn[column]) == 0 {
			missingColumns = append(missingColumns, column)
		}
	}
	if len(missingColumns) > 0 {
		return fmt.Errorf("the header lacks these columns: %s", strings.Join(missingColumns, ", "))
	}
	for column, indexes := range h.indexesByColumn {
		if len(indexes) > 1 {
			return fmt.Errorf("line %d: the header has column %s more than once", h.lineNumber, column)
		}
	}
	return nil
}

func (h header) buildRow(cells []string, lineNumber int) Row {
	paddedCells := slices.Concat(cells, make([]string, len(h.cells)))
	row := Row{LineNumber: lineNumber, Cells: map[string]string{}, HasExtraCells: !isBlank(paddedCells[len(h.cells):])}
	for column, indexes := range h.indexesByColumn {
		row.Cells[column] = strings.Join(strings.Fields(input.NormalizeText(paddedCells[indexes[0]])), " ")
	}
	return row
}

func toColumnKey(text string) string {
	return nonAlphanumeric.ReplaceAllString(strings.ToLower(text), "")
}
