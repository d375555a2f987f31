import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Scene } from './scene';
import { Fill } from '../../ui/layout';
import { ScreenFocus } from '../../ui/screen-focus';

// Out of reach of keyboard and screen reader like `display: none`, but its layout is kept for a quick return.
const outOfSight = Platform.select<object>({ web: { contentVisibility: 'hidden' } });

export function TabScene({ children }: { children: ReactNode }): ReactNode {
  const focused = useIsFocused();
  return (
    <Scene>
      <Fill style={!focused && outOfSight}>
        <ScreenFocus>{children}</ScreenFocus>
      </Fill>
    </Scene>
  );
}
