import { type NumberText, readGroupedNumber, readNumber } from './number-text';
import {
  fromCelsius,
  fromKmh,
  fromMetres,
  round,
  type TempUnit,
  toCelsius,
  toKmh,
  toMetres,
  type WindUnit,
} from '../exposure/units';
import { MAX_ELEVATION_M, MIN_ELEVATION_M } from '../places/place';

/** Something that people type in their own unit, with its limits in metric. */
export interface Quantity<Unit> {
  min: number;
  max: number;
  toMetric: (value: number, unit: Unit) => number;
  fromMetric: (metric: number, unit: Unit) => number;
  read?: (text: string) => NumberText;
}

export const TEMPERATURE: Quantity<TempUnit> = {
  min: -70,
  max: 20,
  toMetric: toCelsius,
  fromMetric: fromCelsius,
};
export const SPEED: Quantity<WindUnit> = { min: 0, max: 200, toMetric: toKmh, fromMetric: fromKmh };

export const HEIGHT: Quantity<TempUnit> = {
  min: MIN_ELEVATION_M,
  max: MAX_ELEVATION_M,
  // Rounded, so that the limits as stated in feet fall inside those in metres.
  toMetric: (value, unit) => round(toMetres(value, unit), 1),
  fromMetric: fromMetres,
  read: readGroupedNumber,
};

/** Text stays with the unit it was typed in, so that a change of units never rounds the value. */
export interface Typed<Unit> {
  text: string;
  unit: Unit;
}

export type ParsedQuantity =
  { kind: 'value'; metric: number } | { kind: 'unfinished' | 'invalid' | 'outOfRange' };

/** The limits as a field states them, to one decimal. */
export function limitsIn<Unit>({ min, max, fromMetric }: Quantity<Unit>, unit: Unit): [number, number] {
  return [round(fromMetric(min, unit), 1), round(fromMetric(max, unit), 1)];
}

export function readQuantity<Unit>(quantity: Quantity<Unit>, { text, unit }: Typed<Unit>): ParsedQuantity {
  const read = (quantity.read ?? readNumber)(text);
  if (read.kind !== 'number') return read;
  const [min, max] = limitsIn(quantity, unit);
  if (read.value < min || read.value > max) return { kind: 'outOfRange' };
  return { kind: 'value', metric: quantity.toMetric(read.value, unit) };
}

/** The typed number in another unit, or null where the text stands as typed. */
export function convertTyped<Unit>(quantity: Quantity<Unit>, typed: Typed<Unit>, unit: Unit): number | null {
  const read = (quantity.read ?? readNumber)(typed.text);
  if (typed.unit === unit || read.kind !== 'number') return null;
  return quantity.fromMetric(quantity.toMetric(read.value, typed.unit), unit);
}
