import type { Exposure } from '@windchill/core/exposure/exposure';
import type { Headline } from '@windchill/core/forecast/view';
import type { Place } from '@windchill/core/places/place';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';

import { calculatorText } from '../../i18n/catalogues/calculator';
import { Button } from '../../ui/button';
import { useText } from '../../ui/preferences';
import { Credit } from '../../weather/credit';
import { useStoredView } from '../../weather/use-weather';

interface PresentValuesProps {
  place: Place;
  /** What the fields hold. */
  typed: Exposure | null;
  onTake: (reading: Exposure) => void;
}

/** Fills the fields from a place's headline. While they hold it, its age and credit are shown. */
export function PresentValues({ place, typed, onTake }: PresentValuesProps): ReactNode {
  const text = useText(calculatorText);
  const view = useStoredView(place);
  const [taken, setTaken] = useState<Headline | null>(null);
  const headline = view?.headline;
  if (!headline) return null;
  const held = taken && typed?.tempC === taken.hour.tempC && typed.windKmh === taken.hour.windKmh;
  return (
    <>
      <Button
        kind="secondary"
        icon={MapPin}
        label={text.presentValues(place.name)}
        onPress={() => {
          setTaken(headline);
          onTake(headline.hour);
        }}
      />
      {held && <Credit view={view} sources={[taken.hour.source]} />}
    </>
  );
}
