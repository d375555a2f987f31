import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChosenAtContext } from './chosen-at';
import { NoPlaces } from './no-places';
import { PlaceDialog } from './place-dialog';
import { PlaceList } from './place-list';
import { RefreshPanel } from './refresh-panel';
import { SavedHeader } from './saved-header';
import { type RowActions, useRowActions } from './use-row-actions';
import { savedText } from '../../i18n/catalogues/saved';
import { dotted } from '../../i18n/format/format';
import { useUserData } from '../../state/user/use-user-data';
import { Fill, useWide } from '../../ui/layout';
import { LowPriority } from '../../ui/low-priority';
import { useText } from '../../ui/preferences';
import { Frame, Page } from '../../ui/screen';
import { Text } from '../../ui/text';
import { PAGE_WIDTH, space } from '../../ui/tokens';
import { useTimeChoice } from '../../weather/time-control/use-chosen-time';

/** The header stays in sight, so that Saturday's numbers are never taken for now. */
function Comparison({ actions }: { actions: RowActions }): ReactNode {
  const [sorted, setSorted] = useState(false);
  const { mildestFirst } = useText(savedText);
  const { at, label } = useTimeChoice();
  return (
    <Fill>
      <View style={styles.header}>
        <SavedHeader sorted={sorted} onSort={setSorted} />
        <Text
          size="secondary"
          weight={at ? 'semibold' : 'regular'}
          tone={at ? 'accent' : 'muted'}
          style={styles.time}
        >
          {dotted(label, sorted && mildestFirst.toLowerCase())}
        </Text>
      </View>
      <ChosenAtContext value={at}>
        <LowPriority>
          <PlaceList sorted={sorted} actions={actions} />
        </LowPriority>
      </ChosenAtContext>
    </Fill>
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
            <Comparison actions={actions} />
            <RefreshPanel />
          </>
        )}
      </View>
      {dialog && <PlaceDialog {...dialog} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.l, paddingTop: space.l, paddingBottom: space.s },
  time: { paddingLeft: space.xs },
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
