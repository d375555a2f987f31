const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

/** Stands for any one letter in a pattern, as in SQL's GLOB. */
export const ANY_LETTER = '?';

/**
 * A wildcard costs a scan of the terms that share the letters before it. Near a key's start those are
 * many, so a Latin key tries each letter there instead. Other scripts have few terms.
 */
function lettersAt(position: number, isLatin: boolean): string[] {
  if (position >= (isLatin ? 6 : 1)) return [ANY_LETTER];
  return isLatin ? ALPHABET : [];
}

/** Patterns for what a key may have been before one letter was added, dropped, changed or swapped. */
export function typoPatterns(key: string): string[] {
  const letters = [...key];
  const isLatin = /^[a-z\d]/.test(key);
  return letters.flatMap((letter, position) => {
    const before = letters.slice(0, position).join('');
    const next = letters[position + 1] ?? '';
    const rest = letters.slice(position + 2).join('');
    const patterns = [before + next + rest, before + next + letter + rest];
    for (const other of lettersAt(position, isLatin)) {
      patterns.push(before + other + next + rest, before + other + letter + next + rest);
    }
    return patterns;
  });
}
