import { readSearchText } from '@windchill/core/input/search-text';
import type { Coordinates, Place } from '@windchill/core/places/place';
import { Link } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { KnownPlaces } from './known-places';
import { ListStatus } from './list-status';
import { ChooseOnMap, NoticeText } from './notice';
import { Results } from './results';
import { SearchBar } from './search-bar';
import { noMatchNotice, rowForEnter } from './wording';
import { commonText } from '../../i18n/catalogues/common';
import { searchText } from '../../i18n/catalogues/search';
import { useStore } from '../../state/store-context';
import { useLocate } from '../../state/use-locate';
import { usePlaceSearch } from '../../state/use-place-search';
import { ListCard, ListRow } from '../../ui/list';
import { LocationNotice } from '../../ui/location-notice';
import { goTo } from '../../ui/navigation';
import { useFormat, useText } from '../../ui/preferences';
import { Frame, Page } from '../../ui/screen';
import { Statement } from '../../ui/statement';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';

const DEBOUNCE_MS = 300;

export function SearchScreen(): ReactNode {
  const { places } = useStore();
  const format = useFormat();
  const text = useText(searchText);
  const common = useText(commonText);
  const [typed, setTyped] = useState('');
  const [submitted, setSubmitted] = useState(false);
  const [rested, setRested] = useState<string | null>(null);

  const read = readSearchText(typed);
  const wanted = read.kind === 'name' ? read.name : null;
  const search = usePlaceSearch(wanted && rested, format.language);
  const { found } = search;

  useEffect(() => {
    const timer = setTimeout(() => setRested(wanted), wanted ? DEBOUNCE_MS : 0);
    return () => clearTimeout(timer);
  }, [wanted]);

  function openPlace(place: Place): void {
    places.view(place);
    goTo('/');
  }

  const openPoint = (point: Coordinates): void => openPlace(format.namePoint(point, null));
  const locating = useLocate(openPoint);

  function openRow(row: Place): void {
    places.viewListed(row);
    goTo('/');
  }

  // Enter acts as soon as the rows answer what the field holds.
  const chosen = submitted && found?.text === wanted && rowForEnter(found);
  const openChosen = useEffectEvent(openRow);
  useEffect(() => {
    if (chosen) openChosen(chosen);
  }, [chosen]);

  function submit(): void {
    if (read.kind === 'point') openPoint(read.point);
    setRested(wanted);
    setSubmitted(true);
  }

  function edit(next: string): void {
    setTyped(next);
    setSubmitted(false);
  }

  const isUnreadable = read.kind === 'outOfRange' || read.kind === 'shortened' || read.kind === 'noPosition';
  const unreadable = isUnreadable ? text[read.kind] : undefined;
  const notice = unreadable ?? (found && noMatchNotice(found, format));
  const lacking = search.status === 'failed' ? text.restFailed : text.restComing;
  const count = found && (found.rows.length > 0 ? text.count(found.rows.length) : lacking);

  return (
    <Frame>
      <Page>
        <SearchBar value={typed} onChange={edit} onSubmit={submit} />
        <Statement live says={notice ? `${notice.title}. ${notice.body}` : (count ?? '')} />
        {read.kind === 'point' && (
          <ListCard>
            <ListRow
              icon={MapPin}
              iconTone="muted"
              title={format.coordinates(read.point)}
              detail={text.openPoint}
              onPress={() => openPoint(read.point)}
            />
          </ListCard>
        )}
        {unreadable && <NoticeText {...unreadable} />}
        {unreadable && <ChooseOnMap />}
        {found && <Results found={found} onOpen={openRow} />}
        {read.kind === 'none' && (
          <>
            <ListCard>
              <ListRow
                icon={LocateFixed}
                tone="accent"
                title={common.useMyLocation}
                onPress={locating.locate}
              />
            </ListCard>
            <LocationNotice {...locating} />
            <KnownPlaces onOpen={openPlace} />
            <Text size="secondary" tone="muted" style={styles.hint}>
              {text.hint}
            </Text>
          </>
        )}
        {(read.kind === 'name' || read.kind === 'none') && <ListStatus {...search} />}
        <Link href="/settings/attribution" style={styles.credit}>
          <Text size="fine" tone="muted" style={styles.underlined}>
            {text.credit}
          </Text>
        </Link>
      </Page>
    </Frame>
  );
}

const styles = StyleSheet.create({
  hint: { padding: space.xs },
  credit: { alignSelf: 'flex-start', paddingVertical: 14, paddingHorizontal: space.xs, lineHeight: 16 },
  underlined: { textDecorationLine: 'underline' },
});
