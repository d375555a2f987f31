import type { Coldest } from '@windchill/core/exposure/exposure';
import type { Hour, Slot } from '@windchill/core/forecast/hours';
import type { LocalTime } from '@windchill/core/forecast/local-time';
import { isPast, type ShownLimit, verdictOf } from '@windchill/core/plan/limit';
import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';

import type { HourlyChartProps } from './chart/hourly-chart';
import { Legend } from './chart/legend';
import { CHART_HEIGHT } from './chart/size';
import { ColdestChips } from './coldest-chips';
import { placeText } from '../i18n/catalogues/place';
import { briefText } from '../i18n/catalogues/plan-brief';
import { Card } from '../ui/layout';
import { useText } from '../ui/preferences';
import { Text } from '../ui/text';

interface HoursCardProps {
  title: string;
  slots: readonly Slot[];
  /** Null where none of the hours is known. */
  coldest: Coldest<Hour> | null;
  now: LocalTime;
  limit: ShownLimit | null;
  /** Handed in, because Place draws the card before the chart's code has loaded. */
  Chart: ComponentType<HourlyChartProps>;
  children?: ReactNode;
}

/** The chart of some hours, with the coldest named. */
export function HoursCard({ title, slots, coldest, now, limit, Chart, children }: HoursCardProps): ReactNode {
  const { hoursMissing } = useText(placeText);
  const label = useText(briefText).verdict.past;
  if (!coldest) return null;
  const complete = slots.every(({ hour }) => hour);
  const mark =
    limit && verdictOf(slots, limit) === 'past'
      ? { label, holdsFor: (hour: Hour) => isPast(limit, hour) }
      : undefined;
  return (
    <Card title={title} aside={<ColdestChips coldest={coldest} now={now} complete={complete} />}>
      <View style={{ height: CHART_HEIGHT }}>
        <Chart slots={slots} now={now} coldest={coldest.windChill ?? coldest.calm} mark={mark} />
      </View>
      <Legend markLabel={mark?.label} />
      {!complete && (
        <Text size="fine" tone="muted">
          {hoursMissing}
        </Text>
      )}
      {children}
    </Card>
  );
}
