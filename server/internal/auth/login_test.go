package auth

import (
	"context"
	"log/slog"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/semaphore"

	"brando/server/internal/store"
	"brando/server/internal/testdb"
)

func TestLoginCanceledBeforeItsComparisonIsNotAWrongPassword(t *testing.T) {
	t.Parallel()
	database := testdb.New(t)
	service := Service{Store: store.New(database.Pool), Passwords: &Passwords{slots: semaphore.NewWeighted(1)}}
	require.NoError(t, service.Store.Migrate(t.Context(), slog.New(slog.DiscardHandler)))
	require.True(t, service.Passwords.slots.TryAcquire(1))
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	loginErrors := make(chan error, 1)
	go func() {
		_, err := service.LogIn(ctx, "ana@example.com", "password")
		loginErrors <- err
	}()
	// TryAcquire fails for any weight once the login waits in the semaphore's queue.
	require.Eventually(t, func() bool { return !service.Passwords.slots.TryAcquire(0) }, time.Minute, time.Millisecond)

	cancel()

	require.ErrorIs(t, <-loginErrors, context.Canceled)
	assert.Equal(t, 1, database.CountRows(`rate_counters WHERE name = 'wrong_passwords' AND count = 0`))
}
