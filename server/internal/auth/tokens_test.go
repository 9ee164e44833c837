package auth

import (
	"maps"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brando/server/internal/store"
)

func TestExpiredTokenKeepsItsIdentity(t *testing.T) {
	t.Parallel()
	tokens, identity := NewTokens("secret"), Identity{UserID: uuid.New(), SessionID: uuid.New()}

	for age, expectedExpiry := range map[time.Duration]bool{store.SessionLifetime - time.Hour: false, store.SessionLifetime + time.Hour: true} {
		signed, err := tokens.Sign(identity, time.Now().Add(-age))
		require.NoError(t, err)
		parsed, isExpired, err := tokens.parse(signed)
		require.NoError(t, err)
		assert.Equal(t, identity, parsed)
		assert.Equal(t, expectedExpiry, isExpired)
	}
}

func TestParseRejectsAnyDeviationFromASignedToken(t *testing.T) {
	t.Parallel()
	tokens := NewTokens("secret")
	key := tokens.keysByID[tokens.signingKeyID]
	signToken := func(method jwt.SigningMethod, key any, keyID string, changes jwt.MapClaims) string {
		claims := jwt.MapClaims{"iss": tokenIssuer, "aud": tokenAudience, "sub": uuid.New(), "sid": uuid.New(), "exp": time.Now().Unix() + 3600}
		maps.Copy(claims, changes)
		token := jwt.NewWithClaims(method, claims)
		token.Header["kid"] = keyID
		signed, err := token.SignedString(key)
		require.NoError(t, err)
		return signed
	}
	hs256, keyID := jwt.SigningMethodHS256, tokens.signingKeyID
	_, _, err := tokens.parse(signToken(hs256, key, keyID, nil))
	require.NoError(t, err)

	for name, signed := range map[string]string{
		"unsigned":              signToken(jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, keyID, nil),
		"other algorithm":       signToken(jwt.SigningMethodHS512, key, keyID, nil),
		"other key":             signToken(hs256, []byte("other"), keyID, nil),
		"other key and expired": signToken(hs256, []byte("other"), keyID, jwt.MapClaims{"exp": 1}),
		"other kid":             signToken(hs256, key, "other", nil),
		"no expiry":             signToken(hs256, key, keyID, jwt.MapClaims{"exp": nil}),
		"other issuer":          signToken(hs256, key, keyID, jwt.MapClaims{"iss": "other"}),
		"other audience":        signToken(hs256, key, keyID, jwt.MapClaims{"aud": "other"}),
		"malformed subject":     signToken(hs256, key, keyID, jwt.MapClaims{"sub": "other"}),
	} {
		_, _, err := tokens.parse(signed)
		assert.ErrorIs(t, err, ErrSessionExpired, name)
	}
}

func BenchmarkParseToken(b *testing.B) {
	tokens := NewTokens("secret")
	signed, err := tokens.Sign(Identity{UserID: uuid.New(), SessionID: uuid.New()}, time.Now())
	require.NoError(b, err)

	b.ReportAllocs()
	for b.Loop() {
		_, _, err = tokens.parse(signed)
	}
	require.NoError(b, err)
}
