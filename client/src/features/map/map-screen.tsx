import type { ReactNode } from 'react';

import { Frame } from '../../ui/screen';

export function MapScreen(): ReactNode {
  return <Frame />;
}
