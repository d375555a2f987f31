import * as v from 'valibot';

import type { Routine } from './choices';
import { routinePlace } from './routine-place';
import { type Occurrence, type Schedule, scheduleOf } from './schedule';
import { type Span, spansOf } from './spans';
import { CATEGORIES, severity } from '../exposure/exposure';
import { placeTime } from '../forecast/hours';
import { DAY_MS, HOUR_MS, localDate, type LocalTime, MINUTE_MS } from '../forecast/local-time';
import type { StoredForecast } from '../forecast/merge';
import { viewOf } from '../forecast/view';
import { type Place, placeKey } from '../places/place';
import type { UserData } from '../user/user-data';

/** "The evening before", on the place's clock. */
const EVENING_HOUR = 19;
const NIGHT = { fromHour: 22, toHour: 6 };
const TRUSTED_FOR_HOURS = 48;
/** So that looking through places, or trying a setting, sends nothing. */
const SETTLE_MS = 10 * MINUTE_MS;
/** From the evening before a routine to the end of the longest one. */
const REMEMBERED_MS = 3 * DAY_MS;
/** iOS keeps no more. */
const MAX_PENDING = 64;

/** What was settled for one occurrence. Kept, so that nothing is said twice and no silence outlasts its forecast. */
export const DecisionSchema = v.object({
  /** The routine at its place. */
  subject: v.string(),
  date: v.string(),
  atMs: v.number(),
  /** Empty for silence. */
  facts: v.array(v.string()),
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

function subjectOf({ id }: Routine, place: Place): string {
  return `${id} ${placeKey(place)}`;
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

/** For one whose own time has passed. At night it waits for the morning, but never past an hour before the start. */
function lateMs({ from }: Span, nowMs: number, wantedMs: number, clock: PlaceClock): number {
  const morning = localDate(clock(nowMs + (24 - NIGHT.fromHour) * HOUR_MS));
  const awakeMs = Math.max(wantedMs, hourOn(morning, NIGHT.toHour, clock));
  return Math.max(nowMs, Math.min(awakeMs, from.ms - HOUR_MS));
}

/** Missing hours may be the bad ones, but that is no news after "past". */
const TROUBLES = { past: ['past', 'unknown'], unknown: ['unknown'], notPast: [] };

/** What a notice gets across. A later one must add to it, as each worse category from High risk on does. */
function factsOf({ verdict, hazards, worst }: Occurrence, { notify }: Routine): string[] {
  const troubles = [...TROUBLES[verdict], ...hazards];
  const risks = CATEGORIES.slice(CATEGORIES.indexOf('high'), severity(worst?.category ?? null));
  return troubles.length > 0 || notify?.when === 'always' ? ['reading', ...troubles, ...risks] : [];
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
  assumeFresh?: boolean;
}

function planRoutine(
  routine: Routine,
  place: Place,
  { limit, settings }: UserData,
  { forecastOf, now, earlier = [], assumeFresh }: Circumstances,
): NoticePlan {
  const forecast = forecastOf(place);
  const clock: PlaceClock = (ms) => (forecast ? placeTime(forecast, ms) : { ...now, ms });
  const view = forecast ? viewOf(forecast, now.ms) : null;
  const schedule = scheduleOf(routine, view, { limit, tempUnit: settings.tempUnit });
  const lastForecastMs = forecast ? Date.parse(forecast.asOf) : 0;
  const subject = subjectOf(routine, place);
  const own = earlier.filter((each) => each.subject === subject);
  const past = own.filter(({ atMs }) => atMs <= now.ms);
  const decisions = past.filter((each) => each === past.at(-1) || now.ms - each.atMs < REMEMBERED_MS);
  const notices: Notice[] = [];
  let saidNoForecast = (past.at(-1)?.lastForecastMs ?? -1) >= lastForecastMs;

  (view ? schedule.occurrences : spansOf(routine, [now])).forEach((span: Span, index) => {
    const { date } = span;
    const planned = own.filter((each) => each.date === date);
    const settled = planned.filter((each) => past.includes(each));
    const ownMs = dueMs(routine, span, clock);
    const late = ownMs <= now.ms;
    const update = late && settled.length > 0;
    const wantedMs = Math.min(now.ms + SETTLE_MS, ...planned.map((each) => each.atMs));
    const atMs = late ? lateMs(span, now.ms, wantedMs, clock) : ownMs;
    const occurrence = schedule.occurrences[index];
    const outing = occurrence && isTrusted(occurrence, assumeFresh ? now.ms : atMs) ? occurrence : null;
    const facts = outing ? factsOf(outing, routine) : [];

    if (update && facts.every((fact) => settled.some((each) => each.facts.includes(fact)))) return;
    if (!update && span.from.ms < now.ms) return;
    // At once would be too soon to say so: a new place's first fetch is still under way.
    if (!outing && (saidNoForecast || atMs <= now.ms)) return;
    saidNoForecast = !outing;

    const decision = { subject, date, atMs, facts, ...(!outing && { lastForecastMs }) };
    decisions.push(decision);
    if (!outing || facts.length > 0)
      notices.push({ id: noticeId(decision), at: clock(atMs), place, schedule, span, outing, update });
  });
  return { notices, decisions };
}

/** Every notification from now on, should the app never run again. A system fixes their text when they are scheduled. */
export function noticesOf(data: UserData, circumstances: Circumstances): NoticePlan {
  const plans = notifying(data).map(({ routine, place }) => planRoutine(routine, place, data, circumstances));
  const notices = plans.flatMap((plan) => plan.notices).sort((a, b) => a.at.ms - b.at.ms);
  const dropped = notices.splice(MAX_PENDING).map(({ id }) => id);
  const { now, earlier = [] } = circumstances;
  const subjects = notifying(data).map(({ routine, place }) => subjectOf(routine, place));
  // A routine can come back to a place, or be turned on again.
  const dormant = earlier.filter(
    ({ subject, atMs }) => !subjects.includes(subject) && atMs <= now.ms && now.ms - atMs < REMEMBERED_MS,
  );
  const kept = plans
    .flatMap(({ decisions }) => decisions)
    .filter((each) => !dropped.includes(noticeId(each)));
  return { notices, decisions: [...dormant, ...kept] };
}
