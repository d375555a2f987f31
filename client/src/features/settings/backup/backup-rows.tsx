import { localDate } from '@windchill/core/forecast/local-time';
import { type ParsedBackup, MAX_BACKUP_BYTES, readBackup, writeBackup } from '@windchill/core/user/backup';
import { languageOf } from '@windchill/core/user/settings';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactNode, useState } from 'react';

import { ImportDialog } from './import-dialog';
import { backupText } from '../../../i18n/catalogues/backup';
import { commonText } from '../../../i18n/catalogues/common';
import { useStore } from '../../../state/store-context';
import { Button } from '../../../ui/button';
import { Dialog } from '../../../ui/dialog';
import { ListCard, ListRow } from '../../../ui/list';
import { useText } from '../../../ui/preferences';
import { Text } from '../../../ui/text';
import { useToast } from '../../../ui/toast';

const NOT_OPENED = { kind: 'notOpened' } as const;

export function BackupRows(): ReactNode {
  const { clock, ports, user } = useStore();
  const text = useText(backupText);
  const common = useText(commonText);
  const toast = useToast();
  const [picked, setPicked] = useState<ParsedBackup | typeof NOT_OPENED>();
  const close = (): void => setPicked(undefined);

  function exportBackup(): void {
    const ms = clock.now();
    const date = localDate({ ms, offsetMin: -new Date(ms).getTimezoneOffset() });
    ports.files
      .exportJson(`wind-chill-backup-${date}.json`, writeBackup(user.current().data))
      .catch(() => toast({ message: text.exportFailed }));
  }

  async function pick(): Promise<void> {
    const file = await ports.files.pickText(MAX_BACKUP_BYTES).catch(() => NOT_OPENED);
    if (file.kind !== 'cancelled') setPicked(file.kind === 'text' ? readBackup(file.text) : file);
  }

  function finish(): void {
    close();
    // The backup may have brought another language.
    const language = languageOf(user.current().data.settings.language, ports.device.locale());
    toast({ message: backupText[language].done });
  }

  return (
    <ListCard>
      <ListRow icon={FileUp} title={text.export} detail={text.exportDetail} onPress={exportBackup} />
      <ListRow icon={FileDown} title={text.import} detail={text.importDetail} onPress={() => void pick()} />
      {picked?.kind === 'backup' && (
        <ImportDialog backup={picked.backup} onImported={finish} onClose={close} />
      )}
      {picked && picked.kind !== 'backup' && (
        <Dialog title={text.refused} onClose={close}>
          <Text>{picked.kind === 'badField' ? text.badField(picked.field) : text.problem[picked.kind]}</Text>
          <Text tone="muted">{text.unchanged}</Text>
          <Button kind="secondary" label={common.close} onPress={close} />
        </Dialog>
      )}
    </ListCard>
  );
}
