import { alertEvents } from '@windchill/core/forecast/alert-events';
import { expect, test } from 'vitest';

import { describeAlerts } from './alerts';
import { makeAlert, makeForecast, NOW_MS } from '../../../../test/forecasts';
import { createFormat } from '../../i18n/format/format';

const format = createFormat({ tempUnit: 'C', windUnit: 'kmh', clock: '24h' }, 'en');
const forecast = makeForecast();
const watch = makeAlert({ event: 'cold watch', level: 'yellow', startsAt: '2027-01-08T06:00:00-05:00' });

function words(check, ...alerts) {
  const report = { covered: true, checkedAt: forecast.asOf, alerts };
  return describeAlerts(
    { check, report, events: alertEvents(alerts, NOW_MS), nowMs: NOW_MS },
    format,
    forecast,
  );
}

test('one line names the first alert, its end, and how many more there are', () => {
  expect(words('done', watch, makeAlert()).summary).toEqual({
    name: 'Extreme Cold Warning',
    when: 'until Fri 12:00',
    more: '+1',
    spoken: 'Extreme Cold Warning, until Fri 12:00, 1 more alert',
  });
});

test("a future alert gives its start, and a message's expiry is not passed off as the end", () => {
  expect(words('done', watch).summary).toMatchObject({ name: 'Cold watch · Yellow', when: 'from Fri 06:00' });
  const endless = makeAlert({ endsAt: undefined });
  const { summary, span } = words('done', endless);
  expect([summary.when, span(endless)]).toEqual([undefined, 'Expires 23:00']);
});

test.each([
  ['done', [], undefined, 'No official alerts when checked at 18:04.'],
  ['done', [makeAlert({ endsAt: forecast.asOf })], undefined, undefined],
  ['failed', [], 'Official alerts could not be checked', undefined],
  ['failed', [watch], 'Not checked since 18:04', undefined],
  ['incomplete', [watch], 'Other alerts could not be checked', undefined],
  ['incomplete', [], 'Official alerts could not be checked', undefined],
])('a check that is %s says no more than it knows (%#)', (check, alerts, caveat, note) => {
  expect(words(check, ...alerts)).toMatchObject({ caveat, note });
});
