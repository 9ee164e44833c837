package server_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brando/server/internal/api"
	"brando/server/internal/store"
	"brando/server/internal/testapi"
)

const yearMilliseconds = 365 * 24 * 60 * 60 * 1000

func createWorkouts(count int) []testapi.Record {
	workouts := make([]testapi.Record, count)
	for i := range workouts {
		workouts[i] = testapi.NewWorkout()
	}
	return workouts
}

func TestPullReturnsEveryRecordTypeAsTheSpecificationDescribes(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	spec, err := api.GetSpec()
	require.NoError(t, err)
	device, records := env.seedDevice(ownerEmail), testapi.NewRecordOfEachType()

	assert.Equal(t, []api.Rejection{}, device.Push(records...))

	assert.Equal(t, records, device.PullAll())
	var body object
	device.Get(pullPath).Decode(http.StatusOK, &body)
	require.NoError(t, spec.Components.Schemas["PullResponse"].Value.VisitJSON(body))
}

func TestUsersCannotReadOrChangeEachOthersRecords(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	owner, otherUser := env.seedDevice(ownerEmail), env.seedDevice(otherEmail)
	questionnaire, workout := testapi.NewQuestionnaire(), testapi.NewWorkout()
	owner.Push(questionnaire, workout)

	assert.Empty(t, otherUser.PullAll())
	otherUser.Push(questionnaire.WithField("energy", 1).WithVersion(questionnaire.UpdatedAt+1, "a"), workout.ToTombstone())

	assert.Equal(t, []testapi.Record{questionnaire, workout}, owner.PullAll())
}

func TestEmptyPageKeepsTheCursor(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)

	assert.Equal(t, testapi.Page{Records: []testapi.Record{}, TS: 42}, env.seedDevice(ownerEmail).PullPage(42))
}

func TestPageHoldsAtMostOneThousandRecords(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	device, workouts := env.seedDevice(ownerEmail), createWorkouts(1001)
	for batch := range slices.Chunk(workouts[:1000], 100) {
		device.Push(batch...)
	}
	assert.False(t, device.PullPage(0).HasMore)
	device.Push(workouts[1000])

	first := device.PullPage(0)

	assert.Len(t, first.Records, 1000)
	assert.True(t, first.HasMore)
	assert.Equal(t, workouts[1000:], device.PullPage(first.TS).Records)
}

func TestPageHoldsAtMostOneMebibyte(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	device := env.seedDevice(ownerEmail)
	for ordinal := 1; ordinal <= 20; ordinal++ {
		device.Push(testapi.NewPlan(ordinal).WithField("padding", strings.Repeat("x", 55_000)))
	}
	device.Push(testapi.NewWorkout())

	assert.Len(t, device.PullPage(0).Records, 17)
	assert.Len(t, device.PullAll(), 21)
}

// Loopback buffers would absorb a whole page, so a table lock delays the response instead of a slow reader.
func TestPullResponseOutlastsTheTransferTimeout(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	env.config.TransferTimeout = time.Second
	env.startReplica()
	device := env.seedDevice(ownerEmail)
	tx, err := env.db.Pool.Begin(t.Context())
	require.NoError(t, err)
	defer func() { _ = tx.Rollback(t.Context()) }()
	_, err = tx.Exec(t.Context(), `LOCK TABLE records`)
	require.NoError(t, err)
	response := make(chan testapi.Response, 1)
	go func() { response <- device.Get(pullPath) }()

	time.Sleep(2 * env.config.TransferTimeout)
	require.NoError(t, tx.Commit(t.Context()))

	(<-response).RequireStatus(http.StatusOK)
}

func TestScenario1OldRecordPushedAfterAPullIsReceived(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	phone, tablet := env.seedDevice(ownerEmail), env.seedDevice(ownerEmail)
	tablet.Push(testapi.NewWorkout())
	cursor := tablet.PullPage(0).TS
	oldWorkout := testapi.NewWorkout().WithVersion(1, "a")

	phone.Push(oldWorkout)

	assert.Equal(t, []testapi.Record{oldWorkout}, tablet.PullPage(cursor).Records)
}

