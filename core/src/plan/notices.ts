import * as v from 'valibot';

import type { Routine } from './choices';
import { routinePlace } from './routine-place';
import { type Occurrence, type Schedule, scheduleOf } from './schedule';
import { type Span, spansOf } from './spans';
import { placeTime } from '../forecast/hours';
import { HOUR_MS, localDate, type LocalTime, MINUTE_MS } from '../forecast/local-time';
import type { StoredForecast } from '../forecast/merge';
import { viewOf } from '../forecast/view';
import { type Place, placeKey } from '../places/place';
import type { UserData } from '../user/user-data';

/** "The evening before", on the place's clock. */
const EVENING_HOUR = 19;
const NIGHT = { fromHour: 22, toHour: 6 };
const TRUSTED_FOR_HOURS = 48;
/** iOS keeps no more. */
const MAX_PENDING = 64;

/** What was settled for one occurrence. Kept, so that nothing is said twice and no silence outlasts its forecast. */
export const DecisionSchema = v.object({
  /** The routine at its place. */
  subject: v.string(),
  date: v.string(),
  atMs: v.number(),
  /** Empty for good news, and for silence. */
  troubles: v.array(v.string()),
  /** Only where no recent forecast stood behind it: the time of the last one, or zero. */
  lastForecastMs: v.optional(v.number()),
});
export type Decision = v.InferOutput<typeof DecisionSchema>;

export interface Notice {
  id: string;
  at: LocalTime;
  place: Place;
  schedule: Schedule;
  span: Span;
  /** Null where no forecast under 48 hours old will stand behind it. */
  outing: Occurrence | null;
  /** Its own time has passed, and the forecast has since turned worse. */
  update: boolean;
}

/** The place and the instant that a notice tells of. */
export interface NoticeTarget {
  place: Place;
  at: LocalTime;
}

export function targetOf({ place, outing, span }: Notice): NoticeTarget {
  return { place, at: outing?.deciding?.at ?? span.from };
}

export interface NoticePlan {
  /** Soonest first. */
  notices: Notice[];
  /** To be handed to the next call. */
  decisions: Decision[];
}

export function noticeId({ subject, date }: Decision): string {
  return `${subject} ${date}`;
}

/** The routines that notify, each with the place that judges it. */
export function notifying(data: UserData): { routine: Routine; place: Place }[] {
  return data.routines.flatMap((routine) => {
    const place = routine.notify && routinePlace(routine, data);
    return place ? { routine, place } : [];
  });
}

type PlaceClock = (ms: number) => LocalTime;

function hourOn(date: string, hour: number, clock: PlaceClock): number {
  const wallMs = Date.parse(date) + hour * HOUR_MS;
  const nearMs = wallMs - clock(wallMs).offsetMin * MINUTE_MS;
  return wallMs - clock(nearMs).offsetMin * MINUTE_MS;
}

function dueMs({ notify }: Routine, { date, from }: Span, clock: PlaceClock): number {
  const ahead = notify?.ahead ?? 0;
  return ahead === 'evening' ? hourOn(date, EVENING_HOUR - 24, clock) : from.ms - ahead * MINUTE_MS;
}

/** At once. At night it waits for the morning, or until an hour before the start. */
function updateMs({ from }: Span, nowMs: number, clock: PlaceClock): number {
  const morning = localDate(clock(nowMs + (24 - NIGHT.fromHour) * HOUR_MS));
  return Math.max(nowMs, Math.min(hourOn(morning, NIGHT.toHour, clock), from.ms - HOUR_MS));
}

/** Hours that are missing count too: they may be the bad ones. */
function troublesOf({ verdict, hazards }: Occurrence): string[] {
  return verdict === 'notPast' ? hazards : [verdict, ...hazards];
}

function isTrusted({ worst, sources }: Occurrence, atMs: number): boolean {
  return worst !== null && sources.every(({ asOf }) => atMs - asOf.ms < TRUSTED_FOR_HOURS * HOUR_MS);
}

interface Circumstances {
  forecastOf(place: Place): StoredForecast | undefined;
  /** With the device's offset, which stands in for that of a place with no forecast. */
  now: LocalTime;
  /** The last call's decisions. */
  earlier?: readonly Decision[];
  /** For a preview: supposes that later fetches will confirm this forecast, so that it does not age. */
  keptFresh?: boolean;
}

function planRoutine(
  routine: Routine,
  place: Place,
  { limit, settings }: UserData,
  { forecastOf, now, earlier = [], keptFresh }: Circumstances,
): NoticePlan {
  const forecast = forecastOf(place);
  const clock: PlaceClock = (ms) => (forecast ? placeTime(forecast, ms) : { ...now, ms });
  const view = forecast ? viewOf(forecast, now.ms) : null;
  const schedule = scheduleOf(routine, view, { limit, tempUnit: settings.tempUnit });
  const lastForecastMs = forecast ? Date.parse(forecast.asOf) : 0;
  const subject = `${routine.id} ${placeKey(place)}`;
  const own = earlier.filter((each) => each.subject === subject);
  const past = own.filter(({ atMs }) => atMs <= now.ms);
  const decisions = past.filter((each) => each === past.at(-1) || each.date >= localDate(clock(now.ms)));
  const notices: Notice[] = [];
  let saidNoForecast = (past.at(-1)?.lastForecastMs ?? -1) >= lastForecastMs;

  (view ? schedule.occurrences : spansOf(routine, [now])).forEach((span: Span, index) => {
    const { date } = span;
    const update = dueMs(routine, span, clock) <= now.ms;
    const atMs = update ? updateMs(span, now.ms, clock) : dueMs(routine, span, clock);
    const occurrence = schedule.occurrences[index];
    const outing = occurrence && isTrusted(occurrence, keptFresh ? now.ms : atMs) ? occurrence : null;
    const troubles = outing ? troublesOf(outing) : [];
    if (update) {
      const awaited = own.some((each) => each.date === date) && now.ms <= span.from.ms;
      const said = past.flatMap((each) => (each.date === date ? each.troubles : []));
      if (!awaited || troubles.every((trouble) => said.includes(trouble))) return;
    }
    if (!outing && saidNoForecast) return;
    saidNoForecast = !outing;

    const decision = { subject, date, atMs, troubles, ...(!outing && { lastForecastMs }) };
    decisions.push(decision);
    if (!outing || troubles.length > 0 || routine.notify?.when === 'always')
      notices.push({ id: noticeId(decision), at: clock(atMs), place, schedule, span, outing, update });
  });
  return { notices, decisions };
}

/** Every notification from now on, should the app never run again. A system fixes their text when they are scheduled. */
export function noticesOf(data: UserData, circumstances: Circumstances): NoticePlan {
  const plans = notifying(data).map(({ routine, place }) => planRoutine(routine, place, data, circumstances));
  const notices = plans.flatMap((plan) => plan.notices).sort((a, b) => a.at.ms - b.at.ms);
  const dropped = notices.splice(MAX_PENDING).map(({ id }) => id);
  return {
    notices,
    decisions: plans
      .flatMap(({ decisions }) => decisions)
      .filter((each) => !dropped.includes(noticeId(each))),
  };
}
