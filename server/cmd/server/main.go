// Command server runs the Brando API. docs/deployment.md describes its configuration.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"path/filepath"
	"runtime/pprof"
	"syscall"

	"github.com/caarlos0/env/v11"

	"brando/server/internal/server"
)

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, env.ToMap(os.Environ()), logger)
	stop()
	if err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
	logger.Info("server stopped")
}

func run(ctx context.Context, variables map[string]string, logger *slog.Logger) error {
	settings, err := parseSettings(variables)
	if err != nil {
		return fmt.Errorf("invalid configuration: %w", err)
	}
	if settings.cpuProfilePath != "" {
		stopProfile, err := startCPUProfile(settings.cpuProfilePath)
		if err != nil {
			return fmt.Errorf("start profile at CPU_PROFILE: %w", err)
		}
		defer stopProfile()
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.listenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDR: %w", err)
	}
	return server.Run(ctx, settings.config, listener, logger)
}

// startCPUProfile writes a pprof profile to path, which is complete once stop returns.
func startCPUProfile(path string) (stop func(), err error) {
	file, err := os.Create(filepath.Clean(path))
	if err != nil {
		return nil, err
	}
	if err := pprof.StartCPUProfile(file); err != nil {
		return nil, errors.Join(err, file.Close())
	}
	return func() {
		pprof.StopCPUProfile()
		_ = file.Close()
	}, nil
}
