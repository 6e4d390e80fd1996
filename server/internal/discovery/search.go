package discovery

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenfold/internal/model"
	"tenfold/internal/offer"
	"tenfold/internal/pagination"
	"tenfold/internal/salon"
)

// openNowCondition is the SQL form of salon.GetOpenStatus(...).IsOpen at the instant that it binds.
// The HH:MM and YYYY-MM-DD strings compare in time order.
const openNowCondition = `EXISTS (
	SELECT FROM timezone(salons.timezone, CAST(? AS timestamptz)) AS local_now,
		jsonb_extract_path(hours, to_char(local_now, 'FMday')) AS today_hours
	WHERE to_char(local_now, 'HH24:MI') >= today_hours ->> 'open'
		AND to_char(local_now, 'HH24:MI') < today_hours ->> 'close'
		AND NOT EXISTS (
			SELECT FROM jsonb_array_elements(closures) AS closure
			WHERE to_char(local_now, 'YYYY-MM-DD') BETWEEN closure ->> 'startDate' AND closure ->> 'endDate'))`

// Filter selects active salons. Each field that is set narrows the result, and Origin sorts it nearest first.
type Filter struct {
	SearchText     string
	Origin         *salon.Position
	IsOpenNow      bool
	HasOffers      bool
	IsFavourite    bool
	SellsGiftCards bool
}

// SearchSalons returns the salons that match filter for userID, nearest first or else by name.
func (s *Service) SearchSalons(ctx context.Context, userID uuid.UUID, filter Filter, cursor *string) (pagination.Page[SearchResult], error) {
	db := s.db.WithContext(ctx)
	page, err := findSalonPage(db, s.selectMatchingSalons(db, userID, filter), filter.Origin, cursor)
	if err != nil {
		return pagination.Page[SearchResult]{}, err
	}
	results, err := buildResults(db, userID, page.Items)
	return pagination.Page[SearchResult]{Items: results, NextCursor: page.NextCursor}, err
}

func (s *Service) selectMatchingSalons(db *gorm.DB, userID uuid.UUID, filter Filter) *gorm.DB {
	query := salon.WhereTextMatches(db.Model(&model.Salon{}).Where("active"), filter.SearchText)
	if filter.IsOpenNow {
		query = query.Where(openNowCondition, db.NowFunc())
	}
	if filter.HasOffers {
		query = query.Where("EXISTS (?)", offer.WhereClaimable(db.Model(&model.Offer{})).Select("1").Where("salon_id = salons.id"))
	}
	if filter.IsFavourite {
		query = salon.WhereFavourite(query, userID)
	}
	if filter.SellsGiftCards {
		query = query.Where("payment_account_id <> '' AND ?", s.hasCardProcessor)
	}
	return query
}

func findSalonPage(db, matchingSalons *gorm.DB, origin *salon.Position, cursor *string) (pagination.Page[model.Salon], error) {
	if origin != nil {
		return findNearestPage(db, matchingSalons, *origin, cursor)
	}
	byName := pagination.Order[model.Salon, string]{
		Column: "name",
		GetKey: func(row model.Salon) (string, uuid.UUID) { return row.Name, row.ID },
	}
	return byName.FindPage(matchingSalons, cursor)
}

type salonWithDistance struct {
	model.Salon
	Distance float64
}

// findNearestPage sorts by distance alone in a subquery, because the position index cannot serve a second sort key.
// WITH TIES includes every salon at the last distance, which the outer query then sorts by ID.
func findNearestPage(db, matchingSalons *gorm.DB, origin salon.Position, cursor *string) (pagination.Page[model.Salon], error) {
	distance := salon.BuildDistance(origin)
	if cursor != nil {
		key, err := pagination.DecodeCursor[float64](*cursor)
		if err != nil {
			return pagination.Page[model.Salon]{}, err
		}
		matchingSalons = matchingSalons.Where("(?, id) > (?, ?)", distance, key.Value, key.ID)
	}
	nearestSalons := db.Table("(? FETCH FIRST ? ROWS WITH TIES) AS salons",
		matchingSalons.Select("*, ? AS distance", distance).Order("distance"), pagination.PageSize+1)

	byDistance := pagination.Order[salonWithDistance, float64]{
		Column: "distance",
		GetKey: func(row salonWithDistance) (float64, uuid.UUID) { return row.Distance, row.ID },
	}
	distancePage, err := byDistance.FindPage(nearestSalons, nil)
	page := pagination.Page[model.Salon]{NextCursor: distancePage.NextCursor}
	for _, row := range distancePage.Items {
		page.Items = append(page.Items, row.Salon)
	}
	return page, err
}
