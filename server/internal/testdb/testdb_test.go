package testdb_test

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"brando/server/internal/testdb"
)

func TestDropRemovesADatabaseWithAnOpenConnection(t *testing.T) {
	t.Parallel()
	databaseURL, drop, err := testdb.Create(t.Context())
	require.NoError(t, err)
	conn, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	defer conn.Close(t.Context())

	require.NoError(t, drop())

	_, err = pgx.Connect(t.Context(), databaseURL)
	require.ErrorContains(t, err, "SQLSTATE 3D000")
}
