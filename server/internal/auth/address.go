package auth

import (
	"net/mail"
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const maxAddressBytes = 254

// ParseAddress also accepts domains that cannot receive mail, such as "example.com!" or "localhost".
var domainPattern = regexp.MustCompile(`^([\pL\pN][\pL\pM\pN-]*\.)+\pL[\pL\pM\pN-]+$`)

// normalizeAddress trims and lowercases input, and composes its accents. It returns
// ErrInvalidEmail unless the result is a bare address at a dotted domain name.
func normalizeAddress(input string) (string, error) {
	email := norm.NFC.String(strings.ToLower(strings.TrimSpace(input)))
	// ParseAddress accepts any non-ASCII rune, including invisible ones.
	hasUnprintableRune := strings.ContainsFunc(email, func(r rune) bool { return !unicode.IsPrint(r) })
	// Some relays decode a MIME encoded word, and would deliver to another address.
	hasEncodedWord := strings.Contains(email, "=?")
	if len(email) > maxAddressBytes || hasUnprintableRune || hasEncodedWord {
		return "", ErrInvalidEmail
	}
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email {
		return "", ErrInvalidEmail
	}
	_, domain, _ := strings.Cut(email, "@")
	if !domainPattern.MatchString(domain) {
		return "", ErrInvalidEmail
	}
	return email, nil
}
