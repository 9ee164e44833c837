package store

import "context"

// PurgeExpiredRows deletes expired sessions and rate counters, and challenges
// older than 24 hours. The newest signup challenge of an address is retained
// for 30 days, because login compares passwords with it.
func (q Queries) PurgeExpiredRows(ctx context.Context) error {
	return q.exec(ctx, "purge expired rows", `
		WITH purged_sessions AS (
			DELETE FROM sessions WHERE expires_at <= now()
		), purged_counters AS (
			DELETE FROM rate_counters WHERE expires_at <= now()
		)
		DELETE FROM challenges
		WHERE created_at < now() - interval '24 hours' AND (
			kind <> 'signup'
			OR created_at < now() - interval '30 days'
			OR EXISTS (
				SELECT FROM challenges newer
				WHERE newer.email = challenges.email AND newer.kind = 'signup' AND newer.created_at > challenges.created_at
			)
		)`)
}
