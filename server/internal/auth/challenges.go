package auth

import (
	"context"

	"github.com/google/uuid"

	"brando/server/internal/store"
)

// ChallengeRequest is the unvalidated input of a signup, reset or magic link request.
type ChallengeRequest struct {
	Kind   store.ChallengeKind
	Email  string
	Locale string
	// Password is ignored for store.ChallengeMagic.
	Password string
}

// RequestChallenge queues a challenge's mail and returns its requestId. It never
// reads the users table, so neither result nor timing reveals an account.
func (s *Service) RequestChallenge(ctx context.Context, request ChallengeRequest) (requestID string, err error) {
	email, err := normalizeAddress(request.Email)
	if err != nil {
		return "", err
	}
	challenge := store.Challenge{Email: email, Kind: request.Kind, Locale: request.Locale}
	if request.Kind != store.ChallengeMagic {
		if challenge.PasswordHash, err = s.hashProposedPassword(ctx, email, request.Password); err != nil {
			return "", err
		}
	}
	return s.createChallenge(ctx, challenge)
}

// hashProposedPassword checks the mail limits first, so that an over-rate request costs no bcrypt time.
func (s *Service) hashProposedPassword(ctx context.Context, email, input string) (string, error) {
	password, err := normalizePassword(input)
	if err != nil {
		return "", err
	}
	for _, limit := range mailLimits {
		if err := s.Store.CheckRateLimit(ctx, limit, s.Secrets.hashRateSubject(email)); err != nil {
			return "", err
		}
	}
	return s.Passwords.generateHash(ctx, password)
}

// createChallenge stores challenge under a new id and requestId, and queues its mail.
func (s *Service) createChallenge(ctx context.Context, challenge store.Challenge) (requestID string, err error) {
	challenge.ID = uuid.New()
	requestID = s.Secrets.deriveRequestID(challenge.ID)
	challenge.RequestIDHMAC = s.Secrets.hashRequestID(requestID)

	err = s.Store.WithAddressLock(ctx, challenge.Email, func(tx store.Tx) error {
		for _, limit := range mailLimits {
			if err := tx.ConsumeRateLimit(ctx, limit, s.Secrets.hashRateSubject(challenge.Email)); err != nil {
				return err
			}
		}
		if err := tx.CreateChallenge(ctx, challenge); err != nil {
			return err
		}
		return s.MailQueue.EnqueueChallengeMail(ctx, tx, challenge.ID)
	})
	if err != nil {
		return "", err
	}
	return requestID, nil
}

// deleteChallenges deletes every challenge of email together with its mail job.
func (s *Service) deleteChallenges(ctx context.Context, tx store.Tx, email string) error {
	challengeIDs, err := tx.DeleteChallenges(ctx, email)
	if err != nil {
		return err
	}
	for _, challengeID := range challengeIDs {
		if err := s.MailQueue.DeleteChallengeMail(ctx, tx, challengeID); err != nil {
			return err
		}
	}
	return nil
}
