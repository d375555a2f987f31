import { type ReactNode, useState } from 'react';

import { FormDialog } from './form-dialog';
import { limitDraftOf, readLimit } from './limit-draft';
import { LimitFields } from './limit-fields';
import { useForm } from './use-form';
import { commonText } from '../../../i18n/catalogues/common';
import { planText } from '../../../i18n/catalogues/plan';
import { formText } from '../../../i18n/catalogues/plan-forms';
import { useStore } from '../../../state/store-context';
import { useFormat, useText } from '../../../ui/preferences';
import { Text } from '../../../ui/text';
import { useToast } from '../../../ui/toast';
import { limitName } from '../../../weather/wording/limit';

export function LimitForm({ onClose }: { onClose: () => void }): ReactNode {
  const { user } = useStore();
  const format = useFormat();
  const text = useText(formText);
  const common = useText(commonText);
  const { myLimit } = useText(planText);
  const toast = useToast();
  const [stored] = useState(user.current().data.limit);
  const form = useForm(limitDraftOf(stored, format), onClose);
  const limit = readLimit(form.draft);
  const save = (): void => void form.submit(limit && { limit });

  async function remove(): Promise<void> {
    const undo = { label: common.undo, onPress: () => void user.change({ limit: stored }) };
    if (await form.submit({ limit: null })) toast({ message: text.limitRemoved, action: undo });
  }

  return (
    <FormDialog
      title={myLimit}
      form={form}
      onSave={save}
      removal={stored ? { label: text.removeLimit, onPress: () => void remove() } : undefined}
    >
      <LimitFields draft={form.draft} tried={form.tried} onChange={form.edit} onSubmit={save} />
      {limit && (
        <Text size="secondary" tone="muted">
          {text.marks(limitName(limit, format))} {limit.measure === 'windChill' && text.calmHours}
        </Text>
      )}
    </FormDialog>
  );
}
