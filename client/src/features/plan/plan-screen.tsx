import type { ReactNode } from 'react';

import { Frame } from '../../ui/screen';

export function PlanScreen(): ReactNode {
  return <Frame />;
}
