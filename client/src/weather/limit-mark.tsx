import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { briefText } from '../i18n/catalogues/plan-brief';
import { Row } from '../ui/layout';
import { useColors, useText } from '../ui/preferences';
import { Text } from '../ui/text';
import { radius, space } from '../ui/tokens';

/** The one mark for "past the limit": a stop sign, rimmed in the card's colour so that it stands on any other. */
export function LimitMark({ size = 20, style }: { size?: number; style?: StyleProp<ViewStyle> }): ReactNode {
  const { text, card } = useColors();
  return (
    <View testID="mark-past" style={style}>
      <Svg width={size} height={size} viewBox="0 0 20 20">
        <Path
          d="M6.3 1h7.4L19 6.3v7.4L13.7 19H6.3L1 13.7V6.3z"
          fill={text}
          stroke={card}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        <Path d="M6.5 10h7" stroke={card} strokeWidth={2} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

/** Says what the mark means. */
export function LimitKey(): ReactNode {
  const { past } = useText(briefText).verdict;
  return (
    <Row aria-hidden gap="xs" style={{ maxWidth: '100%' }}>
      <LimitMark size={16} />
      <Text size="fine" tone="muted">
        {past}
      </Text>
    </Row>
  );
}

/** The mark with its words, on a category's colour. */
export function LimitBadge({ label }: { label: string }): ReactNode {
  const { card } = useColors();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: card }]}>
      <LimitMark size={18} />
      <Text size="secondary" weight="semibold">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingLeft: 6,
    paddingRight: 10,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
});
