import type { Language } from '@windchill/core/languages';
import {
  type Coordinates,
  distanceKm,
  IN_TOWN_KM,
  NEAR_TOWN_KM,
  type NearbyTown,
  wrapLongitude,
} from '@windchill/core/places/place';
import { PLACE_KINDS, type PlaceKind } from '@windchill/core/places/place-kind';

import {
  cellsAround,
  KM_PER_DEGREE,
  longitudeScale,
  MAX_LAKE_REACH_KM,
  UNITS_PER_DEGREE,
  UNITS_PER_KM,
} from './grid';
import { kindId } from './kinds';
import type { Query } from './query';
import { readTown, townColumns } from './town-row';

/** How far from its position a place lends its name. A park's or a range's position says nothing of its extent. */
const REACH_KM: Record<PlaceKind, number> = {
  town: IN_TOWN_KM,
  hamlet: 2,
  summit: 1,
  lake: 1,
  ski: 1,
  pass: 0.5,
  hut: 0.5,
  park: 0.05,
  range: 0.05,
  airport: 0,
};

/** Where towns are dense, this finds one and spares reading thousands. */
const FIRST_LOOK_KM = 10;
/** Not every SQLite has trigonometry, so it shortlists on a flat map and the true distance decides. */
const SHORTLIST = 4;
const LON_APART = `min(abs(lon - ?3), ${360 * UNITS_PER_DEGREE} - abs(lon - ?3))`;
const APART_SQUARED = `((lat - ?2) * (lat - ?2) + ${LON_APART} * ${LON_APART} * ?4)`;
const REACH_SQUARED = `CASE kind ${PLACE_KINDS.map(
  (kind) => `WHEN ${kindId(kind)} THEN ${(REACH_KM[kind] * UNITS_PER_KM) ** 2}`,
).join(' ')} END`;

function nearestSql(language: Language): string {
  return `
    SELECT spot.lat AS spot_lat, spot.lon AS spot_lon, spot.kind AS spot_kind, ${townColumns(language)}
    FROM (
      SELECT lat, lon, kind, places.id, ${APART_SQUARED} / ${REACH_SQUARED} AS reaches
      FROM json_each(?1) AS run CROSS JOIN places
      WHERE places.id >= (SELECT first_place FROM cells WHERE cell >= run.value ->> 0 ORDER BY cell)
        AND places.id < (SELECT first_place FROM cells WHERE cell > run.value ->> 1 ORDER BY cell)
        AND lat BETWEEN ?2 - ?5 AND ?2 + ?5 AND (kind = ${kindId('town')} OR reaches <= 1)
      ORDER BY reaches LIMIT ${SHORTLIST}
    ) AS spot
    LEFT JOIN neighbourhoods ON neighbourhood = spot.id
    CROSS JOIN places AS town ON town.id = coalesce(city, spot.id)
    CROSS JOIN areas ON areas.id = town.area`;
}

/** The nearest for its reach: a summit 300 m off wins against a town 2 km off, but not against one at 1 km. */
async function nearestWithin(
  query: Query,
  centre: Coordinates,
  radiusKm: number,
  language: Language,
): Promise<NearbyTown | null> {
  const rows = await query(nearestSql(language), [
    JSON.stringify(cellsAround(centre, radiusKm / KM_PER_DEGREE)),
    centre.lat * UNITS_PER_DEGREE,
    centre.lon * UNITS_PER_DEGREE,
    longitudeScale(centre.lat) ** 2,
    radiusKm * UNITS_PER_KM,
  ]);
  const spots = rows.map(([lat, lon, kind, ...town]) => {
    const km = distanceKm(centre, {
      lat: Number(lat) / UNITS_PER_DEGREE,
      lon: Number(lon) / UNITS_PER_DEGREE,
    });
    return { town, km, reaches: km / REACH_KM[PLACE_KINDS[Number(kind)] ?? 'town'] };
  });
  const best = spots.sort((a, b) => a.reaches - b.reaches).find(({ km }) => km <= radiusKm);
  return best ? { ...readTown(best.town), distanceKm: best.km } : null;
}

async function lakeAround(query: Query, centre: Coordinates, language: Language): Promise<NearbyTown | null> {
  const [row] = await query(
    `SELECT ${townColumns(language)}
    FROM (
      SELECT lake FROM lakes WHERE lat BETWEEN ?2 - ?1 AND ?2 + ?1 AND ${APART_SQUARED} <= reach * reach
      ORDER BY ${APART_SQUARED} LIMIT 1
    )
    CROSS JOIN places AS town ON town.id = lake CROSS JOIN areas ON areas.id = town.area`,
    [
      MAX_LAKE_REACH_KM * UNITS_PER_KM,
      centre.lat * UNITS_PER_DEGREE,
      centre.lon * UNITS_PER_DEGREE,
      longitudeScale(centre.lat) ** 2,
    ],
  );
  return row ? { ...readTown(row), distanceKm: 0 } : null;
}

/** Where the nearest row is a neighbourhood, the answer is its city, at the neighbourhood's distance. */
export async function nearestPlace(
  query: Query,
  point: Coordinates,
  language: Language,
): Promise<NearbyTown | null> {
  const centre = { lat: point.lat, lon: wrapLongitude(point.lon) };
  if (!(Math.abs(centre.lat) <= 90) || Number.isNaN(centre.lon)) return null;
  const close = await nearestWithin(query, centre, FIRST_LOOK_KM, language);
  if (close && close.distanceKm <= IN_TOWN_KM) return close;
  return (
    (await lakeAround(query, centre, language)) ??
    close ??
    nearestWithin(query, centre, NEAR_TOWN_KM, language)
  );
}
