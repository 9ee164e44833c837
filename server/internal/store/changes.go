package store

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

const (
	changeChannel = "record_changes"
	// A NOTIFY payload must be under 8,000 bytes, and an id with its separator takes 37.
	maxIDsPerNotification = 200
	listenerPingInterval  = 30 * time.Second
	listenerPingTimeout   = 5 * time.Second
)

// NotifyChanges tells every replica's ListenForChanges that userIDs changed.
// It is not a method of Tx, because NOTIFY serializes the commits that contain it.
func (s *Store) NotifyChanges(ctx context.Context, userIDs []uuid.UUID) error {
	for batch := range slices.Chunk(userIDs, maxIDsPerNotification) {
		payload := strings.Join(uuid.UUIDs(batch).Strings(), ",")
		if err := s.exec(ctx, "notify changes", `SELECT pg_notify($1, $2)`, changeChannel, payload); err != nil {
			return err
		}
	}
	return nil
}

// ListenForChanges opens an unpooled connection, calls onListening, and then
// calls onChange for each notified user until the connection fails or ctx ends.
func (s *Store) ListenForChanges(ctx context.Context, onListening func(), onChange func(userID uuid.UUID)) (err error) {
	conn, err := pgx.ConnectConfig(ctx, s.pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("connect listener: %w", err)
	}
	defer func() { err = errors.Join(err, conn.Close(ctx)) }()
	if _, err := conn.Exec(ctx, "LISTEN "+changeChannel); err != nil {
		return fmt.Errorf("listen on %s: %w", changeChannel, err)
	}
	onListening()

	for {
		payload, err := waitForPayload(ctx, conn)
		if err != nil {
			return fmt.Errorf("wait for notification: %w", err)
		}
		for text := range strings.SplitSeq(payload, ",") {
			userID, err := uuid.Parse(text)
			if err != nil {
				return fmt.Errorf("parse notification: %w", err)
			}
			onChange(userID)
		}
	}
}

// waitForPayload pings an idle conn, because a half-open connection reports no error by itself.
func waitForPayload(ctx context.Context, conn *pgx.Conn) (string, error) {
	for {
		waitCtx, cancelWait := context.WithTimeout(ctx, listenerPingInterval)
		notification, err := conn.WaitForNotification(waitCtx)
		cancelWait()
		if err == nil {
			return notification.Payload, nil
		}
		if !errors.Is(err, context.DeadlineExceeded) {
			return "", err
		}

		pingCtx, cancelPing := context.WithTimeout(ctx, listenerPingTimeout)
		err = conn.Ping(pingCtx)
		cancelPing()
		if err != nil {
			return "", err
		}
	}
}
