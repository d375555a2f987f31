import type { Polygon } from 'geojson';
import { expect, test } from 'vitest';

import { buildOutline } from './outline';

test('the outline names towns, and no coast of it jumps across the world', () => {
  const { land, towns } = buildOutline();
  const rings = land.features.flatMap(({ geometry }) => (geometry as Polygon).coordinates);
  const jumps = rings.flatMap((ring) =>
    ring.filter(([lon = 0, lat], index) => lat !== -90 && Math.abs(lon - (ring[index - 1]?.[0] ?? lon)) > 90),
  );
  expect(rings.length).toBeGreaterThan(1000);
  expect(jumps).toEqual([]);
  expect(JSON.stringify(towns)).toContain('"name":"Cambridge Bay"');
});
