<!doctype html>
<html lang="{{.Locale}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="format-detection" content="telephone=no">
  <title>{{.Subject}}</title>
  {{/* Some mail clients drop style elements, so the light theme is inline. */}}
  <style>
    @media (prefers-color-scheme: dark) {
      .page { background: #0b1220 !important; }
      .card { background: #131c2e !important; border-color: #27354f !important; }
      .primary { color: #e8eef7 !important; }
      .body { color: #cbd5e1 !important; }
      .secondary { color: #a6b4c9 !important; border-color: #27354f !important; }
      .code { background: #172a4d !important; border-color: #2c4a80 !important; color: #9cc2ff !important; }
    }
  </style>
</head>
<body class="page" style="margin: 0; background: #f8fafc;">
  <div style="display: none;">{{.Introduction}}</div>
  <table role="presentation" class="page" width="100%" cellpadding="0" cellspacing="0" style="background: #f8fafc;">
    <tr>
      <td align="center" style="padding: 32px 16px;">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px; text-align: left; font-family: Figtree, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;">
          <tr>
            <td style="padding: 0 4px 20px;">
              <img src="cid:icon.png" width="44" height="44" alt="" style="border-radius: 12px; vertical-align: middle;">
              <span class="primary" style="padding-left: 8px; color: #0f172a; font-size: 24px; font-weight: 700; vertical-align: middle;">Brando</span>
            </td>
          </tr>
          <tr>
            <td class="card" style="padding: 28px 24px; border: 1px solid #e2e8f0; border-radius: 24px; background: #ffffff;">
              <h1 class="primary" style="margin: 0; color: #0f172a; font-size: 26px; line-height: 32px;">{{.Heading}}</h1>
              <p class="body" style="margin: 12px 0 0; color: #334155; font-size: 17px; line-height: 25px;">{{.Introduction}}</p>
              {{if .Code}}
              <p class="code" style="margin: 20px 0 0; padding: 18px 0 18px 8px; border: 1px solid #bfdbfe; border-radius: 16px; background: #eff6ff; color: #1d4ed8; font-size: 40px; font-weight: 700; line-height: 48px; letter-spacing: 8px; text-align: center; -webkit-user-select: all; user-select: all;">{{.Code}}</p>
              <p class="body" style="margin: 24px 0 12px; color: #334155; font-size: 17px; line-height: 25px;">{{.LinkIntroduction}}</p>
              <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
                <tr>
                  <td align="center" style="border-radius: 18px; background: #2563eb;">
                    <a href="{{.Link}}" style="display: block; padding: 17px 16px; color: #ffffff; font-size: 18px; font-weight: 700; line-height: 22px; text-decoration: none;">{{.Button}}</a>
                  </td>
                </tr>
              </table>
              <p class="secondary" style="margin: 20px 0 0; color: #475569; font-size: 15px; line-height: 22px;">{{.Expiry}}</p>
              {{end}}
              <p class="secondary" style="margin: 20px 0 0; padding-top: 20px; border-top: 1px solid #e2e8f0; color: #475569; font-size: 15px; line-height: 22px;">{{.IfUnrequested}}</p>
            </td>
          </tr>
          <tr>
            <td class="secondary" align="center" style="padding-top: 20px; color: #475569; font-size: 14px; line-height: 20px;">{{.Tagline}}</td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
