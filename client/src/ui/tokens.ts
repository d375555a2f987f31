import { CATEGORY_FILLS } from '@windchill/core/exposure/colors';
import type { CategoryKey } from '@windchill/core/exposure/exposure';

export type Scheme = 'light' | 'dark';

const INK = '#0B1B2B';
const WHITE = '#FFFFFF';

const light = {
  background: '#F1F5F9',
  card: WHITE,
  text: INK,
  muted: '#526375',
  line: '#DFE6EE',
  accent: '#1A5BC8',
  onAccent: WHITE,
  precipitation: '#0B7A75',
  /** Amber is only for stale or offline data. */
  stale: '#8A5200',
  staleBackground: '#FFEFCB',
  danger: '#B3261E',
  scrim: '#0B1B2B80',
};

export type Palette = typeof light;

export const palettes: Record<Scheme, Palette> = {
  light,
  dark: {
    background: '#0A121C',
    card: '#152231',
    text: '#EEF4FA',
    muted: '#9BADC0',
    line: '#27384B',
    accent: '#7DB6FF',
    onAccent: INK,
    precipitation: '#5FD4C8',
    stale: '#FFC561',
    staleBackground: '#3A2A08',
    danger: '#FFB4AB',
    scrim: '#000000A6',
  },
};

export interface Swatch {
  fill: string;
  text: string;
  outline: string;
}

const categoryColors: Record<CategoryKey, { text: string; darkOutline?: string }> = {
  low: { text: INK },
  moderate: { text: INK },
  high: { text: WHITE },
  veryHigh: { text: WHITE },
  // Outlined on a dark ground, so that the worst risk is never the faintest.
  severe: { text: WHITE, darkOutline: '#E9A6DF' },
  extreme: { text: WHITE, darkOutline: '#FFC2D2' },
};

export function swatchOf(category: CategoryKey | null, scheme: Scheme): Swatch {
  const { card, text: plainText, line } = palettes[scheme];
  if (!category) return { fill: card, text: plainText, outline: line };
  const fill = CATEGORY_FILLS[category];
  const { text, darkOutline = fill } = categoryColors[category];
  return { fill, text, outline: scheme === 'dark' ? darkOutline : fill };
}

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 20 } as const;
export const radius = { hero: 24, card: 20, control: 14, pill: 9, round: 999 } as const;
export const fontSize = {
  headline: 92,
  title: 26,
  large: 22,
  heading: 17,
  body: 15,
  secondary: 13,
  fine: 12,
} as const;

/** The least size of anything that can be tapped, for a gloved thumb. */
export const TARGET = 44;
/** From this width there is a side rail and two columns. */
export const WIDE = 900;
export const PAGE_WIDTH = { narrow: 640, wide: 1080 } as const;
