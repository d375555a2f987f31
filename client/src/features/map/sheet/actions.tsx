import type { Place } from '@windchill/core/places/place';
import { saveRefusal } from '@windchill/core/user/user-data';
import { type ReactNode, useState } from 'react';

import { commonText } from '../../../i18n/catalogues/common';
import { mapText } from '../../../i18n/catalogues/map';
import { useStore } from '../../../state/store-context';
import type { SaveOutcome } from '../../../state/user/place-store';
import { useUserData } from '../../../state/user/use-user-data';
import { Button } from '../../../ui/button';
import { lightTap } from '../../../ui/haptics';
import { Row } from '../../../ui/layout';
import { goTo } from '../../../ui/navigation';
import { useText } from '../../../ui/preferences';
import { Statement } from '../../../ui/statement';
import { useTextScale } from '../../../ui/text-scale';
import { useToast } from '../../../ui/toast';
import { space } from '../../../ui/tokens';

/** Neither button waits for the name: the store adds it when the gazetteer has answered. */
export function Actions({ place }: { place: Place }): ReactNode {
  const { places } = useStore();
  const text = useText(mapText);
  const common = useText(commonText);
  const toast = useToast();
  const duplicate = useUserData((data) => saveRefusal(data.saved, place) === 'duplicate');
  const [outcome, setOutcome] = useState<SaveOutcome | 'pending'>();
  const share = { flexGrow: 1, flexBasis: 110 * useTextScale() };
  // The button itself says that it worked, because a toast would cover both buttons.
  const done = duplicate && outcome !== 'pending' && common.saveOutcome[outcome ?? 'duplicate'];

  function open(): void {
    places.view(place);
    goTo('/');
  }

  async function save(): Promise<void> {
    lightTap();
    setOutcome('pending');
    const result = await places.save(place);
    setOutcome(result);
    if (result === 'full' || result === 'notStored') toast({ message: common.saveOutcome[result] });
  }

  return (
    <Row wrap style={{ alignItems: 'stretch', rowGap: space.s }}>
      <Button label={text.open} onPress={open} style={share} />
      <Button kind="secondary" label={done || common.save} onPress={() => void save()} style={share} />
      <Statement live says={(outcome && done) || ''} style={{ position: 'absolute' }} />
    </Row>
  );
}
