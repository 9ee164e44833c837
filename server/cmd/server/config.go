package main

import (
	"errors"
	"fmt"
	netmail "net/mail"
	"net/netip"
	"net/url"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"

	"brando/server/internal/mail"
	"brando/server/internal/server"
)

const (
	minSecretBytes = 32
	// One connection would make River's maintenance block every request.
	minPoolSize       = 2
	bcryptCost        = 12
	heartbeatInterval = 30 * time.Second
	transferTimeout   = 30 * time.Second
)

type environment struct {
	DatabaseURL          string       `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize     int32        `env:"DATABASE_POOL_SIZE" envDefault:"32"`
	ListenAddress        string       `env:"LISTEN_ADDR" envDefault:"127.0.0.1:8080"`
	PublicURL            url.URL      `env:"PUBLIC_URL,notEmpty"`
	TokenSecret          string       `env:"TOKEN_SECRET,notEmpty"`
	PreviousTokenSecrets []string     `env:"PREVIOUS_TOKEN_SECRETS"`
	SMTPHost             string       `env:"SMTP_HOST,notEmpty"`
	SMTPPort             uint16       `env:"SMTP_PORT"`
	SMTPUsername         string       `env:"SMTP_USERNAME"`
	SMTPPassword         string       `env:"SMTP_PASSWORD"`
	SMTPTLS              mail.TLSMode `env:"SMTP_TLS" envDefault:"starttls"`
	MailFrom             string       `env:"MAIL_FROM,notEmpty"`
	CORSOrigins          []string     `env:"CORS_ORIGINS"`
	TrustedProxies       []string     `env:"TRUSTED_PROXIES"`
	CPUProfilePath       string       `env:"CPU_PROFILE"`
}

// settings holds the server's configuration and that of its process.
type settings struct {
	listenAddress  string
	cpuProfilePath string
	config         server.Config
}

// parseSettings validates the environment variables. Its errors never quote a secret.
func parseSettings(variables map[string]string) (settings, error) {
	e, err := env.ParseAsWithOptions[environment](env.Options{Environment: variables})
	if err != nil {
		return settings{}, err
	}
	e.TokenSecret, e.PreviousTokenSecrets = strings.TrimSpace(e.TokenSecret), trimEntries(e.PreviousTokenSecrets)
	e.CORSOrigins, e.TrustedProxies = trimEntries(e.CORSOrigins), trimEntries(e.TrustedProxies)
	if err := e.validate(); err != nil {
		return settings{}, err
	}
	from, err := netmail.ParseAddress(e.MailFrom)
	if err != nil {
		return settings{}, fmt.Errorf("MAIL_FROM must be a mail address, got %q: %w", e.MailFrom, err)
	}

	config := server.Config{
		DatabaseURL:          e.DatabaseURL,
		DatabasePoolSize:     e.DatabasePoolSize,
		TokenSecret:          e.TokenSecret,
		PreviousTokenSecrets: e.PreviousTokenSecrets,
		Mail: mail.Config{
			Host:      e.SMTPHost,
			Port:      int(e.SMTPPort),
			TLSMode:   e.SMTPTLS,
			Username:  e.SMTPUsername,
			Password:  e.SMTPPassword,
			From:      *from,
			PublicURL: e.PublicURL,
		},
		CORSOrigins:       e.CORSOrigins,
		TrustedProxies:    e.TrustedProxies,
		BcryptCost:        bcryptCost,
		HeartbeatInterval: heartbeatInterval,
		TransferTimeout:   transferTimeout,
	}
	return settings{listenAddress: e.ListenAddress, cpuProfilePath: e.CPUProfilePath, config: config}, nil
}

func (e *environment) validate() error {
	var errs []error
	if len(e.TokenSecret) < minSecretBytes {
		errs = append(errs, fmt.Errorf("TOKEN_SECRET must have at least %d bytes, got %d", minSecretBytes, len(e.TokenSecret)))
	}
	if strings.Contains(e.TokenSecret, ",") {
		errs = append(errs, errors.New("TOKEN_SECRET must not contain a comma, which separates PREVIOUS_TOKEN_SECRETS"))
	}
	for _, secret := range e.PreviousTokenSecrets {
		if len(secret) < minSecretBytes {
			errs = append(errs, fmt.Errorf("PREVIOUS_TOKEN_SECRETS entries must have at least %d bytes, got %d", minSecretBytes, len(secret)))
		}
	}
	if e.DatabasePoolSize < minPoolSize {
		errs = append(errs, fmt.Errorf("DATABASE_POOL_SIZE must be at least %d, got %d", minPoolSize, e.DatabasePoolSize))
	}
	if (e.PublicURL.Scheme != "https" && e.PublicURL.Scheme != "http") || e.PublicURL.Host == "" {
		errs = append(errs, fmt.Errorf("PUBLIC_URL must be an absolute http or https URL, got %q", e.PublicURL.Redacted()))
	}
	if (e.SMTPUsername == "") != (e.SMTPPassword == "") {
		errs = append(errs, errors.New("SMTP_USERNAME and SMTP_PASSWORD must be set together"))
	}
	for _, prefix := range e.TrustedProxies {
		if _, err := netip.ParsePrefix(prefix); err != nil {
			errs = append(errs, fmt.Errorf("TRUSTED_PROXIES entries must be CIDR prefixes, got %q", prefix))
		}
	}
	return errors.Join(errs...)
}

func trimEntries(entries []string) []string {
	for i, entry := range entries {
		entries[i] = strings.TrimSpace(entry)
	}
	return entries
}
