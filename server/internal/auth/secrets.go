package auth

import (
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"encoding/binary"
	"fmt"

	"github.com/google/uuid"
)

const (
	linkTokenBytes = 32
	requestIDBytes = 16
)

// Secrets generates challenge secrets and the HMACs that are stored instead of them.
type Secrets struct {
	key []byte
}

// MailedSecrets are the two proofs in a challenge's mail, with their stored forms.
type MailedSecrets struct {
	Token, Code         string
	TokenHMAC, CodeHMAC []byte
}

// NewSecrets returns a Secrets keyed by tokenSecret.
func NewSecrets(tokenSecret string) Secrets {
	return Secrets{key: []byte(tokenSecret)}
}

// GenerateMailedSecrets returns a random link token and 6-digit code for challengeID.
func (s Secrets) GenerateMailedSecrets(challengeID uuid.UUID) MailedSecrets {
	token := base64.RawURLEncoding.EncodeToString(generateRandomBytes(linkTokenBytes))
	// The modulo bias of a 64-bit value is below 1e-13.
	code := fmt.Sprintf("%06d", binary.BigEndian.Uint64(generateRandomBytes(8))%1_000_000)
	return MailedSecrets{Token: token, Code: code, TokenHMAC: s.hashToken(token), CodeHMAC: s.hashCode(challengeID, code)}
}

// deriveRequestID is deterministic, so that login can return the requestId of
// an existing challenge although only its HMAC is stored.
func (s Secrets) deriveRequestID(challengeID uuid.UUID) string {
	return base64.RawURLEncoding.EncodeToString(s.computeHMAC("request-id", challengeID.String())[:requestIDBytes])
}

func (s Secrets) hashRequestID(requestID string) []byte {
	return s.computeHMAC("stored-request-id", requestID)
}

func (s Secrets) hashToken(token string) []byte {
	return s.computeHMAC("stored-link-token", token)
}

func (s Secrets) hashCode(challengeID uuid.UUID, code string) []byte {
	return s.computeHMAC("stored-code", challengeID.String()+code)
}

// hashRateSubject keeps e-mail and IP addresses out of the rate counters.
func (s Secrets) hashRateSubject(subject string) []byte {
	return s.computeHMAC("rate-subject", subject)
}

// computeHMAC separates the uses of the key by purpose.
func (s Secrets) computeHMAC(purpose, value string) []byte {
	mac := hmac.New(sha256.New, s.key)
	mac.Write([]byte(purpose + ":" + value))
	return mac.Sum(nil)
}

func generateRandomBytes(count int) []byte {
	buffer := make([]byte, count)
	rand.Read(buffer)
	return buffer
}
