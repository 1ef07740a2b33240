package sourcecache

import (
	"context"
	"log/slog"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"catkin/server/internal/grid"
	"catkin/server/internal/gzipjson"
	"catkin/server/internal/metrics"
)

var now = time.Date(2027, time.April, 13, 15, 0, 0, 0, time.UTC)

// fakeStore lists its entries for every key and saves nothing.
type fakeStore []Entry

func (s fakeStore) ListEntries(context.Context, Key) ([]Entry, error) { return s, nil }
func (fakeStore) SaveEntry(context.Context, Key, Entry, bool) error   { return nil }

type fakeGuard struct{}

func (fakeGuard) Run(_ context.Context, _ string, fetch func() error) error { return fetch() }

func newTestCache(store Store) *Cache[string] {
	return New(Source[string]{
		FreshFor: time.Hour,
		Guard:    fakeGuard{},
		Fetch:    func(context.Context, grid.Cell, time.Time) (string, error) { return "fetched", nil },
	}, Dependencies{
		Store:          store,
		Observer:       metrics.New(),
		Logger:         slog.New(slog.DiscardHandler),
		Now:            func() time.Time { return now },
		RefreshTimeout: time.Minute,
	})
}

func TestStoredEntryIsUsedOnlyWhenFreshAndReadable(t *testing.T) {
	t.Parallel()
	payload, err := gzipjson.Marshal("stored")
	require.NoError(t, err)

	for name, testCase := range map[string]struct {
		entry    Entry
		expected string
	}{
		"fresh":                  {Entry{now.Add(-59 * time.Minute), payload}, "stored"},
		"from a clock 5 s ahead": {Entry{now.Add(5 * time.Second), payload}, "stored"},
		"expired":                {Entry{now.Add(-time.Hour), payload}, "fetched"},
		"dated in the future":    {Entry{now.Add(time.Hour), payload}, "fetched"},
		"undecodable":            {Entry{now, []byte("corrupt")}, "fetched"},
	} {
		actual := newTestCache(fakeStore{testCase.entry}).Get(t.Context(), grid.Cell{}, "")

		assert.Equal(t, []string{testCase.expected}, actual.Values, name)
	}
}

func TestMemoryEvictsAtItsSizeLimit(t *testing.T) {
	t.Parallel()
	cache := newTestCache(fakeStore{})
	payload := make([]byte, 1<<20)

	for index := range int16(100) {
		cache.memory.Set(grid.Cell{LatIndex: index}, cellState{entries: []Entry{{Payload: payload}}})
	}
	cache.memory.CleanUp()

	assert.Less(t, cache.memory.EstimatedSize()*len(payload), maxMemoryBytes)
}
