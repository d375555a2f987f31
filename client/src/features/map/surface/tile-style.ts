import { DEFAULT_TILES_URL } from '@windchill/core/places/tiles';
import type { StyleSpecification } from 'maplibre-gl';
import * as v from 'valibot';

import type { Scheme } from '../../../ui/tokens';

const STYLE_NAMES = { light: 'positron', dark: 'dark' };
const TIMEOUT_MS = 10_000;
const PREFIX = 'tiles-';

const StyleSchema = v.object({
  version: v.literal(8),
  sources: v.record(v.string(), v.object({ type: v.string() })),
  layers: v.array(v.object({ id: v.string(), type: v.string() })),
});

/** Null where tiles are switched off. */
export function tileStyleUrl(scheme: Scheme): string | null {
  const server = process.env.EXPO_PUBLIC_TILES_URL ?? DEFAULT_TILES_URL;
  return server ? `${server.replace(/\/$/, '')}/styles/${STYLE_NAMES[scheme]}` : null;
}

export function isTileSource(id: unknown): boolean {
  return String(id).startsWith(PREFIX);
}

/** Its ids are new each time: they cannot clash with the outline's, and MapLibre asks again for failed tiles. */
export async function fetchTileStyle(url: string): Promise<StyleSpecification> {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
  const body: unknown = await fetch(url, { signal: abort.signal })
    .then((response) => response.json())
    .finally(() => clearTimeout(timer));
  v.assert(StyleSchema, body);

  const style = body as StyleSpecification;
  const prefix = `${PREFIX}${Date.now()}-`;
  return {
    ...style,
    sources: Object.fromEntries(Object.entries(style.sources).map(([id, source]) => [prefix + id, source])),
    layers: style.layers.map((layer) => ({
      ...layer,
      id: prefix + layer.id,
      ...('source' in layer && { source: prefix + layer.source }),
    })),
  };
}
