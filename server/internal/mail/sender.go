// Package mail composes the server's mail and sends it over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"net/mail"
	"net/url"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const smtpTimeout = 10 * time.Second

// ErrRecipientRefused reports that no retry can deliver to a Message's address.
var ErrRecipientRefused = errors.New("recipient address is refused")

// TLSMode selects how the SMTP connection is encrypted.
type TLSMode string

// No mode falls back to plain text.
const (
	TLSModeStartTLS TLSMode = "starttls"
	TLSModeImplicit TLSMode = "implicit"
	TLSModeNone     TLSMode = "none"
)

// Config configures a Sender.
type Config struct {
	Host string
	// Port 0 selects 587, 465 or 25, according to TLSMode.
	Port    int
	TLSMode TLSMode
	// An empty Username disables authentication.
	Username, Password string
	From               mail.Address
	// PublicURL is the base of the links.
	PublicURL url.URL
}

func (c Config) getSenderDomain() string {
	_, domain, _ := strings.Cut(c.From.Address, "@")
	return domain
}

// Sender sends each Message over its own connection. It is safe for concurrent use.
type Sender struct {
	config Config
	client *gomail.Client
}

// NewSender validates config. It opens no connection.
func NewSender(config Config) (*Sender, error) {
	// go-mail's default EHLO name is the replica's host name, which the relay copies into a Received header.
	options := []gomail.Option{gomail.WithTimeout(smtpTimeout), gomail.WithHELO(config.getSenderDomain())}
	switch config.TLSMode {
	case TLSModeStartTLS:
		options = append(options, gomail.WithTLSPortPolicy(gomail.TLSMandatory))
	case TLSModeImplicit:
		options = append(options, gomail.WithSSLPort(false))
	case TLSModeNone:
		options = append(options, gomail.WithTLSPortPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("TLS mode must be starttls, implicit or none, got %q", config.TLSMode)
	}
	if config.Port != 0 {
		options = append(options, gomail.WithPort(config.Port))
	}
	if config.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover), gomail.WithUsername(config.Username), gomail.WithPassword(config.Password))
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &Sender{config: config, client: client}, nil
}

// Send delivers message to the SMTP server. Its errors never contain the
// recipient's address, because they are logged and stored with the job.
func (s *Sender) Send(ctx context.Context, message Message) error {
	msg, err := s.composeMessage(message)
	if err != nil {
		return err
	}
	err = s.client.DialAndSendWithContext(ctx, msg)
	// A retry after a failed QUIT would invalidate the code that was just delivered.
	if err == nil || msg.IsDelivered() {
		return nil
	}
	sendErr, ok := errors.AsType[*gomail.SendError](err)
	if !ok {
		return fmt.Errorf("connect to SMTP server: %w", err)
	}
	if sendErr.Reason == gomail.ErrSMTPRcptTo && sendErr.ErrorCode() >= 500 {
		return fmt.Errorf("%w: SMTP status %d", ErrRecipientRefused, sendErr.ErrorCode())
	}
	return fmt.Errorf("%s: SMTP status %d", sendErr.Reason, sendErr.ErrorCode())
}
