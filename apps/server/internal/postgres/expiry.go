package postgres

import (
	"context"
	"time"

	"catkin/server/internal/calendar"
	"catkin/server/internal/sourcecache"
)

const (
	deletionTimeout = 30 * time.Second
	// callCountRetentionDays keeps the counts long enough to check a monthly invoice.
	callCountRetentionDays = 62
)

// DeleteExpired deletes provider data past sourcecache.Retention, and old call counts.
func (db *DB) DeleteExpired(ctx context.Context, now time.Time) error {
	dataCutoff := now.Add(-sourcecache.Retention)
	callCountCutoff := calendar.GetDate(now, time.UTC).AddDate(0, 0, -callCountRetentionDays)
	deletions := []struct {
		statement string
		cutoff    time.Time
	}{
		{`DELETE FROM source_entries WHERE fetched_at <= $1`, dataCutoff},
		{`DELETE FROM pollen_map_states WHERE computed_at <= $1`, dataCutoff},
		{`DELETE FROM provider_calls WHERE utc_date < $1`, callCountCutoff},
	}
	return db.runOperation(ctx, "delete expired rows", deletionTimeout, func(ctx context.Context) error {
		for _, deletion := range deletions {
			if _, err := db.pool.Exec(ctx, deletion.statement, deletion.cutoff); err != nil {
				return err
			}
		}
		return nil
	})
}
