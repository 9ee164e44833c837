package auth

import (
	"context"
	"crypto/hmac"
	"errors"
	"strings"

	"brando/server/internal/store"
)

const maxWrongCodesPerChallenge = 5

// Proof is either a Token with an optional RequestID, or a Code with its RequestID.
type Proof struct {
	Token, Code, RequestID string
}

// Verification is the result of a verified challenge.
type Verification struct {
	Session
	// PasswordDiscarded means that the challenge proposed a password, and the proof lacked its requestId.
	PasswordDiscarded bool
}

// VerifyChallenge consumes all challenges of the proven address, creates its
// user if absent, and returns a new session.
func (s *Service) VerifyChallenge(ctx context.Context, proof Proof) (Verification, error) {
	challenge, err := s.checkProof(ctx, proof)
	if err != nil {
		return Verification{}, mapMissingChallenge(err)
	}
	// Reading the mail does not prove who chose the password: holding the requestId does.
	isRequester := hmac.Equal(challenge.RequestIDHMAC, s.Secrets.hashRequestID(proof.RequestID))
	hasPassword := challenge.PasswordHash != ""
	activatesPassword := hasPassword && isRequester

	var session Session
	var isNewUser bool
	err = s.Store.WithAddressLock(ctx, challenge.Email, func(tx store.Tx) error {
		// A concurrent verification may have consumed the challenge.
		if _, err := tx.GetChallengeByID(ctx, challenge.ID); err != nil {
			return err
		}
		if err := s.deleteChallenges(ctx, tx, challenge.Email); err != nil {
			return err
		}
		var user store.User
		if user, isNewUser, err = getOrCreateUser(ctx, tx, challenge.Email); err != nil {
			return err
		}
		if activatesPassword {
			if err := s.activatePassword(ctx, tx, user, challenge, isNewUser); err != nil {
				return err
			}
		}
		session, err = s.createSession(ctx, tx, user)
		return err
	})
	if err != nil {
		return Verification{}, mapMissingChallenge(err)
	}
	if activatesPassword && !isNewUser {
		s.OnSessionsRevoked(session.UserID)
	}
	return Verification{Session: session, PasswordDiscarded: hasPassword && !isRequester}, nil
}

// checkProof returns the unexpired challenge that proof answers.
func (s *Service) checkProof(ctx context.Context, proof Proof) (store.Challenge, error) {
	if proof.Token != "" {
		return s.Store.GetChallengeByToken(ctx, s.Secrets.hashToken(proof.Token))
	}
	challenge, err := s.Store.GetChallengeByRequestID(ctx, s.Secrets.hashRequestID(proof.RequestID))
	if err != nil {
		return store.Challenge{}, err
	}
	return challenge, s.checkCode(ctx, challenge, strings.Join(strings.Fields(proof.Code), ""))
}

// checkCode compares and counts under the address lock, so concurrent guesses cannot exceed a limit.
func (s *Service) checkCode(ctx context.Context, challenge store.Challenge, code string) error {
	subject := s.Secrets.hashRateSubject(challenge.Email)
	isCorrect := false
	err := s.Store.WithAddressLock(ctx, challenge.Email, func(tx store.Tx) error {
		current, err := tx.GetChallengeByID(ctx, challenge.ID)
		if err != nil {
			return err
		}
		if current.WrongCodeCount >= maxWrongCodesPerChallenge {
			return ErrInvalidChallenge
		}
		if err := tx.CheckRateLimit(ctx, wrongCodes, subject); err != nil {
			return err
		}
		if isCorrect = hmac.Equal(current.CodeHMAC, s.Secrets.hashCode(current.ID, code)); isCorrect {
			return nil
		}
		if err := tx.IncrementWrongCodeCount(ctx, current.ID); err != nil {
			return err
		}
		return tx.ConsumeRateLimit(ctx, wrongCodes, subject)
	})
	if err == nil && !isCorrect {
		return ErrInvalidChallenge
	}
	return err
}

// activatePassword makes the proposed password of challenge the password of
// user. For an existing user it revokes all sessions and queues a notice.
func (s *Service) activatePassword(ctx context.Context, tx store.Tx, user store.User, challenge store.Challenge, isNewUser bool) error {
	if err := tx.SetPasswordHash(ctx, user.ID, challenge.PasswordHash); err != nil {
		return err
	}
	if err := tx.ResetRateLimit(ctx, wrongPasswords, s.Secrets.hashRateSubject(user.Email)); err != nil {
		return err
	}
	if isNewUser {
		return nil
	}
	if err := tx.DeleteUserSessions(ctx, user.ID); err != nil {
		return err
	}
	return s.MailQueue.EnqueuePasswordNotice(ctx, tx, user.ID, challenge.Locale)
}

func getOrCreateUser(ctx context.Context, tx store.Tx, email string) (user store.User, isNew bool, err error) {
	user, err = tx.GetUserByEmail(ctx, email)
	if !errors.Is(err, store.ErrNotFound) {
		return user, false, err
	}
	user, err = tx.CreateUser(ctx, email)
	return user, true, err
}

func mapMissingChallenge(err error) error {
	if errors.Is(err, store.ErrNotFound) {
		return ErrInvalidChallenge
	}
	return err
}
