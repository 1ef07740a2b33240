package budget

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"catkin/server/dev/fakeclock"
	"catkin/server/internal/apperror"
	"catkin/server/internal/provider"
)

const (
	clientKey   = "203.0.113.7"
	clientLimit = 20
)

var errServer = &provider.Error{Outcome: provider.OutcomeServerError}

type fakeStore struct {
	Store

	isExhausted bool
}

func (s *fakeStore) ReserveCalls(context.Context, string, time.Time, int, int) (bool, error) {
	return !s.isExhausted, nil
}

type guardFixture struct {
	t     *testing.T
	clock *fakeclock.Clock
	store *fakeStore
	guard *Guard
}

func newGuardFixture(t *testing.T) guardFixture {
	t.Helper()
	clock, store := fakeclock.New(time.Date(2027, time.April, 13, 15, 0, 0, 0, time.UTC)), &fakeStore{}
	guard := NewGuard(Policy{CallsPerFetch: 1}, store, NewClientLimiter(clientLimit), clock.Now)
	return guardFixture{t: t, clock: clock, store: store, guard: guard}
}

// runFetches runs fetchCount fetches that return result, and returns the last error of Run.
func (f guardFixture) runFetches(fetchCount int, result error) (err error) {
	for range fetchCount {
		err = f.guard.Run(f.t.Context(), clientKey, func() error { return result })
	}
	return err
}

func TestCircuitOpensAfterFailures(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		failure          error
		failureCount     int
		expectedDuration time.Duration
	}{
		"five server errors":  {errServer, 5, 30 * time.Second},
		"one 429":             {&provider.Error{Outcome: provider.OutcomeRateLimited}, 1, 30 * time.Second},
		"429 and Retry-After": {&provider.Error{Outcome: provider.OutcomeRateLimited, RetryAfter: time.Minute}, 1, time.Minute},
		"long Retry-After":    {&provider.Error{Outcome: provider.OutcomeRateLimited, RetryAfter: time.Hour}, 1, 10 * time.Minute},
	} {
		fixture := newGuardFixture(t)
		require.Same(t, testCase.failure, fixture.runFetches(testCase.failureCount, testCase.failure), name)

		fixture.clock.Advance(testCase.expectedDuration - time.Second)
		require.ErrorIs(t, fixture.runFetches(1, nil), ErrCircuitOpen, name)
		fixture.clock.Advance(time.Second)
		assert.NoError(t, fixture.runFetches(1, nil), name)
	}
}

func TestSuccessResetsTheFailureCount(t *testing.T) {
	t.Parallel()
	fixture := newGuardFixture(t)

	for range 2 {
		require.Error(t, fixture.runFetches(4, errServer))
		assert.NoError(t, fixture.runFetches(1, nil))
	}
}

func TestFailuresOfOneRequestLeaveTheCircuitClosed(t *testing.T) {
	t.Parallel()
	for _, outcome := range []provider.Outcome{provider.OutcomeRejected, provider.OutcomeInvalidResponse, provider.OutcomeCanceled} {
		fixture := newGuardFixture(t)
		require.Error(t, fixture.runFetches(10, &provider.Error{Outcome: outcome}))

		assert.NoError(t, fixture.runFetches(1, nil), outcome)
	}
}

func TestClientLimitResetsAtUTCMidnight(t *testing.T) {
	t.Parallel()
	fixture := newGuardFixture(t)
	require.NoError(t, fixture.runFetches(clientLimit, nil))

	limit, isClientLimit := errors.AsType[*apperror.ClientLimitError](fixture.runFetches(1, nil))
	require.True(t, isClientLimit)
	fixture.clock.Advance(limit.RetryAfter)

	assert.Equal(t, 9*time.Hour, limit.RetryAfter)
	assert.NoError(t, fixture.runFetches(1, nil))
}

func TestCallsThatTheBudgetRefusesDoNotCountAgainstTheClient(t *testing.T) {
	t.Parallel()
	fixture := newGuardFixture(t)
	fixture.store.isExhausted = true
	require.ErrorIs(t, fixture.runFetches(clientLimit+1, nil), apperror.ErrBudgetExhausted)

	fixture.store.isExhausted = false

	assert.NoError(t, fixture.runFetches(clientLimit, nil))
}
