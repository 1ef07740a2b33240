// Package fakeclock provides a clock that moves only when a test advances it.
package fakeclock

import (
	"sync/atomic"
	"time"
)

// Clock is safe for concurrent use.
type Clock struct {
	start   time.Time
	elapsed atomic.Int64
}

// New returns a clock that stands at start.
func New(start time.Time) *Clock { return &Clock{start: start} }

// Now returns the clock's time.
func (c *Clock) Now() time.Time { return c.start.Add(time.Duration(c.elapsed.Load())) }

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) { c.elapsed.Add(int64(duration)) }
