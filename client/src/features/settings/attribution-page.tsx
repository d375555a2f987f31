import { GFS_CREDIT } from '@windchill/core/layer/frames';
import type { ReactNode } from 'react';

import { mapSource } from './map-source';
import { Section } from './section';
import { attributionText } from '../../i18n/catalogues/settings-attribution';
import { useCredits } from '../../state/forecasts/use-credits';
import { Columns } from '../../ui/layout';
import { useText } from '../../ui/preferences';

const CC_BY = { text: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' };
const PROVIDERS = [
  { text: 'Open-Meteo', url: 'https://open-meteo.com/' },
  { text: 'MET Norway', url: 'https://api.met.no/' },
  { text: 'Aviation Weather Center', url: 'https://aviationweather.gov/' },
];
const APPLE_MAPS = { text: 'Apple Maps', url: 'https://www.apple.com/maps/' };
const NATURAL_EARTH = { text: 'Natural Earth', url: 'https://www.naturalearthdata.com/' };
const OPEN_FREE_MAP = { text: 'OpenFreeMap', url: 'https://openfreemap.org/' };
const OPEN_STREET_MAP = { text: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' };
const PLACE_DATA = [
  { text: 'GeoNames', url: 'https://www.geonames.org/' },
  { text: 'Nodin Cutfeet', url: 'https://github.com/NodinCutfeet/canada-place-names-dataset' },
  { text: 'OpenSkiMap', url: 'https://openskimap.org/' },
  OPEN_STREET_MAP,
  { text: 'city-timezones', url: 'https://github.com/kevinroberts/city-timezones' },
  CC_BY,
  { text: 'ODbL 1.0', url: 'https://opendatacommons.org/licenses/odbl/1-0/' },
];
const TILE_DATA = [{ text: '© OpenMapTiles', url: 'https://openmaptiles.org/' }, OPEN_STREET_MAP];

function MapCredits(): ReactNode {
  const { title, apple, tiles, outline } = useText(attributionText).map;
  const source = mapSource();
  if (source.kind === 'apple') return <Section title={title} paragraphs={[apple]} links={[APPLE_MAPS]} />;
  if (source.kind === 'outline')
    return <Section title={title} paragraphs={[outline]} links={[NATURAL_EARTH]} />;
  return (
    <Section
      title={title}
      paragraphs={[tiles(source.host), outline]}
      links={[...(source.openFreeMap ? [OPEN_FREE_MAP] : []), ...TILE_DATA, NATURAL_EARTH]}
    />
  );
}

export function AttributionPage(): ReactNode {
  const { received, providers, places, layer } = useText(attributionText);
  const credits = useCredits();
  return (
    <Columns
      first={
        <>
          <Section
            title={received.title}
            paragraphs={[credits?.length === 0 ? received.none : received.some]}
            links={credits}
          />
          <Section {...providers} links={[...PROVIDERS, CC_BY]} />
        </>
      }
      second={
        <>
          <Section {...places} links={PLACE_DATA} />
          <MapCredits />
          <Section {...layer} links={[GFS_CREDIT]} />
        </>
      }
    />
  );
}
