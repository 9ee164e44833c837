package auth

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"runtime"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/semaphore"
	"golang.org/x/text/unicode/norm"
)

const (
	minPasswordRuneCount = 8
	// bcrypt ignores further bytes when it compares.
	maxPasswordBytes = 72
)

// Passwords hashes and compares passwords with bounded concurrency.
type Passwords struct {
	cost      int
	dummyHash string
	slots     *semaphore.Weighted
}

// NewPasswords returns a Passwords with the given bcrypt cost.
func NewPasswords(cost int) (*Passwords, error) {
	dummyHash, err := bcrypt.GenerateFromPassword([]byte(rand.Text()), cost)
	if err != nil {
		return nil, fmt.Errorf("generate dummy hash with cost %d: %w", cost, err)
	}
	// One processor stays available for sync requests.
	slotCount := max(1, runtime.GOMAXPROCS(0)-1)
	return &Passwords{cost: cost, dummyHash: string(dummyHash), slots: semaphore.NewWeighted(int64(slotCount))}, nil
}

// normalizePassword returns the NFC form of input, since keyboards differ in
// how they encode accents, or ErrInvalidPassword if its length is out of range.
func normalizePassword(input string) ([]byte, error) {
	password := norm.NFC.Bytes([]byte(input))
	if utf8.RuneCount(password) < minPasswordRuneCount || len(password) > maxPasswordBytes {
		return nil, ErrInvalidPassword
	}
	return password, nil
}

func (p *Passwords) generateHash(ctx context.Context, password []byte) (string, error) {
	if err := p.slots.Acquire(ctx, 1); err != nil {
		return "", fmt.Errorf("wait for bcrypt slot: %w", err)
	}
	defer p.slots.Release(1)

	hash, err := bcrypt.GenerateFromPassword(password, p.cost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// compareHashes reports whether password matches each of hashes. An empty hash
// never matches and takes as long as any other.
func (p *Passwords) compareHashes(ctx context.Context, password []byte, hashes ...string) ([]bool, error) {
	if err := p.slots.Acquire(ctx, 1); err != nil {
		return nil, fmt.Errorf("wait for bcrypt slot: %w", err)
	}
	defer p.slots.Release(1)

	matches := make([]bool, len(hashes))
	for i, hash := range hashes {
		matches[i] = bcrypt.CompareHashAndPassword([]byte(cmp.Or(hash, p.dummyHash)), password) == nil
	}
	return matches, nil
}
