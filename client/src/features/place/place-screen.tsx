import { placeKey } from '@windchill/core/places/place';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactNode, useEffect } from 'react';

import { FirstLaunch } from './first-launch';
import type { PlaceParts } from './parts';
import { PlaceWeather } from './place-weather';
import { useLinkedPlace } from './use-linked-place';
import { commonText } from '../../i18n/catalogues/common';
import { placeText } from '../../i18n/catalogues/place';
import { Button } from '../../ui/button';
import { MessageScreen } from '../../ui/empty-state';
import { useText } from '../../ui/preferences';

interface PlaceScreenProps {
  parts: PlaceParts;
  /** Called once nothing that the person waits for is still loading. */
  onSettled: () => void;
}

export function PlaceScreen({ parts, onSettled }: PlaceScreenProps): ReactNode {
  const text = useText(placeText);
  const common = useText(commonText);
  const { link, place, dropLink } = useLinkedPlace();

  useEffect(() => {
    if (!place) onSettled();
  }, [place, onSettled]);

  if (link.kind !== 'none' && link.kind !== 'point') {
    return (
      <MessageScreen icon={Unlink} title={text.badLink} body={text[link.kind]}>
        <Button label={common.goToStart} onPress={dropLink} />
      </MessageScreen>
    );
  }
  return place ? (
    <PlaceWeather key={placeKey(place)} place={place} parts={parts} onSettled={onSettled} />
  ) : (
    <FirstLaunch />
  );
}
