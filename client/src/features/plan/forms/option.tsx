import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { useColors, useFormat } from '../../../ui/preferences';
import { StatementButton } from '../../../ui/statement-button';
import { Text } from '../../../ui/text';
import { space, TARGET } from '../../../ui/tokens';

interface OptionProps {
  label: string;
  value: string;
  /** It holds an error, which must not be folded away. */
  faulty?: boolean;
  children: ReactNode;
}

/** An optional part of a form, folded to one line that tells its value. */
export function Option({ label, value, faulty, children }: OptionProps): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  if (faulty && !open) setOpen(true);
  return (
    <View style={[styles.option, { borderColor: colors.line }]}>
      <StatementButton
        says={format.aloud(label, value)}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.line}
      >
        <Row spread wrap style={styles.words}>
          <Text weight="semibold">{label}</Text>
          <Text size={14} tone="muted">
            {value}
          </Text>
        </Row>
        <Icon of={open ? ChevronUp : ChevronDown} size={18} tone="muted" />
      </StatementButton>
      {open && <View style={styles.fields}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  option: { borderTopWidth: 1 },
  line: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingVertical: space.xs,
  },
  words: { flex: 1, rowGap: 0 },
  fields: { gap: space.m, paddingBottom: space.m },
});
