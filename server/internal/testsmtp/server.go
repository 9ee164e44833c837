// Package testsmtp runs an SMTP server that keeps the mail it receives.
package testsmtp

import (
	"crypto/tls"
	"errors"
	"io"
	"log"
	"net"
	"strings"
	"testing"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

// Recipients with these prefixes get status 550 and 450, in a reply that quotes the address.
const (
	RefusedPrefix  = "refused"
	DeferredPrefix = "deferred"
)

const (
	receiveTimeout = 30 * time.Second
	maxUnreadCount = 100
)

// Options configures a Server. The zero value offers neither TLS nor authentication.
type Options struct {
	// TLSConfig enables STARTTLS, or implicit TLS if ImplicitTLS is true.
	TLSConfig   *tls.Config
	ImplicitTLS bool
	// A non-empty Password is required of every client.
	Password string
}

// Server receives mail on a loopback port.
type Server struct {
	Address *net.TCPAddr
	t       *testing.T
	unread  chan []byte
}

// Start serves until the test's cleanup.
func Start(t *testing.T, options Options) *Server {
	t.Helper()
	tcpListener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	server := &Server{Address: tcpListener.Addr().(*net.TCPAddr), t: t, unread: make(chan []byte, maxUnreadCount)}

	smtpServer := smtp.NewServer(smtp.BackendFunc(func(conn *smtp.Conn) (smtp.Session, error) {
		return &session{clientName: conn.Hostname(), unread: server.unread, password: options.Password}, nil
	}))
	smtpServer.TLSConfig = options.TLSConfig
	smtpServer.ErrorLog = log.New(io.Discard, "", 0)
	var listener net.Listener = tcpListener
	if options.ImplicitTLS {
		listener = tls.NewListener(listener, options.TLSConfig)
	}
	go func() { _ = smtpServer.Serve(listener) }()
	t.Cleanup(func() { _ = smtpServer.Close() })
	return server
}

// ReceiveMessage waits for the oldest unread message.
func (s *Server) ReceiveMessage() Message {
	s.t.Helper()
	select {
	case source := <-s.unread:
		return parseMessage(s.t, source)
	case <-time.After(receiveTimeout):
		require.FailNow(s.t, "no mail arrived", "timeout: %s", receiveTimeout)
		return Message{}
	}
}

// CountUnread returns the number of messages that ReceiveMessage has not returned.
func (s *Server) CountUnread() int {
	return len(s.unread)
}

type session struct {
	clientName      string
	unread          chan<- []byte
	password        string
	isAuthenticated bool
}

func (*session) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, _, password string) error {
		if s.isAuthenticated = password == s.password; !s.isAuthenticated {
			return errors.New("wrong password")
		}
		return nil
	}), nil
}

func (s *session) Mail(string, *smtp.MailOptions) error {
	if s.password != "" && !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (*session) Rcpt(to string, _ *smtp.RcptOptions) error {
	switch {
	case strings.HasPrefix(to, RefusedPrefix):
		return &smtp.SMTPError{Code: 550, Message: "unknown mailbox " + to}
	case strings.HasPrefix(to, DeferredPrefix):
		return &smtp.SMTPError{Code: 450, Message: "busy mailbox " + to}
	}
	return nil
}

func (s *session) Data(reader io.Reader) error {
	source, err := io.ReadAll(reader)
	if err == nil {
		s.unread <- append([]byte("Received: from "+s.clientName+"\r\n"), source...)
	}
	return err
}

func (*session) Reset()        {}
func (*session) Logout() error { return nil }
