// Package pollenmap computes one pollen value per US state, once per UTC day for all replicas.
package pollenmap

import (
	"context"
	"slices"
	"sync"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"catkin/server/internal/apperror"
	"catkin/server/internal/calendar"
	"catkin/server/internal/grid"
	"catkin/server/internal/openapi"
	"catkin/server/internal/pollen"
	"catkin/server/internal/sourcecache"
)

// Source returns the pollen forecasts of a cell.
type Source interface {
	Get(ctx context.Context, cell grid.Cell, clientKey string) sourcecache.Result[pollen.Forecast]
}

// Store shares the states between replicas.
type Store interface {
	// UpdateMapStates passes the stored states of date to update, then saves and returns its
	// result. Only one replica runs update at a time.
	UpdateMapStates(ctx context.Context, origin string, date time.Time, update func(stored []State) []State) ([]State, error)
}

// Service serves the map from memory, and computes it on the first request of a UTC day.
type Service struct {
	Source Source
	Store  Store
	// Origin is the pollen provider's base URL, which keys the stored states.
	Origin string
	Now    func() time.Time

	// mutex is held during a refresh, so concurrent requests wait for its result.
	mutex   sync.Mutex
	current snapshot
}

// snapshot holds the latest states with values, and the error of the latest refresh.
type snapshot struct {
	date      time.Time
	states    []State
	err       error
	expiresAt time.Time
}

// Get returns the map of one pollen type. When a refresh fails, it returns the previous map,
// under that map's date, until sourcecache.Retention has passed.
func (s *Service) Get(ctx context.Context, pollenType pollen.Type) (openapi.PollenMap, error) {
	current := s.loadSnapshot(context.WithoutCancel(ctx))

	pollenMap := openapi.PollenMap{Date: types.Date{Time: current.date}}
	for _, state := range current.states {
		row := openapi.StatePollen{Code: state.Code}
		if upi, isKnown := state.UPIByType[pollenType]; isKnown {
			row.Upi = &upi
		}
		if state.hasValues() && (pollenMap.FetchedAt.IsZero() || state.ComputedAt.Before(pollenMap.FetchedAt)) {
			pollenMap.FetchedAt = state.ComputedAt.UTC()
		}
		pollenMap.States = append(pollenMap.States, row)
	}
	if current.err != nil && s.Now().Sub(pollenMap.FetchedAt) >= sourcecache.Retention {
		return openapi.PollenMap{}, current.err
	}
	return pollenMap, nil
}

func (s *Service) loadSnapshot(ctx context.Context) snapshot {
	s.mutex.Lock()
	defer s.mutex.Unlock()

	now := s.Now().Truncate(time.Second)
	if now.Before(s.current.expiresAt) {
		return s.current
	}

	date := calendar.GetDate(now, time.UTC)
	states, err := s.Store.UpdateMapStates(ctx, s.Origin, date, func(stored []State) []State {
		return s.computeMissingStates(ctx, stored, date, now)
	})
	switch {
	case err != nil:
		s.current.err, s.current.expiresAt = err, s.Now().Add(sourcecache.RetryDelay)
	case !slices.ContainsFunc(states, State.hasValues):
		s.current.err, s.current.expiresAt = apperror.ErrProvidersUnavailable, computeExpiry(states, now)
	default:
		s.current = snapshot{date: date, states: states, expiresAt: computeExpiry(states, now)}
	}
	return s.current
}

// computeExpiry returns the end of the UTC day, or the time of the next retry of a failed state.
func computeExpiry(states []State, now time.Time) time.Time {
	expiresAt := calendar.GetNextUTCMidnight(now)
	for _, state := range states {
		if !state.hasValues() {
			expiresAt = calendar.GetEarliest(expiresAt, state.ComputedAt.Add(failedStateRetryDelay))
		}
	}
	return expiresAt
}
