import * as Location from 'expo-location';

import type { Locator } from '../ports';

/** expo-location's codes on Android. Without Play services it gives either of the last two. */
const CAUSES: Record<string, 'denied' | 'noService'> = {
  ERR_LOCATION_UNAUTHORIZED: 'denied',
  ERR_LOCATION_REQUEST_REJECTED: 'noService',
  ERR_LOCATION_SETTINGS_UNSATISFIED: 'noService',
};

export const locator: Locator = {
  async requestAccess() {
    if (!(await Location.hasServicesEnabledAsync())) return 'off';
    return (await Location.requestForegroundPermissionsAsync()).granted ? 'granted' : 'denied';
  },
  getPosition: () =>
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }).then(
      ({ coords }) => ({ lat: coords.latitude, lon: coords.longitude }),
      (error: { code: string }) => CAUSES[error.code] ?? Promise.reject(error),
    ),
};
