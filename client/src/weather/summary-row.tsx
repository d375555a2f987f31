import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../ui/preferences';
import { StatementButton, type StatementButtonProps } from '../ui/statement-button';
import { Text } from '../ui/text';
import { useTextScale } from '../ui/text-scale';
import { space } from '../ui/tokens';
import type { RowWords } from './wording/next-up';

/** From this text size the words need the icon's room. */
const CROWDED_SCALE = 1.5;

interface SummaryRowProps extends RowWords, StatementButtonProps {
  icon?: ReactNode;
}

/** A reading or a time outside in two lines, under a rule. Its children stand opposite the words. */
export function SummaryRow({ icon, title, detail, style, children, ...button }: SummaryRowProps): ReactNode {
  const colors = useColors();
  const scale = useTextScale();
  return (
    <StatementButton {...button} style={[styles.row, { borderColor: colors.line }, style]}>
      {scale < CROWDED_SCALE && icon}
      <View style={[styles.words, { flexBasis: 105 * scale }]}>
        <Text weight="semibold">{title}</Text>
        {detail !== '' && (
          <Text size="secondary" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </StatementButton>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 10,
    rowGap: space.s,
    paddingVertical: 10,
    borderTopWidth: 1,
  },
  words: { flexGrow: 1, flexShrink: 1 },
});
