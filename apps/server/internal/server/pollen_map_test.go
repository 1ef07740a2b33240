package server_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"catkin/server/dev/fakeprovider"
	"catkin/server/internal/openapi"
)

const (
	mapEnabled   = "POLLEN_MAP_ENABLED=true"
	mapCityCount = 89

	houstonLon = "-95.4"
	dallasLon  = "-96.8"
	austinLon  = "-97.7"
)

// overrideByLongitude applies a middleware to the pollen calls for each given longitude.
func overrideByLongitude(overrides map[string]fakeprovider.Middleware) fakeprovider.Middleware {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			handler := next
			if override := overrides[r.URL.Query().Get("location.longitude")]; override != nil {
				handler = override(next)
			}
			handler.ServeHTTP(w, r)
		})
	}
}

func respondWithTreeUPI(upi int) fakeprovider.Middleware {
	return fakeprovider.Respond(http.StatusOK, fmt.Sprintf(`{"dailyInfo":[{"date":{"year":2027,"month":4,"day":13},
		"pollenTypeInfo":[{"code":"TREE","indexInfo":{"value":%d}}]}]}`, upi))
}

func (r *replica) getTreeMap() openapi.PollenMap {
	r.t.Helper()
	return decodeBody[openapi.PollenMap](r.t, r.get(treeMapPath), http.StatusOK)
}

func findTexasUPI(pollenMap openapi.PollenMap) *int {
	index := slices.IndexFunc(pollenMap.States, func(state openapi.StatePollen) bool { return state.Code == "TX" })
	return pollenMap.States[index].Upi
}

func TestPollenMapIsDisabledByDefault(t *testing.T) {
	t.Parallel()
	api := newEnvironment(t).startReplica()

	requireProblem(t, api.get(treeMapPath), http.StatusServiceUnavailable, "pollen_map_disabled")
}

func TestStateValueIsTheRoundedMeanOfItsAvailableCities(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	env.providers.SetMiddleware(overrideByLongitude(map[string]fakeprovider.Middleware{
		houstonLon: respondWithTreeUPI(2), dallasLon: respondWithTreeUPI(5), austinLon: serverError,
	}), fakeprovider.Pollen)

	actual := env.startReplica(mapEnabled).getTreeMap()

	assert.Len(t, actual.States, 51)
	assert.Equal(t, new(4), findTexasUPI(actual))
}

func TestPollenMapIsComputedOncePerUTCDayForAllReplicas(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	first, second := env.startReplica(mapEnabled), env.startReplica(mapEnabled)

	statuses := countStatuses(t, []*replica{first, second}, slices.Repeat([]string{treeMapPath}, 10))
	env.clock.Advance(8 * time.Hour)
	require.Equal(t, map[int]int{http.StatusOK: 10}, statuses)
	assert.Equal(t, first.getTreeMap(), env.startReplica(mapEnabled).getTreeMap())
	assert.Equal(t, mapCityCount, env.providers.GetCallCount(fakeprovider.Pollen))

	env.clock.Advance(time.Hour)
	assert.Equal(t, "2027-04-14", second.getTreeMap().Date.String())
}

func TestOnlyFailedStatesAreRetriedAndAtMostHourly(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	env.providers.SetMiddleware(overrideByLongitude(map[string]fakeprovider.Middleware{
		houstonLon: serverError, dallasLon: serverError, austinLon: serverError,
	}), fakeprovider.Pollen)
	api := env.startReplica(mapEnabled)
	api.getTreeMap()
	env.providers.SetMiddleware(nil, fakeprovider.Pollen)
	env.providers.ResetCallCounts()

	env.clock.Advance(59 * time.Minute)
	assert.Nil(t, findTexasUPI(env.startReplica(mapEnabled).getTreeMap()))
	env.clock.Advance(time.Minute)
	assert.NotNil(t, findTexasUPI(api.getTreeMap()))
	assert.Equal(t, 3, env.providers.GetCallCount(fakeprovider.Pollen))
}

func TestPollenMapDoesNotCountAgainstTheRequestingAddress(t *testing.T) {
	t.Parallel()
	api := newEnvironment(t).startReplica(mapEnabled, "PROVIDER_CALL_LIMIT_PER_DAY=4")

	api.getTreeMap()

	assert.Equal(t, "ok ok ok", api.getStatuses("/v1/conditions?lat=10&lon=10&tz=UTC"))
}

func TestPreviousPollenMapIsServedFor24HoursWhenTheProviderFails(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	api := env.startReplica(mapEnabled)
	expected := api.getTreeMap()
	env.providers.SetMiddleware(serverError, fakeprovider.Pollen)

	env.clock.Advance(23 * time.Hour)
	assert.Equal(t, expected, api.getTreeMap())
	env.clock.Advance(time.Hour)
	requireProblem(t, api.get(treeMapPath), http.StatusServiceUnavailable, "providers_unavailable")
}
