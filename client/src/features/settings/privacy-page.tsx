import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { mapSource } from './map-source';
import { Section } from './section';
import { privacyText } from '../../i18n/catalogues/settings-privacy';
import { Columns } from '../../ui/layout';
import { useText } from '../../ui/preferences';

export function PrivacyPage(): ReactNode {
  const { summary, device, backend, website, providers, map, location, widget, notifications } =
    useText(privacyText);
  const source = mapSource();
  return (
    <Columns
      first={
        <>
          <Section {...summary} />
          <Section {...device} />
          <Section {...backend} />
        </>
      }
      second={
        <>
          <Section {...providers} />
          {Platform.OS === 'web' && <Section {...website} />}
          <Section
            title={map.title}
            paragraphs={[map.layer, source.kind === 'tiles' ? map.tiles(source.host) : map[source.kind]]}
          />
          <Section {...location} />
          <Section
            title={widget.title}
            paragraphs={Platform.OS === 'ios' ? [widget.refresh] : [widget.refresh, widget.android]}
          />
          <Section {...notifications} />
        </>
      }
    />
  );
}
