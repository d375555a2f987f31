import { type ReactNode, type Ref, useId, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { Row } from './layout';
import { useColors, useScheme } from './preferences';
import { Statement } from './statement';
import { Text } from './text';
import { APP_TEXT_SCALE } from './text-scale';
import { fontSize, radius, space } from './tokens';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** The label is then only spoken, for a field whose purpose is plain. */
  hideLabel?: boolean;
  error?: string;
  large?: boolean;
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  error,
  large,
  before,
  after,
  ...input
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const scheme = useScheme();
  const errorId = useId();
  const [focused, setFocused] = useState(false);
  const edge = colors[error ? 'danger' : focused ? 'accent' : 'muted'];
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text aria-hidden size="secondary" tone="muted">
          {label}
        </Text>
      )}
      <Row
        style={[
          styles.box,
          { backgroundColor: colors.card, borderColor: edge },
          focused && { boxShadow: `0 0 0 1px ${edge}` },
        ]}
      >
        {before}
        <TextInput
          {...input}
          {...(error && { 'aria-invalid': true, 'aria-describedby': errorId })}
          aria-label={label}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[
            styles.input,
            large && styles.large,
            { color: colors.text, fontSize: (large ? fontSize.large : fontSize.heading) * APP_TEXT_SCALE },
          ]}
        />
        {after}
      </Row>
      {error !== undefined && (
        <Statement says={`${label}. ${error}`} live>
          <Text id={errorId} size="secondary" tone="danger">
            {error}
          </Text>
        </Statement>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { borderWidth: 1, borderRadius: radius.control, paddingHorizontal: space.xs, columnGap: 0 },
  // The box around the input shows its focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: space.s,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  large: { fontWeight: '600' },
});
