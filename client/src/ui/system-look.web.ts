import type { SystemLook } from './system-look';
import { palettes } from './tokens';

export function applySystemLook({ appearance, scheme, language }: SystemLook): void {
  const { background, text } = palettes[scheme];
  const page = document.documentElement;
  page.lang = language;
  page.style.colorScheme = scheme;
  page.style.setProperty('--focus', text);
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', background);
  try {
    // For the first paint of the next visit, which comes before the database has opened.
    localStorage.setItem('appearance', appearance);
  } catch {
    // Storage is blocked, which the app reports when it opens the database.
  }
}

/** Whether the app has never been drawn in this browser. */
export function isFirstVisit(): boolean {
  try {
    return localStorage.getItem('appearance') === null;
  } catch {
    return true;
  }
}
