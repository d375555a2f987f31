import type { ShownLimit } from '@windchill/core/plan/limit';

import { useUserData } from './use-user-data';

export function useLimit(): ShownLimit | null {
  return useUserData(({ limit, settings }) => limit && { ...limit, unit: settings.tempUnit });
}
