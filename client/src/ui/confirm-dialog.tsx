import type { ReactNode } from 'react';

import { Button } from './button';
import { Dialog } from './dialog';
import { useText } from './preferences';
import { Text } from './text';
import { commonText } from '../i18n/catalogues/common';

interface ConfirmDialogProps {
  words: { question: string; consequence: string; confirm: string };
  /** What it erases cannot be fetched again. */
  danger?: boolean;
  onConfirm: () => void;
  /** Called either way. */
  onClose: () => void;
}

export function ConfirmDialog({ words, danger, onConfirm, onClose }: ConfirmDialogProps): ReactNode {
  const { cancel } = useText(commonText);

  function confirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Dialog title={words.question} onClose={onClose}>
      <Text tone="muted">{words.consequence}</Text>
      {/* First, so that it takes the focus and a repeated Enter erases nothing. */}
      <Button kind="secondary" label={cancel} onPress={onClose} />
      <Button kind={danger ? 'danger' : 'primary'} label={words.confirm} onPress={confirm} />
    </Dialog>
  );
}
