import type { Map as MapLibre } from 'maplibre-gl';
import { type ReactNode, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import type { Mark } from './contract';
import type { Engine } from './engine';

interface CanvasMarkProps extends Mark {
  engine: Engine;
  map: MapLibre;
}

export function CanvasMark({ engine, map, point: { lat, lon }, view, raised }: CanvasMarkProps): ReactNode {
  const [marker] = useState(() => {
    const element = document.createElement('div');
    Object.assign(
      element.style,
      { position: 'absolute', top: 0, left: 0, display: 'flex', width: 'max-content' },
      raised && { zIndex: 1, pointerEvents: 'none' },
    );
    return new engine.Marker({ element });
  });

  useEffect(() => {
    marker.setLngLat({ lat, lon }).addTo(map);
    return () => void marker.remove();
  }, [marker, map, lat, lon]);

  return createPortal(
    // The keyboard also reaches markers that are out of sight.
    <div onFocus={({ target }) => target.matches(':focus-visible') && map.panTo({ lat, lon })}>{view}</div>,
    marker.getElement(),
  );
}
