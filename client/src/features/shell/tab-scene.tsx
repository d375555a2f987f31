import { useIsFocused } from 'expo-router';
import { type ReactNode, useDeferredValue } from 'react';
import { Platform } from 'react-native';

import { ScreenFocus } from './screen-focus';
import { Fill } from '../../ui/layout';
import { FormatContext, SchemeContext, useFormat, useScheme } from '../../ui/preferences';

// Out of reach of keyboard and screen reader like `display: none`, but its layout is kept for a quick return.
const outOfSight = Platform.select<object>({ web: { contentVisibility: 'hidden' } });

/** A tab that is out of sight follows a change of unit or theme only after the one in sight has been drawn. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  const focused = useIsFocused();
  const format = useFormat();
  const scheme = useScheme();
  const laterFormat = useDeferredValue(format);
  const laterScheme = useDeferredValue(scheme);
  return (
    <FormatContext value={focused ? format : laterFormat}>
      <SchemeContext value={focused ? scheme : laterScheme}>
        <Fill style={!focused && outOfSight}>
          <ScreenFocus>{children}</ScreenFocus>
        </Fill>
      </SchemeContext>
    </FormatContext>
  );
}
