// A script of its own, run before the page is painted: a chosen theme must not start as the system's.
try {
  const appearance = localStorage.getItem('appearance');
  if (appearance === 'light' || appearance === 'dark')
    document.documentElement.style.colorScheme = appearance;
  // The backend is asked without credentials, which takes a connection of its own. A first visit opens it while the
  // app's code is on its way. A preconnect hint did not do that in headless Chromium.
  if (appearance === null)
    fetch('/icon.svg', { method: 'HEAD', credentials: 'omit', cache: 'no-store' }).catch(() => undefined);
} catch {
  // Storage is blocked, so no theme was stored.
}
