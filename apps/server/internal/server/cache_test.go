package server_test

import (
	"context"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"catkin/server/dev/fakeprovider"
)

func TestConditionsHaveSevenDaysAndTwoDaysOfHours(t *testing.T) {
	t.Parallel()
	api := newEnvironment(t).startReplica()

	actual := api.getConditions(austinPath)

	require.Len(t, actual.Forecast, 7)
	require.Len(t, actual.Hourly, 48)
	assert.Equal(t, "2027-04-13", actual.Forecast[0].LocalDate.String())
	assert.Equal(t, "2027-04-13T00:00:00-05:00", actual.Hourly[0].Time.Format(time.RFC3339))
	assert.NotContains(t, string(api.get(austinPath).body), `"stormProb":null`)
	assert.NotNil(t, actual.Hourly[0].Aqi.Overall)
	assert.NotNil(t, actual.Hourly[0].Weather.PressureChange24hHpa)
}

func TestCompressedConditionsAreUnder4KB(t *testing.T) {
	t.Parallel()
	api := newEnvironment(t).startReplica()
	outgoing, err := http.NewRequestWithContext(t.Context(), http.MethodGet, api.apiURL+austinPath, http.NoBody)
	require.NoError(t, err)
	outgoing.Header.Set("Accept-Encoding", "gzip")

	received, err := httpClient.Do(outgoing)
	require.NoError(t, err)
	defer received.Body.Close()

	assert.Equal(t, "gzip", received.Header.Get("Content-Encoding"))
	assert.Positive(t, received.ContentLength)
	assert.Less(t, received.ContentLength, int64(4_000))
}

func TestRequestsInOneCellShareProviderData(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	api := env.startReplica()

	api.getConditions(austinPath)
	api.getConditions("/v1/conditions?lat=30.34&lon=-97.66&tz=America/Denver")

	assert.Equal(t, []int{1, 1, 1, 1}, env.getConditionsCallCounts())
}

func TestReplicasShareProviderDataThroughTheDatabase(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)

	expected := env.startReplica().getConditions(austinPath)
	actual := env.startReplica().getConditions(austinPath)

	assert.Equal(t, expected, actual)
	assert.Equal(t, []int{1, 1, 1, 1}, env.getConditionsCallCounts())
}

func TestDataOfOneProviderOriginIsNotServedForAnother(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	env.startReplica().getConditions(austinPath)
	otherProviders := fakeprovider.Start(env.clock.Now)
	t.Cleanup(otherProviders.Close)

	env.startReplica(otherProviders.GetEnvironment()...).getConditions(austinPath)

	assert.Equal(t, []int{1, 1, 1, 1}, otherProviders.GetCallCounts(fakeprovider.ConditionsEndpoints...))
}

func TestAirAndWeatherExpireAfter1HourAndPollenAfter6(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	api := env.startReplica()
	api.getConditions(austinPath)

	for _, step := range []struct {
		advance            time.Duration
		expectedCallCounts []int
	}{
		{59 * time.Minute, []int{1, 1, 1, 1}},
		{time.Minute, []int{1, 2, 2, 2}},
		{5 * time.Hour, []int{2, 3, 3, 3}},
	} {
		env.clock.Advance(step.advance)
		api.getConditions(austinPath)
		assert.Equal(t, step.expectedCallCounts, env.getConditionsCallCounts(), "at %s", env.clock.Now())
	}
}

func TestCachedResponseChangesDateAtLocalMidnight(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	env.clock.Advance(13*time.Hour + 50*time.Minute) // 23:50 in Austin
	api := env.startReplica()
	require.Equal(t, "2027-04-13", api.getConditions(austinPath).Forecast[0].LocalDate.String())

	env.clock.Advance(40 * time.Minute)

	assert.Equal(t, "2027-04-14", api.getConditions(austinPath).Forecast[0].LocalDate.String())
	assert.Equal(t, []int{1, 1, 1, 1}, env.getConditionsCallCounts())
}

func TestEveningKeepsTodaysPollenFromAnEarlierFetch(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	expected := env.startReplica().getConditions(austinPath).Forecast[0].Pollen

	env.clock.Advance(12 * time.Hour) // 22:00 in Austin, and the next day in UTC
	env.startReplica().getConditions(austinPath)
	actual := env.startReplica().getConditions(austinPath).Forecast[0]

	assert.Equal(t, 2, env.providers.GetCallCount(fakeprovider.Pollen))
	assert.Equal(t, expected, actual.Pollen)
	assert.False(t, actual.Estimated)
}

