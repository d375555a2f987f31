import type { ReactNode } from 'react';

import { Frame } from '../../ui/screen';

export function WidgetScreen(): ReactNode {
  return <Frame />;
}
