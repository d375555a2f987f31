import { CATEGORIES, CATEGORY_STARTS_C } from '@windchill/core/exposure/exposure';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { mapLayerText } from '../../../i18n/catalogues/map-layer';
import { weatherText } from '../../../i18n/catalogues/weather';
import { useFormat, useScheme, useText } from '../../../ui/preferences';
import { Statement } from '../../../ui/statement';
import { Text } from '../../../ui/text';
import { useTextScale } from '../../../ui/text-scale';
import { swatchOf } from '../../../ui/tokens';
import { PICTURE_OPACITY } from '../surface/contract';

const TWO_ROWS_FROM_SCALE = 1.3;

/** Each category's colour, with the wind chill at which it starts. */
export function Legend(): ReactNode {
  const scheme = useScheme();
  const format = useFormat();
  const text = useText(mapLayerText);
  const { risk } = useText(weatherText);
  const flexBasis = useTextScale() < TWO_ROWS_FROM_SCALE ? 0 : '30%';
  const bands = CATEGORIES.map((category) => ({ category, start: format.temp(CATEGORY_STARTS_C[category]) }));

  return (
    <Statement
      says={format.aloud(
        text.legend,
        ...bands.map(({ category, start }) => text.band(risk[category], start)),
      )}
      style={styles.legend}
    >
      {bands.map(({ category, start }) => {
        const { fill, text: ink, outline } = swatchOf(category, scheme);
        return (
          <View key={category} style={[styles.band, { flexBasis, borderColor: outline }]}>
            <Text
              size="fine"
              weight="bold"
              color={ink}
              center
              style={[styles.start, { backgroundColor: fill }]}
            >
              {start}
            </Text>
            {/* A thinned colour could be taken for a milder one, so it is shown too. */}
            {PICTURE_OPACITY < 1 && <View style={[styles.thinned, { backgroundColor: fill }]} />}
          </View>
        );
      })}
    </Statement>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  band: { flexGrow: 1, borderRadius: 4, borderWidth: 1, overflow: 'hidden' },
  start: { paddingVertical: 1 },
  thinned: { height: 12, opacity: PICTURE_OPACITY },
});
