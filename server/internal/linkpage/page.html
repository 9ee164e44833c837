<!doctype html>
<html lang="{{.Locale}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="robots" content="noindex">
  <title>Brando</title>
  <link rel="icon" href="assets/icon.svg">
  <link rel="stylesheet" href="assets/page.css">
</head>
<body>
  <main>
    <img src="assets/icon.svg" width="88" height="88" alt="Brando">
    <section id="with-token" hidden>
      <h1>{{.Heading}}</h1>
      <p>{{.Introduction}}</p>
      <a id="open-app" class="button">{{.Button}}</a>
      <div class="card">
        <h2>{{.AlternativeHeading}}</h2>
        <p>{{.AlternativeGuidance}}</p>
      </div>
    </section>
    {{/* This section remains when scripts are blocked or the fragment was stripped. */}}
    <section id="without-token">
      <h1>{{.IncompleteHeading}}</h1>
      <p>{{.IncompleteLink}}</p>
    </section>
  </main>
  <script src="assets/page.js"></script>
</body>
</html>
