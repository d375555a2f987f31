import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { StatementProps } from './statement';

/** A browser's screen reader ignores a label on a plain element, so the sentence is text that is not drawn. */
export function Statement({ says, live, style, children }: StatementProps): ReactNode {
  return (
    <>
      {/* Left to wrap, each of its letters would be laid out as a line. */}
      <Text role={live ? 'status' : undefined} numberOfLines={1} style={styles.unseen}>
        {says}
      </Text>
      {children !== undefined && (
        <View aria-hidden style={style}>
          {children}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0, userSelect: 'none' },
});
