import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { writeDatabase } from './database';
import { largeTownTables } from './large-towns';
import { chooseMapLabels } from './map-labels';
import { mergeSources } from './merge';
import { allTables } from './tables';

export function writeOutputs(folder: string): void {
  const merged = mergeSources();
  const towns = merged.entries.filter(({ kind }) => kind === 'town');
  writeDatabase(join(folder, 'places.db'), allTables(merged));
  writeDatabase(join(folder, 'large-towns.db'), largeTownTables(towns));
  writeFileSync(join(folder, 'towns.json'), JSON.stringify(chooseMapLabels(towns)));
}
