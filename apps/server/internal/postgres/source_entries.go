package postgres

import (
	"context"

	"github.com/jackc/pgx/v5"

	"catkin/server/internal/sourcecache"
)

// ListEntries implements sourcecache.Store.
func (db *DB) ListEntries(ctx context.Context, key sourcecache.Key) ([]sourcecache.Entry, error) {
	const query = `
		SELECT fetched_at, payload FROM source_entries
		WHERE lat_index = $1 AND lon_index = $2 AND source = $3 AND origin = $4
		ORDER BY fetched_at`

	var entries []sourcecache.Entry
	err := db.runOperation(ctx, "list source entries", queryTimeout, func(ctx context.Context) error {
		rows, err := db.pool.Query(ctx, query, key.Cell.LatIndex, key.Cell.LonIndex, key.Source, key.Origin)
		if err != nil {
			return err
		}
		entries, err = pgx.CollectRows(rows, pgx.RowToStructByPos[sourcecache.Entry])
		return err
	})
	return entries, err
}

// SaveEntry implements sourcecache.Store.
func (db *DB) SaveEntry(ctx context.Context, key sourcecache.Key, entry sourcecache.Entry, keepsHistory bool) error {
	const statement = `
		WITH replaced AS (
			DELETE FROM source_entries
			WHERE lat_index = $1 AND lon_index = $2 AND source = $3 AND origin = $4
				AND fetched_at < $5 AND NOT $7
		)
		INSERT INTO source_entries (lat_index, lon_index, source, origin, fetched_at, payload)
		VALUES ($1, $2, $3, $4, $5, $6)
		ON CONFLICT DO NOTHING`

	return db.runOperation(ctx, "save source entry", queryTimeout, func(ctx context.Context) error {
		_, err := db.pool.Exec(ctx, statement,
			key.Cell.LatIndex, key.Cell.LonIndex, key.Source, key.Origin, entry.FetchedAt, entry.Payload, keepsHistory)
		return err
	})
}
