import { type Frame, FRAME_HOURS, type Layer } from './schema';
import { HOUR_MS } from '../forecast/local-time';

export const GFS_CREDIT = {
  text: 'NOAA GFS',
  url: 'https://www.ncei.noaa.gov/products/weather-climate-models/global-forecast',
};
export const GRID_KM = 25;
/** A run is complete about five hours after its start, and lasts six more. By this age one has been missed. */
export const LAYER_STALE_AFTER_MS = 18 * HOUR_MS;

/** The nearest frame. None for an instant that the layer does not reach. */
export function frameAt({ frames }: Layer, ms: number): Frame | undefined {
  return frames.find(({ time }) => Math.abs(Date.parse(time) - ms) <= (FRAME_HOURS / 2) * HOUR_MS);
}
