// Package conditions builds and caches the response of GET /v1/conditions.
package conditions

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"time"

	"github.com/maypok86/otter/v2"
	"golang.org/x/sync/singleflight"

	"catkin/server/internal/apperror"
	"catkin/server/internal/aqi"
	"catkin/server/internal/calendar"
	"catkin/server/internal/grid"
	"catkin/server/internal/gzipjson"
	"catkin/server/internal/pollen"
	"catkin/server/internal/sourcecache"
	"catkin/server/internal/weather"
)

const (
	maxCacheBytes         = 32 << 20
	responseOverheadBytes = 256
)

// Source returns the provider data of a cell.
type Source[T any] interface {
	Get(ctx context.Context, cell grid.Cell, clientKey string) sourcecache.Result[T]
}

// Sources holds the three sources of a response.
type Sources struct {
	Pollen  Source[pollen.Forecast]
	Air     Source[aqi.Concentrations]
	Weather Source[weather.Forecast]
}

// Query is a validated request. ClientKey identifies the client for its provider call limit.
type Query struct {
	Cell      grid.Cell
	Zone      *time.Location
	ClientKey string
}

type responseKey struct {
	cell      grid.Cell
	zoneName  string
	localDate time.Time
}

// response is a compressed body or an error.
type response struct {
	body      []byte
	err       error
	expiresAt time.Time
	// limitedClientKey names the client whose limit prevented a refresh, or is empty.
	limitedClientKey string
}

// Service serves compressed responses by grid cell, time zone and local date.
type Service struct {
	sources   Sources
	observer  sourcecache.Observer
	now       func() time.Time
	responses *otter.Cache[responseKey, response]
	builds    singleflight.Group
}

// NewService returns a service with an empty response cache.
func NewService(sources Sources, observer sourcecache.Observer, now func() time.Time) *Service {
	return &Service{
		sources:  sources,
		observer: observer,
		now:      now,
		responses: otter.Must(&otter.Options[responseKey, response]{
			MaximumWeight: maxCacheBytes,
			Weigher: func(_ responseKey, cached response) uint32 {
				return uint32(responseOverheadBytes + cap(cached.body)) //nolint:gosec // A body has a few kilobytes.
			},
			ExpiryCalculator: otter.ExpiryWritingFunc(func(entry otter.Entry[responseKey, response]) time.Duration {
				return max(entry.Value.expiresAt.Sub(now()), time.Second)
			}),
		}),
	}
}

// GetCompressed returns an openapi.Conditions as gzip-compressed JSON, which the caller must not
// modify. It returns an error when no source has data.
func (s *Service) GetCompressed(ctx context.Context, query Query) ([]byte, error) {
	now := s.now()
	key := responseKey{cell: query.Cell, zoneName: query.Zone.String(), localDate: calendar.GetDate(now, query.Zone)}

	current, _ := s.responses.GetIfPresent(key)
	isHit := now.Before(current.expiresAt)
	s.observer.ObserveCacheLookup("response", isHit)
	if !isHit {
		current = s.loadResponse(ctx, query, key)
	}
	return current.body, current.err
}

// loadResponse builds and caches the response. Concurrent requests for key share one build.
func (s *Service) loadResponse(ctx context.Context, query Query, key responseKey) response {
	buildKey := fmt.Sprintf("%s %s %d", key.cell, key.zoneName, key.localDate.Unix())
	for {
		shared, _, _ := s.builds.Do(buildKey, func() (any, error) {
			built := s.buildResponse(ctx, query, key.localDate)
			if built.limitedClientKey == "" {
				s.responses.Set(key, built)
			}
			return built, nil
		})
		// A build that another client's limit degraded is repeated for this client.
		if built := shared.(response); built.limitedClientKey == "" || built.limitedClientKey == query.ClientKey {
			return built
		}
	}
}

func (s *Service) buildResponse(ctx context.Context, query Query, today time.Time) response {
	var (
		results sourceResults
		lookups sync.WaitGroup
	)
	lookups.Go(func() { results.pollen = s.sources.Pollen.Get(ctx, query.Cell, query.ClientKey) })
	lookups.Go(func() { results.air = s.sources.Air.Get(ctx, query.Cell, query.ClientKey) })
	lookups.Go(func() { results.weather = s.sources.Weather.Get(ctx, query.Cell, query.ClientKey) })
	lookups.Wait()

	built := response{
		expiresAt: calendar.GetEarliest(results.pollen.ExpiresAt, results.air.ExpiresAt, results.weather.ExpiresAt),
	}
	refreshErr := errors.Join(results.pollen.Err, results.air.Err, results.weather.Err)
	if limit, isClientLimit := errors.AsType[*apperror.ClientLimitError](refreshErr); isClientLimit {
		built.limitedClientKey = limit.ClientKey
	}

	if len(results.pollen.Values)+len(results.air.Values)+len(results.weather.Values) == 0 {
		built.err = errors.Join(apperror.ErrProvidersUnavailable, refreshErr)
		return built
	}
	built.body, built.err = gzipjson.Marshal(buildConditions(results, query.Zone, today))
	return built
}
