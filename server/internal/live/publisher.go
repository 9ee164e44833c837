package live

import (
	"context"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"brando/server/internal/store"
)

const (
	flushInterval = 100 * time.Millisecond
	flushTimeout  = 2 * time.Second
)

// Publisher sends changed user ids to every replica's Hub, in batches.
type Publisher struct {
	store  *store.Store
	logger *slog.Logger

	mutex      sync.Mutex
	pendingIDs map[uuid.UUID]struct{}
}

// NewPublisher returns a Publisher that sends nothing until Run is called.
func NewPublisher(db *store.Store, logger *slog.Logger) *Publisher {
	return &Publisher{store: db, logger: logger, pendingIDs: map[uuid.UUID]struct{}{}}
}

// Publish queues userID without blocking. Call it after the change is committed.
func (p *Publisher) Publish(userID uuid.UUID) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.pendingIDs[userID] = struct{}{}
}

// Run flushes the queue periodically, and once more when ctx ends.
func (p *Publisher) Run(ctx context.Context) {
	ticker := time.NewTicker(flushInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ticker.C:
			p.flush(ctx)
		case <-ctx.Done():
			p.flush(ctx)
			return
		}
	}
}

// flush drops the batch on failure: clients also poll, and a Hub signals all subscribers when it reconnects.
func (p *Publisher) flush(ctx context.Context) {
	p.mutex.Lock()
	userIDs := slices.Collect(maps.Keys(p.pendingIDs))
	clear(p.pendingIDs)
	p.mutex.Unlock()

	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), flushTimeout)
	defer cancel()
	if err := p.store.NotifyChanges(ctx, userIDs); err != nil {
		p.logger.WarnContext(ctx, "change notification failed", "user_count", len(userIDs), "error", err)
	}
}
