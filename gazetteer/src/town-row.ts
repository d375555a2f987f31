import type { Language } from '@windchill/core/languages';
import type { Town } from '@windchill/core/places/place';

import { UNITS_PER_DEGREE } from './grid';

type TownRow = [
  id: number,
  name: string,
  lat: number,
  lon: number,
  countryCode: string,
  country: string,
  region: string | null,
  timezone: string | null,
  near: string | null,
];

/** What `readTown` reads, from `places AS town` joined with `areas`. */
export function townColumns(language: Language): string {
  return `town.id, town.name, town.lat, town.lon, country_code, country_${language},
    coalesce(region_${language}, region_en) AS region, timezone,
    (SELECT name FROM namesakes JOIN places ON id = signpost WHERE namesake = town.id) AS near`;
}

export function readTown(row: unknown[]): Town {
  const [id, name, lat, lon, countryCode, country, region, timezone, near] = row as TownRow;
  return {
    id,
    name,
    lat: lat / UNITS_PER_DEGREE,
    lon: lon / UNITS_PER_DEGREE,
    countryCode,
    country,
    ...(region !== null && { region }),
    ...(timezone !== null && { timezone }),
    ...(near !== null && { near }),
  };
}
