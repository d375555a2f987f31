import type { MapEventType, Map as MapLibre } from 'maplibre-gl';
import { useEffect, useEffectEvent } from 'react';

export function useMapEvent<Type extends keyof MapEventType>(
  map: MapLibre | null,
  type: Type,
  listener: (event: MapEventType[Type]) => unknown,
): void {
  const onEvent = useEffectEvent(listener);
  useEffect(() => map?.on(type, (event) => onEvent(event)).unsubscribe, [map, type]);
}
