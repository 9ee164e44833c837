package jobs

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"brando/server/internal/auth"
	"brando/server/internal/mail"
	"brando/server/internal/store"
)

// These attempts span the 15 minutes of a challenge. River's default backoff would make only five.
const (
	maxChallengeMailAttempts   = 50
	maxChallengeMailRetryDelay = 30 * time.Second
)

type challengeMailArgs struct {
	ChallengeID uuid.UUID `json:"challengeId"`
}

func (challengeMailArgs) Kind() string { return "challenge_mail" }

func (challengeMailArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{MaxAttempts: maxChallengeMailAttempts}
}

type challengeMailWorker struct {
	river.WorkerDefaults[challengeMailArgs]
	store   *store.Store
	sender  *mail.Sender
	secrets auth.Secrets
}

func (*challengeMailWorker) NextRetry(job *river.Job[challengeMailArgs]) time.Time {
	return time.Now().Add(min(time.Duration(job.Attempt)*time.Second, maxChallengeMailRetryDelay))
}

// Work generates new secrets on each attempt, so that they are never stored in plain text.
func (w *challengeMailWorker) Work(ctx context.Context, job *river.Job[challengeMailArgs]) error {
	challenge, err := w.store.GetChallengeByID(ctx, job.Args.ChallengeID)
	if err != nil {
		return cancelIfNotFound(err)
	}
	kind, err := w.selectMailKind(ctx, challenge)
	if err != nil {
		return err
	}
	secrets := w.secrets.GenerateMailedSecrets(challenge.ID)
	if err := w.store.SetChallengeSecrets(ctx, challenge.ID, secrets.TokenHMAC, secrets.CodeHMAC); err != nil {
		return err
	}
	return w.sender.Send(ctx, mail.Message{
		To: challenge.Email, Locale: challenge.Locale, Kind: kind, Token: secrets.Token, Code: secrets.Code,
	})
}

func (w *challengeMailWorker) selectMailKind(ctx context.Context, challenge store.Challenge) (mail.Kind, error) {
	if challenge.Kind == store.ChallengeMagic {
		return mail.KindMagicLink, nil
	}
	if challenge.Kind == store.ChallengeReset {
		return mail.KindPasswordReset, nil
	}
	_, err := w.store.GetUserByEmail(ctx, challenge.Email)
	if errors.Is(err, store.ErrNotFound) {
		return mail.KindSignup, nil
	}
	return mail.KindSignupOfExistingAccount, err
}

type passwordNoticeArgs struct {
	UserID uuid.UUID `json:"userId"`
	Locale string    `json:"locale,omitempty"`
}

func (passwordNoticeArgs) Kind() string { return "password_notice" }

type passwordNoticeWorker struct {
	river.WorkerDefaults[passwordNoticeArgs]
	store  *store.Store
	sender *mail.Sender
}

func (w *passwordNoticeWorker) Work(ctx context.Context, job *river.Job[passwordNoticeArgs]) error {
	user, err := w.store.GetUserByID(ctx, job.Args.UserID)
	if err != nil {
		return cancelIfNotFound(err)
	}
	return w.sender.Send(ctx, mail.Message{To: user.Email, Locale: job.Args.Locale, Kind: mail.KindPasswordNotice})
}

// cancelIfNotFound stops the retries of a job whose row is gone or expired.
func cancelIfNotFound(err error) error {
	if errors.Is(err, store.ErrNotFound) {
		return river.JobCancel(err)
	}
	return err
}
