import * as Location from 'expo-location';

import type { Locator } from '../ports';

export const locator: Locator = {
  async requestAccess() {
    if (!(await Location.hasServicesEnabledAsync())) return 'off';
    return (await Location.requestForegroundPermissionsAsync()).granted ? 'granted' : 'denied';
  },
  async getPosition() {
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced });
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
