import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayChips } from './day-chips';
import { HourSlider } from './hour-slider';
import { useTimeChoice } from './use-chosen-time';
import { timeControlText } from '../../i18n/catalogues/time-control';
import { IconButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { useColors, useText } from '../../ui/preferences';
import { space } from '../../ui/tokens';

/** Chooses the one instant that Map and Saved show. It belongs on a card. */
export function TimeControl(): ReactNode {
  const text = useText(timeControlText);
  const onCard = { backgroundColor: useColors().background };
  const choice = useTimeChoice();
  const { stops, index, choose } = choice;
  return (
    <View style={styles.control}>
      <DayChips {...choice} />
      <Row gap="xs">
        <IconButton
          label={text.earlier}
          icon={ChevronLeft}
          disabled={index === 0}
          onPress={() => choose(index - 1)}
          style={onCard}
        />
        <HourSlider {...choice} />
        <IconButton
          label={text.later}
          icon={ChevronRight}
          disabled={index === stops.length - 1}
          onPress={() => choose(index + 1)}
          style={onCard}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ control: { gap: space.s } });
