package server_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brando/server/internal/api"
	"brando/server/internal/auth"
	"brando/server/internal/testapi"
)

// dumpTables returns the rows of every table as text, by table name.
func (e *environment) dumpTables() map[string]string {
	e.t.Helper()
	rows, _ := e.db.Pool.Query(e.t.Context(), `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`)
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(e.t, err)

	dumps := map[string]string{}
	for _, table := range tables {
		var dump string
		query := `SELECT coalesce(string_agg(source::text, E'\n'), '') FROM ` + table + ` source`
		require.NoError(e.t, e.db.Pool.QueryRow(e.t.Context(), query).Scan(&dump))
		dumps[table] = dump
	}
	return dumps
}

func deleteAccount(device *testapi.Client) {
	device.Send(http.MethodDelete, "/account", nil).RequireStatus(http.StatusNoContent)
}

func TestDeletionLeavesOnlyTheHashOfTheUserID(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	env.createAccount()
	session := env.verifyChallenge(env.requestChallenge(resetPath, ownerEmail, otherPassword).getCodeProof())
	env.smtp.ReceiveMessage()
	env.client.Post(verifyPath, env.requestChallenge(magicPath, ownerEmail, "").getWrongCodeProof())
	env.postLogin(ownerEmail, ownerPassword)
	device := env.newClient(session.Token)
	device.Push(testapi.NewRecordOfEachType()...)
	require.Equal(t, 2, env.db.CountRows(`river_job WHERE args <> '{}'`))

	deleteAccount(device)

	for _, source := range []string{"users", "sessions", "records", "challenges", `rate_counters WHERE name <> 'auth_requests'`, `river_job WHERE args <> '{}'`} {
		assert.Zero(t, env.db.CountRows(source), source)
	}
	for table, dump := range env.dumpTables() {
		assert.NotContains(t, dump, ownerEmail, table)
		assert.NotContains(t, dump, session.UserID.String(), table)
	}
	assert.Equal(t, 1, env.db.CountRows(`deleted_users WHERE id_hash = sha256(uuid_send($1))`, session.UserID))
}

func TestDeletionIsLoggedBeforeItsCommit(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	device := env.seedDevice(ownerEmail)
	// The deferred trigger ends the connection during the commit.
	env.db.Exec(`
		CREATE FUNCTION terminate_connection() RETURNS trigger LANGUAGE plpgsql
			AS 'BEGIN PERFORM pg_terminate_backend(pg_backend_pid()); PERFORM pg_sleep(10); RETURN NULL; END';
		CREATE CONSTRAINT TRIGGER interrupt_commit AFTER DELETE ON users INITIALLY DEFERRED
			FOR EACH ROW EXECUTE FUNCTION terminate_connection()`)

	device.Send(http.MethodDelete, "/account", nil).RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)

	assert.Contains(t, env.logs.String(), `"msg":"account deleted"`)
}

func TestDeletionKeepsTheDataOfOtherUsers(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	otherUser, workout := env.seedDevice(otherEmail), testapi.NewWorkout()
	otherUser.Push(workout)
	magic := env.requestChallenge(magicPath, otherEmail, "")

	deleteAccount(env.seedDevice(ownerEmail))

	assert.Equal(t, []testapi.Record{workout}, otherUser.PullAll())
	assert.Equal(t, 1, env.db.CountRows(`river_job WHERE kind = 'challenge_mail'`))
	env.client.Post(verifyPath, magic.getCodeProof()).RequireStatus(http.StatusOK)
}

func TestOldCredentialsFailAfterDeletion(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)

	deleteAccount(env.newClient(env.createAccount().Token))

	env.postLogin(ownerEmail, ownerPassword).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestSignupAfterDeletionCreatesAnEmptyAccount(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	first := env.createAccount()
	oldDevice := env.newClient(first.Token)
	oldDevice.Push(testapi.NewWorkout())
	deleteAccount(oldDevice)

	second := env.createAccount()

	assert.NotEqual(t, first.UserID, second.UserID)
	assert.Empty(t, env.newClient(second.Token).PullAll())
	oldDevice.Send(http.MethodDelete, "/account", nil).RequireError(http.StatusUnauthorized, api.ErrorCodeAccountDeleted)
}

func TestScenario15OtherDevicesLearnOfTheDeletion(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	session, tablet := env.createAccount(), env.seedDevice(ownerEmail)
	expiredToken, err := auth.NewTokens(testapi.TokenSecret).Sign(auth.Identity{UserID: session.UserID, SessionID: uuid.New()}, time.Now().AddDate(-2, 0, 0))
	require.NoError(t, err)
	expiredDevice := env.newClient(expiredToken)
	expiredDevice.Get(pullPath).RequireError(http.StatusUnauthorized, api.ErrorCodeSessionExpired)

	deleteAccount(env.newClient(session.Token))

	for _, device := range []*testapi.Client{tablet, expiredDevice} {
		device.Get(pullPath).RequireError(http.StatusUnauthorized, api.ErrorCodeAccountDeleted)
		device.Get("/sync/live").RequireError(http.StatusUnauthorized, api.ErrorCodeAccountDeleted)
		device.Post("/sync", object{"records": []object{}}).RequireError(http.StatusUnauthorized, api.ErrorCodeAccountDeleted)
	}
}

func TestMissingUserRowIsNotReportedAsDeletion(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	device := env.seedDevice(ownerEmail)

	env.db.Exec(`DELETE FROM users`)

	device.Get(pullPath).RequireError(http.StatusUnauthorized, api.ErrorCodeSessionExpired)
}

func TestPushesConcurrentWithDeletionLeaveNoRecord(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	phone, tablet := env.seedDevice(ownerEmail), env.seedDevice(ownerEmail)

	statuses := sendConcurrently(20, func(index int) testapi.Response {
		if index == 10 {
			return phone.Send(http.MethodDelete, "/account", nil)
		}
		return tablet.Post("/sync", object{"records": []testapi.Record{testapi.NewWorkout()}})
	})

	assert.Equal(t, 1, statuses[http.StatusNoContent])
	assert.Zero(t, env.db.CountRows(`records`))
}
