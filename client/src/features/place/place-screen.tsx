import { placeKey } from '@windchill/core/places/place';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactNode, useEffect } from 'react';

import { FirstLaunch } from './first-launch';
import type { PlaceParts } from './parts';
import { PlaceWeather } from './place-weather';
import { useLinkedPlace } from './use-linked-place';
import { commonText } from '../../i18n/catalogues/common';
import { placeText } from '../../i18n/catalogues/place';
import type { Store } from '../../state/store';
import { useStore } from '../../state/store-context';
import { Button } from '../../ui/button';
import { MessageScreen } from '../../ui/empty-state';
import { useText } from '../../ui/preferences';
import { ScreenFocus } from '../../ui/screen-focus';

interface PlaceScreenProps {
  parts: PlaceParts;
  /** Called once nothing that the person waits for is still loading. */
  onSettled: () => void;
  /** Called instead where there is no place to show. */
  onEmpty: (store: Store) => void;
}

export function PlaceScreen({ parts, onSettled, onEmpty }: PlaceScreenProps): ReactNode {
  const store = useStore();
  const text = useText(placeText);
  const common = useText(commonText);
  const { link, place, dropLink } = useLinkedPlace();

  useEffect(() => {
    if (!place) onEmpty(store);
  }, [place, onEmpty, store]);

  if (link.kind !== 'none' && link.kind !== 'point') {
    return (
      <MessageScreen icon={Unlink} title={text.badLink} body={text[link.kind]}>
        <Button label={common.goToStart} onPress={dropLink} />
      </MessageScreen>
    );
  }
  return place ? (
    // A new height starts the screen afresh, and takes away the row that had the focus.
    <ScreenFocus key={placeKey(place)}>
      <PlaceWeather place={place} parts={parts} onSettled={onSettled} />
    </ScreenFocus>
  ) : (
    <FirstLaunch />
  );
}
