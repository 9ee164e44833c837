// Package auth implements challenges, passwords, sessions and account deletion.
package auth

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"brando/server/internal/store"
)

// The expected failures of a Service.
var (
	ErrInvalidEmail       = errors.New("email is not a valid address")
	ErrInvalidPassword    = errors.New("password must have from 8 code points to 72 bytes")
	ErrInvalidChallenge   = errors.New("challenge is unknown, expired or consumed, or its code is wrong")
	ErrInvalidCredentials = errors.New("email or password is wrong")
	ErrSessionExpired     = errors.New("session is expired, revoked or unknown")
	ErrAccountDeleted     = errors.New("account is deleted")
)

// UnverifiedError reports a login with the password of a pending signup.
type UnverifiedError struct {
	// RequestID identifies the challenge that activates the password.
	RequestID string
}

func (*UnverifiedError) Error() string { return "email is not verified" }

var (
	requestsPerIP  = store.RateLimit{Name: "auth_requests", MaxCount: 60, Window: time.Minute}
	wrongCodes     = store.RateLimit{Name: "wrong_codes", MaxCount: 10, Window: 24 * time.Hour}
	wrongPasswords = store.RateLimit{Name: "wrong_passwords", MaxCount: 10, Window: 15 * time.Minute}
	// The longer window comes first, so that Retry-After covers both.
	mailLimits = []store.RateLimit{
		{Name: "mail_per_hour", MaxCount: 5, Window: time.Hour},
		{Name: "mail_per_minute", MaxCount: 1, Window: time.Minute},
	}
)

// MailQueue changes mail jobs within the transaction that causes the change.
type MailQueue interface {
	EnqueueChallengeMail(ctx context.Context, tx store.Tx, challengeID uuid.UUID) error
	EnqueuePasswordNotice(ctx context.Context, tx store.Tx, userID uuid.UUID, locale string) error
	DeleteChallengeMail(ctx context.Context, tx store.Tx, challengeID uuid.UUID) error
	DeletePasswordNotices(ctx context.Context, tx store.Tx, userID uuid.UUID) error
}

// Service implements the authentication and account routes. All fields are required.
type Service struct {
	Store     *store.Store
	MailQueue MailQueue
	Passwords *Passwords
	Tokens    *Tokens
	Secrets   Secrets
	Logger    *slog.Logger
	// OnSessionsRevoked is called after a commit that ended sessions of userID.
	OnSessionsRevoked func(userID uuid.UUID)
}

// ConsumeIPLimit counts one authentication request from clientIP, or returns a *store.RateLimitError.
func (s *Service) ConsumeIPLimit(ctx context.Context, clientIP string) error {
	return s.Store.ConsumeRateLimit(ctx, requestsPerIP, s.Secrets.hashRateSubject(clientIP))
}
