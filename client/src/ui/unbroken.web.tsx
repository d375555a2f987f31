import type { ReactNode } from 'react';

/** A browser needs no invisible characters for this, which would be copied with the text. */
export function unbroken(words: string): ReactNode {
  return words.split(/(\S*\d\+? \S+)/).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <span key={index} style={{ whiteSpace: 'nowrap' }}>
        {part}
      </span>
    ),
  );
}
