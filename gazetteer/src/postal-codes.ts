import type { SearchAnswer } from '@windchill/core/places/search-answer';

import { UNITS_PER_DEGREE } from './grid';
import { isRuralPrefix, postalCodeId } from './postal-code-text';
import type { SearchContext } from './query';
import { readTown, townColumns } from './town-row';

export async function findPostalCode(
  { query, language }: SearchContext,
  code: string,
): Promise<SearchAnswer> {
  if (isRuralPrefix(code)) return { rows: [], postalCode: 'rural' };
  const [row] = await query(
    `SELECT town.lat + north AS code_lat, town.lon + east AS code_lon, ${townColumns(language)}
    FROM postal_codes CROSS JOIN places AS town ON town.id = place CROSS JOIN areas ON areas.id = town.area
    WHERE code = ?`,
    [postalCodeId(code)],
  );
  if (!row) return { rows: [], postalCode: 'unknown' };
  const [lat, lon, ...town] = row;
  const position = { lat: Number(lat) / UNITS_PER_DEGREE, lon: Number(lon) / UNITS_PER_DEGREE };
  return { rows: [{ ...readTown(town), ...position, postalCode: code, isGuess: false, isExact: true }] };
}
