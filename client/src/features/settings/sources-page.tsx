import type { ReactNode } from 'react';

import { Section } from './section';
import { sourcesText } from '../../i18n/catalogues/settings-sources';
import { Columns } from '../../ui/layout';
import { useText } from '../../ui/preferences';

export function SourcesPage(): ReactNode {
  const text = useText(sourcesText);
  return (
    <Columns
      first={<Section {...text.first} />}
      second={
        <>
          <Section {...text.canada} links={[text.canadianAlerts, text.windChillIndex, text.coldWeather]} />
          <Section {...text.unitedStates} />
        </>
      }
    />
  );
}
