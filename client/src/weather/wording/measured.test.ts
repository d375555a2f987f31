import { measurementsOf } from '@windchill/core/forecast/measured';
import { viewOf } from '@windchill/core/forecast/view';
import { expect, test } from 'vitest';

import { stationNote, stationRow } from './measured';
import { makeForecast, NOW_MS } from '../../../../test/forecasts';
import { makeStation } from '../../../../test/stations';
import { createFormat } from '../../i18n/format/format';

const METRIC = { tempUnit: 'C', windUnit: 'kmh', clock: '24h' };
const format = createFormat(METRIC, 'en');
const view = viewOf(makeForecast(), NOW_MS);
const measured = (change) => measurementsOf([makeStation(change)], undefined, NOW_MS)[0];
const limit = (valueC, measure = 'windChill') => ({ measure, valueC, unit: 'C' });

test.each([
  [{}, null, undefined],
  [{ tempC: -5 }, null, undefined],
  [{}, limit(-27), undefined],
  [{}, limit(-35), '−35° at 18:00: past your limit.'],
  [{}, limit(-22, 'air'), 'air of −22° at 18:00: past your limit.'],
  [{ tempC: -27.5 }, null, '−42° at 18:00: very high risk.'],
  [{ tempC: -27.5 }, limit(-40), '−42° at 18:00: very high risk, past your limit.'],
  [{ tempC: -41, windKmh: 0 }, null, 'air of −41° at 18:00: very high risk.'],
])(
  'beside a headline of −33, a station with %j and the limit %j gives the note %s',
  (change, shown, ending) => {
    expect(stationNote(measured(change), view, shown, format)).toBe(
      ending && `Winnipeg airport measured ${ending}`,
    );
  },
);

test('the note follows the language, and the distance the units', () => {
  expect(stationNote(measured({ tempC: -27.5 }), view, null, createFormat(METRIC, 'fr'))).toMatch(
    /^Winnipeg \(aéroport\) a mesuré −42° à 18.*: risque très élevé\.$/,
  );
  const american = createFormat({ ...METRIC, tempUnit: 'F' }, 'en');
  expect(stationRow(measured({}), view, {}, american).detail).toBe('18:00 · 4\u00a0mi away · air −8°');
});

test.each([
  ["Chicago/O'Hare Intl", "Chicago/O'Hare airport"],
  ['Winnipeg/The Forks', 'Winnipeg/The Forks'],
  ['CYWG', 'CYWG'],
])('%s is called %s', (name, expected) => {
  expect(stationRow(measured({ name }), view, {}, format).title).toBe(expected);
});

test("a row carries its reading's notes, and when opened its risk and wind", () => {
  const gusty = measured({ windKmh: 3.7, gustKmh: 37 });
  expect(stationRow(gusty, view, {}, format).detail).toMatch(/\nIt will feel colder in the gusts/);
  expect(stationRow(measured({}), view, { open: true }, format).detail).toMatch(
    /High risk\nAir −22° · NW.28.km\/h$/,
  );
});
