export type NumberText =
  | { kind: 'number'; value: number }
  /** Nothing yet, or a lone sign or separator: the person is still typing. */
  | { kind: 'unfinished' }
  | { kind: 'invalid' };

const MINUS_SIGNS = /[\u2010-\u2015\u2212]/g;

/** Reads a number as people type it: a decimal comma, any minus sign, a leading plus, stray spaces. */
export function readNumber(text: string): NumberText {
  // A space between digits stays, and fails: "2 5" could be 25 or 2.5.
  const plain = text
    .normalize('NFKC')
    .replace(MINUS_SIGNS, '-')
    .replace(/\s*([-+.,])\s*/g, '$1')
    .replace(',', '.')
    .trim();
  if (/^[-+]?\.?$/.test(plain)) return { kind: 'unfinished' };
  if (!/^[-+]?(?:\d+(?:\.\d*)?|\.\d+)$/.test(plain)) return { kind: 'invalid' };
  return { kind: 'number', value: Number(plain) + 0 };
}

/** For what runs into the thousands and never has three decimals: "1,917", "1.917" and "1 917" are all 1917. */
export function readGroupedNumber(text: string): NumberText {
  return readNumber(text.normalize('NFKC').replace(/^([^\d.,]*[1-9]\d?)[,.'’ ](?=\d{3}(?!\d))/, '$1'));
}

/** What the ± button does, for number pads that have no minus key. */
export function flipSign(text: string): string {
  const plain = text.replace(MINUS_SIGNS, '-').trim();
  return plain.startsWith('-') ? plain.slice(1).trim() : `\u2212${plain.replace(/^\+\s*/, '')}`;
}
