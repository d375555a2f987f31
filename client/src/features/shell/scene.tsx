import { useIsFocused } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { createFormat } from '../../i18n/format/format';
import { useUserData } from '../../state/user/use-user-data';
import { LowPriority } from '../../ui/low-priority';
import { useLanguage } from '../../ui/preferences';

/** Gives one screen the chosen units. Given at the root, a change would run every hidden screen's code before the next frame. */
export function Scene({ children }: { children: ReactNode }): ReactNode {
  const { tempUnit, windUnit, clock } = useUserData(({ settings }) => settings);
  const language = useLanguage();
  const format = useMemo(
    () => createFormat({ tempUnit, windUnit, clock }, language),
    [tempUnit, windUnit, clock, language],
  );
  return (
    <LowPriority when={!useIsFocused()} format={format}>
      {children}
    </LowPriority>
  );
}
