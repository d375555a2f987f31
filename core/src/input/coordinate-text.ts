import type { Coordinates } from '../places/place';

export type CoordinateText =
  { kind: 'point'; point: Coordinates } | { kind: 'outOfRange' } | { kind: 'none' };

interface Angle {
  /** Not a number where minutes or seconds reach 60. */
  degrees: number;
  axis?: 'lat' | 'lon';
}

const MAX_LENGTH = 200;
const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const ANGLE = new RegExp(
  `^([NSEWO]?) ?([-+]?) ?${NUMBER}(?: ?°|(?: ?° ?|[ :])${NUMBER}(?: ?'|(?: ?' ?|[ :])${NUMBER}(?: ?")?)?)? ?([NSEWO]?)$`,
);
/** Every position at which one angle may end and the other begin. */
const DIVIDER = /[,;/ ]/g;

/** With a unit, or as the third of three numbers whose first two can only be degrees. */
const HEIGHT_WITH_UNIT =
  /[\s,;(]+(?:(?:alt|[eé]l[eé]v)[a-z]*[\s.:]*)?-?(?:\d{1,2}[,\s]\d{3}|\d+(?:\.\d+)?)\s*(?:m|m[eè]t[re]+s|ft|feet|pi)\)?$/i;
const BARE_HEIGHT = /(\d\.\d+[^\d.]+\d+\.\d+|[NS].*\d\D{0,3}[EWO])[\s,;]+-?\d+(?:\.\d+)?$/i;

/** A sentence's full stop, and the height that a GPS adds. */
function withoutEnding(text: string): string {
  return text
    .replace(/[\s.,;!]+$/, '')
    .replace(HEIGHT_WITH_UNIT, '')
    .replace(BARE_HEIGHT, (whole, position: string) => (/^\W*[NS]/i.test(text) ? whole : position));
}

function plain(text: string): string {
  return text
    .replace(/[º˚]/g, '°')
    .replace(/[‘’´]/g, "'")
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/′/g, "'")
    .replace(/''|[“”]/g, '"')
    .replace(/^\s*GEO:0,0\?Q=/, 'GEO:')
    .replace(/^\s*GEO:([^,]*),([^,;?(]*).*/, '$1;$2')
    .replace(/LAT(?:ITUDE)? ?[:=]?([^L]*)L(?:ONGITUDE|ONG?|NG) ?[:=]?/, '$1 ')
    .replace(/[NSEWO]/g, ' $& ')
    .replace(/[\s()[\]\u200e\u200f]+/g, ' ')
    .trim();
}

function readAngle(text: string): Angle | undefined {
  const [, before = '', sign, degrees, minutes, seconds, after = ''] = ANGLE.exec(text.trim()) ?? [];
  const letter = before + after;
  const parts = [degrees, minutes, seconds].flatMap((part) => part?.replace(',', '.') ?? []);
  if (parts.length === 0 || letter.length > 1 || (sign === '-' && /[NE]/.test(letter))) return undefined;
  if (parts.slice(0, -1).some((part) => part.includes('.'))) return undefined;
  // Bare numbers in a row are not degrees and minutes.
  if (parts.length > 1 && !letter && !/[°:]/.test(text)) return undefined;

  const [whole = 0, sixtieths = 0, rest = 0] = parts.map(Number);
  const size = sixtieths < 60 && rest < 60 ? whole + sixtieths / 60 + rest / 3600 : NaN;
  return {
    degrees: sign === '-' || /[SWO]/.test(letter) ? 0 - size : size,
    axis: letter ? (/[NS]/.test(letter) ? 'lat' : 'lon') : undefined,
  };
}

function readPair(firstText: string, secondText: string): Coordinates | undefined {
  const first = readAngle(firstText);
  const second = readAngle(secondText);
  if (!first || !second) return undefined;
  if (first.axis === 'lon' && second.axis === 'lat') return { lat: second.degrees, lon: first.degrees };
  const isInOrder = first.axis ? first.axis === 'lat' && second.axis === 'lon' : !second.axis;
  return isInOrder ? { lat: first.degrees, lon: second.degrees } : undefined;
}

/** Reads a latitude and longitude as people paste them. Text that could mean two points means none. */
export function readCoordinates(pasted: string): CoordinateText {
  const text = pasted.length > MAX_LENGTH ? '' : plain(withoutEnding(pasted));
  const [point, ...others] = [...text.matchAll(DIVIDER)].flatMap(
    ({ 0: divider, index }) => readPair(text.slice(0, index), text.slice(index + divider.length)) ?? [],
  );
  if (!point || others.length > 0) return { kind: 'none' };
  return Math.abs(point.lat) <= 90 && Math.abs(point.lon) <= 180
    ? { kind: 'point', point }
    : { kind: 'outOfRange' };
}
