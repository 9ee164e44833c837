package store

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

const (
	maxPageRecordCount = 1000
	maxPageBytes       = 1 << 20
)

// PushSQL merges a batch: $1 is the session id, $2 to $7 are parallel arrays
// with distinct keys. The update of users locks the row until commit, so a
// user's server_ts values become visible in ascending order. It is exported for
// the benchmark, which gives pgbench the same statement.
const PushSQL = `
WITH updated_user AS (
	UPDATE users
	SET sync_ts = GREATEST(sync_ts, (extract(epoch FROM clock_timestamp()) * 1000000)::bigint) + cardinality($2::text[])
	WHERE id = (SELECT user_id FROM sessions WHERE id = $1::uuid AND expires_at > now())
	RETURNING id, sync_ts, storage_exceeded
), upserted_records AS (
	INSERT INTO records AS stored (user_id, server_ts, type, id, deleted, updated_at, write_id, body)
	SELECT updated_user.id, updated_user.sync_ts - cardinality($2::text[]) + batch.ordinal,
		batch.type, batch.id, batch.deleted, batch.updated_at, batch.write_id, batch.body
	FROM updated_user, unnest($2::text[], $3::text[], $4::boolean[], $5::bigint[], $6::text[], $7::text[])
		WITH ORDINALITY AS batch (type, id, deleted, updated_at, write_id, body, ordinal)
	WHERE batch.deleted OR NOT updated_user.storage_exceeded
	ON CONFLICT (user_id, type, id) DO UPDATE
	SET server_ts = excluded.server_ts, deleted = excluded.deleted, updated_at = excluded.updated_at,
		write_id = excluded.write_id, body = excluded.body
	WHERE (excluded.deleted, excluded.updated_at, excluded.write_id) > (stored.deleted, stored.updated_at, stored.write_id)
	RETURNING 1
)
SELECT (SELECT count(*) FROM upserted_records), storage_exceeded FROM updated_user`

// PullSQL reads a page: $1 is the session id, $2 the cursor. It returns no row
// for an inactive session, one row with a NULL body for an empty page, and at
// most maxPageRecordCount + 1 rows. It is exported for the benchmark.
const PullSQL = `
SELECT sessions.created_at, sessions.expires_at, page.server_ts, page.body
FROM sessions LEFT JOIN LATERAL (
	SELECT server_ts, body FROM records
	WHERE user_id = sessions.user_id AND server_ts > $2::bigint
	ORDER BY server_ts LIMIT 1001
) page ON true
WHERE sessions.id = $1::uuid AND sessions.expires_at > now()
ORDER BY page.server_ts`

// Record is one version of a synchronized record.
type Record struct {
	Type      string
	ID        string
	Deleted   bool
	UpdatedAt int64
	WriteID   string
	// Body is the validated JSON of the whole record, as the client sent it.
	Body string
}

// PushResult describes a committed push.
type PushResult struct {
	// UpsertedCount excludes the records that lost the merge.
	UpsertedCount int
	// StorageExceeded means that only the tombstones were merged.
	StorageExceeded bool
}

// PushRecords merges records, whose (Type, ID) keys must be distinct, into the
// account of sessionID. It returns ErrNoSession for an inactive session.
func (q Queries) PushRecords(ctx context.Context, sessionID uuid.UUID, records []Record) (PushResult, error) {
	count := len(records)
	types, ids, writeIDs, bodies := make([]string, count), make([]string, count), make([]string, count), make([]string, count)
	deletedFlags, updatedAts := make([]bool, count), make([]int64, count)
	for i, record := range records {
		types[i], ids[i], writeIDs[i], bodies[i] = record.Type, record.ID, record.WriteID, record.Body
		deletedFlags[i], updatedAts[i] = record.Deleted, record.UpdatedAt
	}

	var result PushResult
	err := q.db.QueryRow(ctx, PushSQL, toParameter(sessionID), types, ids, deletedFlags, updatedAts, writeIDs, bodies).
		Scan(&result.UpsertedCount, &result.StorageExceeded)
	if errors.Is(err, pgx.ErrNoRows) {
		return PushResult{}, ErrNoSession
	}
	return result, wrapError("push records", err)
}

// Page describes the result of a pull.
type Page struct {
	// Cursor is the server_ts of the last record, or since for an empty page.
	Cursor  int64
	HasMore bool
}

// PullRecords calls visit with the body of each record that the account of
// sessionID stored after since, up to the page limits. The body is valid only
// during the call. It renews the session, and returns ErrNoSession for an inactive one.
func (q Queries) PullRecords(ctx context.Context, sessionID uuid.UUID, since int64, visit func(body []byte)) (Page, error) {
	var (
		page                   = Page{Cursor: since}
		recordCount, byteCount int
		createdAt, expiresAt   pgtype.Timestamptz
		serverTS               pgtype.Int8
		body                   pgtype.DriverBytes
	)
	rows, _ := q.db.Query(ctx, PullSQL, toParameter(sessionID), since) // ForEachRow returns the error.
	targets := []any{&createdAt, &expiresAt, &serverTS, &body}
	_, err := pgx.ForEachRow(rows, targets, func() error {
		// Every row repeats the session's times, and pgx skips a nil target.
		targets[0], targets[1] = nil, nil
		if !serverTS.Valid {
			return nil
		}
		recordCount++
		byteCount += len(body)
		if recordCount > maxPageRecordCount || byteCount > maxPageBytes {
			page.HasMore = true
			return nil
		}
		visit(body)
		page.Cursor = serverTS.Int64
		return nil
	})
	if err != nil {
		return Page{}, fmt.Errorf("pull records: %w", err)
	}
	if !expiresAt.Valid {
		return Page{}, ErrNoSession
	}
	return page, q.renewSession(ctx, sessionID, createdAt.Time, expiresAt.Time)
}

// UpdateStorageFlags sets users.storage_exceeded to whether the user's records
// exceed maxBytes, for the users who pushed after pushedAfter.
func (q Queries) UpdateStorageFlags(ctx context.Context, maxBytes int64, pushedAfter time.Time) error {
	return q.exec(ctx, "update storage flags", `
		WITH usage AS MATERIALIZED (
			SELECT id, (SELECT coalesce(sum(octet_length(body)), 0) FROM records WHERE user_id = users.id) > $1 AS exceeded
			FROM users WHERE sync_ts > $2
		)
		UPDATE users SET storage_exceeded = usage.exceeded
		FROM usage WHERE users.id = usage.id AND users.storage_exceeded <> usage.exceeded`,
		maxBytes, pushedAfter.UnixMicro())
}

// toParameter lets pgx encode id directly, where uuid.UUID goes through driver.Valuer and a string.
func toParameter(id uuid.UUID) pgtype.UUID {
	return pgtype.UUID{Bytes: id, Valid: true}
}
