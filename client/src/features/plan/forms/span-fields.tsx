import { readDailySpan, readTimeOfDay } from '@windchill/core/input/time-text';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { TypedSpan } from './routine-draft';
import { formText } from '../../../i18n/catalogues/plan-forms';
import { Row } from '../../../ui/layout';
import { useFormat, useText } from '../../../ui/preferences';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { useTextScale } from '../../../ui/text-scale';
import { space } from '../../../ui/tokens';
import { fullSpanLine } from '../wording';

interface SpanFieldsProps {
  form: { draft: TypedSpan; tried: boolean; edit(change: Partial<TypedSpan>): void };
  endOptional?: boolean;
  /** What is wrong with an end that reads well as a time. */
  endError?: string;
  onSubmit: () => void;
}

/** Two times of day, and under them how they were understood, where that adds anything. */
export function SpanFields({ form, endOptional, endError, onSubmit }: SpanFieldsProps): ReactNode {
  const format = useFormat();
  const text = useText(formText);
  const scale = useTextScale();
  const { from, to } = form.draft;
  const span = readDailySpan(from, to);
  const understood = span && fullSpanLine(span, format);
  const badEnd = readTimeOfDay(to) === null && !(endOptional && to.trim() === '');
  const fields = [
    { name: 'from', label: text.from, error: readTimeOfDay(from) === null ? text.badTime : undefined },
    { name: 'to', label: endOptional ? text.toOptional : text.to, error: badEnd ? text.badTime : endError },
  ] as const;
  return (
    <>
      <Row wrap gap="m" style={styles.fields}>
        {fields.map(({ name, label, error }) => (
          <View key={name} style={[styles.field, { flexBasis: 112 * scale }]}>
            <TextField
              label={label}
              value={form.draft[name]}
              onChangeText={(typed) => form.edit({ [name]: typed })}
              error={form.tried ? error : undefined}
              // Number pads lack the colon, "h" and "pm". Only iOS has a keyboard that opens on its digits.
              keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default'}
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              enterKeyHint="done"
              onSubmitEditing={onSubmit}
            />
          </View>
        ))}
      </Row>
      {understood && understood !== (to ? `${from}–${to}` : from) && (
        <Text size="secondary" tone="muted">
          {understood}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start', rowGap: space.m },
  field: { flexGrow: 1, flexShrink: 1 },
});
