package server_test

import (
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"brando/server/internal/api"
	"brando/server/internal/testapi"
	"brando/server/internal/testsmtp"
)

const (
	signupPath = "/auth/signup"
	resetPath  = "/auth/password/reset"
	magicPath  = "/auth/magic/request"
	verifyPath = "/auth/magic/verify"
	loginPath  = "/auth/login"
	pullPath   = "/sync?since=0"
)

// challenge is a mail together with the requestId that its requester holds.
type challenge struct {
	testsmtp.Message
	requestID string
}

func (c challenge) getCodeProof() object {
	return object{"code": c.Code, "requestId": c.requestID}
}

func (c challenge) getWrongCodeProof() object {
	if c.Code == "000000" {
		return object{"code": "000001", "requestId": c.requestID}
	}
	return object{"code": "000000", "requestId": c.requestID}
}

func (e *environment) postChallenge(path, email, password string) testapi.Response {
	e.t.Helper()
	return e.client.Post(path, object{"email": email, "password": password, "locale": "en"})
}

// requestChallenge ends the one-minute mail limit first, and waits for the mail.
func (e *environment) requestChallenge(path, email, password string) challenge {
	e.t.Helper()
	e.expireRateLimit("mail_per_minute")
	var body api.ChallengeResponse
	e.postChallenge(path, email, password).Decode(http.StatusAccepted, &body)
	return challenge{Message: e.smtp.ReceiveMessage(), requestID: body.RequestID}
}

func (e *environment) verifyChallenge(proof object) api.SessionResponse {
	e.t.Helper()
	var session api.SessionResponse
	e.client.Post(verifyPath, proof).Decode(http.StatusOK, &session)
	return session
}

// createAccount signs up with ownerEmail and ownerPassword.
func (e *environment) createAccount() api.SessionResponse {
	e.t.Helper()
	return e.verifyChallenge(e.requestChallenge(signupPath, ownerEmail, ownerPassword).getCodeProof())
}

func (e *environment) postLogin(email, password string) testapi.Response {
	e.t.Helper()
	return e.client.Post(loginPath, object{"email": email, "password": password})
}

// logInOwner returns a client with a new session for ownerEmail and ownerPassword.
func (e *environment) logInOwner() *testapi.Client {
	e.t.Helper()
	var session api.SessionResponse
	e.postLogin(ownerEmail, ownerPassword).Decode(http.StatusOK, &session)
	return e.newClient(session.Token)
}

// requireUnverified returns the requestId of a 403 login response.
func (e *environment) requireUnverified(email, password string) string {
	e.t.Helper()
	var body api.APIError
	e.postLogin(email, password).Decode(http.StatusForbidden, &body)
	require.Equal(e.t, api.ErrorCodeEmailUnverified, body.Code)
	return body.RequestID
}

func (e *environment) expireRateLimit(name string) {
	e.t.Helper()
	e.db.Exec(`UPDATE rate_counters SET expires_at = now() WHERE name = $1`, name)
}

// requireRateLimited requires a Retry-After of at most window, and returns it.
func requireRateLimited(t *testing.T, response testapi.Response, window time.Duration) time.Duration {
	t.Helper()
	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	seconds, err := strconv.Atoi(response.Header.Get("Retry-After"))
	require.NoError(t, err)
	retryAfter := time.Duration(seconds) * time.Second
	require.Positive(t, retryAfter)
	require.LessOrEqual(t, retryAfter, window)
	return retryAfter
}
