import { stamperFor } from '@windchill/server/zones';
import { expect, test } from 'vitest';

import { createSampleAlerts } from './sample-alerts';

const agency = createSampleAlerts(() => Date.parse('2027-01-14T12:20Z'));

async function alertsAt(lat: number, lon: number, lang: 'en' | 'fr') {
  const answer = await agency.fetchAlerts(
    { point: { lat, lon }, lang, stamp: stamperFor('UTC') },
    new AbortController().signal,
  );
  return answer?.alerts;
}

test.each([
  ['en', /sample/i],
  ['fr', /exemple/i],
] as const)(
  "Winnipeg's cold alert says in %s that it is a sample, in its name, text and credit",
  async (lang, word) => {
    const labelled = expect.stringMatching(word);
    expect(await alertsAt(49.9, -97.14, lang)).toMatchObject([
      { cold: true, event: labelled, text: labelled, attribution: { text: labelled } },
    ]);
  },
);

test('Miami has no sample alert, and Yakutsk no agency', async () => {
  expect(await alertsAt(25.76, -80.19, 'en')).toEqual([]);
  expect(agency.reach({ lat: 62.03, lon: 129.73 })).toBe('outside');
});
