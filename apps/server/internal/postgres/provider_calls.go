package postgres

import (
	"context"
	"time"
)

// ReserveCalls implements budget.Store. The row lock of the upsert makes it atomic.
func (db *DB) ReserveCalls(ctx context.Context, providerName string, date time.Time, callCount, dailyLimit int) (bool, error) {
	const statement = `
		INSERT INTO provider_calls (provider, utc_date, call_count)
		SELECT $1, $2, $3::bigint WHERE $3::bigint <= $4::bigint
		ON CONFLICT (provider, utc_date) DO UPDATE
		SET call_count = provider_calls.call_count + excluded.call_count
		WHERE provider_calls.call_count + excluded.call_count <= $4::bigint`

	isReserved := false
	err := db.runOperation(ctx, "reserve provider calls", queryTimeout, func(ctx context.Context) error {
		tag, err := db.pool.Exec(ctx, statement, providerName, date, callCount, dailyLimit)
		isReserved = err == nil && tag.RowsAffected() == 1
		return err
	})
	return isReserved, err
}

// GetCallCount implements budget.Store.
func (db *DB) GetCallCount(ctx context.Context, providerName string, date time.Time) (int, error) {
	const query = `SELECT coalesce(max(call_count), 0) FROM provider_calls WHERE provider = $1 AND utc_date = $2`

	var callCount int
	err := db.runOperation(ctx, "get provider call count", queryTimeout, func(ctx context.Context) error {
		return db.pool.QueryRow(ctx, query, providerName, date).Scan(&callCount)
	})
	return callCount, err
}
