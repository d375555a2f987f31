import { PLACE_KINDS, type PlaceKind } from '@windchill/core/places/place-kind';

export function kindId(kind: PlaceKind): number {
  return PLACE_KINDS.indexOf(kind);
}

const MOUNTAIN = 'hill mont montagne monte mount mountain mt mtn peak';

/** Folded words that say what a place is. People add, drop, translate and reorder them. */
const KIND_WORDS: Record<PlaceKind, string> = {
  town: '',
  hamlet: '',
  summit: `${MOUNTAIN} cerro cima pic pico piz pizzo sommet summit volcan volcano`,
  pass: 'col colle gap notch pass passo puerto summit',
  hut: 'bothy cabane capanna huette hut hutte hytta hytte refuge refugio rifugio turisthytte',
  ski: `${MOUNTAIN} alpine alpinsenter area center centre domaine mountains resort ski skiable skicenter skigebiet skiing skisenter station village`,
  lake: 'lac lago lake lakes loch lough reservoir',
  park: 'nacional national nationalpark nature naturel nazionale np parc parco park parque preserve provincial regional reserve state wilderness',
  range: 'hills massif mountain mountains mtns plateau range',
  airport: 'aeroport airfield airport international intl municipal regional',
};

const LINKING_WORDS = new Set(
  'and bei d das de del della dem den der des di dos du l la las le les los nad of sous sur the'.split(' '),
);

const WORDS_BY_KIND = new Map(PLACE_KINDS.map((kind) => [kind, new Set(KIND_WORDS[kind].split(' '))]));

export const ALL_KIND_WORDS = new Set(Object.values(KIND_WORDS).join(' ').trim().split(' '));

export function isLinkingWord(word: string): boolean {
  return LINKING_WORDS.has(word);
}

/** A name without the words at its ends that only say its kind, or any kind: "Col du Galibier" gives "galibier". */
export function coreWords(words: string[], kind?: PlaceKind): string[] {
  const kindWords = (kind && WORDS_BY_KIND.get(kind)) ?? ALL_KIND_WORDS;
  if (!words.some((word) => kindWords.has(word))) return words;
  const isCore = words.map((word) => !kindWords.has(word) && !isLinkingWord(word));
  return isCore.includes(true) ? words.slice(isCore.indexOf(true), isCore.lastIndexOf(true) + 1) : words;
}
