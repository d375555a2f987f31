import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './button';
import { Icon } from './icon';
import { Row } from './layout';
import { useColors } from './preferences';
import { Statement } from './statement';
import { Text } from './text';
import { useTextScale } from './text-scale';
import { radius, space } from './tokens';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  /** Amber, for stale or offline data only. */
  stale?: boolean;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, message, stale, action }: BannerProps): ReactNode {
  const colors = useColors();
  const scale = useTextScale();
  const tone = stale ? 'stale' : 'text';
  return (
    <Row wrap style={[styles.banner, { backgroundColor: stale ? colors.staleBackground : colors.card }]}>
      <Statement says={message} live style={[styles.message, { flexBasis: 140 * scale }]}>
        <Icon of={icon} size={17} tone={tone} />
        <Text size="secondary" weight="semibold" tone={tone}>
          {message}
        </Text>
      </Statement>
      {action && <Button kind="plain" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.control, paddingHorizontal: space.m, justifyContent: 'flex-end' },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingVertical: 10,
  },
});
