import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from './preferences';
import type { Palette } from './tokens';

interface IconProps {
  /** Import it from `lucide-react-native/icons/…`: the package's index would bundle every icon. */
  of: LucideIcon;
  size?: number;
  tone?: keyof Palette;
  color?: string;
  filled?: boolean;
  strokeWidth?: number;
}

/** Decoration only: whatever it means is also said in text or a label. */
export function Icon({
  of: Shape,
  size = 20,
  tone = 'text',
  color,
  filled,
  strokeWidth = 2,
}: IconProps): ReactNode {
  const colors = useColors();
  const ink = color ?? colors[tone];
  return (
    <View aria-hidden>
      <Shape size={size} color={ink} strokeWidth={strokeWidth} fill={filled ? ink : 'none'} />
    </View>
  );
}
