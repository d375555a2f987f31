import type { ReactNode } from 'react';

import { Frame } from '../../ui/screen';

export function SettingsPageScreen(): ReactNode {
  return <Frame />;
}
