// Package store holds the server's PostgreSQL schema and queries.
package store

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

var (
	// ErrNotFound reports that no row matches a lookup.
	ErrNotFound = errors.New("row not found")
	// ErrNoSession reports that a session is expired, revoked or unknown.
	ErrNoSession = errors.New("session is not active")
)

type querier interface {
	Exec(ctx context.Context, sql string, args ...any) (pgconn.CommandTag, error)
	Query(ctx context.Context, sql string, args ...any) (pgx.Rows, error)
	QueryRow(ctx context.Context, sql string, args ...any) pgx.Row
}

// Queries runs statements on either the pool or a transaction.
type Queries struct {
	db querier
}

// Store runs each of its Queries in its own transaction.
type Store struct {
	Queries
	pool *pgxpool.Pool
}

// Tx runs its Queries in one transaction.
type Tx struct {
	Queries
	// Pgx lets the job queue join the transaction.
	Pgx pgx.Tx
}

// New returns a Store on pool, which the caller closes.
func New(pool *pgxpool.Pool) *Store {
	return &Store{Queries: Queries{db: pool}, pool: pool}
}

// Ping checks that the database answers.
func (s *Store) Ping(ctx context.Context) error {
	return wrapError("ping database", s.pool.Ping(ctx))
}

// WithAddressLock runs fn in a transaction that excludes every other such
// transaction for email, on all replicas. It commits if fn returns nil.
func (s *Store) WithAddressLock(ctx context.Context, email string, fn func(Tx) error) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if _, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtextextended($1, 0))`, email); err != nil {
			return fmt.Errorf("lock address: %w", err)
		}
		return fn(Tx{Queries: Queries{db: tx}, Pgx: tx})
	})
}

// transientSQLStates holds the SQLSTATE classes and codes after which a retry can succeed.
var transientSQLStates = []string{
	"08",    // connection exception
	"25006", // read-only transaction, as on the former primary after a failover
	"40",    // transaction rollback, such as a deadlock
	"53",    // insufficient resources
	"57",    // operator intervention
}

// IsUnavailable reports whether err results from a lost, refused or timed out
// database connection or another transient state, so that a retry can succeed.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		return slices.ContainsFunc(transientSQLStates, func(prefix string) bool { return strings.HasPrefix(pgErr.Code, prefix) })
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || errors.Is(err, io.EOF) || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, pgconn.ErrConnClosed)
}

func (q Queries) exec(ctx context.Context, operation, sql string, args ...any) error {
	_, err := q.db.Exec(ctx, sql, args...)
	return wrapError(operation, err)
}

// wrapError prefixes err with operation and translates pgx.ErrNoRows to ErrNotFound.
func wrapError(operation string, err error) error {
	if err == nil {
		return nil
	}
	if errors.Is(err, pgx.ErrNoRows) {
		err = ErrNotFound
	}
	return fmt.Errorf("%s: %w", operation, err)
}
