import type { Coldest } from '@windchill/core/exposure/exposure';
import type { Hour } from '@windchill/core/forecast/hours';
import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';

import type { HourlyChartProps } from './chart/hourly-chart';
import { Legend } from './chart/legend';
import { chartRowsOf } from './chart/size';
import { ColdestChips } from './coldest-chips';
import { placeText } from '../i18n/catalogues/place';
import { Card } from '../ui/layout';
import { useText } from '../ui/preferences';
import { Text } from '../ui/text';

interface HoursCardProps extends Omit<HourlyChartProps, 'coldest'> {
  title: string;
  /** Null where none of the hours is known. */
  coldest: Coldest<Hour> | null;
  /** Handed in, because Place draws the card before the chart's code has loaded. */
  Chart: ComponentType<HourlyChartProps>;
  children?: ReactNode;
}

/** The chart of some hours, with the coldest named. */
export function HoursCard({ title, coldest, Chart, children, ...chart }: HoursCardProps): ReactNode {
  const { hoursMissing } = useText(placeText);
  const { slots, now } = chart;
  if (!coldest) return null;
  const complete = slots.every(({ hour }) => hour);
  return (
    <Card title={title} aside={<ColdestChips coldest={coldest} now={now} slots={slots} />}>
      <View style={{ height: chartRowsOf(slots).total }}>
        <Chart {...chart} coldest={coldest.windChill ?? coldest.calm} />
      </View>
      {coldest.windChill && <Legend />}
      {!complete && (
        <Text size="fine" tone="muted">
          {hoursMissing}
        </Text>
      )}
      {children}
    </Card>
  );
}
