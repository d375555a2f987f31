import { paragraphsOf } from '@windchill/core/forecast/alert-text';
import { expect, test } from 'vitest';

import { listRecordings, readRecording } from './recordings';
import { MINNEAPOLIS, startServer } from '../server/live-server';
import { json } from '../server/loopback';

const FILE = 'all-2026-11-27-replaced-and-cancelled.geojson';
/** A test, four cancelled warnings and two replaced watches. */
const WITHDRAWN_ROWS = [0, 139, 140, 141, 142, 383, 384];

const feed = readRecording('nws-feed', FILE);
const messages = feed.features.map(({ properties }) => properties);

test('the whole national feed is replayed', () => {
  expect([listRecordings('nws-feed'), messages.length]).toEqual([[FILE], 575]);
});

test.each([
  ['before any has ended', '2026-11-20T00:00Z'],
  ['as it was recorded', '2026-11-27T05:20Z'],
  ['half a day later', '2026-11-27T17:20Z'],
])('%s, each message that stands is relayed unaltered and in order', async (_, at) => {
  const nowMs = Date.parse(at);
  const server = await startServer({}, { nowMs });
  server.nws.respond = json(feed);
  const { alerts, incomplete } = await server.alerts(MINNEAPOLIS);

  const standing = messages.filter(
    ({ ends, expires }, row) => !WITHDRAWN_ROWS.includes(row) && Date.parse(ends ?? expires) > nowMs,
  );
  expect([alerts.length, incomplete]).toEqual([standing.length, undefined]);
  const relayed = new Map(alerts.map((alert) => [alert.id, alert]));
  for (const { id, event, description, severity } of standing) {
    expect(relayed.get(id)).toMatchObject({ event, text: description, severity: severity.toLowerCase() });
  }

  const ranks = alerts.map(
    ({ startsAt, severity }) =>
      `${Number(Date.parse(startsAt) > nowMs)} ${['severe', 'moderate', 'minor'].indexOf(severity)}`,
  );
  expect(ranks).toEqual(ranks.toSorted());
});

test('every text keeps its words and its list items, and no line ends in the middle of a sentence', () => {
  const listItems = (text) => text.match(/^ *(?:[*-] |\.[A-Z])/gm)?.length;
  for (const text of messages.flatMap(({ description, instruction }) => [description, instruction ?? ''])) {
    const flowed = paragraphsOf(text).join('\n\n');
    expect(flowed.split(/\s+/)).toEqual(
      text
        .trim()
        .replace(/(\w-)\n/g, '$1')
        .split(/\s+/),
    );
    expect(listItems(flowed)).toBe(listItems(text));
    expect(flowed).not.toMatch(/[a-z,]\n\w|.\n[a-z]/);
  }
});
