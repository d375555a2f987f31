import type { ComponentProps, ReactNode } from 'react';

import { Touchable } from './touchable';

export interface StatementButtonProps extends ComponentProps<typeof Touchable> {
  /** What a screen reader says in place of the children. */
  says: string;
  children: ReactNode;
}

/** Scattered numbers and labels that are heard as one sentence, and can be pressed. */
export function StatementButton({ says, ...props }: StatementButtonProps): ReactNode {
  return <Touchable {...props} aria-label={says} />;
}
