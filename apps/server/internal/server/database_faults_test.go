package server_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"catkin/server/dev/fakeprovider"
)

// startOutage returns a replica that cached Austin before it lost its database.
func startOutage(t *testing.T) (*environment, *replica, *databaseProxy) {
	t.Helper()
	env := newEnvironment(t)
	proxy := env.startDatabaseProxy()
	api := env.startReplica("DATABASE_URL="+proxy.databaseURL, mapEnabled)
	api.getConditions(austinPath)
	proxy.setDown(true)
	env.providers.ResetCallCounts()
	return env, api, proxy
}

func TestDatabaseOutageServesFreshDataFromMemory(t *testing.T) {
	t.Parallel()
	_, api, _ := startOutage(t)

	assert.Equal(t, "ok ok ok", api.getStatuses(austinPath))
	assert.Equal(t, "ok ok ok", api.getStatuses("/v1/conditions?lat=30.27&lon=-97.74&tz=UTC"))
}

func TestDatabaseOutageServesExpiredDataAsStale(t *testing.T) {
	t.Parallel()
	env, api, _ := startOutage(t)

	env.clock.Advance(2 * time.Hour)

	assert.Equal(t, "ok stale stale", api.getStatuses(austinPath))
	assert.Equal(t, []int{0, 0, 0, 0}, env.getConditionsCallCounts())
}

func TestDatabaseOutageMakesNoCallOutsideTheBudget(t *testing.T) {
	t.Parallel()
	env, api, _ := startOutage(t)

	for _, received := range []response{api.get(seattlePath), api.get(treeMapPath), api.postSummary()} {
		requireProblem(t, received, http.StatusServiceUnavailable, "database_unavailable")
	}

	assert.Equal(t, []int{0, 0, 0, 0}, env.getConditionsCallCounts())
	assert.Zero(t, env.providers.GetCallCount(fakeprovider.AI))
}

func TestDatabaseOutageFailsReadinessButNotLiveness(t *testing.T) {
	t.Parallel()
	_, api, _ := startOutage(t)

	requireProblem(t, api.get("/readyz"), http.StatusServiceUnavailable, "database_unavailable")
	assert.Equal(t, http.StatusOK, api.get("/healthz").status)
}

func TestDatabaseOutageReportsTheBudgetAsUnknown(t *testing.T) {
	t.Parallel()
	_, api, _ := startOutage(t)

	assert.Contains(t, api.getMetrics(), `catkin_budget_remaining_calls{provider="pollen"} NaN`)
}

func TestServerRecoversAfterADatabaseOutage(t *testing.T) {
	t.Parallel()
	env, api, proxy := startOutage(t)
	require.Equal(t, http.StatusServiceUnavailable, api.get(seattlePath).status)

	proxy.setDown(false)

	// Each pooled connection that the outage closed can fail one more operation.
	assert.Eventually(t, func() bool {
		env.clock.Advance(30 * time.Second)
		return api.get(seattlePath).status == http.StatusOK && api.getStatuses(seattlePath) == "ok ok ok"
	}, waitTimeout, pollInterval)
}

func TestDataFetchedAsTheDatabaseFailsIsServedFromMemory(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	proxy := env.startDatabaseProxy()
	release := make(chan struct{})
	env.providers.SetMiddleware(fakeprovider.BlockUntil(release), fakeprovider.ConditionsEndpoints...)
	api := env.startReplica("DATABASE_URL=" + proxy.databaseURL)
	statuses := make(chan string, 1)
	go func() {
		defer close(statuses)
		statuses <- api.getStatuses(austinPath)
	}()

	env.waitForConditionsCalls()
	proxy.setDown(true)
	close(release)

	assert.Equal(t, "ok ok ok", <-statuses)
	assert.Empty(t, queryColumn[string](env, `SELECT source FROM source_entries`))
}
