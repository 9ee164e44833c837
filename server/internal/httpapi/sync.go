package httpapi

import (
	"bytes"
	"context"
	"fmt"
	"net/http"
	"strconv"
	"sync"
	"time"

	"brando/server/internal/api"
)

const (
	maxPushRecordCount = 100
	// A page of 1 MiB takes this long at 28 kbit/s. The server's WriteTimeout would end it sooner.
	pullWriteTimeout = 5 * time.Minute
)

var pullBuffers = sync.Pool{New: func() any { return new(bytes.Buffer) }}

func (h *handler) PushRecords(ctx context.Context, request api.PushRecordsRequestObject) (api.PushRecordsResponseObject, error) {
	if request.Body.Records == nil {
		return nil, errInvalidRequest
	}
	if len(request.Body.Records) > maxPushRecordCount {
		return nil, errPayloadTooLarge
	}
	identity := getIdentity(ctx)
	batch := h.decoder.DecodeBatch(request.Body.Records)
	result, err := h.Store.PushRecords(ctx, identity.SessionID, batch.Records)
	if err != nil {
		return nil, h.Auth.MapSessionError(ctx, identity, err)
	}
	if result.UpsertedCount > 0 {
		h.Publisher.Publish(identity.UserID)
	}
	return api.PushRecords200JSONResponse{Rejected: batch.ListRejections(result.StorageExceeded), ServerTime: time.Now().UnixMilli()}, nil
}

// PullRecords concatenates the stored bodies, which were validated when pushed.
// The generated response type would parse each one again.
func (h *handler) PullRecords(ctx context.Context, request api.PullRecordsRequestObject) (api.PullRecordsResponseObject, error) {
	if request.Params.Since < 0 {
		return nil, errInvalidRequest
	}
	identity := getIdentity(ctx)
	buffer, _ := pullBuffers.Get().(*bytes.Buffer)
	buffer.Reset()

	buffer.WriteString(`{"records":[`)
	separator := ""
	page, err := h.Store.PullRecords(ctx, identity.SessionID, request.Params.Since, func(body []byte) {
		buffer.WriteString(separator)
		buffer.Write(body)
		separator = ","
	})
	if err != nil {
		return nil, h.Auth.MapSessionError(ctx, identity, err)
	}
	fmt.Fprintf(buffer, `],"ts":%d,"hasMore":%t,"serverTime":%d}`, page.Cursor, page.HasMore, time.Now().UnixMilli())
	return pullResponse{body: buffer}, nil
}

// pullResponse holds the JSON of an api.PullResponse in a buffer from pullBuffers.
type pullResponse struct {
	body *bytes.Buffer
}

func (r pullResponse) VisitPullRecordsResponse(w http.ResponseWriter) error {
	defer pullBuffers.Put(r.body)
	// It fails only when the client is gone.
	_ = http.NewResponseController(w).SetWriteDeadline(time.Now().Add(pullWriteTimeout))
	w.Header().Set("Content-Type", "application/json")
	w.Header().Set("Content-Length", strconv.Itoa(r.body.Len()))
	_, _ = w.Write(r.body.Bytes()) // It fails only when the client is gone.
	return nil
}
