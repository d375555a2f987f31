import type { SearchRow } from '@windchill/core/places/search-answer';
import { expect, test } from 'vitest';

import { noMatchNotice, rowDetail, rowForEnter } from './wording';
import { createFormat } from '../../i18n/format/format';
import type { Found } from '../../state/use-place-search';

const english = createFormat({ tempUnit: 'F', windUnit: 'mph', clock: '12h' }, 'en');
const fargo: SearchRow = {
  id: 1,
  kind: 'town',
  name: 'Fargo',
  region: 'North Dakota',
  country: 'United States',
  countryCode: 'US',
  lat: 46.88,
  lon: -96.79,
  isGuess: false,
  isExact: false,
};
const guess = { ...fargo, isGuess: true };
const found = (answer: Partial<Found>): Found => ({ text: '', rows: [], isPartial: false, ...answer });

test.each([
  [{}, ''],
  [{ kind: 'summit', elevationM: 1917 }, 'Summit, 6,289\u00a0ft · '],
  [{ postalCode: '58102' }, 'Postal code 58102 · '],
] as const)('a row of %j starts with %j', (row, start) => {
  expect(rowDetail({ ...fargo, ...row }, english)).toBe(`${start}North Dakota, United States`);
});

test.each<[Partial<Found>, string | undefined, string?]>([
  [{ rows: [guess, fargo] }, undefined],
  [{ isPartial: true, postalCode: 'unknown' }, undefined],
  [{}, 'No places found'],
  [{ postalCode: 'rural' }, 'This postal code covers too wide an area'],
  [{ rows: [guess] }, 'Nothing by exactly that name', 'Similar names:'],
  [{ rows: [guess], missedArea: 'North Dakota' }, 'Nothing by that name in North Dakota', 'Similar names:'],
  [{ rows: [guess], missedArea: 'Yukon' }, 'Nothing by that name in Yukon', 'Similar names elsewhere:'],
])('answer %# has its notice', (answer, title, body = expect.any(String)) => {
  expect(noMatchNotice(found(answer), english)).toEqual(title && { title, body });
});

test('Enter opens the first row or none, and among the large towns alone only a whole name', () => {
  const exact = { ...fargo, isExact: true };
  expect(rowForEnter(found({ rows: [fargo] }))).toBe(fargo);
  expect(rowForEnter(found({ rows: [guess, fargo] }))).toBeUndefined();
  expect(rowForEnter(found({ rows: [fargo], isPartial: true }))).toBeUndefined();
  expect(rowForEnter(found({ rows: [exact], isPartial: true }))).toBe(exact);
});