func TestMergingDoesNotExtendTheRetentionOfAPollenDay(t *testing.T) {
	t.Parallel()
	const path = "/v1/conditions?lat=21.3&lon=-157.9&tz=Pacific/Honolulu"
	env := newEnvironment(t)
	env.clock.Advance(10 * time.Hour) // 01:00 UTC on April 14
	api := env.startReplica()
	api.getConditions(path)

	env.clock.Advance(23*time.Hour + 30*time.Minute) // 14:30 on April 14 in Honolulu
	require.False(t, api.getConditions(path).Forecast[0].Estimated)
	env.clock.Advance(30 * time.Minute)

	assert.True(t, api.getConditions(path).Forecast[0].Estimated)
}

func TestUncoveredPollenIsReportedAndCached(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	env.providers.SetMiddleware(fakeprovider.Respond(http.StatusBadRequest,
		`{"error":{"code":400,"message":"Information is unavailable for this location. Try another."}}`), fakeprovider.Pollen)
	api := env.startReplica()
	api.getConditions(austinPath)

	env.clock.Advance(2 * time.Hour)

	assert.Equal(t, "not_covered ok ok", api.getStatuses(austinPath))
	assert.Nil(t, api.getConditions(austinPath).Forecast[0].PollenMax)
	assert.Equal(t, 1, env.providers.GetCallCount(fakeprovider.Pollen))
}

func TestConcurrentMissesMakeOneCallPerEndpoint(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	env.providers.SetMiddleware(fakeprovider.Delay(200*time.Millisecond), fakeprovider.ConditionsEndpoints...)
	api := env.startReplica("RATE_LIMIT_PER_MINUTE=1000")

	actual := countStatuses(t, []*replica{api}, slices.Repeat([]string{austinPath}, 1_000))

	assert.Equal(t, map[int]int{http.StatusOK: 1_000}, actual)
	assert.Equal(t, []int{1, 1, 1, 1}, env.getConditionsCallCounts())
}

func TestConcurrentMissesMakeAtMostOneCallPerReplica(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	env.providers.SetMiddleware(fakeprovider.Delay(200*time.Millisecond), fakeprovider.ConditionsEndpoints...)
	replicas := []*replica{env.startReplica(), env.startReplica()}

	actual := countStatuses(t, replicas, slices.Repeat([]string{austinPath}, 1_000))

	assert.Equal(t, map[int]int{http.StatusOK: 1_000}, actual)
	assert.LessOrEqual(t, slices.Max(env.getConditionsCallCounts()), 2)
}

func TestDisconnectDoesNotCancelTheSharedFetch(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	release := make(chan struct{})
	env.providers.SetMiddleware(fakeprovider.BlockUntil(release), fakeprovider.ConditionsEndpoints...)
	api := env.startReplica()

	ctx, disconnect := context.WithCancel(t.Context())
	requestErr := make(chan error, 1)
	go func() {
		_, err := sendValidatedRequest(ctx, api.apiURL, request{path: austinPath})
		requestErr <- err
	}()
	env.waitForConditionsCalls()
	disconnect()
	require.ErrorIs(t, <-requestErr, context.Canceled)
	// The delay lets the server detect the closed connection before the providers answer.
	time.AfterFunc(200*time.Millisecond, func() { close(release) })

	assert.Equal(t, "ok ok ok", api.getStatuses(austinPath))
	assert.Equal(t, []int{1, 1, 1, 1}, env.getConditionsCallCounts())
}

func TestExpiredRowsAreDeleted(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	api := env.startReplica()
	api.getConditions(austinPath)
	env.clock.Advance(time.Hour)
	api.getConditions(seattlePath)

	env.clock.Advance(23 * time.Hour)
	env.startReplica()

	assert.EventuallyWithT(t, func(collect *assert.CollectT) {
		assert.Equal(collect, []int{476}, queryColumn[int](env, `SELECT DISTINCT lat_index FROM source_entries`))
	}, waitTimeout, pollInterval)
}
