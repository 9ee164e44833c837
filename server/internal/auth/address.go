package auth

import (
	"net/mail"
	"strings"
	"unicode"
)

const maxAddressBytes = 254

// normalizeAddress trims and lowercases input. It returns ErrInvalidEmail unless
// the result is a bare address at a dotted domain name.
func normalizeAddress(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	// ParseAddress accepts any non-ASCII rune, including invisible ones.
	hasUnprintableRune := strings.ContainsFunc(email, func(r rune) bool { return !unicode.IsPrint(r) })
	if len(email) > maxAddressBytes || hasUnprintableRune {
		return "", ErrInvalidEmail
	}
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email {
		return "", ErrInvalidEmail
	}
	_, domain, _ := strings.Cut(email, "@")
	if !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") {
		return "", ErrInvalidEmail
	}
	return email, nil
}
