import { createContext, type ReactNode, use, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './button';
import { Row } from './layout';
import { SchemeContext, useScheme } from './preferences';
import { Text } from './text';
import { palettes, radius, space } from './tokens';
import { useUndoKey } from './undo-key';

interface Toast {
  message: string;
  /** The way to undo what the message reports. */
  action?: { label: string; onPress: () => void };
}

const SHOWN_MS = 5_000;
const SHOWN_WITH_ACTION_MS = 12_000;
const CLEAR_OF_TABS = 76;

const ToastContext = createContext<(toast: Toast) => void>(() => undefined);

/** Gives the function that shows a passing message. A new one replaces the last. */
export function useToast(): (toast: Toast) => void {
  return use(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  // Newest first. Those that can be undone wait beneath each other, so that two stray swipes lose nothing.
  const [toasts, setToasts] = useState<Toast[]>([]);
  const show = useCallback(
    (next: Toast) => setToasts((shown) => [next, ...shown.filter(({ action }) => action)]),
    [],
  );
  const [toast] = toasts;
  const inverse = useScheme() === 'dark' ? 'light' : 'dark';
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToasts([]), toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const action = toast?.action;
  function undo(): void {
    setToasts(toasts.slice(1));
    action?.onPress();
  }
  useUndoKey(action && undo);

  return (
    <ToastContext value={show}>
      {children}
      <View role="status" style={[styles.layer, { bottom: bottom + CLEAR_OF_TABS }]}>
        {toast && (
          <SchemeContext value={inverse}>
            <Row
              spread
              wrap
              style={[styles.toast, { backgroundColor: palettes[inverse].card }, !action && styles.inert]}
            >
              <Text style={styles.message}>{toast.message}</Text>
              {action && <Button kind="plain" label={action.label} onPress={undo} />}
            </Row>
          </SchemeContext>
        )}
      </View>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: space.l,
    right: space.l,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: space.l,
    borderRadius: radius.control,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
  },
  inert: { pointerEvents: 'none' },
  message: { paddingVertical: 14 },
});
