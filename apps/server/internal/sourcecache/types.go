package sourcecache

import (
	"context"
	"log/slog"
	"time"

	"catkin/server/internal/grid"
)

const (
	// Retention is how long fetched data may be stored and served.
	Retention = 24 * time.Hour
	// RetryDelay is the time after a failed refresh during which the cell is not refreshed again.
	RetryDelay = 30 * time.Second
)

// Key identifies the stored data of one source and cell. Origin is the provider's base URL, so
// data from one provider is never served after the configuration names another.
type Key struct {
	Source string
	Origin string
	Cell   grid.Cell
}

// Entry is the result of one fetch, encoded by package gzipjson.
type Entry struct {
	FetchedAt time.Time
	Payload   []byte
}

// Store shares entries between replicas.
type Store interface {
	// ListEntries returns the entries of key, oldest first.
	ListEntries(ctx context.Context, key Key) ([]Entry, error)
	// SaveEntry adds entry, and deletes the earlier entries of key unless keepsHistory is true.
	SaveEntry(ctx context.Context, key Key, entry Entry, keepsHistory bool) error
}

// Guard runs fetch if the budgets allow it.
type Guard interface {
	Run(ctx context.Context, clientKey string, fetch func() error) error
}

// Observer records cache lookups.
type Observer interface {
	ObserveCacheLookup(cacheName string, isHit bool)
}

// Source describes one kind of provider data.
type Source[T any] struct {
	Name     string
	Origin   string
	FreshFor time.Duration
	// KeepsHistory retains earlier fetches, each until the end of its own Retention.
	KeepsHistory bool
	Guard        Guard
	Fetch        func(ctx context.Context, cell grid.Cell, now time.Time) (T, error)
}

// Dependencies holds what the caches of all sources share.
type Dependencies struct {
	Store    Store
	Observer Observer
	Logger   *slog.Logger
	Now      func() time.Time
	// RefreshTimeout covers the store lookup, the budget reservation and the provider call.
	RefreshTimeout time.Duration
}

// Result is the data of one source and cell. With both Values and Err, the data is stale.
type Result[T any] struct {
	// Values holds one element per retained fetch, oldest first.
	Values []T
	// FetchedAt is the time of the newest fetch.
	FetchedAt time.Time
	// ExpiresAt is the time from which a new lookup can give a different result.
	ExpiresAt time.Time
	// Err is the reason why the data could not be refreshed.
	Err error
}

// GetLatest returns the newest value, or the zero value when there is none.
func (r Result[T]) GetLatest() T {
	if len(r.Values) == 0 {
		var zero T
		return zero
	}
	return r.Values[len(r.Values)-1]
}
