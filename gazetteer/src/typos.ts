/** Patterns for what a key may have been before one letter was added, swapped, changed or dropped. */
export function typoPatterns(key: string): string[] {
  const letters = [...key];
  return letters.flatMap((letter, position) => {
    const before = letters.slice(0, position).join('');
    const next = letters[position + 1] ?? '';
    const rest = letters.slice(position + 2).join('');
    return [next, next + letter, `?${next}`, `?${letter}${next}`].map((middle) => before + middle + rest);
  });
}
