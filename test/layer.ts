import { formatStamp, HOUR_MS } from '@windchill/core/forecast/local-time';
import type { Layer } from '@windchill/core/layer/schema';

/** What the backend lists at this instant. A frame's tiles are under its time in UTC, such as `/layer/01-15T00`. */
export function makeLayer(nowMs: number): Layer {
  const runMs = Math.floor(nowMs / (6 * HOUR_MS)) * 6 * HOUR_MS;
  const stamp = (hours: number) => formatStamp({ ms: runMs + hours * HOUR_MS, offsetMin: 0 });
  return {
    asOf: stamp(0),
    attribution: { text: 'NOAA GFS', url: 'https://example.org/' },
    frames: Array.from({ length: 83 }, (_, index) => stamp(3 * index)).map((time) => ({
      time,
      tiles: `/layer/${time.slice(5, 13)}/{z}/{x}/{y}.png`,
    })),
  };
}
