package mail

import "brando/server/internal/api"

// Kind selects the wording of a Message.
type Kind string

// Every kind but KindPasswordNotice carries a code and a link.
const (
	KindSignup                  Kind = "signup"
	KindSignupOfExistingAccount Kind = "signup-of-existing-account"
	KindPasswordReset           Kind = "password-reset"
	KindMagicLink               Kind = "magic-link"
	KindPasswordNotice          Kind = "password-notice"
)

type kindTexts struct {
	Subject, Heading, Introduction string
	// IfUnrequested tells a recipient who did not cause the mail what to do.
	IfUnrequested string
}

type localeTexts struct {
	LinkIntroduction, Button, Expiry, Tagline string
	kinds                                     map[Kind]kindTexts
}

var textsByLocale = map[api.Locale]localeTexts{
	api.LocaleEn: {
		LinkIntroduction: "Or, on the phone or tablet where you use Brando:",
		Button:           "Continue in Brando",
		Expiry:           "The code and the link work once, within 15 minutes of your request. Do not share them with anyone.",
		Tagline:          "Gentle exercise, at your pace.",
		kinds: map[Kind]kindTexts{
			KindSignup: {
				Subject:       "Confirm your e-mail for Brando",
				Heading:       "Welcome to Brando",
				Introduction:  "Enter this code in the app to finish creating your account.",
				IfUnrequested: "If you did not ask for this, you can ignore it. No account will be created.",
			},
			KindSignupOfExistingAccount: {
				Subject:       "You already have a Brando account",
				Heading:       "You already have an account",
				Introduction:  "Enter this code in the app to sign in. The password you just chose will replace your old one. Your plan and history stay as they are.",
				IfUnrequested: "If you did not ask for this, you can ignore it. Your password stays the same.",
			},
			KindPasswordReset: {
				Subject:       "Confirm your new Brando password",
				Heading:       "Confirm your new password",
				Introduction:  "Enter this code in the app to start using the password you just chose.",
				IfUnrequested: "If you did not ask for this, you can ignore it. Your password stays the same.",
			},
			KindMagicLink: {
				Subject:       "Sign in to Brando",
				Heading:       "Your sign-in code",
				Introduction:  "Enter this code in the app to sign in.",
				IfUnrequested: "If you did not ask for this, you can ignore it. Nobody can sign in without the code or the link.",
			},
			KindPasswordNotice: {
				Subject:       "Your Brando password was changed",
				Heading:       "Your password was changed",
				Introduction:  "Your other phones and tablets will ask you to sign in again. Your plan and history stay as they are.",
				IfUnrequested: "If this was not you, first change the password of your e-mail account. Then open Brando and choose “Forgot password”.",
			},
		},
	},
	api.LocalePtPT: {
		LinkIntroduction: "Ou, no telemóvel ou tablet onde usa a aplicação:",
		Button:           "Continuar na aplicação",
		Expiry:           "O código e o link funcionam uma vez, até 15 minutos após o pedido. Não os partilhe com ninguém.",
		Tagline:          "Exercício suave, ao seu ritmo.",
		kinds: map[Kind]kindTexts{
			KindSignup: {
				Subject:       "Confirme o seu e-mail na aplicação Brando",
				Heading:       "Boas-vindas à aplicação Brando",
				Introduction:  "Introduza este código na aplicação para concluir a criação da sua conta.",
				IfUnrequested: "Se não fez este pedido, pode ignorar esta mensagem. Não será criada nenhuma conta.",
			},
			KindSignupOfExistingAccount: {
				Subject:       "Já tem uma conta Brando",
				Heading:       "Já tem uma conta",
				Introduction:  "Introduza este código na aplicação para iniciar sessão. A palavra-passe que acabou de escolher substitui a anterior. O seu plano e o seu histórico mantêm-se.",
				IfUnrequested: "Se não fez este pedido, pode ignorar esta mensagem. A sua palavra-passe mantém-se.",
			},
			KindPasswordReset: {
				Subject:       "Confirme a nova palavra-passe da sua conta Brando",
				Heading:       "Confirme a nova palavra-passe",
				Introduction:  "Introduza este código na aplicação para passar a usar a palavra-passe que acabou de escolher.",
				IfUnrequested: "Se não fez este pedido, pode ignorar esta mensagem. A sua palavra-passe mantém-se.",
			},
			KindMagicLink: {
				Subject:       "Inicie sessão na aplicação Brando",
				Heading:       "O seu código de acesso",
				Introduction:  "Introduza este código na aplicação para iniciar sessão.",
				IfUnrequested: "Se não fez este pedido, pode ignorar esta mensagem. Ninguém consegue iniciar sessão sem o código ou o link.",
			},
			KindPasswordNotice: {
				Subject:       "A palavra-passe da sua conta Brando foi alterada",
				Heading:       "A sua palavra-passe foi alterada",
				Introduction:  "Os seus outros telemóveis e tablets vão pedir-lhe que inicie sessão novamente. O seu plano e o seu histórico mantêm-se.",
				IfUnrequested: "Se não fez esta alteração, mude primeiro a palavra-passe do seu e-mail. Depois, abra a aplicação Brando e escolha «Esqueci-me da palavra-passe».",
			},
		},
	},
}
