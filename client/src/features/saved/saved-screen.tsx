import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoPlaces } from './no-places';
import { PlaceDialog } from './place-dialog';
import { PlaceList } from './place-list';
import { RefreshPanel } from './refresh-panel';
import { useRowActions } from './use-row-actions';
import { useUserData } from '../../state/use-user-data';
import { commonText } from '../../text/common';
import { IconButton } from '../../ui/button';
import { useWide } from '../../ui/layout';
import { useText } from '../../ui/preferences';
import { Frame, Header, Page } from '../../ui/screen';
import { PAGE_WIDTH } from '../../ui/tokens';

function SavedHeader(): ReactNode {
  const { saved, search } = useText(commonText);
  return (
    <Header
      title={saved}
      actions={<IconButton label={search} icon={Search} onPress={() => router.navigate('/search')} />}
    />
  );
}

export function SavedScreen(): ReactNode {
  const wide = useWide();
  const empty = useUserData(({ saved }) => saved.length === 0);
  const page = useRef<View>(null);
  const { actions, dialog } = useRowActions(page);
  return (
    <Frame>
      <View ref={page} tabIndex={-1} style={[styles.page, wide && styles.columns]}>
        {empty ? (
          <Page columns>
            <SavedHeader />
            <NoPlaces />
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
