import { isDoubted, isPast, type ShownLimit, type Verdict } from './limit';
import { worstOf } from '../exposure/exposure';
import { type Hazard, HAZARDS } from '../exposure/hazards';
import { withHeadwind } from '../exposure/own-speed';
import { type Hour, hourStartMs } from '../forecast/hours';
import { HOUR_MS } from '../forecast/local-time';
import { type Source, sourcesOf } from '../forecast/source';
import { hourAt, interpolatedAt, type View } from '../forecast/view';

/** What some time outside meets: one occurrence of a routine, or a window. */
export interface Outing {
  /** The worst exposure that is known, at its own minute. */
  worst: Hour | null;
  /** What the limit goes by: that, or the coldest air. */
  deciding: Hour | null;
  complete: boolean;
  verdict: Verdict;
  /** The forecast hours that it lies in, for their sky. Null where one is missing. */
  hours: (Hour | null)[];
  /** Gravest first. */
  hazards: Hazard[];
  sources: Source[];
}

/** Its start, its end and the forecast's instants between them. */
function samplesOf(view: View, fromMs: number, toMs: number, between: (Hour | null)[]): (Hour | null)[] {
  const start = interpolatedAt(view, fromMs);
  const samples = toMs > fromMs ? [start, ...between, interpolatedAt(view, toMs)] : [start];
  // With nothing to interpolate, the hour under way still counts, since it holds the headline.
  const [first] = view.timeline;
  if (start || !first?.hour || fromMs >= first.at.ms + HOUR_MS) return samples;
  return [{ ...first.hour, at: { ...first.at, ms: fromMs } }, ...samples];
}

/** The worst of these for someone moving into the wind. The hazards stay those of the real wind. */
function worstMoving(hours: readonly Hour[], ownSpeedKmh: number): Hour | null {
  const still = worstOf(hours);
  if (!still || ownSpeedKmh === 0) return still;
  const exposures = hours.map((hour) => withHeadwind(hour, ownSpeedKmh));
  const moving = worstOf(exposures);
  // Just past calm the standard's formula can be a shade milder than that for light wind.
  if (!moving || moving.rankC > still.rankC) return still;
  return Object.assign({ ...(hours[exposures.indexOf(moving)] ?? still) }, moving);
}

export function outingOf(
  view: View,
  fromMs: number,
  toMs: number,
  limit: ShownLimit | null,
  ownSpeedKmh = 0,
): Outing {
  const hours = [hourAt(view, fromMs)];
  for (let ms = hourStartMs(view.forecast, fromMs) + HOUR_MS; ms < toMs; ms += HOUR_MS)
    hours.push(hourAt(view, ms));

  const samples = samplesOf(view, fromMs, toMs, hours.slice(1));
  const known = samples.filter((hour) => hour !== null);
  const complete = known.length === samples.length;
  const worst = worstMoving(known, ownSpeedKmh);
  const deciding =
    worst && limit?.measure === 'air' ? known.reduce((a, b) => (b.tempC < a.tempC ? b : a)) : worst;
  const past = limit && deciding && isPast(limit, deciding);
  const doubted = limit && known.some((hour) => isDoubted(view, hour, limit));
  return {
    worst,
    deciding,
    complete,
    verdict: past ? 'past' : complete && !doubted ? 'notPast' : 'unknown',
    hours,
    hazards: HAZARDS.filter((hazard) => hours.some((hour) => hour?.hazards.includes(hazard))),
    sources: sourcesOf([...hours, hourAt(view, toMs + HOUR_MS - 1)]),
  };
}
