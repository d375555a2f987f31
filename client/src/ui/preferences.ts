import { createContext, use } from 'react';

import { type Palette, palettes, type Scheme } from './tokens';
import type { Catalogue } from '../i18n/catalogue';
import { createFormat, type Format } from '../i18n/format/format';

// Two contexts, so that a change of unit does not redraw what only has a colour.
export const SchemeContext = createContext<Scheme>('light');
export const FormatContext = createContext(
  createFormat({ tempUnit: 'C', windUnit: 'kmh', clock: '24h' }, 'en'),
);

export function useScheme(): Scheme {
  return use(SchemeContext);
}

export function useColors(): Palette {
  return palettes[useScheme()];
}

export function useFormat(): Format {
  return use(FormatContext);
}

export function useText<Messages>(messages: Catalogue<Messages>): Messages {
  return messages[useFormat().language];
}
