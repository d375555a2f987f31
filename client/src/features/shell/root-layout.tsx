import { type ErrorBoundaryProps, Stack } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { NotificationTaps } from './notification-taps';
import { Preferences } from './preferences';
import { Scene } from './scene';
import { BesideRail } from './side-rail';
import { StorageGate } from './storage-gate';
import { commonText } from '../../i18n/catalogues/common';
import { shellText } from '../../i18n/catalogues/shell';
import { useStore } from '../../state/store-context';
import { Button } from '../../ui/button';
import { MessageScreen } from '../../ui/empty-state';
import { useText } from '../../ui/preferences';
import { ScreenFocus } from '../../ui/screen-focus';
import { ToastProvider, Toasts } from '../../ui/toast';

export function RootLayout(): ReactNode {
  return (
    <Preferences>
      <ToastProvider>
        <StorageGate>
          <BesideRail>
            <Stack
              screenOptions={{ headerShown: false }}
              screenLayout={({ route, children }) => (
                <ScreenFocus>
                  {route.name === '(tabs)' ? (
                    children
                  ) : (
                    <Scene>
                      {children}
                      <Toasts />
                    </Scene>
                  )}
                </ScreenFocus>
              )}
            >
              <Stack.Screen name="(tabs)" />
            </Stack>
          </BesideRail>
          <NotificationTaps />
        </StorageGate>
      </ToastProvider>
    </Preferences>
  );
}

function Crash({ retry }: ErrorBoundaryProps): ReactNode {
  const { clearCache } = useStore();
  const text = useText(commonText);
  const { crashed, clearAndRetry } = useText(shellText);
  return (
    <MessageScreen icon={TriangleAlert} {...crashed}>
      <Button label={text.retry} onPress={() => void retry()} />
      <Button kind="raised" label={clearAndRetry} onPress={() => void clearCache().then(retry)} />
      {Platform.OS === 'web' && (
        <Button kind="raised" label={text.goToStart} onPress={() => location.assign('/')} />
      )}
    </MessageScreen>
  );
}

/** Drawn in place of the root layout, so it brings its own theme and language. */
export function CrashScreen(props: ErrorBoundaryProps): ReactNode {
  return (
    <Preferences>
      <Crash {...props} />
    </Preferences>
  );
}
