// Package records validates pushed records against the schemas in openapi.yaml.
package records

import (
	"encoding/json"
	"errors"
	"fmt"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"

	"brando/server/internal/api"
	"brando/server/internal/store"
)

const (
	maxRecordBytes = 4 << 10
	maxPlanBytes   = 64 << 10
)

// Decoder converts the records of a push to store records.
type Decoder struct {
	schemasByType    map[string]*openapi3.Schema
	tombstonesByType map[string]*openapi3.Schema
}

// NewDecoder returns a Decoder for the members of the SyncRecord union in spec.
func NewDecoder(spec *openapi3.T) *Decoder {
	decoder := &Decoder{schemasByType: map[string]*openapi3.Schema{}, tombstonesByType: map[string]*openapi3.Schema{}}
	for _, member := range spec.Components.Schemas["SyncRecord"].Value.OneOf {
		properties := member.Value.Properties
		recordType := fmt.Sprint(properties["type"].Value.Enum[0])
		if isTombstone, _ := properties["deleted"].Value.Enum[0].(bool); isTombstone {
			decoder.tombstonesByType[recordType] = member.Value
		} else {
			decoder.schemasByType[recordType] = member.Value
		}
	}
	return decoder
}

// decodeRecord returns either the record in body or a rejection without its Index.
func (d *Decoder) decodeRecord(body json.RawMessage) (store.Record, *api.Rejection) {
	if len(body) > maxPlanBytes {
		return store.Record{}, &api.Rejection{Code: api.RejectionCodeRecordTooLarge}
	}
	// A map matches keys exactly, as the app does, where a struct would ignore their case.
	// encoding/json accepts invalid UTF-8, and PostgreSQL would fail the whole batch on it.
	var fields map[string]any
	if !utf8.Valid(body) || json.Unmarshal(body, &fields) != nil || fields == nil {
		return store.Record{}, &api.Rejection{Code: api.RejectionCodeInvalidRecord}
	}

	record := store.Record{Body: string(body)}
	record.Type, _ = fields["type"].(string)
	record.ID, _ = fields["id"].(string)
	record.Deleted, _ = fields["deleted"].(bool)
	record.WriteID, _ = fields["writeId"].(string)
	// The schema limits updatedAt to the integers that a float64 holds exactly.
	updatedAt, _ := fields["updatedAt"].(float64)
	record.UpdatedAt = int64(updatedAt)

	return record, d.validateRecord(record, fields)
}

func (d *Decoder) validateRecord(record store.Record, fields map[string]any) *api.Rejection {
	schema, isKnownType := d.schemasByType[record.Type]
	if !isKnownType {
		return &api.Rejection{Code: api.RejectionCodeUnknownType}
	}
	if tombstone, isDeletable := d.tombstonesByType[record.Type]; isDeletable && record.Deleted {
		schema = tombstone
	}
	if record.Type != string(api.PlanRecordTypePlan) && len(record.Body) > maxRecordBytes {
		return &api.Rejection{Code: api.RejectionCodeRecordTooLarge}
	}
	if err := schema.VisitJSON(fields); err != nil {
		return &api.Rejection{Code: api.RejectionCodeInvalidField, Field: getFieldPath(err)}
	}
	if record.Type == string(api.AchievementRecordTypeAchievement) {
		data, _ := fields["data"].(map[string]any)
		if record.ID != fmt.Sprintf("%v:%v", data["code"], data["workoutId"]) {
			return &api.Rejection{Code: api.RejectionCodeInvalidField, Field: "id"}
		}
	}
	return nil
}

// getFieldPath returns the dotted path of the field that caused err, without a leading "data.".
func getFieldPath(err error) string {
	schemaErr, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return ""
	}
	return strings.TrimPrefix(strings.Join(schemaErr.JSONPointer(), "."), "data.")
}
