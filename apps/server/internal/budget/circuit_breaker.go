package budget

import (
	"errors"
	"sync"
	"time"

	"catkin/server/internal/provider"
)

const (
	maxConsecutiveFailures = 5
	minOpenDuration        = 30 * time.Second
	maxOpenDuration        = 10 * time.Minute
)

// circuitBreaker stops calls after a 429 or after consecutive outage failures, so that a
// failing provider costs neither budget nor a timeout for each new grid cell.
type circuitBreaker struct {
	mutex        sync.Mutex
	failureCount int
	openUntil    time.Time
}

func (b *circuitBreaker) isOpen(now time.Time) bool {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return now.Before(b.openUntil)
}

func (b *circuitBreaker) recordResult(err error, now time.Time) {
	b.mutex.Lock()
	defer b.mutex.Unlock()

	if err == nil {
		b.failureCount = 0
		return
	}
	failure, isProviderError := errors.AsType[*provider.Error](err)
	if !isProviderError || !failure.IsOutage() {
		return
	}
	b.failureCount++
	if failure.Outcome == provider.OutcomeRateLimited || b.failureCount >= maxConsecutiveFailures {
		openUntil := now.Add(min(max(failure.RetryAfter, minOpenDuration), maxOpenDuration))
		if openUntil.After(b.openUntil) {
			b.openUntil = openUntil
		}
	}
}
