import type { LucideIcon } from 'lucide-react-native';
import Database from 'lucide-react-native/icons/database';
import Eraser from 'lucide-react-native/icons/eraser';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { commonText } from '../../i18n/catalogues/common';
import { settingsText } from '../../i18n/catalogues/settings';
import { useStore } from '../../state/store-context';
import { useStorageStatus } from '../../state/user/use-user-data';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { ListCard, ListRow } from '../../ui/list';
import { useText } from '../../ui/preferences';
import { Text } from '../../ui/text';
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
  const { cancel } = useText(commonText);
  const toast = useToast();
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);

  async function confirm(): Promise<void> {
    close();
    if (await erase()) toast({ message: words.done });
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={words.name}
        tone={danger ? 'danger' : undefined}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog title={words.question} onClose={close}>
          <Text tone="muted">{words.consequence}</Text>
          {/* First, so that it takes the focus and a repeated Enter erases nothing. */}
          <Button kind="secondary" label={cancel} onPress={close} />
          <Button kind={danger ? 'danger' : 'primary'} label={words.confirm} onPress={() => void confirm()} />
        </Dialog>
      )}
    </>
  );
}

export function StoredData(): ReactNode {
  const { clearCache, places } = useStore();
  const text = useText(settingsText);
  if (useStorageStatus() === 'detached') return <Banner icon={Database} message={text.detached} />;
  return (
    <ListCard>
      <EraseRow words={text.clearCache} icon={Eraser} erase={clearCache} />
      <EraseRow words={text.deleteAll} icon={Trash} danger erase={places.removeAll} />
    </ListCard>
  );
}
