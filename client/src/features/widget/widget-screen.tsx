import { widgetPlace } from '@windchill/core/user/user-data';
import type { ReactNode } from 'react';

import { HowToAdd } from './how-to-add';
import { PlacePreview, Preview } from './preview';
import { SourceChoice } from './source-choice';
import { widgetSetupText } from '../../i18n/catalogues/widget-setup';
import { useUserData } from '../../state/user/use-user-data';
import { useText } from '../../ui/preferences';
import { Screen } from '../../ui/screen';

export function WidgetScreen(): ReactNode {
  const place = useUserData(widgetPlace);
  return (
    <Screen back title={useText(widgetSetupText).title}>
      {place ? <PlacePreview place={place} /> : <Preview place={null} />}
      <SourceChoice />
      <HowToAdd />
    </Screen>
  );
}
