/** A ZIP code, or a Canadian code from its third character on. Only the part in the group is listed. */
const POSTAL_CODE = /\b(?:(\d{5})(?:[- ]?\d{4}|-\d*)?|([a-z]\d[a-z])(?:[- ]*\d(?:[a-z]\d?)?)?)(?!\w)/gi;

/** The last postal code in a text, since a house number comes first, and the text without it. */
export function takePostalCode(text: string): { code: string; rest: string } | undefined {
  const [whole, zip, prefix] = [...text.matchAll(POSTAL_CODE)].at(-1) ?? [];
  const code = zip ?? prefix;
  return whole && code ? { code: code.toUpperCase(), rest: text.replace(whole, ' ') } : undefined;
}

/** Canadian prefixes take the negative numbers. */
export function postalCodeId(code: string): number {
  return /^\d/.test(code) ? Number(code) : -parseInt(code, 36);
}

/** One such prefix can span a thousand kilometres. */
export function isRuralPrefix(code: string): boolean {
  return /^[A-Z]0/.test(code);
}
