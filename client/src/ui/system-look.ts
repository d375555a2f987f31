import type { Language } from '@windchill/core/languages';
import type { Settings } from '@windchill/core/user/settings';
import { hide } from 'expo-splash-screen';
import { setStatusBarStyle } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { palettes, type Scheme } from './tokens';

export interface SystemLook {
  appearance: Settings['appearance'];
  scheme: Scheme;
  language: Language;
}

/** Matches what the system draws around the app to the app's own look, and then uncovers it. */
export function applySystemLook({ appearance, scheme }: SystemLook): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  setStatusBarStyle(scheme === 'dark' ? 'light' : 'dark');
  void setBackgroundColorAsync(palettes[scheme].background);
  hide();
}
