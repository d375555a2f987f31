import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';

import { platformPorts, startPlatform } from './platform';
import { createBackend } from './src/adapters/backend';
import { backendUrl } from './src/adapters/backend-url';
import { device } from './src/adapters/device';
import { files } from './src/adapters/files';
import { locator } from './src/adapters/locator';
import { createPlaceSearch } from './src/adapters/place-search';
import { gazetteerFiles } from './src/adapters/sqlite/gazetteer';
import { Root } from './src/root';
import { createStore } from './src/state/store';

const backend = createBackend(backendUrl);
const store = createStore({
  weather: backend,
  observations: backend,
  layer: backend,
  alerts: backend,
  serverClock: backend,
  places: createPlaceSearch(gazetteerFiles),
  files,
  locator,
  device,
  newId: randomUUID,
  ...platformPorts,
});

startPlatform(store);
registerRootComponent(() => <Root store={store} />);
