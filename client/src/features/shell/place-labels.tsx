import { useEffect } from 'react';
import { useStore as useWatched } from 'zustand';

import { pointWords } from '../../i18n/format/point-words';
import { useStore } from '../../state/store-context';
import { useInFront } from '../../state/use-in-front';
import { useOnline } from '../../state/use-online';
import { useUserData } from '../../state/user/use-user-data';
import { useLanguage } from '../../ui/preferences';

/** Keeps the places' labels in the app's language. Whatever may have brought the gazetteer within reach is a new try. */
export function PlaceLabels(): null {
  const { places, placeList } = useStore();
  const language = useLanguage();
  const kept = useUserData(({ saved, lastViewed }) => [saved, lastViewed]);
  const hasList = useWatched(placeList.state, ({ status }) => status === 'loaded');
  const online = useOnline();
  const inFront = useInFront();

  useEffect(() => {
    if (inFront) void places.relabel(pointWords);
  }, [places, kept, language, online, inFront, hasList]);
  return null;
}
