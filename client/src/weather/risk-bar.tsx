import { CATEGORIES, type CategoryKey, severity } from '@windchill/core/exposure/exposure';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Summary } from './wording/limit';

import { guidanceText } from '../i18n/catalogues/guidance';
import { listed } from '../i18n/format/format';
import { Icon } from '../ui/icon';
import { Fill, Row } from '../ui/layout';
import { useText } from '../ui/preferences';
import { StatementButton } from '../ui/statement-button';
import { Text } from '../ui/text';
import { radius, space, TARGET } from '../ui/tokens';
import { unbroken } from '../ui/unbroken';

interface RiskBarProps {
  category: CategoryKey | null;
  advice: Summary;
  ink: string;
  expanded: boolean;
  onPress: () => void;
  /** Further lines, which a screen reader has heard with the number. */
  children: ReactNode;
}

/** The category on a scale of six, how long bare skin lasts, and what to wear. Pressing it opens all the advice. */
export function RiskBar({ category, advice, ink, expanded, onPress, children }: RiskBarProps): ReactNode {
  const { whatToDo } = useText(guidanceText);
  return (
    <StatementButton
      says={listed(advice.title, advice.detail, whatToDo)}
      aria-expanded={expanded}
      onPress={onPress}
      style={styles.bar}
    >
      {category && (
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
      )}
      <Row gap="xs" style={styles.advice}>
        <Fill style={styles.lines}>
          <Text size="heading" weight="bold" color={ink} style={styles.title}>
            {unbroken(advice.title)}
          </Text>
          <Text color={ink}>{advice.detail}</Text>
          {children}
        </Fill>
        <Icon of={expanded ? ChevronDown : ChevronRight} size={18} color={ink} />
      </Row>
    </StatementButton>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: TARGET, gap: space.s, paddingTop: space.m },
  step: { flex: 1, height: 5, borderRadius: radius.round },
  beyond: { opacity: 0.28 },
  advice: { marginRight: -space.s },
  lines: { gap: 3 },
  title: { letterSpacing: -0.3 },
});
