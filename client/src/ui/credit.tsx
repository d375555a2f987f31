import type { Attribution } from '@windchill/core/forecast';
import type { Present } from '@windchill/core/present';
import type { ReactNode } from 'react';

import { Row } from './layout';
import { ExternalLink } from './link';
import { useFormat } from './preferences';
import { Text } from './text';
import { updatedLine } from '../text/weather';

/** A forecast's age, amber when stale, and the link that its licence demands wherever it is shown. */
export function Credit({ attribution, present }: { attribution: Attribution; present: Present }): ReactNode {
  const format = useFormat();
  return (
    <Row wrap style={{ rowGap: 0 }}>
      <Text size="fine" tone={present.stale ? 'stale' : 'muted'}>
        {updatedLine(present, format)}
      </Text>
      <ExternalLink {...attribution} />
    </Row>
  );
}
