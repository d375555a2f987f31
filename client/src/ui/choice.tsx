import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { arrowKeys } from './arrow-keys';
import { useColors } from './preferences';
import { Text } from './text';
import { radius, space, TARGET } from './tokens';
import { Touchable } from './touchable';

interface ChoiceProps<T> {
  label: string;
  /** The label is then only spoken. */
  hideLabel?: boolean;
  /** Evens out options that need more than one row. */
  perRow?: number;
  options: readonly T[];
  value: T | undefined;
  nameOf: (option: T) => string;
  onChange: (option: T) => void;
}

/** One of a few, as a labelled segmented control. It belongs on a card. */
export function Choice<T extends string | number>({
  label,
  hideLabel,
  perRow,
  options,
  value,
  nameOf,
  onChange,
}: ChoiceProps<T>): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.choice, hideLabel && { flexGrow: options.length }]}>
      {!hideLabel && (
        <Text size="secondary" tone="muted">
          {label}
        </Text>
      )}
      <View
        role="radiogroup"
        aria-label={label}
        {...arrowKeys}
        style={[styles.group, { backgroundColor: colors.background }]}
      >
        {options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[
              styles.option,
              perRow !== undefined && { minWidth: `${99 / perRow}%` },
              option === value && { backgroundColor: colors.accent },
            ]}
          >
            <Text weight="semibold" tone={option === value ? 'onAccent' : 'text'} center>
              {nameOf(option)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: 6, maxWidth: '100%' },
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.control },
  option: {
    flexGrow: 1,
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.s,
    borderRadius: radius.control,
  },
});
