import Calculator from 'lucide-react-native/icons/calculator';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { commonText } from '../../i18n/catalogues/common';
import { arrowKeys } from '../../ui/arrow-keys';
import { Icon } from '../../ui/icon';
import { useColors, useText } from '../../ui/preferences';
import { Text } from '../../ui/text';
import { radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const BAR_TABS = [
  { route: 'index', path: '/', label: 'place', icon: ThermometerSnowflake },
  { route: 'plan', path: '/plan', label: 'plan', icon: CalendarClock },
  { route: 'map', path: '/map', label: 'map', icon: MapIcon },
  { route: 'saved', path: '/saved', label: 'saved', icon: Star },
  { route: 'calculator', path: '/calculator', label: 'calculator', icon: Calculator },
] as const;

const RAIL_TABS = [
  ...BAR_TABS,
  { route: 'settings', path: '/settings', label: 'settings', icon: Settings },
] as const;

const tabsOf = (rail = false): readonly (typeof RAIL_TABS)[number][] => (rail ? RAIL_TABS : BAR_TABS);

/** From this width, a fifth of the bar holds the longest name in larger text too. */
const ROOMY_BAR = 375;

interface TabListProps {
  /** Down the side of a wide screen, where Settings has room too. */
  rail?: boolean;
  selectedRoute: string | undefined;
  onSelect: (tab: (typeof RAIL_TABS)[number]) => void;
}

interface TabProps extends Pick<TabListProps, 'rail' | 'onSelect'> {
  tab: (typeof RAIL_TABS)[number];
  selected: boolean;
}

const Tab = memo(function Tab({ tab, rail, selected, onSelect }: TabProps): ReactNode {
  const colors = useColors();
  const text = useText(commonText);
  const barScale = useWindowDimensions().width >= ROOMY_BAR ? 1.2 : 1;
  const tone = selected ? 'accent' : 'muted';
  const name = text[tab.label];
  return (
    <Touchable
      role="tab"
      // VoiceOver has no trait for a tab. Like the router's own bar, this makes it a button that says so.
      {...(Platform.OS === 'ios' && {
        role: 'button',
        'aria-label': text.tab(name, RAIL_TABS.indexOf(tab) + 1, tabsOf(rail).length),
      })}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      aria-selected={selected}
      onPress={() => onSelect(tab)}
      style={rail ? [styles.railTab, selected && { backgroundColor: colors.background }] : styles.barTab}
    >
      <Icon of={tab.icon} size={23} tone={tone} />
      <Text
        size={rail ? 'body' : 11}
        weight={selected ? 'semibold' : 'regular'}
        tone={tone}
        maxFontSizeMultiplier={rail ? 2 : barScale}
      >
        {name}
      </Text>
    </Touchable>
  );
});

export function TabList({ rail, selectedRoute, onSelect }: TabListProps): ReactNode {
  return (
    <View role="tablist" {...arrowKeys} style={rail ? styles.railTabs : styles.barTabs}>
      {tabsOf(rail).map((tab) => (
        <Tab
          key={tab.route}
          tab={tab}
          rail={rail}
          selected={tab.route === selectedRoute}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  barTabs: { flexDirection: 'row' },
  barTab: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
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
