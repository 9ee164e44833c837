package auth

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestNormalizeAddressAcceptsAddressesAsTyped(t *testing.T) {
	t.Parallel()
	for input, expected := range map[string]string{
		"\tAna@Example.COM\n":       "ana@example.com",
		"\u00a0ana+app@example.com": "ana+app@example.com",
		"o'neil@mail.example.com":   "o'neil@mail.example.com",
		"joa\u0303o@example.com":    "joão@example.com",
		"ana@saúde-1.pt":            "ana@saúde-1.pt",
		"JOÃO@example.com":          "joão@example.com",
	} {
		email, err := normalizeAddress(input)
		require.NoError(t, err, input)
		assert.Equal(t, expected, email)
	}
}

func TestNormalizeAddressRejectsAnythingButABareAddress(t *testing.T) {
	t.Parallel()
	for _, input := range []string{
		"", "ana", "ana@", "@example.com", "ana@example", "ana@example..com", "ana maria@example.com", "ana@[127.0.0.1]",
		"Ana <ana@example.com>", `"a b"@example.com`, "ana@example.com, rui@example.com", "ana@example.com\r\nBcc: rui@example.com",
		"ana@example.com.", "ana@example,com", "ana@example.com!", "ana@example.com/", "ana@-.com", "ana@example.c", "ana@127.0.0.1",
		"=?utf-8?q?ana?=@example.com",
		"ana\x00@example.com", "ana\u200b@example.com", strings.Repeat("a", 243) + "@example.com",
	} {
		_, err := normalizeAddress(input)
		assert.ErrorIs(t, err, ErrInvalidEmail, input)
	}
}
