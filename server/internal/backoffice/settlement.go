package backoffice

import (
	_ "embed"
	"encoding/csv"
	"fmt"
	"io"
	"strconv"
	"time"

	"gorm.io/gorm"

	"tenfold/internal/spreadsheet"
)

//go:embed settlement.sql
var settlementQuery string

type settlementRow struct {
	ExternalID               string
	Name                     string
	PointsIssued             int
	VoucherHonouredCents     int
	GiftCardSoldCents        int
	GiftCardSpentCents       int
	GiftCardRefundedCents    int
	GiftCardOutstandingCents int
}

// WriteSettlement writes one CSV row per salon for month, given as YYYY-MM and taken in each salon's time zone.
func WriteSettlement(db *gorm.DB, month string, output io.Writer) error {
	if _, err := time.Parse("2006-01", month); err != nil {
		return fmt.Errorf("month is %q, expected YYYY-MM", month)
	}
	var rows []settlementRow
	if err := db.Raw(settlementQuery, month+"-01").Scan(&rows).Error; err != nil {
		return fmt.Errorf("query settlement for %s: %w", month, err)
	}
	records := [][]string{{
		"external_id", "name", "points_issued", "voucher_value_honoured",
		"gift_cards_sold", "gift_cards_spent", "gift_cards_refunded", "gift_cards_outstanding",
	}}
	for _, row := range rows {
		records = append(records, []string{
			spreadsheet.EscapeText(row.ExternalID),
			spreadsheet.EscapeText(row.Name),
			strconv.Itoa(row.PointsIssued),
			formatDollars(row.VoucherHonouredCents),
			formatDollars(row.GiftCardSoldCents),
			formatDollars(row.GiftCardSpentCents),
			formatDollars(row.GiftCardRefundedCents),
			formatDollars(row.GiftCardOutstandingCents),
		})
	}
	return csv.NewWriter(output).WriteAll(records)
}

func formatDollars(amountCents int) string {
	return fmt.Sprintf("%.2f", float64(amountCents)/100)
}
