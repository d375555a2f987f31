import type { ShownLimit } from '@windchill/core/plan/limit';

import { useUserData } from '../state/user/use-user-data';
import { useFormat } from '../ui/preferences';

/** The unit is the format's, not the setting's, so that a screen out of sight follows a change at low priority. */
export function useLimit(): ShownLimit | null {
  const limit = useUserData((data) => data.limit);
  const { tempUnit } = useFormat();
  return limit && { ...limit, unit: tempUnit };
}
