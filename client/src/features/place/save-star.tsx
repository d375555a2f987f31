import type { Place } from '@windchill/core/place';
import { isAt } from '@windchill/core/user-data';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';

import { useStore } from '../../state/store-context';
import { useUserData } from '../../state/use-user-data';
import { placeText } from '../../text/place';
import { IconButton } from '../../ui/button';
import { useText } from '../../ui/preferences';
import { useSaveToasts } from '../../ui/save-toasts';

export function SaveStar({ place }: { place: Place }): ReactNode {
  const { places } = useStore();
  const text = useText(placeText);
  const toasts = useSaveToasts();
  const saved = useUserData((data) => data.saved.find((each) => isAt(each, place)));
  return (
    <IconButton
      label={saved ? text.unsavePlace : text.savePlace}
      icon={Star}
      tone="accent"
      filled={saved !== undefined}
      onPress={() =>
        saved ? toasts.removed(saved.name, places.remove(saved.id)) : toasts.saved(places.save(place))
      }
    />
  );
}
