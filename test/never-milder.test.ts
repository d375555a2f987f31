import { assess, type Coldest, type Exposure, severity } from '@windchill/core/exposure/exposure';
import {
  formatStamp,
  HOUR_MS,
  localDate,
  MINUTE_MS,
  parseStamp,
  weekdayOf,
} from '@windchill/core/forecast/local-time';
import { mergeForecast, type StoredForecast } from '@windchill/core/forecast/merge';
import type { HourPoint } from '@windchill/core/forecast/schema';
import { viewOf } from '@windchill/core/forecast/view';
import { MILDEST_HOUR } from '@windchill/core/plan/choices';
import { DAY_MIN, wallMinutes } from '@windchill/core/plan/daily-span';
import { isPast, limitOutlookOf } from '@windchill/core/plan/limit';
import { outingOf } from '@windchill/core/plan/outing';
import { planOf } from '@windchill/core/plan/plan';
import { schedulesOf } from '@windchill/core/plan/routines';
import { defaultSettings } from '@windchill/core/user/settings';
import type { WidgetReading } from '@windchill/core/widget/snapshot';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { makeForecast, NOW_MS, WINNIPEG } from './forecasts';
import { METRIC as format } from './formats';
import { describeDay } from '../client/src/features/place/day-wording';
import { limitBadge } from '../client/src/features/place/headline-wording';
import { planBody } from '../client/src/features/plan/plan-message';
import { describeRow } from '../client/src/features/saved/row-wording';
import { weatherText } from '../client/src/i18n/catalogues/weather';
import { briefGlanceAt, glanceAt } from '../client/src/weather/wording/glance';
import { nextRoutineWords } from '../client/src/weather/wording/next-up';
import { readingBody, sharedText } from '../client/src/weather/wording/shared-text';
import { widgetReading } from '../client/src/weather/wording/widget-reading';
import { widgetTimeline } from '../client/src/weather/wording/widget-timeline';

// Close together, so that calm air and wind chills often rank either way, and across the edge of a category.
const air = fc.record({
  tempC: fc.constantFrom(-40, -38, -33, -31, -26, -24, -23, -20.5, -20, -17, -5, 0.2, 14),
  windKmh: fc.constantFrom(0, 4.7, 6, 15, 30),
});
const mildHour = fc.constant({ tempC: -5, windKmh: 6 });
const hours = fc.array(fc.oneof(air, mildHour, mildHour, mildHour, fc.option(mildHour, { freq: 2 })), {
  minLength: 72,
  maxLength: 72,
});

/** The current reading, the gaps, the calm hours, the zone, a failover and the clock each vary on their own. */
const CASES = fc
  .sample(
    fc.record({
      earlier: fc.option(hours, { freq: 2 }),
      latest: hours,
      latestHours: fc.integer({ min: 1, max: 72 }),
      firstHour: fc.option(air),
      current: air,
      currentAgeMin: fc.integer({ min: -5, max: 45 }),
      asOfMin: fc.nat(24 * 60),
      offsetMin: fc.constantFrom(-300, -210, 345),
      clockMin: fc.oneof(fc.nat(20), fc.nat(70), fc.integer({ min: -300, max: 60 * 60 })),
      limit: fc.record({
        measure: fc.constantFrom('windChill', 'air'),
        valueC: fc.constantFrom(-21, -27),
        unit: fc.constant('C'),
      }),
    }),
    { numRuns: 1000, unbiased: true },
  )
  .map(({ earlier, latest, latestHours, firstHour, current, limit, offsetMin, ...times }) => {
    const asOfMs = NOW_MS + times.asOfMin * MINUTE_MS;
    const stamp = (ms: number) => formatStamp({ ms, offsetMin });
    const make = (readings: typeof latest) => {
      const forecast = makeForecast({
        asOfMs,
        offsetAt: () => offsetMin,
        readingAt: (_, index) => readings[index] ?? null,
        current: { ...current, time: stamp(asOfMs - times.currentAgeMin * MINUTE_MS) },
      });
      // As the backend sends them: on whole UTC hours, whatever the zone.
      const hourly = forecast.hourly.map((hour) => ({
        ...hour,
        time: stamp(Math.floor(Date.parse(hour.time) / HOUR_MS) * HOUR_MS),
      }));
      return { ...forecast, hourly };
    };
    const forecast = mergeForecast(
      earlier ? make(earlier) : undefined,
      make([firstHour, ...latest.slice(1, latestHours)]),
    );
    const nowMs = asOfMs + times.clockMin * MINUTE_MS;
    return { forecast, nowMs, limit, view: viewOf(forecast, nowMs), ...dataAt(forecast, nowMs, offsetMin) };
  });

