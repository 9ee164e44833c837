package store

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
)

// RateLimit allows MaxCount events per subject in a Window that starts at the first event.
type RateLimit struct {
	Name     string
	MaxCount int
	Window   time.Duration
}

// RateLimitError reports an exhausted RateLimit.
type RateLimitError struct {
	Name       string
	RetryAfter time.Duration
}

func (e *RateLimitError) Error() string {
	return fmt.Sprintf("rate limit %s is exhausted for %s", e.Name, e.RetryAfter)
}

// CheckRateLimit returns a *RateLimitError if subjectHMAC has exhausted limit. It counts no event.
func (q Queries) CheckRateLimit(ctx context.Context, limit RateLimit, subjectHMAC []byte) error {
	var retryAfter time.Duration
	err := q.db.QueryRow(ctx, `
		SELECT expires_at - now() FROM rate_counters
		WHERE subject_hmac = $1 AND name = $2 AND count >= $3 AND expires_at > now()`,
		subjectHMAC, limit.Name, limit.MaxCount).Scan(&retryAfter)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return nil
	case err != nil:
		return fmt.Errorf("check rate limit %s: %w", limit.Name, err)
	}
	return &RateLimitError{Name: limit.Name, RetryAfter: retryAfter}
}

// ConsumeRateLimit atomically counts one event, or returns a *RateLimitError
// without counting it if subjectHMAC has exhausted limit.
func (q Queries) ConsumeRateLimit(ctx context.Context, limit RateLimit, subjectHMAC []byte) error {
	result, err := q.db.Exec(ctx, `
		INSERT INTO rate_counters AS counter (subject_hmac, name, count, expires_at)
		VALUES ($1, $2, 1, now() + $4::interval)
		ON CONFLICT (subject_hmac, name) DO UPDATE
		SET count = CASE WHEN counter.expires_at > now() THEN counter.count + 1 ELSE 1 END,
			expires_at = CASE WHEN counter.expires_at > now() THEN counter.expires_at ELSE excluded.expires_at END
		WHERE counter.count < $3 OR counter.expires_at <= now()`,
		subjectHMAC, limit.Name, limit.MaxCount, limit.Window)
	if err != nil || result.RowsAffected() == 1 {
		return wrapError("consume rate limit "+limit.Name, err)
	}
	if err := q.CheckRateLimit(ctx, limit, subjectHMAC); err != nil {
		return err
	}
	// The window ended between the two statements.
	return &RateLimitError{Name: limit.Name, RetryAfter: time.Second}
}

// RefundRateLimit reverts one ConsumeRateLimit.
func (q Queries) RefundRateLimit(ctx context.Context, limit RateLimit, subjectHMAC []byte) error {
	return q.exec(ctx, "refund rate limit "+limit.Name,
		`UPDATE rate_counters SET count = count - 1 WHERE subject_hmac = $1 AND name = $2 AND count > 0`, subjectHMAC, limit.Name)
}

// ResetRateLimit deletes the counter of subjectHMAC for limit.
func (q Queries) ResetRateLimit(ctx context.Context, limit RateLimit, subjectHMAC []byte) error {
	return q.exec(ctx, "reset rate limit "+limit.Name, `DELETE FROM rate_counters WHERE subject_hmac = $1 AND name = $2`, subjectHMAC, limit.Name)
}

// DeleteRateCounters deletes every counter of subjectHMAC.
func (q Queries) DeleteRateCounters(ctx context.Context, subjectHMAC []byte) error {
	return q.exec(ctx, "delete rate counters", `DELETE FROM rate_counters WHERE subject_hmac = $1`, subjectHMAC)
}
