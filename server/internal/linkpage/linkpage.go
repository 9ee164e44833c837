// Package linkpage serves the page that mailed links open. The token stays in
// the URL fragment, so a mail scanner that loads the page consumes nothing.
package linkpage

import (
	"bytes"
	"embed"
	"fmt"
	"html/template"
	"net/http"

	"github.com/go-chi/chi/v5"

	"brando/server/internal/api"
)

const contentSecurityPolicy = "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; " +
	"base-uri 'none'; form-action 'none'; frame-ancestors 'none'"

var (
	//go:embed page.html
	pageSource string
	//go:embed assets
	assetFiles embed.FS
)

type pageTexts struct {
	Locale                                  api.Locale
	Heading, Introduction, Button           string
	IncompleteHeading, IncompleteLink       string
	AlternativeHeading, AlternativeGuidance string
}

var translations = []pageTexts{
	{
		Locale:             api.LocaleEn,
		Heading:            "One more tap",
		Introduction:       "Open the app to finish signing in.",
		Button:             "Open Brando",
		IncompleteHeading:  "Use the code instead",
		IncompleteLink:     "This link cannot open the app from here. Enter the 6-digit code from the e-mail in Brando.",
		AlternativeHeading: "Is Brando on another device?",
		AlternativeGuidance: "Enter the 6-digit code from the e-mail in the app. " +
			"If more than 15 minutes have passed, ask for a new code there.",
	},
	{
		Locale:             api.LocalePtPT,
		Heading:            "Só mais um toque",
		Introduction:       "Abra a aplicação para concluir o início de sessão.",
		Button:             "Abrir a aplicação",
		IncompleteHeading:  "Use antes o código",
		IncompleteLink:     "Este link não consegue abrir a aplicação a partir daqui. Introduza na aplicação o código de 6 dígitos que está no e-mail.",
		AlternativeHeading: "Tem a aplicação noutro dispositivo?",
		AlternativeGuidance: "Introduza na aplicação o código de 6 dígitos que está no e-mail. " +
			"Se já passaram mais de 15 minutos, peça lá um novo código.",
	},
}

// Mount adds GET /sign-in and its assets to router. The locale query parameter
// selects the language, and English is the default.
func Mount(router chi.Router) error {
	pageTemplate, err := template.New("page").Parse(pageSource)
	if err != nil {
		return fmt.Errorf("parse link page: %w", err)
	}
	pages := map[api.Locale][]byte{}
	for _, texts := range translations {
		var page bytes.Buffer
		if err := pageTemplate.Execute(&page, texts); err != nil {
			return fmt.Errorf("render link page for locale %s: %w", texts.Locale, err)
		}
		pages[texts.Locale] = page.Bytes()
	}

	router.Get("/sign-in", func(w http.ResponseWriter, r *http.Request) {
		page, ok := pages[api.Locale(r.URL.Query().Get("locale"))]
		if !ok {
			page = pages[api.LocaleEn]
		}
		w.Header().Set("Content-Type", "text/html; charset=utf-8")
		w.Header().Set("Content-Security-Policy", contentSecurityPolicy)
		w.Header().Set("Referrer-Policy", "no-referrer")
		_, _ = w.Write(page)
	})
	// With exact routes, any other path gets the router's 404 instead of the file server's response.
	assets, err := assetFiles.ReadDir("assets")
	if err != nil {
		return fmt.Errorf("list link page assets: %w", err)
	}
	for _, asset := range assets {
		router.Get("/assets/"+asset.Name(), http.FileServerFS(assetFiles).ServeHTTP)
	}
	return nil
}
