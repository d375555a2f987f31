import { checkName } from '@windchill/core/places/place';
import type { Routine } from '@windchill/core/plan/choices';
import { type Template, TEMPLATES } from '@windchill/core/plan/presets';
import { withRoutine } from '@windchill/core/plan/routines';
import { savedAt } from '@windchill/core/user/user-data';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { FormDialog } from './form-dialog';
import { newDraft, readRoutine, routineDraftOf } from './routine-draft';
import { LimitOption, PlaceOption, SpeedOption } from './routine-options';
import { SpanFields } from './span-fields';
import { useForm } from './use-form';
import { WeekdayPicker } from './weekday-picker';
import { commonText } from '../../../i18n/catalogues/common';
import { planText } from '../../../i18n/catalogues/plan';
import { formText } from '../../../i18n/catalogues/plan-forms';
import { useStore } from '../../../state/store-context';
import { useUserData } from '../../../state/user/use-user-data';
import { Choice } from '../../../ui/choice';
import { ErrorText } from '../../../ui/error-text';
import { useFormat, useText } from '../../../ui/preferences';
import { TextField } from '../../../ui/text-field';
import { useToast } from '../../../ui/toast';
import { NotifyFields } from '../notify/notify-fields';

interface RoutineFormProps {
  id: string;
  template?: Template;
  onClose: () => void;
}

/** Edits the routine of this id, or adds one under it. A new one starts at the viewed place, if that is saved. */
export function RoutineForm({ id, template, onClose }: RoutineFormProps): ReactNode {
  const { user } = useStore();
  const format = useFormat();
  const text = useText(formText);
  const common = useText(commonText);
  const plan = useText(planText);
  const toast = useToast();
  const routines = useUserData((data) => data.routines);
  const placeId = useUserData(({ saved, lastViewed }) =>
    lastViewed ? savedAt(saved, lastViewed)?.id : undefined,
  );
  const [stored] = useState(routines.find((each) => each.id === id));
  const form = useForm(
    stored ? routineDraftOf(stored, format) : { ...newDraft(template, format), placeId },
    onClose,
  );

  const { draft } = form;
  const named = checkName(draft.name);
  const routine = readRoutine(id, draft);
  const changed = routine && withRoutine(routines, routine);
  const save = (): void => void form.submit(changed && { routines: changed });

  async function remove(deleted: Routine): Promise<void> {
    const index = routines.findIndex((each) => each.id === id);
    function undo(): void {
      const restored = withRoutine(user.current().data.routines, deleted, index);
      if (restored) void user.change({ routines: restored });
      else toast({ message: plan.hoursFull, action: { label: common.undo, onPress: undo } });
    }
    if (await form.submit({ routines: routines.filter((each) => each.id !== id) }))
      toast({ message: text.deleted(deleted.name), action: { label: common.undo, onPress: undo } });
  }

  return (
    <FormDialog
      title={stored ? plan.edit(stored.name) : plan.addHours}
      form={form}
      onSave={save}
      removal={stored && { label: common.delete, onPress: () => void remove(stored) }}
    >
      {!stored && (
        <Choice
          hideLabel
          label={text.templates}
          perRow={3}
          options={TEMPLATES}
          value={draft.template}
          nameOf={(each) => plan.template[each]}
          onChange={(each) => form.edit(newDraft(each, format))}
        />
      )}
      <TextField
        label={text.name}
        value={draft.name}
        onChangeText={(name) => form.edit({ name })}
        error={form.tried && named.kind !== 'ok' ? common.badName[named.kind] : undefined}
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <SpanFields form={form} endOptional onSubmit={save} />
      <WeekdayPicker value={draft.weekdays} onChange={(weekdays) => form.edit({ weekdays })} />
      {draft.weekdays.length === 0 && <ErrorText message={text.noWeekday} />}
      <View>
        <PlaceOption form={form} />
        <LimitOption form={form} onSubmit={save} />
        <SpeedOption form={form} onSubmit={save} />
        <NotifyFields routine={routine} value={draft.notify} onChange={(notify) => form.edit({ notify })} />
      </View>
      {routine && !changed && <ErrorText message={plan.hoursFull} />}
    </FormDialog>
  );
}
