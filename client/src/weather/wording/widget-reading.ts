import { gustsFeelColder } from '@windchill/core/exposure/exposure';
import { shownTemp } from '@windchill/core/exposure/units';
import { MAX_TEMP_C } from '@windchill/core/exposure/wind-chill';
import { type Hour, type Slot, slotsFrom } from '@windchill/core/forecast/hours';
import { HOUR_MS } from '@windchill/core/forecast/local-time';
import type { Headline, Present } from '@windchill/core/forecast/present';
import type { Forecast } from '@windchill/core/forecast/schema';
import type { Place } from '@windchill/core/places/place';
import { widgetLink } from '@windchill/core/widget/link';
import type { WidgetHour, WidgetReading } from '@windchill/core/widget/snapshot';

import { spokenExposure, valueName } from './reading';
import { weatherText } from '../../i18n/catalogues/weather';
import { widgetText } from '../../i18n/catalogues/widget';
import { dotted, type Format, listed } from '../../i18n/format/format';

const NEXT_HOURS = 6;
/** The dots span at least this many degrees, so that a change of one does not look like a plunge. */
const LEAST_SPAN = 5;

function nextHours(slots: Slot[], format: Format): WidgetHour[] {
  const shown = ({ valueC }: Hour): number => shownTemp(valueC, format.tempUnit);
  const values = slots.flatMap(({ hour }) => (hour ? shown(hour) : []));
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return slots.map(({ at, hour }) => {
    // "19", "7 PM" or "19h": a column is 30 points wide.
    const time = format
      .time(at)
      .replace(/[:\s]00/, '')
      .replace(/\sh\s?/, 'h');
    if (!hour) return { time, number: '–', note: '' };
    return {
      time,
      number: format.temp(hour.valueC),
      note: hour.kind === 'windChill' ? '' : weatherText[format.language].air.toLowerCase(),
      drop: 0.5 + ((high + low) / 2 - shown(hour)) / Math.max(LEAST_SPAN, high - low),
    };
  });
}

function conditions(hour: Hour, format: Format): { lines: string[]; spoken: string } {
  const text = widgetText[format.language];
  const weather = weatherText[format.language];
  const wind = format.wind({ windKmh: hour.windKmh });
  const spokenWind = `${weather.wind} ${format.spokenWind(hour)}`;
  if (hour.kind === 'windChill') {
    return {
      lines: [dotted(`${weather.air} ${format.temp(hour.tempC)}`, wind)],
      spoken: listed(`${weather.air} ${format.spokenTemp(hour.tempC)}`, spokenWind),
    };
  }
  const limit = hour.kind === 'tooWarm' && format.tempWithUnit(MAX_TEMP_C);
  const gusts = gustsFeelColder(hour) && `${weather.gusts} ${format.speed(hour.gustKmh ?? 0)}`;
  return {
    lines: [
      limit ? text.tooWarm(limit) : text.tooCalm,
      gusts ? dotted(wind, gusts) : `${weather.wind} ${wind}`,
    ],
    spoken: listed(
      weather[hour.kind],
      limit && weather.above(limit),
      spokenWind,
      gusts,
      gusts && weather.gustsFeelColder,
    ),
  };
}

/** The age is a lower bound, which stays true however long the widget goes undrawn. */
function staleness(
  { stale, fromFuture, ageMs }: Present,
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
  forecast: Forecast,
  present: Present & { headline: Headline },
  format: Format,
): WidgetReading {
  const text = widgetText[format.language];
  const weather = weatherText[format.language];
  const { hour, source } = present.headline;
  const isChill = hour.kind === 'windChill';
  const category = hour.category ? weather.category[hour.category] : '';
  const forecastFor = source === 'forecast' ? [text.forecastFor(format.weekdayTime(hour.at))] : [];
  const asOf = format.zoned(format.weekdayTime(present.asOf), present.asOf);
  const air = conditions(hour, format);
  const details = [...air.lines, ...forecastFor];
  const age = staleness(present, format);
  const slots = slotsFrom(forecast, present.now.ms + HOUR_MS, NEXT_HOURS);
  const spoken = listed(
    place.name,
    `${valueName(hour, format)} ${format.spokenTempWithUnit(hour.valueC)}`,
    hour.category && weather.risk[hour.category],
    ...forecastFor,
    air.spoken,
    text.updated(asOf),
    age?.spoken,
    forecast.attribution.text,
  );
  const spokenHours = slots.map(({ at, hour: next }) =>
    listed(format.time(at), next ? spokenExposure(next, format) : weather.noForecastThisHour),
  );

  return {
    kind: 'reading',
    place: place.name,
    link: widgetLink(place),
    category: hour.category,
    number: format.temp(hour.valueC),
    unit: format.tempUnit,
    label: category ? dotted(isChill ? text.windChill : text.air, category) : valueName(hour, format),
    details: { small: details, medium: [dotted(...details.slice(0, 2)), ...details.slice(2)] },
    age: age?.line ?? '',
    updated: age ? asOf : text.updated(asOf),
    credit: forecast.attribution.text,
    hours: nextHours(slots, format),
    brief: {
      name: isChill ? text.chill : weather.air,
      category,
      caveat: age?.line ?? (source === 'forecast' ? text.forecast : ''),
    },
    spoken: { small: spoken, medium: [spoken, ...spokenHours].join('. ') },
  };
}
