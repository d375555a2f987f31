import { readQuantity, TEMPERATURE } from '@windchill/core/input/quantity';
import { MEASURES } from '@windchill/core/plan/choices';
import { PRESET_LIMITS, PRESETS } from '@windchill/core/plan/presets';
import type { ReactNode } from 'react';

import { type LimitDraft, limitDraftOf } from './limit-draft';
import { commonText } from '../../../i18n/catalogues/common';
import { formText } from '../../../i18n/catalogues/plan-forms';
import { weatherText } from '../../../i18n/catalogues/weather';
import { Choice } from '../../../ui/choice';
import { ErrorText } from '../../../ui/error-text';
import { NumberField } from '../../../ui/number-field';
import { useFormat, useText } from '../../../ui/preferences';
import { Text } from '../../../ui/text';

interface LimitFieldsProps {
  draft: LimitDraft;
  tried: boolean;
  onChange: (draft: LimitDraft) => void;
  onSubmit: () => void;
}

export function LimitFields({ draft, tried, onChange, onSubmit }: LimitFieldsProps): ReactNode {
  const format = useFormat();
  const text = useText(formText);
  const words = useText(weatherText);
  const { notANumber } = useText(commonText);
  const { measure, typed, exactC } = draft;
  // A source stands only beside a limit that is its own.
  const preset = PRESETS.find(
    (each) => PRESET_LIMITS[each].measure === measure && PRESET_LIMITS[each].valueC === exactC,
  );
  return (
    <>
      <Choice
        label={text.presets}
        options={PRESETS}
        value={preset}
        nameOf={(each) => text.preset[each]}
        onChange={(each) => onChange(limitDraftOf(PRESET_LIMITS[each], format))}
      />
      {preset && (
        <Text size="secondary">{text.source[preset](format.tempWithUnit(PRESET_LIMITS[preset].valueC))}</Text>
      )}
      <Choice
        label={text.measure}
        options={MEASURES}
        value={measure}
        nameOf={(each) => (each === 'air' ? words.airTemperature : words.windChill)}
        onChange={(each) => onChange({ ...draft, measure: each })}
      />
      <NumberField
        label={text.limit}
        quantity={TEMPERATURE}
        unit={format.tempUnit}
        symbol={format.tempSymbol}
        value={typed}
        onChange={(value) => onChange({ measure, typed: value, exactC: undefined })}
        onSubmit={onSubmit}
      />
      {tried && readQuantity(TEMPERATURE, typed).kind === 'unfinished' && <ErrorText message={notANumber} />}
    </>
  );
}
