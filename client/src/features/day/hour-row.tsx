import type { Slot } from '@windchill/core/forecast/hours';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { briefText } from '../../i18n/catalogues/plan-brief';
import { weatherText } from '../../i18n/catalogues/weather';
import { dotted } from '../../i18n/format/format';
import { useColors, useFormat, useText } from '../../ui/preferences';
import { Statement } from '../../ui/statement';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { Pill } from '../../weather/pill';
import { describeReading } from '../../weather/wording/reading';

interface HourRowProps {
  slot: Slot;
  past: boolean;
  /** Tells apart the hours that the clocks repeat. */
  withOffset: boolean;
}

export function HourRow({ slot: { at, hour }, past, withOffset }: HourRowProps): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const { lightWind, noForecastThisHour } = useText(weatherText);
  const { verdict } = useText(briefText);
  const time = format.time(at) + (withOffset ? ` (${format.offset(at)})` : '');
  const words = hour && describeReading(hour, format);
  const says = words ? [words.spoken, past && verdict.past, words.conditions] : [noForecastThisHour];
  return (
    <View role="listitem" testID="hour" style={[styles.item, { borderColor: colors.line }]}>
      <Statement says={format.aloud(time, ...says)} style={styles.row}>
        <View style={styles.words}>
          <Text size={14}>
            <Text weight="semibold">{time}</Text>
            {'\u2002'}
            {dotted(words?.risk, hour?.kind === 'tooCalm' && lightWind, past && verdict.past)}
          </Text>
          <Text size="fine" tone="muted">
            {words ? dotted(words.conditions, ...words.notes) : noForecastThisHour}
          </Text>
        </View>
        {hour && <Pill exposure={hour} past={past} />}
      </Statement>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { borderTopWidth: 1, paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  words: { flex: 1 },
});
