import { readCoordinates } from '@windchill/core/input/coordinate-text';
import type { Coordinates } from '@windchill/core/places/place';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { Results } from './results';
import { commonText } from '../../i18n/catalogues/common';
import { searchText } from '../../i18n/catalogues/search';
import { useStore } from '../../state/store-context';
import { useLocate } from '../../state/use-locate';
import { usePlaceSearch } from '../../state/use-place-search';
import { Button, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { ExternalLink } from '../../ui/link';
import { ListCard, ListRow } from '../../ui/list';
import { LocationNotice } from '../../ui/location-notice';
import { goTo } from '../../ui/navigation';
import { useFormat, useText } from '../../ui/preferences';
import { Screen } from '../../ui/screen';
import { Statement } from '../../ui/statement';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';

const DEBOUNCE_MS = 300;
const MIN_CHARACTERS = 2;

export function SearchScreen(): ReactNode {
  const { places } = useStore();
  const format = useFormat();
  const text = useText(searchText);
  const common = useText(commonText);
  const field = useRef<TextInput>(null);
  const [typed, setTyped] = useState('');
  const [submitted, setSubmitted] = useState(false);
  const [rested, setRested] = useState<string | null>(null);

  const coordinates = readCoordinates(typed);
  const wanted = typed.trim().length >= MIN_CHARACTERS && coordinates.kind === 'none' ? typed.trim() : null;
  const search = usePlaceSearch(wanted && rested, format.language);

  useEffect(() => {
    const timer = setTimeout(() => setRested(wanted), wanted ? DEBOUNCE_MS : 0);
    return () => clearTimeout(timer);
  }, [wanted]);

  function openPoint(point: Coordinates): void {
    places.viewPoint(point, format.namePoint);
    goTo('/');
  }
  const locating = useLocate(openPoint);

  const openTown: typeof places.view = (town) => {
    places.view(town);
    goTo('/');
  };

  // Enter opens the first row, as soon as the rows answer what the field holds.
  const chosen = submitted && search.kind === 'found' && search.text === wanted && search.towns[0];
  const openChosen = useEffectEvent(openTown);
  useEffect(() => {
    if (chosen) openChosen(chosen);
  }, [chosen]);

  function submit(): void {
    if (coordinates.kind === 'point') openPoint(coordinates.point);
    setRested(wanted);
    setSubmitted(true);
  }

  function edit(next: string): void {
    setTyped(next);
    setSubmitted(false);
  }

  function clear(): void {
    edit('');
    field.current?.focus();
  }

  return (
    <Screen back title={common.search}>
      <TextField
        ref={field}
        label={text.field}
        hideLabel
        placeholder={text.placeholder}
        value={typed}
        onChangeText={edit}
        onSubmitEditing={submit}
        autoFocus
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        after={typed !== '' && <IconButton label={text.clear} icon={X} tone="muted" onPress={clear} />}
      />
      <Statement live says={search.kind === 'found' ? text.count(search.towns.length) : ''} />
      {coordinates.kind === 'point' && (
        <ListCard>
          <ListRow
            title={format.coordinates(coordinates.point)}
            detail={text.openPoint}
            onPress={() => openPoint(coordinates.point)}
          />
        </ListCard>
      )}
      {coordinates.kind === 'outOfRange' && (
        <EmptyState icon={MapPinOff} title={text.outOfRange} body={text.outOfRangeBody} />
      )}
      {coordinates.kind === 'none' && search.kind !== 'found' && (
        <>
          <Button kind="raised" icon={LocateFixed} label={common.useMyLocation} onPress={locating.locate} />
          <Text size="secondary" tone="muted" style={styles.aside}>
            {text.hint}
          </Text>
        </>
      )}
      <LocationNotice {...locating} />
      {coordinates.kind === 'none' && <Results search={search} onOpen={openTown} />}
      <Row style={styles.aside}>
        <ExternalLink text={text.credit} url="https://www.geonames.org/" />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({ aside: { padding: 6 } });
