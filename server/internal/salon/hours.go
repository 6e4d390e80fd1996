package salon

import (
	"slices"
	"strings"
	"time"

	"cloud.google.com/go/civil"

	"tenfold/internal/apperror"
	"tenfold/internal/model"
)

// GridStepMin is the step of opening times and slot starts.
const GridStepMin = 15

const nextOpeningSearchDays = 60

// Interval is the half-open time range [StartAt, EndAt).
type Interval struct {
	StartAt time.Time
	EndAt   time.Time
}

// Overlaps reports whether i and other share an instant.
func (i Interval) Overlaps(other Interval) bool {
	return i.StartAt.Before(other.EndAt) && other.StartAt.Before(i.EndAt)
}

// Contains reports whether instant is in i.
func (i Interval) Contains(instant time.Time) bool {
	return !instant.Before(i.StartAt) && instant.Before(i.EndAt)
}

// OpenStatus is the state of a salon at one instant. ChangesAt is the closing time while IsOpen,
// otherwise the next opening time, or nil when there is none within nextOpeningSearchDays.
type OpenStatus struct {
	IsOpen    bool
	ChangesAt *time.Time
}

// GetOpenStatus returns the OpenStatus of salon at now.
func GetOpenStatus(salon *model.Salon, now time.Time) OpenStatus {
	today := salon.GetLocalDate(now)
	for dayOffset := range nextOpeningSearchDays + 1 {
		hours, hasHours := GetOpenInterval(salon, today.AddDays(dayOffset))
		if hasHours && hours.Contains(now) {
			return OpenStatus{IsOpen: true, ChangesAt: &hours.EndAt}
		}
		if hasHours && hours.StartAt.After(now) {
			return OpenStatus{IsOpen: false, ChangesAt: &hours.StartAt}
		}
	}
	return OpenStatus{}
}

// GetOpenInterval returns the opening hours of salon on date, or false when it is closed all day.
func GetOpenInterval(salon *model.Salon, date civil.Date) (Interval, bool) {
	hours, hasHours := salon.Hours[strings.ToLower(date.Weekday().String())]
	hasClosure := slices.ContainsFunc(salon.Closures, func(closure model.SalonClosure) bool {
		return !date.Before(closure.StartDate) && !date.After(closure.EndDate)
	})
	if !hasHours || hasClosure {
		return Interval{}, false
	}
	return Interval{StartAt: toInstant(salon, date, hours.Open), EndAt: toInstant(salon, date, hours.Close)}, true
}

// GetDateInterval returns the interval from the start of firstDate to the end of lastDate in the salon's time zone.
func GetDateInterval(salon *model.Salon, firstDate, lastDate civil.Date) Interval {
	return Interval{StartAt: toInstant(salon, firstDate, 0), EndAt: toInstant(salon, lastDate.AddDays(1), 0)}
}

// toInstant uses time.Date, because midnight plus a duration is an hour off when daylight saving time changes.
func toInstant(salon *model.Salon, date civil.Date, clockTime model.ClockTime) time.Time {
	return time.Date(date.Year, date.Month, date.Day, 0, int(clockTime), 0, 0, salon.Timezone.Location).UTC()
}

func validateHours(weeklyHours model.WeeklyHours) error {
	for weekday, hours := range weeklyHours {
		if hours.Open%GridStepMin != 0 || hours.Close%GridStepMin != 0 {
			return apperror.NewValidationError("hours."+weekday, "must open and close on the 15-minute grid")
		}
		if hours.Close <= hours.Open {
			return apperror.NewValidationError("hours."+weekday, "must close after it opens")
		}
	}
	return nil
}
