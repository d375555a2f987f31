import * as v from 'valibot';

import { formatStamp, HOUR_MS, parseStamp } from './local-time';
import { type Forecast, ForecastSchema, type HourPoint } from './schema';

const KeptSchema = v.pick(ForecastSchema, ['asOf', 'attribution', 'hourly', 'daily']);

/** The latest forecast, then what earlier ones said about the time after its end, newest first. */
export const StoredForecastSchema = v.object({
  ...ForecastSchema.entries,
  kept: v.optional(v.array(KeptSchema)),
});

export type StoredForecast = v.InferOutput<typeof StoredForecastSchema>;
type Kept = v.InferOutput<typeof KeptSchema>;

/** Each has its own age and credit. */
export function partsOf(stored: StoredForecast | undefined): Kept[] {
  return stored ? [stored, ...(stored.kept ?? [])] : [];
}

/** In a zone such as Newfoundland's, two forecasts may start their hours at different minutes. */
function onGridOf(gridMs: number, point: HourPoint): HourPoint {
  const at = parseStamp(point.time);
  const ms = gridMs + Math.round((at.ms - gridMs) / HOUR_MS) * HOUR_MS;
  return ms === at.ms ? point : { ...point, time: formatStamp({ ...at, ms }) };
}

/** A new forecast never shortens what is stored: the fallback provider has hours for two days, not ten. */
export function mergeForecast(stored: StoredForecast | undefined, fresh: Forecast): StoredForecast {
  const last = fresh.hourly.at(-1);
  let lastMs = Date.parse((last ?? fresh.current).time);
  let lastDate = fresh.daily.at(-1)?.date ?? fresh.current.time.slice(0, 10);
  const kept: Kept[] = [];
  for (const { asOf, attribution, ...earlier } of partsOf(stored)) {
    const hourly = earlier.hourly
      .map((point) => (last ? onGridOf(lastMs, point) : point))
      .filter(({ time }) => Date.parse(time) > lastMs);
    const daily = earlier.daily.filter(({ date }) => date > lastDate);
    if (hourly.length + daily.length > 0) kept.push({ asOf, attribution, hourly, daily });
    lastMs = Math.max(lastMs, ...hourly.map(({ time }) => Date.parse(time)));
    lastDate = daily.at(-1)?.date ?? lastDate;
  }
  return kept.length > 0 ? { ...fresh, kept } : fresh;
}
