import type { WidgetNotice, WidgetSize, WidgetSnapshot } from '@windchill/core/widget/snapshot';
import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TileReading } from './tile-reading';
import { widgetSetupText } from '../../i18n/catalogues/widget-setup';
import { listed } from '../../i18n/format/format';
import { Icon } from '../../ui/icon';
import { Fill } from '../../ui/layout';
import { useScheme, useText } from '../../ui/preferences';
import { Statement } from '../../ui/statement';
import { Text } from '../../ui/text';
import { radius, space, swatchOf } from '../../ui/tokens';

export const TILE_HEIGHT = 166;
const INSET = 14;

function TileNotice({ notice }: { notice: WidgetNotice }): ReactNode {
  return (
    <Fill style={styles.notice}>
      <Icon of={ThermometerSnowflake} size={28} tone="accent" />
      <Text size="secondary" weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1}>
        {notice.place}
      </Text>
      <Fill />
      <Text size="secondary" weight="semibold" maxFontSizeMultiplier={1}>
        {notice.message}
      </Text>
    </Fill>
  );
}

interface TileProps {
  size: WidgetSize;
  width: number;
  snapshot: WidgetSnapshot;
}

/** A picture of a widget. Like the real one, it keeps its size whatever the size of text. */
export function Tile({ size, width, snapshot }: TileProps): ReactNode {
  const { fill, text: ink, outline } = swatchOf(snapshot.category, useScheme());
  return (
    <View
      testID={`${size}-widget`}
      style={[
        styles.tile,
        size === 'medium' && styles.growing,
        { width, backgroundColor: fill, borderColor: outline },
      ]}
    >
      <Statement says={listed(useText(widgetSetupText)[size], snapshot.spoken[size])} style={styles.growing}>
        {snapshot.kind === 'reading' ? (
          <TileReading reading={snapshot} size={size} room={width - 2 * INSET} ink={ink} />
        ) : (
          <TileNotice notice={snapshot} />
        )}
      </Statement>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    height: TILE_HEIGHT,
    maxWidth: '100%',
    borderRadius: radius.hero,
    borderWidth: 1,
    padding: INSET - 1,
  },
  growing: { flexGrow: 1 },
  notice: { alignItems: 'flex-start', gap: space.xs },
});
