import type { DailySpan } from '../plan/choices';
import { DAY_MIN } from '../plan/daily-span';

const TIME = /^(\d{1,2}) ?(?:[:.,h]? ?(\d\d)|h)? ?(?:([ap])\.? ?(?:m\.?)?)?$/;

/** Minutes after midnight, from "8", "8:30", "0830", "8h30", "8.30 pm" or "24:00". Otherwise null. */
export function readTimeOfDay(text: string): number | null {
  const match = TIME.exec(text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim());
  if (!match) return null;
  const [hour, minute, half] = [Number(match[1]), Number(match[2] ?? 0), match[3]];
  if (minute > 59 || (half && (hour < 1 || hour > 12))) return null;
  const minutes = (half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour) * 60 + minute;
  return minutes <= DAY_MIN ? minutes : null;
}

/** An end at or before the start lies in the next day. Without an end, the span is one moment. */
export function readDailySpan(from: string, to: string): DailySpan | null {
  const fromMin = readTimeOfDay(from);
  if (fromMin === null) return null;
  const startMin = fromMin % DAY_MIN;
  if (to.trim() === '') return { startMin, endMin: startMin };
  const toMin = readTimeOfDay(to);
  return toMin === null ? null : { startMin, endMin: toMin > startMin ? toMin : toMin + DAY_MIN };
}
