import type { SearchRow } from '@windchill/core/places/search-answer';

import { formatWords } from '../../i18n/catalogues/format-words';
import { searchText } from '../../i18n/catalogues/search';
import { dotted, type Format, listed } from '../../i18n/format/format';
import type { Found } from '../../state/use-place-search';

export interface Notice {
  title: string;
  body: string;
}

/** "Summit, 1,917 m · New Hampshire, United States" */
export function rowDetail(row: SearchRow, format: Format): string {
  const text = searchText[format.language];
  const what = row.postalCode
    ? text.postalCode(row.postalCode)
    : listed(text.kinds[row.kind], row.elevationM !== undefined && format.height(row.elevationM));
  return dotted(what, format.area(row), row.near && formatWords[format.language].near(row.near));
}

/** What stands above the rows, or in their place, where none is what was typed. */
export function noMatchNotice(
  { rows, missedArea, postalCode, isPartial }: Found,
  { language }: Format,
): Notice | undefined {
  const text = searchText[language];
  if (isPartial || rows.some(({ isGuess }) => !isGuess)) return undefined;
  if (postalCode) return text.postalMiss[postalCode];
  if (rows.length === 0)
    return { title: missedArea ? text.notIn(missedArea) : text.none, body: text.noneBody };
  if (!missedArea) return { title: text.notExactly, body: text.similar };
  const isElsewhere = rows.every(({ region, country }) => region !== missedArea && country !== missedArea);
  return { title: text.notIn(missedArea), body: isElsewhere ? text.similarElsewhere : text.similar };
}

/** Never a guess. Among the large towns alone it takes a whole name: a village may bear the start of one. */
export function rowForEnter({ rows: [first], isPartial }: Found): SearchRow | undefined {
  return first && (isPartial ? first.isExact : !first.isGuess) ? first : undefined;
}
