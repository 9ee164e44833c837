// Package testdb creates temporary databases on the PostgreSQL server that DATABASE_URL names.
package testdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"
)

const (
	defaultAdminURL = "postgres://localhost:5432/postgres?sslmode=disable"
	// With these limits, parallel tests stay below PostgreSQL's default of 100 connections.
	maxConcurrentDatabases = 3
	poolSize               = 2
)

var databaseSlots = make(chan struct{}, maxConcurrentDatabases)

// Database is an initially empty database that is dropped when its test ends.
type Database struct {
	URL  string
	Pool *pgxpool.Pool
	t    *testing.T
}

// New fails the test if PostgreSQL is unreachable. A test must call it at most once.
func New(t *testing.T) *Database {
	t.Helper()
	databaseSlots <- struct{}{}
	t.Cleanup(func() { <-databaseSlots })

	databaseURL, drop, err := Create(t.Context())
	require.NoError(t, err, "start PostgreSQL or set DATABASE_URL")
	t.Cleanup(func() { require.NoError(t, drop()) })

	config, err := pgxpool.ParseConfig(databaseURL)
	require.NoError(t, err)
	config.MaxConns = poolSize
	// Tests terminate backends, so an idle connection may be closed.
	config.ShouldPing = func(context.Context, pgxpool.ShouldPingParams) bool { return true }
	pool, err := pgxpool.NewWithConfig(t.Context(), config)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return &Database{URL: databaseURL, Pool: pool, t: t}
}

// Exec runs sql and fails the test on an error.
func (d *Database) Exec(sql string, args ...any) {
	d.t.Helper()
	_, err := d.Pool.Exec(d.t.Context(), sql, args...)
	require.NoError(d.t, err)
}

// CountRows returns the result of SELECT count(*) FROM source, which may include a WHERE clause.
func (d *Database) CountRows(source string, args ...any) int {
	d.t.Helper()
	var rowCount int
	require.NoError(d.t, d.Pool.QueryRow(d.t.Context(), "SELECT count(*) FROM "+source, args...).Scan(&rowCount))
	return rowCount
}

// TerminateBackends ends the other connections to this database whose last query matches the LIKE queryPattern.
func (d *Database) TerminateBackends(queryPattern string) {
	d.t.Helper()
	d.Exec(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid() AND query LIKE $1`, queryPattern)
}

// Create makes an empty database with a random name, for callers other than tests.
func Create(ctx context.Context) (databaseURL string, drop func() error, err error) {
	adminURL := cmp.Or(os.Getenv("DATABASE_URL"), defaultAdminURL)
	parsedURL, err := url.Parse(adminURL)
	if err != nil {
		return "", nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	name := "brando_test_" + strings.ToLower(rand.Text())
	if err := execOnce(ctx, adminURL, "CREATE DATABASE "+name); err != nil {
		return "", nil, err
	}
	parsedURL.Path = name
	return parsedURL.String(), func() error { return dropDatabase(context.WithoutCancel(ctx), adminURL, name) }, nil
}

// dropDatabase avoids WITH (FORCE), which fails for a role other than a superuser while autovacuum is connected.
func dropDatabase(ctx context.Context, adminURL, name string) error {
	err := execOnce(ctx, adminURL, `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND backend_type = 'client backend'`, name)
	if err != nil {
		return err
	}
	return execOnce(ctx, adminURL, "DROP DATABASE "+name)
}

func execOnce(ctx context.Context, databaseURL, sql string, args ...any) error {
	conn, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	_, err = conn.Exec(ctx, sql, args...)
	return errors.Join(err, conn.Close(ctx))
}
