package store

import (
	"context"
	"embed"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"

	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"
)

const (
	migrationLockRetrySeconds = 1
	migrationLockRetryCount   = 300
)

//go:embed migrations/*.sql
var migrationFiles embed.FS

// Migrate applies the pending goose and River migrations. One advisory lock
// covers both, so replicas can start concurrently.
func (s *Store) Migrate(ctx context.Context, logger *slog.Logger) (err error) {
	db := stdlib.OpenDB(*s.pool.Config().ConnConfig)
	defer func() { err = errors.Join(err, db.Close()) }()

	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(migrationLockRetrySeconds, migrationLockRetryCount))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	lockConn, err := db.Conn(ctx)
	if err != nil {
		return fmt.Errorf("connect to database: %w", err)
	}
	// Closing lockConn and db ends the PostgreSQL session, which releases the lock.
	defer func() { err = errors.Join(err, lockConn.Close()) }()
	if err := locker.SessionLock(ctx, lockConn); err != nil {
		return fmt.Errorf("acquire migration lock: %w", err)
	}

	files, err := fs.Sub(migrationFiles, "migrations")
	if err != nil {
		return fmt.Errorf("open migration files: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, db, files)
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}

	// River's migrations cannot share a transaction, so they are not a goose migration.
	migrator, err := rivermigrate.New(riverpgxv5.New(s.pool), &rivermigrate.Config{Logger: logger})
	if err != nil {
		return fmt.Errorf("load River migrations: %w", err)
	}
	_, err = migrator.Migrate(ctx, rivermigrate.DirectionUp, nil)
	return wrapError("apply River migrations", err)
}
