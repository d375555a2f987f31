import type { LucideIcon } from 'lucide-react-native';
import Database from 'lucide-react-native/icons/database';
import Eraser from 'lucide-react-native/icons/eraser';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { BackupRows } from './backup/backup-rows';
import { commonText } from '../../i18n/catalogues/common';
import { settingsText } from '../../i18n/catalogues/settings';
import { useStore } from '../../state/store-context';
import { useStorageStatus } from '../../state/user/use-user-data';
import { Banner } from '../../ui/banner';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { ListCard, ListRow } from '../../ui/list';
import { useText } from '../../ui/preferences';
import { useToast } from '../../ui/toast';

interface EraseRowProps {
  words: typeof settingsText.en.clearCache;
  icon: LucideIcon;
  /** What it erases cannot be fetched again. */
  danger?: boolean;
  /** Resolves to whether it was done. A failed write reports itself. */
  erase: () => Promise<boolean>;
}

function EraseRow({ words, icon, danger, erase }: EraseRowProps): ReactNode {
  const toast = useToast();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={words.name}
        tone={danger ? 'danger' : undefined}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          words={words}
          danger={danger}
          onClose={() => setAsking(false)}
          onConfirm={() => void erase().then((done) => done && toast({ message: words.done }))}
        />
      )}
    </>
  );
}

export function StoredData(): ReactNode {
  const { clearCache, places, user } = useStore();
  const text = useText(settingsText);
  const { retry } = useText(commonText);
  if (useStorageStatus() === 'detached')
    return (
      <Banner
        icon={Database}
        message={text.detached}
        action={{ label: retry, onPress: () => void user.reload() }}
      />
    );
  return (
    <>
      <BackupRows />{' '}
      <ListCard>
        <EraseRow words={text.clearCache} icon={Eraser} erase={clearCache} />
        <EraseRow words={text.deleteAll} icon={Trash} danger erase={places.removeAll} />
      </ListCard>
    </>
  );
}
