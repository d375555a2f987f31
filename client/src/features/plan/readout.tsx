import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { dayText } from '../../i18n/catalogues/day';
import { Icon } from '../../ui/icon';
import { Fill } from '../../ui/layout';
import { useColors, useFormat, useText } from '../../ui/preferences';
import { StatementButton, type StatementButtonProps } from '../../ui/statement-button';
import { Text } from '../../ui/text';
import { radius, space } from '../../ui/tokens';
import type { Summary } from '../../weather/wording/limit';

/** The chosen cell in words, after its children. It leads to that hour. */
export function Readout({
  title,
  detail,
  style,
  children,
  ...button
}: Summary & Partial<StatementButtonProps>): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const { hourList } = useText(dayText);
  return (
    <StatementButton
      {...button}
      says={format.aloud(title, detail, hourList)}
      style={[styles.readout, { backgroundColor: colors.background }, style]}
    >
      {children}
      <Fill>
        <Text weight="semibold">{title}</Text>
        <Text size="secondary" tone="muted">
          {detail}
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
