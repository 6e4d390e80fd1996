package seed

import (
	"fmt"

	"tenfold/dev/fixture"
	"tenfold/internal/model"
	"tenfold/internal/salon"
)

type city struct {
	name, state, timezone, areaCode string
}

var (
	austin   = city{"Austin", "TX", "America/Chicago", "512"}
	sanJose  = city{"San José", "CA", "America/Los_Angeles", "408"}
	brooklyn = city{"Brooklyn", "NY", "America/New_York", "718"}
)

// Every salon is fictional.
var salonLocations = []struct {
	name, address, postcode string
	city                    city
	lat, lng                float64
}{
	{"Petal & Polish", "1208 E 6th St", "78702", austin, 30.2641, -97.7295},
	{"Juniper Nail Bar", "410 W 2nd St", "78701", austin, 30.2654, -97.7478},
	{"Lavender Lane", "1503 S Congress Ave", "78704", austin, 30.2481, -97.7502},
	{"Terracotta Studio", "2200 Manor Rd", "78722", austin, 30.2842, -97.7186},
	{"Bluebonnet Nails", "1100 W Lynn St", "78703", austin, 30.2802, -97.7589},
	{"Velvet Plum", "4301 Duval St", "78751", austin, 30.3041, -97.7267},
	{"Hoa Sen Nails & Spa", "8557 Research Blvd", "78758", austin, 30.3602, -97.7153},
	{"Sage & Sparrow", "2110 S Lamar Blvd", "78704", austin, 30.2489, -97.7692},
	{"The Gloss Room", "1905 Aldrich St", "78723", austin, 30.2989, -97.7051},
	{"Uñas Bonitas", "2400 E Cesar Chavez St", "78702", austin, 30.2546, -97.7168},
	{"Cloud Nine Nails", "3201 Bee Caves Rd", "78746", austin, 30.2733, -97.8002},
	{"Midnight Manicure Club", "5420 Burnet Rd", "78756", austin, 30.3289, -97.7401},
	{"Almaden Nail Atelier", "1165 Lincoln Ave", "95125", sanJose, 37.3078, -121.9008},
	{"Golden Poppy Nails", "377 Santana Row", "95128", sanJose, 37.3209, -121.9478},
	{"Brownstone Nail Co.", "214 Bedford Ave", "11249", brooklyn, 40.7163, -73.9592},
	{"Little Lacquer", "310 5th Ave", "11215", brooklyn, 40.6733, -73.9831},
}

var menu = []salon.ServiceTerms{
	{Name: "Classic manicure", DurationMin: 30, PriceCents: 2500},
	{Name: "Gel-X full set", DurationMin: 90, PriceCents: 7500},
	{Name: "Spa pedicure", DurationMin: 60, PriceCents: 4800},
	{Name: "Dip powder", DurationMin: 60, PriceCents: 5000},
	{Name: "Custom nail art", DurationMin: 75, PriceCents: 6400},
}

var coverColors = []string{"blush", "sage", "lilac", "clay", "sky", "plum"}

var portfolioEntries = []struct{ designName, caption string }{
	{"tortoise", "Tortoiseshell on a coffin shape"},
	{"glazed", "Glazed pearl, short and round"},
	{"midnight", "Midnight sky with a gold accent"},
	{"aura", "Peach aura, airbrushed"},
	{"daisy", "Hand-painted daisies on sage"},
	{"cherry", "Cherry red with French accents"},
	{"cat-eye", "Emerald cat eye"},
	{"french", "The classic French"},
	{"chrome", "Liquid gold chrome"},
	{"swirl", "Retro swirls"},
	{"lilac", "Soft lilac gel"},
	{"polka", "Polka dots for the weekend"},
}

// seededSalon is a salon with its services by name and its portfolio by design name.
type seededSalon struct {
	*fixture.Salon
	services  map[string]*model.Service
	portfolio map[string]*model.PortfolioItem
}

// createSalon creates salonLocations[index]. The index also varies its hours, prices and artwork.
func createSalon(builder *fixture.Builder, index int) *seededSalon {
	location := salonLocations[index]
	created := &seededSalon{services: map[string]*model.Service{}, portfolio: map[string]*model.PortfolioItem{}}
	created.Salon = builder.CreateSalon(func(row *model.Salon) {
		row.ExternalID = fmt.Sprintf("seed-%02d", index+1)
		row.Name, row.Address, row.Postcode = location.name, location.address, location.postcode
		row.City, row.State, row.Lat, row.Lng = location.city.name, location.city.state, location.lat, location.lng
		row.Phone = fmt.Sprintf("(%s) 555-01%02d", location.city.areaCode, 42+index)
		row.Timezone = builder.LoadTimezone(location.city.timezone)
		row.Hours = fixture.BuildDailyHours(9+index%2, 19+index%3)
		row.SlotCapacity = 3 - index%3
		row.AutoConfirm = index%4 == 3
		if index%2 == 1 {
			delete(row.Hours, "sunday")
		}
	})

	created.services[created.Service.Name] = created.Service
	for _, terms := range menu {
		terms.PriceCents += index * 3 % 11 * 100
		created.services[terms.Name] = builder.CreateService(created.Salon, terms)
	}
	builder.SetPhotos(created.Salon, getCyclic(coverColors, index), getCyclic(coverColors, index+3), getCyclic(coverColors, index+5))
	for offset := range 6 {
		entry := getCyclic(portfolioEntries, index*7+offset)
		created.portfolio[entry.designName] = builder.CreatePortfolioItem(created.Salon, entry.designName, entry.caption)
	}
	return created
}

func getCyclic[Item any](items []Item, index int) Item {
	return items[index%len(items)]
}
