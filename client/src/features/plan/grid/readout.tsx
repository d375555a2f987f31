import { type ShownLimit, verdictOf } from '@windchill/core/plan/limit';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Cell } from './cells';
import { dayText } from '../../../i18n/catalogues/day';
import { Icon } from '../../../ui/icon';
import { Fill } from '../../../ui/layout';
import { useColors, useFormat, useText } from '../../../ui/preferences';
import { StatementButton } from '../../../ui/statement-button';
import { Text } from '../../../ui/text';
import { useTextScale } from '../../../ui/text-scale';
import { radius, space } from '../../../ui/tokens';
import type { Summary } from '../../../weather/wording/limit';
import { MarkedPill } from '../marked-pill';

/** From this text size the words need the pill's room. */
const CROWDED_SCALE = 1.5;

export function Readout({
  cell,
  answer,
  limit,
}: {
  cell: Cell;
  answer: Summary;
  limit: ShownLimit | null;
}): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const { hourList } = useText(dayText);
  const scale = useTextScale();
  // It never shrinks, or the picture under it would jump to and fro as its lines wrap.
  const [minHeight, setMinHeight] = useState(72);
  return (
    <StatementButton
      testID="grid-readout"
      says={format.aloud(answer.title, answer.detail, hourList)}
      onPress={() => router.navigate(`/day/${cell.date}`)}
      onLayout={({ nativeEvent }) => setMinHeight(Math.max(minHeight, Math.floor(nativeEvent.layout.height)))}
      style={[styles.readout, { minHeight, backgroundColor: colors.background }]}
    >
      {scale < CROWDED_SCALE && (
        <MarkedPill exposure={cell.slot.hour} verdict={verdictOf([cell.slot], limit)} />
      )}
      <Fill>
        <Text weight="semibold">{answer.title}</Text>
        <Text size="secondary" tone="muted">
          {answer.detail}
        </Text>
      </Fill>
      <Icon of={ChevronRight} tone="muted" />
    </StatementButton>
  );
}

const styles = StyleSheet.create({
  readout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.s,
    paddingLeft: space.m,
    borderRadius: radius.control,
  },
});
