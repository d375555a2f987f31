import type { CategoryKey } from '@windchill/core/exposure/exposure';

import { palettes, type Scheme, swatchOf } from '../ui/tokens';

export type WidgetColors = Record<
  'fill' | 'text' | 'outline' | 'accent' | 'stale' | 'staleBackground',
  `#${string}`
>;

export function widgetColors(category: CategoryKey | null, scheme: Scheme): WidgetColors {
  const { accent, stale, staleBackground } = palettes[scheme];
  return { ...swatchOf(category, scheme), accent, stale, staleBackground } as WidgetColors;
}
