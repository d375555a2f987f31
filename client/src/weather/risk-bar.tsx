import { CATEGORIES, type CategoryKey, severity } from '@windchill/core/exposure/exposure';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { guidanceText } from '../i18n/catalogues/guidance';
import { weatherText } from '../i18n/catalogues/weather';
import { listed } from '../i18n/format/format';
import { Icon } from '../ui/icon';
import { Row } from '../ui/layout';
import { useText } from '../ui/preferences';
import { Text } from '../ui/text';
import { radius, space, TARGET } from '../ui/tokens';
import { Touchable } from '../ui/touchable';

interface RiskBarProps {
  category: CategoryKey;
  ink: string;
  expanded: boolean;
  onPress: () => void;
}

/** The category on a scale of six, with how long bare skin lasts. Pressing it opens the advice. */
export function RiskBar({ category, ink, expanded, onPress }: RiskBarProps): ReactNode {
  const guidance = useText(guidanceText);
  const risk = useText(weatherText).risk[category];
  const time = guidance.freezeTime[category];
  const freezes = time && guidance.skinFreezes(time);
  return (
    <Touchable
      aria-label={listed(risk, freezes, guidance.whatToDo)}
      aria-expanded={expanded}
      onPress={onPress}
      style={styles.bar}
    >
      <Row gap="xs">
        {CATEGORIES.map((step) => (
          <View
            key={step}
            style={[
              styles.step,
              { backgroundColor: ink },
              severity(step) > severity(category) && styles.beyond,
            ]}
          />
        ))}
      </Row>
      <Row spread wrap>
        <Text weight="bold" color={ink}>
          {risk}
        </Text>
        <Row style={styles.more}>
          <Text size="secondary" color={ink}>
            {freezes ?? guidance.whatToDo}
          </Text>
          <Icon of={expanded ? ChevronDown : ChevronRight} size={15} color={ink} />
        </Row>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: TARGET, gap: space.s, paddingTop: 14 },
  step: { flex: 1, height: 5, borderRadius: radius.round },
  beyond: { opacity: 0.28 },
  more: { columnGap: 2, maxWidth: '100%', marginRight: -space.xs },
});
