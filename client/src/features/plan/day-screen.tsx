import type { ReactNode } from 'react';

import { Frame } from '../../ui/screen';

export function DayScreen(): ReactNode {
  return <Frame />;
}
