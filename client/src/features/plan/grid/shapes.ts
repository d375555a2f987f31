import type { CategoryKey } from '@windchill/core/exposure/exposure';
import type { Light } from '@windchill/core/plan/plan-slots';

import { type Cell, COLUMNS } from './cells';
import { palettes, type Scheme, swatchOf } from '../../../ui/tokens';

export const ROW_HEIGHT = 34;
/** Room above the first row for the mark of now. */
export const HEADROOM = 6;
/** Height tells night from day, so that the colours stay those of the categories. */
const CELL_HEIGHTS: Record<Light, number> = { day: 21, sunrise: 16, sunset: 16, night: 12 };
const BASELINE = 24;
const GAP = 1;

/** A cell without a category has only its edge, which must be strong enough to show its height. */
export function paintOf(category: CategoryKey | null, scheme: Scheme): { fill: string; stroke: string } {
  const swatch = swatchOf(category, scheme);
  return { fill: swatch.fill, stroke: category ? swatch.outline : `${palettes[scheme].muted}B0` };
}

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export function boxOf({ slot, row, left, width }: Cell, gridWidth: number): Box {
  const edge = (columns: number): number => Math.round((columns * gridWidth) / COLUMNS);
  const height = CELL_HEIGHTS[slot.light];
  const y = HEADROOM + row * ROW_HEIGHT + BASELINE - height;
  return { x: edge(left), y, width: edge(left + width) - edge(left) - GAP, height };
}

/** Inset by half of the stroke that every cell has. */
export function outline({ x, y, width, height }: Box): string {
  return `M${x + 0.5} ${y + 0.5}h${width - 1}v${height - 1}h${1 - width}z`;
}

export function cross({ x, y, width, height }: Box): string {
  const size = Math.min(6, width - 1);
  return `M${x + (width - size) / 2} ${y + height - 3}l${size} ${-size}m${-size} 0l${size} ${size}`;
}

/** The mark for "past the limit", under the first hour of a spell. */
export function stopSign({ x, y, height }: Box): string {
  return `M${x + 2.6} ${y + height + 1}h3.8l2.6 2.6v3.8l-2.6 2.6h-3.8l-2.6 -2.6v-3.8zm-0.6 3.8v1.4h5v-1.4z`;
}

/** Carries the mark on under the spell's other hours. It spans the gap, so that neighbours join. */
export function underline({ x, y, width, height }: Box): string {
  return `M${x - GAP} ${y + height + 3}h${width + GAP}v2h${-width - GAP}z`;
}

export function caret({ x, y, width }: Box): string {
  return `M${x + width / 2} ${y - 3}l-4 -6h8z`;
}
