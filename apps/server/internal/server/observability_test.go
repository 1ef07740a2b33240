package server_test

import (
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"catkin/server/dev/fakeprovider"
	"catkin/server/internal/gzipjson"
)

// The coordinates are negative, so that no timestamp or metric contains them by chance.
const (
	privateLat  = "-33.47"
	privateLon  = "-70.64"
	privatePath = "/v1/conditions?lat=" + privateLat + "&lon=" + privateLon + "&tz=America/Santiago"
)

// echoRequest fails with a body that repeats the request, as a provider's error can.
func echoRequest(http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		body, _ := io.ReadAll(r.Body)
		echo := strings.ReplaceAll(r.URL.RawQuery+r.Header.Get("Authorization")+string(body), `"`, "")
		echo = strings.ReplaceAll(echo, `\`, "")
		http.Error(w, `{"reason":"`+echo+`","error":{"message":"`+echo+`"}}`, http.StatusBadRequest)
	})
}

// closeConnection causes a transport error, which net/http reports with the request's URL.
func closeConnection(http.Handler) http.Handler {
	return http.HandlerFunc(func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })
}

// dumpDatabase returns every row of every table as text, with payloads decompressed.
func dumpDatabase(env *environment) string {
	env.t.Helper()
	var rows []string
	for _, table := range queryColumn[string](env, `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`) {
		rows = append(rows, queryColumn[string](env, `SELECT t::text FROM `+pgx.Identifier{table}.Sanitize()+` t`)...)
	}
	for _, payload := range queryColumn[[]byte](env, `SELECT payload FROM source_entries`) {
		text, err := gzipjson.Decompress(payload)
		require.NoError(env.t, err)
		rows = append(rows, string(text))
	}
	return strings.Join(rows, "\n")
}

func TestLogsMetricsAndTablesHoldNothingPrivate(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	// The first three rounds make 13 calls, so the fourth is refused.
	api := env.startReplica(mapEnabled, "LOG_LEVEL=debug", "PROVIDER_CALL_LIMIT_PER_DAY=13")
	api.getTreeMap()
	for _, fault := range []fakeprovider.Middleware{nil, echoRequest, closeConnection, nil} {
		env.providers.SetMiddleware(fault, fakeprovider.Air, fakeprovider.Weather, fakeprovider.AI)
		api.get(privatePath)
		api.postSummary()
		env.clock.Advance(time.Hour)
	}
	api.get(privatePath + "&lat=" + privateLat)
	api.get("/" + privateLat + "/" + privateLon)
	api.send(request{path: explainPath, body: validSummary + "]"})

	outputs := map[string]string{"metrics": api.getMetrics(), "tables": dumpDatabase(env), "log": api.stopAndReadLog()}

	for _, expected := range []string{`"outcome":"rejected"`, `"outcome":"network_error"`, `"status":429`, `"status":400`} {
		require.Contains(t, outputs["log"], expected)
	}
	require.Contains(t, outputs["tables"], "tempC")
	for name, output := range outputs {
		for _, private := range []string{
			privateLat, privateLon, defaultClient, fakeprovider.APIKey, fakeprovider.AIText, "japanese_cedar", "hrvMs",
		} {
			assert.NotContains(t, output, private, "%s holds %q", name, private)
		}
	}
	assert.NotContains(t, outputs["log"]+outputs["metrics"], "-70.6", "only the tables may hold the grid cell")
}

func TestProvidersReceiveOnlyTheCellCenter(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	env.providers.SetMiddleware(func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			assert.Regexp(t, `latitude=-33\.5&.*longitude=-70\.6&`, r.URL.RawQuery)
			assert.Empty(t, r.Header.Get("X-Forwarded-For"))
			next.ServeHTTP(w, r)
		})
	}, fakeprovider.ConditionsEndpoints...)

	env.startReplica().getConditions(privatePath)

	assert.Equal(t, []int{1, 1, 1, 1}, env.getConditionsCallCounts())
}

func TestMetricsReportLatencyCacheHitsProviderCallsAndBudgets(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	env.providers.SetMiddleware(serverError, fakeprovider.Air)
	api := env.startReplica("WEATHER_DAILY_BUDGET=10")
	for range 3 {
		api.getConditions(austinPath)
	}

	expectedLines := []string{
		`catkin_http_request_duration_seconds_count{route="/v1/conditions",status="200"} 3`,
		`catkin_cache_lookups_total{cache="response",result="hit"} 2`,
		`catkin_cache_lookups_total{cache="pollen_database",result="miss"} 1`,
		`catkin_provider_calls_total{endpoint="pollen",outcome="ok"} 1`,
		`catkin_provider_calls_total{endpoint="air",outcome="server_error"} 1`,
		`catkin_budget_remaining_calls{provider="weather"} 8`,
	}
	// A request is recorded after its response is sent.
	assert.EventuallyWithT(t, func(collect *assert.CollectT) {
		assert.Subset(collect, strings.Split(api.getMetrics(), "\n"), expectedLines)
	}, waitTimeout, pollInterval)
}

func TestMetricsAreNotServedOnThePublicListener(t *testing.T) {
	t.Parallel()
	api := newEnvironment(t).startReplica()

	requireProblem(t, api.get("/metrics"), http.StatusNotFound, "not_found")
}

func TestRequestsAreLoggedByRoutePattern(t *testing.T) {
	t.Parallel()
	api := newEnvironment(t).startReplica()

	api.getConditions(austinPath)

	assert.Regexp(t, `"msg":"request","route":"/v1/conditions","status":200,"duration_us":\d+}`, api.stopAndReadLog())
}
