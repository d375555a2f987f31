/** Letters that Unicode normalisation leaves alone. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  ø: 'o',
  þ: 'th',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ŋ: 'n',
  œ: 'oe',
  ŧ: 't',
  ǝ: 'a',
  ə: 'a',
  ς: 'σ',
};

const LONG_FORMS = new Map([
  ['st', 'saint'],
  ['ste', 'saint'],
  ['sainte', 'saint'],
  ['sankt', 'saint'],
  ['sint', 'saint'],
  ['sta', 'santa'],
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['mont', 'mount'],
  ['pt', 'port'],
]);

/** Only at the start of a longer name: "N Vancouver". */
const COMPASS = new Map([
  ['n', 'north'],
  ['s', 'south'],
  ['e', 'east'],
  ['w', 'west'],
]);

/** The words of a text without case, accents or punctuation: only letters and digits remain. */
export function foldWords(text: string): string[] {
  if (/^[a-z -]*$/i.test(text)) return text.toLowerCase().match(/[a-z]+/g) ?? [];
  return text
    .replace(/['`´‘’\u02b9-\u02bf]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/[ß-ς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .normalize('NFC')
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word !== '');
}

/** Keys have no spaces, so that "La Crosse" and "Lacrosse" are one. */
export function foldKey(text: string): string {
  return foldWords(text).join('');
}

/** The key of folded words, with one spelling for St, Ste and Saint, Ft and Fort, and the like. */
export function spellOut(words: string[]): string {
  return words
    .map(
      (word, index) => (index === 0 && words.length > 1 && COMPASS.get(word)) || LONG_FORMS.get(word) || word,
    )
    .join('');
}

/** The same for words that another will follow. */
export function spellOutStart(words: string[]): string {
  return spellOut([...words, '']);
}

export function nameKey(name: string): string {
  return spellOut(foldWords(name));
}
