package server_test

import (
	"cmp"
	"net"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brando/server/internal/api"
	"brando/server/internal/testapi"
	"brando/server/internal/testproxy"
	"brando/server/internal/testsmtp"
)

// proxyDatabase makes later replicas connect through the returned proxy.
func (e *environment) proxyDatabase() *testproxy.Proxy {
	e.t.Helper()
	databaseURL, err := url.Parse(e.db.URL)
	require.NoError(e.t, err)
	proxy := testproxy.Start(e.t, net.JoinHostPort(databaseURL.Hostname(), cmp.Or(databaseURL.Port(), "5432")))
	databaseURL.Host = proxy.Address.String()
	e.config.DatabaseURL = databaseURL.String()
	return proxy
}

// proxySMTP makes later replicas connect through the returned proxy.
func (e *environment) proxySMTP() *testproxy.Proxy {
	proxy := testproxy.Start(e.t, e.smtp.Address.String())
	e.config.Mail.Port = proxy.Address.Port
	return proxy
}

func (e *environment) waitForMailJob(condition string) {
	e.t.Helper()
	e.waitUntil("a mail job has "+condition, func() bool {
		return e.db.CountRows(`river_job WHERE kind = 'challenge_mail' AND `+condition) > 0
	})
}

func TestDatabaseOutageGetsStatus503AndKeepsLiveness(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	proxy := env.proxyDatabase()
	env.startReplica()
	device := env.seedDevice(ownerEmail)

	proxy.StartOutage()
	defer proxy.EndOutage()

	device.Get("/healthz").RequireStatus(http.StatusOK)
	for _, response := range []testapi.Response{
		device.Get("/readyz"),
		device.Get(pullPath),
		device.Post("/sync", object{"records": createWorkouts(1)}),
		device.Send(http.MethodDelete, "/account", nil),
		env.postLogin(ownerEmail, ownerPassword),
	} {
		response.RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	}
}

func TestSyncStreamsAndMailRecoverFromADatabaseRestart(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	proxy := env.proxyDatabase()
	env.startReplica()
	device, workout := env.seedDevice(ownerEmail), testapi.NewWorkout()
	stream := device.OpenStream()

	env.db.TerminateBackends("%")
	proxy.StartOutage()
	env.waitUntil("a reconnection fails", func() bool { return strings.Contains(env.logs.String(), "connect listener") })
	proxy.EndOutage()

	stream.WaitForChange()
	device.Get("/readyz").RequireStatus(http.StatusOK)
	device.Push(workout)
	stream.WaitForChange()
	assert.Equal(t, []testapi.Record{workout}, device.PullAll())
	env.verifyChallenge(env.requestChallenge(magicPath, ownerEmail, "").getCodeProof())
}

func TestMailIsDeliveredAfterAnSMTPOutage(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	proxy := env.proxySMTP()
	env.startReplica()
	proxy.StartOutage()

	var body api.ChallengeResponse
	env.postChallenge(signupPath, ownerEmail, ownerPassword).Decode(http.StatusAccepted, &body)
	env.waitForMailJob(`cardinality(errors) >= 2`)
	proxy.EndOutage()

	env.verifyChallenge(object{"code": env.smtp.ReceiveMessage().Code, "requestId": body.RequestID})
}

func TestMailOfAnExpiredChallengeIsCanceled(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	env.proxySMTP().StartOutage()
	env.startReplica()
	env.postChallenge(magicPath, ownerEmail, "").RequireStatus(http.StatusAccepted)

	env.db.Exec(`UPDATE challenges SET expires_at = now()`)

	env.waitForMailJob(`state = 'cancelled'`)
}

func TestMailToARefusedRecipientIsCanceledWithoutStoringTheAddress(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)

	env.postChallenge(magicPath, testsmtp.RefusedPrefix+"@example.com", "").RequireStatus(http.StatusAccepted)

	env.waitForMailJob(`state = 'cancelled' AND attempt = 1`)
	assert.NotContains(t, env.dumpTables()["river_job"], "@example.com")
}

// A relay that is not configured for this server refuses every recipient.
func TestRefusedRecipientIsLogged(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)

	env.postChallenge(magicPath, testsmtp.RefusedPrefix+"@example.com", "").RequireStatus(http.StatusAccepted)

	env.waitForMailJob(`state = 'cancelled'`)
	assert.Regexp(t, `"level":"WARN","msg":"job failed".*SMTP status 550`, env.logs.String())
}

// The statements after the restore are those of docs/deployment.md.
func TestScenario18RestoreAcceptsDeviceDataAndReplaysDeletions(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	oldDevice, deletedDevice := env.newClient(env.createAccount().Token), env.seedDevice(otherEmail)
	workouts := createWorkouts(2)
	oldDevice.Push(workouts[0])
	deletedDevice.Push(testapi.NewWorkout())
	env.db.Exec(`CREATE TABLE backup_users AS TABLE users; CREATE TABLE backup_records AS TABLE records`)
	oldDevice.Push(workouts[1])
	deleteAccount(deletedDevice)
	loggedHash := regexp.MustCompile(`"user_id_hash":"(\w+)"`).FindStringSubmatch(env.logs.String())[1]

	env.db.Exec(`DELETE FROM users; DELETE FROM deleted_users; INSERT INTO users TABLE backup_users; INSERT INTO records TABLE backup_records`)
	env.db.Exec(`TRUNCATE sessions, challenges, rate_counters, river_job`)
	env.db.Exec(`INSERT INTO deleted_users VALUES (decode($1, 'hex')) ON CONFLICT DO NOTHING`, loggedHash)
	env.db.Exec(`DELETE FROM users WHERE sha256(uuid_send(id)) IN (SELECT id_hash FROM deleted_users)`)

	oldDevice.Get(pullPath).RequireError(http.StatusUnauthorized, api.ErrorCodeSessionExpired)
	deletedDevice.Get(pullPath).RequireError(http.StatusUnauthorized, api.ErrorCodeAccountDeleted)
	device := env.logInOwner()
	device.Push(workouts...)
	assert.Equal(t, workouts, device.PullAll())
	assert.Equal(t, 2, env.db.CountRows(`records`))
}

func TestMailJobOfAKilledReplicaRunsAgain(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	proxy := env.proxySMTP()
	proxy.StartOutage()
	_, stop := env.startReplica()
	env.postChallenge(magicPath, ownerEmail, "").RequireStatus(http.StatusAccepted)
	stop()
	env.db.Exec(`UPDATE river_job SET state = 'running', attempt = 1, attempted_at = now() - interval '61 seconds' WHERE kind = 'challenge_mail'`)
	proxy.EndOutage()
	env.waitUntil("the stopped replica has disconnected", func() bool { return env.countChangeListeners() == 0 })

	env.startReplica()

	assert.Equal(t, ownerEmail, env.smtp.ReceiveMessage().To)
}
