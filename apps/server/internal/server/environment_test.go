package server_test

import (
	"context"
	"os"
	"path/filepath"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"catkin/server/dev/devdb"
	"catkin/server/dev/fakeclock"
	"catkin/server/dev/fakeprovider"
	"catkin/server/internal/config"
	"catkin/server/internal/logging"
	"catkin/server/internal/server"
)

const (
	waitTimeout  = 20 * time.Second
	pollInterval = 10 * time.Millisecond
)

// startTime is 10:00 in Austin.
var startTime = time.Date(2027, time.April, 13, 15, 0, 0, 0, time.UTC)

// environment is what the replicas of one test share: a real database, providers and a clock.
type environment struct {
	t           *testing.T
	clock       *fakeclock.Clock
	providers   *fakeprovider.Server
	databaseURL string
}

// replica is a running server.
type replica struct {
	t          *testing.T
	apiURL     string
	metricsURL string
	logPath    string
	stop       func()
}

func newEnvironment(t *testing.T) *environment {
	t.Helper()
	clock := fakeclock.New(startTime)
	providers := fakeprovider.Start(clock.Now)
	t.Cleanup(providers.Close)
	return &environment{t: t, clock: clock, providers: providers, databaseURL: devdb.CreateForTest(t)}
}

// startReplica starts a server. Each of variables has the form NAME=value and overrides a default.
func (e *environment) startReplica(variables ...string) *replica {
	t := e.t
	t.Helper()
	defaults := []string{
		"DATABASE_URL=" + e.databaseURL, "LISTEN_ADDR=127.0.0.1:0", "METRICS_ADDR=127.0.0.1:0",
		"TRUSTED_PROXY_CIDRS=127.0.0.1/32",
	}
	settings, err := config.Load(slices.Concat(e.providers.GetEnvironment(), defaults, variables))
	require.NoError(t, err)

	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	logger, flush := logging.NewLogger(logFile, settings.LogLevel)

	ctx, cancel := context.WithCancel(context.WithoutCancel(t.Context()))
	instance, err := server.New(ctx, settings, logger, e.clock.Now)
	var serving sync.WaitGroup
	stop := sync.OnceFunc(func() {
		cancel()
		serving.Wait()
		flush()
		assert.NoError(t, logFile.Close())
	})
	t.Cleanup(stop)
	require.NoError(t, err)
	serving.Go(func() { assert.NoError(t, instance.Serve(ctx)) })

	return &replica{
		t:          t,
		apiURL:     "http://" + instance.GetAddress("api"),
		metricsURL: "http://" + instance.GetAddress("metrics"),
		logPath:    logFile.Name(),
		stop:       stop,
	}
}

// getConditionsCallCounts returns the calls of the pollen, air, weather and thunderstorm endpoints.
func (e *environment) getConditionsCallCounts() []int {
	return e.providers.GetCallCounts(fakeprovider.ConditionsEndpoints...)
}

// waitForConditionsCalls returns once each conditions endpoint has received a call.
func (e *environment) waitForConditionsCalls() {
	e.t.Helper()
	require.Eventually(e.t, func() bool { return slices.Min(e.getConditionsCallCounts()) > 0 }, waitTimeout, pollInterval)
}

// queryColumn returns the values of a query with one column.
func queryColumn[T any](e *environment, query string) []T {
	e.t.Helper()
	connection, err := pgx.Connect(e.t.Context(), e.databaseURL)
	require.NoError(e.t, err)
	defer connection.Close(e.t.Context())

	rows, err := connection.Query(e.t.Context(), query)
	require.NoError(e.t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[T])
	require.NoError(e.t, err)
	return values
}

// stopAndReadLog returns the complete log of the replica.
func (r *replica) stopAndReadLog() string {
	r.t.Helper()
	r.stop()
	log, err := os.ReadFile(r.logPath)
	require.NoError(r.t, err)
	return string(log)
}
