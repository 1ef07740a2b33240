package postgres

import (
	"log/slog"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"catkin/server/dev/devdb"
	"catkin/server/internal/pollen"
	"catkin/server/internal/pollenmap"
	"catkin/server/internal/sourcecache"
)

var (
	today  = time.Date(2027, time.April, 13, 0, 0, 0, 0, time.UTC)
	logger = slog.New(slog.DiscardHandler)
)

func openTestDB(t *testing.T) *DB {
	t.Helper()
	db, err := Open(t.Context(), devdb.CreateForTest(t), logger)
	require.NoError(t, err)
	t.Cleanup(db.Close)
	return db
}

func TestReplicasCanMigrateAtOnce(t *testing.T) {
	t.Parallel()
	databaseURL := devdb.CreateForTest(t)

	var replicas sync.WaitGroup
	for range 3 {
		replicas.Go(func() {
			if db, err := Open(t.Context(), databaseURL, logger); assert.NoError(t, err) {
				db.Close()
			}
		})
	}
	replicas.Wait()
}

func TestConcurrentReservationsStayWithinTheLimit(t *testing.T) {
	t.Parallel()
	db := openTestDB(t)

	var (
		reservations sync.WaitGroup
		successCount atomic.Int32
	)
	for range 30 {
		reservations.Go(func() {
			isReserved, err := db.ReserveCalls(t.Context(), "weather", today, 2, 15)
			if assert.NoError(t, err) && isReserved {
				successCount.Add(1)
			}
		})
	}
	reservations.Wait()

	callCount, err := db.GetCallCount(t.Context(), "weather", today)
	require.NoError(t, err)
	assert.Equal(t, 14, callCount)
	assert.EqualValues(t, 7, successCount.Load())
}

func TestLimitOf0RefusesTheFirstReservation(t *testing.T) {
	t.Parallel()

	isReserved, err := openTestDB(t).ReserveCalls(t.Context(), "ai", today, 1, 0)

	require.NoError(t, err)
	assert.False(t, isReserved)
}

func TestSaveEntryReplacesEarlierEntriesUnlessHistoryIsKept(t *testing.T) {
	t.Parallel()
	db := openTestDB(t)
	for source, testCase := range map[string]struct {
		keepsHistory  bool
		expectedCount int
	}{"air": {false, 1}, "pollen": {true, 2}} {
		key := sourcecache.Key{Source: source}
		for hour := range 2 {
			entry := sourcecache.Entry{FetchedAt: today.Add(time.Duration(hour) * time.Hour), Payload: []byte{byte(hour)}}
			require.NoError(t, db.SaveEntry(t.Context(), key, entry, testCase.keepsHistory))
		}

		actual, err := db.ListEntries(t.Context(), key)

		require.NoError(t, err)
		require.Len(t, actual, testCase.expectedCount, source)
		assert.Equal(t, []byte{1}, actual[len(actual)-1].Payload, source)
	}
}

func TestDeleteExpiredKeepsEachTableForItsRetention(t *testing.T) {
	t.Parallel()
	db := openTestDB(t)
	require.NoError(t, db.SaveEntry(t.Context(), sourcecache.Key{}, sourcecache.Entry{FetchedAt: today, Payload: []byte{0}}, false))
	_, err := db.UpdateMapStates(t.Context(), "", today, func([]pollenmap.State) []pollenmap.State {
		return []pollenmap.State{{Code: "TX", UPIByType: map[pollen.Type]int{}, ComputedAt: today}}
	})
	require.NoError(t, err)
	_, err = db.ReserveCalls(t.Context(), "ai", today, 1, 1)
	require.NoError(t, err)

	for _, step := range []struct {
		age               time.Duration
		expectedRowCounts []int
	}{
		{24*time.Hour - time.Second, []int{1, 1, 1}},
		{24 * time.Hour, []int{0, 0, 1}},
		{63 * 24 * time.Hour, []int{0, 0, 0}},
	} {
		require.NoError(t, db.DeleteExpired(t.Context(), today.Add(step.age)))

		var actual []int
		require.NoError(t, db.pool.QueryRow(t.Context(), `SELECT ARRAY[
			(SELECT count(*) FROM source_entries),
			(SELECT count(*) FROM pollen_map_states),
			(SELECT count(*) FROM provider_calls)]`).Scan(&actual))
		assert.Equal(t, step.expectedRowCounts, actual, "after %s", step.age)
	}
}
