package testapi

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
)

const timestamp = "2027-01-11T09:00:00.000Z"

// Object is a JSON object.
type Object = map[string]any

// Record is the wire format of a record.
type Record struct {
	Type      string `json:"type"`
	ID        string `json:"id"`
	UpdatedAt int64  `json:"updatedAt"`
	WriteID   string `json:"writeId"`
	Deleted   bool   `json:"deleted"`
	Data      Object `json:"data"`
}

// WithVersion returns a copy of r with the given merge fields.
func (r Record) WithVersion(updatedAt int64, writeID string) Record {
	r.UpdatedAt, r.WriteID = updatedAt, writeID
	return r
}

// WithField returns a copy of r whose data has value under name.
func (r Record) WithField(name string, value any) Record {
	r.Data = normalizeObject(r.Data)
	r.Data[name] = value
	r.Data = normalizeObject(r.Data)
	return r
}

// WithoutField returns a copy of r whose data lacks name.
func (r Record) WithoutField(name string) Record {
	r.Data = normalizeObject(r.Data)
	delete(r.Data, name)
	return r
}

// ToTombstone returns the deletion of r, with the same merge fields.
func (r Record) ToTombstone() Record {
	r.Deleted, r.Data = true, Object{}
	return r
}

// NewWorkout returns a typical workout with a random id.
func NewWorkout() Record {
	return newRecord("workout", uuid.NewString(), Object{
		"plannedSessionId": "1:12", "titleKey": "wholeBody", "startedAt": timestamp, "endedAt": "2027-01-11T09:12:30.000Z",
		"localDate": "2027-01-11", "activeSec": 720, "rounds": 2, "lowEnergy": false, "completedFully": true, "effort": 3,
		"exerciseIds": []string{"belly-breathing", "seated-march", "shoulder-rolls", "ankle-pumps", "sit-to-stand"},
	})
}

// NewQuestionnaire returns a valid questionnaire.
func NewQuestionnaire() Record {
	return newRecord("questionnaire", "me", Object{
		"conditions": []string{"arthritis"}, "canUseFloor": false, "painfulJoints": []string{"wrists"}, "hasMat": false,
		"standing": "short", "weekdays": []int{1, 2, 4, 6}, "energy": 3, "delayedSymptoms": "no", "fixedDuration": false,
		"excludedExerciseIds": []string{},
	})
}

// NewPlan returns a valid plan with the given ordinal.
func NewPlan(ordinal int) Record {
	sessions := make([]Object, 28)
	for i := range sessions {
		sessions[i] = Object{
			"id": fmt.Sprintf("%d:%d", ordinal, i+1), "index": i + 1, "titleKey": "wholeBody", "rounds": 2, "restSec": 30, "estMinutes": 10,
			"items": []Object{{"exerciseId": "seated-march", "workSec": 40, "reps": 10}, {"exerciseId": "belly-breathing", "workSec": 40}},
		}
	}
	return newRecord("plan", fmt.Sprint(ordinal), Object{
		"createdAt": timestamp, "createdOn": "2027-01-11", "questionnaireSnapshot": NewQuestionnaire().Data, "sessions": sessions,
		"pauseIntervals": []Object{{"startDate": "2027-01-20"}}, "restDates": []string{"2027-01-14"},
		"durationOverrides": []Object{{"fromSessionIndex": 5, "minutes": 10}},
	})
}

// NewAchievement returns the first-session achievement of workoutID.
func NewAchievement(workoutID string) Record {
	return newRecord("achievement", "first-session:"+workoutID, Object{"code": "first-session", "workoutId": workoutID, "unlockedAt": timestamp})
}

// NewRecordOfEachType returns one valid record of each type, and a tombstone.
func NewRecordOfEachType() []Record {
	workout := NewWorkout()
	return []Record{
		newRecord("profile", "me", Object{
			"locale": "pt-PT", "theme": "system", "figureAppearance": "medium", "streakHidden": false,
			"disclaimerAcceptedAt": timestamp, "createdAt": timestamp,
		}),
		NewQuestionnaire(),
		NewPlan(1),
		workout,
		NewWorkout().ToTombstone(),
		NewAchievement(workout.ID),
		newRecord("reminderSettings", "me", Object{"enabled": true, "weekdays": []int{1, 4}, "time": "18:00"}),
		newRecord("healthSettings", "me", Object{"enabled": true}),
	}
}

// EncodeJSON panics if value has no JSON encoding.
func EncodeJSON(value any) []byte {
	encoded, err := json.Marshal(value)
	if err != nil {
		panic(err)
	}
	return encoded
}

func newRecord(recordType, id string, data Object) Record {
	return Record{Type: recordType, ID: id, UpdatedAt: 1799658750000, WriteID: "9f2c41d07ab35e68", Data: normalizeObject(data)}
}

// normalizeObject returns a deep copy with the types that decoding yields, so that it equals a pulled object.
func normalizeObject(object Object) Object {
	var normalized Object
	if err := json.Unmarshal(EncodeJSON(object), &normalized); err != nil {
		panic(err)
	}
	return normalized
}
