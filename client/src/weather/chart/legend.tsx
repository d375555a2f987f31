import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { weatherText } from '../../i18n/catalogues/weather';
import { Row } from '../../ui/layout';
import { useColors, useText } from '../../ui/preferences';
import { Text } from '../../ui/text';

export function Legend(): ReactNode {
  const colors = useColors();
  const text = useText(weatherText);
  const keys = [
    { label: text.windChill, dashes: [16], look: { height: 3, backgroundColor: colors.accent } },
    { label: text.airTemperature, dashes: [7, 7], look: { height: 2, backgroundColor: colors.muted } },
  ];
  return (
    <Row aria-hidden wrap gap="l">
      {keys.map(({ label, dashes, look }) => (
        <Row key={label} style={styles.key}>
          {dashes.map((width, index) => (
            <View key={index} style={[styles.dash, look, { width }]} />
          ))}
          <Text size="fine" tone="muted" style={styles.label}>
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  key: { columnGap: 2, maxWidth: '100%' },
  dash: { borderRadius: 2 },
  label: { marginLeft: 4 },
});
