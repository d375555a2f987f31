// Writes the map's outline as files, for the Android app. A browser builds it from the smaller atlas.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { CLIENT } from './expo';
import { buildOutline } from '../client/src/features/map/surface/outline';

const folder = join(CLIENT, 'generated');
mkdirSync(folder, { recursive: true });
for (const [name, data] of Object.entries(buildOutline())) {
  writeFileSync(join(folder, `${name}.geojson`), JSON.stringify(data));
}
