// Package server connects the server's components and controls their lifetime.
package server

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"

	"brando/server/internal/auth"
	"brando/server/internal/httpapi"
	"brando/server/internal/jobs"
	"brando/server/internal/live"
	"brando/server/internal/mail"
	"brando/server/internal/store"
)

const (
	readHeaderTimeout = 5 * time.Second
	idleTimeout       = 2 * time.Minute
	maxHeaderBytes    = 16 << 10
	// The sum of these is below the 30 seconds that orchestrators commonly allow.
	httpShutdownTimeout  = 15 * time.Second
	queueShutdownTimeout = 10 * time.Second
)

// Config holds the validated settings of a replica.
type Config struct {
	DatabaseURL          string
	DatabasePoolSize     int32
	TokenSecret          string
	PreviousTokenSecrets []string
	Mail                 mail.Config
	CORSOrigins          []string
	TrustedProxies       []string
	BcryptCost           int
	HeartbeatInterval    time.Duration
	// TransferTimeout limits reading a request, and writing a response other than a pull or a stream.
	TransferTimeout time.Duration
}

// Run migrates the database and serves on listener until ctx ends. It then
// stops HTTP, the job queue and the pool, in that order.
func Run(ctx context.Context, config Config, listener net.Listener, logger *slog.Logger) (err error) {
	sender, err := mail.NewSender(config.Mail)
	if err != nil {
		return fmt.Errorf("configure mail: %w", err)
	}
	passwords, err := auth.NewPasswords(config.BcryptCost)
	if err != nil {
		return err
	}
	pool, err := store.OpenPool(ctx, config.DatabaseURL, config.DatabasePoolSize)
	if err != nil {
		return err
	}
	defer pool.Close()
	db := store.New(pool)
	if err := db.Migrate(ctx, logger); err != nil {
		return err
	}

	secrets := auth.NewSecrets(config.TokenSecret)
	queue, err := jobs.NewQueue(pool, sender, secrets, logger)
	if err != nil {
		return err
	}
	hub, publisher := live.NewHub(db, logger), live.NewPublisher(db, logger)
	handler, err := httpapi.NewHandler(httpapi.Options{
		Store: db,
		Auth: &auth.Service{
			Store:             db,
			MailQueue:         queue,
			Passwords:         passwords,
			Tokens:            auth.NewTokens(config.TokenSecret, config.PreviousTokenSecrets...),
			Secrets:           secrets,
			Logger:            logger,
			OnSessionsRevoked: publisher.Publish,
		},
		Hub:               hub,
		Publisher:         publisher,
		Logger:            logger,
		CORSOrigins:       config.CORSOrigins,
		TrustedProxies:    config.TrustedProxies,
		HeartbeatInterval: config.HeartbeatInterval,
		ShutdownStarted:   ctx.Done(),
	})
	if err != nil {
		return err
	}

	if err := queue.Start(ctx); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, stopWithin(ctx, queueShutdownTimeout, queue.Stop)) }()
	stopLiveUpdates := startInBackground(ctx, hub.Run, publisher.Run)
	defer stopLiveUpdates()

	logger.InfoContext(ctx, "server started", "address", listener.Addr().String())
	return serveHTTP(ctx, listener, &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       config.TransferTimeout,
		WriteTimeout:      config.TransferTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	})
}

// serveHTTP serves until ctx ends, and then waits for the requests in progress.
func serveHTTP(ctx context.Context, listener net.Listener, server *http.Server) error {
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}
	if err := stopWithin(ctx, httpShutdownTimeout, server.Shutdown); err != nil {
		return errors.Join(fmt.Errorf("drain HTTP requests: %w", err), server.Close())
	}
	return nil
}

// startInBackground runs tasks until stop is called, even after ctx ends, so that they outlive the HTTP drain.
func startInBackground(ctx context.Context, tasks ...func(context.Context)) (stop func()) {
	ctx, cancel := context.WithCancel(context.WithoutCancel(ctx))
	var group sync.WaitGroup
	for _, task := range tasks {
		group.Go(func() { task(ctx) })
	}
	return func() {
		cancel()
		group.Wait()
	}
}

func stopWithin(ctx context.Context, timeout time.Duration, stop func(context.Context) error) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), timeout)
	defer cancel()
	return stop(ctx)
}
