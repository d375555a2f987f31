import type { Exposure } from '@windchill/core/exposure/exposure';
import { viewOf } from '@windchill/core/forecast/view';
import type { SavedPlace } from '@windchill/core/places/place';
import { useIsFocused } from 'expo-router';

import { mergeMarkers } from './merge';
import type { CachedForecast } from '../../../state/forecasts/use-cached-forecasts';
import { useSavedRefresh } from '../../../state/forecasts/use-saved-refresh';
import { useNow } from '../../../state/use-now';
import { useFormat } from '../../../ui/preferences';
import { useTextScale } from '../../../ui/text-scale';
import { useChosenMs } from '../../../weather/time-control/use-chosen-time';
import { useLimit } from '../../../weather/use-limit';
import { briefGlanceAt, type Glance } from '../../../weather/wording/glance';

/** With its caption and badges. */
const MARKER = { width: 72, height: 58 };

interface Marker {
  place: SavedPlace;
  /** Undefined where the device has no forecast for the place. */
  glance: Glance | undefined;
  /** Its one number. */
  exposure: Exposure | null | undefined;
}

/** The worst first. */
export type MarkerGroup = [Marker, ...Marker[]];

export interface SavedWeather {
  saved: SavedPlace[];
  cached: CachedForecast[];
}

/** The saved places at the chosen time, kept fresh while the map is in sight. */
export function useMarkers({ saved, cached }: SavedWeather, zoom: number): MarkerGroup[] {
  const format = useFormat();
  const scale = useTextScale();
  const nowMs = useNow();
  const chosenMs = useChosenMs();
  const limit = useLimit();
  useSavedRefresh(useIsFocused(), { alerts: false });
  const markers = saved.map((place, index) => {
    const forecast = cached[index]?.forecast;
    const glance = forecast && briefGlanceAt(viewOf(forecast, nowMs), chosenMs, limit, format);
    return { place, glance, exposure: glance?.hour?.colderEstimate ?? glance?.hour };
  });
  return mergeMarkers(markers, zoom, { width: MARKER.width * scale, height: MARKER.height * scale });
}
