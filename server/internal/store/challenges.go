package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

const challengeLifetime = 15 * time.Minute

// ChallengeKind names the route that created a challenge.
type ChallengeKind string

// The values of challenges.kind.
const (
	ChallengeSignup ChallengeKind = "signup"
	ChallengeReset  ChallengeKind = "reset"
	ChallengeMagic  ChallengeKind = "magic"
)

// Challenge is a pending proof that the requester reads the mail of Email.
type Challenge struct {
	ID     uuid.UUID
	Email  string
	Kind   ChallengeKind
	Locale string
	// PasswordHash is the proposed password. It is empty for ChallengeMagic.
	PasswordHash  string
	RequestIDHMAC []byte
	// CodeHMAC is nil until the first attempt to send the mail.
	CodeHMAC       []byte
	WrongCodeCount int
}

// CreateChallenge inserts challenge, without its mailed secrets.
func (q Queries) CreateChallenge(ctx context.Context, challenge Challenge) error {
	return q.exec(ctx, "create challenge", `
		INSERT INTO challenges (id, email, kind, locale, password_hash, request_id_hmac, expires_at)
		VALUES ($1, $2, $3, $4, nullif($5, ''), $6, now() + $7::interval)`,
		challenge.ID, challenge.Email, challenge.Kind, challenge.Locale, challenge.PasswordHash, challenge.RequestIDHMAC, challengeLifetime)
}

// GetChallengeByID returns the unexpired challenge with id, or ErrNotFound.
func (q Queries) GetChallengeByID(ctx context.Context, id uuid.UUID) (Challenge, error) {
	return q.getChallenge(ctx, `id = $1 AND expires_at > now()`, id)
}

// GetChallengeByToken returns the unexpired challenge with tokenHMAC, or ErrNotFound.
func (q Queries) GetChallengeByToken(ctx context.Context, tokenHMAC []byte) (Challenge, error) {
	return q.getChallenge(ctx, `token_hmac = $1 AND expires_at > now()`, tokenHMAC)
}

// GetChallengeByRequestID returns the unexpired challenge with requestIDHMAC, or ErrNotFound.
func (q Queries) GetChallengeByRequestID(ctx context.Context, requestIDHMAC []byte) (Challenge, error) {
	return q.getChallenge(ctx, `request_id_hmac = $1 AND expires_at > now()`, requestIDHMAC)
}

// GetNewestSignupChallenge returns the newest signup challenge of email, even if expired, or ErrNotFound.
func (q Queries) GetNewestSignupChallenge(ctx context.Context, email string) (Challenge, error) {
	return q.getChallenge(ctx, `email = $1 AND kind = 'signup' ORDER BY created_at DESC LIMIT 1`, email)
}

func (q Queries) getChallenge(ctx context.Context, condition string, value any) (Challenge, error) {
	var c Challenge
	err := q.db.QueryRow(ctx, `
		SELECT id, email, kind, locale, coalesce(password_hash, ''), request_id_hmac, code_hmac, wrong_code_count
		FROM challenges WHERE `+condition, value).
		Scan(&c.ID, &c.Email, &c.Kind, &c.Locale, &c.PasswordHash, &c.RequestIDHMAC, &c.CodeHMAC, &c.WrongCodeCount)
	return c, wrapError("get challenge", err)
}

// SetChallengeSecrets replaces the link token and code of challenge id.
func (q Queries) SetChallengeSecrets(ctx context.Context, id uuid.UUID, tokenHMAC, codeHMAC []byte) error {
	return q.exec(ctx, "set challenge secrets", `UPDATE challenges SET token_hmac = $2, code_hmac = $3 WHERE id = $1`, id, tokenHMAC, codeHMAC)
}

// IncrementWrongCodeCount records a wrong code for challenge id.
func (q Queries) IncrementWrongCodeCount(ctx context.Context, id uuid.UUID) error {
	return q.exec(ctx, "increment wrong code count", `UPDATE challenges SET wrong_code_count = wrong_code_count + 1 WHERE id = $1`, id)
}

// DeleteChallenges deletes every challenge of email and returns their ids.
func (q Queries) DeleteChallenges(ctx context.Context, email string) ([]uuid.UUID, error) {
	rows, _ := q.db.Query(ctx, `DELETE FROM challenges WHERE email = $1 RETURNING id`, email) // CollectRows returns the error.
	ids, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	return ids, wrapError("delete challenges", err)
}
