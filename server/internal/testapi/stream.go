package testapi

import (
	"bufio"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
)

// The messages of a stream, as ReadMessage returns them.
const (
	HeartbeatMessage = ": heartbeat\n"
	ChangedMessage   = "event: changed\ndata: {}\n"
)

// Stream reads GET /sync/live. A read fails the test after requestTimeout.
type Stream struct {
	t      *testing.T
	reader *bufio.Reader
}

// OpenStream returns after the opening heartbeat, when the server has subscribed.
func (c *Client) OpenStream() *Stream {
	c.t.Helper()
	response, err := c.startRequest(http.MethodGet, "/sync/live", nil)
	require.NoError(c.t, err)
	c.t.Cleanup(func() { _ = response.Body.Close() })
	require.Equal(c.t, http.StatusOK, response.StatusCode)
	require.Equal(c.t, "text/event-stream", response.Header.Get("Content-Type"))

	stream := &Stream{t: c.t, reader: bufio.NewReader(response.Body)}
	require.Equal(c.t, HeartbeatMessage, stream.ReadMessage())
	return stream
}

// ReadMessage returns the lines before the next empty line.
func (s *Stream) ReadMessage() string {
	s.t.Helper()
	for message := ""; ; {
		line, err := s.reader.ReadString('\n')
		require.NoError(s.t, err)
		if line == "\n" {
			return message
		}
		message += line
	}
}

// WaitForChange skips heartbeats until a changed event arrives.
func (s *Stream) WaitForChange() {
	s.t.Helper()
	message := s.ReadMessage()
	for message == HeartbeatMessage {
		message = s.ReadMessage()
	}
	require.Equal(s.t, ChangedMessage, message)
}

// WaitForEnd returns the remaining text when the server ends the stream cleanly.
func (s *Stream) WaitForEnd() string {
	s.t.Helper()
	text, err := io.ReadAll(s.reader)
	require.NoError(s.t, err)
	return string(text)
}
