import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, type StyleProp, View, type ViewStyle } from 'react-native';

export interface StatementProps {
  /** What a screen reader says in place of the children. */
  says: string;
  /** Also said whenever it appears or changes. */
  live?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Scattered numbers and labels that a screen reader should hear as one sentence. */
export function Statement({ says, live, style, children }: StatementProps): ReactNode {
  useEffect(() => {
    if (live && says) AccessibilityInfo.announceForAccessibility(says);
  }, [live, says]);
  return (
    <View accessible={says !== ''} aria-label={says} style={style}>
      {children}
    </View>
  );
}
