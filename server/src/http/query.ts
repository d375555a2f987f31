import { MAX_ELEVATION_M, MIN_ELEVATION_M } from '@windchill/core/places/place';
import * as v from 'valibot';

import { ApiError } from './errors';

function numberWithin(min: number, max: number): v.GenericSchema<string, number> {
  const message = `must be a number from ${min} to ${max}`;
  return v.pipe(
    v.string(message),
    // Number() alone would take an empty value for 0, and accept hexadecimal.
    v.regex(/^[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$/, message),
    v.transform(Number),
    v.number(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

function degrees(limit: number): v.GenericSchema<string, number> {
  return v.pipe(
    numberWithin(-limit, limit),
    v.description('Degrees. The server rounds them to two decimals.'),
  );
}

export const POINT_PARAMETERS = { lat: degrees(90), lon: degrees(180) };
export const ElevationSchema = numberWithin(MIN_ELEVATION_M, MAX_ELEVATION_M);

export function parseQuery<Query>(schema: v.GenericSchema<unknown, Query>, query: unknown): Query {
  const result = v.safeParse(schema, query);
  if (result.success) return result.output;
  const [issue] = result.issues;
  const fault = issue.input === undefined ? 'is required' : issue.message;
  throw new ApiError(400, 'bad_request', `${v.getDotPath(issue)} ${fault}.`);
}
