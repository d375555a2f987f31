import type { ReactNode } from 'react';

/** Keeps a number on one line with its unit, and a range whole: a line that reads "30 min" would mislead. */
export function unbroken(words: string): ReactNode {
  return words.replace(/(\d\+?) /g, '$1\u00a0').replace(/–(?=\d)/g, '–\u2060');
}
