package loyalty

// Tier is a voucher value and its price in points.
type Tier struct {
	PointsCost int
	ValueCents int
}

// Tiers lists the redemption tiers, cheapest first.
var Tiers = []Tier{
	{PointsCost: 500, ValueCents: 500},
	{PointsCost: 1000, ValueCents: 1000},
	{PointsCost: 2000, ValueCents: 2000},
}

// CountMissingPoints returns the points that pointsBalance lacks for the tier, or 0.
func (t Tier) CountMissingPoints(pointsBalance int) int {
	return max(t.PointsCost-pointsBalance, 0)
}

// FindNextTier returns the cheapest tier that pointsBalance does not cover, or nil.
func FindNextTier(pointsBalance int) *Tier {
	for _, tier := range Tiers {
		if tier.PointsCost > pointsBalance {
			return &tier
		}
	}
	return nil
}
