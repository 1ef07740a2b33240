// Package sourcecache serves provider data by grid cell from memory, then from the shared
// store, and only then from the provider.
package sourcecache

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/maypok86/otter/v2"
	"golang.org/x/sync/singleflight"

	"catkin/server/internal/apperror"
	"catkin/server/internal/calendar"
	"catkin/server/internal/grid"
	"catkin/server/internal/gzipjson"
)

const (
	maxMemoryBytes     = 10 << 20
	stateOverheadBytes = 256
	// maxClockSkew is how far the clock of another replica may be ahead.
	maxClockSkew = time.Minute
)

// cellState is immutable, because concurrent requests share it.
type cellState struct {
	entries   []Entry
	expiresAt time.Time
	err       error
}

// Cache holds the data of one source.
type Cache[T any] struct {
	Dependencies

	source Source[T]
	memory *otter.Cache[grid.Cell, cellState]
	loads  singleflight.Group
}

// New returns an empty cache for source.
func New[T any](source Source[T], dependencies Dependencies) *Cache[T] {
	return &Cache[T]{
		Dependencies: dependencies,
		source:       source,
		memory: otter.Must(&otter.Options[grid.Cell, cellState]{
			MaximumWeight:    maxMemoryBytes,
			Weigher:          computeWeight,
			ExpiryCalculator: otter.ExpiryWriting[grid.Cell, cellState](Retention),
		}),
	}
}

// Get returns the data of cell. Concurrent lookups share one refresh, which counts against the
// client that started it and continues when ctx is canceled.
func (c *Cache[T]) Get(ctx context.Context, cell grid.Cell, clientKey string) Result[T] {
	shared, _, _ := c.loads.Do(cell.String(), func() (any, error) {
		return c.loadState(context.WithoutCancel(ctx), cell, clientKey), nil
	})
	state := shared.(cellState)

	result := Result[T]{ExpiresAt: state.expiresAt, Err: state.err}
	for _, entry := range state.entries {
		value, err := gzipjson.Unmarshal[T](entry.Payload)
		if err != nil {
			return Result[T]{Err: err}
		}
		result.Values = append(result.Values, value)
		result.FetchedAt = entry.FetchedAt
	}
	return result
}

func (c *Cache[T]) loadState(ctx context.Context, cell grid.Cell, clientKey string) cellState {
	cached, _ := c.memory.GetIfPresent(cell)
	isHit := c.Now().Before(cached.expiresAt)
	c.Observer.ObserveCacheLookup(c.source.Name+"_memory", isHit)
	if isHit {
		return cached
	}

	entries, err := c.refreshEntries(ctx, cell, clientKey, cached.entries)
	state := c.newState(entries, err)
	// One client's limit must not delay the refresh for the others.
	if _, isClientLimit := errors.AsType[*apperror.ClientLimitError](err); !isClientLimit {
		c.memory.Set(cell, state)
	}
	return state
}

// refreshEntries returns fresh entries, or the latest known entries with an error.
func (c *Cache[T]) refreshEntries(ctx context.Context, cell grid.Cell, clientKey string, entries []Entry) ([]Entry, error) {
	refreshCtx, cancel := context.WithTimeout(ctx, c.RefreshTimeout)
	defer cancel()
	key := Key{Source: c.source.Name, Origin: c.source.Origin, Cell: cell}

	stored, err := c.Store.ListEntries(refreshCtx, key)
	if err != nil {
		return entries, err
	}
	// Memory is newer than the store after a failed save.
	if stored = c.dropUnusable(stored); !getLatestFetchTime(stored).Before(getLatestFetchTime(entries)) {
		entries = stored
	}
	isFresh := c.Now().Before(getLatestFetchTime(entries).Add(c.source.FreshFor))
	c.Observer.ObserveCacheLookup(c.source.Name+"_database", isFresh)
	if isFresh {
		return entries, nil
	}

	entry, err := c.fetchEntry(refreshCtx, cell, clientKey)
	if err != nil {
		return entries, err
	}
	if err := c.Store.SaveEntry(ctx, key, entry, c.source.KeepsHistory); err != nil {
		c.Logger.WarnContext(ctx, "fetched data is cached in memory only", "source", c.source.Name)
	}
	if !c.source.KeepsHistory {
		entries = nil
	}
	return append(slices.Clone(entries), entry), nil
}

func (c *Cache[T]) fetchEntry(ctx context.Context, cell grid.Cell, clientKey string) (Entry, error) {
	now := c.Now().UTC().Truncate(time.Second)
	var value T
	err := c.source.Guard.Run(ctx, clientKey, func() (err error) {
		value, err = c.source.Fetch(ctx, cell, now)
		return err
	})
	if err != nil {
		return Entry{}, err
	}
	payload, err := gzipjson.Marshal(value)
	return Entry{FetchedAt: now, Payload: payload}, err
}

// dropUnusable removes the stored entries that are undecodable or dated in the future.
func (c *Cache[T]) dropUnusable(stored []Entry) []Entry {
	latestAllowed := c.Now().Add(maxClockSkew)
	return slices.DeleteFunc(stored, func(entry Entry) bool {
		_, err := gzipjson.Unmarshal[T](entry.Payload)
		return err != nil || entry.FetchedAt.After(latestAllowed)
	})
}

// newState drops the entries past Retention, and expires no later than the oldest one left.
func (c *Cache[T]) newState(entries []Entry, err error) cellState {
	now := c.Now()
	state := cellState{expiresAt: now.Add(RetryDelay), err: err}
	if err == nil {
		state.expiresAt = getLatestFetchTime(entries).Add(c.source.FreshFor)
	}
	for _, entry := range entries {
		if retainedUntil := entry.FetchedAt.Add(Retention); now.Before(retainedUntil) {
			state.entries = append(state.entries, entry)
			state.expiresAt = calendar.GetEarliest(state.expiresAt, retainedUntil)
		}
	}
	return state
}

func getLatestFetchTime(entries []Entry) time.Time {
	if len(entries) == 0 {
		return time.Time{}
	}
	return entries[len(entries)-1].FetchedAt
}

func computeWeight(_ grid.Cell, state cellState) uint32 {
	byteCount := stateOverheadBytes
	for _, entry := range state.entries {
		byteCount += cap(entry.Payload)
	}
	return uint32(byteCount)
}
