package pricing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tenfold/internal/model"
	"tenfold/internal/pricing"
)

func TestCalculateVisitPointsCountsWholeDollarsWithMinimum(t *testing.T) {
	for netCents, expectedPoints := range map[int]int{0: 50, 499: 50, 599: 50, 600: 60, 4299: 420} {
		assert.Equal(t, expectedPoints, pricing.CalculateVisitPoints(netCents), "netCents=%d", netCents)
	}
}

func TestCalculateTotalsRoundsHalfCentDiscountUp(t *testing.T) {
	totals := pricing.CalculateTotals(4250, pricing.Deductions{OfferDiscount: model.Discount{DiscountPct: new(15)}})

	assert.Equal(t, 638, totals.OfferCents)
}

func TestCalculateTotalsCapsFixedDiscountAtBill(t *testing.T) {
	totals := pricing.CalculateTotals(800, pricing.Deductions{OfferDiscount: model.Discount{DiscountCents: new(1000)}})

	assert.Equal(t, model.Totals{BillCents: 800, OfferCents: 800}, totals)
}
