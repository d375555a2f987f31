import { ageOf, type Source } from '@windchill/core/forecast/source';
import type { View } from '@windchill/core/forecast/view';
import type { ReactNode } from 'react';

import { sourceScope, updatedLine } from './wording/source';
import { dotted } from '../i18n/format/format';
import { Row } from '../ui/layout';
import { ExternalLink } from '../ui/link';
import { useFormat } from '../ui/preferences';
import { Text } from '../ui/text';

interface CreditProps {
  view: View;
  /** Where only some of the view's hours are shown, theirs. */
  sources?: readonly Source[];
}

/** Each source's age, amber when stale, and the link that its licence demands wherever its data is shown. */
export function Credit({ view, sources }: CreditProps): ReactNode {
  const format = useFormat();
  const shown = sources ?? view.sources;
  return shown.map((source, index) => (
    <Row key={index} wrap style={{ rowGap: 0 }}>
      <Text size="fine" tone={ageOf(source, view.now.ms).stale ? 'stale' : 'muted'}>
        {dotted(
          shown.length > 1 && sourceScope(source, view, format),
          updatedLine(source, view.now.ms, format),
        )}
      </Text>
      <ExternalLink {...source.attribution} />
    </Row>
  ));
}
