import { shownTemp, type TempUnit } from '@windchill/core/exposure/units';
import { readQuantity, TEMPERATURE, type Typed } from '@windchill/core/input/quantity';
import { type Limit, MEASURES } from '@windchill/core/plan/choices';
import { type Preset, PRESET_LIMITS, PRESETS } from '@windchill/core/plan/presets';
import { type ReactNode, useState } from 'react';

import { FormDialog, FormError } from './form-dialog';
import { useForm } from './use-form';
import { commonText } from '../../../i18n/catalogues/common';
import { planText } from '../../../i18n/catalogues/plan';
import { formText } from '../../../i18n/catalogues/plan-forms';
import { weatherText } from '../../../i18n/catalogues/weather';
import type { Format } from '../../../i18n/format/format';
import { useStore } from '../../../state/store-context';
import { Choice } from '../../../ui/choice';
import { NumberField } from '../../../ui/number-field';
import { useFormat, useText } from '../../../ui/preferences';
import { Text } from '../../../ui/text';
import { useToast } from '../../../ui/toast';
import { limitName } from '../../../weather/wording/limit';

interface Draft {
  preset?: Preset;
  measure: Limit['measure'];
  typed: Typed<TempUnit>;
  /** Stands until the number is edited, so that −27 °C is still that after showing as −17 °F. */
  exactC?: number;
}

function draftOf(limit: Limit | null, { number, tempUnit: unit }: Format): Draft {
  const text = limit ? number(shownTemp(limit.valueC, unit)) : '';
  return { measure: limit?.measure ?? 'windChill', typed: { text, unit }, exactC: limit?.valueC };
}

export function LimitForm({ onClose }: { onClose: () => void }): ReactNode {
  const { user } = useStore();
  const format = useFormat();
  const text = useText(formText);
  const common = useText(commonText);
  const words = useText(weatherText);
  const { myLimit } = useText(planText);
  const toast = useToast();
  const [stored] = useState(user.current().data.limit);
  const form = useForm('limit', draftOf(stored, format), onClose);

  const { preset, measure, typed, exactC } = form.draft;
  const read = readQuantity(TEMPERATURE, typed);
  const limit = read.kind === 'value' ? { measure, valueC: exactC ?? read.metric } : null;
  // A source must not stand beside a limit that is no longer its own.
  const ownPreset = preset === 'work' ? preset : undefined;

  async function remove(): Promise<void> {
    const undo = { label: common.undo, onPress: () => void user.change({ limit: stored }) };
    if (await form.submit({ limit: null })) toast({ message: text.limitRemoved, action: undo });
  }

  return (
    <FormDialog
      title={myLimit}
      form={form}
      onSave={() => void form.submit(limit && { limit })}
      removal={stored ? { label: text.removeLimit, onPress: () => void remove() } : undefined}
    >
      <Choice
        label={text.presets}
        options={PRESETS}
        value={preset}
        nameOf={(each) => text.preset[each]}
        onChange={(each) =>
          form.edit({
            ...((PRESET_LIMITS[each] || preset !== ownPreset) && draftOf(PRESET_LIMITS[each], format)),
            preset: each,
          })
        }
      />
      {preset && <Text size="secondary">{text.source[preset](format.tempWithUnit(exactC ?? 0))}</Text>}
      <Choice
        label={text.measure}
        options={MEASURES}
        value={measure}
        nameOf={(each) => (each === 'air' ? words.airTemperature : words.windChill)}
        onChange={(each) => each !== measure && form.edit({ measure: each, preset: ownPreset })}
      />
      <NumberField
        label={text.limit}
        quantity={TEMPERATURE}
        unit={format.tempUnit}
        symbol={format.tempSymbol}
        value={typed}
        onChange={(value) => form.edit({ typed: value, exactC: undefined, preset: ownPreset })}
      />
      {form.tried && read.kind === 'unfinished' && <FormError message={common.notANumber} />}
      {limit && (
        <Text size="secondary" tone="muted">
          {text.marks(limitName(limit, format))} {measure === 'windChill' && text.calmHours}
        </Text>
      )}
    </FormDialog>
  );
}
