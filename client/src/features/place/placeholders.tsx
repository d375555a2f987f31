import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';

import { commonText } from '../../text/common';
import { placeText } from '../../text/place';
import { weatherText } from '../../text/weather';
import { Button } from '../../ui/button';
import { CHART_HEIGHT } from '../../ui/chart/size';
import { EmptyState } from '../../ui/empty-state';
import { Card, Columns } from '../../ui/layout';
import { goTo } from '../../ui/navigation';
import { useColors, useText } from '../../ui/preferences';
import { radius } from '../../ui/tokens';

export function Skeleton(): ReactNode {
  const colors = useColors();
  const card = (
    bars: [width: DimensionValue, height: number][],
    borderRadius: number = radius.card,
  ): ReactNode => (
    <Card style={{ borderRadius }}>
      {bars.map(([width, height], index) => (
        <View
          key={index}
          style={{ width, height, borderRadius: radius.pill, backgroundColor: colors.line }}
        />
      ))}
    </Card>
  );
  // prettier-ignore
  const hero = card([['30%', 16], ['65%', 84], ['55%', 18], ['100%', 36], ['85%', 40]], radius.hero);
  // prettier-ignore
  const hours = card([['40%', 22], ['100%', CHART_HEIGHT], ['60%', 16]]);
  return (
    <View accessible role="progressbar" aria-label={useText(commonText).loading}>
      <Columns
        first={
          <>
            {hero}
            {hours}
          </>
        }
        second={card([
          ['50%', 22],
          ...Array.from({ length: 10 }, (): [DimensionValue, number] => ['100%', 43]),
        ])}
      />
    </View>
  );
}

export function Unavailable({ offline, onRetry }: { offline: boolean; onRetry: () => void }): ReactNode {
  const text = useText(placeText);
  const common = useText(commonText);
  return (
    <EmptyState
      icon={offline ? WifiOff : CloudOff}
      title={useText(weatherText).unavailable}
      body={offline ? text.offlineBody : text.failedBody}
    >
      <Button label={common.retry} onPress={onRetry} />
      <Button kind="raised" label={common.search} onPress={() => router.navigate('/search')} />
      <Button kind="raised" label={common.calculator} onPress={() => goTo('/calculator')} />
    </EmptyState>
  );
}
