import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import Calculator from 'lucide-react-native/icons/calculator';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { TabScene } from './tab-scene';
import { commonText } from '../../i18n/catalogues/common';
import { arrowKeys } from '../../ui/arrow-keys';
import { Icon } from '../../ui/icon';
import { useWide } from '../../ui/layout';
import { useColors, useText } from '../../ui/preferences';
import { Text } from '../../ui/text';
import { radius, space, TARGET } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const TABS = [
  { route: 'index', label: 'place', icon: ThermometerSnowflake },
  { route: 'map', label: 'map', icon: MapIcon },
  { route: 'saved', label: 'saved', icon: Star },
  { route: 'calculator', label: 'calculator', icon: Calculator },
  { route: 'settings', label: 'settings', icon: Settings },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = useColors();
  const text = useText(commonText);
  const wide = useWide();
  const clearance = wide
    ? { paddingTop: insets.top }
    : { paddingBottom: insets.bottom, paddingRight: insets.right };
  return (
    <View
      role="navigation"
      style={[
        wide ? styles.rail : styles.bar,
        clearance,
        { paddingLeft: insets.left, backgroundColor: colors.card, borderColor: colors.line },
      ]}
    >
      <View role="tablist" {...arrowKeys} style={wide ? styles.railTabs : styles.barTabs}>
        {TABS.map(({ route, label, icon }) => {
          const selected = state.routes[state.index]?.name === route;
          const tone = selected ? 'accent' : 'muted';
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(route)}
              style={
                wide ? [styles.railTab, selected && { backgroundColor: colors.background }] : styles.barTab
              }
            >
              <Icon of={icon} size={23} tone={tone} />
              <Text
                size={wide ? 'body' : 11}
                weight={selected ? 'semibold' : 'regular'}
                tone={tone}
                maxFontSizeMultiplier={wide ? 2 : 1.2}
              >
                {text[label]}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function TabsLayout(): ReactNode {
  const tabBarPosition = useWide() ? 'left' : 'bottom';
  return (
    <Tabs
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'history'}
      screenOptions={{ headerShown: false, tabBarPosition }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  barTabs: { flexDirection: 'row' },
  barTab: {
    flexGrow: 1,
    minWidth: TARGET + space.s,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  rail: { borderRightWidth: 1 },
  railTabs: { minWidth: 196, padding: space.m, gap: space.xs },
  railTab: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.m,
    borderRadius: radius.control,
  },
});
