import type { Place } from '@windchill/core/places/place';
import { savedAt } from '@windchill/core/user/user-data';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';

import { placeText } from '../../i18n/catalogues/place';
import { useStore } from '../../state/store-context';
import { useUserData } from '../../state/user/use-user-data';
import { IconButton } from '../../ui/button';
import { useText } from '../../ui/preferences';
import { useSaveToasts } from '../../ui/save-toasts';

export function SaveStar({ place }: { place: Place }): ReactNode {
  const { places } = useStore();
  const text = useText(placeText);
  const toasts = useSaveToasts();
  const saved = useUserData((data) => savedAt(data.saved, place));
  return (
    <IconButton
      label={saved ? text.unsavePlace : text.savePlace}
      icon={Star}
      tone={saved ? 'accent' : 'text'}
      filled={saved !== undefined}
      onPress={() =>
        saved ? toasts.removed(saved.name, places.remove(saved.id)) : toasts.saved(places.save(place))
      }
    />
  );
}
