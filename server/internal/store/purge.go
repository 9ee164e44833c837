package store

import (
	"context"
	"fmt"
)

const isChallengePurgeable = `
	created_at < now() - interval '24 hours' AND (
		kind <> 'signup'
		OR created_at < now() - interval '30 days'
		OR EXISTS (
			SELECT FROM challenges newer
			WHERE newer.email = challenges.email AND newer.kind = 'signup' AND newer.created_at > challenges.created_at
		)
	)`

// PurgeExpiredRows deletes expired sessions and rate counters, and challenges
// older than 24 hours. The newest signup challenge of an address is retained
// for 30 days, because login compares passwords with it.
func (q Queries) PurgeExpiredRows(ctx context.Context) error {
	if err := q.purgeRows(ctx, "sessions", "id", "expires_at <= now()"); err != nil {
		return err
	}
	if err := q.purgeRows(ctx, "rate_counters", "subject_hmac, name", "expires_at <= now()"); err != nil {
		return err
	}
	return q.purgeRows(ctx, "challenges", "id", isChallengePurgeable)
}

// purgeRows leaves locked rows to the next purge: waiting for them could
// deadlock with a request that locks several in another order.
func (q Queries) purgeRows(ctx context.Context, table, keyColumns, condition string) error {
	return q.exec(ctx, "purge "+table, fmt.Sprintf(
		`DELETE FROM %[1]s WHERE (%[2]s) IN (SELECT %[2]s FROM %[1]s WHERE %[3]s FOR UPDATE SKIP LOCKED)`, table, keyColumns, condition))
}