func TestScenario2OverlappingPushesAreNotSkippedByAPull(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	phone, tablet := env.seedDevice(ownerEmail), env.seedDevice(ownerEmail)
	var sessionID uuid.UUID
	require.NoError(t, env.db.Pool.QueryRow(t.Context(), `SELECT id FROM sessions LIMIT 1`).Scan(&sessionID))
	first, second := testapi.NewWorkout(), testapi.NewWorkout()

	// The first push has its server_ts but has not committed when the second push and the pull arrive.
	tx, err := env.db.Pool.Begin(t.Context())
	require.NoError(t, err)
	defer func() { _ = tx.Rollback(t.Context()) }()
	_, err = tx.Exec(t.Context(), store.PushSQL, sessionID, []string{first.Type}, []string{first.ID}, []bool{false},
		[]int64{first.UpdatedAt}, []string{first.WriteID}, []string{string(testapi.EncodeJSON(first))})
	require.NoError(t, err)
	secondResponse := make(chan testapi.Response, 1)
	go func() { secondResponse <- phone.Post("/sync", object{"records": []testapi.Record{second}}) }()
	env.waitUntil("the second push waits for the lock", func() bool {
		return env.db.CountRows(`pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`) > 0
	})
	cursor := tablet.PullPage(0).TS
	require.NoError(t, tx.Commit(t.Context()))
	(<-secondResponse).RequireStatus(http.StatusOK)

	assert.Equal(t, []testapi.Record{first, second}, tablet.PullPage(cursor).Records)
}

// Each case is pushed in both orders, as two requests and as one.
func TestMergeKeepsTheGreaterVersion(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	device := env.seedDevice(ownerEmail)
	workout := testapi.NewWorkout()
	cases := map[string]struct{ loser, winner testapi.Record }{
		"greater updatedAt":                     {workout.WithVersion(1, "b"), workout.WithVersion(2, "a")},
		"scenario 3: greater writeId, bytewise": {workout.WithVersion(1, "B"), workout.WithVersion(1, "a")},
		"scenario 4: edit after a clock a year ahead": {
			workout.WithVersion(workout.UpdatedAt+yearMilliseconds, "b"), workout.WithVersion(workout.UpdatedAt+yearMilliseconds+1, "a"),
		},
		"scenario 5: tombstone against a later edit":  {workout.WithVersion(2, "b"), workout.WithVersion(1, "a").ToTombstone()},
		"scenario 8: two plans with one ordinal":      {testapi.NewPlan(1).WithVersion(1, "a"), testapi.NewPlan(1).WithVersion(2, "a")},
		"scenario 19: profile data against a default": {testapi.NewQuestionnaire().WithVersion(0, "z"), testapi.NewQuestionnaire()},
	}

	for name, c := range cases {
		for _, batches := range [][][]testapi.Record{{{c.loser}, {c.winner}}, {{c.winner}, {c.loser}}, {{c.loser, c.winner}}, {{c.winner, c.loser}}} {
			env.db.Exec(`DELETE FROM records`)
			for _, batch := range batches {
				assert.Empty(t, device.Push(batch...), name)
			}
			assert.Equal(t, []testapi.Record{c.winner}, device.PullAll(), name)
		}
	}
}

func TestScenario6RepeatedPushChangesNothing(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	device, workout := env.seedDevice(ownerEmail), testapi.NewWorkout()
	device.Push(workout)
	page := device.PullPage(0)

	assert.Empty(t, device.Push(workout))

	assert.Equal(t, page, device.PullPage(0))
}

func TestScenario11TwoCompletionsOfOneSessionAreBothKept(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	phone, tablet := env.seedDevice(ownerEmail), env.seedDevice(ownerEmail)
	first, second := testapi.NewWorkout(), testapi.NewWorkout()

	phone.Push(first, testapi.NewAchievement(first.ID))
	tablet.Push(second, testapi.NewAchievement(second.ID))

	assert.Equal(t, []testapi.Record{first, testapi.NewAchievement(first.ID), second, testapi.NewAchievement(second.ID)}, phone.PullAll())
}

func TestScenario12InvalidRecordDoesNotBlockTheOthers(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	device, workouts := env.seedDevice(ownerEmail), createWorkouts(2)

	rejections := device.Push(workouts[0], testapi.NewWorkout().WithoutField("startedAt"), workouts[1])

	assert.Equal(t, []api.Rejection{{Index: 1, Code: api.RejectionCodeInvalidField, Field: "startedAt"}}, rejections)
	assert.Equal(t, workouts, device.PullAll())
}

func TestScenario17UnknownFieldsAndTextSurviveByteForByte(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	device := env.seedDevice(ownerEmail)
	record := `{"type":"healthSettings","id":"me","updatedAt":1,"writeId":"a","deleted":false,"future":[12345678901234567890],` +
		`"data":{"enabled":true,"text":"<b>ação</b> 🙂 \u0000 \ud83d '); DROP TABLE records; --"}}`

	device.Post("/sync", strings.NewReader(`{"records":[`+record+`]}`)).RequireStatus(http.StatusOK)

	assert.Contains(t, string(device.Get(pullPath).Body), record)
}
