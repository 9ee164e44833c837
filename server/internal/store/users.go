package store

import (
	"context"
	"crypto/sha256"

	"github.com/google/uuid"
)

// User is a verified account.
type User struct {
	ID    uuid.UUID
	Email string
	// PasswordHash is empty for an account that has only used magic links.
	PasswordHash string
}

// GetUserByEmail returns the user with the normalized address email, or ErrNotFound.
func (q Queries) GetUserByEmail(ctx context.Context, email string) (User, error) {
	return q.getUser(ctx, `email = $1`, email)
}

// GetUserByID returns the user with id, or ErrNotFound.
func (q Queries) GetUserByID(ctx context.Context, id uuid.UUID) (User, error) {
	return q.getUser(ctx, `id = $1`, id)
}

func (q Queries) getUser(ctx context.Context, condition string, value any) (User, error) {
	var user User
	err := q.db.QueryRow(ctx, `SELECT id, email, coalesce(password_hash, '') FROM users WHERE `+condition, value).
		Scan(&user.ID, &user.Email, &user.PasswordHash)
	return user, wrapError("get user", err)
}

// CreateUser inserts a user with a random id and no password.
func (q Queries) CreateUser(ctx context.Context, email string) (User, error) {
	user := User{ID: uuid.New(), Email: email}
	return user, q.exec(ctx, "create user", `INSERT INTO users (id, email) VALUES ($1, $2)`, user.ID, email)
}

// SetPasswordHash replaces the password of userID.
func (q Queries) SetPasswordHash(ctx context.Context, userID uuid.UUID, passwordHash string) error {
	return q.exec(ctx, "set password hash", `UPDATE users SET password_hash = $2 WHERE id = $1`, userID, passwordHash)
}

// DeleteUser deletes userID with its sessions and records, and retains HashUserID(userID).
func (q Queries) DeleteUser(ctx context.Context, userID uuid.UUID) error {
	return q.exec(ctx, "delete user", `
		WITH deleted_user AS (DELETE FROM users WHERE id = $1)
		INSERT INTO deleted_users (id_hash) VALUES ($2) ON CONFLICT DO NOTHING`, userID, HashUserID(userID))
}

// IsUserDeleted reports whether DeleteUser ran for userID. A user row that is
// merely absent, as after a restore, does not count.
func (q Queries) IsUserDeleted(ctx context.Context, userID uuid.UUID) (bool, error) {
	var isDeleted bool
	err := q.db.QueryRow(ctx, `SELECT EXISTS (SELECT FROM deleted_users WHERE id_hash = $1)`, HashUserID(userID)).Scan(&isDeleted)
	return isDeleted, wrapError("check user deletion", err)
}

// HashUserID equals sha256(uuid_send(id)) in SQL.
func HashUserID(userID uuid.UUID) []byte {
	hash := sha256.Sum256(userID[:])
	return hash[:]
}
