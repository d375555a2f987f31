import { readFileSync } from 'node:fs';

/** The rows of a CSV file below its header. A blank or a word is NaN. */
export function readTable(path: string) {
  const [, ...rows] = readFileSync(path, 'utf8').trim().split(/\r?\n/);
  return rows.map((row) => row.split(',').map(parseFloat));
}
