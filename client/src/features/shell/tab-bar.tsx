import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabList } from './tab-list';
import { useWide } from '../../ui/layout';
import { useColors } from '../../ui/preferences';

/** A wide screen has the side rail instead. */
export function TabBar(props: ComponentProps<typeof TabList>): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  if (useWide()) return null;
  return (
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
      <TabList {...props} />
    </View>
  );
}
