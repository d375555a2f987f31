import { fromCelsius, type TempUnit } from '@windchill/core/exposure/units';
import type { Slot } from '@windchill/core/forecast/hours';

/** A value for each hour in the displayed unit, and null where there is none. */
export type Series = (number | null)[];

interface Run {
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
  /** Where its line is drawn. Null without a limit, or where that lies far below every hour. */
  limit: number | null;
  x(index: number): number;
  y(value: number): number;
}

const NEAR_LIMIT_C = 8;
const MARGIN_DEG = 2;
/** The limit's label leaves its line only where a curve would run through it. */
const LABEL_GAPS = [2, 8, 14, 20];

/** The unbroken stretches of a series. */
export function runsOf(series: readonly unknown[]): Run[] {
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
export function geometryOf(
  slots: readonly Slot[],
  unit: TempUnit,
  width: number,
  height: number,
  limitC?: number,
): Geometry {
  const air = slots.map(({ hour }) => hour && fromCelsius(hour.tempC, unit));
  const windChill = slots.map(({ hour }) =>
    hour?.kind === 'windChill' ? fromCelsius(hour.valueC, unit) : null,
  );
  const near = limitC !== undefined && slots.some(({ hour }) => hour && hour.rankC < limitC + NEAR_LIMIT_C);
  const limit = near ? fromCelsius(limitC, unit) : null;
  const values = [...air, ...windChill, limit].filter((value) => value !== null);
  const margin = Math.max(MARGIN_DEG, (Math.max(...values) - Math.min(...values)) / 9);
  const min = Math.min(...values) - margin;
  const max = Math.max(...values) + margin;
  return {
    width,
    height,
    air,
    windChill,
    min,
    max,
    limit,
    x: (index) => (index * width) / Math.max(1, slots.length - 1),
    y: (value) => ((max - value) * height) / (max - min),
  };
}

export interface Gap {
  reason: 'tooCalm' | 'tooWarm' | 'missing';
  left: number;
  right: number;
}

/** Where the line of wind chill is broken, and why. */
export function gapsOf(slots: readonly Slot[], { x, windChill }: Geometry): Gap[] {
  // A gap reaches the line's end, or half way to a gap of another kind.
  const edge = (index: number, side: number): number =>
    x(slots[index + side] ? index + (windChill[index + side] === null ? side / 2 : side) : index);
  return (['tooCalm', 'tooWarm', 'missing'] as const)
    .flatMap((reason) =>
      runsOf(slots.map(({ hour }) => ((hour?.kind ?? 'missing') === reason ? reason : null))).map(
        ({ from, to }) => ({ reason, left: edge(from, -1), right: edge(to, 1) }),
      ),
    )
    .sort((a, b) => a.left - b.left);
}

/** The top left corner for a label along the limit's line, clear of the curves, and if possible of the gaps. */
export function limitLabelSpot(
  geometry: Geometry,
  lineY: number,
  label: { width: number; height: number },
): { left: number; top: number } {
  const { air, windChill, width, height, x, y } = geometry;
  const points = [air, windChill].flatMap((series) =>
    series.flatMap((value, index) =>
      value === null ? { x: x(index), y: null } : { x: x(index), y: y(value) },
    ),
  );
  function spotAt(
    left: number,
    top: number,
    mostClearance: number,
  ): { left: number; top: number; clearance: number } {
    const crossing = points.filter((point) => point.x > left - x(1) && point.x < left + label.width + x(1));
    const clearances = crossing.map((point) =>
      point.y === null ? label.height * 0.7 : Math.abs(point.y - top - label.height / 2),
    );
    const inside = top >= 0 && top + label.height <= height;
    return { left, top, clearance: inside ? Math.min(mostClearance, ...clearances) : -1 };
  }
  const spots = LABEL_GAPS.flatMap((gap, tier) =>
    [0.5, 0.25, 0.75, 0, 1].flatMap((share) =>
      [lineY + gap, lineY - gap - label.height].map((top) =>
        spotAt((width - label.width) * share, top, label.height * (tier === 0 ? 1 : 0.5)),
      ),
    ),
  );
  const { left, top } = spots.reduce((best, spot) => (spot.clearance > best.clearance ? spot : best));
  return { left, top };
}
