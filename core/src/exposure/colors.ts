import type { CategoryKey } from './exposure';

/** For the app's tokens and the server's map tiles alike. Each is darker than the one before. */
export const CATEGORY_FILLS: Record<CategoryKey, string> = {
  low: '#D3ECF6',
  moderate: '#86C3EF',
  high: '#2563D0',
  veryHigh: '#6236C9',
  severe: '#8F1680',
  extreme: '#6B0A2A',
};
