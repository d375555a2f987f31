import { useSegments } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabList } from './tab-list';
import { Fill, useWide } from '../../ui/layout';
import { goTo } from '../../ui/navigation';
import { useColors } from '../../ui/preferences';

/** A day or Search leaves the tab under it selected. */
function useSelectedRoute(): string {
  const [first, second = 'index']: string[] = useSegments();
  const [tab, setTab] = useState('index');
  if (first === '(tabs)' && second !== tab) setTab(second);
  return first === 'settings' ? first : tab;
}

function SideRail(): ReactNode {
  const colors = useColors();
  const { top, left } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      style={[
        styles.rail,
        { paddingTop: top, paddingLeft: left, backgroundColor: colors.card, borderColor: colors.line },
      ]}
    >
      <TabList rail selectedRoute={useSelectedRoute()} onSelect={({ path }) => goTo(path)} />
    </View>
  );
}

/** On a wide screen the rail stands beside every screen, also those that open over the tabs. */
export function BesideRail({ children }: { children: ReactNode }): ReactNode {
  return (
    <Fill style={styles.row}>
      {useWide() && <SideRail />}
      <Fill>{children}</Fill>
    </Fill>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, rail: { borderRightWidth: 1 } });
