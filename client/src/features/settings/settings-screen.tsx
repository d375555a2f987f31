import type { ReactNode } from 'react';

import { Frame } from '../../ui/screen';

export function SettingsScreen(): ReactNode {
  return <Frame />;
}
