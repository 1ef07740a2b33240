package conditions

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"catkin/server/internal/apperror"
	"catkin/server/internal/aqi"
	"catkin/server/internal/grid"
	"catkin/server/internal/metrics"
	"catkin/server/internal/pollen"
	"catkin/server/internal/sourcecache"
	"catkin/server/internal/weather"
)

const limitedClient = "203.0.113.7"

// fakeSource refuses limitedClient once release is closed, and serves other clients at once.
type fakeSource[T any] struct{ release chan struct{} }

func (s fakeSource[T]) Get(_ context.Context, _ grid.Cell, clientKey string) sourcecache.Result[T] {
	if clientKey == limitedClient {
		<-s.release
		return sourcecache.Result[T]{Err: &apperror.ClientLimitError{ClientKey: clientKey}}
	}
	return sourcecache.Result[T]{Values: make([]T, 1), ExpiresAt: time.Now().Add(time.Hour)}
}

func newTestService(t *testing.T, release chan struct{}) *Service {
	t.Helper()
	service := NewService(Sources{
		Pollen:  fakeSource[pollen.Forecast]{release},
		Air:     fakeSource[aqi.Concentrations]{release},
		Weather: fakeSource[weather.Forecast]{release},
	}, metrics.New(), time.Now)
	t.Cleanup(func() { service.responses.StopAllGoroutines() })
	return service
}

func TestClientThatJoinsALimitedClientsBuildGetsItsOwn(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		release := make(chan struct{})
		service := newTestService(t, release)
		startRequest := func(clientKey string) chan error {
			result := make(chan error, 1)
			go func() {
				_, err := service.GetCompressed(t.Context(), Query{Zone: time.UTC, ClientKey: clientKey})
				result <- err
			}()
			synctest.Wait()
			return result
		}
		limitedResult, otherResult := startRequest(limitedClient), startRequest("198.51.100.9")

		close(release)

		require.ErrorAs(t, <-limitedResult, new(*apperror.ClientLimitError))
		assert.NoError(t, <-otherResult)
	})
}

func TestResponseCacheEvictsAtItsSizeLimit(t *testing.T) {
	t.Parallel()
	service := newTestService(t, nil)
	cached := response{body: make([]byte, 1<<20), expiresAt: time.Now().Add(time.Hour)}

	for index := range int16(100) {
		service.responses.Set(responseKey{cell: grid.Cell{LatIndex: index}}, cached)
	}
	service.responses.CleanUp()

	assert.Less(t, service.responses.EstimatedSize()*len(cached.body), maxCacheBytes)
}
