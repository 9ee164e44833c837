//go:debug x509usefallbackroots=1

package mail_test

import (
	"crypto/tls"
	"crypto/x509"
	"errors"
	"net/http/httptest"
	netmail "net/mail"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brando/server/internal/mail"
	"brando/server/internal/testsmtp"
)

const smtpPassword = "smtp password"

var (
	challengeKinds = []mail.Kind{mail.KindSignup, mail.KindSignupOfExistingAccount, mail.KindPasswordReset, mail.KindMagicLink}
	magicMessage   = mail.Message{To: "ana@example.com", Locale: "en", Kind: mail.KindMagicLink, Token: "the-token", Code: "012345"}

	// getTLSConfig makes the certificate of httptest, which is valid for 127.0.0.1, the only trusted root.
	getTLSConfig = sync.OnceValue(func() *tls.Config {
		server := httptest.NewTLSServer(nil)
		defer server.Close()
		roots := x509.NewCertPool()
		roots.AddCert(server.Certificate())
		x509.SetFallbackRoots(roots)
		return &tls.Config{Certificates: server.TLS.Certificates, MinVersion: tls.VersionTLS12}
	})
)

// sendMessage authenticates unless tlsMode is mail.TLSModeNone.
func sendMessage(t *testing.T, server *testsmtp.Server, tlsMode mail.TLSMode, message mail.Message) error {
	t.Helper()
	config := mail.Config{
		Host: "127.0.0.1", Port: server.Address.Port, TLSMode: tlsMode,
		From:      netmail.Address{Name: "Brando", Address: "no-reply@brando.example"},
		PublicURL: url.URL{Scheme: "https", Host: "brando.example", Path: "/api/"},
	}
	if tlsMode != mail.TLSModeNone {
		config.Username, config.Password = "brando", smtpPassword
	}
	sender, err := mail.NewSender(config)
	require.NoError(t, err)
	return sender.Send(t.Context(), message)
}

func TestEveryChallengeMailHasTheCodeAndLinkInBothParts(t *testing.T) {
	t.Parallel()
	server, subjects := testsmtp.Start(t, testsmtp.Options{}), map[string]bool{}

	for locale, expectedLink := range map[string]string{
		"en":    "https://brando.example/api/sign-in#token=the-token",
		"pt-PT": "https://brando.example/api/sign-in?locale=pt-PT#token=the-token",
	} {
		for _, kind := range challengeKinds {
			message := magicMessage
			message.Locale, message.Kind = locale, kind
			require.NoError(t, sendMessage(t, server, mail.TLSModeNone, message))

			received := server.ReceiveMessage()
			assert.Equal(t, "012345", received.Code)
			assert.Equal(t, expectedLink, received.Link)
			assert.Contains(t, received.HTML, ">012345<")
			assert.Contains(t, received.HTML, `href="`+expectedLink+`"`)
			assert.Contains(t, received.HTML, `lang="`+locale+`"`)
			subjects[received.Subject] = true
		}
	}
	assert.Len(t, subjects, 2*len(challengeKinds))
}

func TestPasswordNoticeHasNoLink(t *testing.T) {
	t.Parallel()
	server := testsmtp.Start(t, testsmtp.Options{})

	for locale, expectedText := range map[string]string{"en": "Your password was changed", "pt-PT": "A sua palavra-passe foi alterada"} {
		require.NoError(t, sendMessage(t, server, mail.TLSModeNone, mail.Message{To: "ana@example.com", Locale: locale, Kind: mail.KindPasswordNotice}))

		received := server.ReceiveMessage()
		assert.Contains(t, received.Text, expectedText)
		assert.Contains(t, received.HTML, expectedText)
		assert.NotContains(t, received.Text+received.HTML, "https://")
	}
}

func TestIconIsEmbedded(t *testing.T) {
	t.Parallel()
	server := testsmtp.Start(t, testsmtp.Options{})

	require.NoError(t, sendMessage(t, server, mail.TLSModeNone, magicMessage))

	received := server.ReceiveMessage()
	assert.Equal(t, []string{"icon.png"}, received.ContentIDs)
	assert.Contains(t, received.HTML, `src="cid:icon.png"`)
}

func TestHeadersHaveTheSendersDomainInsteadOfTheHostName(t *testing.T) {
	t.Parallel()
	server := testsmtp.Start(t, testsmtp.Options{})

	require.NoError(t, sendMessage(t, server, mail.TLSModeNone, magicMessage))

	received := server.ReceiveMessage()
	assert.Regexp(t, `^<\w+@brando\.example>$`, received.ID)
	assert.Equal(t, "from brando.example", received.Received)
}

func TestSendAuthenticatesOverTLS(t *testing.T) {
	t.Parallel()
	for _, tlsMode := range []mail.TLSMode{mail.TLSModeStartTLS, mail.TLSModeImplicit} {
		server := testsmtp.Start(t, testsmtp.Options{TLSConfig: getTLSConfig(), ImplicitTLS: tlsMode == mail.TLSModeImplicit, Password: smtpPassword})

		require.NoError(t, sendMessage(t, server, tlsMode, magicMessage), tlsMode)

		assert.Equal(t, magicMessage.To, server.ReceiveMessage().To)
	}
}

func TestSendDoesNotFallBackToPlainText(t *testing.T) {
	t.Parallel()
	server := testsmtp.Start(t, testsmtp.Options{})

	require.ErrorContains(t, sendMessage(t, server, mail.TLSModeStartTLS, magicMessage), "STARTTLS")
	require.ErrorContains(t, sendMessage(t, server, mail.TLSModeImplicit, magicMessage), "tls")

	assert.Zero(t, server.CountUnread())
}

func TestRecipientErrorsOmitTheAddress(t *testing.T) {
	t.Parallel()
	server := testsmtp.Start(t, testsmtp.Options{})

	for prefix, isPermanent := range map[string]bool{testsmtp.RefusedPrefix: true, testsmtp.DeferredPrefix: false} {
		message := magicMessage
		message.To = prefix + "@example.com"

		err := sendMessage(t, server, mail.TLSModeNone, message)

		require.Error(t, err)
		assert.NotContains(t, err.Error(), "@")
		assert.Equal(t, isPermanent, errors.Is(err, mail.ErrRecipientRefused), err)
	}
}

func TestNewSenderRejectsAnUnknownTLSMode(t *testing.T) {
	t.Parallel()

	_, err := mail.NewSender(mail.Config{Host: "127.0.0.1", TLSMode: "opportunistic"})

	assert.ErrorContains(t, err, `got "opportunistic"`)
}
