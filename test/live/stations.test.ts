import { isCurrentReport } from '@windchill/core/forecast/observations';
import { createMetarFiles } from '@windchill/server/observations/metar-files';
import { describe, expect, test } from 'vitest';

import { askOnce, config, userAgent } from './ask-once';

describe("NOAA's station files", () => {
  const files = createMetarFiles(config.METAR_URL, userAgent);
  const reports = askOnce(files.fetchReports);
  const names = askOnce(files.fetchNames);
  const shareOf = (holds) => reports().filter(holds).length / reports().length;

  test('hold over 3,000 usable reports', () => {
    expect(reports().length).toBeGreaterThan(3000);
  });

  test('are up to date: most reports are under 90 minutes old', () => {
    expect(shareOf(({ ms }) => isCurrentReport(ms, Date.now()))).toBeGreaterThan(0.8);
  });

  test('give directions and gusts', () => {
    expect(shareOf(({ windDirDeg }) => windDirDeg)).toBeGreaterThan(0.5);
    expect(shareOf(({ gustKmh }) => gustKmh)).toBeGreaterThan(0);
  });

  test('name nearly every station', () => {
    expect(shareOf(({ id }) => names().has(id))).toBeGreaterThan(0.95);
  });
});
