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
  /** Shows only the provider's name, where buttons share the line. */
  brief?: boolean;
}

const BEFORE_THE_NAME = /^.* data (?:by|from) /;

/** Each source's age, amber when stale, and the link that its licence demands wherever its data is shown. */
export function Credit({ view, sources, brief }: CreditProps): ReactNode {
  const format = useFormat();
  const shown = sources ?? view.sources;
  return shown.map((source, index) => (
    <Row key={index} wrap style={{ rowGap: 0, columnGap: 3 }}>
      <Text size="fine" tone={ageOf(source, view.now.ms).stale ? 'stale' : 'muted'}>
        {dotted(
          shown.length > 1 && sourceScope(source, view, format),
          updatedLine(source, view.now.ms, format),
        )}
      </Text>
      <Text aria-hidden size="fine" tone="muted">
        ·
      </Text>
      <ExternalLink
        {...source.attribution}
        shown={brief ? source.attribution.text.replace(BEFORE_THE_NAME, '') : undefined}
      />
    </Row>
  ));
}
