export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An instant with a place's offset at that instant. Devices carry outdated zone rules, so none are used. */
export interface LocalTime {
  ms: number;
  offsetMin: number;
}

export function parseStamp(stamp: string): LocalTime {
  const size = Number(stamp.slice(20, 22)) * 60 + Number(stamp.slice(23, 25));
  return { ms: Date.parse(stamp), offsetMin: stamp[19] === '-' && size > 0 ? -size : size };
}

/** A date whose UTC fields read as the place's wall clock. */
export function wallClock({ ms, offsetMin }: LocalTime): Date {
  return new Date(ms + offsetMin * MINUTE_MS);
}

export function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** For example `2027-01-14T07:00:00-09:00`. */
export function formatStamp(time: LocalTime): string {
  const size = Math.abs(time.offsetMin);
  const offset = `${time.offsetMin < 0 ? '-' : '+'}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
  return wallClock(time).toISOString().slice(0, 19) + offset;
}

/** For example `2027-01-14`. Such dates sort as text. */
export function localDate(time: LocalTime): string {
  const wall = wallClock(time);
  return `${wall.getUTCFullYear()}-${twoDigits(wall.getUTCMonth() + 1)}-${twoDigits(wall.getUTCDate())}`;
}

export function addDays(date: string, days: number): string {
  return localDate({ ms: Date.parse(date) + days * DAY_MS, offsetMin: 0 });
}

/** 0 is Sunday. */
export function weekdayOf(date: string): number {
  return new Date(date).getUTCDay();
}
