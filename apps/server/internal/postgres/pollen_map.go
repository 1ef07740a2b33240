package postgres

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"

	"catkin/server/internal/pollenmap"
)

// mapUpdateTimeout covers the provider calls of this replica, or the wait for another's.
const mapUpdateTimeout = 15 * time.Second

// UpdateMapStates implements pollenmap.Store. The table lock excludes other writers until the
// transaction ends, so a replica that waited for it reads the finished states.
func (db *DB) UpdateMapStates(
	ctx context.Context, origin string, date time.Time, update func(stored []pollenmap.State) []pollenmap.State,
) ([]pollenmap.State, error) {
	// An unreachable database must fail within queryTimeout, not mapUpdateTimeout.
	if err := db.Ping(ctx); err != nil {
		return nil, err
	}
	var states []pollenmap.State
	err := db.runOperation(ctx, "update map states", mapUpdateTimeout, func(ctx context.Context) error {
		return pgx.BeginFunc(ctx, db.pool, func(tx pgx.Tx) error {
			if _, err := tx.Exec(ctx, `LOCK TABLE pollen_map_states IN EXCLUSIVE MODE`); err != nil {
				return err
			}
			stored, err := listMapStates(ctx, tx, origin, date)
			if err != nil {
				return err
			}
			states = update(stored)
			return saveMapStates(ctx, tx, origin, date, states)
		})
	})
	return states, err
}

func listMapStates(ctx context.Context, tx pgx.Tx, origin string, date time.Time) ([]pollenmap.State, error) {
	const query = `
		SELECT state_code, upi_by_type, computed_at FROM pollen_map_states
		WHERE origin = $1 AND utc_date = $2`

	rows, err := tx.Query(ctx, query, origin, date)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowToStructByPos[pollenmap.State])
}

func saveMapStates(ctx context.Context, tx pgx.Tx, origin string, date time.Time, states []pollenmap.State) error {
	const statement = `
		INSERT INTO pollen_map_states (origin, utc_date, state_code, upi_by_type, computed_at)
		VALUES ($1, $2, $3, $4, $5)
		ON CONFLICT (origin, utc_date, state_code) DO UPDATE
		SET upi_by_type = excluded.upi_by_type, computed_at = excluded.computed_at`

	var batch pgx.Batch
	for _, state := range states {
		batch.Queue(statement, origin, date, state.Code, state.UPIByType, state.ComputedAt)
	}
	return tx.SendBatch(ctx, &batch).Close()
}
