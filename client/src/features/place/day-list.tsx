import { addDays, localDate } from '@windchill/core/forecast/local-time';
import type { View as ForecastView } from '@windchill/core/forecast/view';
import type { Verdict } from '@windchill/core/plan/limit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DayRow } from './day-row';
import { placeText } from '../../i18n/catalogues/place';
import { Card } from '../../ui/layout';
import { useText } from '../../ui/preferences';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { LimitKey } from '../../weather/limit-mark';

interface DayListProps {
  view: ForecastView;
  /** Given where there is a limit. */
  verdictByDate?: Map<string, Verdict>;
}

export function DayList({ view: { days, now }, verdictByDate }: DayListProps): ReactNode {
  const text = useText(placeText);
  if (days.length === 0) return null;
  const lowC = Math.min(...days.map(({ tempMinC }) => tempMinC));
  const highC = Math.max(...days.map(({ tempMaxC }) => tempMaxC));
  const verdicts = days.map(({ date }) => verdictByDate?.get(date));
  const notes = [
    days.some(({ estimated }) => estimated) && text.estNote,
    days.some(({ date }, index) => date !== addDays(localDate(now), index)) && text.daysMissing,
  ].filter(Boolean);
  return (
    <Card
      title={text.outlook}
      aside={
        <Text size="secondary" tone="muted">
          {text.lowest}
        </Text>
      }
    >
      <View style={{ marginBottom: -space.s }}>
        {days.map((day, index) => (
          <DayRow key={day.date} day={day} now={now} lowC={lowC} highC={highC} verdict={verdicts[index]} />
        ))}
      </View>
      {verdicts.includes('past') && <LimitKey />}
      {notes.length > 0 && (
        <Text size="fine" tone="muted">
          {notes.join(' ')}
        </Text>
      )}
    </Card>
  );
}
