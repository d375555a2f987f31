import { freezesSooner, STRONG_WIND_KMH } from '@windchill/core/exposure/exposure';
import { addDays, localDate } from '@windchill/core/forecast/local-time';
import { skyOf } from '@windchill/core/forecast/sky';
import type { View as ForecastView } from '@windchill/core/forecast/view';
import type { Verdict } from '@windchill/core/plan/limit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DayRow } from './day-row';
import { guidanceText } from '../../i18n/catalogues/guidance';
import { placeText } from '../../i18n/catalogues/place';
import { Card } from '../../ui/layout';
import { useFormat, useText } from '../../ui/preferences';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { Credit } from '../../weather/credit';
import { LimitKey } from '../../weather/limit-mark';

interface DayListProps {
  view: ForecastView;
  /** Given where there is a limit. */
  verdictByDate?: Map<string, Verdict>;
}

export function DayList({ view, verdictByDate }: DayListProps): ReactNode {
  const text = useText(placeText);
  const format = useFormat();
  const { strongWind } = useText(guidanceText);
  const { days, now } = view;
  if (days.length === 0) return null;
  const withSky = view.timeline.some(({ hour }) => hour && skyOf(hour));
  const verdicts = days.map(({ date }) => verdictByDate?.get(date));
  const notes = [
    days.some(({ worst }) => freezesSooner(worst)) && strongWind(format.speed(STRONG_WIND_KMH)),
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
          <DayRow key={day.date} day={day} now={now} withSky={withSky} verdict={verdicts[index]} />
        ))}
      </View>
      {verdicts.includes('past') && <LimitKey />}
      {notes.length > 0 && (
        <Text size="fine" tone="muted">
          {notes.join(' ')}
        </Text>
      )}
      {view.sources.length > 1 && <Credit view={view} />}
    </Card>
  );
}
