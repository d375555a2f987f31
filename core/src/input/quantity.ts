import { readNumber } from './number-text';
import {
  fromCelsius,
  fromKmh,
  round,
  type TempUnit,
  toCelsius,
  toKmh,
  type WindUnit,
} from '../exposure/units';

/** Something that people type in their own unit, with its limits in metric. */
export interface Quantity<Unit> {
  min: number;
  max: number;
  toMetric: (value: number, unit: Unit) => number;
  fromMetric: (metric: number, unit: Unit) => number;
}

export const TEMPERATURE: Quantity<TempUnit> = {
  min: -70,
  max: 20,
  toMetric: toCelsius,
  fromMetric: fromCelsius,
};
export const SPEED: Quantity<WindUnit> = { min: 0, max: 200, toMetric: toKmh, fromMetric: fromKmh };

/** Text stays with the unit it was typed in, so that a change of units never rounds the value. */
export interface Typed<Unit> {
  text: string;
  unit: Unit;
}

export type QuantityReading =
  { kind: 'value'; metric: number } | { kind: 'unfinished' | 'invalid' | 'outOfRange' };

/** The limits as a field states them, to one decimal. */
export function limitsIn<Unit>({ min, max, fromMetric }: Quantity<Unit>, unit: Unit): [number, number] {
  return [round(fromMetric(min, unit), 1), round(fromMetric(max, unit), 1)];
}

export function readQuantity<Unit>(quantity: Quantity<Unit>, { text, unit }: Typed<Unit>): QuantityReading {
  const read = readNumber(text);
  if (read.kind !== 'number') return read;
  const [min, max] = limitsIn(quantity, unit);
  if (read.value < min || read.value > max) return { kind: 'outOfRange' };
  return { kind: 'value', metric: quantity.toMetric(read.value, unit) };
}

/** The typed number in another unit, or null where the text stands as typed. */
export function convertTyped<Unit>(quantity: Quantity<Unit>, typed: Typed<Unit>, unit: Unit): number | null {
  const read = readNumber(typed.text);
  if (typed.unit === unit || read.kind !== 'number') return null;
  return quantity.fromMetric(quantity.toMetric(read.value, typed.unit), unit);
}
