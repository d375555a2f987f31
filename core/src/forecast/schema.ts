import * as v from 'valibot';

/** The place's wall clock with its offset, so that no device needs time zone rules. */
export const StampSchema = v.pipe(
  v.string(),
  v.regex(
    /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d[+-][01]\d:[0-5]\d$/,
  ),
);

export const LinkSchema = v.pipe(v.string(), v.regex(/^https?:\/\//));

// The bounds lie beyond the world records: a value outside them is a fault, not weather.
const tempC = v.pipe(v.number(), v.minValue(-100), v.maxValue(65));
const speedKmh = v.pipe(v.number(), v.minValue(0), v.maxValue(500));
const amount = v.pipe(v.number(), v.minValue(0), v.maxValue(500));

export const SKIES = [
  'clear',
  'partlyCloudy',
  'cloudy',
  'fog',
  'rain',
  'freezingRain',
  'sleet',
  'snow',
  'thunder',
] as const;

const HourPointSchema = v.object({
  time: StampSchema,
  tempC,
  windKmh: speedKmh,
  gustKmh: v.optional(speedKmh),
  windDirDeg: v.optional(v.pipe(v.number(), v.minValue(0), v.maxValue(360))),
  // These four describe the hour that starts at `time`, so `current` has none. Missing is unknown, never dry.
  sky: v.optional(v.picklist(SKIES)),
  /** Water of every kind, melted snow included. */
  precipMm: v.optional(amount),
  snowCm: v.optional(amount),
  /** Percent. */
  precipChance: v.optional(v.pipe(v.number(), v.minValue(0), v.maxValue(100))),
});

const DayPointSchema = v.object({
  date: v.pipe(v.string(), v.isoDate()),
  tempMinC: tempC,
  tempMaxC: tempC,
  windMaxKmh: speedKmh,
});

export const AttributionSchema = v.object({ text: v.string(), url: LinkSchema });

/** The answer of `GET /weather`. The server and the app both validate with it. */
export const ForecastSchema = v.object({
  timezone: v.string(),
  asOf: StampSchema,
  elevationM: v.optional(v.number()),
  current: HourPointSchema,
  hourly: v.array(HourPointSchema),
  daily: v.array(DayPointSchema),
  attribution: AttributionSchema,
});

export type Sky = (typeof SKIES)[number];
export type HourPoint = v.InferOutput<typeof HourPointSchema>;
export type DayPoint = v.InferOutput<typeof DayPointSchema>;
export type Attribution = v.InferOutput<typeof AttributionSchema>;
export type Forecast = v.InferOutput<typeof ForecastSchema>;

export const FORECAST_DAYS = 10;
