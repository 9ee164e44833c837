package server_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"brando/server/internal/api"
	"brando/server/internal/testapi"
)

func TestMailIsLimitedToOnePerMinute(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)

	statuses := sendConcurrently(6, func(index int) testapi.Response {
		return env.postChallenge([]string{signupPath, resetPath, magicPath}[index%3], ownerEmail, ownerPassword)
	})

	assert.Equal(t, map[int]int{http.StatusAccepted: 1, http.StatusTooManyRequests: 5}, statuses)
	requireRateLimited(t, env.postChallenge(signupPath, ownerEmail, ownerPassword), time.Minute)
	env.postChallenge(magicPath, otherEmail, "").RequireStatus(http.StatusAccepted)
}

func TestMailIsLimitedToFivePerHour(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	for range 5 {
		env.requestChallenge(magicPath, ownerEmail, "")
	}

	assert.Greater(t, requireRateLimited(t, env.postChallenge(magicPath, ownerEmail, ""), time.Hour), time.Minute)
}

func TestTenWrongCodesBlockCodesButNotLinks(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	for range 2 {
		magic := env.requestChallenge(magicPath, ownerEmail, "")
		for range 5 {
			env.client.Post(verifyPath, magic.getWrongCodeProof()).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidChallenge)
		}
	}
	magic := env.requestChallenge(magicPath, ownerEmail, "")

	requireRateLimited(t, env.client.Post(verifyPath, magic.getCodeProof()), 24*time.Hour)
	env.client.Post(verifyPath, object{"token": magic.Token}).RequireStatus(http.StatusOK)
}

func TestTenWrongPasswordsBlockPasswordsButNotLinks(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	env.createAccount()

	statuses := sendConcurrently(15, func(int) testapi.Response { return env.postLogin(ownerEmail, otherPassword) })

	assert.Equal(t, map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 5}, statuses)
	requireRateLimited(t, env.postLogin(ownerEmail, ownerPassword), 15*time.Minute)
	env.verifyChallenge(object{"token": env.requestChallenge(magicPath, ownerEmail, "").Token})
	env.expireRateLimit("wrong_passwords")
	env.postLogin(ownerEmail, ownerPassword).RequireStatus(http.StatusOK)
}

func TestPasswordResetEndsTheWrongPasswordLimit(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	env.createAccount()
	sendConcurrently(10, func(int) testapi.Response { return env.postLogin(ownerEmail, otherPassword) })

	env.verifyChallenge(env.requestChallenge(resetPath, ownerEmail, otherPassword).getCodeProof())

	env.postLogin(ownerEmail, otherPassword).RequireStatus(http.StatusOK)
}

func TestCorrectPasswordsAreNotLimited(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	env.createAccount()

	for range 12 {
		env.postLogin(ownerEmail, ownerPassword).RequireStatus(http.StatusOK)
	}
}

func (e *environment) postForwardedFor(clientIP string) testapi.Response {
	client := e.newClient("")
	client.Header.Set("X-Forwarded-For", clientIP)
	return client.Post(verifyPath, object{"token": "unknown"})
}

func TestIPLimitIgnoresForwardedForByDefault(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)

	statuses := sendConcurrently(61, func(index int) testapi.Response { return env.postForwardedFor(fmt.Sprintf("192.0.2.%d", index)) })

	assert.Equal(t, map[int]int{http.StatusBadRequest: 60, http.StatusTooManyRequests: 1}, statuses)
}

func TestIPLimitCountsTheNetworkThatATrustedProxyReports(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	env.config.TrustedProxies = []string{"127.0.0.1/32"}
	env.startReplica()

	sendConcurrently(60, func(index int) testapi.Response {
		return env.postForwardedFor(fmt.Sprintf("192.0.2.%d, 2001:db8::%d", index, index))
	})

	requireRateLimited(t, env.postForwardedFor("2001:db8::ffff"), time.Minute)
	env.postForwardedFor("2001:db8:0:1::1").RequireStatus(http.StatusBadRequest)
}

func TestSyncIsLimitedPerSession(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	phone, tablet := env.seedDevice(ownerEmail), env.seedDevice(ownerEmail)
	for range 120 {
		phone.Get(pullPath).RequireStatus(http.StatusOK)
	}

	// The sliding window frees a few requests when the test crosses a minute boundary.
	response := phone.Get(pullPath)
	for attempt := 0; attempt < 120 && response.Status == http.StatusOK; attempt++ {
		response = phone.Get(pullPath)
	}

	requireRateLimited(t, response, time.Minute)
	tablet.Get(pullPath).RequireStatus(http.StatusOK)
	deleteAccount(phone)
}
