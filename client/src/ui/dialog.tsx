import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from './layout';
import { useColors } from './preferences';
import { useFocusReturn } from './screen-focus';
import { Text } from './text';
import { useTextScale } from './text-scale';
import { space } from './tokens';

interface DialogProps {
  title: string;
  /** Called for Escape, Android's back button and a tap outside. */
  onClose: () => void;
  /** Holds typed text, so a stray tap outside does not close it. */
  form?: boolean;
  children: ReactNode;
}

/** Shown while its screen is. `Modal` moves focus in and keeps it there. */
export function Dialog({ title, onClose, form, children }: DialogProps): ReactNode {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  // Large text takes the margins' room, so that a long word stays whole.
  const tight = useTextScale() > 1.5;
  useFocusReturn();
  return (
    <Modal
      visible={useIsFocused()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.center,
            tight && { paddingHorizontal: space.xs },
            { paddingTop: top + space.l, paddingBottom: bottom + space.l },
          ]}
        >
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => !form}
            onResponderRelease={onClose}
          />
          <Card
            style={[styles.dialog, tight && { paddingHorizontal: space.m }]}
            onAccessibilityEscape={onClose}
          >
            <Text heading={2} size="heading" weight="bold">
              {title}
            </Text>
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  center: { flexGrow: 1, justifyContent: 'center', alignItems: 'center', paddingHorizontal: space.l },
  dialog: { width: '100%', maxWidth: 420, padding: space.xl },
});
