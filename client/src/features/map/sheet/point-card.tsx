import type { Coordinates } from '@windchill/core/places/place';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Actions } from './actions';
import { PointWeather } from './point-weather';
import { useTitleFocus } from './sheet-access';
import { usePointName } from './use-point-name';
import { commonText } from '../../../i18n/catalogues/common';
import { IconButton } from '../../../ui/button';
import { Fill, Row } from '../../../ui/layout';
import { useColors, useText } from '../../../ui/preferences';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/tokens';

interface PointCardProps {
  point: Coordinates;
  /** The sheet has finished opening. */
  risen: boolean;
  onClose: () => void;
}

export function PointCard({ point, risen, onClose }: PointCardProps): ReactNode {
  const colors = useColors();
  const text = useText(commonText);
  const { place, whereabouts } = usePointName(point);
  const title = useRef<View>(null);
  useTitleFocus(title, risen);

  return (
    <View role="dialog" aria-label={place.name} testID="sheet" style={styles.card}>
      <Row>
        <Fill>
          <View ref={title} accessible role="heading" aria-level={2} style={styles.title}>
            <Text size="large" weight="bold" maxFontSizeMultiplier={1.5}>
              {place.name}
            </Text>
          </View>
          <Text size="secondary" tone="muted">
            {whereabouts}
          </Text>
        </Fill>
        <IconButton
          label={text.close}
          icon={X}
          tone="muted"
          onPress={onClose}
          style={{ backgroundColor: colors.background }}
        />
      </Row>
      <PointWeather place={place} />
      <Actions place={place} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.xl, paddingBottom: space.l, gap: space.m },
  // Focus comes here to be read out, not to act.
  title: { outlineWidth: 0, outlineStyle: 'solid' },
});
