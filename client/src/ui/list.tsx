import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Icon } from './icon';
import { Fill } from './layout';
import { useColors } from './preferences';
import { Text } from './text';
import { type Palette, radius, space } from './tokens';
import { Touchable } from './touchable';

export function ListCard({ children, ...props }: ViewProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      {/* Shifted up, to hide the rule above the first row. */}
      <View {...props} style={styles.rows}>
        {children}
      </View>
    </View>
  );
}

interface ListRowProps extends Omit<ComponentProps<typeof Touchable>, 'children'> {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  tone?: keyof Palette;
  iconTone?: keyof Palette;
  after?: ReactNode;
}

export function ListRow({
  title,
  detail,
  icon,
  tone,
  iconTone = tone ?? 'accent',
  after,
  style,
  ...props
}: ListRowProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable {...props} style={[styles.row, { borderColor: colors.line }, style]}>
      {icon && <Icon of={icon} tone={iconTone} />}
      <Fill>
        <Text size={16} weight={detail ? 'semibold' : 'regular'} tone={tone}>
          {title}
        </Text>
        {detail ? (
          <Text size="secondary" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Fill>
      {after}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden' },
  rows: { marginTop: -1 },
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: 10,
    borderTopWidth: 1,
  },
});
