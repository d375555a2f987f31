import type { Language } from '@windchill/core/languages';
import {
  type Coordinates,
  distanceKm,
  NEAR_TOWN_KM,
  type NearbyTown,
  wrapLongitude,
} from '@windchill/core/places/place';

import { cellsAround, longitudeScale, UNITS_PER_DEGREE } from './grid';
import type { Query } from './query';
import { readTown, townColumns } from './town-row';

const KM_PER_DEGREE = distanceKm({ lat: 0, lon: 0 }, { lat: 1, lon: 0 });
/** Where towns are dense, this finds one and spares reading thousands. */
const FIRST_LOOK_KM = 10;
/** Not every SQLite has trigonometry, so it shortlists on a flat map and the true distance decides. */
const SHORTLIST = 4;
const LON_APART = `min(abs(lon - ?3), ${360 * UNITS_PER_DEGREE} - abs(lon - ?3))`;

function nearestSql(language: Language): string {
  return `
    SELECT spot.lat AS spot_lat, spot.lon AS spot_lon, ${townColumns(language)}
    FROM (
      SELECT lat, lon, places.id
      FROM json_each(?1) AS run CROSS JOIN places
      WHERE places.id >= (SELECT first_place FROM cells WHERE cell >= run.value ->> 0 ORDER BY cell)
        AND places.id < (SELECT first_place FROM cells WHERE cell > run.value ->> 1 ORDER BY cell)
        AND lat BETWEEN ?2 - ?5 AND ?2 + ?5
      ORDER BY (lat - ?2) * (lat - ?2) + ${LON_APART} * ${LON_APART} * ?4
      LIMIT ${SHORTLIST}
    ) AS spot
    LEFT JOIN neighbourhoods ON neighbourhood = spot.id
    CROSS JOIN places AS town ON town.id = coalesce(city, spot.id)
    CROSS JOIN areas ON areas.id = town.area`;
}

async function nearestWithin(
  query: Query,
  centre: Coordinates,
  radiusKm: number,
  language: Language,
): Promise<NearbyTown | null> {
  const radiusDeg = radiusKm / KM_PER_DEGREE;
  const rows = await query(nearestSql(language), [
    JSON.stringify(cellsAround(centre, radiusDeg)),
    centre.lat * UNITS_PER_DEGREE,
    centre.lon * UNITS_PER_DEGREE,
    longitudeScale(centre.lat) ** 2,
    radiusDeg * UNITS_PER_DEGREE,
  ]);
  const towns = rows.map(([lat, lon, ...town]) => ({
    ...readTown(town),
    distanceKm: distanceKm(centre, {
      lat: Number(lat) / UNITS_PER_DEGREE,
      lon: Number(lon) / UNITS_PER_DEGREE,
    }),
  }));
  return (
    towns.sort((a, b) => a.distanceKm - b.distanceKm).find((town) => town.distanceKm <= radiusKm) ?? null
  );
}

/** Where the nearest row is a neighbourhood, the answer is its city, at the neighbourhood's distance. */
export async function nearestTown(
  query: Query,
  point: Coordinates,
  language: Language,
): Promise<NearbyTown | null> {
  const centre = { lat: point.lat, lon: wrapLongitude(point.lon) };
  if (!(Math.abs(centre.lat) <= 90) || Number.isNaN(centre.lon)) return null;
  return (
    (await nearestWithin(query, centre, FIRST_LOOK_KM, language)) ??
    nearestWithin(query, centre, NEAR_TOWN_KM, language)
  );
}
