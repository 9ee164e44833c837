package server_test

import (
	"log/slog"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brando/server/internal/api"
	"brando/server/internal/store"
	"brando/server/internal/testapi"
)

// migrateDatabase lets a test seed rows before the periodic jobs of the first replica run.
func (e *environment) migrateDatabase() {
	e.t.Helper()
	require.NoError(e.t, store.New(e.db.Pool).Migrate(e.t.Context(), slog.New(slog.DiscardHandler)))
}

func (e *environment) waitForCompletedJob(kind string) {
	e.t.Helper()
	e.waitUntil("the "+kind+" job completes", func() bool {
		return e.db.CountRows(`river_job WHERE kind = $1 AND state = 'completed'`, kind) > 0
	})
}

func TestPurgeJobDeletesOnlyExpiredRows(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	env.migrateDatabase()
	testapi.SeedSession(t, env.db.Pool, ownerEmail)
	env.db.Exec(`UPDATE sessions SET expires_at = now()`)
	activeToken := testapi.SeedSession(t, env.db.Pool, ownerEmail)
	env.db.Exec(`INSERT INTO rate_counters VALUES ('a', 'expired', 1, now()), ('a', 'active', 1, now() + interval '1 hour')`)
	env.db.Exec(`
		INSERT INTO challenges (id, email, kind, locale, request_id_hmac, created_at, expires_at)
		SELECT gen_random_uuid(), email, kind, expectation, uuid_send(gen_random_uuid()), now() - age::interval, now()
		FROM (VALUES
			('a', 'magic', '23 hours', 'retained'), ('a', 'magic', '25 hours', 'purged'), ('a', 'reset', '25 hours', 'purged'),
			('a', 'signup', '29 days', 'retained'), ('a', 'signup', '29 days 1 hour', 'purged'), ('b', 'signup', '31 days', 'purged')
		) AS seeded (email, kind, age, expectation)`)

	env.startReplica()
	env.waitForCompletedJob("purge")

	assert.Equal(t, 2, env.db.CountRows(`challenges WHERE locale = 'retained'`))
	assert.Zero(t, env.db.CountRows(`challenges WHERE locale = 'purged'`))
	assert.Equal(t, 1, env.db.CountRows(`rate_counters WHERE name = 'active'`))
	assert.Zero(t, env.db.CountRows(`rate_counters WHERE name = 'expired'`))
	assert.Equal(t, 1, env.db.CountRows(`sessions`))
	env.newClient(activeToken).Get(pullPath).RequireStatus(http.StatusOK)
}

// A purge that waited for a row could deadlock with the request that holds it.
func TestPurgeJobSkipsLockedRows(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	env.migrateDatabase()
	env.db.Exec(`INSERT INTO rate_counters VALUES ('a', 'locked', 1, now()), ('a', 'unlocked', 1, now())`)
	tx, err := env.db.Pool.Begin(t.Context())
	require.NoError(t, err)
	defer func() { _ = tx.Rollback(t.Context()) }()
	_, err = tx.Exec(t.Context(), `SELECT FROM rate_counters WHERE name = 'locked' FOR UPDATE`)
	require.NoError(t, err)

	env.startReplica()
	env.waitForCompletedJob("purge")

	assert.Equal(t, 1, env.db.CountRows(`rate_counters WHERE name = 'locked'`))
	assert.Zero(t, env.db.CountRows(`rate_counters WHERE name = 'unlocked'`))
}

func TestStorageJobFlagsAccountsOverFiftyMebibytes(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	env.migrateDatabase()
	testapi.SeedSession(t, env.db.Pool, ownerEmail)
	testapi.SeedSession(t, env.db.Pool, otherEmail)
	env.db.Exec(`UPDATE users SET sync_ts = extract(epoch FROM now()) * 1000000, storage_exceeded = (email = $1)`, otherEmail)
	env.db.Exec(`
		INSERT INTO records (user_id, server_ts, updated_at, deleted, type, id, write_id, body)
		SELECT id, ordinal, 1, false, 'plan', ordinal, 'a', repeat('x', 65536)
		FROM users, generate_series(1, CASE email WHEN $1 THEN 801 ELSE 800 END) ordinal`, ownerEmail)

	env.startReplica()
	env.waitForCompletedJob("storage_check")

	assert.Equal(t, 1, env.db.CountRows(`users WHERE storage_exceeded AND email = $1`, ownerEmail))
	assert.Zero(t, env.db.CountRows(`users WHERE storage_exceeded AND email = $1`, otherEmail))
}

func TestFlaggedAccountAcceptsOnlyTombstones(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	env.waitForCompletedJob("storage_check")
	device, tombstone := env.seedDevice(ownerEmail), testapi.NewWorkout().ToTombstone()
	env.db.Exec(`UPDATE users SET storage_exceeded = true`)

	rejections := device.Push(testapi.NewWorkout(), tombstone)

	assert.Equal(t, []api.Rejection{{Index: 0, Code: api.RejectionCodeStorageLimitExceeded}}, rejections)
	assert.Equal(t, []testapi.Record{tombstone}, device.PullAll())
}
