import { skipToken, useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@windchill/core/forecast/local-time';
import type { Attribution } from '@windchill/core/forecast/schema';
import { useIsFocused } from 'expo-router';
import type { StyleSpecification } from 'maplibre-gl';
import { useEffect, useRef, useState } from 'react';

import { fetchTileStyle, tileStyleUrl } from './tile-style';
import { useScheme } from '../../../ui/preferences';

const STALL_MS = 3_000;

const TILE_CREDITS = [
  { text: 'OpenFreeMap', url: 'https://openfreemap.org/' },
  { text: '© OpenMapTiles', url: 'https://www.openmaptiles.org/' },
  { text: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
];
const OUTLINE_CREDITS = [
  { text: 'Natural Earth', url: 'https://www.naturalearthdata.com/' },
  { text: 'GeoNames', url: 'https://www.geonames.org/' },
];

interface Tiles {
  /** Undefined while the tile server is out of reach, or switched off. */
  style: StyleSpecification | undefined;
  /** Tiles fill the view, so the outline may be hidden. */
  complete: boolean;
  credits: Attribution[];
  onLoading(): void;
  onDrawn(): void;
  onFailure(): void;
}

/** Follows what a map reports of its tiles. After a failure it tries again each minute, and on reconnecting. */
export function useTiles(): Tiles {
  const url = tileStyleUrl(useScheme());
  const focused = useIsFocused();
  const [drawn, setDrawn] = useState<StyleSpecification>();
  const [failed, setFailed] = useState<StyleSpecification>();
  const stall = useRef<ReturnType<typeof setTimeout>>(undefined);

  const broken = (style: StyleSpecification | undefined): boolean => !style || style === failed;
  const { data: style } = useQuery({
    queryKey: ['tile-style', url],
    queryFn: url ? () => fetchTileStyle(url) : skipToken,
    // Switched on again it would ask at once, so a recent failure keeps it on.
    enabled: ({ state }) => focused || Date.now() - state.errorUpdatedAt < MINUTE_MS,
    staleTime: Infinity,
    structuralSharing: false,
    refetchInterval: ({ state }) => focused && broken(state.data) && MINUTE_MS,
    refetchOnReconnect: ({ state }) => focused && broken(state.data) && 'always',
    refetchOnWindowFocus: focused,
  });

  useEffect(() => () => clearTimeout(stall.current), []);

  const complete = !broken(style) && style === drawn;
  return {
    style,
    complete,
    credits: [...(style ? TILE_CREDITS : []), ...(complete ? [] : OUTLINE_CREDITS)],
    onLoading() {
      if (!stall.current) stall.current = setTimeout(() => setDrawn(undefined), STALL_MS);
    },
    onDrawn() {
      clearTimeout(stall.current);
      stall.current = undefined;
      setDrawn(style);
    },
    onFailure: () => setFailed(style),
  };
}
