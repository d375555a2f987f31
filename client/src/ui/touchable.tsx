import type { ComponentProps, ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<ComponentProps<typeof Pressable>, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

/** Anything that can be pressed, and shows it. A button unless given another role. */
export function Touchable({ style, role = 'button', onPress, ...props }: TouchableProps): ReactNode {
  // react-native-web answers the space bar for buttons only.
  const keys = (role === 'radio' || role === 'checkbox' || role === 'switch' || role === 'tab') && {
    onKeyDown(event: { key: string; preventDefault(): void }): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress?.();
    },
  };
  return (
    <Pressable
      {...props}
      {...keys}
      role={role}
      onPress={onPress && (() => onPress())}
      style={({ pressed }) => [style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.6 } });
