package auth

import (
	"encoding/hex"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"brando/server/internal/store"
)

const (
	tokenIssuer   = "brando"
	tokenAudience = "brando-app"
	keyIDBytes    = 4
)

var errUnknownKeyID = errors.New("unknown kid")

// Identity is the content of a correctly signed token. Its session may have ended.
type Identity struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
}

type sessionClaims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
}

// Tokens signs and parses session tokens.
type Tokens struct {
	signingKeyID string
	keysByID     map[string][]byte
	parser       *jwt.Parser
}

// NewTokens returns a Tokens that signs with secret and also accepts tokens signed with previousSecrets.
func NewTokens(secret string, previousSecrets ...string) *Tokens {
	tokens := &Tokens{
		keysByID: map[string][]byte{},
		parser: jwt.NewParser(
			jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
			jwt.WithExpirationRequired(),
			jwt.WithIssuer(tokenIssuer),
			jwt.WithAudience(tokenAudience),
		),
	}
	for _, previousSecret := range previousSecrets {
		tokens.addKey(previousSecret)
	}
	tokens.signingKeyID = tokens.addKey(secret)
	return tokens
}

func (t *Tokens) addKey(secret string) (keyID string) {
	secrets := NewSecrets(secret)
	keyID = hex.EncodeToString(secrets.computeHMAC("session-key-id", "")[:keyIDBytes])
	t.keysByID[keyID] = secrets.computeHMAC("session-key", "")
	return keyID
}

// Sign returns the token of a session that was created at createdAt.
func (t *Tokens) Sign(identity Identity, createdAt time.Time) (string, error) {
	token := jwt.NewWithClaims(jwt.SigningMethodHS256, sessionClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Issuer:    tokenIssuer,
			Audience:  jwt.ClaimStrings{tokenAudience},
			Subject:   identity.UserID.String(),
			ExpiresAt: jwt.NewNumericDate(createdAt.Add(store.SessionLifetime)),
		},
		SessionID: identity.SessionID,
	})
	token.Header["kid"] = t.signingKeyID
	signed, err := token.SignedString(t.keysByID[t.signingKeyID])
	if err != nil {
		return "", fmt.Errorf("sign token: %w", err)
	}
	return signed, nil
}

// parse returns ErrSessionExpired unless signed is one of this server's tokens.
// An expired token still yields its identity, so that deletion can be reported.
func (t *Tokens) parse(signed string) (identity Identity, isExpired bool, err error) {
	var claims sessionClaims
	// The parser checks the signature before it checks any claim.
	_, err = t.parser.ParseWithClaims(signed, &claims, t.findKey)
	isExpired = errors.Is(err, jwt.ErrTokenExpired)
	if err != nil && !isExpired {
		return Identity{}, false, ErrSessionExpired
	}
	userID, err := uuid.Parse(claims.Subject)
	if err != nil {
		return Identity{}, false, ErrSessionExpired
	}
	return Identity{UserID: userID, SessionID: claims.SessionID}, isExpired, nil
}

func (t *Tokens) findKey(token *jwt.Token) (any, error) {
	keyID, _ := token.Header["kid"].(string)
	key, ok := t.keysByID[keyID]
	if !ok {
		return nil, errUnknownKeyID
	}
	return key, nil
}
