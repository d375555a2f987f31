import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayChips } from './day-chips';
import { HourSlider } from './hour-slider';
import { useTimeChoice } from './use-chosen-time';
import { timeControlText } from '../../i18n/catalogues/time-control';
import { IconButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { useColors, useText } from '../../ui/preferences';
import { Statement } from '../../ui/statement';
import { space } from '../../ui/tokens';

/** Chooses the one instant that Map and Saved show. It belongs on a card. */
export function TimeControl(): ReactNode {
  const text = useText(timeControlText);
  const onCard = { backgroundColor: useColors().background };
  const choice = useTimeChoice();
  const { stops, index, label, choose } = choice;
  const [steppedTo, setSteppedTo] = useState<number>();

  const last = stops.length - 1;

  // The buttons stay enabled at the ends, because a disabled one drops the keyboard's focus.
  const step = (hours: number): void => setSteppedTo(choose((_, from) => from + hours));

  return (
    <View style={styles.control}>
      <DayChips stops={stops} chosen={index === 0 ? null : (stops[index]?.date ?? null)} choose={choose} />
      <Row gap="xs">
        <IconButton
          label={text.earlier}
          icon={ChevronLeft}
          tone={index === 0 ? 'muted' : 'text'}
          onPress={() => step(-1)}
          style={onCard}
        />
        <HourSlider {...choice} />
        <IconButton
          label={text.later}
          icon={ChevronRight}
          tone={index === last ? 'muted' : 'text'}
          onPress={() => step(1)}
          style={onCard}
        />
      </Row>
      {/* Unlike the slider, a step button has no value for a screen reader to say. */}
      <Statement live says={steppedTo === index ? label : ''} style={styles.spoken} />
    </View>
  );
}

const styles = StyleSheet.create({ control: { gap: space.s }, spoken: { position: 'absolute' } });
