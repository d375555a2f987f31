import { freezesSooner, gustsFeelColder } from '@windchill/core/exposure/exposure';
import { shownTemp } from '@windchill/core/exposure/units';
import { MAX_TEMP_C } from '@windchill/core/exposure/wind-chill';
import { creditsOf } from '@windchill/core/forecast/credits';
import { type Hour, knownHours, type Slot } from '@windchill/core/forecast/hours';
import { HOUR_MS, type LocalTime } from '@windchill/core/forecast/local-time';
import type { Attribution } from '@windchill/core/forecast/schema';
import { skyOf } from '@windchill/core/forecast/sky';
import { type Age, ageOf, sourcesOf } from '@windchill/core/forecast/source';
import { isNightHour } from '@windchill/core/forecast/sun';
import { type Headline, nextSlots, type View } from '@windchill/core/forecast/view';
import type { Place } from '@windchill/core/places/place';
import { widgetLink } from '@windchill/core/widget/link';
import type { WidgetHour, WidgetReading, WithSky } from '@windchill/core/widget/snapshot';

import { coldestThisHour } from './hour-under-way';
import { describeReading, shownValue } from './reading';
import { hourSkyLine } from './sky';
import { skyText } from '../../i18n/catalogues/sky';
import { weatherText } from '../../i18n/catalogues/weather';
import { widgetText } from '../../i18n/catalogues/widget';
import { dotted, type Format, listed } from '../../i18n/format/format';

const NEXT_HOURS = 6;
/** The dots span at least this many degrees, so that a change of one does not look like a plunge. */
const LEAST_SPAN = 5;

function skyAt(place: Place, hour: Hour): WithSky {
  const key = skyOf(hour);
  return key ? { sky: { key, night: isNightHour(place, hour) } } : {};
}

/** "19", "19h", "7 PM" or "7 pm", and off the hour "7:30": a column has room for five characters. */
function columnTime(at: LocalTime, format: Format): string {
  const [time = '', halfDay] = format.time(at).replace(/\sh\s/, 'h').split(/\s/);
  if (!time.endsWith('00')) return time;
  return halfDay ? `${parseInt(time, 10)}\u00a0${halfDay.replaceAll('.', '')}` : time.replace(/:?00$/, '');
}

function nextHours(place: Place, slots: Slot[], format: Format): WidgetHour[] {
  const shown = ({ valueC }: Hour): number => shownTemp(valueC, format.tempUnit);
  const values = slots.flatMap(({ hour }) => (hour ? shown(hour) : []));
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return slots.map(({ at, hour }) => {
    const time = columnTime(at, format);
    const timeSize = time.length > 3 ? 9 : 11;
    if (!hour) return { time, timeSize, number: '–', note: '' };
    return {
      ...skyAt(place, hour),
      time,
      timeSize,
      number: format.temp(hour.valueC),
      note: hour.kind === 'windChill' ? '' : weatherText[format.language].air.toLowerCase(),
      drop: 0.5 + ((high + low) / 2 - shown(hour)) / Math.max(LEAST_SPAN, high - low),
    };
  });
}

/** The description's facts and notes, in the few letters that a widget has room for. */
function conditionLines(hour: Hour, format: Format): string[] {
  const text = widgetText[format.language];
  const weather = weatherText[format.language];
  const wind = format.wind({ windKmh: hour.windKmh });
  const [hazard] = hour.hazards.map((each) => skyText[format.language].hazard[each]);
  const warning = hour.colderEstimate ? text.colderEstimate(format.temp(hour.colderEstimate.valueC)) : hazard;
  if (hour.kind === 'windChill') {
    const note = warning ?? (freezesSooner(hour) ? text.strongWind : []);
    return [dotted(`${weather.air} ${format.temp(hour.tempC)}`, wind), note].flat();
  }
  const gusts = gustsFeelColder(hour) && `${weather.gusts} ${format.speed(hour.gustKmh ?? 0)}`;
  return [
    hour.kind === 'tooWarm' ? text.tooWarm(format.tempWithUnit(MAX_TEMP_C)) : text.tooCalm,
    warning ?? (gusts ? dotted(wind, gusts) : `${weather.wind} ${wind}`),
  ];
}

