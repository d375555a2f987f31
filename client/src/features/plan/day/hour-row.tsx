import type { Slot } from '@windchill/core/forecast/hours';
import type { Verdict } from '@windchill/core/plan/limit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { planText } from '../../../i18n/catalogues/plan';
import { briefText } from '../../../i18n/catalogues/plan-brief';
import { weatherText } from '../../../i18n/catalogues/weather';
import { dotted } from '../../../i18n/format/format';
import { useColors, useFormat, useText } from '../../../ui/preferences';
import { Statement } from '../../../ui/statement';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/tokens';
import { aloud } from '../../../weather/wording/limit';
import { spokenExposure } from '../../../weather/wording/reading';
import { MarkedPill } from '../marked-pill';
import { conditionsLine } from '../wording';

interface HourRowProps {
  slot: Slot;
  verdict: Verdict;
  /** Tells apart the hours that the clocks repeat. */
  withOffset: boolean;
}

export function HourRow({ slot: { at, hour }, verdict, withOffset }: HourRowProps): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const text = useText(planText);
  const words = useText(weatherText);
  const verdicts = useText(briefText).verdict;
  const time = format.time(at) + (withOffset ? ` (${format.offset(at)})` : '');
  const past = verdict === 'past' && verdicts.past;
  const category = hour?.category ? words.category[hour.category] : text.noRisk;
  const says = hour
    ? aloud(
        format,
        time,
        spokenExposure(hour, format),
        past,
        conditionsLine(hour, { ...format, wind: format.spokenWind }),
      )
    : aloud(format, time, words.noForecastThisHour);
  return (
    <View role="listitem" testID="hour" style={[styles.item, { borderColor: colors.line }]}>
      <Statement says={says} style={styles.row}>
        <View style={styles.words}>
          <Text size={14}>
            <Text weight="semibold">{time}</Text>
            {'\u2002'}
            {hour ? dotted(category, hour.kind === 'tooCalm' && words.lightWind, past) : text.unknown}
          </Text>
          <Text size="fine" tone="muted">
            {hour ? conditionsLine(hour, format) : words.noForecastThisHour}
          </Text>
        </View>
        <MarkedPill exposure={hour} verdict={verdict} />
      </Statement>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { borderTopWidth: 1, paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  words: { flex: 1 },
});
