import { MINUTE_MS } from '@windchill/core/forecast/local-time';
import type { Routine } from '@windchill/core/plan/choices';
import { ownPlace, routinePlace } from '@windchill/core/plan/routine-place';
import type { ReactNode } from 'react';

import { AccessBanner } from './access-banner';
import { NoticePreview } from './notice-preview';
import { notifyText } from '../../../i18n/catalogues/notify';
import { useNotifyAccess } from '../../../state/use-notify-access';
import { useUserData } from '../../../state/user/use-user-data';
import { Choice } from '../../../ui/choice';
import { useFormat, useText } from '../../../ui/preferences';
import { Text } from '../../../ui/text';
import { Option } from '../forms/option';

const WHEN = ['off', 'always', 'trouble'] as const;
const MINUTES_AHEAD = [15, 30, 60, 120, 180];

interface NotifyFieldsProps {
  /** As it would be saved, or null while the form has an error. */
  routine: Routine | null;
  value: Routine['notify'];
  onChange: (notify: Routine['notify']) => void;
}

export function NotifyFields({ routine, value, onChange }: NotifyFieldsProps): ReactNode {
  const format = useFormat();
  const text = useText(notifyText);
  const permission = useNotifyAccess();
  const data = useUserData((all) => all);
  const place = routine && routinePlace(routine, data);
  const when = value?.when ?? 'off';
  const caveats = [
    when === 'trouble' && routine && !routine.limit && !data.limit && text.noLimit,
    value && routine && !ownPlace(routine, data.saved) && text.followsViewed,
  ].filter((caveat) => typeof caveat === 'string');

  function choose(chosen: (typeof WHEN)[number]): void {
    if (chosen === 'off') return onChange(undefined);
    if (!value) permission.request();
    onChange({ ahead: 'evening', ...value, when: chosen });
  }

  return (
    <Option label={text.label} value={text.when[when]}>
      {permission.access === 'none' && (
        <Text size="secondary" weight="semibold">
          {text.phoneOnly}
        </Text>
      )}
      <Choice
        hideLabel
        label={text.label}
        options={WHEN}
        value={when}
        nameOf={(each) => text.when[each]}
        onChange={choose}
      />
      {value && (
        <>
          <AccessBanner {...permission} />
          <Choice
            label={text.ahead}
            options={[...new Set([...MINUTES_AHEAD, value.ahead, 'evening' as const])]}
            value={value.ahead}
            nameOf={(ahead) => (ahead === 'evening' ? text.evening : format.duration(ahead * MINUTE_MS))}
            onChange={(ahead) => onChange({ ...value, ahead })}
          />
          {routine && place && <NoticePreview routine={routine} place={place} />}
        </>
      )}
      {caveats.map((caveat) => (
        <Text key={caveat} size="secondary" tone="muted">
          {caveat}
        </Text>
      ))}
    </Option>
  );
}
