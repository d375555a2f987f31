import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import * as Location from 'expo-location';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { shareAsync } from 'expo-sharing';
import { deleteDatabaseAsync, importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';

import { device } from '../../client/src/adapters/device';
import { files } from '../../client/src/adapters/files';
import { locator } from '../../client/src/adapters/locator';
import { gazetteerFiles } from '../../client/src/adapters/sqlite/gazetteer';
import { userDatabase } from '../../client/src/adapters/sqlite/open';
import { createStorage } from '../../client/src/adapters/sqlite/storage';
import { WINNIPEG } from '../forecasts';
import { createDisk, type Disk } from '../stand-ins/sqlite';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 49.9, longitude: -97.1 } }),
}));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(),
  deleteDatabaseAsync: jest.fn(async () => undefined),
  importDatabaseFromAssetAsync: jest.fn(),
}));

const mocked = (call: unknown) => call as jest.Mock;

/** The part of expo-sqlite's asynchronous database that the app uses, over real SQLite. */
const nativeDatabase = ({ sql }: Disk) => ({
  closeAsync: async () => undefined,
  prepareAsync: async (text: string) => ({
    finalizeAsync: async () => undefined,
    async executeForRawResultAsync(params: string[]) {
      const rows = await sql(text, params);
      return { getAllAsync: async () => rows };
    },
  }),
});

test.each([
  [true, true, 'granted'],
  [true, false, 'denied'],
  [false, true, 'off'],
])('location switched on: %s, and allowed: %s, is "%s"', async (enabled, granted, access) => {
  mocked(Location.hasServicesEnabledAsync).mockResolvedValue(enabled);
  mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted });
  await expect(locator.requestAccess()).resolves.toBe(access);
});

test('a fix gives its coordinates', async () => {
  await expect(locator.getPosition()).resolves.toEqual({ lat: 49.9, lon: -97.1 });
});

test('the device gives its first region, its temperature unit and all its languages', () => {
  mocked(getLocales).mockReturnValue([
    { regionCode: 'CA', languageCode: 'iu', temperatureUnit: 'fahrenheit' },
    { regionCode: 'FR', languageCode: 'fr' },
  ]);
  expect(device.locale()).toEqual({ regionCode: 'CA', tempUnit: 'F', languageCodes: ['iu', 'fr'] });
});

test('the device reports starting offline, and then reconnecting', async () => {
  mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: false });
  const listener = jest.fn();
  device.watchOnline(listener);
  await Promise.resolve();
  mocked(addNetworkStateListener).mock.lastCall[0]({ isConnected: true });
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('stored data goes through expo-sqlite’s statements and back', async () => {
  mocked(openDatabaseAsync).mockResolvedValue(nativeDatabase(createDisk()));
  await createStorage(userDatabase).write({ lastViewed: WINNIPEG });
  await expect(createStorage(userDatabase).read()).resolves.toMatchObject({
    lastViewed: { name: 'Winnipeg' },
  });
});

test('starting over closes the database, which the system would otherwise refuse to delete', async () => {
  const closeAsync = jest.fn();
  mocked(openDatabaseAsync).mockResolvedValue({ ...nativeDatabase(createDisk()), closeAsync });
  mocked(deleteDatabaseAsync).mockImplementationOnce(() => expect(closeAsync).toHaveBeenCalled());
  const storage = createStorage(userDatabase);
  await storage.read();
  await storage.erase();
  expect(deleteDatabaseAsync).toHaveBeenLastCalledWith('wind-chill.db');
});

test('an export reaches the share sheet as a file, which can then be discarded', async () => {
  await files.exportJson('backup.json', '"é"');
  const [uri, options] = mocked(shareAsync).mock.lastCall;
  expect([await new File(uri).text(), options.mimeType]).toEqual(['"é"', 'application/json']);
  files.discardCopies();
  expect(new File(uri).exists).toBe(false);
});

test.each([
  [7, { kind: 'text', text: '"é"' }],
  [6, { kind: 'tooLarge' }],
])('with a limit of %d bytes a picked file gives %o, and leaves no copy', async (maxBytes, outcome) => {
  const copy = new File(Paths.cache, 'picked.json');
  copy.write('\ufeff"é"');
  mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri }] });
  await expect(files.pickText(maxBytes)).resolves.toEqual(outcome);
  expect(copy.exists).toBe(false);
});

test('the gazetteer is copied to the cache once, and again for another edition', async () => {
  let file = createDisk();
  mocked(openDatabaseAsync).mockImplementation(async () => nativeDatabase(file));
  mocked(importDatabaseFromAssetAsync).mockImplementation(
    async () => (file = createDisk('create table places (name)')),
  );
  const sql = await gazetteerFiles.openWhole(jest.fn());
  await gazetteerFiles.openWhole(jest.fn());
  expect(mocked(importDatabaseFromAssetAsync).mock.calls).toEqual([
    ['places.db', expect.anything(), Paths.cache.uri],
  ]);
  await sql("update copied set edition = 'older'", []);
  await gazetteerFiles.openWhole(jest.fn());
  expect(importDatabaseFromAssetAsync).toHaveBeenCalledTimes(2);
});
