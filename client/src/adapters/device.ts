import { getLocales } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { Device } from '../ports';

const TEMP_UNIT = { celsius: 'C', fahrenheit: 'F' } as const;

export const device: Device = {
  locale() {
    const locales = getLocales();
    return {
      regionCode: locales[0].regionCode,
      tempUnit: locales[0].temperatureUnit ? TEMP_UNIT[locales[0].temperatureUnit] : undefined,
      languageCodes: locales.flatMap(({ languageCode }) => languageCode ?? []),
    };
  },
  watchOnline(listener) {
    const report = ({ isConnected }: NetworkState): void => listener(isConnected !== false);
    void getNetworkStateAsync().then(report);
    const subscription = addNetworkStateListener(report);
    return () => subscription.remove();
  },
  watchForeground(listener) {
    // A background task starts with no change of state to report.
    listener(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
};
