import type { Slot } from '../forecast/hours';
import type { Headline } from '../forecast/present';

/** The first hour takes the current reading where that is colder, so that no plan is milder than the headline. */
export function mindingHeadline(slots: readonly Slot[], headline: Headline | null): Slot[] {
  const reading = headline?.hour;
  return slots.map((slot, index) => {
    const { at, hour } = slot;
    const colder =
      index === 0 && hour && reading && (reading.rankC < hour.rankC || reading.tempC < hour.tempC);
    return colder ? { at, hour: { ...reading, at, date: hour.date } } : slot;
  });
}
