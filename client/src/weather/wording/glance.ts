import type { Hour } from '@windchill/core/forecast/hours';
import { ageOf, type Source } from '@windchill/core/forecast/source';
import { hourAt, type View } from '@windchill/core/forecast/view';

import { forecastLabel, noReadingLine, updatedLine } from './source';
import type { Format } from '../../i18n/format/format';

/** The hour that Map and Saved show for a place: the chosen one, or for now the headline. */
export function chosenHour(view: View, chosenMs: number | null): Hour | null {
  return chosenMs === null ? (view.headline?.hour ?? null) : hourAt(view, chosenMs);
}

export interface Glance {
  hour: Hour | null;
  /** Why there is no hour, or that the one for now is only a forecast. */
  remark: string | undefined;
  /** The hour's own, which can be older than the headline's. */
  source: Source;
  /** "Updated 4 min ago" */
  updated: string;
  stale: boolean;
}

export function glanceAt(view: View, chosenMs: number | null, format: Format): Glance {
  const hour = chosenHour(view, chosenMs);
  const source = hour?.source ?? view.source;
  const label = chosenMs === null ? forecastLabel(view, format) : undefined;
  return {
    hour,
    remark: hour ? label : noReadingLine(view, format),
    source,
    updated: updatedLine(source, view.now.ms, format),
    stale: ageOf(source, view.now.ms).stale,
  };
}
