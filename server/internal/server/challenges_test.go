package server_test

import (
	"encoding/hex"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"brando/server/internal/api"
	"brando/server/internal/testapi"
)

func TestSignupCodeCreatesAnAccountWithThePassword(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)

	session := env.createAccount()

	assert.Equal(t, ownerEmail, session.Email)
	assert.False(t, session.PasswordDiscarded)
	assert.Empty(t, env.newClient(session.Token).PullAll())
	env.postLogin(ownerEmail, ownerPassword).RequireStatus(http.StatusOK)
	assert.Zero(t, env.db.CountRows(`river_job WHERE kind = 'password_notice'`))
}

func TestAddressesAndCodesAreAcceptedAsTyped(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	signup := env.requestChallenge(signupPath, "  Owner@Example.COM ", ownerPassword)

	session := env.verifyChallenge(object{"code": " " + signup.Code[:3] + " " + signup.Code[3:] + "\n", "requestId": signup.requestID})

	assert.Equal(t, ownerEmail, signup.To)
	assert.Equal(t, ownerEmail, session.Email)
	env.postLogin("OWNER@example.com\t", ownerPassword).RequireStatus(http.StatusOK)
}

func TestMagicLinkCreatesAnAccountWithoutPassword(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)

	session := env.verifyChallenge(object{"token": env.requestChallenge(magicPath, ownerEmail, "").Token})

	assert.False(t, session.PasswordDiscarded)
	assert.Equal(t, 1, env.db.CountRows(`users WHERE id = $1 AND password_hash IS NULL`, session.UserID))
}

func TestMagicLinkKeepsTheExistingPasswordAndSessions(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	first := env.createAccount()

	second := env.verifyChallenge(env.requestChallenge(magicPath, ownerEmail, "").getCodeProof())

	assert.Equal(t, first.UserID, second.UserID)
	env.newClient(first.Token).Get(pullPath).RequireStatus(http.StatusOK)
	env.postLogin(ownerEmail, ownerPassword).RequireStatus(http.StatusOK)
}

func TestSignupLinkWithItsRequestIDActivatesThePassword(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	signup := env.requestChallenge(signupPath, ownerEmail, ownerPassword)

	session := env.verifyChallenge(object{"token": signup.Token, "requestId": signup.requestID})

	assert.False(t, session.PasswordDiscarded)
	env.postLogin(ownerEmail, ownerPassword).RequireStatus(http.StatusOK)
}

func TestCodeRequiresItsOwnRequestID(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	first := env.requestChallenge(magicPath, ownerEmail, "")
	second := env.requestChallenge(magicPath, otherEmail, "")

	for _, proof := range []object{{}, {"code": first.Code}, {"requestId": first.requestID}, {"code": first.Code, "requestId": second.requestID}} {
		env.client.Post(verifyPath, proof).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidChallenge)
	}
}

func TestVerificationConsumesEveryChallengeOfTheAddress(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	first := env.requestChallenge(magicPath, ownerEmail, "")
	second := env.requestChallenge(resetPath, ownerEmail, ownerPassword)

	env.verifyChallenge(first.getCodeProof())

	for _, proof := range []object{first.getCodeProof(), {"token": first.Token}, second.getCodeProof(), {"token": second.Token}} {
		env.client.Post(verifyPath, proof).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidChallenge)
	}
}

func TestSecretsAreNeitherStoredNorLogged(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	signup := env.requestChallenge(signupPath, ownerEmail, ownerPassword)
	dump := strings.Join(slices.Collect(maps.Values(env.dumpTables())), "\n")
	session := env.verifyChallenge(signup.getCodeProof())
	env.newClient(session.Token).Push(testapi.NewWorkout().WithField("note", "a private note"))

	for _, secret := range []string{ownerPassword, signup.Token, signup.requestID} {
		assert.NotContains(t, dump, secret)
		assert.NotContains(t, dump, hex.EncodeToString([]byte(secret)))
	}
	for _, secret := range []string{ownerPassword, signup.Token, signup.requestID, session.Token, "a private note"} {
		assert.NotContains(t, env.logs.String(), secret)
	}
	assert.NotContains(t, env.dumpTables()["river_job"], ownerEmail)
}

