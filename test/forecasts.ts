import type { Alert } from '@windchill/core/forecast/alerts';
import { formatStamp, HOUR_MS, MINUTE_MS } from '@windchill/core/forecast/local-time';
import type { Forecast, HourPoint } from '@windchill/core/forecast/schema';

/** Thursday 7 January, 18:04 in Winnipeg. */
export const NOW_MS = Date.parse('2027-01-07T18:04:00-05:00');

const inCanada = { country: 'Canada', countryCode: 'CA', kind: 'town' as const };
export const WINNIPEG = {
  id: 1,
  name: 'Winnipeg',
  region: 'Manitoba',
  lat: 49.8844,
  lon: -97.147,
  ...inCanada,
};
export const YELLOWKNIFE = {
  id: 2,
  name: 'Yellowknife',
  region: 'Northwest Territories',
  lat: 62.4541,
  lon: -114.3725,
  ...inCanada,
};
export const IQALUIT = { id: 3, name: 'Iqaluit', region: 'Nunavut', lat: 63.747, lon: -68.5173, ...inCanada };

type Reading = Partial<Omit<HourPoint, 'time'>>;

export interface Scene {
  asOfMs?: number;
  /** The place's offset in minutes at an instant. */
  offsetAt?: (ms: number) => number;
  /** What differs from −20 °C at 30 km/h, a wind chill of −33, under an unknown sky. Null leaves the hour out. */
  readingAt?: (time: string, index: number) => Reading | null | undefined | false;
  current?: Reading;
  elevationM?: number;
}

/** Ten local days of hours from the hour of `asOfMs`, as the backend sends them. */
export function makeForecast({
  asOfMs = NOW_MS,
  offsetAt = () => -300,
  readingAt,
  current,
  elevationM,
}: Scene = {}): Forecast {
  const stamp = (ms: number) => formatStamp({ ms, offsetMin: offsetAt(ms) });
  const usual = { tempC: -20, windKmh: 30, gustKmh: 46, windDirDeg: 315 };
  const startMs = asOfMs - ((asOfMs + offsetAt(asOfMs) * MINUTE_MS) % HOUR_MS);
  const times = Array.from({ length: 241 }, (_, index) => stamp(startMs + index * HOUR_MS));
  const dates = [...new Set(times.map((time) => time.slice(0, 10)))].slice(0, 10);
  const hourly = times.flatMap((time, index) => {
    const reading = readingAt?.(time, index);
    return reading !== null && dates.includes(time.slice(0, 10)) ? { time, ...usual, ...reading } : [];
  });
  const daily = dates.flatMap((date) => {
    const hours = hourly.filter(({ time }) => time.startsWith(date));
    const temps = hours.map(({ tempC }) => tempC);
    const windMaxKmh = Math.max(...hours.map(({ windKmh }) => windKmh));
    return hours.length > 0
      ? { date, tempMinC: Math.min(...temps), tempMaxC: Math.max(...temps), windMaxKmh }
      : [];
  });
  const { tempC, windKmh, gustKmh, windDirDeg } = hourly[0] ?? usual;
  return {
    timezone: 'America/Winnipeg',
    asOf: stamp(asOfMs),
    ...(elevationM !== undefined && { elevationM }),
    current: { tempC, windKmh, gustKmh, windDirDeg, time: stamp(startMs), ...current },
    hourly,
    daily,
    attribution: { text: 'Weather data by Open-Meteo.com', url: 'https://open-meteo.com/' },
  };
}

export function makeAlert(change: Partial<Alert> = {}): Alert {
  return {
    id: 'cold',
    event: 'Extreme Cold Warning',
    issuer: 'Environment and Climate Change Canada',
    cold: true,
    text: 'Wind chills near minus 45.\n\nCover <all> skin.',
    issuedAt: '2027-01-07T15:30:00-05:00',
    endsAt: '2027-01-08T12:00:00-05:00',
    expiresAt: '2027-01-07T23:00:00-05:00',
    attribution: {
      text: 'Data Source: Environment and Climate Change Canada',
      url: 'https://weather.gc.ca/',
    },
    ...change,
  };
}
