import { formatStamp } from '@windchill/core/forecast/local-time';
import type { Coordinates } from '@windchill/core/places/place';
import { find, setCache } from 'geo-tz/all';
import { LRUCache } from 'lru-cache';
import moment from 'moment-timezone';

// Zone rules come from moment-timezone's data: Node's own are an hour wrong for much of western Canada.

export function isKnownZone(timezone: string): boolean {
  return moment.tz.zone(timezone) !== null;
}

// By default geo-tz keeps every part of its map that it has read, which comes to hundreds of megabytes.
setCache({ store: new LRUCache<string, object>({ max: 100 }) });

/** By the exact borders: compact maps give towns such as Williston the neighbour's clock. */
export function zoneAt({ lat, lon }: Coordinates): string {
  return find(lat, lon).find(isKnownZone) ?? 'Etc/GMT';
}

/** Writes instants on a zone's clock. */
export function stamperFor(timezone: string): (ms: number) => string {
  const zone = moment.tz.zone(timezone);
  if (!zone) throw new RangeError('Unknown time zone');
  // A zone's utcOffset counts minutes west of Greenwich.
  return (ms) => formatStamp({ ms, offsetMin: -zone.utcOffset(ms) });
}
