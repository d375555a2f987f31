import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';

import { useFormat } from '../../ui/preferences';
import { Statement } from '../../ui/statement';
import { Text } from '../../ui/text';
import type { Summary } from '../../weather/wording/limit';

/** A card's result in two lines, announced when it changes. */
export function Finding({ title, detail }: Summary): ReactNode {
  const says = useFormat().aloud(title, detail);
  // A browser announces only changes. A phone would also read out every card on arrival.
  const [saidFirst] = useState(says);
  return (
    <Statement says={says} live={Platform.OS === 'web' || says !== saidFirst}>
      <Text weight="semibold">{title}</Text>
      <Text size="secondary" tone="muted">
        {detail}
      </Text>
    </Statement>
  );
}
