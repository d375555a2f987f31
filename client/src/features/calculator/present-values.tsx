import type { Exposure } from '@windchill/core/exposure/exposure';
import { round } from '@windchill/core/exposure/units';
import type { Source } from '@windchill/core/forecast/source';
import type { Place } from '@windchill/core/places/place';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';

import { calculatorText } from '../../i18n/catalogues/calculator';
import { Button } from '../../ui/button';
import { useText } from '../../ui/preferences';
import { Credit } from '../../weather/credit';
import { useStoredView } from '../../weather/use-weather';

type Values = Pick<Exposure, 'tempC' | 'windKmh'>;

interface PresentValuesProps {
  place: Place;
  /** What the fields hold. */
  typed: Values | null;
  onTake: (values: Values) => void;
}

/** Fills the fields from a place's headline. While they hold it, its age and credit are shown. */
export function PresentValues({ place, typed, onTake }: PresentValuesProps): ReactNode {
  const text = useText(calculatorText);
  const view = useStoredView(place);
  const [taken, setTaken] = useState<Values & { source: Source }>();
  if (!view?.headline) return null;
  const { tempC, windKmh, source } = view.headline.hour;
  const present = { tempC: round(tempC, 2), windKmh: round(windKmh, 2), source };
  const held = taken && typed?.tempC === taken.tempC && typed.windKmh === taken.windKmh;
  return (
    <>
      <Button
        kind="secondary"
        icon={MapPin}
        label={text.presentValues(place.name)}
        onPress={() => {
          setTaken(present);
          onTake(present);
        }}
      />
      {held && <Credit view={view} sources={[taken.source]} />}
    </>
  );
}
