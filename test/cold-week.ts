/**
 * A wind chill of −13, but −33 on Friday 8 from 03:00 to 10:00 and on Tuesday 12 from 15:00 to 17:00,
 * and −9 on Friday 8 at 14:00.
 */
export const COLD_WEEK = {
  readingAt(time: string) {
    if (/08T0[3-9]|12T1[56]/.test(time)) return { tempC: -20 };
    return { tempC: time.includes('08T14') ? -2 : -5 };
  },
};