/** The line holds one credit in full. Two go by their sites: "Data: met.no, open-meteo.com". */
function creditLine(credits: Attribution[], { language }: Format): string {
  const [first, second] = credits;
  if (first && !second) return first.text;
  const sites = credits.map(({ url }) => url.split('/')[2]?.replace(/^www\./, ''));
  return widgetText[language].credits(listed(...sites));
}

/** The age is a lower bound, which stays true however long the widget goes undrawn. */
function staleness(
  { stale, fromFuture, ageMs }: Age,
  format: Format,
): { line: string; spoken: string } | null {
  const text = widgetText[format.language];
  if (!stale) return null;
  if (fromFuture) return { line: text.checkClock, spoken: weatherText[format.language].fromFuture };
  const hours = Math.floor(ageMs / HOUR_MS);
  return {
    line: hours < 48 ? text.hoursOld(hours) : text.daysOld(Math.floor(hours / 24)),
    spoken: text.spokenAge(format.duration(hours * HOUR_MS)),
  };
}

/**
 * A phone may show a snapshot long after its time: Android keeps a picture, and the iOS gallery shows the first
 * entry. So its times carry their weekday even today, and nothing in it depends on when it is read.
 */
export function widgetReading(
  place: Place,
  view: View & { headline: Headline },
  format: Format,
): WidgetReading {
  const text = widgetText[format.language];
  const weather = weatherText[format.language];
  const { hour, kind } = coldestThisHour(view.headline, format);
  const { name, risk, reason, notes, conditions } = describeReading(hour, format);
  const isChill = hour.kind === 'windChill';
  const category = hour.category ? weather.category[hour.category] : '';
  const forecastFor = kind === 'forecast' ? [text.forecastFor(format.weekdayTime(hour.at))] : [];
  const slots = nextSlots(view, NEXT_HOURS + 1).slice(1);
  const sources = sourcesOf([hour, ...knownHours(slots)]);
  // There is room for one time, so hours kept from an earlier forecast give theirs.
  const oldest = sources.at(-1) ?? hour.source;
  const asOf = format.zoned(format.weekdayTime(oldest.asOf), oldest.asOf);
  const details = [...conditionLines(hour, format), ...forecastFor];
  const age = staleness(ageOf(oldest, view.now.ms), format) ?? staleness(view, format);
  const credits = creditsOf(sources);
  const spoken = listed(
    place.name,
    format.aloud(
      `${name} ${shownValue(hour, format)}${format.tempUnit}`,
      risk,
      ...forecastFor,
      reason,
      conditions,
      ...notes,
    ),
    hourSkyLine(hour, format),
    text.updated(asOf),
    age?.spoken,
    ...credits.map((each) => each.text),
  );
  const spokenHours = slots.map(({ at, hour: next }) =>
    listed(
      format.time(at),
      next ? describeReading(next, format).spoken : weather.noForecastThisHour,
      next && hourSkyLine(next, format),
    ),
  );

  return {
    kind: 'reading',
    ...skyAt(place, hour),
    place: place.name,
    link: widgetLink(place),
    category: hour.category,
    number: shownValue(hour, format),
    unit: format.tempUnit,
    label: category ? dotted(isChill ? text.windChill : text.air, category) : name,
    details: { small: details, medium: [dotted(...details.slice(0, 2)), ...details.slice(2)] },
    age: age?.line ?? '',
    updated: age ? asOf : text.updated(asOf),
    credit: creditLine(credits, format),
    hours: nextHours(place, slots, format),
    brief: {
      name: isChill ? text.chill : weather.air,
      category,
      caveat: age?.line ?? (kind === 'forecast' ? text.forecast : ''),
    },
    spoken: { small: spoken, medium: [spoken, ...spokenHours].join('. ') },
  };
}
