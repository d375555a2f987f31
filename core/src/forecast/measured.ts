import { isAtSimilarHeight, isCurrentReport, type Station, STATION_WITHIN_KM } from './observations';
import { assess, type Exposure } from '../exposure/exposure';

export type Measurement = Station & Exposure;

/** Of these stations, those that can speak for a place at this height and instant. */
export function measurementsOf(
  stations: readonly Station[],
  elevationM: number | undefined,
  nowMs: number,
): Measurement[] {
  return stations
    .filter(
      (station) =>
        station.distanceKm <= STATION_WITHIN_KM &&
        isAtSimilarHeight(station.elevationM, elevationM) &&
        isCurrentReport(Date.parse(station.time), nowMs),
    )
    .map((station) => ({ ...station, ...assess(station.tempC, station.windKmh) }));
}
