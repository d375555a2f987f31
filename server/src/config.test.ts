import { expect, test } from 'vitest';

import { dailyLimitOf, readConfig } from './config';

test('unset and empty settings take their defaults', () => {
  expect(readConfig({ PORT: '', CONTACT: ' ', UNRELATED: 'x' })).toEqual({
    PORT: 8787,
    HOST: '127.0.0.1',
    MET_NORWAY_URL: 'https://api.met.no',
    NWS_URL: 'https://api.weather.gov',
    ECCC_URL: 'https://api.weather.gc.ca',
    METAR_URL: 'https://aviationweather.gov',
    GFS_URL: 'https://noaa-gfs-bdp-pds.s3.amazonaws.com',
    RATE_LIMIT_PER_MINUTE: 1000,
    TRUST_PROXY: false,
  });
});

test.each([
  ['PORT', '80a'],
  ['PORT', '65536'],
  ['HOST', 'two words'],
  ['OPEN_METEO_URL', 'api.open-meteo.com'],
  ['MET_NORWAY_URL', 'https://api.met.no/weatherapi'],
  ['NWS_URL', 'ftp://api.weather.gov'],
  ['ECCC_URL', 'https://user:secret@api.weather.gc.ca'],
  ['CONTACT', 'nobody'],
  ['CONTACT', 'a@example.org\nb@example.org'],
  ['REDIS_URL', 'http://:secret@cache'],
  ['RATE_LIMIT_PER_MINUTE', '-1'],
  ['RATE_LIMIT_SECRET', 'guessable'],
  ['TRUST_PROXY', 'maybe'],
  ['TRUST_PROXY', '10.0.0.0/33'],
])('%s=%j is refused by name, without repeating the value', (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(new RegExp(`^${name} must be`));
  expect(() => readConfig({ [name]: value })).not.toThrow(value);
});

test('every bad setting is named at once', () => {
  expect(() => readConfig({ PORT: 'x', REDIS_URL: 'y' })).toThrow(/^PORT .*\nREDIS_URL /);
});

test.each([
  [{}, 2000],
  [{ RATE_LIMIT_PER_MINUTE: '0' }, 0],
  [{ RATE_LIMIT_PER_MINUTE: '0', RATE_LIMIT_PER_DAY: '50' }, 50],
  [{ RATE_LIMIT_PER_DAY: '0' }, 0],
])('with %j, the daily limit of an address is %i', (env, limit) => {
  expect(dailyLimitOf(readConfig(env))).toBe(limit);
});
