package store_test

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brando/server/internal/store"
	"brando/server/internal/testdb"
)

func TestConcurrentMigrationsSucceed(t *testing.T) {
	t.Parallel()
	database := testdb.New(t)
	db := store.New(database.Pool)

	var group sync.WaitGroup
	for range 3 {
		group.Go(func() { assert.NoError(t, db.Migrate(t.Context(), slog.New(slog.DiscardHandler))) })
	}
	group.Wait()

	assert.Zero(t, database.CountRows(`users, river_job`))
	assert.Equal(t, 1, database.CountRows(`goose_db_version WHERE version_id = 1`))
}

func TestNotifyChangesSplitsIDsThatExceedOnePayload(t *testing.T) {
	t.Parallel()
	db := store.New(testdb.New(t).Pool)
	userIDs := make([]uuid.UUID, 450)
	for i := range userIDs {
		userIDs[i] = uuid.New()
	}
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()

	var receivedIDs []uuid.UUID
	err := db.ListenForChanges(ctx, func() { require.NoError(t, db.NotifyChanges(ctx, userIDs)) }, func(userID uuid.UUID) {
		if receivedIDs = append(receivedIDs, userID); len(receivedIDs) == len(userIDs) {
			cancel()
		}
	})

	require.ErrorIs(t, err, context.Canceled)
	assert.Equal(t, userIDs, receivedIDs)
}

func TestPullIsPlannedOnlyOnce(t *testing.T) {
	t.Parallel()
	pool, err := store.OpenPool(t.Context(), testdb.New(t).URL, 1)
	require.NoError(t, err)
	defer pool.Close()
	db := store.New(pool)
	require.NoError(t, db.Migrate(t.Context(), slog.New(slog.DiscardHandler)))

	_, err = db.PullRecords(t.Context(), uuid.New(), 0, func([]byte) {})

	require.ErrorIs(t, err, store.ErrNoSession)
	var customPlanCount int
	require.NoError(t, pool.QueryRow(t.Context(), `SELECT custom_plans FROM pg_prepared_statements WHERE statement = $1`, store.PullSQL).Scan(&customPlanCount))
	assert.Zero(t, customPlanCount)
}

func TestIsUnavailableSeparatesOutagesFromDefects(t *testing.T) {
	t.Parallel()
	assert.True(t, store.IsUnavailable(fmt.Errorf("query: %w", &pgconn.PgError{Code: "57P01"})))
	assert.True(t, store.IsUnavailable(&pgconn.PgError{Code: "53300"}))
	assert.True(t, store.IsUnavailable(&pgconn.PgError{Code: "40P01"}))
	assert.True(t, store.IsUnavailable(&pgconn.PgError{Code: "25006"}))
	assert.True(t, store.IsUnavailable(io.ErrUnexpectedEOF))
	assert.False(t, store.IsUnavailable(&pgconn.PgError{Code: "42601"}))
	assert.False(t, store.IsUnavailable(store.ErrNotFound))
}
