package server_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"brando/server/internal/api"
)

func TestWrongPasswordAndUnknownAddressGetTheSameResponse(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	env.createAccount()

	env.postLogin(ownerEmail, otherPassword).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	env.postLogin(otherEmail, otherPassword).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestLoginDoesNotTruncateALongPassword(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	password := strings.Repeat("a", 72)
	env.verifyChallenge(env.requestChallenge(signupPath, ownerEmail, password).getCodeProof())

	env.postLogin(ownerEmail, password+"b").RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	env.postLogin(ownerEmail, password).RequireStatus(http.StatusOK)
}

func TestScenario23LoginAfterSignupIsUnverifiedForKnownAndUnknownAddresses(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	env.createAccount()

	for _, email := range []string{ownerEmail, otherEmail} {
		env.requestChallenge(signupPath, email, otherPassword)
		assert.Len(t, env.requireUnverified(email, otherPassword), 22)
	}
}

func TestAccountPasswordTakesPrecedenceOverAPendingSignup(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	env.createAccount()
	env.requestChallenge(signupPath, ownerEmail, ownerPassword)

	env.postLogin(ownerEmail, ownerPassword).RequireStatus(http.StatusOK)
}

func TestLoginComparesOnlyTheNewestSignup(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	env.requestChallenge(signupPath, ownerEmail, ownerPassword)
	env.requestChallenge(signupPath, ownerEmail, otherPassword)

	env.postLogin(ownerEmail, ownerPassword).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestUnverifiedLoginMailsANewChallengeThatInheritsThePassword(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	env.requestChallenge(signupPath, ownerEmail, ownerPassword)
	env.db.Exec(`UPDATE challenges SET expires_at = now()`)
	env.expireRateLimit("mail_per_minute")

	requestID := env.requireUnverified(ownerEmail, ownerPassword)
	env.verifyChallenge(object{"code": env.smtp.ReceiveMessage().Code, "requestId": requestID})

	env.postLogin(ownerEmail, ownerPassword).RequireStatus(http.StatusOK)
}

func TestUnverifiedLoginAtTheMailLimitReturnsTheExistingChallenge(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	signup := env.requestChallenge(signupPath, ownerEmail, ownerPassword)

	assert.Equal(t, signup.requestID, env.requireUnverified(ownerEmail, ownerPassword))
	assert.Equal(t, 1, env.db.CountRows(`challenges`))
}
