// Package budget decides whether a paid provider call may be made.
package budget

import (
	"context"
	"errors"
	"time"

	"catkin/server/internal/apperror"
	"catkin/server/internal/calendar"
)

// ErrCircuitOpen reports that a provider is not called because its recent calls failed.
var ErrCircuitOpen = errors.New("provider calls are paused after failures")

// Store counts calls per provider and UTC date, across replicas.
type Store interface {
	// ReserveCalls atomically adds callCount unless the total would exceed dailyLimit.
	ReserveCalls(ctx context.Context, providerName string, date time.Time, callCount, dailyLimit int) (isReserved bool, err error)
	GetCallCount(ctx context.Context, providerName string, date time.Time) (int, error)
}

// Policy is the budget of one provider.
type Policy struct {
	ProviderName  string
	DailyLimit    int
	CallsPerFetch int
}

// Guard applies a circuit breaker, the per-client limit and the daily budget to one provider.
type Guard struct {
	policy  Policy
	store   Store
	clients *ClientLimiter
	now     func() time.Time
	breaker circuitBreaker
}

// NewGuard returns a guard. All guards of a process share one ClientLimiter.
func NewGuard(policy Policy, store Store, clients *ClientLimiter, now func() time.Time) *Guard {
	return &Guard{policy: policy, store: store, clients: clients, now: now}
}

// Run calls fetch only after its calls are recorded in the store, and returns its error.
// Failed calls count too. Otherwise it returns ErrCircuitOpen, an *apperror.ClientLimitError,
// apperror.ErrBudgetExhausted or the store's error.
func (g *Guard) Run(ctx context.Context, clientKey string, fetch func() error) error {
	now := g.now()
	if g.breaker.isOpen(now) {
		return ErrCircuitOpen
	}
	if err := g.clients.reserve(clientKey, g.policy.CallsPerFetch, now); err != nil {
		return err
	}
	if err := g.reserveBudget(ctx, now); err != nil {
		g.clients.release(clientKey, g.policy.CallsPerFetch)
		return err
	}
	err := fetch()
	g.breaker.recordResult(err, g.now())
	return err
}

// GetRemaining returns the number of calls left in today's budget.
func (g *Guard) GetRemaining(ctx context.Context) (int, error) {
	callCount, err := g.store.GetCallCount(ctx, g.policy.ProviderName, calendar.GetDate(g.now(), time.UTC))
	if err != nil {
		return 0, err
	}
	return max(0, g.policy.DailyLimit-callCount), nil
}

func (g *Guard) reserveBudget(ctx context.Context, now time.Time) error {
	date := calendar.GetDate(now, time.UTC)
	isReserved, err := g.store.ReserveCalls(ctx, g.policy.ProviderName, date, g.policy.CallsPerFetch, g.policy.DailyLimit)
	if err != nil {
		return err
	}
	if !isReserved {
		return apperror.ErrBudgetExhausted
	}
	return nil
}
