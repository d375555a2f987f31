import { useIsFocused } from 'expo-router';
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

interface Shown {
  notice?: Toast;
  undoable?: Toast;
  undo?: () => void;
}

const NOTICE_MS = 5_000;
const UNDO_MS = 12_000;

const ShowContext = createContext<(toast: Toast) => void>(() => undefined);
const ShownContext = createContext<Shown>({});

/** Gives the function that shows a passing message. A plain one replaces the last plain one, and never an Undo. */
export function useToast(): (toast: Toast) => void {
  return use(ShowContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [notice, setNotice] = useState<Toast>();
  // Newest first. They wait beneath each other, so that two stray swipes lose nothing.
  const [undoables, setUndoables] = useState<Toast[]>([]);
  const [undoable] = undoables;

  const show = useCallback((toast: Toast) => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    setNotice(toast.action ? undefined : toast);
    if (toast.action) setUndoables((earlier) => [toast, ...earlier]);
  }, []);

  useEffect(() => {
    const timer = notice && setTimeout(() => setNotice(undefined), NOTICE_MS);
    return () => clearTimeout(timer);
  }, [notice]);
  useEffect(() => {
    const timer = undoable && setTimeout(() => setUndoables([]), UNDO_MS);
    return () => clearTimeout(timer);
  }, [undoable]);

  function undo(): void {
    setUndoables(undoables.slice(1));
    if (undoables[1]) AccessibilityInfo.announceForAccessibility(undoables[1].message);
    undoable?.action?.onPress();
  }
  useUndoKey(undoable && undo);

  return (
    <ShowContext value={show}>
      <ShownContext value={{ notice, undoable, undo }}>{children}</ShownContext>
    </ShowContext>
  );
}

/** The toasts, under the screen in sight. They take room of their own, so that they cover no control. */
export function Toasts({ aboveTabs }: { aboveTabs?: boolean }): ReactNode {
  const { notice, undoable, undo } = use(ShownContext);
  const inverse = useScheme() === 'dark' ? 'light' : 'dark';
  const { bottom } = useSafeAreaInsets();
  if (!useIsFocused()) return null;

  const row = (toast: Toast | undefined): ReactNode =>
    toast && (
      <Row spread wrap style={[styles.toast, { backgroundColor: palettes[inverse].card }]}>
        <Text style={styles.message}>{toast.message}</Text>
        {toast.action && undo && <Button kind="plain" label={toast.action.label} onPress={undo} />}
      </Row>
    );
  return (
    <View role="status" style={(notice || undoable) && [styles.dock, !aboveTabs && { marginBottom: bottom }]}>
      <SchemeContext value={inverse}>
        {row(notice)}
        {row(undoable)}
      </SchemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { alignItems: 'center', gap: space.xs, paddingHorizontal: space.l, paddingVertical: space.s },
  toast: { width: '100%', maxWidth: 480, paddingHorizontal: space.l, borderRadius: radius.control },
  message: { paddingVertical: 14 },
});
