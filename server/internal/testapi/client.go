// Package testapi holds an API client and record fixtures for tests.
package testapi

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brando/server/internal/api"
)

const requestTimeout = time.Minute

// Client stands for one device.
type Client struct {
	BaseURL string
	// Header is sent with every request.
	Header http.Header

	t          *testing.T
	httpClient *http.Client
}

// Response is a completely read response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      *testing.T
}

// Page is a decoded pull response.
type Page struct {
	Records []Record `json:"records"`
	TS      int64    `json:"ts"`
	HasMore bool     `json:"hasMore"`
}

// NewClient returns a Client that sends token, unless it is empty.
func NewClient(t *testing.T, baseURL, token string) *Client {
	t.Helper()
	// http.Server.Shutdown waits five seconds for a connection that was opened but never used.
	httpClient := &http.Client{Timeout: requestTimeout, Transport: &http.Transport{DisableKeepAlives: true}}
	client := &Client{BaseURL: baseURL, Header: http.Header{"Content-Type": {"application/json"}}, t: t, httpClient: httpClient}
	if token != "" {
		client.Header.Set("Authorization", "Bearer "+token)
	}
	return client
}

// TrySend sends body, which is nil, an io.Reader or a value to encode as JSON. It may be called from any goroutine.
func (c *Client) TrySend(method, path string, body any) (Response, error) {
	response, err := c.startRequest(method, path, body)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	return Response{Status: response.StatusCode, Header: response.Header, Body: content, t: c.t}, err
}

// Send is TrySend, but marks the test as failed if no response arrives.
func (c *Client) Send(method, path string, body any) Response {
	c.t.Helper()
	response, err := c.TrySend(method, path, body)
	assert.NoError(c.t, err)
	response.t = c.t
	return response
}

// Post sends a POST request.
func (c *Client) Post(path string, body any) Response {
	c.t.Helper()
	return c.Send(http.MethodPost, path, body)
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	c.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Push requires status 200 and returns the rejections.
func (c *Client) Push(records ...Record) []api.Rejection {
	c.t.Helper()
	var body api.PushResponse
	c.Post("/sync", Object{"records": records}).Decode(http.StatusOK, &body)
	return body.Rejected
}

// PullPage requires status 200.
func (c *Client) PullPage(since int64) Page {
	c.t.Helper()
	var page Page
	c.Get(fmt.Sprintf("/sync?since=%d", since)).Decode(http.StatusOK, &page)
	return page
}

// PullAll returns the records of all pages.
func (c *Client) PullAll() []Record {
	c.t.Helper()
	var records []Record
	for page := (Page{HasMore: true}); page.HasMore; {
		page = c.PullPage(page.TS)
		records = append(records, page.Records...)
	}
	return records
}

func (c *Client) startRequest(method, path string, body any) (*http.Response, error) {
	reader, isReader := body.(io.Reader)
	if !isReader && body != nil {
		reader = bytes.NewReader(EncodeJSON(body))
	}
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.BaseURL+path, reader)
	if err != nil {
		return nil, err
	}
	maps.Copy(request.Header, c.Header)
	return c.httpClient.Do(request)
}

// RequireStatus stops the test unless the response has expectedStatus.
func (r Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %s", r.Body)
}

// Decode requires expectedStatus and decodes the body into target.
func (r Response) Decode(expectedStatus int, target any) {
	r.t.Helper()
	r.RequireStatus(expectedStatus)
	require.NoError(r.t, json.Unmarshal(r.Body, target))
}

// RequireError requires expectedStatus and a body that holds only expectedCode.
func (r Response) RequireError(expectedStatus int, expectedCode api.ErrorCode) {
	r.t.Helper()
	r.RequireStatus(expectedStatus)
	require.JSONEq(r.t, string(EncodeJSON(Object{"code": expectedCode})), string(r.Body))
}
