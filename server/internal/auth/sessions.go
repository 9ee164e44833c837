package auth

import (
	"context"
	"encoding/hex"
	"errors"
	"time"

	"github.com/google/uuid"

	"brando/server/internal/store"
)

// Session is what a client receives when it signs in.
type Session struct {
	Token  string
	UserID uuid.UUID
	Email  string
}

func (s *Service) createSession(ctx context.Context, tx store.Tx, user store.User) (Session, error) {
	sessionID, err := tx.CreateSession(ctx, user.ID)
	if err != nil {
		return Session{}, err
	}
	token, err := s.Tokens.Sign(Identity{UserID: user.ID, SessionID: sessionID}, time.Now())
	return Session{Token: token, UserID: user.ID, Email: user.Email}, err
}

// Authenticate checks the signature and expiry of token. It does not check the
// sessions row: each operation does that in its own statement.
func (s *Service) Authenticate(ctx context.Context, token string) (Identity, error) {
	identity, isExpired, err := s.Tokens.parse(token)
	if isExpired {
		return Identity{}, s.MapSessionError(ctx, identity, store.ErrNoSession)
	}
	return identity, err
}

// MapSessionError translates store.ErrNoSession to ErrAccountDeleted or
// ErrSessionExpired. It returns any other err unchanged.
func (s *Service) MapSessionError(ctx context.Context, identity Identity, err error) error {
	if !errors.Is(err, store.ErrNoSession) {
		return err
	}
	isDeleted, err := s.Store.IsUserDeleted(ctx, identity.UserID)
	switch {
	case err != nil:
		return err
	case isDeleted:
		return ErrAccountDeleted
	}
	return ErrSessionExpired
}

// CheckSession returns ErrAccountDeleted or ErrSessionExpired if the session of identity has ended.
func (s *Service) CheckSession(ctx context.Context, identity Identity) error {
	return s.MapSessionError(ctx, identity, s.Store.CheckSession(ctx, identity.SessionID))
}

// LogOut revokes the session of identity, or all sessions of its user if allDevices is true.
func (s *Service) LogOut(ctx context.Context, identity Identity, allDevices bool) error {
	if err := s.CheckSession(ctx, identity); err != nil {
		return err
	}
	if !allDevices {
		return s.Store.DeleteSession(ctx, identity.SessionID)
	}
	if err := s.Store.DeleteUserSessions(ctx, identity.UserID); err != nil {
		return err
	}
	s.OnSessionsRevoked(identity.UserID)
	return nil
}

// DeleteAccount deletes everything stored for the user of identity, in one transaction.
func (s *Service) DeleteAccount(ctx context.Context, identity Identity) error {
	user, err := s.Store.GetUserByID(ctx, identity.UserID)
	if errors.Is(err, store.ErrNotFound) {
		err = store.ErrNoSession
	}
	if err != nil {
		return s.MapSessionError(ctx, identity, err)
	}

	err = s.Store.WithAddressLock(ctx, user.Email, func(tx store.Tx) error {
		if err := tx.CheckSession(ctx, identity.SessionID); err != nil {
			return err
		}
		if err := s.deleteChallenges(ctx, tx, user.Email); err != nil {
			return err
		}
		if err := s.MailQueue.DeletePasswordNotices(ctx, tx, user.ID); err != nil {
			return err
		}
		if err := tx.DeleteRateCounters(ctx, s.Secrets.hashRateSubject(user.Email)); err != nil {
			return err
		}
		if err := tx.DeleteUser(ctx, user.ID); err != nil {
			return err
		}
		// Operators replay deletions from this line after a restore: see docs/deployment.md.
		// It precedes the commit, because a crash or a lost connection can hide a commit's success.
		s.Logger.InfoContext(ctx, "account deleted", "user_id_hash", hex.EncodeToString(store.HashUserID(user.ID)))
		return nil
	})
	if err != nil {
		return s.MapSessionError(ctx, identity, err)
	}
	s.OnSessionsRevoked(user.ID)
	return nil
}
