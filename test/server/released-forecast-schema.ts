import * as v from 'valibot';

const stamp = v.pipe(v.string(), v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d[+-][01]\d:[0-5]\d$/));

function between(min: number, max: number) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

const [temp, speed] = [between(-100, 65), between(0, 500)];
const hour = v.object({
  time: stamp,
  tempC: temp,
  windKmh: speed,
  gustKmh: v.optional(speed),
  windDirDeg: v.optional(between(0, 360)),
});

/** What version 1.0 of the app demands of `/weather`. Phones keep old versions, so this must never change. */
export const ReleasedForecastSchema = v.object({
  timezone: v.string(),
  asOf: stamp,
  elevationM: v.optional(v.number()),
  current: hour,
  hourly: v.array(hour),
  daily: v.array(
    v.object({ date: v.pipe(v.string(), v.isoDate()), tempMinC: temp, tempMaxC: temp, windMaxKmh: speed }),
  ),
  attribution: v.object({ text: v.string(), url: v.pipe(v.string(), v.regex(/^https?:\/\//)) }),
});
