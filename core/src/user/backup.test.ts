import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { readBackup, writeBackup } from './backup';
import { mergeBackup } from './backup-merge';
import { defaultSettings } from './settings';
import { emptyUserData, type UserData } from './user-data';
import { FULL_USER_DATA as full } from '../../../test/user-data';

const empty = emptyUserData(defaultSettings({ regionCode: 'CA', languageCodes: [] }));
const file = writeBackup(full);
const [home, summit] = full.saved;
const [bus] = full.routines;

function merged(data: UserData, text = file) {
  const reading = readBackup(text);
  if (reading.kind !== 'backup') throw new Error(JSON.stringify(reading));
  let count = 0;
  const merge = mergeBackup(data, reading.backup, () => `new-${(count += 1)}`);
  return { ...merge, data: { ...data, ...merge.additions } };
}

test('an export imported into an empty app equals the original', () => {
  const { data, preferences } = merged(empty);
  expect({ ...data, ...preferences }).toEqual({
    ...full,
    lastViewed: expect.objectContaining({ name: home.name }),
    recent: [],
  });
  expect(writeBackup({ ...data, ...preferences })).toBe(file);
});

test('an export leaves out the viewed and recent places', () => {
  expect(file).not.toContain(String(full.lastViewed?.lat));
});

describe('reading', () => {
  test.each([
    ['a byte order mark', `\ufeff${file}`],
    ['Windows line ends', file.replaceAll('\n', '\r\n')],
    ['old Mac line ends', file.replaceAll('\n', '\r')],
    ['no white space', JSON.stringify(JSON.parse(file))],
  ])('a file with %s gives the same result', (_, text) => {
    expect(merged(empty, text)).toEqual(merged(empty));
  });

  test.each([
    ['empty', ' \n'],
    ['foreign', '{"places": []}'],
    ['foreign', 'null'],
    ['foreign', '<gpx></gpx>'],
    ['newer', '{"app": "wind-chill-weather", "version": 2}'],
    ['broken', file.slice(0, 300)],
    ['notUtf8', Buffer.from(file, 'latin1').toString()],
    ['notUtf8', Buffer.from(file, 'utf16le').toString()],
  ])('a refusal names its cause: %s', (kind, text) => {
    expect(readBackup(text)).toEqual({ kind });
  });

  test.each([
    ['version', '"version": 1', '"version": "one"'],
    ['places.0.lat', `${home.lat}`, '91'],
    ['places.0.name', JSON.stringify(home.name), '"\\u200b"'],
    ['places.1.elevationM', '1917', '9001'],
    ['routines.0.startMin', '"startMin": 450', '"startMin": -1'],
    ['routines.0.limit', '-45', '-450'],
    ['routines.0.name', '"Bus"', `"${'x'.repeat(61)}"`],
    ['settings.tempUnit', '"F"', '"K"'],
    ['routines', '"routines"', '"other"'],
  ])('a damaged %s is named', (field, from, to) => {
    expect(readBackup(file.replace(from, to))).toEqual({ kind: 'badField', field });
  });

  test('a name is cleaned like a typed one, and any character survives the trip', () => {
    const text = writeBackup({ ...empty, saved: [{ ...home, name: '\u202eCaf\ufffd' }] });
    expect(merged(empty, text).data.saved[0].name).toBe('Caf\ufffd');
  });
});

describe('merging', () => {
  test('a place that is already saved keeps its name, and routines and the widget follow it', () => {
    const mine = { ...summit, id: 'mine', name: 'The top', lat: summit.lat + 0.004 };
    const { data, preferences, places } = merged({ ...empty, saved: [mine] });
    expect(data.saved).toEqual([mine, home]);
    expect(places.present).toEqual([summit]);
    expect(data.routines[0]).toEqual({ ...bus, placeId: 'mine' });
    expect(preferences?.settings.widgetSource).toEqual({ type: 'saved', placeId: 'mine' });
  });

  test('another place with the same id is not mistaken for it', () => {
    const { data } = merged({ ...empty, saved: [{ ...summit, lat: 0 }] });
    expect(data.saved.find(({ id }) => id === data.routines[0].placeId)).toEqual({ ...summit, id: 'new-1' });
  });

  test('the device’s limit stays, and so does a routine that was edited since', () => {
    const mine = {
      ...full,
      limit: { measure: 'air' as const, valueC: -10 },
      routines: [{ ...bus, endMin: 500 }],
    };
    const { data, limit, preferences } = merged(mine);
    expect([data.limit, limit, preferences]).toEqual([mine.limit, null, null]);
    expect(data.routines).toEqual([mine.routines[0], full.routines[1]]);
  });

  test('it never deletes, keeps to the limits, accounts for everything, and adds nothing a second time', () => {
    const someData = fc
      .tuple(
        fc.uniqueArray(fc.nat(80), { maxLength: 50, size: 'max' }),
        fc.uniqueArray(fc.nat(30), { maxLength: 12 }),
        fc.uuid(),
      )
      .map(([lats, starts, device]) => ({
        ...empty,
        saved: lats.map((lat) => ({ ...home, id: `${device} ${lat}`, lat })),
        routines: starts.map((startMin) => ({
          ...bus,
          id: `${device} ${startMin}`,
          startMin,
          placeId: `${device} ${lats[0]}`,
        })),
      }));
    fc.assert(
      fc.property(someData, someData, (mine, theirs) => {
        const { data, places, routines } = merged(mine, writeBackup(theirs));
        expect(data.saved.slice(0, mine.saved.length)).toEqual(mine.saved);
        expect(data.routines.slice(0, mine.routines.length)).toEqual(mine.routines);
        expect(data.saved).toHaveLength(
          Math.min(50, new Set([...mine.saved, ...theirs.saved].map(({ lat }) => lat)).size),
        );
        expect(data.routines.length).toBeLessThanOrEqual(12);
        expect([places, routines].map((sorted) => Object.values(sorted).flat().length)).toEqual([
          theirs.saved.length,
          theirs.routines.length,
        ]);
        expect(merged(data, writeBackup(theirs)).data).toEqual(data);
      }),
    );
  });
});
