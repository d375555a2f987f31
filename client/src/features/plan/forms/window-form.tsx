import { readDailySpan } from '@windchill/core/input/time-text';
import { HORIZONS_HOURS, WINDOW_LENGTHS_MIN } from '@windchill/core/plan/best-windows';
import { ALLOWED_HOURS } from '@windchill/core/plan/choices';
import type { ReactNode } from 'react';

import { FormDialog } from './form-dialog';
import { typedSpan } from './routine-draft';
import { SpanFields } from './span-fields';
import { useForm } from './use-form';
import { planText } from '../../../i18n/catalogues/plan';
import { formText } from '../../../i18n/catalogues/plan-forms';
import { useUserData } from '../../../state/user/use-user-data';
import { Choice } from '../../../ui/choice';
import { useFormat, useText } from '../../../ui/preferences';
import { horizonName, lengthName } from '../window-words';

export function WindowForm({ onClose }: { onClose: () => void }): ReactNode {
  const format = useFormat();
  const text = useText(formText);
  const plan = useText(planText);
  const stored = useUserData((data) => data.windowSearch);
  const form = useForm({ ...stored, ...typedSpan(stored, format) }, onClose);

  const { from, to, ...search } = form.draft;
  const span = readDailySpan(from, to);
  const fits = span !== null && span.endMin - span.startMin >= search.lengthMin;

  function save(): void {
    const valid = fits || search.allowed !== 'span';
    void form.submit(valid ? { windowSearch: { ...search, ...(fits && span) } } : null);
  }

  return (
    <FormDialog title={plan.bestWindow} form={form} onSave={save}>
      <Choice
        label={text.length}
        options={WINDOW_LENGTHS_MIN}
        value={search.lengthMin}
        nameOf={(minutes) => lengthName(minutes, format)}
        onChange={(lengthMin) => form.edit({ lengthMin })}
      />
      <Choice
        label={text.ahead}
        options={HORIZONS_HOURS}
        value={search.aheadHours}
        nameOf={(hours) => horizonName(hours, format)}
        onChange={(aheadHours) => form.edit({ aheadHours })}
      />
      <Choice
        label={text.allowedHours}
        options={ALLOWED_HOURS}
        value={search.allowed}
        nameOf={(allowed) => plan.allowed[allowed]}
        onChange={(allowed) => form.edit({ allowed })}
      />
      {search.allowed === 'span' && (
        <SpanFields
          form={form}
          endError={span && !fits ? text.tooShort(lengthName(search.lengthMin, format)) : undefined}
          onSubmit={save}
        />
      )}
    </FormDialog>
  );
}
