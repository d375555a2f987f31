// A script of its own, run before the page is painted: a chosen theme must not start as the system's.
try {
  const appearance = localStorage.getItem('appearance');
  if (appearance === 'light' || appearance === 'dark')
    document.documentElement.style.colorScheme = appearance;
} catch {
  // Storage is blocked, so no theme was stored.
}
