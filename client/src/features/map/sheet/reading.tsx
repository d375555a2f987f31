import type { Hour } from '@windchill/core/forecast/hours';
import type { View as ForecastView } from '@windchill/core/forecast/view';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { weatherText } from '../../../i18n/catalogues/weather';
import { dotted, listed } from '../../../i18n/format/format';
import { Row } from '../../../ui/layout';
import { useFormat, useText } from '../../../ui/preferences';
import { Statement } from '../../../ui/statement';
import { Text } from '../../../ui/text';
import { useTextScale } from '../../../ui/text-scale';
import { Pill } from '../../../weather/pill';
import { describeReading } from '../../../weather/wording/reading';
import { forecastLabel, updatedLine } from '../../../weather/wording/source';

/** The number, what it is, and its risk. */
export function PointReading({ view, hour }: { view: ForecastView; hour: Hour }): ReactNode {
  const format = useFormat();
  const text = useText(weatherText);
  const scale = useTextScale();

  const words = describeReading(hour, format);
  const label = forecastLabel(view, format);
  const qualifier = label && format.zoned(label, view.now);
  const air = hour.kind === 'windChill' && `${text.air} ${format.temp(hour.tempC)}`;
  const facts = dotted(words.risk, air);
  const notes = words.reason ? [words.reason, ...words.notes] : words.notes;
  const spoken = listed(
    words.spoken,
    qualifier,
    format.aloud(air, words.reason),
    view.stale && updatedLine(view.source, view.now.ms, format),
  );

  return (
    <Statement live says={spoken}>
      <Row gap="m" style={styles.numberFirst}>
        <View style={[styles.words, { flexBasis: 120 * scale }]}>
          <Text size="secondary" tone={view.stale ? 'stale' : 'muted'}>
            {dotted(words.name, qualifier)}
          </Text>
          {facts !== '' && <Text weight="semibold">{facts}</Text>}
          {notes.map((note) => (
            <Text key={note} size="secondary">
              {note}
            </Text>
          ))}
        </View>
        <Pill exposure={hour} large />
      </Row>
    </Statement>
  );
}

const styles = StyleSheet.create({
  numberFirst: { flexWrap: 'wrap-reverse' },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
