// Package fake holds the stand-ins that the dev server and the tests use in place of external services.
package fake

import (
	"sync/atomic"
	"time"
)

// Clock is a clock that moves only when told to. It is safe for concurrent use.
type Clock struct {
	unixNanos atomic.Int64
}

// NewClock returns a Clock at initialTime.
func NewClock(initialTime time.Time) *Clock {
	clock := &Clock{}
	clock.Set(initialTime)
	return clock
}

// Now returns the clock's time in UTC.
func (c *Clock) Now() time.Time {
	return time.Unix(0, c.unixNanos.Load()).UTC()
}

// Set moves the clock to newTime.
func (c *Clock) Set(newTime time.Time) {
	c.unixNanos.Store(newTime.UnixNano())
}

// Advance moves the clock by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.unixNanos.Add(int64(duration))
}
