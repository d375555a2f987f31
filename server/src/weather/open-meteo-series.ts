import { DAY_MS, HOUR_MS } from '@windchill/core/forecast/local-time';
import type { Site } from '@windchill/core/places/place';
import * as v from 'valibot';

import { checkSeries, ReportedElevationSchema, type Row, type Series } from './series';
import { skyBetweenCodes } from './sky-codes';
import { ifReadable } from '../upstream/if-readable';
import { bodyOf, type UpstreamResponse } from '../upstream/request';
import { isKnownZone, zoneAt } from '../zones';

export const CURRENT_VARIABLES = [
  'temperature_2m',
  'wind_speed_10m',
  'wind_gusts_10m',
  'wind_direction_10m',
] as const;
export const HOURLY_VARIABLES = [
  ...CURRENT_VARIABLES,
  'weather_code',
  'precipitation',
  'snowfall',
  'precipitation_probability',
] as const;
export const PAST_DAYS = 1;

type Variable = (typeof HOURLY_VARIABLES)[number];

const ATTRIBUTION = { text: 'Weather data by Open-Meteo.com', url: 'https://open-meteo.com/' };

const UNITS: Partial<Record<Variable, string>> = {
  temperature_2m: '°C',
  wind_speed_10m: 'km/h',
  wind_gusts_10m: 'km/h',
  precipitation: 'mm',
  snowfall: 'cm',
};

const UnitsSchema = ifReadable(v.record(v.string(), v.unknown()));

const BodySchema = v.object({
  timezone: ifReadable(v.pipe(v.string(), v.check(isKnownZone))),
  utc_offset_seconds: ifReadable(v.number()),
  elevation: ReportedElevationSchema,
  current_units: UnitsSchema,
  hourly_units: UnitsSchema,
  current: ifReadable(v.looseObject({ time: v.number() })),
  hourly: v.looseObject({ time: v.array(ifReadable(v.number())) }),
});

type Body = v.InferOutput<typeof BodySchema>;

/** The value, if it is a number in the unit that we asked for. */
function metric(value: unknown, variable: Variable, units: Body['hourly_units']): number | undefined {
  const expected = UNITS[variable];
  return typeof value === 'number' && (!expected || (units?.[variable] ?? expected) === expected)
    ? value
    : undefined;
}

function instantRow(ms: number, valueOf: (variable: Variable) => number | undefined): Row {
  return {
    ms,
    tempC: valueOf('temperature_2m'),
    windKmh: valueOf('wind_speed_10m'),
    gustKmh: valueOf('wind_gusts_10m'),
    windDirDeg: valueOf('wind_direction_10m'),
  };
}

/** Values are of whole UTC hours. At +05:45 that of 07:45 is stamped 07:00, and at −03:30 that of 06:30 is. */
function trueInstantMs(stampS: number, offsetS: number): number {
  return (offsetS < 0 ? Math.floor : Math.ceil)(stampS / 3600) * HOUR_MS;
}

function hourlyRows({ hourly, hourly_units, utc_offset_seconds = 0 }: Body): Row[] {
  function valueAt(row: number, variable: Variable): number | undefined {
    const column = hourly[variable];
    // In a column of another length, no value can be matched with its time.
    const aligned = Array.isArray(column) && column.length === hourly.time.length;
    return aligned ? metric(column[row], variable, hourly_units) : undefined;
  }

  return hourly.time.flatMap((timeS, row) => {
    if (timeS === undefined) return [];
    const hasNext = hourly.time[row + 1] === timeS + 3600;
    // A time that follows from neither of its neighbours is a bad value.
    if (!hasNext && hourly.time[row - 1] !== timeS - 3600) return [];
    const start = instantRow(trueInstantMs(timeS, utc_offset_seconds), (variable) => valueAt(row, variable));
    if (!hasNext) return start;
    // A row's precipitation is of the hour before it.
    const end = row + 1;
    return Object.assign(start, {
      sky: skyBetweenCodes(valueAt(row, 'weather_code'), valueAt(end, 'weather_code')),
      precipMm: valueAt(end, 'precipitation'),
      snowCm: valueAt(end, 'snowfall'),
      precipChance: valueAt(end, 'precipitation_probability'),
    });
  });
}

/**
 * A body names no time of issue, but an old one gives itself away: `current` is of the quarter hour in which
 * it was made, and the rows start `PAST_DAYS` before that day.
 */
function answeredAtMs(current: Row | undefined, [first]: Row[], nowMs: number): number {
  if (!first) return nowMs;
  const madeMs = current && current.ms >= first.ms ? current.ms : first.ms + (PAST_DAYS + 1) * DAY_MS;
  return nowMs - madeMs > HOUR_MS ? madeMs : nowMs;
}

export function readOpenMeteoSeries(response: UpstreamResponse, site: Site, nowMs: number): Series {
  const body = bodyOf(response, BodySchema);
  const { current: values, current_units } = body;
  const current =
    values && instantRow(values.time * 1000, (variable) => metric(values[variable], variable, current_units));
  const hours = hourlyRows(body);
  return checkSeries(
    {
      timezone: body.timezone ?? zoneAt(site),
      asOfMs: answeredAtMs(current, hours, nowMs),
      elevationM: body.elevation ?? site.elevationM,
      current,
      hours,
      sparse: [],
      attribution: ATTRIBUTION,
    },
    nowMs,
  );
}
