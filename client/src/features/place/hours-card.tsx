import type { Outlook } from '@windchill/core/outlook';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PlaceParts } from './parts';
import { placeText } from '../../text/place';
import { Legend } from '../../ui/chart/legend';
import { CHART_HEIGHT } from '../../ui/chart/size';
import { ColdestChips } from '../../ui/coldest-chips';
import { Card } from '../../ui/layout';
import { useText } from '../../ui/preferences';
import { Text } from '../../ui/text';

export function HoursCard({ outlook, Chart }: { outlook: Outlook; Chart: PlaceParts['Chart'] }): ReactNode {
  const text = useText(placeText);
  const { next24, coldest, now } = outlook;
  if (!coldest) return null;
  const complete = next24.every(({ hour }) => hour);
  return (
    <Card title={text.next24} aside={<ColdestChips coldest={coldest} now={now} complete={complete} />}>
      <View style={{ height: CHART_HEIGHT }}>
        <Chart slots={next24} now={now} coldest={coldest.windChill ?? coldest.calm} />
      </View>
      <Legend />
      {!complete && (
        <Text size="fine" tone="muted">
          {text.hoursMissing}
        </Text>
      )}
    </Card>
  );
}
