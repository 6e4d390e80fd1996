package seed

import (
	"time"

	"tenfold/dev/fixture"
	"tenfold/internal/model"
)

func createOffers(builder *fixture.Builder, customer *model.User, salons []*seededSalon) {
	now, petal, juniper := builder.Clock.Now(), salons[0], salons[1]
	createOffer := func(owner *seededSalon, designName string, terms model.OfferTerms) *model.Offer {
		terms.PortfolioItemID = &owner.portfolio[designName].ID
		return builder.CreateOffer(owner.Salon, func(defaults *model.OfferTerms) { *defaults = terms })
	}

	createOffer(juniper, "tortoise", model.OfferTerms{
		Title: "Tortoiseshell sets", Description: "Our most requested look, on any full set.",
		Kind: "flash", Discount: model.Discount{DiscountPct: new(25)}, MaxClaims: new(3),
		StartsAt: now, EndsAt: now.Add(6 * time.Hour),
	})
	createOffer(petal, "daisy", model.OfferTerms{
		Title: "Weekday nail art", Description: "Hand-painted art on all ten nails, for less.",
		Kind: "standard", Discount: model.Discount{DiscountCents: new(1000)},
		StartsAt: now, EndsAt: now.Add(14 * day),
	})
	builder.ClaimOffer(customer, createOffer(petal, "glazed", model.OfferTerms{
		Title: "Glazed and glowing", Description: "A pearl chrome finish on any gel service.",
		Kind: "standard", Discount: model.Discount{DiscountPct: new(15)}, MaxClaims: new(40),
		StartsAt: now, EndsAt: now.Add(30 * day),
	}))
	createOffer(petal, "cherry", model.OfferTerms{
		Title: "Cherry red happy hour", Description: "Three hours only, on any red set.",
		Kind: "flash", Discount: model.Discount{DiscountPct: new(30)}, MaxClaims: new(10),
		StartsAt: builder.GetLocalInstant(petal.Salon, 4, 15, 0), EndsAt: builder.GetLocalInstant(petal.Salon, 4, 18, 0),
	})
	createOffer(salons[2], "cat-eye", model.OfferTerms{
		Title: "Cat eye season", Description: "Magnetic gel in twelve jewel tones.",
		Kind: "standard", Discount: model.Discount{DiscountPct: new(20)},
		StartsAt: now, EndsAt: now.Add(21 * day),
	})
}
