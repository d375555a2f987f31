import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { round, toCelsius, toKmh } from '@windchill/core/exposure/units';
import { HOUR_MS } from '@windchill/core/forecast/local-time';
import { coarsen, type Coordinates } from '@windchill/core/places/place';

import { json, type Responder } from '../server/loopback';

/** A path in the folder of outside data that `REFERENCE_DATA` names. */
export function referencePath(...segments: string[]): string {
  const folder = process.env.REFERENCE_DATA;
  if (!folder) throw new Error('Set REFERENCE_DATA to the folder that holds the reference data.');
  return join(folder, ...segments);
}

export function listRecordings(provider: string): string[] {
  return readdirSync(referencePath('recordings', provider)).sort();
}

export function readRecording<Body>(provider: string, file: string): Body {
  return JSON.parse(readFileSync(referencePath('recordings', provider, file), 'utf8'));
}

type Value = number | null;

interface OpenMeteoBody {
  latitude: number;
  longitude: number;
  elevation: number;
  timezone: string;
  utc_offset_seconds: number;
  current?: { time: string } & Record<string, Value>;
  hourly_units: Record<string, string>;
  hourly: { time: (string | number)[] } & Record<string, Value[]>;
}

export interface OpenMeteoRecording {
  body: OpenMeteoBody;
  point: Coordinates;
  /** When it is replayed. By default the time of its current reading, else noon of its first day. */
  nowMs: number;
  /** Answers with the variables, days, units and kind of time that the request asks for. */
  respond: Responder;
}

function toMetric(value: Value | undefined, unit: string | undefined): Value {
  if (typeof value !== 'number') return null;
  if (unit === '°F') return round(toCelsius(value, 'F'), 1);
  if (unit === 'inch') return round(value * 25.4, 1);
  return unit === 'mp/h' ? round(toKmh(value, 'mph'), 1) : value;
}

export function openMeteoRecording(file: string, atMs?: number): OpenMeteoRecording {
  const body = readRecording<OpenMeteoBody>('open-meteo', file);
  const { latitude, longitude, elevation, timezone, utc_offset_seconds, current, hourly, hourly_units } =
    body;
  const epochS = (label: string | number) =>
    typeof label === 'number' ? label : Date.parse(`${label}Z`) / 1000 - utc_offset_seconds;
  const timesS = hourly.time.map(epochS);
  const nowMs = atMs ?? (current ? epochS(current.time) * 1000 : Math.min(...timesS) * 1000 + 12 * HOUR_MS);
  const dayOf = (timeS: number) => Math.floor((timeS + utc_offset_seconds) / 86_400);

  function answer(query: URLSearchParams): object {
    const rows = [...timesS.entries()].filter(([, timeS]) => {
      const day = dayOf(timeS) - dayOf(nowMs / 1000);
      return day >= -Number(query.get('past_days')) && day < Number(query.get('forecast_days'));
    });
    function variables(block: string, read: (name: string) => unknown): object {
      const names = query.get(block)?.split(',') ?? [];
      // Older responses spell wind_speed_10m as windspeed_10m.
      return Object.fromEntries(
        names.map((name) => [
          name,
          read(name.replace('wind_', 'wind') in hourly ? name.replace('wind_', 'wind') : name),
        ]),
      );
    }
    return {
      latitude,
      longitude,
      elevation,
      timezone,
      utc_offset_seconds,
      current: current && {
        time: epochS(current.time),
        ...variables('current', (name) => toMetric(current[name], hourly_units[name])),
      },
      hourly: {
        time: rows.map(([row, timeS]) => (query.get('timeformat') === 'unixtime' ? timeS : hourly.time[row])),
        ...variables('hourly', (name) =>
          rows.map(([row]) => toMetric(hourly[name]?.[row], hourly_units[name])),
        ),
      },
    };
  }

  return {
    body,
    point: coarsen({ lat: latitude, lon: longitude }),
    nowMs,
    respond: (response, call) => json(answer(call.url.searchParams))(response, call),
  };
}
