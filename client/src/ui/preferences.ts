import type { Language } from '@windchill/core/languages';
import { createContext, use } from 'react';

import { type Palette, palettes, type Scheme } from './tokens';
import type { Catalogue } from '../i18n/catalogue';
import type { Format } from '../i18n/format/format';

// Apart, so that a change of unit does not redraw what only has a colour or words.
export const SchemeContext = createContext<Scheme>('light');
export const LanguageContext = createContext<Language>('en');
export const FormatContext = createContext<Format | null>(null);

export function useScheme(): Scheme {
  return use(SchemeContext);
}

export function useColors(): Palette {
  return palettes[useScheme()];
}

export function useLanguage(): Language {
  return use(LanguageContext);
}

export function useFormat(): Format {
  const format = use(FormatContext);
  if (!format) throw new Error('Units are known only inside a screen');
  return format;
}

export function useText<Messages>(messages: Catalogue<Messages>): Messages {
  return messages[useLanguage()];
}
