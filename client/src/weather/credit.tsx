import type { Present } from '@windchill/core/forecast/present';
import type { Attribution } from '@windchill/core/forecast/schema';
import type { ReactNode } from 'react';

import { Row } from '../ui/layout';
import { ExternalLink } from '../ui/link';
import { useFormat } from '../ui/preferences';
import { Text } from '../ui/text';
import { updatedLine } from './wording/reading';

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
