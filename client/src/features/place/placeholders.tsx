import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';

import { commonText } from '../../i18n/catalogues/common';
import { Card, Columns } from '../../ui/layout';
import { useColors, useText } from '../../ui/preferences';
import { radius } from '../../ui/tokens';
import { PLOT_HEIGHT } from '../../weather/chart/size';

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
  const hero = card([['30%', 16], ['65%', 84], ['55%', 18], ['100%', 56], ['85%', 40]], radius.hero);
  // prettier-ignore
  const hours = card([['40%', 22], ['100%', 40], ['100%', PLOT_HEIGHT], ['60%', 16]]);
  return (
    <View accessible role="progressbar" aria-label={useText(commonText).loading}>
      <Columns
        first={
          <>
            {hero}
            {card([['70%', 28]])}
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
