import type { Backup } from '@windchill/core/user/backup';
import { mergeBackup } from '@windchill/core/user/backup-merge';
import { ownItemCount } from '@windchill/core/user/user-data';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';

import { previewLines } from './preview';
import { backupText } from '../../../i18n/catalogues/backup';
import { commonText } from '../../../i18n/catalogues/common';
import { useStore } from '../../../state/store-context';
import { Button } from '../../../ui/button';
import { Choice } from '../../../ui/choice';
import { Dialog } from '../../../ui/dialog';
import { ErrorText } from '../../../ui/error-text';
import { Icon } from '../../../ui/icon';
import { Fill, Row } from '../../../ui/layout';
import { useFormat, useText } from '../../../ui/preferences';
import { Text } from '../../../ui/text';

const ICONS = {
  added: { of: Plus, tone: 'accent' },
  present: { of: Check, tone: 'muted' },
  noRoom: { of: TriangleAlert, tone: 'danger' },
} as const;
const WHOSE = ['mine', 'backup'] as const;

interface ImportDialogProps {
  backup: Backup;
  onImported: () => void;
  onClose: () => void;
}

/** Shows what a backup will add, and adds it in one transaction. */
export function ImportDialog({ backup, onImported, onClose }: ImportDialogProps): ReactNode {
  const { ports, user } = useStore();
  const format = useFormat();
  const text = useText(backupText);
  const common = useText(commonText);
  const [before] = useState(user.current().data);
  const [whose, setWhose] = useState<(typeof WHOSE)[number]>(ownItemCount(before) > 0 ? 'mine' : 'backup');
  const [notStored, setNotStored] = useState(false);

  const merge = mergeBackup(before, backup, ports.newId);
  const lines = previewLines(backup, merge, format);
  const changes = merge.preferences !== null || lines.some(({ kind }) => kind === 'added');
  const anythingNew = changes || lines.some(({ kind }) => kind === 'noRoom');

  async function confirm(): Promise<void> {
    const { additions, preferences } = mergeBackup(user.current().data, backup, ports.newId);
    if (await user.change({ ...additions, ...(whose === 'backup' && preferences) })) onImported();
    else setNotStored(true);
  }

  return (
    <Dialog title={anythingNew ? text.question : text.nothingNew} onClose={onClose}>
      {lines.map(({ kind, title, detail }) => (
        <Row key={title} gap="m" style={{ alignItems: 'flex-start' }}>
          <Icon {...ICONS[kind]} />
          <Fill>
            <Text weight="semibold">{title}</Text>
            <Text size="secondary" tone="muted">
              {detail}
            </Text>
          </Fill>
        </Row>
      ))}
      {merge.preferences && (
        <Choice
          label={text.settings}
          options={WHOSE}
          value={whose}
          nameOf={(each) => text.whose[each]}
          onChange={setWhose}
        />
      )}
      {notStored && <ErrorText message={common.saveOutcome.notStored} />}
      {changes && <Button label={text.confirm} onPress={() => void confirm()} />}
      <Button kind="secondary" label={changes ? common.cancel : common.close} onPress={onClose} />
    </Dialog>
  );
}
