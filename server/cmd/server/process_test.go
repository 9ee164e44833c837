package main

import (
	"fmt"
	"net/http"
	"os"
	"path/filepath"
	"sync"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brando/server/internal/testapi"
	"brando/server/internal/testdb"
	"brando/server/internal/testprocess"
	"brando/server/internal/testsmtp"
)

const (
	email        = "owner@example.com"
	waitTimeout  = time.Minute
	pollInterval = 10 * time.Millisecond
)

// newStarter builds the server and returns a function that starts it on database.
func newStarter(t *testing.T, database *testdb.Database) func(variables ...string) *testprocess.Process {
	t.Helper()
	executable, err := testprocess.Build(t.Context(), t.TempDir())
	require.NoError(t, err)
	smtpPort := testsmtp.Start(t, testsmtp.Options{}).Address.Port
	return func(variables ...string) *testprocess.Process {
		process, err := testprocess.Start(t.Context(), executable,
			append(variables, "DATABASE_URL="+database.URL, "DATABASE_POOL_SIZE=4", fmt.Sprintf("SMTP_PORT=%d", smtpPort))...)
		require.NoError(t, err)
		t.Cleanup(func() { _ = process.Wait() })
		return process
	}
}

func TestSIGTERMDrainsRequestsAndEndsStreams(t *testing.T) {
	t.Parallel()
	database := testdb.New(t)
	process := newStarter(t, database)()
	device := testapi.NewClient(t, "http://"+process.Address, testapi.SeedSession(t, database.Pool, email))
	stream := device.OpenStream()

	// The row lock keeps a push in progress until the signal has taken effect.
	tx, err := database.Pool.Begin(t.Context())
	require.NoError(t, err)
	defer func() { _ = tx.Rollback(t.Context()) }()
	_, err = tx.Exec(t.Context(), `SELECT FROM users FOR UPDATE`)
	require.NoError(t, err)
	pushResponse := make(chan testapi.Response, 1)
	go func() {
		pushResponse <- device.Post("/sync", testapi.Object{"records": []testapi.Record{testapi.NewWorkout()}})
	}()
	require.Eventually(t, func() bool {
		return database.CountRows(`pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`) > 0
	}, waitTimeout, pollInterval)

	require.NoError(t, process.Process.Signal(syscall.SIGTERM))
	stream.WaitForEnd()
	require.Eventually(t, func() bool {
		_, err := device.TrySend(http.MethodGet, "/healthz", nil)
		return err != nil
	}, waitTimeout, pollInterval)
	require.NoError(t, tx.Commit(t.Context()))

	(<-pushResponse).RequireStatus(http.StatusOK)
	require.NoError(t, process.Wait())
	assert.Equal(t, 1, database.CountRows(`records`))
}

func TestCPUProfileIsWrittenAtExit(t *testing.T) {
	t.Parallel()
	profilePath := filepath.Join(t.TempDir(), "cpu.pprof")
	process := newStarter(t, testdb.New(t))("CPU_PROFILE=" + profilePath)

	require.NoError(t, process.Process.Signal(syscall.SIGTERM))
	require.NoError(t, process.Wait())

	profile, err := os.ReadFile(profilePath)
	require.NoError(t, err)
	assert.Equal(t, "application/x-gzip", http.DetectContentType(profile))
}

func TestAcknowledgedRecordsSurviveKillsAndDroppedConnections(t *testing.T) {
	t.Parallel()
	const roundCount, deviceCount, recordsPerFault = 3, 8, 60
	database := testdb.New(t)
	startProcess := newStarter(t, database)
	var log pushLog

	for range roundCount {
		process := startProcess()
		var devices sync.WaitGroup
		// Each fault gets new sessions, because earlier ones may have reached their rate limit.
		startPushes := func() {
			expectedCount := log.countRecords() + recordsPerFault
			for _, token := range seedSessions(t, database, deviceCount) {
				device := testapi.NewClient(t, "http://"+process.Address, token)
				devices.Go(func() { log.pushUntilRefused(t, device) })
			}
			require.Eventually(t, func() bool { return log.countRecords() >= expectedCount }, waitTimeout, time.Millisecond)
		}
		startPushes()
		database.TerminateBackends("%")
		startPushes()
		require.NoError(t, process.Process.Kill())
		devices.Wait()
	}

	reader := testapi.NewClient(t, "http://"+startProcess().Address, testapi.SeedSession(t, database.Pool, email))
	storedRecords := map[string]testapi.Record{}
	for _, record := range reader.PullAll() {
		storedRecords[record.ID] = record
	}
	for _, record := range log.acknowledged {
		require.Equal(t, record, storedRecords[record.ID])
	}
	assert.GreaterOrEqual(t, len(log.acknowledged), roundCount*recordsPerFault*2)
}

func seedSessions(t *testing.T, database *testdb.Database, count int) []string {
	t.Helper()
	tokens := make([]string, count)
	for i := range tokens {
		tokens[i] = testapi.SeedSession(t, database.Pool, email)
	}
	return tokens
}

// pushLog collects the records that the server acknowledged to concurrent devices.
type pushLog struct {
	mutex        sync.Mutex
	acknowledged []testapi.Record
}

// pushUntilRefused returns when the server is unreachable or the session reaches its rate limit.
func (l *pushLog) pushUntilRefused(t *testing.T, device *testapi.Client) {
	t.Helper()
	for {
		batch := []testapi.Record{testapi.NewWorkout(), testapi.NewWorkout()}
		response, err := device.TrySend(http.MethodPost, "/sync", testapi.Object{"records": batch})
		if err != nil || response.Status == http.StatusTooManyRequests {
			return
		}
		if response.Status != http.StatusOK {
			assert.Equal(t, http.StatusServiceUnavailable, response.Status)
			continue
		}
		l.mutex.Lock()
		l.acknowledged = append(l.acknowledged, batch...)
		l.mutex.Unlock()
	}
}

func (l *pushLog) countRecords() int {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return len(l.acknowledged)
}
