import {
  checkName,
  type Coordinates,
  distanceKm,
  IN_TOWN_KM,
  NEAR_TOWN_KM,
  type NearbyTown,
  type Place,
  type Town,
} from './place';
import { type Language, LANGUAGES } from '../languages';

/** How one language words a point. */
export interface PointWords {
  /** "50.06°N 122.96°W" */
  coordinates(point: Coordinates): string;
  /** "Near Whistler" */
  near(town: string): string;
}

export interface LabelSources {
  words(language: Language): PointWords;
  nearest(point: Coordinates, language: Language): Promise<NearbyTown | null>;
  search(text: string, language: Language): Promise<{ rows: Town[] }>;
}

export type Labels = Pick<Place, 'name' | 'region' | 'country' | 'labelLanguage'>;

/** The point keeps its own coordinates, and takes the town's name, "Near" it, or those coordinates. */
export function namePoint({ lat, lon }: Coordinates, town: NearbyTown | null, words: PointWords): Place {
  if (!town) return { lat, lon, name: words.coordinates({ lat, lon }) };
  const name = town.distanceKm <= IN_TOWN_KM ? town.name : words.near(town.name);
  return { lat, lon, name, region: town.region, country: town.country };
}

function isUnnamed(place: Place, { words }: LabelSources): boolean {
  if (checkName(place.name).kind === 'empty') return true;
  return !place.nameTyped && LANGUAGES.some((language) => words(language).coordinates(place) === place.name);
}

/**
 * The town of a name such as "Near Roblin". Release 1.0.0 did not mark typed names, so it must be a real town close
 * by: "Near the lake" is somebody's own.
 */
async function townInName(place: Place, { words, search }: LabelSources): Promise<string | undefined> {
  if (place.nameTyped) return undefined;
  const endings = place.name.split('').map((_, index) => place.name.slice(index));
  for (const language of LANGUAGES) {
    const name = endings.find((ending) => words(language).near(ending) === place.name);
    if (!name) continue;
    const { rows: towns } = await search([name, place.region].filter(Boolean).join(', '), language);
    // A city lends its name to its farthest suburb, so its centre can be well past the usual distance.
    if (towns.some((town) => town.name === name && distanceKm(town, place) <= 2 * NEAR_TOWN_KM)) return name;
  }
  return undefined;
}

/** The nearest town may lie over a border, so it translates only the labels that it shares with the place. */
async function areaIn(place: Place, language: Language, { nearest }: LabelSources): Promise<Partial<Labels>> {
  if (!place.country) return {};
  const towns = await Promise.all(LANGUAGES.map((each) => nearest(place, each)));
  const translated = (part: 'region' | 'country'): string | undefined =>
    towns.some((town) => town && town[part] === place[part])
      ? towns[LANGUAGES.indexOf(language)]?.[part]
      : place[part];
  return { region: translated('region'), country: translated('country') };
}

async function lookUp(place: Place, language: Language, sources: LabelSources): Promise<Labels> {
  const words = sources.words(language);
  if (isUnnamed(place, sources)) return namePoint(place, await sources.nearest(place, language), words);
  const town = await townInName(place, sources);
  return { name: town ? words.near(town) : place.name, ...(await areaIn(place, language, sources)) };
}

/** A place's labels in a language. Without the gazetteer they lack `labelLanguage`, and are worth another try. */
export function labelsIn(place: Place, language: Language, sources: LabelSources): Promise<Labels> {
  return lookUp(place, language, sources).then(
    (labels) => ({ ...labels, labelLanguage: language }),
    () => ({
      name: isUnnamed(place, sources) ? sources.words(language).coordinates(place) : place.name,
      labelLanguage: undefined,
    }),
  );
}
