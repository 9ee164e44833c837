function renderPage() {
  const match = /^#token=([\w-]+)$/.exec(location.hash);
  document.getElementById('with-token').hidden = !match;
  document.getElementById('without-token').hidden = !!match;
  if (match) {
    document.getElementById('open-app').href = 'brando://sign-in?token=' + match[1];
  }
}

// A second link that opens in the same tab changes only the fragment.
window.addEventListener('hashchange', renderPage);
renderPage();
