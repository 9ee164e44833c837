package server_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brando/server/internal/api"
	"brando/server/internal/testapi"
)

func TestEverySecuredOperationRequiresAnActiveSession(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	spec, err := api.GetSpec()
	require.NoError(t, err)
	revokedDevice := env.seedDevice(ownerEmail)
	env.db.Exec(`DELETE FROM sessions`)
	body := object{"records": []object{}, "allDevices": true}

	securedCount := 0
	for path, item := range spec.Paths.Map() {
		for method, operation := range item.Operations() {
			if operation.Security == nil {
				continue
			}
			securedCount++
			for _, client := range []*testapi.Client{env.client, env.newClient("not-a-token"), revokedDevice} {
				client.Send(method, path+"?since=0", body).RequireError(http.StatusUnauthorized, api.ErrorCodeSessionExpired)
			}
		}
	}
	assert.Equal(t, 5, securedCount)
}

func TestLogoutRevokesOnlyItsSession(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	phone, tablet := env.seedDevice(ownerEmail), env.seedDevice(ownerEmail)

	phone.Post("/auth/logout", object{"allDevices": false}).RequireStatus(http.StatusNoContent)

	phone.Get(pullPath).RequireError(http.StatusUnauthorized, api.ErrorCodeSessionExpired)
	tablet.Get(pullPath).RequireStatus(http.StatusOK)
}

func TestLogoutOfAllDevicesRevokesOnlyTheUsersSessions(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	phone, tablet, otherUser := env.seedDevice(ownerEmail), env.seedDevice(ownerEmail), env.seedDevice(otherEmail)

	phone.Post("/auth/logout", object{"allDevices": true}).RequireStatus(http.StatusNoContent)

	tablet.Get(pullPath).RequireError(http.StatusUnauthorized, api.ErrorCodeSessionExpired)
	otherUser.Get(pullPath).RequireStatus(http.StatusOK)
}

func TestTwentyFirstSessionEvictsTheOldest(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	devices := make([]*testapi.Client, 21)
	for i := range devices {
		devices[i] = env.seedDevice(ownerEmail)
	}

	devices[0].Get(pullPath).RequireError(http.StatusUnauthorized, api.ErrorCodeSessionExpired)
	devices[1].Get(pullPath).RequireStatus(http.StatusOK)
}

func TestPullSlidesTheIdleExpiryAtMostDaily(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	device := env.seedDevice(ownerEmail)
	const renewedSessions = `sessions WHERE expires_at > now() + interval '2159 hours'`

	env.db.Exec(`UPDATE sessions SET expires_at = expires_at - interval '23 hours'`)
	device.PullAll()
	assert.Zero(t, env.db.CountRows(renewedSessions))

	env.db.Exec(`UPDATE sessions SET expires_at = expires_at - interval '2 hours'`)
	device.PullAll()
	assert.Equal(t, 1, env.db.CountRows(renewedSessions))
}

func TestRenewalStopsAtTheAbsoluteLifetime(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	device := env.seedDevice(ownerEmail)
	env.db.Exec(`UPDATE sessions SET created_at = now() - interval '360 days', expires_at = now() + interval '1 day'`)

	device.PullAll()

	assert.Equal(t, 1, env.db.CountRows(`sessions WHERE expires_at = created_at + interval '8760 hours'`))
}

func TestScenario13ExpiredSessionStoresNothingUntilTheUserReturns(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	device := env.newClient(env.createAccount().Token)
	workout := testapi.NewWorkout()
	env.db.Exec(`UPDATE sessions SET expires_at = now()`)

	device.Post("/sync", object{"records": []testapi.Record{workout}}).RequireError(http.StatusUnauthorized, api.ErrorCodeSessionExpired)
	device = env.logInOwner()

	assert.Empty(t, device.PullAll())
	assert.Empty(t, device.Push(workout))
	assert.Equal(t, []testapi.Record{workout}, device.PullAll())
}

func TestSessionsSurviveASecretRotation(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	device := env.seedDevice(ownerEmail)
	env.config.TokenSecret, env.config.PreviousTokenSecrets = "the-token-secret-after-the-rotation", []string{testapi.TokenSecret}

	device.BaseURL, _ = env.startReplica()

	device.Get(pullPath).RequireStatus(http.StatusOK)
}
