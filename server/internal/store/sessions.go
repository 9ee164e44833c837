package store

import (
	"context"
	"time"

	"github.com/google/uuid"
)

const (
	// SessionLifetime is the age at which a session expires regardless of use.
	SessionLifetime = 365 * 24 * time.Hour

	sessionIdleTimeout = 90 * 24 * time.Hour
	maxSessionsPerUser = 20
)

// CreateSession inserts a session for userID and evicts the oldest ones beyond maxSessionsPerUser.
func (q Queries) CreateSession(ctx context.Context, userID uuid.UUID) (uuid.UUID, error) {
	sessionID := uuid.New()
	return sessionID, q.exec(ctx, "create session", `
		WITH evicted_sessions AS (
			DELETE FROM sessions
			WHERE id IN (SELECT id FROM sessions WHERE user_id = $2 ORDER BY created_at DESC OFFSET $4)
		)
		INSERT INTO sessions (id, user_id, expires_at) VALUES ($1, $2, now() + $3::interval)`,
		sessionID, userID, sessionIdleTimeout, maxSessionsPerUser-1)
}

// CheckSession returns ErrNoSession unless sessionID is active.
func (q Queries) CheckSession(ctx context.Context, sessionID uuid.UUID) error {
	var isActive bool
	err := q.db.QueryRow(ctx, `SELECT EXISTS (SELECT FROM sessions WHERE id = $1 AND expires_at > now())`, sessionID).Scan(&isActive)
	if err == nil && !isActive {
		return ErrNoSession
	}
	return wrapError("check session", err)
}

// DeleteSession revokes sessionID.
func (q Queries) DeleteSession(ctx context.Context, sessionID uuid.UUID) error {
	return q.exec(ctx, "delete session", `DELETE FROM sessions WHERE id = $1`, sessionID)
}

// DeleteUserSessions revokes every session of userID.
func (q Queries) DeleteUserSessions(ctx context.Context, userID uuid.UUID) error {
	return q.exec(ctx, "delete user sessions", `DELETE FROM sessions WHERE user_id = $1`, userID)
}

// renewSession slides the idle expiry of sessionID, at most once a day and never
// beyond SessionLifetime. On other calls it runs no statement.
func (q Queries) renewSession(ctx context.Context, sessionID uuid.UUID, createdAt, expiresAt time.Time) error {
	isRecentlyRenewed := time.Until(expiresAt) > sessionIdleTimeout-24*time.Hour
	if isRecentlyRenewed || expiresAt.Sub(createdAt) >= SessionLifetime {
		return nil
	}
	return q.exec(ctx, "renew session",
		`UPDATE sessions SET expires_at = LEAST(now() + $2::interval, created_at + $3::interval) WHERE id = $1`,
		sessionID, sessionIdleTimeout, SessionLifetime)
}
