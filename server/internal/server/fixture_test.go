package server_test

import (
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brando/server/internal/testapi"
)

// The dump holds ownerEmail with ownerPassword, and the records of the JSON file.
func TestDatabaseOfRelease1OpensThroughTheMigrations(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	dump, err := os.ReadFile("testdata/release-1.0.0.sql")
	require.NoError(t, err)
	expectedRecords, err := os.ReadFile("testdata/release-1.0.0.json")
	require.NoError(t, err)
	env.db.Exec(string(dump))
	// The dump empties its connection's search_path.
	env.db.Pool.Reset()

	env.startReplica()
	device, workout := env.logInOwner(), testapi.NewWorkout()
	page := device.PullPage(0)

	assert.JSONEq(t, string(expectedRecords), string(testapi.EncodeJSON(page.Records)))
	assert.Empty(t, device.Push(workout))
	assert.Equal(t, []testapi.Record{workout}, device.PullPage(page.TS).Records)
}
