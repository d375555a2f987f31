import { writeFileSync } from 'node:fs';

import { writeDatabase } from './database';
import { chooseMapLabels } from './map-labels';
import { mergeSources } from './merge';
import { tabulate } from './tables';

export function writeOutputs(databaseFile: string, labelsFile: string): void {
  const entries = mergeSources();
  writeDatabase(databaseFile, tabulate(entries));
  writeFileSync(labelsFile, JSON.stringify(chooseMapLabels(entries)));
}
