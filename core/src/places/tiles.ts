/** Where map tiles come from unless `EXPO_PUBLIC_TILES_URL` says otherwise. */
export const DEFAULT_TILES_URL = 'https://tiles.openfreemap.org';
