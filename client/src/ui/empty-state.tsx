import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { useColors } from './preferences';
import { Frame, Page } from './screen';
import { SettingsGear } from './settings-gear';
import { Text } from './text';
import { radius, space, TARGET } from './tokens';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  body?: string;
  heading?: 1 | 2;
  /** The ways forward. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, heading = 2, children }: EmptyStateProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.state}>
      <View style={[styles.badge, { backgroundColor: colors.card }]}>
        <Icon of={icon} size={36} tone="accent" />
      </View>
      <Text
        heading={heading}
        size={heading === 1 ? 'title' : 'large'}
        weight="bold"
        maxFontSizeMultiplier={1.5}
        center
      >
        {title}
      </Text>
      {body !== undefined && (
        <Text tone="muted" center>
          {body}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

/** An empty state that is the whole screen. */
export function MessageScreen({
  gear,
  ...props
}: Omit<EmptyStateProps, 'heading'> & { gear?: boolean }): ReactNode {
  return (
    <Frame>
      <Page>
        {gear && <SettingsGear style={styles.gear} />}
        <EmptyState {...props} heading={1} />
      </Page>
    </Frame>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 380,
    gap: space.s,
    paddingVertical: space.xl,
  },
  gear: { alignSelf: 'flex-end', marginTop: space.xs, marginBottom: -TARGET, zIndex: 1 },
  badge: { alignSelf: 'center', padding: space.xl, marginBottom: space.s, borderRadius: radius.hero },
  actions: { gap: space.s, marginTop: space.m },
});
