package records

import (
	"cmp"
	"encoding/json"
	"slices"

	"brando/server/internal/api"
	"brando/server/internal/store"
)

// Batch is a decoded push.
type Batch struct {
	// Records holds the winning version of each valid key.
	Records []store.Record

	rejections          []api.Rejection
	nonTombstoneIndexes []int
}

// DecodeBatch validates each of bodies independently.
func (d *Decoder) DecodeBatch(bodies []json.RawMessage) Batch {
	var batch Batch
	for index, body := range bodies {
		record, rejection := d.decodeRecord(body)
		if rejection != nil {
			rejection.Index = index
			batch.rejections = append(batch.rejections, *rejection)
			continue
		}
		if !record.Deleted {
			batch.nonTombstoneIndexes = append(batch.nonTombstoneIndexes, index)
		}
		batch.addRecord(record)
	}
	return batch
}

// ListRejections returns the rejections in request order, never nil. If
// storageExceeded is true, they include every valid record but the tombstones.
func (b *Batch) ListRejections(storageExceeded bool) []api.Rejection {
	rejections := append([]api.Rejection{}, b.rejections...)
	if storageExceeded {
		for _, index := range b.nonTombstoneIndexes {
			rejections = append(rejections, api.Rejection{Index: index, Code: api.RejectionCodeStorageLimitExceeded})
		}
		slices.SortFunc(rejections, func(a, b api.Rejection) int { return cmp.Compare(a.Index, b.Index) })
	}
	return rejections
}

// addRecord deduplicates by key, because one upsert cannot change a row twice.
func (b *Batch) addRecord(record store.Record) {
	index := slices.IndexFunc(b.Records, func(other store.Record) bool {
		return other.ID == record.ID && other.Type == record.Type
	})
	if index < 0 {
		b.Records = append(b.Records, record)
	} else if isGreaterVersion(record, b.Records[index]) {
		b.Records[index] = record
	}
}

// isGreaterVersion orders by (Deleted, UpdatedAt, WriteID), as store.PushSQL does.
func isGreaterVersion(a, b store.Record) bool {
	if a.Deleted != b.Deleted {
		return a.Deleted
	}
	return cmp.Or(cmp.Compare(a.UpdatedAt, b.UpdatedAt), cmp.Compare(a.WriteID, b.WriteID)) > 0
}
