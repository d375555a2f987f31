import { fromCelsius, type TempUnit } from '@windchill/core/exposure/units';
import type { Slot } from '@windchill/core/forecast/hours';

/** A value for each hour in the displayed unit, and null where there is none. */
export type Series = (number | null)[];

export interface Run {
  from: number;
  to: number;
}

export interface Geometry {
  width: number;
  height: number;
  air: Series;
  windChill: Series;
  min: number;
  max: number;
  ticks: number[];
  x(index: number): number;
  y(value: number): number;
}

const TICK_STEPS = [2, 5, 10, 20];
const MARGIN_DEG = 2;

/** The unbroken stretches of a series. */
export function runsOf(series: Series): Run[] {
  const runs: Run[] = [];
  series.forEach((value, index) => {
    if (value === null) return;
    const last = runs.at(-1);
    if (last?.to === index - 1) last.to = index;
    else runs.push({ from: index, to: index });
  });
  return runs;
}

/** Needs at least one known hour. */
export function geometryOf(slots: readonly Slot[], unit: TempUnit, width: number, height: number): Geometry {
  const air = slots.map(({ hour }) => hour && fromCelsius(hour.tempC, unit));
  const windChill = slots.map(({ hour }) =>
    hour?.kind === 'windChill' ? fromCelsius(hour.valueC, unit) : null,
  );
  const values = [...air, ...windChill].filter((value) => value !== null);
  const min = Math.min(...values) - MARGIN_DEG;
  const max = Math.max(...values) + MARGIN_DEG;
  const step = TICK_STEPS.find((size) => (max - min) / size <= 4) ?? 40;
  const first = Math.ceil(min / step);
  return {
    width,
    height,
    air,
    windChill,
    min,
    max,
    ticks: Array.from({ length: Math.floor(max / step) - first + 1 }, (_, index) => (first + index) * step),
    x: (index) => (index * width) / Math.max(1, slots.length - 1),
    y: (value) => ((max - value) * height) / (max - min),
  };
}
