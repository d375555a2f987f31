import { clocksChangeIn, type Slot } from '@windchill/core/forecast/hours';
import { HOUR_MS } from '@windchill/core/forecast/local-time';
import type { Coordinates } from '@windchill/core/places/place';
import { type ShownLimit, verdictOf } from '@windchill/core/plan/limit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HourRow } from './hour-row';
import { dayText } from '../../i18n/catalogues/day';
import { briefText } from '../../i18n/catalogues/plan-brief';
import { weatherText } from '../../i18n/catalogues/weather';
import { dotted } from '../../i18n/format/format';
import { Card } from '../../ui/layout';
import { useFormat, useText } from '../../ui/preferences';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { limitName } from '../../weather/wording/limit';

interface HourListProps {
  slots: readonly Slot[];
  place: Coordinates;
  limit: ShownLimit | null;
  /** An instant whose hour is marked and brought into sight. */
  chosenMs: number;
}

export function HourList({ slots, place, limit, chosenMs }: HourListProps): ReactNode {
  const format = useFormat();
  const text = useText(dayText);
  const brief = useText(briefText);
  const { windChill } = useText(weatherText);
  const clocksChange = clocksChangeIn(slots);
  const note = dotted(limit && brief.limit(limitName(limit, format)), clocksChange && text.clocksChange);
  return (
    <Card
      title={text.hourList}
      aside={
        <Text size="secondary" tone="muted">
          {windChill}
        </Text>
      }
    >
      {note !== '' && (
        <Text size="secondary" tone="muted">
          {note}
        </Text>
      )}
      <View role="list" style={{ marginBottom: -space.s }}>
        {slots.map((slot) => (
          <HourRow
            key={slot.at.ms}
            slot={slot}
            place={place}
            chosen={slot.at.ms <= chosenMs && chosenMs < slot.at.ms + HOUR_MS}
            past={verdictOf([slot], limit) === 'past'}
            withOffset={clocksChange}
          />
        ))}
      </View>
    </Card>
  );
}
