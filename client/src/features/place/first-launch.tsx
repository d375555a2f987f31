import { router } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import type { ReactNode } from 'react';

import { commonText } from '../../i18n/catalogues/common';
import { placeText } from '../../i18n/catalogues/place';
import { useStore } from '../../state/store-context';
import { useLocate } from '../../state/use-locate';
import { Button } from '../../ui/button';
import { MessageScreen } from '../../ui/empty-state';
import { Card } from '../../ui/layout';
import { LocationNotice } from '../../ui/location-notice';
import { goTo } from '../../ui/navigation';
import { usePageTitle } from '../../ui/page-title';
import { useFormat, useText } from '../../ui/preferences';
import { space } from '../../ui/tokens';
import { UnitChoices } from '../../ui/unit-choices';

export function FirstLaunch(): ReactNode {
  const store = useStore();
  const text = useText(placeText);
  const common = useText(commonText);
  const { namePoint } = useFormat();
  const locating = useLocate((point) => store.places.view(namePoint(point, null)));
  usePageTitle(text.choose);
  return (
    <MessageScreen gear icon={ThermometerSnowflake} title={text.choose} body={text.chooseBody}>
      <Button icon={Search} label={common.search} onPress={() => router.navigate('/search')} />
      <Button kind="raised" icon={MapIcon} label={common.map} onPress={() => goTo('/map')} />
      <Button kind="raised" icon={LocateFixed} label={common.useMyLocation} onPress={locating.locate} />
      <LocationNotice {...locating} />
      <Card style={{ marginTop: space.m }}>
        <UnitChoices compact onChange={store.changeSettings} />
      </Card>
    </MessageScreen>
  );
}
