package model

import (
	"database/sql/driver"
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // Embeds the zone database for hosts that have none.
)

// Timezone is a time.Location stored as its IANA name.
type Timezone struct {
	Location *time.Location
}

// timezoneCache maps an IANA name to its Timezone, because time.LoadLocation parses a file on each call.
var timezoneCache sync.Map

// LoadTimezone returns the Timezone with the IANA name.
func LoadTimezone(name string) (Timezone, error) {
	if cached, isCached := timezoneCache.Load(name); isCached {
		return cached.(Timezone), nil
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return Timezone{}, fmt.Errorf("load timezone %q: %w", name, err)
	}
	timezone := Timezone{Location: location}
	timezoneCache.Store(name, timezone)
	return timezone, nil
}

// Scan implements sql.Scanner.
func (t *Timezone) Scan(value any) (err error) {
	*t, err = LoadTimezone(fmt.Sprint(value))
	return err
}

// Value implements driver.Valuer.
func (t Timezone) Value() (driver.Value, error) {
	return t.Location.String(), nil
}
