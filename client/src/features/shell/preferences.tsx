import { languageOf } from '@windchill/core/user/settings';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { type ReactNode, useLayoutEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { createFormat } from '../../i18n/format/format';
import { useLoader } from '../../state/loader';
import { useStore } from '../../state/store-context';
import { useUserData } from '../../state/user/use-user-data';
import { FormatContext, SchemeContext } from '../../ui/preferences';
import { applySystemLook } from '../../ui/system-look';
import { palettes } from '../../ui/tokens';

function Loaded({ children }: { children: ReactNode }): ReactNode {
  const { appearance, tempUnit, windUnit, clock, language: choice } = useUserData(({ settings }) => settings);
  const language = languageOf(choice, useStore().ports.device.locale());
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const format = useMemo(
    () => createFormat({ tempUnit, windUnit, clock }, language),
    [tempUnit, windUnit, clock, language],
  );

  useLayoutEffect(() => applySystemLook({ appearance, scheme, language }), [appearance, scheme, language]);

  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <SchemeContext value={scheme}>
      <FormatContext value={format}>
        <ThemeProvider
          value={{ ...base, colors: { ...base.colors, background: palettes[scheme].background } }}
        >
          {children}
        </ThemeProvider>
      </FormatContext>
    </SchemeContext>
  );
}

/** Draws nothing until the settings are known, so that no wrong theme or unit ever shows. */
export function Preferences({ children }: { children: ReactNode }): ReactNode {
  return useLoader(useStore().firstScreen).status === 'loaded' && <Loaded>{children}</Loaded>;
}
