import type { LngLat, Map as MapLibre } from 'maplibre-gl';
import { type CSSProperties, type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';

import { CanvasMark } from './canvas-mark';
import type { SurfaceProps } from './contract';
import { createMap } from './create-map';
import type { Engine } from './engine';
import { mapColors } from './style';
import { useCanvasStyle } from './use-canvas-style';
import { useMapEvent } from './use-map-event';
import { useSingleTap } from './use-single-tap';
import { mapText } from '../../../i18n/catalogues/map';
import { useScheme, useText } from '../../../ui/preferences';
import { MOVE_MS } from '../camera';
import { Crosshair } from '../pin';

interface CanvasProps extends SurfaceProps {
  engine: Engine;
  onNoGraphics: () => void;
}

const FILL: CSSProperties = {
  position: 'absolute',
  inset: 0,
  zIndex: 0,
  overflow: 'hidden',
  WebkitTapHighlightColor: 'transparent',
};

/** MapLibre in a browser. */
export function Canvas({
  engine,
  target,
  marks,
  picture,
  onSettle,
  onPick,
  onNoGraphics,
  children,
}: CanvasProps): ReactNode {
  const { sea } = mapColors[useScheme()];
  const { keys } = useText(mapText);
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre | null>(null);
  const [aiming, setAiming] = useState(false);
  const credits = useCanvasStyle(map, engine.outline, picture);

  const create = useEffectEvent(() => {
    const created = container.current && createMap(engine, container.current, target);
    if (created) setMap(created);
    else onNoGraphics();
    return () => created?.remove();
  });
  useEffect(() => create(), []);

  useEffect(() => map?.getCanvas().setAttribute('aria-label', keys), [map, keys]);
  // MapLibre itself obeys "reduce motion".
  useEffect(() => void map?.easeTo({ center: target, zoom: target.zoom, duration: MOVE_MS }), [map, target]);

  const pick = (point: LngLat | null): void => onPick(point && { lat: point.lat, lon: point.lng });
  const onCanvas = (event: { target: unknown }): boolean => event.target === map?.getCanvas();
  useSingleTap(map, pick);
  useMapEvent(map, 'moveend', ({ target: moved }) => {
    const { lat, lng } = moved.getCenter();
    onSettle({ lat, lon: lng, zoom: moved.getZoom() });
  });

  return (
    <>
      {/* First, so that the keyboard reaches the buttons without passing fifty markers. */}
      {children(credits)}
      <div
        ref={container}
        style={{ ...FILL, background: sea }}
        onFocus={(event) => setAiming(onCanvas(event) && event.target.matches(':focus-visible'))}
        onBlur={() => setAiming(false)}
        onKeyDown={(event) => {
          if (!map || !onCanvas(event)) return;
          setAiming(true);
          if (event.key === 'Enter') pick(map.getCenter());
        }}
      />
      {map && marks.map((mark) => <CanvasMark key={mark.id} {...mark} engine={engine} map={map} />)}
      {aiming && <Crosshair />}
    </>
  );
}
