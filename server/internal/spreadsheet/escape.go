package spreadsheet

import "regexp"

// formulaStart also matches after a semicolon or tab, where a program with that delimiter would start a new cell.
var formulaStart = regexp.MustCompile(`(^|[;\t\r\n])([\s"]*[=+\-@＝＋－＠])`)

// EscapeText returns text in a form that a spreadsheet program shows as text and does not run as a formula.
func EscapeText(text string) string {
	return formulaStart.ReplaceAllString(text, "$1'$2")
}
