import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useFormat } from '../../ui/preferences';
import { Statement } from '../../ui/statement';
import { Text } from '../../ui/text';
import { useTextScale } from '../../ui/text-scale';
import { space } from '../../ui/tokens';
import type { Summary } from '../../weather/wording/limit';

interface AnswerRowProps {
  answer: Summary;
  /** Spoken before the answer. */
  subject?: string;
  /** Not the card's main answer. */
  minor?: boolean;
  /** Stands opposite the words, which must say all that it shows. */
  children?: ReactNode;
}

export function AnswerRow({
  answer: { title, detail },
  subject,
  minor,
  children,
}: AnswerRowProps): ReactNode {
  const format = useFormat();
  const scale = useTextScale();
  const says = format.aloud(subject, title, detail);
  // A browser announces only changes. A phone would also read out every card on arrival.
  const [saidFirst] = useState(says);
  return (
    <Statement says={says} live={!minor && (Platform.OS === 'web' || says !== saidFirst)} style={styles.row}>
      <View style={[styles.words, { flexBasis: 130 * scale }]}>
        <Text size={minor ? 'body' : 'heading'} weight={minor ? 'semibold' : 'bold'}>
          {title}
        </Text>
        {detail !== '' && (
          <Text size="secondary" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </Statement>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.m, rowGap: space.xs },
  words: { flexGrow: 1, flexShrink: 1 },
});
