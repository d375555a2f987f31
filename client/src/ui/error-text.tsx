import type { ReactNode } from 'react';

import { Statement } from './statement';
import { Text } from './text';

/** Spoken as soon as it appears. */
export function ErrorText({ message }: { message: string }): ReactNode {
  return (
    <Statement says={message} live>
      <Text size="secondary" tone="danger">
        {message}
      </Text>
    </Statement>
  );
}