func TestScenario20LinkDiscardsThePasswordOfAStrangersSignup(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	strangerSignup := env.requestChallenge(signupPath, ownerEmail, otherPassword)
	ownerSignup := env.requestChallenge(signupPath, ownerEmail, ownerPassword)

	session := env.verifyChallenge(object{"token": strangerSignup.Token, "requestId": ownerSignup.requestID})

	assert.True(t, session.PasswordDiscarded)
	env.postLogin(ownerEmail, otherPassword).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestScenario20MagicLinkDiscardsThePasswordOfAStrangersSignup(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	env.requestChallenge(signupPath, ownerEmail, otherPassword)

	env.verifyChallenge(object{"token": env.requestChallenge(magicPath, ownerEmail, "").Token})

	env.postLogin(ownerEmail, otherPassword).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestScenario20ResetLinkWithoutRequestIDKeepsTheOldPassword(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	env.createAccount()

	session := env.verifyChallenge(object{"token": env.requestChallenge(resetPath, ownerEmail, otherPassword).Token})

	assert.True(t, session.PasswordDiscarded)
	env.postLogin(ownerEmail, otherPassword).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	env.postLogin(ownerEmail, ownerPassword).RequireStatus(http.StatusOK)
}

func TestScenario21PrefetchedLinkYieldsExactlyOneSession(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	magic := env.requestChallenge(magicPath, ownerEmail, "")
	env.client.Get("/sign-in?token=" + magic.Token).RequireStatus(http.StatusOK)

	statuses := sendConcurrently(8, func(int) testapi.Response { return env.client.Post(verifyPath, object{"token": magic.Token}) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 7}, statuses)
	assert.Equal(t, 1, env.db.CountRows(`sessions`))
}

func TestCorrectCodeSucceedsAfterFourWrongCodes(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	magic := env.requestChallenge(magicPath, ownerEmail, "")
	for range 4 {
		env.client.Post(verifyPath, magic.getWrongCodeProof()).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidChallenge)
	}

	env.client.Post(verifyPath, magic.getCodeProof()).RequireStatus(http.StatusOK)
}

func TestScenario22CorrectCodeFailsAfterFiveWrongCodes(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	magic := env.requestChallenge(magicPath, ownerEmail, "")

	sendConcurrently(8, func(int) testapi.Response { return env.client.Post(verifyPath, magic.getWrongCodeProof()) })

	assert.Equal(t, 1, env.db.CountRows(`challenges WHERE wrong_code_count = 5`))
	env.client.Post(verifyPath, magic.getCodeProof()).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidChallenge)
}

func TestScenario22CodeAndLinkFailAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	magic := env.requestChallenge(magicPath, ownerEmail, "")

	env.db.Exec(`UPDATE challenges SET expires_at = expires_at - interval '15 minutes'`)

	env.client.Post(verifyPath, magic.getCodeProof()).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidChallenge)
	env.client.Post(verifyPath, object{"token": magic.Token}).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidChallenge)
}

func TestScenario24PasswordResetRevokesOtherSessionsAndKeepsRecords(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	oldDevice := env.newClient(env.createAccount().Token)
	workout := testapi.NewWorkout()
	oldDevice.Push(workout)

	session := env.verifyChallenge(env.requestChallenge(resetPath, ownerEmail, otherPassword).getCodeProof())

	oldDevice.Get(pullPath).RequireError(http.StatusUnauthorized, api.ErrorCodeSessionExpired)
	assert.Equal(t, []testapi.Record{workout}, env.newClient(session.Token).PullAll())
	assert.Equal(t, "Your Brando password was changed", env.smtp.ReceiveMessage().Subject)
	env.postLogin(ownerEmail, ownerPassword).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	env.postLogin(ownerEmail, otherPassword).RequireStatus(http.StatusOK)
}

func TestSignupOfAnExistingAddressActsAsAReset(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	first := env.createAccount()

	signup := env.requestChallenge(signupPath, ownerEmail, otherPassword)
	second := env.verifyChallenge(signup.getCodeProof())

	assert.Equal(t, "You already have a Brando account", signup.Subject)
	assert.Equal(t, first.UserID, second.UserID)
	env.postLogin(ownerEmail, otherPassword).RequireStatus(http.StatusOK)
}

func TestMailUsesTheLocaleOfTheRequest(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)

	env.client.Post(magicPath, object{"email": ownerEmail, "locale": "pt-PT"}).RequireStatus(http.StatusAccepted)

	assert.Equal(t, "Inicie sessão na aplicação Brando", env.smtp.ReceiveMessage().Subject)
}
