package pollenmap

import (
	"context"
	"maps"
	"slices"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"

	"catkin/server/internal/budget"
	"catkin/server/internal/grid"
	"catkin/server/internal/pollen"
)

const (
	// failedStateRetryDelay is the time after which a state without values is computed again.
	failedStateRetryDelay = time.Hour
	// maxConcurrentStates keeps the lookups from exhausting the database's connection pool.
	maxConcurrentStates = 10
)

// State holds one state's indexes for one UTC date. UPIByType is empty when its calls failed.
type State struct {
	Code       string
	UPIByType  map[pollen.Type]int
	ComputedAt time.Time
}

func (s State) hasValues() bool { return len(s.UPIByType) > 0 }

// computeMissingStates returns every state, ordered by code. It reuses the stored states,
// except for failed ones whose retry delay has passed.
func (s *Service) computeMissingStates(ctx context.Context, stored []State, date, now time.Time) []State {
	storedByCode := map[string]State{}
	for _, state := range stored {
		storedByCode[state.Code] = state
	}

	codes := slices.Sorted(maps.Keys(citiesByState))
	states := make([]State, len(codes))
	var computations errgroup.Group
	computations.SetLimit(maxConcurrentStates)
	for index, code := range codes {
		state := storedByCode[code]
		if state.hasValues() || now.Before(state.ComputedAt.Add(failedStateRetryDelay)) {
			states[index] = state
			continue
		}
		computations.Go(func() error {
			days := s.fetchCityDays(ctx, citiesByState[code], date)
			states[index] = State{Code: code, UPIByType: averageByType(days), ComputedAt: now}
			return nil
		})
	}
	_ = computations.Wait() // A failure gives a state without values, not an error.
	return states
}

// fetchCityDays returns one day per city. A city without a provider value has no readings.
func (s *Service) fetchCityDays(ctx context.Context, cities []city, date time.Time) []pollen.Day {
	days := make([]pollen.Day, len(cities))
	var lookups sync.WaitGroup
	for index, stateCity := range cities {
		lookups.Go(func() {
			result := s.Source.Get(ctx, grid.NewCell(stateCity.lat, stateCity.lon), budget.NoClient)
			day, isEstimated := pollen.MergeForecasts(result.Values).GetDay(date)
			if result.Err == nil && !isEstimated {
				days[index] = day
			}
		})
	}
	lookups.Wait()
	return days
}

func averageByType(days []pollen.Day) map[pollen.Type]int {
	means := map[pollen.Type]int{}
	for _, pollenType := range []pollen.Type{pollen.Tree, pollen.Grass, pollen.Weed} {
		var indexes []int
		for _, day := range days {
			if upi := day.GetTypeUPI(pollenType); upi != nil {
				indexes = append(indexes, *upi)
			}
		}
		if mean := pollen.ComputeMeanUPI(indexes); mean != nil {
			means[pollenType] = *mean
		}
	}
	return means
}
