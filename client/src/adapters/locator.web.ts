import type { Locator } from '../ports';

function position(options: PositionOptions): Promise<GeolocationPosition> {
  return new Promise((resolve, reject) => navigator.geolocation.getCurrentPosition(resolve, reject, options));
}

// expo-location's web build waits for a fix before it reports permission, and accepts a fix of any age.
export const locator: Locator = {
  // A browser prompts only when asked for a position, and starts the timeout once the person has answered.
  requestAccess: () =>
    position({ timeout: 1, maximumAge: Infinity }).then(
      () => 'granted',
      (error: GeolocationPositionError) => (error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
    ),
  async getPosition() {
    const { coords } = await position({ maximumAge: 60_000 });
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
