import { gustsFeelColder } from '@windchill/core/exposure/exposure';
import type { Hour } from '@windchill/core/forecast/hours';
import type { Present } from '@windchill/core/forecast/present';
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
import { forecastLabel, spokenExposure, updatedLine, valueName } from '../../../weather/wording/reading';

/** The number, what it is, and its risk. */
export function Reading({ present, hour }: { present: Present; hour: Hour }): ReactNode {
  const format = useFormat();
  const text = useText(weatherText);
  const scale = useTextScale();

  const { kind, category, tempC } = hour;
  const label = forecastLabel(present, format);
  const qualifier = label && format.zoned(label, present.now);
  const air = (temp: string): string | false => kind === 'windChill' && `${text.air} ${temp}`;
  const facts = dotted(category && text.risk[category], air(format.temp(tempC)));
  const notes = [kind !== 'windChill' && text[kind], gustsFeelColder(hour) && text.gustsFeelColder].filter(
    (note) => note !== false,
  );
  const spoken = listed(
    spokenExposure(hour, format),
    qualifier,
    air(format.spokenTemp(tempC)),
    ...notes,
    present.stale && updatedLine(present, format),
  );

  return (
    <Statement live says={spoken}>
      <Row gap="m" style={styles.numberFirst}>
        <View style={[styles.words, { flexBasis: 120 * scale }]}>
          <Text size="secondary" tone={present.stale ? 'stale' : 'muted'}>
            {dotted(valueName(hour, format), qualifier)}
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
