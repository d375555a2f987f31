import type { ComponentProps, ReactNode } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { useColors } from './preferences';
import { APP_TEXT_SCALE } from './text-scale';
import { fontSize, type Palette } from './tokens';

export interface TextProps extends ComponentProps<typeof NativeText> {
  size?: keyof typeof fontSize | number;
  weight?: 'regular' | 'semibold' | 'bold';
  tone?: keyof Palette;
  /** For text on a category's colour. */
  color?: string;
  /** Makes it a heading of this level. */
  heading?: 1 | 2 | 3;
  center?: boolean;
}

export function Text({
  size = 'body',
  weight = 'regular',
  tone = 'text',
  color,
  heading,
  center,
  style,
  maxFontSizeMultiplier = 2,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const points =
    (typeof size === 'number' ? size : fontSize[size]) * Math.min(APP_TEXT_SCALE, maxFontSizeMultiplier ?? 2);
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...props}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        styles.base,
        styles[weight],
        center && styles.center,
        {
          color: color ?? colors[tone],
          fontSize: points,
          lineHeight: Math.round(points * (points > 40 ? 1.1 : 1.3)),
        },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { fontVariant: ['tabular-nums'], flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  regular: { fontWeight: '400' },
  semibold: { fontWeight: '600' },
  bold: { fontWeight: '700' },
  center: { textAlign: 'center' },
});
