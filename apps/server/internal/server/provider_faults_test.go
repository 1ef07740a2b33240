package server_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"catkin/server/dev/fakeprovider"
	"catkin/server/internal/provider"
)

// shortTimeout keeps the tests of a slow provider short, and is ample for a healthy one.
const shortTimeout = "PROVIDER_TIMEOUT=3s"

var (
	serverError = fakeprovider.Respond(http.StatusInternalServerError, "")

	providerFaults = map[string]fakeprovider.Middleware{
		"slow":         fakeprovider.BlockUntil(nil),
		"429":          fakeprovider.Respond(http.StatusTooManyRequests, `{"error":true,"reason":"Too many requests"}`),
		"503":          fakeprovider.Respond(http.StatusServiceUnavailable, "<html>unavailable</html>"),
		"truncated":    fakeprovider.TruncateBody,
		"oversized":    fakeprovider.Respond(http.StatusOK, strings.Repeat(" ", provider.MaxBodyBytes)+"{}"),
		"invalid JSON": fakeprovider.Respond(http.StatusOK, `{"hourly":{"time":[nan]}}`),
		"no data":      fakeprovider.Respond(http.StatusOK, `{"dailyInfo":[],"hourly":{"time":[]}}`),
	}
)

func TestFailingProviderCostsOnlyItsOwnPartAndIsNotRetried(t *testing.T) {
	t.Parallel()
	expectedStatusesByEndpoint := map[fakeprovider.Endpoint]string{
		fakeprovider.Pollen:       "unavailable ok ok",
		fakeprovider.Air:          "ok unavailable ok",
		fakeprovider.Weather:      "ok ok unavailable",
		fakeprovider.Thunderstorm: "ok ok ok",
	}
	for faultName, fault := range providerFaults {
		for endpoint, expectedStatuses := range expectedStatusesByEndpoint {
			t.Run(string(endpoint)+" "+faultName, func(t *testing.T) {
				t.Parallel()
				env := newEnvironment(t)
				env.providers.SetMiddleware(fault, endpoint)
				api := env.startReplica(shortTimeout)

				assert.Equal(t, expectedStatuses, api.getStatuses(austinPath))
				assert.Equal(t, expectedStatuses, api.getStatuses("/v1/conditions?lat=30.27&lon=-97.74&tz=UTC"))
				assert.Equal(t, []int{1, 1, 1, 1}, env.getConditionsCallCounts())
			})
		}
	}
}

func TestFailedProviderIsRetriedAfter30Seconds(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	env.providers.SetMiddleware(serverError, fakeprovider.Air)
	api := env.startReplica()
	api.getConditions(austinPath)
	env.providers.SetMiddleware(nil, fakeprovider.Air)

	env.clock.Advance(29 * time.Second)
	require.Equal(t, "ok unavailable ok", api.getStatuses(austinPath))
	env.clock.Advance(time.Second)

	assert.Equal(t, "ok ok ok", api.getStatuses(austinPath))
	assert.Equal(t, []int{1, 2, 1, 1}, env.getConditionsCallCounts())
}

func TestFailingProviderIsNotCalledForEveryNewCell(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	env.providers.SetMiddleware(serverError, fakeprovider.Air)
	api := env.startReplica()

	for _, path := range listCellPaths(8) {
		api.getConditions(path)
	}

	assert.Equal(t, []int{8, 5, 8, 8}, env.getConditionsCallCounts())
}

func TestExpiredDataIsServedAsStaleFor24Hours(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	env.startReplica().getConditions(austinPath)
	env.providers.SetMiddleware(serverError, fakeprovider.ConditionsEndpoints...)

	env.clock.Advance(24*time.Hour - time.Second)
	api := env.startReplica()
	require.Equal(t, "stale stale stale", api.getStatuses(austinPath))
	assert.Equal(t, &startTime, api.getConditions(austinPath).Sources.Air.FetchedAt)

	env.clock.Advance(time.Second)
	requireProblem(t, api.get(austinPath), http.StatusServiceUnavailable, "providers_unavailable")
}

func TestAllProvidersFailingGives503WithoutRetries(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	env.providers.SetMiddleware(serverError, fakeprovider.ConditionsEndpoints...)
	api := env.startReplica()

	for range 3 {
		requireProblem(t, api.get(austinPath), http.StatusServiceUnavailable, "providers_unavailable")
	}

	assert.Equal(t, []int{1, 1, 1, 1}, env.getConditionsCallCounts())
}
