package server_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"brando/server/internal/api"
	"brando/server/internal/testapi"
)

func TestStreamSignalsAPushOfAnotherDevice(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	stream := env.seedDevice(ownerEmail).OpenStream()

	env.seedDevice(ownerEmail).Push(testapi.NewWorkout())

	assert.Equal(t, testapi.ChangedMessage, stream.ReadMessage())
}

func TestStreamIgnoresOtherUsersAndEndsOnShutdown(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	_, stop := env.startReplica()
	ownerStream, otherUser := env.seedDevice(ownerEmail).OpenStream(), env.seedDevice(otherEmail)
	otherStream := otherUser.OpenStream()

	otherUser.Push(testapi.NewWorkout())
	otherStream.WaitForChange()
	stop()

	assert.Empty(t, ownerStream.WaitForEnd())
}

func TestStreamSignalsAccountDeletion(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	stream := env.seedDevice(ownerEmail).OpenStream()

	deleteAccount(env.seedDevice(ownerEmail))

	assert.Equal(t, testapi.ChangedMessage, stream.ReadMessage())
}

func TestStreamOutlastsTheServerTimeouts(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	env.config.TransferTimeout, env.config.HeartbeatInterval = time.Second, 500*time.Millisecond
	env.startReplica()

	stream := env.seedDevice(ownerEmail).OpenStream()

	for range 5 {
		assert.Equal(t, testapi.HeartbeatMessage, stream.ReadMessage())
	}
}

func TestStreamEndsWhenItsSessionEnds(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	env.config.HeartbeatInterval = 50 * time.Millisecond
	env.startReplica()
	stream := env.seedDevice(ownerEmail).OpenStream()

	env.db.Exec(`DELETE FROM sessions`)

	assert.NotContains(t, stream.WaitForEnd(), testapi.ChangedMessage)
}

func TestTwoReplicasShareChallengesSessionsAndChanges(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	secondURL, _ := env.startReplica()
	signup := env.requestChallenge(signupPath, ownerEmail, ownerPassword)
	var session api.SessionResponse
	testapi.NewClient(t, secondURL, "").Post(verifyPath, signup.getCodeProof()).Decode(http.StatusOK, &session)
	phone, tablet := env.newClient(session.Token), testapi.NewClient(t, secondURL, session.Token)
	stream, workout := tablet.OpenStream(), testapi.NewWorkout()

	phone.Push(workout)

	stream.WaitForChange()
	assert.Equal(t, []testapi.Record{workout}, tablet.PullAll())
	assert.Zero(t, env.smtp.CountUnread())
}

func TestTwoReplicasShareRateLimits(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	secondURL, _ := env.startReplica()
	env.requestChallenge(magicPath, ownerEmail, "")

	response := testapi.NewClient(t, secondURL, "").Post(magicPath, object{"email": ownerEmail, "locale": "en"})

	requireRateLimited(t, response, time.Minute)
}

func TestScenario25StreamIsSignaledAfterTheListenerReconnects(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	phone, tablet := env.seedDevice(ownerEmail), env.seedDevice(ownerEmail)
	tablet.BaseURL, _ = env.startReplica()
	stream, workout := tablet.OpenStream(), testapi.NewWorkout()

	env.db.TerminateBackends("LISTEN record_changes")
	phone.Push(workout)

	stream.WaitForChange()
	assert.Equal(t, []testapi.Record{workout}, tablet.PullAll())
}

func TestStreamSignalsAPasswordReset(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	stream := env.seedDevice(ownerEmail).OpenStream()

	env.verifyChallenge(env.requestChallenge(resetPath, ownerEmail, otherPassword).getCodeProof())

	assert.Equal(t, testapi.ChangedMessage, stream.ReadMessage())
}
