import { readFileSync } from 'node:fs';

/** The lines under each "# kind", split at their bars. */
export function readCases(file: string) {
  return readFileSync(new URL(file, import.meta.url), 'utf8')
    .split(/^# /m)
    .slice(1)
    .map((section) => {
      const [kind = '', ...lines] = section.trim().split(/\r?\n/);
      return { kind, cases: lines.map((line) => line.split(' | ')) };
    });
}
