package httpapi

import (
	"bytes"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestPanicIsLoggedAndAnsweredWithoutDetails(t *testing.T) {
	t.Parallel()
	var logs bytes.Buffer
	h := &handler{Options: Options{Logger: slog.New(slog.NewJSONHandler(&logs, nil))}}
	router, recorder := h.newRouter(), httptest.NewRecorder()
	router.Get("/", func(http.ResponseWriter, *http.Request) { panic("internal detail") })

	router.ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/", nil))

	assert.Equal(t, http.StatusInternalServerError, recorder.Code)
	assert.JSONEq(t, `{"code":"internal_error"}`, recorder.Body.String())
	assert.Contains(t, logs.String(), "internal detail")
}
