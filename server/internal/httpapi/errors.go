package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/go-chi/chi/v5"

	"brando/server/internal/api"
	"brando/server/internal/auth"
	"brando/server/internal/store"
)

var (
	errInvalidRequest   = errors.New("request does not match the API specification")
	errNotFound         = errors.New("route does not exist")
	errMethodNotAllowed = errors.New("route does not allow the method")
	errPayloadTooLarge  = errors.New("request exceeds a size limit")
	// httprate sets Retry-After itself.
	errSessionRateLimited = errors.New("session exceeds its request rate")
)

var sentinelResponses = []struct {
	err    error
	status int
	code   api.ErrorCode
}{
	{errInvalidRequest, http.StatusBadRequest, api.ErrorCodeInvalidRequest},
	{auth.ErrInvalidEmail, http.StatusBadRequest, api.ErrorCodeInvalidEmail},
	{auth.ErrInvalidPassword, http.StatusBadRequest, api.ErrorCodeInvalidPassword},
	{auth.ErrInvalidChallenge, http.StatusBadRequest, api.ErrorCodeInvalidChallenge},
	{auth.ErrInvalidCredentials, http.StatusUnauthorized, api.ErrorCodeInvalidCredentials},
	{auth.ErrSessionExpired, http.StatusUnauthorized, api.ErrorCodeSessionExpired},
	{auth.ErrAccountDeleted, http.StatusUnauthorized, api.ErrorCodeAccountDeleted},
	{errNotFound, http.StatusNotFound, api.ErrorCodeNotFound},
	{errMethodNotAllowed, http.StatusMethodNotAllowed, api.ErrorCodeMethodNotAllowed},
	{errPayloadTooLarge, http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge},
	{errSessionRateLimited, http.StatusTooManyRequests, api.ErrorCodeRateLimited},
	{context.Canceled, http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable},
	{context.DeadlineExceeded, http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable},
}

// mapError is the only translation of errors to responses.
func mapError(err error) (status int, body api.APIError) {
	for _, response := range sentinelResponses {
		if errors.Is(err, response.err) {
			return response.status, api.APIError{Code: response.code}
		}
	}
	if unverified, ok := errors.AsType[*auth.UnverifiedError](err); ok {
		return http.StatusForbidden, api.APIError{Code: api.ErrorCodeEmailUnverified, RequestID: unverified.RequestID}
	}
	if _, ok := errors.AsType[*store.RateLimitError](err); ok {
		return http.StatusTooManyRequests, api.APIError{Code: api.ErrorCodeRateLimited}
	}
	if store.IsUnavailable(err) {
		return http.StatusServiceUnavailable, api.APIError{Code: api.ErrorCodeServiceUnavailable}
	}
	return http.StatusInternalServerError, api.APIError{Code: api.ErrorCodeInternalError}
}

func (h *handler) writeError(w http.ResponseWriter, r *http.Request, err error) {
	status, body := mapError(err)
	isClientGone := errors.Is(r.Context().Err(), context.Canceled)
	if status >= http.StatusInternalServerError && !isClientGone {
		h.Logger.ErrorContext(r.Context(), "request failed", "route", getRoutePattern(r), "error", err)
	}
	if rateErr, ok := errors.AsType[*store.RateLimitError](err); ok {
		w.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(rateErr.RetryAfter.Seconds()))))
	}
	if status == http.StatusUnauthorized {
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(body) // It fails only when the client is gone.
}

// writeRequestError answers a decoding or validation error. It discards err, whose text can quote the body.
func (h *handler) writeRequestError(w http.ResponseWriter, r *http.Request, err error) {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		h.writeError(w, r, errPayloadTooLarge)
		return
	}
	h.writeError(w, r, errInvalidRequest)
}

// writeMethodNotAllowed lists the route's methods in Allow, which chi does only in its default handler.
func (h *handler) writeMethodNotAllowed(w http.ResponseWriter, r *http.Request) {
	routes := chi.RouteContext(r.Context()).Routes
	for _, method := range routedMethods {
		if !routes.Match(chi.NewRouteContext(), method, r.URL.Path) {
			continue
		}
		w.Header().Add("Allow", method)
		if method == http.MethodGet {
			w.Header().Add("Allow", http.MethodHead)
		}
	}
	h.writeError(w, r, errMethodNotAllowed)
}

func (h *handler) newErrorHandler(err error) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) { h.writeError(w, r, err) }
}
