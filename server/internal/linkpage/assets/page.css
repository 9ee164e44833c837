:root {
  --background: #f8fafc;
  --surface: #ffffff;
  --border: #e2e8f0;
  --text-primary: #0f172a;
  --text-body: #334155;
  --text-secondary: #475569;
  --accent: #2563eb;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1220;
    --surface: #131c2e;
    --border: #27354f;
    --text-primary: #e8eef7;
    --text-body: #cbd5e1;
    --text-secondary: #a6b4c9;
    --accent: #2b68ec;
  }
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text-body);
  font:
    1.0625rem/1.45 Figtree,
    system-ui,
    sans-serif;
}

main {
  max-width: 26rem;
  margin: 0 auto;
  padding: 12vh 20px 32px;
  text-align: center;
}

img {
  border-radius: 24px;
}

h1,
h2 {
  color: var(--text-primary);
  line-height: 1.2;
}

h1 {
  margin: 20px 0 8px;
  font-size: 2rem;
}

h2 {
  margin: 0 0 6px;
  font-size: 1.0625rem;
}

p {
  margin: 0;
}

.button {
  display: block;
  margin: 28px 0 32px;
  padding: 20px 16px;
  border-radius: 18px;
  background: var(--accent);
  color: #ffffff;
  font-size: 1.125rem;
  font-weight: 700;
  line-height: 1.35;
  text-decoration: none;
}

.button:active {
  opacity: 0.85;
}

.button:focus-visible {
  outline: 3px solid var(--text-primary);
  outline-offset: 3px;
}

.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
  color: var(--text-secondary);
  font-size: 0.9375rem;
  text-align: left;
}
