import { setTimeout as sleep } from 'node:timers/promises';

import { DAY_MS, MINUTE_MS } from '@windchill/core/forecast/local-time';
import { isCurrentReport } from '@windchill/core/forecast/observations';
import type { Logger } from 'pino';

import type { MetarFiles } from './metar-files';
import type { StationNetwork, StationReport } from './network';
import type { Clock } from '../clock';
import { explainFailures, UpstreamFailure } from '../upstream/failure';
import { guard } from '../upstream/guard';

const ATTRIBUTION = { text: 'NOAA Aviation Weather Center', url: 'https://aviationweather.gov/' };
const FETCH_EVERY_MS = 5 * MINUTE_MS;
const LIMITS = { inFlight: 1, queued: 1, deadlineMs: 30_000, retries: 0 };
/** A slower download goes on, while requests are answered from what is held. */
const WAIT_MS = 5000;

/** Each station's latest current report. Those held count too, since a file cut between two rows looks whole. */
function latestReports(
  held: readonly StationReport[],
  fetched: readonly StationReport[],
  nowMs: number,
): StationReport[] {
  const oldestFirst = [...held, ...fetched]
    .filter(({ ms }) => isCurrentReport(ms, nowMs))
    .sort((a, b) => a.ms - b.ms);
  return [...new Map(oldestFirst.map((report) => [report.id, report])).values()];
}

/** The world's airport reports, fetched on demand, at most every five minutes whether that succeeds or not. */
export function createAirports(files: MetarFiles, now: Clock, log: Logger): StationNetwork {
  const reportService = guard({ name: 'metar', limits: LIMITS }, log);
  const nameService = guard({ name: 'metar-names', limits: LIMITS }, log);
  let reports: StationReport[] = [];
  let names = new Map<string, string>();
  let failure: UpstreamFailure | undefined;
  let reportsDueMs = 0;
  let namesDueMs = 0;
  let fetching: Promise<unknown> | undefined;

  function hold(latest: readonly StationReport[]): void {
    reports = latest.map((report) => ({ ...report, name: names.get(report.id) }));
  }

  async function fetchReports(): Promise<void> {
    reportsDueMs = now() + FETCH_EVERY_MS;
    const outcome = await reportService.run(files.fetchReports);
    failure = outcome instanceof UpstreamFailure ? outcome : undefined;
    hold(latestReports(reports, outcome instanceof UpstreamFailure ? [] : outcome, now()));
  }

  async function fetchNames(): Promise<void> {
    const outcome = await nameService.run(files.fetchNames);
    if (outcome instanceof UpstreamFailure) return;
    namesDueMs = now() + DAY_MS;
    names = outcome;
    hold(reports);
  }

  return {
    attribution: ATTRIBUTION,
    upstreams: [reportService, nameService],
    async reportsAround() {
      if (now() >= reportsDueMs) {
        const fetched = Promise.all([fetchReports(), now() >= namesDueMs && fetchNames()]);
        fetching = Promise.race([
          fetched.finally(() => (fetching = undefined)),
          sleep(WAIT_MS, null, { ref: false }),
        ]);
      }
      await fetching;
      if (reports.length === 0)
        throw explainFailures([failure ?? new UpstreamFailure(fetching ? 'timeout' : 'no_data')]);
      return { value: reports, freshUntilMs: fetching ? now() + WAIT_MS : reportsDueMs };
    },
  };
}
