package testsmtp

import (
	"bytes"
	"errors"
	"io"
	"mime"
	"mime/multipart"
	"net/mail"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

var (
	codePattern = regexp.MustCompile(`(?m)^\d{6}\b`)
	linkPattern = regexp.MustCompile(`https?://\S+`)
)

// Message is a decoded mail. Code, Link and Token come from Text and may be empty.
type Message struct {
	ID, Received            string
	To, Subject, Text, HTML string
	Code, Link, Token       string
	// ContentIDs lists the embedded parts.
	ContentIDs []string
}

func parseMessage(t *testing.T, source []byte) Message {
	t.Helper()
	parsed, err := mail.ReadMessage(bytes.NewReader(source))
	require.NoError(t, err)
	recipient, err := mail.ParseAddress(parsed.Header.Get("To"))
	require.NoError(t, err)
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	require.NoError(t, err)

	message := Message{ID: parsed.Header.Get("Message-Id"), Received: parsed.Header.Get("Received"), To: recipient.Address, Subject: subject}
	message.readPart(t, parsed.Header, parsed.Body)
	message.Code, message.Link = codePattern.FindString(message.Text), linkPattern.FindString(message.Text)
	_, message.Token, _ = strings.Cut(message.Link, "#token=")
	return message
}

func (m *Message) readPart(t *testing.T, header mail.Header, body io.Reader) {
	t.Helper()
	mediaType, parameters, err := mime.ParseMediaType(header.Get("Content-Type"))
	require.NoError(t, err)
	if strings.HasPrefix(mediaType, "multipart/") {
		reader := multipart.NewReader(body, parameters["boundary"])
		for part, err := reader.NextPart(); !errors.Is(err, io.EOF); part, err = reader.NextPart() {
			require.NoError(t, err)
			m.readPart(t, mail.Header(part.Header), part)
		}
		return
	}
	if !strings.HasPrefix(mediaType, "text/") {
		m.ContentIDs = append(m.ContentIDs, strings.Trim(header.Get("Content-Id"), "<>"))
		return
	}

	require.Equal(t, "UTF-8", parameters["charset"])
	content, err := io.ReadAll(body)
	require.NoError(t, err)
	if mediaType == "text/html" {
		m.HTML = string(content)
	} else {
		m.Text = string(content)
	}
}