/** Straight from the stored data: each hour not yet over, and the headline. `index` counts hours from now. */
function dataAt(forecast: StoredForecast, nowMs: number, offsetMin: number) {
  const judge = ({ time, tempC, windKmh }: HourPoint, ms = Math.max(nowMs, Date.parse(time))) => ({
    ...assess(tempC, windKmh),
    index: Math.floor(ms / HOUR_MS) - Math.floor(nowMs / HOUR_MS),
    date: localDate({ ms, offsetMin }),
  });
  const coming = [forecast, ...(forecast.kept ?? [])]
    .flatMap(({ hourly }) => hourly)
    .filter(({ time }) => Date.parse(time) + HOUR_MS > nowMs)
    .map((hour) => judge(hour));
  const ageMin = (nowMs - Date.parse(forecast.current.time)) / MINUTE_MS;
  const headline =
    ageMin >= -5 && ageMin < 60 ? judge(forecast.current, nowMs) : coming.find(({ index }) => index === 0);
  return { headline, covered: headline ? [headline, ...coming] : coming };
}

const LASTING = CASES.filter(({ view }) => view.status !== 'runOut');
const worstSeverity = (each: readonly (Pick<Exposure, 'category'> | null)[]) =>
  Math.max(0, ...each.map((one) => severity(one?.category ?? null)));

const underWay = <T extends { index: number }>(covered: T[]) => covered.filter(({ index }) => index === 0);
const lowest = (each: Exposure[], field: 'valueC' | 'tempC') => Math.min(...each.map((one) => one[field]));

const riskSaid = (text: string | null) =>
  Object.values(weatherText.en.risk).findLastIndex((risk) =>
    text?.toLowerCase().includes(risk.toLowerCase()),
  ) + 1;

function expectColdest(coldest: Coldest<Exposure> | null, covered: Exposure[]) {
  const chills = covered.filter(({ kind }) => kind === 'windChill').map(({ valueC }) => valueC);
  expect(coldest?.windChill?.valueC ?? Infinity).toBeLessThanOrEqual(Math.min(...chills));
  const shown = Object.values(coldest ?? {}).filter((each) => each !== null);
  expect(lowest(shown, 'valueC')).toBeLessThanOrEqual(
    lowest(
      covered.filter(({ category }) => category),
      'valueC',
    ),
  );
  expect(worstSeverity(Object.values(coldest ?? {}))).toBeGreaterThanOrEqual(worstSeverity(covered));
}

test('the cases hold every kind of trouble', () => {
  const kinds = LASTING.flatMap(({ view, headline, covered }) => {
    const hour = covered.findLast(({ index }) => index === 0);
    const split = headline && hour && headline.rankC < hour.rankC && headline.tempC > hour.tempC;
    return [
      view.status,
      view.headline?.hour.kind,
      view.source.kept && 'kept',
      view.fromFuture && 'slow clock',
      split && 'split',
      headline && hour && hour.valueC < headline.valueC && 'colder forecast',
    ];
  });
  for (const kind of ['gap', 'tooCalm', 'tooWarm', 'kept', 'slow clock', 'split', 'colder forecast']) {
    expect(kinds.filter((each) => each === kind).length, kind).toBeGreaterThan(5);
  }
});

test('the chart and "Coldest" are never milder than the headline or an hour that they cover', () => {
  for (const { view, covered } of LASTING) {
    const next24 = covered.filter(({ index }) => index < 24);
    const milder = next24.filter(({ index, rankC, tempC, valueC }) => {
      const { hour } = view.next24[index];
      return !hour || hour.rankC > rankC || hour.tempC > tempC || hour.valueC > valueC;
    });
    expect(milder).toEqual([]);
    expectColdest(view.coldest, next24);
  }
});

test('nor is a day’s row', () => {
  for (const { view, covered } of LASTING) {
    expect(view.days.map(({ date }) => date)).toEqual(
      expect.arrayContaining([...new Set(covered.map(({ date }) => date))]),
    );
    for (const day of view.days) {
      const own = covered.filter(({ date }) => date === day.date);
      expectColdest(day.coldest, own);
      expect(day.tempMinC).toBeLessThanOrEqual(Math.min(...own.map(({ tempC }) => tempC)));
      const { lowest: pill, notes } = describeDay(day, view.now, undefined, format);
      expect(worstSeverity([pill])).toBeGreaterThanOrEqual(worstSeverity(own));
      const { windChill, calm } = day.coldest;
      expect(pill?.valueC).toBe((windChill ?? calm)?.valueC);
      if (windChill && calm) expect(notes).toContain(format.temp(calm.valueC));
    }
  }
});

test('nor is a verdict on the limit: the badge’s, the plan’s, a day’s or an outing’s', () => {
  for (const { view, covered, headline, limit, nowMs } of LASTING) {
    const past = covered.filter((each) => isPast(limit, each));
    const { next, days } = limitOutlookOf(view, limit);
    expect(past.filter(({ date }) => days.get(date) !== 'past')).toEqual([]);
    if (past[0]) expect(next?.from.ms).toBeLessThanOrEqual(nowMs + past[0].index * HOUR_MS);
    if (past[0]?.index === 0) expect(limitBadge(view, limit, format)).toMatch(/^Past your limit/);
    if (past.some((each) => each === headline || each.index === 1)) {
      expect(outingOf(view, nowMs, nowMs + HOUR_MS, limit).verdict).toBe('past');
    }
    expect(view.days.filter(({ date, complete }) => !complete && days.get(date) === 'notPast')).toEqual([]);
  }
});

