package jobs

import (
	"context"
	"errors"
	"log/slog"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/rivertype"

	"brando/server/internal/mail"
)

// warningHandler drops records below slog.LevelWarn: River logs its job counts at info level every few seconds.
type warningHandler struct {
	slog.Handler
}

func (h warningHandler) Enabled(ctx context.Context, level slog.Level) bool {
	return level >= slog.LevelWarn && h.Handler.Enabled(ctx, level)
}

// errorHandler logs failed attempts at a level that operators alert on.
type errorHandler struct {
	logger *slog.Logger
}

// HandleError also cancels a mail whose recipient is refused. A worker must not do
// that with river.JobCancel, which bypasses this handler: a misconfigured relay
// refuses every recipient, and that has to reach the log.
func (h errorHandler) HandleError(ctx context.Context, job *rivertype.JobRow, err error) *river.ErrorHandlerResult {
	h.logger.WarnContext(ctx, "job failed", "kind", job.Kind, "attempt", job.Attempt, "error", err)
	return &river.ErrorHandlerResult{SetCancelled: errors.Is(err, mail.ErrRecipientRefused)}
}

func (h errorHandler) HandlePanic(ctx context.Context, job *rivertype.JobRow, value any, stack string) *river.ErrorHandlerResult {
	h.logger.ErrorContext(ctx, "job panicked", "kind", job.Kind, "panic", value, "stack", stack)
	return nil
}
