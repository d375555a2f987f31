import type { Place, Site } from '@windchill/core/places/place';
import { type PlaceLink, readPlaceLink } from '@windchill/core/places/place-link';
import { asSaved, isAt, viewedPlace } from '@windchill/core/user/user-data';
import { useNavigation, useRoute } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useStore } from '../../state/store-context';
import { useUserData } from '../../state/user/use-user-data';
import { useFormat } from '../../ui/preferences';

interface LinkedPlace {
  link: PlaceLink;
  /** The link's place, or else the last viewed one. */
  place: Place | null;
  dropLink(): void;
}

/** A link's place becomes the last viewed one, and the link is then spent, so that it cannot undo a later choice. */
export function useLinkedPlace(): LinkedPlace {
  const { places } = useStore();
  const { namePoint, language } = useFormat();
  const navigation = useNavigation<{ setParams(params: object): void }>();
  const viewed = useUserData(viewedPlace);
  const saved = useUserData((data) => data.saved);
  // useLocalSearchParams would decode a second time, and spoil a name with a percent sign.
  const link = readPlaceLink(useRoute().params ?? {});

  function labelsOf({ point, name }: { point: Site; name?: string }): Place {
    if (viewed && isAt(viewed, point)) return viewed;
    return name ? { ...point, name, nameTyped: true, labelLanguage: language } : namePoint(point, null);
  }

  const target = link.kind === 'point' ? link : null;
  const linked = target && asSaved(saved, { ...labelsOf(target), ...target.point });
  const dropLink = (): void =>
    navigation.setParams({ lat: undefined, lon: undefined, name: undefined, elevation: undefined });

  const follow = useEffectEvent(() => {
    if (!linked) return undefined;
    places.view(linked);
    // Navigators store their first state after their screens' effects, which would bring the link back.
    const timer = setTimeout(dropLink);
    return () => clearTimeout(timer);
  });
  const targetId = JSON.stringify(target);
  useEffect(() => follow(), [targetId]);

  return { link, dropLink, place: linked ?? viewed };
}