test('nor is a routine under way: its verdict, its row on Place or its line of the shared plan', () => {
  const settings = defaultSettings({ regionCode: 'CA', languageCodes: ['en'] });
  for (const { view, covered, headline, limit } of LASTING.slice(0, 250)) {
    const startMin = wallMinutes(view.now) % DAY_MIN;
    const routine = {
      id: 'a',
      name: 'Shift',
      weekdays: [weekdayOf(localDate(view.now))],
      startMin,
      endMin: startMin + 180,
    };
    const schedules = schedulesOf({ routines: [routine], saved: [], limit, settings }, view, () => null);
    const [next] = schedules[0].occurrences;
    const own = covered.filter((each) => each === headline || (each.index >= 1 && each.index <= 3));
    const plan = planOf(view, WINNIPEG, { limit, windowSearch: MILDEST_HOUR });
    const [, line] = sharedText(WINNIPEG, view, format, planBody(plan, schedules, view)).match(
      /Shift .*\n(.*)/,
    );
    expect(riskSaid(line)).toBeGreaterThanOrEqual(worstSeverity(own));
    for (const words of [line, nextRoutineWords(next, schedules[0], false, format).detail]) {
      if (own.some((each) => isPast(limit, each))) expect(words).toContain('Past your limit');
      if (own.length < 4) expect(words).not.toMatch(/short of/i);
    }
  }
});

test('nor is the mark of the limit on Saved and Map', () => {
  for (const { view, covered, limit } of LASTING.filter(({ headline }) => headline)) {
    const past = underWay(covered).some((each) => isPast(limit, each));
    expect(glanceAt(view, null, limit, format).past).toBe(past);
  }
});

test('nor is a marker or a saved row, by a category or by five degrees', () => {
  for (const { view, covered, limit } of LASTING.filter(({ headline }) => headline)) {
    const own = underWay(covered);
    const { hour } = briefGlanceAt(view, null, limit, format);
    expect(worstSeverity([hour])).toBe(worstSeverity(own));
    expect(hour?.valueC).toBeLessThan(lowest(own, 'valueC') + 5);
    const row = describeRow({ place: WINNIPEG, view, chosenAt: null, limit, failed: false }, format);
    expect(riskSaid(row.conditions)).toBe(worstSeverity(own));
  }
});

test('nor is the shared text: it has the headline, and the lowest number, air and category of the hour', () => {
  for (const { view, headline, covered } of LASTING) {
    if (!headline) continue;
    const text = view.headline && sharedText(WINNIPEG, view, format, readingBody(view, view.headline));
    const own = underWay(covered);
    for (const valueC of [headline.valueC, lowest(own, 'valueC'), lowest(own, 'tempC')]) {
      expect(text).toContain(` ${format.tempWithUnit(valueC)}`);
    }
    expect(riskSaid(text)).toBe(worstSeverity(own));
  }
});

function expectWidget(snapshot: WidgetReading, covered: ReturnType<typeof dataAt>['covered']) {
  const own = underWay(covered);
  if (own.length > 0) {
    expect(snapshot.number).toBe(format.temp(lowest(own, 'valueC')));
    expect(severity(snapshot.category)).toBe(worstSeverity(own));
    const air = format.temp(lowest(own, 'tempC'));
    expect(`${snapshot.brief.name} ${snapshot.number} ${snapshot.details.small[0]}`).toContain(`Air ${air}`);
  }
  const next = covered.filter(({ index }) => index >= 1 && index <= 6);
  expect(next.map(({ index }) => snapshot.hours[index - 1].number)).toEqual(
    next.map(({ valueC }) => format.temp(valueC)),
  );
}

test('nor is a widget: it has the lowest number, air and category of the hour under way', () => {
  for (const { view, covered } of LASTING) {
    const { headline } = view;
    if (headline) expectWidget(widgetReading(WINNIPEG, { ...view, headline }, format), covered);
  }
});

test('and so has each later entry, from its first instant to its last', () => {
  for (const { forecast, nowMs } of LASTING.slice(0, 40)) {
    const entries = widgetTimeline({ place: WINNIPEG, forecast }, format, nowMs);
    for (const [position, { fromMs, snapshot }] of entries.entries()) {
      if (snapshot.kind === 'notice') continue;
      for (const ms of [fromMs, entries[position + 1].fromMs - 1]) {
        expectWidget(snapshot, dataAt(forecast, ms, parseStamp(forecast.asOf).offsetMin).covered);
      }
    }
  }
});
