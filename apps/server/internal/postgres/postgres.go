// Package postgres stores provider data, map values and call counts: nothing about a person.
package postgres

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"

	"catkin/server/internal/apperror"
	"catkin/server/migrations"
)

const (
	// queryTimeout limits an operation during a request, including the wait for a connection.
	queryTimeout   = 3 * time.Second
	connectTimeout = 10 * time.Second
)

// DB is a connection pool. Its errors wrap apperror.ErrDatabaseUnavailable and are already logged.
type DB struct {
	pool   *pgxpool.Pool
	logger *slog.Logger
}

// Open connects to databaseURL and applies the migrations. Replicas can do so concurrently.
func Open(ctx context.Context, databaseURL string, logger *slog.Logger) (*DB, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if poolConfig.ConnConfig.ConnectTimeout == 0 {
		poolConfig.ConnConfig.ConnectTimeout = connectTimeout
	}
	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := applyMigrations(pool); err != nil {
		pool.Close()
		return nil, err
	}
	return &DB{pool: pool, logger: logger}, nil
}

// Close waits for the operations in progress and closes every connection.
func (db *DB) Close() { db.pool.Close() }

// Ping checks that the database answers.
func (db *DB) Ping(ctx context.Context) error {
	return db.runOperation(ctx, "ping", queryTimeout, db.pool.Ping)
}

func (db *DB) runOperation(ctx context.Context, name string, timeout time.Duration, operation func(context.Context) error) error {
	ctx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()

	err := operation(ctx)
	if err == nil {
		return nil
	}
	if !errors.Is(err, context.Canceled) {
		// The message of a PgError omits its Detail field, which can hold row values.
		db.logger.ErrorContext(ctx, "database operation failed", "operation", name, "error", err.Error())
	}
	return fmt.Errorf("%w: %s: %w", apperror.ErrDatabaseUnavailable, name, err)
}

func applyMigrations(pool *pgxpool.Pool) error {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	sqlDB := stdlib.OpenDBFromPool(pool)
	defer sqlDB.Close()
	driver, err := migratepgx.WithInstance(sqlDB, &migratepgx.Config{})
	if err != nil {
		return fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	defer driver.Close()

	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return fmt.Errorf("prepare migrations: %w", err)
	}
	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
