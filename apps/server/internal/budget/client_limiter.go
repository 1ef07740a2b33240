package budget

import (
	"sync"
	"time"

	"catkin/server/internal/apperror"
	"catkin/server/internal/calendar"
)

// NoClient is the client key of calls that serve all clients and count against none.
const NoClient = ""

// ClientLimiter counts the provider calls that each client causes in a UTC day, in memory only.
// Each entry stands for at least one budgeted call, so the daily budgets bound its size.
type ClientLimiter struct {
	dailyLimit int

	mutex      sync.Mutex
	resetAt    time.Time
	callCounts map[string]int
}

// NewClientLimiter returns a limiter that allows each client dailyLimit calls.
func NewClientLimiter(dailyLimit int) *ClientLimiter {
	return &ClientLimiter{dailyLimit: dailyLimit}
}

func (l *ClientLimiter) reserve(clientKey string, callCount int, now time.Time) error {
	if clientKey == NoClient {
		return nil
	}
	l.mutex.Lock()
	defer l.mutex.Unlock()

	if !now.Before(l.resetAt) {
		l.resetAt = calendar.GetNextUTCMidnight(now)
		l.callCounts = map[string]int{}
	}
	if l.callCounts[clientKey]+callCount > l.dailyLimit {
		return &apperror.ClientLimitError{ClientKey: clientKey, RetryAfter: l.resetAt.Sub(now)}
	}
	l.callCounts[clientKey] += callCount
	return nil
}

// release returns calls that were reserved but not made.
func (l *ClientLimiter) release(clientKey string, callCount int) {
	l.mutex.Lock()
	defer l.mutex.Unlock()

	if l.callCounts[clientKey] > callCount {
		l.callCounts[clientKey] -= callCount
	} else {
		delete(l.callCounts, clientKey)
	}
}
