package auth

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
)

func TestPasswordLengthIsFromEightCodePointsTo72Bytes(t *testing.T) {
	t.Parallel()
	for input, expectedErr := range map[string]error{
		strings.Repeat("é", 7):        ErrInvalidPassword,
		strings.Repeat("a", 8):        nil,
		strings.Repeat("é", 36):       nil,
		strings.Repeat("é", 36) + "a": ErrInvalidPassword,
	} {
		_, err := normalizePassword(input)
		assert.ErrorIs(t, err, expectedErr, input)
	}
}

func TestPasswordAccentsAreComposed(t *testing.T) {
	t.Parallel()

	password, err := normalizePassword("corac\u0327a\u0303o azul")

	require.NoError(t, err)
	assert.Equal(t, "coração azul", string(password))
}

func TestAbsentHashIsComparedWithADummyOfTheSameCost(t *testing.T) {
	t.Parallel()
	passwords, err := NewPasswords(bcrypt.MinCost + 1)
	require.NoError(t, err)
	hash, err := passwords.generateHash(t.Context(), []byte("password"))
	require.NoError(t, err)

	matches, err := passwords.compareHashes(t.Context(), []byte("password"), "", hash)

	require.NoError(t, err)
	assert.Equal(t, []bool{false, true}, matches)
	dummyCost, err := bcrypt.Cost([]byte(passwords.dummyHash))
	require.NoError(t, err)
	assert.Equal(t, bcrypt.MinCost+1, dummyCost)
}
