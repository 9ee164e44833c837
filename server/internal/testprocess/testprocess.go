// Package testprocess builds the server and runs it as a child process.
package testprocess

import (
	"context"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"time"

	"brando/server/internal/testapi"
)

const (
	startTimeout = time.Minute
	pollInterval = 20 * time.Millisecond
)

var addressPattern = regexp.MustCompile(`"msg":"server started","address":"([^"]+)"`)

// Process is a server that accepts requests.
type Process struct {
	*exec.Cmd
	// Address is the host and port that the server listens on.
	Address string
}

// Build compiles cmd/server into outputDirectory and returns the executable's path.
func Build(ctx context.Context, outputDirectory string) (string, error) {
	executable := filepath.Join(outputDirectory, "server")
	if output, err := exec.CommandContext(ctx, "go", "build", "-o", executable, "brando/server/cmd/server").CombinedOutput(); err != nil {
		return "", fmt.Errorf("build server: %w\n%s", err, output)
	}
	return executable, nil
}

// Start runs executable on a free port, with its log in the same directory,
// and kills it when ctx ends. Each of variables has the form NAME=value.
func Start(ctx context.Context, executable string, variables ...string) (*Process, error) {
	logFile, err := os.Create(executable + ".log")
	if err != nil {
		return nil, fmt.Errorf("create log file: %w", err)
	}
	defer logFile.Close()

	command := exec.CommandContext(ctx, executable)
	command.Stdout, command.Stderr = logFile, logFile
	command.Env = append(os.Environ(), "LISTEN_ADDR=127.0.0.1:0", "PUBLIC_URL=https://brando.example",
		"TOKEN_SECRET="+testapi.TokenSecret, "SMTP_HOST=127.0.0.1", "SMTP_TLS=none", "MAIL_FROM=no-reply@brando.example")
	command.Env = append(command.Env, variables...)
	if err := command.Start(); err != nil {
		return nil, fmt.Errorf("start server: %w", err)
	}

	var output []byte
	for deadline := time.Now().Add(startTimeout); time.Now().Before(deadline); time.Sleep(pollInterval) {
		if output, err = os.ReadFile(logFile.Name()); err != nil {
			return nil, fmt.Errorf("read log file: %w", err)
		}
		if match := addressPattern.FindSubmatch(output); match != nil {
			return &Process{Cmd: command, Address: string(match[1])}, nil
		}
	}
	return nil, fmt.Errorf("server did not start within %s:\n%s", startTimeout, output)
}
