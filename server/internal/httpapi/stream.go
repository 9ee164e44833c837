package httpapi

import (
	"context"
	"io"
	"net/http"
	"time"

	"brando/server/internal/api"
)

const (
	heartbeatComment = ": heartbeat\n\n"
	// Parsers dispatch no event that lacks a data field.
	changedEvent       = "event: changed\ndata: {}\n\n"
	streamWriteTimeout = 10 * time.Second
)

func (h *handler) StreamChanges(ctx context.Context, _ api.StreamChangesRequestObject) (api.StreamChangesResponseObject, error) {
	if err := h.checkStreamSession(ctx); err != nil {
		return nil, err
	}
	changes, unsubscribe, err := h.Hub.Subscribe(getIdentity(ctx).UserID)
	if err != nil {
		return nil, err
	}
	return streamResponse(func(w http.ResponseWriter) {
		defer unsubscribe()
		h.writeEvents(ctx, w, changes)
	}), nil
}

// writeEvents returns when the client disconnects, the session ends or shutdown starts.
func (h *handler) writeEvents(ctx context.Context, w http.ResponseWriter, changes <-chan struct{}) {
	heartbeats := time.NewTicker(h.HeartbeatInterval)
	defer heartbeats.Stop()

	for event := heartbeatComment; writeEvent(w, event) == nil; {
		select {
		case <-changes:
			event = changedEvent
		case <-heartbeats.C:
			if h.checkStreamSession(ctx) != nil {
				return
			}
			event = heartbeatComment
		case <-ctx.Done():
			return
		case <-h.ShutdownStarted:
			return
		}
	}
}

func (h *handler) checkStreamSession(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	return h.Auth.CheckSession(ctx, getIdentity(ctx))
}

// writeEvent sets its own deadline, because the server's WriteTimeout would end the stream.
func writeEvent(w http.ResponseWriter, event string) error {
	controller := http.NewResponseController(w)
	if err := controller.SetWriteDeadline(time.Now().Add(streamWriteTimeout)); err != nil {
		return err
	}
	if _, err := io.WriteString(w, event); err != nil {
		return err
	}
	if err := controller.Flush(); err != nil {
		return err
	}
	return controller.SetWriteDeadline(time.Time{})
}

type streamResponse func(w http.ResponseWriter)

func (writeBody streamResponse) VisitStreamChangesResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "text/event-stream")
	// nginx buffers a proxied response without this header.
	w.Header().Set("X-Accel-Buffering", "no")
	writeBody(w)
	return nil
}
