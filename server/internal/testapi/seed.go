package testapi

import (
	"errors"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"brando/server/internal/auth"
	"brando/server/internal/store"
)

// TokenSecret is the TOKEN_SECRET of the servers that tests start.
const TokenSecret = "a-token-secret-that-only-tests-use"

// SeedSession stores a session for email, and its user if absent, and returns the token.
func SeedSession(t *testing.T, pool *pgxpool.Pool, email string) string {
	t.Helper()
	db := store.New(pool)
	user, err := db.GetUserByEmail(t.Context(), email)
	if errors.Is(err, store.ErrNotFound) {
		user, err = db.CreateUser(t.Context(), email)
	}
	require.NoError(t, err)
	sessionID, err := db.CreateSession(t.Context(), user.ID)
	require.NoError(t, err)
	token, err := auth.NewTokens(TokenSecret).Sign(auth.Identity{UserID: user.ID, SessionID: sessionID}, time.Now())
	require.NoError(t, err)
	return token
}
