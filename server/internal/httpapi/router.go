// Package httpapi serves the routes of openapi.yaml.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/cors"

	"brando/server/internal/api"
	"brando/server/internal/auth"
	"brando/server/internal/linkpage"
	"brando/server/internal/live"
	"brando/server/internal/records"
	"brando/server/internal/store"
)

const (
	maxAuthBodyBytes = 4 << 10
	maxPushBodyBytes = 1 << 20
	requestTimeout   = 20 * time.Second
)

// routedMethods omits HEAD, which middleware.GetHead routes as GET.
var routedMethods = []string{http.MethodGet, http.MethodPost, http.MethodDelete}

// Options holds the dependencies and settings of the handler.
type Options struct {
	Store     *store.Store
	Auth      *auth.Service
	Hub       *live.Hub
	Publisher *live.Publisher
	Logger    *slog.Logger
	// CORSOrigins may be empty, which allows no cross-origin request.
	CORSOrigins []string
	// TrustedProxies holds valid CIDR prefixes. If it is empty, X-Forwarded-For is ignored.
	TrustedProxies    []string
	HeartbeatInterval time.Duration
	// ShutdownStarted ends all streams when it is closed, since http.Server.Shutdown would wait for them.
	ShutdownStarted <-chan struct{}
}

// handler implements api.StrictServerInterface.
type handler struct {
	Options
	decoder *records.Decoder
}

// NewHandler returns the handler of all routes.
func NewHandler(options Options) (http.Handler, error) {
	spec, err := api.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load embedded OpenAPI specification: %w", err)
	}
	h := &handler{Options: options, decoder: records.NewDecoder(spec)}
	// The generated default handlers would send err.Error() to the client.
	operations := api.ServerInterfaceWrapper{
		Handler: api.NewStrictHandlerWithOptions(h, nil, api.StrictHTTPServerOptions{
			RequestErrorHandlerFunc:  h.writeRequestError,
			ResponseErrorHandlerFunc: h.writeError,
		}),
		ErrorHandlerFunc: h.writeRequestError,
	}
	validateRequest := h.newRequestValidator(spec)

	router := h.newRouter()
	router.Group(func(router chi.Router) {
		router.Use(limitDuration)
		router.Get("/healthz", operations.GetLiveness)
		router.Get("/readyz", operations.GetReadiness)
	})
	router.Group(func(router chi.Router) {
		router.Use(limitDuration, h.limitBody(maxAuthBodyBytes), h.newClientIPResolver(), h.limitRateByIP, validateRequest)
		router.Post("/auth/signup", operations.SignUp)
		router.Post("/auth/password/reset", operations.ResetPassword)
		router.Post("/auth/magic/request", operations.RequestMagicLink)
		router.Post("/auth/magic/verify", operations.VerifyChallenge)
		router.Post("/auth/login", operations.LogIn)
	})
	router.Group(func(router chi.Router) {
		router.Use(limitDuration, h.authenticate, h.newSessionRateLimiter(), h.limitBody(maxAuthBodyBytes), validateRequest)
		router.Post("/auth/logout", operations.LogOut)
		router.Delete("/account", operations.DeleteAccount)
	})
	// These routes validate their own input: validateRequest would refuse a whole push for one record.
	router.Group(func(router chi.Router) {
		router.Use(h.authenticate, h.newSessionRateLimiter())
		router.With(limitDuration).Get("/sync", operations.PullRecords)
		router.With(limitDuration, h.limitBody(maxPushBodyBytes)).Post("/sync", operations.PushRecords)
		router.Get("/sync/live", operations.StreamChanges)
	})
	if err := linkpage.Mount(router); err != nil {
		return nil, err
	}
	return router, nil
}

// newRouter returns a router with the middleware that all routes share.
func (h *handler) newRouter() chi.Router {
	router := chi.NewRouter()
	router.Use(
		h.logRequest,
		h.recoverPanic,
		middleware.GetHead,
		middleware.SetHeader("Cache-Control", "no-store"),
		middleware.SetHeader("X-Content-Type-Options", "nosniff"),
	)
	// cors allows every origin when AllowedOrigins is empty.
	if len(h.CORSOrigins) > 0 {
		router.Use(cors.Handler(cors.Options{
			AllowedOrigins: h.CORSOrigins,
			AllowedMethods: routedMethods,
			AllowedHeaders: []string{"*"},
			ExposedHeaders: []string{"Retry-After"},
			MaxAge:         int(time.Hour.Seconds()),
		}))
	}
	router.NotFound(h.newErrorHandler(errNotFound))
	router.MethodNotAllowed(h.writeMethodNotAllowed)
	return router
}
