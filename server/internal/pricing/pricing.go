// Package pricing calculates bills and the points that they earn.
package pricing

import "tenfold/internal/model"

const (
	pointsPerDollar = 10
	minVisitPoints  = 50
)

// Deductions holds the full values available for one bill. A zero field deducts nothing.
type Deductions struct {
	OfferDiscount        model.Discount
	VoucherValueCents    int
	GiftCardBalanceCents int
}

// CalculateTotals applies the offer, then the voucher, then the gift card, each up to the rest of billCents.
func CalculateTotals(billCents int, deductions Deductions) model.Totals {
	totals := model.Totals{BillCents: billCents}
	totals.OfferCents = min(calculateDiscountCents(billCents, deductions.OfferDiscount), totals.DueCents())
	totals.VoucherCents = min(deductions.VoucherValueCents, totals.DueCents())
	totals.GiftCardCents = min(deductions.GiftCardBalanceCents, totals.DueCents())
	return totals
}

// CalculateVisitPoints returns pointsPerDollar for each whole dollar of netCents, and at least minVisitPoints.
func CalculateVisitPoints(netCents int) int {
	return max(netCents/100*pointsPerDollar, minVisitPoints)
}

// calculateDiscountCents rounds half a cent up, in the customer's favour.
func calculateDiscountCents(billCents int, discount model.Discount) int {
	switch {
	case discount.DiscountPct != nil:
		return (billCents*(*discount.DiscountPct) + 50) / 100
	case discount.DiscountCents != nil:
		return *discount.DiscountCents
	default:
		return 0
	}
}
