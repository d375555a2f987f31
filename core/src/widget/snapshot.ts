import type { CategoryKey } from '../exposure/exposure';
import type { Sky } from '../forecast/schema';

export type WidgetSize = 'small' | 'medium';

/** Left out where the sky is unknown. */
export interface WithSky {
  sky?: { key: Sky; night: boolean };
}

export interface WidgetHour extends WithSky {
  time: string;
  /** In points. Long times are smaller, so that they do not run together. */
  timeSize: number;
  /** A dash where the forecast lacks the hour. */
  number: string;
  /** "air" where the number is not a wind chill, and otherwise empty. */
  note: string;
  /** How far down its dot lies, from 0 to 1. An hour with no number has no dot. */
  drop?: number;
}

interface Face {
  /** Empty where there is no place. */
  place: string;
  category: CategoryKey | null;
  link: string;
  /** The medium size goes on to say its hours. */
  spoken: Record<WidgetSize, string>;
}

/** A widget with no number. */
export interface WidgetNotice extends Face {
  kind: 'notice';
  message: string;
  /** The message, short enough for a lock screen. */
  brief: string;
}

export interface WidgetReading extends Face, WithSky {
  kind: 'reading';
  /** "−33°" */
  number: string;
  /** "C" */
  unit: string;
  /** "Wind chill · High" */
  label: string;
  /** The air and the wind, or why there is no wind chill; then the hour that a forecast is for. */
  details: Record<WidgetSize, string[]>;
  /** "9+ h old", to be shown in amber. Empty unless the data is stale. */
  age: string;
  /** "Updated Thu 18:04", or beside an age just the time. */
  updated: string;
  credit: string;
  hours: WidgetHour[];
  /** For a lock screen: "Chill" or "Air", the category, and why the number is not a current reading. */
  brief: { name: string; category: string; caveat: string };
}

/** Finished strings: a widget's layout runs apart from the app, and can format nothing. */
export type WidgetSnapshot = WidgetNotice | WidgetReading;

export interface WidgetEntry {
  fromMs: number;
  snapshot: WidgetSnapshot;
}

/** In order. The first entry is for now, and the last shows no number. */
export type WidgetTimeline = [WidgetEntry, ...WidgetEntry[]];
