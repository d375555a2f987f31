import type { ReactNode } from 'react';

import { Frame } from '../../ui/screen';

export function SavedScreen(): ReactNode {
  return <Frame />;
}
