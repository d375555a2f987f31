import type { Hour } from '@windchill/core/forecast/hours';
import { ageOf, type Source } from '@windchill/core/forecast/source';
import { hourAt, type View } from '@windchill/core/forecast/view';
import { isPast, type ShownLimit } from '@windchill/core/plan/limit';

import { coldestThisHour, isNotablyColder, notablyColderThisHour } from './hour-under-way';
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
  /** Past the limit. For now, that goes by the whole hour under way, as on Place. */
  past: boolean;
  /** For now, that this hour's forecast is colder than the number. */
  colder: string | undefined;
  /** The hour's own, which can be older than the headline's. */
  source: Source;
  /** "Updated 4 min ago" */
  updated: string;
  stale: boolean;
}

export function glanceAt(
  view: View,
  chosenMs: number | null,
  limit: ShownLimit | null,
  format: Format,
): Glance {
  const hour = chosenHour(view, chosenMs);
  const source = hour?.source ?? view.source;
  const label = chosenMs === null ? forecastLabel(view, format) : undefined;
  const wholeHour = hourAt(view, chosenMs ?? view.now.ms);
  return {
    hour,
    remark: hour ? label : noReadingLine(view, format),
    past: limit !== null && wholeHour !== null && isPast(limit, wholeHour),
    colder: chosenMs === null ? notablyColderThisHour(view.headline, limit, format) : undefined,
    source,
    updated: updatedLine(source, view.now.ms, format),
    stale: ageOf(source, view.now.ms).stale,
  };
}

/** For a marker, which has no room to say that this hour's forecast is colder, and so shows that. */
export function briefGlanceAt(
  view: View,
  chosenMs: number | null,
  limit: ShownLimit | null,
  format: Format,
): Glance {
  const { headline } = view;
  const colder = headline && isNotablyColder(headline, limit) && coldestThisHour(headline, format);
  return glanceAt(colder ? { ...view, headline: colder } : view, chosenMs, limit, format);
}
