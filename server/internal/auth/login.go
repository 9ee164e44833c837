package auth

import (
	"context"
	"errors"
	"time"

	"brando/server/internal/store"
)

const refundTimeout = 5 * time.Second

// LogIn returns a new session for the account's password, and an
// *UnverifiedError for the password of the address's newest signup challenge.
// It always runs both comparisons, so timing reveals neither.
func (s *Service) LogIn(ctx context.Context, emailInput, passwordInput string) (Session, error) {
	email, err := normalizeAddress(emailInput)
	if err != nil {
		return Session{}, err
	}
	password, err := normalizePassword(passwordInput)
	if err != nil {
		return Session{}, ErrInvalidCredentials
	}
	user, err := s.Store.GetUserByEmail(ctx, email)
	if err != nil && !errors.Is(err, store.ErrNotFound) {
		return Session{}, err
	}
	signup, err := s.Store.GetNewestSignupChallenge(ctx, email)
	if err != nil && !errors.Is(err, store.ErrNotFound) {
		return Session{}, err
	}

	// Counting before the comparison keeps concurrent guesses within the limit.
	subject := s.Secrets.hashRateSubject(email)
	if err := s.Store.ConsumeRateLimit(ctx, wrongPasswords, subject); err != nil {
		return Session{}, err
	}
	matches, err := s.Passwords.compareHashes(ctx, password, user.PasswordHash, signup.PasswordHash)
	if err != nil {
		return Session{}, errors.Join(err, s.refundPasswordAttempt(ctx, subject))
	}
	matchesAccount, matchesSignup := matches[0], matches[1]
	if !matchesAccount && !matchesSignup {
		return Session{}, ErrInvalidCredentials
	}
	if err := s.refundPasswordAttempt(ctx, subject); err != nil {
		return Session{}, err
	}

	if matchesAccount {
		return s.createPasswordSession(ctx, user)
	}
	return Session{}, s.reissueSignup(ctx, signup)
}

// refundPasswordAttempt runs even after ctx ends. Otherwise a client that times
// out on a busy server would lock its user out with the correct password.
func (s *Service) refundPasswordAttempt(ctx context.Context, subject []byte) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), refundTimeout)
	defer cancel()
	return s.Store.RefundRateLimit(ctx, wrongPasswords, subject)
}

// createPasswordSession fails if a reset or deletion of user committed during the comparison.
func (s *Service) createPasswordSession(ctx context.Context, user store.User) (session Session, err error) {
	err = s.Store.WithAddressLock(ctx, user.Email, func(tx store.Tx) error {
		current, err := tx.GetUserByEmail(ctx, user.Email)
		if err != nil && !errors.Is(err, store.ErrNotFound) {
			return err
		}
		if current != user {
			return ErrInvalidCredentials
		}
		session, err = s.createSession(ctx, tx, user)
		return err
	})
	return session, err
}

// reissueSignup returns an *UnverifiedError for a new challenge that inherits
// the password of signup, or for signup itself at the mail limit.
func (s *Service) reissueSignup(ctx context.Context, signup store.Challenge) error {
	requestID, err := s.createChallenge(ctx, signup)
	if _, isRateLimited := errors.AsType[*store.RateLimitError](err); isRateLimited {
		return &UnverifiedError{RequestID: s.Secrets.deriveRequestID(signup.ID)}
	}
	if err != nil {
		return err
	}
	return &UnverifiedError{RequestID: requestID}
}
