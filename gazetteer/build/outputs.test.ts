import { readFileSync } from 'node:fs';

import { distanceKm } from '@windchill/core/places/place';
import { describe, expect, test } from 'vitest';

import { groupBy } from './group-by';
import type { MapLabel } from './map-labels';
import { readTown, townColumns } from '../src/town-row';
import { fileBytes, query } from '../test/open-gazetteer';

const labelBytes = readFileSync(new URL('../generated/towns.json', import.meta.url));

describe('the database', async () => {
  const rows = await query(
    `SELECT ${townColumns('en')} FROM places AS town JOIN areas ON areas.id = area`,
    [],
  );
  const towns = rows.map(readTown);

  test('holds at least 330,000 places in at most 26 MB', () => {
    expect(towns.length).toBeGreaterThanOrEqual(330_000);
    expect(fileBytes.length).toBeLessThanOrEqual(26_000_000);
  });

  test('gives every place a name and a country that is more than a code', () => {
    expect(towns.filter(({ name, country, countryCode }) => !name || country === countryCode)).toEqual([]);
  });

  test('gives heights to summits, passes and huts only', () => {
    const kinds = towns.flatMap(({ kind, elevationM }) => (elevationM === undefined ? [] : kind));
    expect(new Set(kinds)).toEqual(new Set(['summit', 'pass', 'hut']));
  });

  test('lists no outdoor place twice within 2 km', () => {
    const outdoors = towns.filter(({ kind }) => kind !== 'town' && kind !== 'hamlet');
    const repeated = [...groupBy(outdoors, ({ name, kind }) => kind + name).values()].filter((group) =>
      group.some((one, index) => group.slice(0, index).some((other) => distanceKm(one, other) < 2)),
    );
    expect(repeated).toEqual([]);
  });

  test('gives a different nearby town to each row that shares name, kind, region and country, and none to others', () => {
    const groups = [
      ...groupBy(towns, ({ name, kind, region, country }) => `${name}|${kind}|${region}|${country}`).values(),
    ];
    const wrong = groups.filter((group) => {
      const signposts = new Set(group.flatMap(({ near }) => near ?? []));
      return signposts.size !== (group.length > 1 ? group.length : 0) || signposts.has(group[0].name);
    });
    expect(wrong).toEqual([]);
  });
});

describe('the map labels', () => {
  const labels: MapLabel[] = JSON.parse(labelBytes.toString());

  test('are 1,500 in at most 60 kB, in order of zoom', () => {
    expect(labels).toHaveLength(1500);
    expect(labelBytes.length).toBeLessThanOrEqual(60_000);
    expect(labels).toEqual(labels.toSorted((a, b) => a[3] - b[3]));
  });

  test('name the sparse cold regions as well as the great cities', () => {
    expect(labels.map(([name]) => name)).toEqual(
      expect.arrayContaining([
        'Tokyo',
        'London',
        'Winnipeg',
        'Yellowknife',
        'Iqaluit',
        'Nuuk',
        'McMurdo Station',
      ]),
    );
  });

  test('never overlap once both are shown', () => {
    const mercator = (lat: number): number =>
      Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360)) / (2 * Math.PI);
    const overlapping = labels.filter(([, lat, lon, zoom], index) =>
      labels
        .slice(0, index)
        .some(
          ([, otherLat, otherLon]) =>
            (Math.abs(lon - otherLon) / 360) * 512 * 2 ** zoom < 89.99 &&
            Math.abs(mercator(lat) - mercator(otherLat)) * 512 * 2 ** zoom < 27.99,
        ),
    );
    expect(overlapping).toEqual([]);
  });
});
