import type { View } from '@windchill/core/forecast/view';
import { coarseElevation, type Place } from '@windchill/core/places/place';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Mountain from 'lucide-react-native/icons/mountain';
import { type ReactNode, useState } from 'react';

import { HeightForm } from './height-form';
import { heightText } from '../../i18n/catalogues/height';
import { Icon } from '../../ui/icon';
import { ListCard } from '../../ui/list';
import { useFormat, useText } from '../../ui/preferences';
import { space } from '../../ui/tokens';
import { SummaryRow } from '../../weather/summary-row';

/** From here up, the ground within one cell of a weather model often spans hundreds of metres. */
const HIGH_GROUND_M = 1_000;

interface HeightProps {
  place: Place;
  view: View | undefined;
}

function standsByTheNumber({ place, view }: HeightProps): boolean {
  if (!view || view.status === 'runOut') return false;
  return place.elevationM !== undefined || (view.forecast.elevationM ?? 0) >= HIGH_GROUND_M;
}

/** The place's own height only where the forecast is really for it: an older backend ignores it. */
function forecastHeightM({ place: { elevationM }, view }: HeightProps): number | undefined {
  const sentM = view?.forecast.elevationM;
  const honoured =
    sentM === undefined ||
    (elevationM !== undefined && coarseElevation(elevationM) === coarseElevation(sentM));
  return honoured ? elevationM : sentM;
}

function Height(props: HeightProps): ReactNode {
  const format = useFormat();
  const text = useText(heightText);
  const [editing, setEditing] = useState(false);
  const { place } = props;
  const heightM = forecastHeightM(props);
  const title = heightM === undefined ? text.setOne : text.forecastFor(format.height(heightM));
  const ownM = place.elevationM;
  const detail =
    ownM === undefined ? text.ofTerrain : ownM === heightM ? text.ridges : text.notFor(format.height(ownM));
  return (
    <>
      <SummaryRow
        icon={<Icon of={Mountain} tone="muted" />}
        title={title}
        detail={detail}
        says={format.aloud(title, detail)}
        onPress={() => setEditing(true)}
        style={{ marginHorizontal: space.l }}
      >
        <Icon of={ChevronRight} tone="muted" />
      </SummaryRow>
      {editing && <HeightForm place={place} startM={ownM ?? heightM} onClose={() => setEditing(false)} />}
    </>
  );
}

/** Under the number, where the height matters. */
export function HeightRow(props: HeightProps): ReactNode {
  return standsByTheNumber(props) && <Height {...props} />;
}

/** Otherwise at the foot. With no forecast it shows only a height that is set, so that it can be cleared offline. */
export function HeightCard(props: HeightProps): ReactNode {
  const wanted =
    !standsByTheNumber(props) && (props.view !== undefined || props.place.elevationM !== undefined);
  return (
    wanted && (
      <ListCard>
        <Height {...props} />
      </ListCard>
    )
  );
}
