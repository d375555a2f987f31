import { languageOf } from '@windchill/core/user/settings';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { type ReactNode, useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useLoader } from '../../state/loader';
import { useStore } from '../../state/store-context';
import { useUserData } from '../../state/user/use-user-data';
import { LanguageContext, SchemeContext } from '../../ui/preferences';
import { applySystemLook } from '../../ui/system-look';
import { palettes } from '../../ui/tokens';

function Loaded({ children }: { children: ReactNode }): ReactNode {
  const { appearance, language: choice } = useUserData(({ settings }) => settings);
  const language = languageOf(choice, useStore().ports.device.locale());
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useLayoutEffect(() => applySystemLook({ appearance, scheme, language }), [appearance, scheme, language]);

  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <SchemeContext value={scheme}>
      <LanguageContext value={language}>
        <ThemeProvider
          value={{ ...base, colors: { ...base.colors, background: palettes[scheme].background } }}
        >
          {children}
        </ThemeProvider>
      </LanguageContext>
    </SchemeContext>
  );
}

/** Draws nothing until the settings are known, so that no wrong theme or unit ever shows. */
export function Preferences({ children }: { children: ReactNode }): ReactNode {
  return useLoader(useStore().firstScreen).status === 'loaded' && <Loaded>{children}</Loaded>;
}
