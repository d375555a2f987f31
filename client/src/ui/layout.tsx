import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { useColors } from './preferences';
import { Text } from './text';
import { radius, space, WIDE } from './tokens';

export function useWide(): boolean {
  return useWindowDimensions().width >= WIDE;
}

interface RowProps extends ViewProps {
  gap?: keyof typeof space;
  /** Pushes the children to both ends. */
  spread?: boolean;
  /** Lets children drop to a new line, as long text and large type need. */
  wrap?: boolean;
}

export function Row({ gap = 's', spread, wrap, style, ...props }: RowProps): ReactNode {
  return (
    <View
      {...props}
      style={[styles.row, { columnGap: space[gap] }, spread && styles.spread, wrap && styles.wrap, style]}
    />
  );
}

/** Takes the room that its siblings leave. */
export function Fill({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.fill, style]} />;
}

interface CardProps extends ViewProps {
  title?: string;
  /** Stands opposite the title. */
  aside?: ReactNode;
}

export function Card({ title, aside, style, children, ...props }: CardProps): ReactNode {
  const colors = useColors();
  return (
    <View {...props} style={[styles.card, { backgroundColor: colors.card }, style]}>
      {title !== undefined && (
        <Row spread wrap>
          <Text heading={2} size={16} weight="semibold">
            {title}
          </Text>
          {aside}
        </Row>
      )}
      {children}
    </View>
  );
}

/** Side by side on a wide screen, and otherwise one below the other. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }): ReactNode {
  const wide = useWide();
  return (
    <View style={[styles.stack, wide && styles.columns]}>
      <View style={[styles.stack, wide && styles.fill]}>{first}</View>
      <View style={[styles.stack, wide && styles.fill]}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', rowGap: space.xs },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  card: { borderRadius: radius.card, padding: space.l, gap: space.m },
  stack: { gap: space.m },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: space.l },
});
