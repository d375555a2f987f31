import { AlertReportSchema } from '@windchill/core/forecast/alerts';
import { createEccc } from '@windchill/server/alerts/eccc';
import { createNws } from '@windchill/server/alerts/nws';
import { stamperFor } from '@windchill/server/zones';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';

import { askOnce, config, userAgent } from './ask-once';

describe.each([
  [
    'The US National Weather Service, for Minneapolis,',
    createNws({ origin: config.NWS_URL, userAgent, now: Date.now }),
    { lat: 44.98, lon: -93.27 },
  ],
  ['ECCC, for Winnipeg,', createEccc(config.ECCC_URL, userAgent), { lat: 49.9, lon: -97.14 }],
])('%s', (_, agency, point) => {
  const answer = askOnce((signal) =>
    agency.fetchAlerts({ point, lang: 'en', nowMs: Date.now(), stamp: stamperFor('UTC') }, signal),
  );

  test('covers the place, and lists nothing that cannot be read', () => {
    expect(answer()).toMatchObject({ incomplete: false });
  });

  test('gives alerts with words, in a form that the app accepts', ({ skip }) => {
    skip(answer().alerts.length === 0, 'No alert is in force there');
    const alerts = v.parse(AlertReportSchema.entries.alerts, answer().alerts);
    expect(alerts.filter(({ text }) => text === '')).toEqual([]);
  });
});
