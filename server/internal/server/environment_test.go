package server_test

import (
	"bytes"
	"context"
	"log/slog"
	"net"
	"net/http"
	netmail "net/mail"
	"net/url"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"brando/server/internal/mail"
	"brando/server/internal/server"
	"brando/server/internal/testapi"
	"brando/server/internal/testdb"
	"brando/server/internal/testsmtp"
)

const (
	ownerEmail    = "owner@example.com"
	otherEmail    = "other@example.com"
	ownerPassword = "first password"
	otherPassword = "second password"

	waitTimeout  = 30 * time.Second
	pollInterval = 20 * time.Millisecond
)

type object = testapi.Object

// environment is a database and an SMTP server, with the replicas that use them.
type environment struct {
	t      *testing.T
	db     *testdb.Database
	smtp   *testsmtp.Server
	config server.Config
	logs   logBuffer
	// client has no token and addresses the first replica.
	client *testapi.Client
}

// newEnvironment starts no replica. When the test ends, it checks that the logs are free of addresses and status 500.
func newEnvironment(t *testing.T) *environment {
	t.Helper()
	env := &environment{t: t, db: testdb.New(t), smtp: testsmtp.Start(t, testsmtp.Options{})}
	env.config = server.Config{
		DatabaseURL:      env.db.URL,
		DatabasePoolSize: 4,
		TokenSecret:      testapi.TokenSecret,
		Mail: mail.Config{
			Host:      "127.0.0.1",
			Port:      env.smtp.Address.Port,
			TLSMode:   mail.TLSModeNone,
			From:      netmail.Address{Address: "no-reply@brando.example"},
			PublicURL: url.URL{Scheme: "https", Host: "brando.example"},
		},
		BcryptCost:        bcrypt.MinCost,
		HeartbeatInterval: time.Hour,
		TransferTimeout:   time.Minute,
	}
	t.Cleanup(func() {
		assert.NotContains(t, env.logs.String(), "@example.com")
		assert.NotContains(t, env.logs.String(), `"status":500`)
	})
	return env
}

// startEnvironment returns an environment with one replica.
func startEnvironment(t *testing.T) *environment {
	t.Helper()
	env := newEnvironment(t)
	env.startReplica()
	return env
}

// startReplica runs a server with the current env.config, and returns once it listens for changes.
func (e *environment) startReplica() (baseURL string, stop func()) {
	e.t.Helper()
	listener, err := new(net.ListenConfig).Listen(e.t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(e.t, err)
	listenerCount := e.countChangeListeners()

	ctx, cancel := context.WithCancel(e.t.Context())
	config, result := e.config, make(chan error, 1)
	go func() {
		result <- server.Run(ctx, config, listener, slog.New(slog.NewJSONHandler(&e.logs, nil)))
		_ = listener.Close()
	}()
	stop = sync.OnceFunc(func() {
		cancel()
		assert.NoError(e.t, <-result)
	})
	e.t.Cleanup(stop)

	baseURL = "http://" + listener.Addr().String()
	client := testapi.NewClient(e.t, baseURL, "")
	client.Get("/readyz").RequireStatus(http.StatusOK)
	e.waitUntil("the replica listens for changes", func() bool { return e.countChangeListeners() > listenerCount })
	if e.client == nil {
		e.client = client
	}
	return baseURL, stop
}

func (e *environment) countChangeListeners() int {
	return e.db.CountRows(`pg_stat_activity WHERE datname = current_database() AND state = 'idle' AND query = 'LISTEN record_changes'`)
}

// newClient returns a client of the first replica.
func (e *environment) newClient(token string) *testapi.Client {
	return testapi.NewClient(e.t, e.client.BaseURL, token)
}

// seedDevice returns a client of the first replica with a new session of email.
func (e *environment) seedDevice(email string) *testapi.Client {
	e.t.Helper()
	return e.newClient(testapi.SeedSession(e.t, e.db.Pool, email))
}

func (e *environment) waitUntil(description string, condition func() bool) {
	e.t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(pollInterval) {
		require.True(e.t, time.Now().Before(deadline), "timeout waiting until %s; logs:\n%s", description, e.logs.String())
	}
}

// sendConcurrently calls send count times in parallel and counts the responses by status.
func sendConcurrently(count int, send func(index int) testapi.Response) map[int]int {
	statuses := make([]int, count)
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() { statuses[index] = send(index).Status })
	}
	group.Wait()

	countsByStatus := map[int]int{}
	for _, status := range statuses {
		countsByStatus[status]++
	}
	return countsByStatus
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(line)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}
