package records_test

import (
	"bytes"
	"encoding/json"
	"slices"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brando/server/internal/api"
	"brando/server/internal/records"
	"brando/server/internal/store"
	"brando/server/internal/testapi"
)

func newDecoder(tb testing.TB) *records.Decoder {
	tb.Helper()
	spec, err := api.GetSpec()
	require.NoError(tb, err)
	return records.NewDecoder(spec)
}

func decodeBodies(decoder *records.Decoder, bodies ...json.RawMessage) ([]store.Record, []api.Rejection) {
	batch := decoder.DecodeBatch(bodies)
	return batch.Records, batch.ListRejections(false)
}

func TestDecodeBatchExtractsTheMergeFields(t *testing.T) {
	t.Parallel()
	tombstone := testapi.NewWorkout().WithVersion(1<<53-1, "abc").ToTombstone()
	body := testapi.EncodeJSON(tombstone)

	decoded, _ := decodeBodies(newDecoder(t), body)

	assert.Equal(t, []store.Record{{Type: "workout", ID: tombstone.ID, Deleted: true, UpdatedAt: 1<<53 - 1, WriteID: "abc", Body: string(body)}}, decoded)
}

func TestTextLimitsCountCodePoints(t *testing.T) {
	t.Parallel()

	_, rejections := decodeBodies(newDecoder(t),
		testapi.EncodeJSON(testapi.NewWorkout().WithField("note", strings.Repeat("🙂", 280))),
		testapi.EncodeJSON(testapi.NewQuestionnaire().WithField("otherCondition", strings.Repeat("🙂", 100))),
	)

	assert.Empty(t, rejections)
}

func TestInvalidFieldIsNamed(t *testing.T) {
	t.Parallel()
	decoder, workout, questionnaire := newDecoder(t), testapi.NewWorkout(), testapi.NewQuestionnaire()
	withID := func(record testapi.Record, id string) testapi.Record {
		record.ID = id
		return record
	}
	cases := []struct {
		expectedField string
		record        testapi.Record
	}{
		{"startedAt", workout.WithoutField("startedAt")},
		{"endedAt", workout.WithField("endedAt", "yesterday")},
		{"localDate", workout.WithField("localDate", "2027-02-30")},
		{"effort", workout.WithField("effort", 6)},
		{"effort", workout.WithField("effort", nil)},
		{"activeSec", workout.WithField("activeSec", 1.5)},
		{"note", workout.WithField("note", strings.Repeat("a", 281))},
		{"checkIns.0.answer", workout.WithField("checkIns", []testapi.Object{{"answer": "fine", "answeredAt": "2027-01-12T09:00:00+01:00"}})},
		{"weekdays", questionnaire.WithField("weekdays", []int{1, 1, 2, 3})},
		{"otherCondition", questionnaire.WithField("otherCondition", strings.Repeat("a", 101))},
		{"sessions", testapi.NewPlan(1).WithField("sessions", []int{})},
		{"updatedAt", workout.WithVersion(-1, "a")},
		{"updatedAt", workout.WithVersion(1<<53, "a")},
		{"writeId", workout.WithVersion(1, "a\x00")},
		{"id", withID(workout, workout.ID+"\n")},
		{"id", withID(questionnaire, "you")},
		{"id", withID(testapi.NewPlan(1), "01")},
		{"id", withID(testapi.NewAchievement(workout.ID), "half-plan:"+workout.ID)},
		{"data", workout.ToTombstone().WithField("note", "kept")},
		{"deleted", testapi.Record{Type: "questionnaire", ID: "me", WriteID: "a", Deleted: true, Data: questionnaire.Data}},
	}

	for _, c := range cases {
		_, rejections := decodeBodies(decoder, testapi.EncodeJSON(c.record))
		assert.Equal(t, []api.Rejection{{Code: api.RejectionCodeInvalidField, Field: c.expectedField}}, rejections)
	}
}

func TestUnusableRecordGetsItsCode(t *testing.T) {
	t.Parallel()
	decoder := newDecoder(t)
	cases := []struct {
		expectedCode api.RejectionCode
		body         []byte
	}{
		{api.RejectionCodeInvalidRecord, []byte(`null`)},
		{api.RejectionCodeInvalidRecord, []byte(`[]`)},
		{api.RejectionCodeInvalidRecord, bytes.Replace(testapi.EncodeJSON(testapi.NewWorkout()), []byte("wholeBody"), []byte{0xff}, 1)},
		{api.RejectionCodeUnknownType, []byte(`{"type":"diary"}`)},
		{api.RejectionCodeUnknownType, []byte(`{"TYPE":"workout"}`)},
		{api.RejectionCodeRecordTooLarge, testapi.EncodeJSON(testapi.NewWorkout().WithField("padding", strings.Repeat("x", 4<<10)))},
		{api.RejectionCodeRecordTooLarge, testapi.EncodeJSON(testapi.NewPlan(1).WithField("padding", strings.Repeat("x", 64<<10)))},
	}

	for _, c := range cases {
		_, rejections := decodeBodies(decoder, c.body)
		assert.Equal(t, []api.Rejection{{Code: c.expectedCode}}, rejections, "body: %.80s", c.body)
	}
}

func BenchmarkDecodeBatch(b *testing.B) {
	decoder := newDecoder(b)
	for _, record := range []testapi.Record{testapi.NewWorkout(), testapi.NewPlan(1)} {
		bodies := []json.RawMessage{testapi.EncodeJSON(record)}
		b.Run(record.Type, func(b *testing.B) {
			b.ReportAllocs()
			for b.Loop() {
				decoder.DecodeBatch(bodies)
			}
		})
	}
}

// FuzzDecodeBatch checks that no input panics, that every record is either
// accepted or rejected, and that PostgreSQL and the app can read an accepted one.
func FuzzDecodeBatch(f *testing.F) {
	decoder := newDecoder(f)
	for _, record := range testapi.NewRecordOfEachType() {
		f.Add(testapi.EncodeJSON(record))
	}
	f.Add([]byte(`{"type":"healthSettings","id":"me","id":"me","updatedAt":1e3,"writeId":"\u0061","deleted":false,"data":{"enabled":true}},7`))

	f.Fuzz(func(t *testing.T, items []byte) {
		var request api.PushRequest
		if json.Unmarshal(slices.Concat([]byte(`{"records":[`), items, []byte(`]}`)), &request) != nil {
			return
		}
		decoded, rejections := decodeBodies(decoder, request.Records...)

		acceptedCount := len(request.Records) - len(rejections)
		require.LessOrEqual(t, len(decoded), acceptedCount)
		require.Equal(t, acceptedCount == 0, len(decoded) == 0)
		keys := map[[2]string]bool{}
		for _, record := range decoded {
			key := [2]string{record.Type, record.ID}
			require.False(t, keys[key], "duplicate key %v", key)
			keys[key] = true
			requireStorable(t, record)
		}
	})
}

func requireStorable(t *testing.T, record store.Record) {
	t.Helper()
	for _, text := range []string{record.Type, record.ID, record.WriteID, record.Body} {
		require.NotEmpty(t, text)
		require.True(t, utf8.ValidString(text))
		require.NotContains(t, text, "\x00")
	}
	var fields map[string]any
	require.NoError(t, json.Unmarshal([]byte(record.Body), &fields))
	require.Equal(t,
		[]any{record.Type, record.ID, record.Deleted, float64(record.UpdatedAt), record.WriteID},
		[]any{fields["type"], fields["id"], fields["deleted"], fields["updatedAt"], fields["writeId"]})
}
