import { assess } from '@windchill/core/exposure/exposure';
import { hazardsOf } from '@windchill/core/exposure/hazards';
import { HOUR_MS, MINUTE_MS, parseStamp } from '@windchill/core/forecast/local-time';
import type { Forecast, HourPoint } from '@windchill/core/forecast/schema';

export interface Minute {
  ms: number;
  /** Minutes since 1970 on the place's clock. */
  wall: number;
  onTheHour: boolean;
  known: boolean;
  /** Air and wind at this minute, and in the hour under way the headline's too. */
  readings: Pick<HourPoint, 'tempC' | 'windKmh'>[];
  hazards: string[];
  wet: boolean;
}

/** Every coming minute, worked out from the forecast's own text and none of the view's or the plan's code. */
export function minutesOf({ hourly, current, asOf }: Forecast, nowMs: number, hours: number): Minute[] {
  const byStart = new Map(hourly.map((hour) => [Date.parse(hour.time), hour]));
  const minutes: Minute[] = [];
  let { offsetMin } = parseStamp(asOf);
  for (let hourMs = Date.parse(current.time); hourMs <= nowMs + hours * HOUR_MS; hourMs += HOUR_MS) {
    const hour = byStart.get(hourMs);
    if (hour) ({ offsetMin } = parseStamp(hour.time));
    const headline = hourMs > nowMs ? null : hourMs === Date.parse(current.time) ? current : hour;
    const sky = { hazards: hour ? hazardsOf(hour) : [], wet: (hour?.precipMm ?? 0) > 0 };
    for (let minute = 0; minute < 60; minute++) {
      const ms = hourMs + minute * MINUTE_MS;
      if (ms < nowMs || ms > nowMs + hours * HOUR_MS) continue;
      const next = minute === 0 ? hour : byStart.get(hourMs + HOUR_MS);
      const readings: Minute['readings'] = headline ? [headline] : [];
      if (hour && next) {
        readings.push({
          tempC: hour.tempC + (next.tempC - hour.tempC) * (minute / 60),
          windKmh: hour.windKmh + (next.windKmh - hour.windKmh) * (minute / 60),
        });
      }
      const wall = ms / MINUTE_MS + offsetMin;
      minutes.push({
        ms,
        wall,
        onTheHour: minute === 0,
        known: !!(hour && next),
        readings,
        hazards: sky.hazards,
        wet: sky.wet,
      });
    }
  }
  return minutes;
}

/** Judges these minutes by the first, the last and those on the hour. The last one's sky comes after them. */
export function judge(minutes: Minute[], ownSpeedKmh = 0) {
  const counted = minutes.filter(
    ({ onTheHour }, index) => onTheHour || index === 0 || index === minutes.length - 1,
  );
  const readings = counted.flatMap((minute) => minute.readings);
  const ranks = readings.flatMap(({ tempC, windKmh }) =>
    [0, ownSpeedKmh].map((own) => assess(tempC, windKmh + own).rankC),
  );
  const lived = minutes.length > 1 ? counted.slice(0, -1) : minutes;
  return {
    rankC: Math.min(...ranks),
    airC: Math.min(...readings.map(({ tempC }) => tempC)),
    complete: counted.every(({ known }) => known),
    hazards: [...new Set(lived.flatMap(({ hazards }) => hazards))].sort(),
    wet: lived.some(({ wet }) => wet),
  };
}
