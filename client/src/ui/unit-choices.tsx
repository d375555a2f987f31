import { TEMP_UNITS, type Units, WIND_UNITS } from '@windchill/core/exposure/units';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Choice } from './choice';
import { useFormat, useText } from './preferences';
import { space } from './tokens';
import { commonText } from '../i18n/catalogues/common';
import { formatWords } from '../i18n/catalogues/format-words';

interface UnitChoicesProps {
  /** On one line, with the labels only spoken. */
  compact?: boolean;
  onChange: (units: Partial<Units>) => void;
}

export function UnitChoices({ compact, onChange }: UnitChoicesProps): ReactNode {
  const text = useText(commonText);
  const words = useText(formatWords);
  const format = useFormat();
  return (
    <View style={[{ gap: space.m }, compact && { flexDirection: 'row', flexWrap: 'wrap' }]}>
      <Choice
        label={compact ? text.degrees : text.tempUnit}
        hideLabel={compact}
        options={TEMP_UNITS}
        value={format.tempUnit}
        nameOf={(unit) => `°${unit}`}
        onChange={(tempUnit) => onChange({ tempUnit })}
      />
      <Choice
        label={text.windUnit}
        hideLabel={compact}
        options={WIND_UNITS}
        value={format.windUnit}
        nameOf={(unit) => words.windUnit[unit]}
        onChange={(windUnit) => onChange({ windUnit })}
      />
    </View>
  );
}
