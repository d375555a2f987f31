import type { ReactNode } from 'react';

import { Statement } from './statement';
import type { StatementButtonProps } from './statement-button';
import { Touchable } from './touchable';

/** Named by its content, since an `aria-label` must repeat the visible text word for word (WCAG 2.5.3). */
export function StatementButton({ says, children, ...props }: StatementButtonProps): ReactNode {
  return (
    <Touchable {...props}>
      <Statement says={says} style={{ display: 'contents' }}>
        {children}
      </Statement>
    </Touchable>
  );
}
