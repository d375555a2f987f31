import type { Place } from '@windchill/core/places/place';
import type { PlaceKind } from '@windchill/core/places/place-kind';
import type { LucideIcon } from 'lucide-react-native';
import Building2 from 'lucide-react-native/icons/building-2';
import CableCar from 'lucide-react-native/icons/cable-car';
import House from 'lucide-react-native/icons/house';
import Mountain from 'lucide-react-native/icons/mountain';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Plane from 'lucide-react-native/icons/plane';
import Signpost from 'lucide-react-native/icons/signpost';
import Trees from 'lucide-react-native/icons/trees';
import Waves from 'lucide-react-native/icons/waves';
import type { ReactNode } from 'react';

import { ChooseOnMap, NoticeText } from './notice';
import { noMatchNotice, rowDetail } from './wording';
import { searchText } from '../../i18n/catalogues/search';
import { dotted } from '../../i18n/format/format';
import type { Found } from '../../state/use-place-search';
import { ListCard, ListRow } from '../../ui/list';
import { useFormat, useText } from '../../ui/preferences';

const ICONS: Record<PlaceKind, LucideIcon> = {
  town: Building2,
  hamlet: House,
  summit: Mountain,
  pass: Signpost,
  hut: House,
  ski: CableCar,
  lake: Waves,
  park: Trees,
  range: MountainSnow,
  airport: Plane,
};

export function Results({ found, onOpen }: { found: Found; onOpen: (place: Place) => void }): ReactNode {
  const format = useFormat();
  const text = useText(searchText);
  const miss = noMatchNotice(found, format);
  return (
    <>
      {miss && <NoticeText {...miss} />}
      {found.rows.length > 0 && (
        <ListCard>
          {found.rows.map((row) => (
            <ListRow
              key={row.id}
              icon={ICONS[row.kind]}
              iconTone="muted"
              title={row.name}
              detail={dotted(row.isGuess && !miss && text.guess, rowDetail(row, format))}
              onPress={() => onOpen(row)}
            />
          ))}
        </ListCard>
      )}
      {miss && <ChooseOnMap />}
    </>
  );
}
