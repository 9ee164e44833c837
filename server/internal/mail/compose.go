package mail

import (
	"crypto/rand"
	"embed"
	"fmt"
	htmltemplate "html/template"
	"net/url"
	texttemplate "text/template"

	gomail "github.com/wneessen/go-mail"

	"brando/server/internal/api"
)

//go:embed templates
var templateFiles embed.FS

var (
	textTemplate = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/message.txt"))
	htmlTemplate = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/message.html"))
)

// Message is a mail to compose and send.
type Message struct {
	To     string
	Locale string
	Kind   Kind
	// Token and Code are empty for KindPasswordNotice.
	Token, Code string
}

type templateData struct {
	localeTexts
	kindTexts
	Locale, Code, Link string
}

func (s *Sender) composeMessage(message Message) (*gomail.Msg, error) {
	texts := textsByLocale[api.Locale(message.Locale)]
	wording, ok := texts.kinds[message.Kind]
	if !ok {
		return nil, fmt.Errorf("no texts for kind %q in locale %q", message.Kind, message.Locale)
	}
	data := templateData{localeTexts: texts, kindTexts: wording, Locale: message.Locale, Code: message.Code, Link: s.buildLink(message)}

	msg := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	msg.FromMailAddress(&s.config.From)
	if msg.To(message.To) != nil {
		return nil, ErrRecipientRefused // go-mail's error quotes the address.
	}
	// go-mail's default would disclose the replica's host name.
	msg.SetMessageIDWithValue(rand.Text() + "@" + s.config.getSenderDomain())
	msg.Subject(wording.Subject)
	msg.SetGenHeader("Auto-Submitted", "auto-generated")
	if err := msg.SetBodyTextTemplate(textTemplate, data); err != nil {
		return nil, fmt.Errorf("render text body: %w", err)
	}
	if err := msg.AddAlternativeHTMLTemplate(htmlTemplate, data); err != nil {
		return nil, fmt.Errorf("render HTML body: %w", err)
	}
	// A remote image would tell the server when the mail is opened.
	if err := msg.EmbedFromEmbedFS("templates/icon.png", &templateFiles); err != nil {
		return nil, fmt.Errorf("embed icon: %w", err)
	}
	return msg, nil
}

// buildLink puts the token in the fragment, which browsers send to no server.
func (s *Sender) buildLink(message Message) string {
	link := s.config.PublicURL.JoinPath("sign-in")
	if api.Locale(message.Locale) != api.LocaleEn {
		link.RawQuery = url.Values{"locale": {message.Locale}}.Encode()
	}
	link.Fragment = "token=" + message.Token
	return link.String()
}
