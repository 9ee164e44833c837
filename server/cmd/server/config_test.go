package main

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brando/server/internal/mail"
)

func createVariables(overrides map[string]string) map[string]string {
	variables := map[string]string{
		"DATABASE_URL": "postgres://localhost/brando",
		"PUBLIC_URL":   "https://brando.example",
		"TOKEN_SECRET": strings.Repeat("s", 32),
		"SMTP_HOST":    "smtp.brando.example",
		"MAIL_FROM":    "Brando <no-reply@brando.example>",
	}
	maps.Copy(variables, overrides)
	return variables
}

func TestDefaultsAreRestrictive(t *testing.T) {
	t.Parallel()

	parsed, err := parseSettings(createVariables(nil))

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", parsed.listenAddress)
	assert.Empty(t, parsed.cpuProfilePath)
	assert.Equal(t, mail.TLSModeStartTLS, parsed.config.Mail.TLSMode)
	assert.Equal(t, 12, parsed.config.BcryptCost)
	assert.Empty(t, parsed.config.CORSOrigins)
	assert.Empty(t, parsed.config.TrustedProxies)
}

func TestListsAcceptSpaces(t *testing.T) {
	t.Parallel()

	parsed, err := parseSettings(createVariables(map[string]string{"TRUSTED_PROXIES": "10.0.0.0/8, ::1/128"}))

	require.NoError(t, err)
	assert.Equal(t, []string{"10.0.0.0/8", "::1/128"}, parsed.config.TrustedProxies)
}

func TestRotatedSecretEqualsTheSecretThatItWas(t *testing.T) {
	t.Parallel()
	secret := strings.Repeat("o", 32)
	before, err := parseSettings(createVariables(map[string]string{"TOKEN_SECRET": secret + "\n"}))
	require.NoError(t, err)

	after, err := parseSettings(createVariables(map[string]string{"PREVIOUS_TOKEN_SECRETS": strings.Repeat("p", 32) + ", " + secret}))

	require.NoError(t, err)
	assert.Contains(t, after.config.PreviousTokenSecrets, before.config.TokenSecret)
}

func TestInvalidVariableIsNamed(t *testing.T) {
	t.Parallel()
	for _, c := range [][2]string{
		{"DATABASE_URL", ""},
		{"DATABASE_POOL_SIZE", "1"},
		{"PUBLIC_URL", "brando.example"},
		{"TOKEN_SECRET", ""},
		{"TOKEN_SECRET", "short secret"},
		{"TOKEN_SECRET", "short secret," + strings.Repeat("s", 32)},
		{"PREVIOUS_TOKEN_SECRETS", "short secret"},
		{"SMTP_HOST", ""},
		{"SMTP_USERNAME", "brando"},
		{"MAIL_FROM", "Brando"},
		{"TRUSTED_PROXIES", "10.0.0.1"},
	} {
		name, value := c[0], c[1]

		_, err := parseSettings(createVariables(map[string]string{name: value}))

		require.ErrorContains(t, err, name)
		assert.NotContains(t, err.Error(), "short secret")
	}
}
