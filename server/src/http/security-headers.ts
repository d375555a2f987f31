import { DEFAULT_TILES_URL } from '@windchill/core/places/tiles';

/** On every response. A constant, because helmet costs a third of the cache hit rate. */
export const COMMON_HEADERS = {
  // Everything here is public, and there are no cookies.
  'access-control-allow-origin': '*',
  // The app checks the device's clock against the first two.
  'access-control-expose-headers': 'Date, Age, Retry-After',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

/** On every file of the web app, since a worker takes its policy from its own script's response. */
export function webAppHeaders(tilesUrl = DEFAULT_TILES_URL): Record<string, string> {
  const tiles = tilesUrl ? ` ${new URL(tilesUrl).origin}` : '';
  return {
    'content-security-policy': [
      "default-src 'self'",
      // SQLite is WebAssembly.
      "script-src 'self' 'wasm-unsafe-eval'",
      // react-native-web injects its styles.
      "style-src 'self' 'unsafe-inline'",
      `img-src 'self' data: blob:${tiles}`,
      // The outline reaches the map's worker as a blob.
      `connect-src 'self' blob:${tiles}`,
      "worker-src 'self'",
      "object-src 'none'",
      "base-uri 'none'",
      "form-action 'none'",
      "frame-ancestors 'none'",
    ].join('; '),
    'cross-origin-opener-policy': 'same-origin',
    'permissions-policy': 'geolocation=(self), camera=(), microphone=()',
    'strict-transport-security': 'max-age=31536000',
    'x-frame-options': 'DENY',
  };
}
