package linkpage_test

import (
	"net/http"
	"net/http/httptest"
	"regexp"
	"testing"

	"github.com/go-chi/chi/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brando/server/internal/linkpage"
)

func getPath(t *testing.T, path string) *httptest.ResponseRecorder {
	t.Helper()
	router, recorder := chi.NewRouter(), httptest.NewRecorder()
	require.NoError(t, linkpage.Mount(router))
	router.ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodGet, path, nil))
	require.Equal(t, http.StatusOK, recorder.Code, path)
	return recorder
}

func TestLocaleSelectsTheLanguage(t *testing.T) {
	t.Parallel()
	for query, expectedButton := range map[string]string{"": "Open Brando", "?locale=pt-PT": "Abrir a aplicação", "?locale=fr": "Open Brando"} {
		assert.Contains(t, getPath(t, "/sign-in"+query).Body.String(), ">"+expectedButton+"</a>")
	}
}

func TestPageLoadsOnlyItsOwnAssets(t *testing.T) {
	t.Parallel()
	page := getPath(t, "/sign-in")

	references := regexp.MustCompile(`(?:src|href)="([^"]+)"`).FindAllStringSubmatch(page.Body.String(), -1)

	assert.Len(t, references, 4)
	for _, reference := range references {
		assert.NotEmpty(t, getPath(t, "/"+reference[1]).Body.String())
	}
	assert.Contains(t, page.Header().Get("Content-Security-Policy"), "default-src 'none'")
}
