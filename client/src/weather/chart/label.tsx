import type { ReactNode } from 'react';

import { LABEL_SCALE } from './size';
import { Text, type TextProps } from '../../ui/text';
import { useTextScale } from '../../ui/text-scale';

export const LABEL_HEIGHT = 17;
const LETTER_WIDTH = 6.8;

/** A generous guess at a label's width, since text cannot be measured before it is drawn. */
export function useLabelWidth(): (label: string) => number {
  const scale = Math.min(useTextScale(), LABEL_SCALE);
  return (label) => (label.length + 0.5) * LETTER_WIDTH * scale;
}

interface LabelProps extends TextProps {
  left: number;
  top: number;
  width: number;
}

export function Label({ left, top, width, ...text }: LabelProps): ReactNode {
  return (
    <Text
      size={11}
      tone="muted"
      center
      maxFontSizeMultiplier={LABEL_SCALE}
      {...text}
      style={{ position: 'absolute', left, top, width }}
    />
  );
}
