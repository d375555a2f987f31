import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { TabList } from './tab-list';
import { TabScene } from './tab-scene';
import { useWide } from '../../ui/layout';
import { useColors } from '../../ui/preferences';
import { Toasts } from '../../ui/toast';

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = useColors();
  if (useWide()) return <Toasts />;
  return (
    <>
      <Toasts aboveTabs />
      <View
        role="navigation"
        style={{
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          backgroundColor: colors.card,
          borderColor: colors.line,
          borderTopWidth: 1,
        }}
      >
        <TabList
          selectedRoute={state.routes[state.index]?.name}
          onSelect={({ route }) => navigation.navigate(route)}
        />
      </View>
    </>
  );
}

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'history'}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
