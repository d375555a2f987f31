import { readDailySpan } from '@windchill/core/input/time-text';
import { checkName } from '@windchill/core/places/place';
import type { Routine } from '@windchill/core/plan/choices';
import { withRoutine } from '@windchill/core/plan/routines';
import { type ReactNode, useState } from 'react';

import { FormDialog, FormError } from './form-dialog';
import { SpanFields, typedSpan } from './span-fields';
import { useForm } from './use-form';
import { WeekdayPicker } from './weekday-picker';
import { commonText } from '../../../i18n/catalogues/common';
import { planText } from '../../../i18n/catalogues/plan';
import { formText } from '../../../i18n/catalogues/plan-forms';
import { useStore } from '../../../state/store-context';
import { useFormat, useText } from '../../../ui/preferences';
import { TextField } from '../../../ui/text-field';
import { useToast } from '../../../ui/toast';

const BLANK = { name: '', from: '', to: '', weekdays: [1, 2, 3, 4, 5] };

/** Edits the routine of this id, or adds one under it. */
export function RoutineForm({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  const { user } = useStore();
  const format = useFormat();
  const text = useText(formText);
  const common = useText(commonText);
  const { addHours, edit } = useText(planText);
  const toast = useToast();
  const routines = (): Routine[] => user.current().data.routines;
  const [stored] = useState(() => routines().find((each) => each.id === id));
  const form = useForm(
    stored?.id ?? 'new routine',
    stored ? { name: stored.name, weekdays: stored.weekdays, ...typedSpan(stored, format) } : BLANK,
    onClose,
  );

  const { from, to, weekdays } = form.draft;
  const named = checkName(form.draft.name);

  function save(): void {
    const span = readDailySpan(from, to);
    const valid = span && named.kind === 'ok' && weekdays.length > 0;
    void form.submit(
      valid ? { routines: withRoutine(routines(), { id, name: named.name, weekdays, ...span }) } : null,
    );
  }

  async function remove(routine: Routine): Promise<void> {
    const index = routines().findIndex((each) => each.id === id);
    const undo = (): void => void user.change({ routines: withRoutine(routines(), routine, index) });
    if (await form.submit({ routines: routines().filter((each) => each.id !== id) }))
      toast({ message: text.deleted(routine.name), action: { label: common.undo, onPress: undo } });
  }

  return (
    <FormDialog
      title={stored ? edit(stored.name) : addHours}
      form={form}
      onSave={save}
      removal={stored && { label: common.delete, onPress: () => void remove(stored) }}
    >
      <TextField
        label={text.name}
        placeholder={text.nameExample}
        value={form.draft.name}
        onChangeText={(name) => form.edit({ name })}
        error={form.tried && named.kind !== 'ok' ? common.badName[named.kind] : undefined}
        autoComplete="off"
      />
      <SpanFields form={form} endOptional onSubmit={save} />
      <WeekdayPicker value={weekdays} onChange={(days) => form.edit({ weekdays: days })} />
      {weekdays.length === 0 && <FormError message={text.noWeekday} />}
    </FormDialog>
  );
}
