import type { Language } from '@windchill/core/languages';
import type { Town } from '@windchill/core/places/place';
import { PLACE_KINDS } from '@windchill/core/places/place-kind';

import { UNITS_PER_DEGREE } from './grid';

type TownRow = [
  id: number,
  name: string,
  kind: number,
  lat: number,
  lon: number,
  countryCode: string,
  country: string,
  region: string | null,
  timezone: string | null,
  near: string | null,
  elevationM: number | null,
];

/** What `readTown` reads, from `places AS town` joined with `areas`. */
export function townColumns(language: Language): string {
  return `town.id, town.name, town.kind, town.lat, town.lon, country_code,
    country ->> '${language}' AS country, region ->> '${language}' AS region, timezone,
    (SELECT name FROM namesakes JOIN places ON id = signpost WHERE namesake = town.id) AS near,
    (SELECT metres FROM heights WHERE heights.place = town.id) AS metres`;
}

export function readTown(row: unknown[]): Town {
  const [id, name, kind, lat, lon, countryCode, country, region, timezone, near, elevationM] = row as TownRow;
  return {
    id,
    name,
    kind: PLACE_KINDS[kind] ?? 'town',
    lat: lat / UNITS_PER_DEGREE,
    lon: lon / UNITS_PER_DEGREE,
    countryCode,
    country,
    ...(region !== null && { region }),
    ...(timezone !== null && { timezone }),
    ...(near !== null && { near }),
    ...(elevationM !== null && { elevationM }),
  };
}
