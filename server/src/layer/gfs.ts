import { GFS_CREDIT } from '@windchill/core/layer/frames';

import { type GridModel, type Quantity, runName, type Step } from './model';
import { UpstreamFailure } from '../upstream/failure';
import { failureOf, get } from '../upstream/request';

/** Both ends are included, as in a `Range` header. */
interface ByteRange {
  first: number;
  last: number;
}

/** NOAA has announced other paths for version 17 of the model. This is the only place that knows them. */
function gfsPath({ runMs, stepHours }: Step): string {
  const [date, hour] = [runName(runMs).slice(0, 8), runName(runMs).slice(8)];
  return `/gfs.${date}/${hour}/atmos/gfs.t${hour}z.pgrb2.0p25.f${String(stepHours).padStart(3, '0')}`;
}

/** A line of an index is `number:offset:d=run:name:level:step:`. A message ends where the next begins. */
export function rangesOf(index: string): Record<Quantity, ByteRange> {
  const lines = index.split('\n').map((line) => line.split(':'));
  function find(name: string, level: string): ByteRange {
    const row = lines.findIndex((fields) => fields[3] === name && fields[4] === level);
    const [first, next] = [Number(lines[row]?.[1]), Number(lines[row + 1]?.[1])];
    // The last message of a file runs to its end.
    const last = lines[row + 1]?.[1] === undefined ? Infinity : next - 1;
    if (!(first >= 0 && last > first)) throw new UpstreamFailure('malformed');
    return { first, last };
  }
  return {
    temp: find('TMP', '2 m above ground'),
    eastward: find('UGRD', '10 m above ground'),
    northward: find('VGRD', '10 m above ground'),
  };
}

/** NOAA's Global Forecast System. A step's file has over 400 MB, of which the three messages are 2.8. */
export function createGfs(origin: string, userAgent: string): GridModel {
  const headers = { 'user-agent': userAgent };

  async function fetchIndex(step: Step, signal: AbortSignal): Promise<string | null> {
    const response = await get(new URL(`${gfsPath(step)}.idx`, origin), headers, signal);
    // S3 answers 403 for a missing file to those who may not list its bucket.
    if (response.status === 404 || response.status === 403) return null;
    if (response.status !== 200) throw failureOf(response);
    return response.text;
  }

  async function fetchRange(step: Step, { first, last }: ByteRange, signal: AbortSignal): Promise<Buffer> {
    const range = `bytes=${first}-${Number.isFinite(last) ? last : ''}`;
    const response = await get(new URL(gfsPath(step), origin), { ...headers, range }, signal);
    if (response.status !== 206) throw failureOf(response);
    return response.bytes;
  }

  return {
    name: 'gfs',
    limits: { inFlight: 3, queued: 24, deadlineMs: 20_000 },
    attribution: GFS_CREDIT,
    hasStep: async (step, signal) => (await fetchIndex(step, signal)) !== null,
    async fetchStep(step, signal) {
      const index = await fetchIndex(step, signal);
      if (index === null) throw new UpstreamFailure('no_data');
      const ranges = rangesOf(index);
      const [temp, eastward, northward] = await Promise.all([
        fetchRange(step, ranges.temp, signal),
        fetchRange(step, ranges.eastward, signal),
        fetchRange(step, ranges.northward, signal),
      ]);
      return { temp, eastward, northward };
    },
  };
}
