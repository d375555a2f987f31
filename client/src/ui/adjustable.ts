import { Platform, type ViewProps } from 'react-native';

const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  Home: -Infinity,
  End: Infinity,
};

export interface Adjustable {
  label: string;
  /** From 0 to `last`. */
  index: number;
  last: number;
  spoken: string;
  onChange: (index: number) => void;
}

/** The props that make a view a slider for keyboards and screen readers. */
export function adjustable({ label, index, last, spoken, onChange }: Adjustable): ViewProps {
  const step = (by: number): void => onChange(Math.max(0, Math.min(last, index + by)));
  return {
    accessible: true,
    focusable: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': last,
    'aria-valuenow': index,
    'aria-valuetext': spoken,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1),
    ...(Platform.OS === 'web' && {
      onKeyDown(event: { key: string; preventDefault(): void }): void {
        const by = KEY_STEPS[event.key];
        if (!by) return;
        event.preventDefault();
        step(by);
      },
    }),
  };
}
