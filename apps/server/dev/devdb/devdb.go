// Package devdb creates and drops databases for development, tests and benchmarks.
package devdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	maintenanceDatabase = "postgres"
	defaultURL          = "postgres://localhost:5432/" + maintenanceDatabase
	connectTimeout      = 10 * time.Second
	// missingDatabaseCode is PostgreSQL's invalid_catalog_name.
	missingDatabaseCode = "3D000"
)

// CreateIfMissing creates the database that databaseURL names, unless it exists.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	config, err := parseConfig(databaseURL)
	if err != nil {
		return err
	}
	connection, err := pgx.ConnectConfig(ctx, config)
	if err == nil {
		return connection.Close(ctx)
	}
	if pgError, isPgError := errors.AsType[*pgconn.PgError](err); !isPgError || pgError.Code != missingDatabaseCode {
		return describeConnectError(config, err)
	}
	return runMaintenance(ctx, config, "CREATE DATABASE %s")
}

// CreateTemporary creates a database with a random name on the server in DATABASE_URL, or on
// localhost when that is unset, and returns its URL.
func CreateTemporary(ctx context.Context) (string, error) {
	address, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultURL))
	if err != nil || address.Scheme == "" {
		return "", errors.New("DATABASE_URL must have the form postgres://host:port/database")
	}
	address.Path = "/catkin_test_" + strings.ToLower(rand.Text())
	return address.String(), CreateIfMissing(ctx, address.String())
}

// Drop drops the database that databaseURL names, and closes its connections.
func Drop(ctx context.Context, databaseURL string) error {
	config, err := parseConfig(databaseURL)
	if err != nil {
		return err
	}
	return runMaintenance(ctx, config, "DROP DATABASE IF EXISTS %s WITH (FORCE)")
}

func parseConfig(databaseURL string) (*pgx.ConnConfig, error) {
	// The pool's parser also accepts the pool_* parameters that the server does.
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	poolConfig.ConnConfig.ConnectTimeout = connectTimeout
	return poolConfig.ConnConfig, nil
}

// runMaintenance executes statementFormat, with %s replaced by the name of config's database.
func runMaintenance(ctx context.Context, config *pgx.ConnConfig, statementFormat string) error {
	statement := fmt.Sprintf(statementFormat, pgx.Identifier{config.Database}.Sanitize())
	config.Database = maintenanceDatabase
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return describeConnectError(config, err)
	}
	defer connection.Close(ctx)

	if _, err := connection.Exec(ctx, statement); err != nil {
		return fmt.Errorf("%s: %w", statement, err)
	}
	return nil
}

// describeConnectError keeps the last line of err, which has one line per connection attempt.
func describeConnectError(config *pgx.ConnConfig, err error) error {
	lines := strings.Split(err.Error(), "\n")
	return fmt.Errorf("cannot connect to PostgreSQL at %s:%d (start it, or set DATABASE_URL): %s",
		config.Host, config.Port, strings.TrimSpace(lines[len(lines)-1]))
}
