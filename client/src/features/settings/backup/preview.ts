import type { Backup } from '@windchill/core/user/backup';
import type { Merge, Sorted } from '@windchill/core/user/backup-merge';

import { backupText } from '../../../i18n/catalogues/backup';
import { capitalised, dotted, type Format, listed } from '../../../i18n/format/format';
import { limitName } from '../../../weather/wording/limit';

export interface PreviewLine {
  kind: keyof Sorted<unknown>;
  title: string;
  detail: string;
}

/** What an import will add, keep and leave out. */
export function previewLines(backup: Backup, merge: Merge, format: Format): PreviewLine[] {
  const text = backupText[format.language];
  const parts = ['places', 'routines'] as const;
  const counts = (kind: PreviewLine['kind']): string =>
    listed(...parts.map((part) => merge[part][kind].length > 0 && text[part](merge[part][kind].length)));

  const lines: PreviewLine[] = [
    ...parts.map((part) => ({
      kind: 'added' as const,
      title: text.adds(text[part](merge[part].added.length)),
      detail: dotted(...merge[part].added.map(({ name }) => name)),
    })),
    {
      kind: 'added',
      title: text.addsLimit,
      detail: merge.limit ? capitalised(limitName(merge.limit, format)) : '',
    },
    { kind: 'noRoom', title: text.noRoom(counts('noRoom')), detail: counts('noRoom') && text.room },
    {
      kind: 'present',
      title: text.present,
      detail: capitalised(listed(counts('present'), backup.limit && !merge.limit && text.ownLimit)),
    },
  ];
  return lines.filter(({ detail }) => detail);
}
