import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon } from './icon';
import { useColors } from './preferences';
import { Text } from './text';
import { type Palette, radius, space, TARGET } from './tokens';
import { Touchable } from './touchable';

const looks = {
  primary: { fill: 'accent', ink: 'onAccent' },
  /** On a card. */
  secondary: { fill: 'background', ink: 'accent' },
  /** On the page's background. */
  raised: { fill: 'card', ink: 'accent' },
  danger: { fill: 'danger', ink: 'onAccent' },
  plain: { fill: null, ink: 'accent' },
} satisfies Record<string, { fill: keyof Palette | null; ink: keyof Palette }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof looks;
  icon?: LucideIcon;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, kind = 'primary', icon, style, ...props }: ButtonProps): ReactNode {
  const colors = useColors();
  const { fill, ink } = looks[kind];
  return (
    <Touchable
      {...props}
      style={[styles.button, fill ? { backgroundColor: colors[fill] } : styles.plain, style]}
    >
      {icon && <Icon of={icon} size={18} tone={ink} />}
      <Text weight="semibold" tone={ink} center>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'disabled' | 'style'> {
  icon: LucideIcon;
  tone?: keyof Palette;
  filled?: boolean;
  /** A spinner takes the icon's place. */
  busy?: boolean;
  role?: 'switch';
  'aria-checked'?: boolean;
}

export function IconButton({
  label,
  icon,
  tone = 'text',
  filled,
  busy,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      {...props}
      aria-label={label}
      aria-busy={busy}
      style={[styles.round, { backgroundColor: colors.card }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        <Icon of={icon} size={21} tone={tone} filled={filled} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.control,
    maxWidth: '100%',
  },
  plain: { minHeight: TARGET, minWidth: TARGET, paddingHorizontal: space.s },
  round: {
    width: TARGET,
    height: TARGET,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
