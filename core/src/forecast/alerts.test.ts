import { expect, test } from 'vitest';

import { alertEvents, reportToShow } from './alert-events';
import { paragraphsOf } from './alert-text';
import { activeAlerts, isAllClear } from './alerts';
import { formatStamp, HOUR_MS } from './local-time';
import { makeAlert, NOW_MS } from '../../../test/forecasts';

const inHours = (hours) => formatStamp({ ms: NOW_MS + hours * HOUR_MS, offsetMin: -300 });

test.each([true, false])('in force comes before future, then severity, then cold (graded: %s)', (graded) => {
  const alerts = [
    { event: 'Special Weather Statement', severity: 'moderate' },
    { event: 'Winter Weather Advisory', severity: 'moderate' },
    { event: 'Blizzard Warning', severity: 'extreme', startsAt: inHours(-1) },
    {
      event: 'Extreme Cold Watch',
      severity: 'severe',
      cold: true,
      startsAt: inHours(48),
      endsAt: inHours(60),
    },
    { event: 'Cold Weather Advisory', severity: 'moderate', cold: true },
  ].map((alert) => makeAlert({ cold: false, ...alert, severity: graded ? alert.severity : undefined }));
  expect(alertEvents(alerts, NOW_MS).map(({ event }) => event)).toEqual([
    'Blizzard Warning',
    'Cold Weather Advisory',
    'Winter Weather Advisory',
    'Special Weather Statement',
    'Extreme Cold Watch',
  ]);
});

test('reissues are one entry, led by the newest, with each differing text once', () => {
  const issues = [
    { id: 'first', issuedAt: inHours(-9), text: 'Minus 40.' },
    { id: 'newest', issuedAt: inHours(-1), text: 'Minus 50.' },
    { id: 'same', issuedAt: inHours(-2), text: 'Minus\n50.' },
    { id: 'second', issuedAt: inHours(-5), text: 'Minus 45.' },
  ].map(makeAlert);
  expect(alertEvents(issues, NOW_MS)).toMatchObject([
    { id: 'newest', earlier: [{ id: 'second' }, { id: 'first' }] },
  ]);
});

test('a newer issue for later, or of a milder colour, hides nothing', () => {
  const issues = [
    { id: 'later', issuedAt: inHours(-1), level: 'red', severity: 'extreme', startsAt: inHours(5) },
    { id: 'yellow', issuedAt: inHours(-2), level: 'yellow', severity: 'moderate' },
    { id: 'red', issuedAt: inHours(-3), level: 'red', severity: 'extreme' },
  ].map(makeAlert);
  expect(alertEvents(issues, NOW_MS).map(({ id }) => id)).toEqual(['red', 'yellow', 'later']);
});

test('alerts of one name and text for two nights are two entries, the sooner first', () => {
  const nights = [
    { id: 'tomorrow', issuedAt: inHours(-1), startsAt: inHours(29), endsAt: inHours(41) },
    { id: 'tonight', issuedAt: inHours(-2), startsAt: inHours(5), endsAt: inHours(17) },
  ].map(makeAlert);
  expect(alertEvents(nights, NOW_MS).map(({ id }) => id)).toEqual(['tonight', 'tomorrow']);
});

test('of two that were issued together, the entry takes the later end', () => {
  const together = [{ endsAt: inHours(3) }, { endsAt: inHours(30) }].map(makeAlert);
  expect(alertEvents(together, NOW_MS)).toMatchObject([{ endsAt: inHours(30) }]);
});

test('only an estimated end is outlasted, and only until the message expires', () => {
  const times = { endsAt: inHours(-1), expiresAt: inHours(1) };
  const alerts = [makeAlert(times), makeAlert({ ...times, id: 'estimated', endIsEstimate: true })];
  expect(activeAlerts(alerts, NOW_MS)).toMatchObject([{ id: 'estimated', endsAt: undefined }]);
  expect(activeAlerts(alerts, NOW_MS + HOUR_MS)).toEqual([]);
});

test.each([
  [{}, true],
  [{ covered: false }, false],
  [{ incomplete: true }, false],
  [{ checkedAt: inHours(-1) }, false],
  [{ alerts: [makeAlert()] }, false],
])('a report with %j is all clear: %s', (change, expected) => {
  expect(isAllClear({ covered: true, checkedAt: inHours(0), alerts: [], ...change }, NOW_MS)).toBe(expected);
});

test('text wrapped at a fixed width flows, and keeps its lists and tables', () => {
  const text = [
    '* WHAT...Dangerously cold wind chills as low as 45 below in',
    'Hennepin County, with gusts of',
    '40 mph.',
    '',
    '* ADDITIONAL DETAILS...',
    '- Shelters are open through the night in every one of the low-',
    '  lying towns.',
    '- Schools are closed.',
    '',
    'Ramsey County',
    'Dakota County',
    '',
    'PLACE           LOWEST WIND CHILL        EXPECTED AT ABOUT',
    'Minneapolis     -45                      6 AM',
  ].join('\r\n');
  expect(paragraphsOf(text)).toEqual([
    '* WHAT...Dangerously cold wind chills as low as 45 below in Hennepin County, with gusts of 40 mph.',
    '* ADDITIONAL DETAILS...\n- Shelters are open through the night in every one of the low-lying towns.\n- Schools are closed.',
    'Ramsey County\nDakota County',
    'PLACE           LOWEST WIND CHILL        EXPECTED AT ABOUT\nMinneapolis     -45                      6 AM',
  ]);
});

test('text that was never wrapped keeps every line', () => {
  const paragraphs = [
    'What:\nA long spell of bitter wind chills, near minus 45 each night.\nLittle relief by day.',
    'Arctic air will stay over the south of the province until the weekend, and may return early next week.',
  ];
  expect(paragraphsOf(paragraphs.join(' \n\n'))).toEqual(paragraphs);
});

test('a report in another language is shown only where it is later and lists other alerts', () => {
  const report = (hours, ...alerts) => ({ covered: true, checkedAt: inHours(hours), alerts });
  const english = report(-1, makeAlert());
  expect(reportToShow(undefined, [english])).toBe(english);
  expect(reportToShow(report(-2), [english])).toBe(english);
  for (const french of [report(0), report(-2, makeAlert({ event: 'avertissement de froid' }))]) {
    expect(reportToShow(french, [english])).toBe(french);
  }
});
