import type { ViewStyle } from 'react-native';

import { mapColors } from './surface/style';
import { useColors, useScheme } from '../../ui/preferences';

/** The look of whatever lies over the map. Its hairline shows where a dark ground swallows the shadow. */
export function useFloating(): ViewStyle {
  const { coast } = mapColors[useScheme()];
  return { backgroundColor: useColors().card, boxShadow: `0 0 0 1px ${coast}99, 0 1px 5px #0000002E` };
}
