import type { Slot } from '@windchill/core/forecast/hours';
import { skyOf, summariseSky } from '@windchill/core/forecast/sky';

export const PLOT_HEIGHT = 100;
/** Half of a column, so that the first and last ones fit. */
export const SIDE_ROOM = 18;
/** Labels inside the chart grow only this much with large text. Its readout grows fully. */
export const LABEL_SCALE = 1.2;
const TIMES_HEIGHT = 22;

export interface ChartRows {
  icons: number;
  numbers: number;
  bars: number;
  total: number;
}

/** The heights of a chart's rows. Apart from the chart, so that a screen can keep its room while that loads. */
export function chartRowsOf(slots: readonly Slot[]): ChartRows {
  const hours = slots.map(({ hour }) => hour);
  const icons = hours.some((hour) => hour && skyOf(hour)) ? 27 : 0;
  const numbers = hours.some((hour) => hour && hour.kind !== 'windChill') ? 36 : 26;
  const bars = summariseSky(hours).amounts.length > 0 ? 26 : 4;
  return { icons, numbers, bars, total: icons + numbers + PLOT_HEIGHT + bars + TIMES_HEIGHT };
}
