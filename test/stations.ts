import type { Observations, Station } from '@windchill/core/forecast/observations';

/** A wind chill of −35, four minutes before `NOW_MS`. */
export function makeStation(change: Partial<Station> = {}): Station {
  return {
    id: 'CYWG',
    name: 'Winnipeg Intl Arpt',
    distanceKm: 7.2,
    elevationM: 238,
    time: '2027-01-07T18:00:00-05:00',
    tempC: -22,
    windKmh: 27.8,
    windDirDeg: 320,
    ...change,
  };
}

export function makeObservations(...stations: Station[]): Observations {
  return {
    stations,
    attribution: { text: 'NOAA Aviation Weather Center', url: 'https://aviationweather.gov/' },
  };
}

/** The nearest is at −42, in a worse category than the default forecast. */
export const THREE_STATIONS = makeObservations(
  makeStation({ tempC: -27.5 }),
  makeStation({ id: 'CXWN', name: 'Winnipeg/The Forks', distanceKm: 9, windKmh: 3.7 }),
  makeStation({ id: 'CYAV', name: 'St Andrews Arpt', distanceKm: 21, time: '2027-01-07T17:00:00-05:00' }),
);
