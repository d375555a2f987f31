import { flipSign } from '@windchill/core/input/number-text';
import {
  convertTyped,
  limitsIn,
  type Quantity,
  readQuantity,
  type Typed,
} from '@windchill/core/input/quantity';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { useColors, useFormat, useText } from './preferences';
import { Text } from './text';
import { TextField } from './text-field';
import { space, TARGET } from './tokens';
import { Touchable } from './touchable';
import { commonText } from '../i18n/catalogues/common';

interface NumberFieldProps<Unit> {
  label: string;
  quantity: Quantity<Unit>;
  /** The unit to show and type in, which may have changed since `value` was typed. */
  unit: Unit;
  symbol: string;
  value: Typed<Unit>;
  onChange: (value: Typed<Unit>) => void;
  onSubmit?: () => void;
  /** Also selects what it holds, so that typing replaces it. */
  autoFocus?: boolean;
}

/** A measured number, with its error beside it, and a ± button where it can be negative. */
export function NumberField<Unit>({
  label,
  quantity,
  unit,
  symbol,
  value,
  onChange,
  onSubmit,
  autoFocus,
}: NumberFieldProps<Unit>): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const text = useText(commonText);
  const input = useRef<TextInput>(null);

  const converted = convertTyped(quantity, value, unit);
  const shown = converted === null ? value.text : format.number(converted, 1);
  const [min, max] = limitsIn(quantity, unit);
  const { kind } = readQuantity(quantity, value);
  const errors: Partial<Record<typeof kind, string>> = {
    invalid: text.notANumber,
    outOfRange: text.outOfRange(format.number(min, 1), format.number(max, 1), symbol),
  };

  function changeSign(): void {
    onChange({ text: flipSign(shown), unit });
    input.current?.focus();
  }

  return (
    <TextField
      ref={input}
      large
      label={label}
      value={shown}
      onChangeText={(typed) => onChange({ text: typed, unit })}
      error={errors[kind]}
      inputMode="decimal"
      enterKeyHint="done"
      onSubmitEditing={onSubmit}
      autoFocus={autoFocus}
      selectTextOnFocus={autoFocus}
      autoComplete="off"
      autoCorrect={false}
      before={
        min < 0 && (
          <Touchable
            aria-label={text.changeSign}
            onPress={changeSign}
            style={[styles.sign, { backgroundColor: colors.background }]}
          >
            <Text size="large" weight="semibold" tone="accent" maxFontSizeMultiplier={1.4}>
              ±
            </Text>
          </Touchable>
        )
      }
      after={
        <Text size="secondary" tone="muted" style={styles.symbol}>
          {symbol}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  sign: { width: TARGET, height: TARGET, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
  symbol: { paddingRight: space.s, flexShrink: 0 },
});
