import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { TabBar } from './tab-bar';
import { TabScene } from './tab-scene';
import { useWide } from '../../ui/layout';
import { Toasts } from '../../ui/toast';

function Footer({ state, navigation }: BottomTabBarProps): ReactNode {
  return (
    <>
      <Toasts aboveTabs={!useWide()} />
      <TabBar
        selectedRoute={state.routes[state.index]?.name}
        onSelect={({ route }) => navigation.navigate(route)}
      />
    </>
  );
}

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'history'}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <Footer {...props} />}
    />
  );
}
