import { type CoordinateText, readCoordinates } from './coordinate-text';

export type MapLink =
  | CoordinateText
  /** It asks the map for a place by name. */
  | { kind: 'name'; name: string }
  /** Only its own server knows where it leads. */
  | { kind: 'shortened' }
  | { kind: 'noPosition' };

const MAX_LENGTH = 4000;
/** A share sheet puts the place's name before its link, and an address bar leaves the scheme off. */
const LINK = /(?:^|[\s(<])((?:[a-z]+:\/\/|(?:[a-z\d-]+\.)+(?:[a-z]{2,3}|apple)\/)\S*)/i;
const SHORTENED =
  /^(?:\w+:\/\/)?(?:[\w.]*goo\.gl|g\.co|share\.google|bit\.ly|t\.co|tinyurl\.com|binged\.it|maps\.apple(?:\.com)?\/p|osm\.org\/go)\//i;

const LAT = String.raw`(?<lat>-?\d+(?:\.\d+)?)`;
const LON = String.raw`(?<lon>-?\d+(?:\.\d+)?)`;

/** Google lists the places looked at before this one first, so its last pin counts. */
const PINS = [
  `.*!3d${LAT}!4d${LON}`,
  `yandex.*[?&](?:pt|whatshere\\[point\\])=${LON},${LAT}`,
  `(?=.*[?&#]m?lat=${LAT}).*[?&#]m?l(?:on|ng)=${LON}`,
  `.*[?&]sp=point\\.${LAT}_${LON}`,
  `.*/dir/.*!1d${LON}!2d${LAT}`,
];
const ASKED_FOR =
  /[?&#](?:coordinate|q|query|destination|daddr|address)=(?:loc:)?([^&#(]+)|\/maps\/(?:place|search)\/([^/?@]+)/g;
const CENTRES = [
  `yandex.*[?&]ll=${LON},${LAT}`,
  `.*(?:@|[?&#](?:s?ll|center)=|windy\\.com.*[?,](?=[^,]*\\.[^,]*,[^,]*\\.))${LAT}, ?${LON}`,
  `.*[#&]map=[\\d.]+/${LAT}/${LON}`,
  `.*[?&]cp=${LAT}~${LON}`,
];

function decoded(link: string): string {
  return link.replace(/\+/g, ' ').replace(/(?:%[\da-f]{2})+/gi, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return ' ';
    }
  });
}

function positionIn(link: string, patterns: string[]): CoordinateText | undefined {
  const address = link.replace(/^\w+:\/\/(?:www\.)?/, '');
  const found = patterns.map((pattern) => new RegExp(`^${pattern}`).exec(address)?.groups).find(Boolean);
  return found && readCoordinates(`${found.lat};${found.lon}`);
}

/** Reads a pasted link to a map. Its pin wins over the centre of its view, which can be a valley away. */
export function readMapLink(pasted: string): MapLink {
  const [, found] = LINK.exec(pasted.slice(0, MAX_LENGTH)) ?? [];
  if (!found) return { kind: 'none' };
  if (SHORTENED.test(found)) return { kind: 'shortened' };
  const link = decoded(found);
  const askedFor = [...link.matchAll(ASKED_FOR)].map(([, inQuery, inPath]) =>
    (inQuery ?? inPath ?? '').trim(),
  );
  const position =
    positionIn(link, PINS) ??
    askedFor.map(readCoordinates).find(({ kind }) => kind !== 'none') ??
    positionIn(link, CENTRES);
  return position ?? (askedFor[0] ? { kind: 'name', name: askedFor[0] } : { kind: 'noPosition' });
}
