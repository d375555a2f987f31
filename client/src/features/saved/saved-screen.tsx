import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useDeferredValue, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoPlaces } from './no-places';
import { PlaceDialog } from './place-dialog';
import { FIRST_ROWS, PlaceList } from './place-list';
import { RefreshPanel } from './refresh-panel';
import { useRowActions } from './use-row-actions';
import { commonText } from '../../i18n/catalogues/common';
import { savedText } from '../../i18n/catalogues/saved';
import { useStore } from '../../state/store-context';
import { useOnline } from '../../state/use-online';
import { useUserData } from '../../state/user/use-user-data';
import { Banner } from '../../ui/banner';
import { IconButton } from '../../ui/button';
import { useWide } from '../../ui/layout';
import { useText } from '../../ui/preferences';
import { Frame, Header, Page } from '../../ui/screen';
import { PAGE_WIDTH, space } from '../../ui/tokens';

function SavedHeader(): ReactNode {
  const { saved, search } = useText(commonText);
  const { offline } = useText(savedText);
  const online = useOnline();
  return (
    <View style={styles.header}>
      <Header
        title={saved}
        actions={<IconButton label={search} icon={Search} onPress={() => router.navigate('/search')} />}
      />
      {!online && <Banner stale icon={WifiOff} message={offline} />}
    </View>
  );
}

/** The tab answers with its header at once. The rows are then drawn in slices, while their forecasts are read. */
function useRowsReady(): boolean {
  const { user, weather } = useStore();
  useEffect(() => {
    for (const place of user.current().data.saved.slice(0, FIRST_ROWS)) void weather.cachedForecast(place);
  }, [user, weather]);
  return useDeferredValue(true, false);
}

export function SavedScreen(): ReactNode {
  const wide = useWide();
  const empty = useUserData(({ saved }) => saved.length === 0);
  const rowsReady = useRowsReady();
  const page = useRef<View>(null);
  const { actions, dialog } = useRowActions(page);
  return (
    <Frame>
      <View ref={page} tabIndex={-1} style={[styles.page, wide && styles.columns]}>
        {empty || !rowsReady ? (
          <Page columns>
            <SavedHeader />
            {empty && <NoPlaces />}
          </Page>
        ) : (
          <>
            <PlaceList Header={SavedHeader} actions={actions} />
            <RefreshPanel />
          </>
        )}
      </View>
      {dialog && <PlaceDialog {...dialog} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.m },
  page: {
    flex: 1,
    width: '100%',
    maxWidth: PAGE_WIDTH.narrow,
    alignSelf: 'center',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // Not `Columns`, which grows with its content: the list needs a fixed height to scroll in.
  columns: { flexDirection: 'row', maxWidth: PAGE_WIDTH.wide },
});
