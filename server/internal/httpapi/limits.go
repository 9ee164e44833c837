package httpapi

import (
	"context"
	"io"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"
)

const (
	maxSessionRequestsPerMinute = 120
	// Eight times the push limit covers 100 records of the largest size.
	maxDiscardFactor = 8
)

// limitDuration replaces chi's Timeout, which writes a second status after writeError.
func limitDuration(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		ctx, cancel := context.WithTimeout(r.Context(), requestTimeout)
		defer cancel()
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}

// limitBody refuses a declared length over maxBytes, and fails the read of a longer chunked body.
func (h *handler) limitBody(maxBytes int64) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			if r.ContentLength > maxBytes {
				// An unread body resets the connection, and a client that is still sending never sees the status.
				if r.ContentLength <= maxDiscardFactor*maxBytes {
					_, _ = io.Copy(io.Discard, r.Body) // It fails only when the client is gone or times out.
				}
				h.writeError(w, r, errPayloadTooLarge)
				return
			}
			http.MaxBytesHandler(next, maxBytes).ServeHTTP(w, r)
		})
	}
}

func (h *handler) newClientIPResolver() func(http.Handler) http.Handler {
	if len(h.TrustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	return middleware.ClientIPFromXFF(h.TrustedProxies...)
}

// limitRateByIP counts in PostgreSQL, across replicas. An IPv6 /64 counts as one client.
func (h *handler) limitRateByIP(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		clientIP := httprate.CanonicalizeIP(middleware.GetClientIP(r.Context()))
		if err := h.Auth.ConsumeIPLimit(r.Context(), clientIP); err != nil {
			h.writeError(w, r, err)
			return
		}
		next.ServeHTTP(w, r)
	})
}

// newSessionRateLimiter returns a middleware with its own in-memory counters. It must follow authenticate.
func (h *handler) newSessionRateLimiter() func(http.Handler) http.Handler {
	return httprate.LimitBy(maxSessionRequestsPerMinute, time.Minute,
		func(r *http.Request) (string, error) { return getIdentity(r.Context()).SessionID.String(), nil },
		httprate.WithLimitHandler(h.newErrorHandler(errSessionRateLimited)),
		httprate.WithResponseHeaders(httprate.ResponseHeaders{RetryAfter: "Retry-After"}),
	)
}
