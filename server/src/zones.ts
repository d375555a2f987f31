import tzLookup from '@photostructure/tz-lookup';
import { formatStamp } from '@windchill/core/forecast/local-time';
import type { Coordinates } from '@windchill/core/places/place';
import moment from 'moment-timezone';

// Zone rules come from moment-timezone's data: Node's own are an hour wrong for much of western Canada.

export function isKnownZone(timezone: string): boolean {
  return moment.tz.zone(timezone) !== null;
}

export function zoneAt({ lat, lon }: Coordinates): string {
  return tzLookup(lat, lon);
}

/** Writes instants on a zone's clock. */
export function stamperFor(timezone: string): (ms: number) => string {
  const zone = moment.tz.zone(timezone);
  if (!zone) throw new RangeError('Unknown time zone');
  // A zone's utcOffset counts minutes west of Greenwich.
  return (ms) => formatStamp({ ms, offsetMin: -zone.utcOffset(ms) });
}
