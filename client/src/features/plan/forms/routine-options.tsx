import { SPEED } from '@windchill/core/input/quantity';
import type { ReactNode } from 'react';

import { readLimit } from './limit-draft';
import { LimitFields } from './limit-fields';
import { Option } from './option';
import { readSpeedKmh, type RoutineDraft } from './routine-draft';
import type { Form } from './use-form';
import { calculatorText } from '../../../i18n/catalogues/calculator';
import { planText } from '../../../i18n/catalogues/plan';
import { formText } from '../../../i18n/catalogues/plan-forms';
import { capitalised, listed } from '../../../i18n/format/format';
import { useUserData } from '../../../state/user/use-user-data';
import { Choice } from '../../../ui/choice';
import { NumberField } from '../../../ui/number-field';
import { useFormat, useText } from '../../../ui/preferences';
import { Text } from '../../../ui/text';
import { limitName } from '../../../weather/wording/limit';

interface OptionProps {
  form: Form<RoutineDraft>;
  onSubmit: () => void;
}

const VIEWED = '';

export function PlaceOption({ form }: Pick<OptionProps, 'form'>): ReactNode {
  const text = useText(formText);
  const saved = useUserData((data) => data.saved);
  const chosen = saved.find(({ id }) => id === form.draft.placeId)?.id ?? VIEWED;

  function nameOf(placeId: string): string {
    const place = saved.find(({ id }) => id === placeId);
    if (!place) return text.viewedPlace;
    return listed(
      place.name,
      saved.some((other) => other !== place && other.name === place.name) && place.region,
    );
  }

  return (
    <Option label={text.place} value={nameOf(chosen)}>
      <Choice
        hideLabel
        label={text.place}
        options={[VIEWED, ...saved.map(({ id }) => id)]}
        value={chosen}
        nameOf={nameOf}
        onChange={(placeId) => form.edit({ placeId: placeId === VIEWED ? undefined : placeId })}
      />
      <Text size="secondary" tone="muted">
        {text.placeHint}
      </Text>
    </Option>
  );
}

export function LimitOption({ form: { draft, tried, edit }, onSubmit }: OptionProps): ReactNode {
  const format = useFormat();
  const text = useText(formText);
  const { myLimit } = useText(planText);
  const names = { person: useUserData((data) => data.limit) ? myLimit : text.noLimit, own: text.ownLimit };
  const whose = draft.ownLimit ? 'own' : 'person';
  const limit = draft.ownLimit ? readLimit(draft.limit) : undefined;
  return (
    <Option
      label={text.limit}
      value={limit ? capitalised(limitName(limit, format)) : names[whose]}
      faulty={tried && limit === null}
    >
      <Choice
        hideLabel
        label={text.whoseLimit}
        options={['person', 'own'] as const}
        value={whose}
        nameOf={(each) => names[each]}
        onChange={(each) => edit({ ownLimit: each === 'own' })}
      />
      {draft.ownLimit && (
        <LimitFields
          draft={draft.limit}
          tried={tried}
          onChange={(each) => edit({ limit: each })}
          onSubmit={onSubmit}
        />
      )}
    </Option>
  );
}

export function SpeedOption({ form: { draft, edit }, onSubmit }: OptionProps): ReactNode {
  const format = useFormat();
  const { ownSpeed, estimateNote } = useText(calculatorText);
  const { noSpeed } = useText(formText);
  const speedKmh = readSpeedKmh(draft);
  return (
    <Option label={ownSpeed} value={speedKmh ? format.speed(speedKmh) : noSpeed} faulty={speedKmh === null}>
      <NumberField
        label={ownSpeed}
        quantity={SPEED}
        unit={format.windUnit}
        symbol={format.windSymbol}
        value={draft.speed}
        onChange={(speed) => edit({ speed, exactKmh: undefined })}
        onSubmit={onSubmit}
      />
      <Text size="secondary" tone="muted">
        {estimateNote}
      </Text>
    </Option>
  );
}
