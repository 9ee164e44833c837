// Package live carries change signals between replicas, over PostgreSQL's LISTEN and NOTIFY.
package live

import (
	"context"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"brando/server/internal/store"
)

const (
	reconnectDelay = time.Second
	// Each of a user's 20 sessions can have a stream and two that are not yet detected as closed.
	maxSubscriptionsPerUser = 60
)

// Hub delivers the changes that any replica publishes to this replica's subscribers.
type Hub struct {
	store  *store.Store
	logger *slog.Logger

	mutex       sync.Mutex
	subscribers map[uuid.UUID][]chan struct{}
}

// NewHub returns a Hub that delivers nothing until Run is called.
func NewHub(db *store.Store, logger *slog.Logger) *Hub {
	return &Hub{store: db, logger: logger, subscribers: map[uuid.UUID][]chan struct{}{}}
}

// Subscribe returns a channel that receives a value after userID changes.
// Changes coalesce while the value is unread. It returns a *store.RateLimitError
// if userID has too many subscriptions.
func (h *Hub) Subscribe(userID uuid.UUID) (changes <-chan struct{}, unsubscribe func(), err error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if len(h.subscribers[userID]) >= maxSubscriptionsPerUser {
		return nil, nil, &store.RateLimitError{Name: "streams", RetryAfter: time.Minute}
	}
	subscriber := make(chan struct{}, 1)
	h.subscribers[userID] = append(h.subscribers[userID], subscriber)
	return subscriber, func() { h.removeSubscriber(userID, subscriber) }, nil
}

// Run listens until ctx ends. After a reconnection it signals every subscriber,
// because notifications sent in between are lost.
func (h *Hub) Run(ctx context.Context) {
	for {
		err := h.store.ListenForChanges(ctx, h.signalAllUsers, h.signalUser)
		if ctx.Err() != nil {
			return
		}
		h.logger.WarnContext(ctx, "change listener disconnected", "error", err)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
		}
	}
}

func (h *Hub) removeSubscriber(userID uuid.UUID, subscriber chan struct{}) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.subscribers[userID] = slices.DeleteFunc(h.subscribers[userID], func(other chan struct{}) bool { return other == subscriber })
	if len(h.subscribers[userID]) == 0 {
		delete(h.subscribers, userID)
	}
}

func (h *Hub) signalUser(userID uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	signalSubscribers(h.subscribers[userID])
}

func (h *Hub) signalAllUsers() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscribers := range h.subscribers {
		signalSubscribers(subscribers)
	}
}

func signalSubscribers(subscribers []chan struct{}) {
	for _, subscriber := range subscribers {
		select {
		case subscriber <- struct{}{}:
		default:
		}
	}
}
