import {
  DAY_MS,
  localDate,
  type LocalTime,
  MINUTE_MS,
  twoDigits,
  wallClock,
  weekdayOf,
} from '@windchill/core/forecast/local-time';
import type { Language } from '@windchill/core/languages';
import type { Settings } from '@windchill/core/user/settings';

import { formatWords } from '../catalogues/format-words';

export interface TimeFormat {
  /** "06:30" or "6:30 AM", from minutes after midnight. */
  timeOfDay(minutes: number): string;
  /** The same, on the place's clock. */
  time(at: LocalTime): string;
  /** "06" or "6 AM", for a scale. */
  hourOfDay(hour: number): string;
  /** "Thu 18:04" */
  weekdayTime(at: LocalTime): string;
  /** "06:00" today, "Fri 06:00" within a week, then with its date; and with its offset across a clock change. */
  moment(at: LocalTime, now: LocalTime): string;
  /** "UTC+5:45" */
  offset(at: LocalTime): string;
  /** Adds "(UTC+9)" where the place's clock is not the device's. */
  zoned(text: string, at: LocalTime): string;
  /** "Today" or "Fri 8" */
  day(date: string, now: LocalTime): string;
  /** "Today" or "Friday 8 January" */
  longDay(date: string, now: LocalTime): string;
  /** "4 h 54 min", rounded up so that data never looks younger than it is. */
  duration(ms: number): string;
}

export function deviceTime(ms: number): LocalTime {
  return { ms, offsetMin: -new Date(ms).getTimezoneOffset() };
}

export function createTimeFormat(clock: Settings['clock'], language: Language): TimeFormat {
  const words = formatWords[language];

  function timeOfDay(minutes: number): string {
    const hour = Math.floor(minutes / 60) % 24;
    if (clock === '24h') return words.clock(twoDigits(hour), minutes % 60);
    return `${words.clock(String(hour % 12 || 12), minutes % 60)}\u00a0${words.halfDays[hour < 12 ? 0 : 1]}`;
  }

  function time(at: LocalTime): string {
    const wall = wallClock(at);
    return timeOfDay(wall.getUTCHours() * 60 + wall.getUTCMinutes());
  }

  function offset({ offsetMin }: LocalTime): string {
    if (offsetMin === 0) return 'UTC';
    const size = Math.abs(offsetMin);
    const minutes = size % 60 === 0 ? '' : `:${twoDigits(size % 60)}`;
    return `UTC${offsetMin < 0 ? '\u2212' : '+'}${Math.floor(size / 60)}${minutes}`;
  }

  const dayOfMonth = (date: string, weekdays: string[]): string =>
    `${weekdays[weekdayOf(date)]} ${Number(date.slice(8))}`;
  const fullDate = (date: string, weekdays: string[], months: string[]): string =>
    `${dayOfMonth(date, weekdays)} ${months[Number(date.slice(5, 7)) - 1]}`;

  function dayPrefix(date: string, today: string): string {
    const apartDays = Math.abs(Date.parse(date) - Date.parse(today)) / DAY_MS;
    if (apartDays === 0) return '';
    if (apartDays < 7) return `${words.shortWeekdays[weekdayOf(date)]} `;
    return `${fullDate(date, words.shortWeekdays, words.shortMonths)} `;
  }

  return {
    timeOfDay,
    time,
    offset,
    hourOfDay: (hour) =>
      clock === '24h' ? twoDigits(hour) : `${hour % 12 || 12}\u00a0${words.halfDays[hour % 24 < 12 ? 0 : 1]}`,
    weekdayTime: (at) => `${words.shortWeekdays[weekdayOf(localDate(at))]} ${time(at)}`,
    moment: (at, now) =>
      dayPrefix(localDate(at), localDate(now)) +
      time(at) +
      (at.offsetMin === now.offsetMin ? '' : ` (${offset(at)})`),
    zoned: (text, at) => (at.offsetMin === deviceTime(at.ms).offsetMin ? text : `${text} (${offset(at)})`),
    day: (date, now) => (date === localDate(now) ? words.shortToday : dayOfMonth(date, words.shortWeekdays)),
    longDay: (date, now) =>
      date === localDate(now) ? words.today : fullDate(date, words.weekdays, words.months),
    duration(ms) {
      const minutes = Math.ceil(ms / MINUTE_MS);
      const hours = Math.floor(minutes / 60);
      const parts =
        hours < 48
          ? [hours > 0 && `${hours} h`, minutes % 60 > 0 && `${minutes % 60} min`]
          : [words.days(Math.floor(hours / 24)), hours % 24 > 0 && `${hours % 24} h`];
      return parts.filter(Boolean).join(' ');
    },
  };
}
