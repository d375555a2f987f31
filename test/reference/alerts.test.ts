import { alertEvents } from '@windchill/core/forecast/alert-events';
import { paragraphsOf } from '@windchill/core/forecast/alert-text';
import { expect, test } from 'vitest';

import { listRecordings, readRecording } from './recordings';
import { MINNEAPOLIS, startServer } from '../server/live-server';
import { json } from '../server/loopback';

interface Body {
  features: { id: string; properties: Record<string, string | null> }[];
}

const OUT_OF_BOUNDS = 'error-400-outside-us.json';
const SEATTLE = 'lat=47.61&lon=-122.33';
const SISKIYOU = 'lat=41.73&lon=-122.63';
const ANNAPOLIS = 'lat=44.74&lon=-65.52';
const TORONTO = 'lat=43.65&lon=-79.38';

/** The file, the place, an instant, and the rows that are in force then. */
const NWS = [
  ['minneapolis-2026-08-none.json', MINNEAPOLIS, '2026-08-05T22:00Z', []],
  ['seattle-2026-08-four-alerts.json', SEATTLE, '2026-08-05T22:00Z', [0, 1, 2, 3]],
  ['seattle-2026-08-four-alerts.json', SEATTLE, '2026-08-06T00:00Z', [0]],
  ['siskiyou-2026-08-heat-expires-before-ends.json', SISKIYOU, '2026-08-07T05:59Z', [0]],
  ['siskiyou-2026-08-heat-expires-before-ends.json', SISKIYOU, '2026-08-07T06:00Z', []],
] as const;

const ECCC = [
  ['annapolis-2026-08-heat-point.json', ANNAPOLIS, '2026-08-08T21:59Z', [0]],
  ['annapolis-2026-08-heat-point.json', ANNAPOLIS, '2026-08-08T22:00Z', []],
  ['ontario-2026-03-freezing-rain.json', TORONTO, '2026-03-06T02:00Z', [0, 1, 2, 3, 4, 5, 6]],
  ['ontario-2026-03-freezing-rain.json', TORONTO, '2026-03-06T08:05Z', [6]],
  ['toronto-2026-08-none.json', TORONTO, '2026-08-05T22:00Z', []],
] as const;

async function replay(agency: 'nws' | 'eccc', file: string, query: string, at: string, status = 200) {
  const body = readRecording<Body>(`${agency}-alerts`, file);
  const server = await startServer({}, { nowMs: Date.parse(at) });
  server[agency].respond = json(body, status);
  return { features: body.features, report: await server.alerts(query) };
}

test('every alert recording is replayed', () => {
  expect([OUT_OF_BOUNDS, ...new Set(NWS.map(([file]) => file))]).toEqual(listRecordings('nws-alerts'));
  expect([...new Set(ECCC.map(([file]) => file))]).toEqual(listRecordings('eccc-alerts'));
});

test.each(NWS)('%s for %s at %s gives the alerts %j unaltered', async (file, query, at, rows) => {
  const { features, report } = await replay('nws', file, query, at);
  expect(report.covered).toBe(true);
  expect(report.alerts).toEqual(
    rows
      .flatMap((row) => features[row] ?? [])
      .map(({ properties: message }) => ({
        id: message.id,
        event: message.event,
        severity: message.severity === 'Unknown' ? undefined : message.severity?.toLowerCase(),
        issuer: message.senderName,
        cold: false,
        headline: message.headline,
        text: message.description,
        instruction: message.instruction ?? undefined,
        issuedAt: message.sent,
        startsAt: message.onset,
        endsAt: message.ends ?? undefined,
        expiresAt: message.expires,
        attribution: expect.anything(),
      })),
  );
});

test('the recorded "out of bounds" means not covered', async () => {
  const { report } = await replay('nws', OUT_OF_BOUNDS, MINNEAPOLIS, '2026-08-05T22:00Z', 400);
  expect(report).toMatchObject({ covered: false, alerts: [] });
});

test.each(ECCC)(
  '%s for %s at %s gives the alerts %j unaltered, in both languages',
  async (file, query, at, rows) => {
    for (const lang of ['en', 'fr']) {
      const { features, report } = await replay('eccc', file, `${query}&lang=${lang}`, at);
      expect(report.covered).toBe(true);
      expect(
        report.alerts.map(({ id, event, text, endsAt }) => [
          id,
          event,
          text,
          endsAt && new Date(endsAt).toISOString(),
        ]),
      ).toEqual(
        rows
          .flatMap((row) => features[row] ?? [])
          .map(({ id, properties }) => [
            id,
            properties[`alert_name_${lang}`],
            properties[`alert_text_${lang}`],
            properties.event_end_datetime,
          ]),
      );
    }
  },
);

test("Ontario's continued warning is one entry, still in force after its estimated end", async () => {
  const at = '2026-03-06T06:30Z';
  const { report } = await replay('eccc', 'ontario-2026-03-freezing-rain.json', TORONTO, at);
  expect(alertEvents(report.alerts, Date.parse(at)).map(({ event }) => event)).toEqual([
    'freezing rain warning',
    'special weather statement',
  ]);
  expect(paragraphsOf(report.alerts[0].text)[1].split('\n')).toHaveLength(3);
});

test("Seattle's four messages are two entries, whose paragraphs flow", async () => {
  const at = '2026-08-05T22:00Z';
  const { features, report } = await replay('nws', 'seattle-2026-08-four-alerts.json', SEATTLE, at);
  const [heat, ...smoke] = features.map(({ properties }) => properties.description);
  const events = alertEvents(report.alerts, Date.parse(at));
  expect(events.map((event) => [event, ...event.earlier].map(({ text }) => text))).toEqual([[heat], smoke]);
  const linesPerParagraph = (text) => paragraphsOf(text).map((paragraph) => paragraph.split('\n').length);
  expect(linesPerParagraph(heat)).toEqual([1, 1, 1, 1, 1]);
  // The second paragraph lists two agencies.
  expect(linesPerParagraph(smoke[0])).toEqual([1, 2, 1]);
});
