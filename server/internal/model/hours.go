package model

import (
	"errors"
	"fmt"
	"strconv"
	"strings"
)

// WeeklyHours maps a lower-case English weekday name to its hours. An absent weekday is closed.
type WeeklyHours map[string]OpeningHours

// OpeningHours is the open interval [Open, Close) of one weekday.
type OpeningHours struct {
	Open  ClockTime `json:"open"`
	Close ClockTime `json:"close"`
}

// ClockTime is a wall-clock time in minutes after midnight. Its text form is HH:MM, up to 24:00.
type ClockTime int

// MarshalText implements encoding.TextMarshaler.
func (c ClockTime) MarshalText() ([]byte, error) {
	return fmt.Appendf(nil, "%02d:%02d", c/60, c%60), nil
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (c *ClockTime) UnmarshalText(text []byte) error {
	hourText, minuteText, _ := strings.Cut(string(text), ":")
	hour, hourError := strconv.Atoi(hourText)
	minute, minuteError := strconv.Atoi(minuteText)
	if err := errors.Join(hourError, minuteError); err != nil {
		return fmt.Errorf("parse clock time %q: %w", text, err)
	}
	*c = ClockTime(hour*60 + minute)
	return nil
}
