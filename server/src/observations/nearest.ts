import { type Coordinates, distanceKm } from '@windchill/core/places/place';

/** Rounded down, so that it never overstates a distance. */
const KM_PER_DEG_LAT = 111;

/** The `count` nearest of those that `accepts` takes, nearest first. */
export function nearestTo<Site extends Coordinates>(
  point: Coordinates,
  sites: readonly Site[],
  count: number,
  accepts: (site: Site) => boolean,
): (Site & { distanceKm: number })[] {
  let nearest: { site: Site; km: number }[] = [];
  let withinKm = Infinity;
  for (const site of sites) {
    // Latitude alone rules out most, and needs no care at the poles or the antimeridian.
    if (Math.abs(site.lat - point.lat) * KM_PER_DEG_LAT > withinKm || !accepts(site)) continue;
    const km = distanceKm(point, site);
    if (km >= withinKm) continue;
    nearest = [...nearest, { site, km }].sort((a, b) => a.km - b.km).slice(0, count);
    withinKm = nearest[count - 1]?.km ?? Infinity;
  }
  return nearest.map(({ site, km }) => ({ ...site, distanceKm: km }));
}
