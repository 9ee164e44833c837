package server_test

import (
	"bufio"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brando/server/internal/api"
)

func TestEveryOperationOfTheSpecificationIsRouted(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	spec, err := api.GetSpec()
	require.NoError(t, err)

	for path, item := range spec.Paths.Map() {
		for method := range item.Operations() {
			status := env.client.Send(method, path, nil).Status
			assert.Contains(t, []int{http.StatusOK, http.StatusBadRequest, http.StatusUnauthorized}, status, "%s %s", method, path)
		}
	}
}

func TestUnknownRouteGetsAnErrorCode(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)

	env.client.Get("/users/"+ownerEmail).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	for _, path := range []string{"/assets/missing.css", "/assets/.", "/assets/..", "/assets/index.html", "/assets/%00"} {
		env.client.Get(path).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestUnsupportedMethodGetsTheAllowedMethods(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)

	for path, expectedMethods := range map[string][]string{loginPath: {"POST"}, "/account": {"DELETE"}, pullPath: {"GET", "HEAD", "POST"}} {
		response := env.client.Send(http.MethodPut, path, nil)

		response.RequireError(http.StatusMethodNotAllowed, api.ErrorCodeMethodNotAllowed)
		assert.Equal(t, expectedMethods, response.Header.Values("Allow"), path)
	}
}

// Uptime monitors and the link scanners of mail services send HEAD.
func TestHealthChecksAndLinkPageAnswerHEAD(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)

	for _, path := range []string{"/healthz", "/readyz", "/sign-in"} {
		env.client.Send(http.MethodHead, path, nil).RequireStatus(http.StatusOK)
	}
}

func TestMalformedBodiesAreInvalidRequests(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	device := env.seedDevice(ownerEmail)
	bodies := []string{``, `{`, `null`, `[]`, `"text"`, `{"email":1,"token":1,"records":{},"allDevices":1}`, strings.Repeat("[", 4000)}

	for _, path := range []string{signupPath, resetPath, magicPath, verifyPath, loginPath, "/auth/logout", "/sync"} {
		for _, body := range bodies {
			device.Post(path, strings.NewReader(body)).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		}
	}
}

func TestMissingOrUnknownValuesAreInvalidRequests(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	device := env.seedDevice(ownerEmail)

	device.Post(magicPath, object{"email": ownerEmail, "locale": "pt-BR"}).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	device.Post(loginPath, object{"email": ownerEmail}).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	device.Post("/sync", object{}).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	for _, query := range []string{"", "?since=", "?since=-1", "?since=1.5", "?since=now", "?since=99999999999999999999"} {
		device.Get("/sync"+query).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

// The validator matches keys exactly, whereas encoding/json ignores their case.
func TestKeyInAnotherCaseCannotReplaceAValidatedValue(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)

	response := env.client.Post(magicPath, strings.NewReader(`{"email":"`+ownerEmail+`","locale":"en","LOCALE":"\u0000"}`))

	response.RequireStatus(http.StatusAccepted)
	assert.Equal(t, 1, env.db.CountRows(`challenges WHERE locale = 'en'`))
}

func TestInvalidAddressAndPasswordHaveTheirOwnCodes(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)

	for _, path := range []string{signupPath, resetPath, magicPath, loginPath} {
		env.postChallenge(path, "owner\x00@example.com", ownerPassword).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidEmail)
	}
	for _, path := range []string{signupPath, resetPath} {
		env.postChallenge(path, ownerEmail, "short").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidPassword)
	}
}

func TestOversizedBodiesGetStatus413(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	device := env.seedDevice(ownerEmail)

	for path, maxBytes := range map[string]int{loginPath: 4 << 10, "/sync": 1 << 20} {
		body := `{"padding":"` + strings.Repeat("x", maxBytes) + `"}`
		withLength, chunked := strings.NewReader(body), io.MultiReader(strings.NewReader(body))
		device.Post(path, withLength).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
		device.Post(path, chunked).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
	}
}

// A phone's HTTP client sends its whole body before it reads, and the app halves a batch only on status 413.
func TestClientThatFinishesAnOversizedPushReceivesStatus413(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	device := env.seedDevice(ownerEmail)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, device.BaseURL+"/sync", strings.NewReader(strings.Repeat(" ", 100*(64<<10))))
	require.NoError(t, err)
	request.Header = device.Header
	conn, err := new(net.Dialer).DialContext(t.Context(), "tcp", request.Host)
	require.NoError(t, err)
	defer conn.Close()

	require.NoError(t, request.Write(conn))

	response, err := http.ReadResponse(bufio.NewReader(conn), request)
	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusRequestEntityTooLarge, response.StatusCode)
}

func TestPushOfMoreThanOneHundredRecordsGetsStatus413(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)

	response := env.seedDevice(ownerEmail).Post("/sync", object{"records": createWorkouts(101)})

	response.RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}

func (e *environment) getAllowedOrigin(origin string) string {
	client := e.newClient("")
	client.Header.Set("Origin", origin)
	client.Header.Set("Access-Control-Request-Method", http.MethodPost)
	client.Header.Set("Access-Control-Request-Headers", "authorization,content-type")
	return client.Send(http.MethodOptions, "/sync", nil).Header.Get("Access-Control-Allow-Origin")
}

func TestCORSAllowsNoOriginByDefault(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)

	assert.Empty(t, env.getAllowedOrigin("https://app.example"))
}

func TestCORSAllowsOnlyTheConfiguredOrigins(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	env.config.CORSOrigins = []string{"https://app.example"}
	env.startReplica()

	assert.Equal(t, "https://app.example", env.getAllowedOrigin("https://app.example"))
	assert.Empty(t, env.getAllowedOrigin("https://other.example"))
}
