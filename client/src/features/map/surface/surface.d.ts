import type { ReactNode } from 'react';

import type { SurfaceProps } from './contract';

/** Apple's map on iOS. On Android that library needs a Google key and reports to Google, so it has MapLibre. */
export function Surface(props: SurfaceProps): ReactNode;
