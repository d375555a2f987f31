import type { Plan } from '@windchill/core/plan/plan';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { DayAxis, HourAxis } from './axes';
import { cellsOf } from './cells';
import { GridLegend } from './grid-legend';
import { HourReadout } from './hour-readout';
import { Picker } from './picker';
import { Picture } from './picture';
import { HEADROOM, ROW_HEIGHT } from './shapes';
import { cellWords, gridSummary } from './words';
import { planText } from '../../../i18n/catalogues/plan';
import { Card } from '../../../ui/layout';
import { useFormat, useText } from '../../../ui/preferences';
import { Text } from '../../../ui/text';
import { useTextScale } from '../../../ui/text-scale';
import { LABEL_SCALE } from '../../../weather/chart/size';
import { dayLines } from '../wording';

const DAY_LABEL_WIDTH = 50;
/** That of a common phone. The picture is stretched from it until it has been measured, so it shows at once. */
const USUAL_WIDTH = 276;

export function GridCard({ plan }: { plan: Plan }): ReactNode {
  const format = useFormat();
  const text = useText(planText);
  const scale = useTextScale();
  const [width, setWidth] = useState(USUAL_WIDTH);
  const [chosenMs, setChosenMs] = useState<number>();

  const { days, limit, now } = plan;
  const cells = cellsOf(days);
  const chosen = cells.find(({ slot }) => slot.at.ms === chosenMs) ?? cells[0];
  if (!chosen) return null;
  const words = cellWords(chosen, plan, format);
  const says = format.aloud(words.title, words.detail);
  const height = HEADROOM + days.length * ROW_HEIGHT;

  return (
    <Card title={text.tenDays}>
      <HourReadout cell={chosen} words={words} limit={limit} />
      <View style={{ paddingLeft: DAY_LABEL_WIDTH * Math.min(scale, LABEL_SCALE) }}>
        <DayAxis days={days} now={now} />
        <HourAxis width={width} />
        {/* A screen that is out of sight measures zero, and keeps what it had. */}
        <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
          <View aria-hidden>
            <Picture cells={cells} limit={limit} width={width} height={height} />
          </View>
          <Picker
            cells={cells}
            chosen={chosen}
            onChoose={({ slot }) => setChosenMs(slot.at.ms)}
            width={width}
            summary={gridSummary(plan, format)}
            says={says}
          />
        </View>
      </View>
      <GridLegend cells={cells} anyPast={days.some(({ verdict }) => verdict === 'past')} />
      {limit && <Text size="secondary">{dayLines(plan, format).join('\n')}</Text>}
    </Card>
  );
}
