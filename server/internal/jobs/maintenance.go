package jobs

import (
	"context"
	"time"

	"github.com/riverqueue/river"

	"brando/server/internal/store"
)

const (
	purgeInterval        = 15 * time.Minute
	storageCheckInterval = 24 * time.Hour
	maintenanceTimeout   = 10 * time.Minute
	maxAccountBytes      = 50 << 20
)

// newPeriodicJob also runs when a replica becomes leader, because that restarts the interval.
func newPeriodicJob(interval time.Duration, args river.JobArgs) *river.PeriodicJob {
	return river.NewPeriodicJob(
		river.PeriodicInterval(interval),
		func() (river.JobArgs, *river.InsertOpts) { return args, &river.InsertOpts{MaxAttempts: 3} },
		&river.PeriodicJobOpts{RunOnStart: true},
	)
}

type purgeArgs struct{}

func (purgeArgs) Kind() string { return "purge" }

type purgeWorker struct {
	river.WorkerDefaults[purgeArgs]
	store *store.Store
}

func (*purgeWorker) Timeout(*river.Job[purgeArgs]) time.Duration { return maintenanceTimeout }

func (w *purgeWorker) Work(ctx context.Context, _ *river.Job[purgeArgs]) error {
	return w.store.PurgeExpiredRows(ctx)
}

type storageCheckArgs struct{}

func (storageCheckArgs) Kind() string { return "storage_check" }

type storageCheckWorker struct {
	river.WorkerDefaults[storageCheckArgs]
	store *store.Store
}

func (*storageCheckWorker) Timeout(*river.Job[storageCheckArgs]) time.Duration {
	return maintenanceTimeout
}

// Work covers two intervals, so that one failed run skips no account.
func (w *storageCheckWorker) Work(ctx context.Context, _ *river.Job[storageCheckArgs]) error {
	return w.store.UpdateStorageFlags(ctx, maxAccountBytes, time.Now().Add(-2*storageCheckInterval))
}
