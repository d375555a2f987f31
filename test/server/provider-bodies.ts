import { DAY_MS, HOUR_MS } from '@windchill/core/forecast/local-time';

/** Thursday, 07:20 in Winnipeg. */
export const NOW_MS = Date.parse('2027-01-14T12:20:00Z');

type Field = 'tempC' | 'windKmh' | 'gustKmh' | 'windDirDeg' | 'code' | 'precipMm' | 'snowCm' | 'precipChance';

/** One row, whose precipitation is of the hour before it. */
type Reading = Partial<Record<Field, number | null>>;

interface OpenMeteoCase {
  nowMs?: number;
  timezone?: string;
  offsetS?: number;
  readingAt?: (ms: number) => Reading;
}

/** Twelve days of 24 rows from yesterday's midnight, all at one offset, as Open-Meteo answers our request. */
export function openMeteoBody(scene: OpenMeteoCase = {}) {
  const { nowMs = NOW_MS, timezone = 'America/Winnipeg', offsetS = -18_000, readingAt } = scene;
  // Open-Meteo finds "today" with the offset cut to whole hours.
  const todayMs = Math.floor((nowMs + Math.trunc(offsetS / 3600) * HOUR_MS) / DAY_MS) * DAY_MS;
  const time = Array.from({ length: 12 * 24 }, (_, row) => (todayMs - DAY_MS) / 1000 - offsetS + row * 3600);
  const read = (timeS: number) => ({
    tempC: -20,
    windKmh: 30,
    gustKmh: 45,
    windDirDeg: 315,
    ...readingAt?.(timeS * 1000),
  });
  // It also reads its values with that offset, and stamps them with the full one.
  const rows = time.map((timeS) => read(timeS + (offsetS % 3600)));
  const currentS = Math.floor(nowMs / 900_000) * 900;
  const current = read(currentS);
  const units = { time: 'unixtime', temperature_2m: '°C', wind_speed_10m: 'km/h' };
  return {
    utc_offset_seconds: offsetS,
    timezone,
    elevation: 232,
    current_units: units,
    current: {
      time: currentS,
      interval: 900,
      temperature_2m: current.tempC,
      wind_speed_10m: current.windKmh,
      wind_gusts_10m: current.gustKmh,
      wind_direction_10m: current.windDirDeg,
    },
    hourly_units: units,
    hourly: {
      time,
      temperature_2m: rows.map(({ tempC }) => tempC),
      wind_speed_10m: rows.map(({ windKmh }) => windKmh),
      wind_gusts_10m: rows.map(({ gustKmh }) => gustKmh),
      wind_direction_10m: rows.map(({ windDirDeg }) => windDirDeg),
      weather_code: rows.map(({ code = null }) => code),
      precipitation: rows.map(({ precipMm = null }) => precipMm),
      snowfall: rows.map(({ snowCm = null }) => snowCm),
      precipitation_probability: rows.map(({ precipChance = null }) => precipChance),
    },
  };
}

/** Hourly for 60 hours from the hour of `nowMs`, then six-hourly to nine days. */
export function metNorwayBody(
  detailsAt?: (hour: number) => object,
  nextHourAt?: (hour: number) => object,
  nowMs = NOW_MS,
) {
  const hours = Array.from({ length: 9 * 24 + 1 }, (_, hour) => hour).filter(
    (hour) => hour <= 60 || hour % 6 === 0,
  );
  const stamp = (hour: number) =>
    new Date(nowMs - (nowMs % HOUR_MS) + hour * HOUR_MS).toISOString().replace('.000', '');
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [-97.14, 49.9, 231] },
    properties: {
      meta: { updated_at: stamp(-0.5), units: { air_temperature: 'celsius', wind_speed: 'm/s' } },
      timeseries: hours.map((hour) => ({
        time: stamp(hour),
        data: {
          instant: {
            details: { air_temperature: -25, wind_speed: 5.3, wind_from_direction: 10, ...detailsAt?.(hour) },
          },
          next_1_hours: hour < 60 ? nextHourAt?.(hour) : undefined,
        },
      })),
    },
  };
}

export function nwsBody(...changes: object[]) {
  const features = changes.map((change, row) => ({
    properties: {
      id: `nws-${row}`,
      status: 'Actual',
      messageType: 'Alert',
      event: 'Extreme Cold Warning',
      senderName: 'NWS Twin Cities MN',
      headline: 'Extreme Cold Warning until Friday noon',
      description: '* WHAT...Wind chills as low as\n45 below.  \n\n* WHERE...<All> of "Hennepin".',
      instruction: 'Cover all exposed skin.',
      sent: '2027-01-14T03:00:00-06:00',
      onset: '2027-01-14T18:00:00-06:00',
      expires: '2027-01-14T15:00:00-06:00',
      ends: '2027-01-15T12:00:00-06:00',
      ...change,
    },
  }));
  return { type: 'FeatureCollection', features };
}

export function ecccBody(...changes: object[]) {
  const features = changes.map((change, row) => ({
    id: `eccc-${row}`,
    properties: {
      alert_name_en: 'cold warning',
      alert_name_fr: 'avertissement de froid',
      alert_text_en: 'Wind chills near minus 45.\n\nCover up.',
      alert_text_fr: 'Refroidissement éolien de près de moins 45.\n\nCouvrez-vous.',
      status_en: 'issued',
      publication_datetime: '2027-01-14T10:05:30.500Z',
      validity_datetime: '2027-01-14T10:00:00.000Z',
      expiration_datetime: '2027-01-15T02:00:00.000Z',
      event_end_datetime: '2027-01-15T18:00:00.000Z',
      ...change,
    },
  }));
  return { type: 'FeatureCollection', features };
}
