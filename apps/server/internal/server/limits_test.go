package server_test

import (
	"io"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"catkin/server/dev/fakeprovider"
)

// oneCellBudgets covers the four calls of one cell.
var oneCellBudgets = []string{"POLLEN_DAILY_BUDGET=1", "AIR_DAILY_BUDGET=1", "WEATHER_DAILY_BUDGET=2"}

func TestBudgetsHoldAcrossConcurrentReplicas(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	budgets := []string{"POLLEN_DAILY_BUDGET=3", "AIR_DAILY_BUDGET=5", "WEATHER_DAILY_BUDGET=9"}
	replicas := []*replica{env.startReplica(budgets...), env.startReplica(budgets...)}

	countStatuses(t, replicas, listCellPaths(30))

	assert.Equal(t, []int{3, 5, 4, 4}, env.getConditionsCallCounts())
}

func TestExhaustedBudgetGives503ForAnUncachedCell(t *testing.T) {
	t.Parallel()
	api := newEnvironment(t).startReplica(oneCellBudgets...)
	api.getConditions(austinPath)

	requireProblem(t, api.get(seattlePath), http.StatusServiceUnavailable, "budget_exhausted")
}

func TestExhaustedBudgetServesStaleDataUntilUTCMidnight(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	api := env.startReplica(oneCellBudgets...)
	api.getConditions(austinPath)

	env.clock.Advance(8 * time.Hour)
	assert.Equal(t, "stale stale stale", api.getStatuses(austinPath))
	env.clock.Advance(time.Hour)
	assert.Equal(t, "ok ok ok", api.getStatuses(austinPath))
}

func TestExhaustedAIBudgetGives503OnEveryReplica(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	require.Equal(t, http.StatusOK, env.startReplica("AI_DAILY_BUDGET=1").postSummary().status)

	received := env.startReplica("AI_DAILY_BUDGET=1").postSummary()

	requireProblem(t, received, http.StatusServiceUnavailable, "budget_exhausted")
	assert.Equal(t, 1, env.providers.GetCallCount(fakeprovider.AI))
}

func TestProviderCallLimitRefusesUncachedCellsAndAICalls(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	api := env.startReplica("PROVIDER_CALL_LIMIT_PER_DAY=4")
	api.getConditions(austinPath)

	for _, received := range []response{api.get(seattlePath), api.postSummary()} {
		requireProblem(t, received, http.StatusTooManyRequests, "provider_call_limit_reached")
		assert.Equal(t, "32400", received.header.Get("Retry-After"), "seconds from 15:00 to 00:00 UTC")
	}

	assert.Equal(t, []int{1, 1, 1, 1}, env.getConditionsCallCounts())
}

func TestProviderCallLimitStillServesCachedCells(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	api := env.startReplica("PROVIDER_CALL_LIMIT_PER_DAY=4")
	api.getConditions(austinPath)

	env.clock.Advance(2 * time.Hour)

	assert.Equal(t, "ok stale stale", api.getStatuses(austinPath))
}

func TestProviderCallLimitDoesNotAffectOtherAddresses(t *testing.T) {
	t.Parallel()
	api := newEnvironment(t).startReplica("PROVIDER_CALL_LIMIT_PER_DAY=4")
	api.getConditions(austinPath)
	require.Equal(t, http.StatusTooManyRequests, api.get(seattlePath).status)

	received := api.send(request{path: seattlePath, client: otherClient})

	assert.Equal(t, http.StatusOK, received.status)
	assert.Equal(t, "ok ok ok", api.getStatuses(seattlePath))
}

func TestRateLimitAnswers429WithRetryAfter(t *testing.T) {
	t.Parallel()
	api := newEnvironment(t).startReplica("RATE_LIMIT_PER_MINUTE=1")
	api.getConditions(austinPath)

	received := api.get(austinPath)

	requireProblem(t, received, http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, "60", received.header.Get("Retry-After"))
}

func TestAIRateLimitLeavesConditionsAvailable(t *testing.T) {
	t.Parallel()
	api := newEnvironment(t).startReplica("AI_RATE_LIMIT_PER_MINUTE=1")
	api.postSummary()

	requireProblem(t, api.postSummary(), http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, http.StatusOK, api.get(austinPath).status)
}

func TestOversizedHeadersAreRefused(t *testing.T) {
	t.Parallel()
	api := newEnvironment(t).startReplica()

	received := api.get("/" + strings.Repeat("a", 16<<10))

	assert.Equal(t, http.StatusRequestHeaderFieldsTooLarge, received.status)
}

func TestConnectionWithIncompleteHeadersIsClosed(t *testing.T) {
	t.Parallel()
	api := newEnvironment(t).startReplica()
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(api.apiURL, "http://"))
	require.NoError(t, err)
	defer connection.Close()
	require.NoError(t, connection.SetDeadline(time.Now().Add(waitTimeout)))
	_, err = io.WriteString(connection, "GET /healthz HTTP/1.1\r\n")
	require.NoError(t, err)

	_, err = io.ReadAll(connection)

	assert.NoError(t, err, "the server must close the connection before the test's deadline")
}
