import type { Hour } from '@windchill/core/forecast/hours';
import type { LocalTime } from '@windchill/core/forecast/local-time';
import type { Coordinates } from '@windchill/core/places/place';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { briefText } from '../../../i18n/catalogues/plan-brief';
import { weatherText } from '../../../i18n/catalogues/weather';
import { dotted, listed } from '../../../i18n/format/format';
import { Row } from '../../../ui/layout';
import { useFormat, useText } from '../../../ui/preferences';
import { Statement } from '../../../ui/statement';
import { Text } from '../../../ui/text';
import { useTextScale } from '../../../ui/text-scale';
import { Pill } from '../../../weather/pill';
import { HourSkyIcon } from '../../../weather/sky-icon';
import { useChosenMs } from '../../../weather/time-control/use-chosen-time';
import type { Glance } from '../../../weather/wording/glance';
import { describeReading } from '../../../weather/wording/reading';
import { hourSkyLine } from '../../../weather/wording/sky';

interface PointReadingProps extends Glance {
  hour: Hour;
  place: Coordinates;
  now: LocalTime;
}

/** The number, what it is, its risk and the sky. A time is on the point's own clock. */
export function PointReading({
  hour,
  remark,
  past,
  colder,
  stale,
  updated,
  place,
  now,
}: PointReadingProps): ReactNode {
  const { verdict } = useText(briefText);
  const format = useFormat();
  const text = useText(weatherText);
  const scale = useTextScale();

  const words = describeReading(hour, format);
  const label = useChosenMs() === null ? remark : text.forecastFor(format.moment(hour.at, now));
  const qualifier = label && (hour.at.offsetMin === now.offsetMin ? format.zoned(label, now) : label);
  const air = hour.kind === 'windChill' && `${text.air} ${format.temp(hour.tempC)}`;
  const facts = dotted(words.risk, air);
  const notes = [words.reason, colder, ...words.notes].filter(Boolean);
  const sky = hourSkyLine(hour, format);
  const spoken = listed(
    words.spoken,
    past && verdict.past,
    qualifier,
    format.aloud(air, words.reason, colder, sky),
    stale && updated,
  );

  return (
    <Statement live says={spoken}>
      <Row gap="m" style={styles.numberFirst}>
        <View style={[styles.words, { flexBasis: 120 * scale }]}>
          <Text size="secondary" tone={stale ? 'stale' : 'muted'}>
            {dotted(words.name, qualifier)}
          </Text>
          {facts !== '' && <Text weight="semibold">{facts}</Text>}
          {sky !== '' && (
            <Row gap="xs">
              <HourSkyIcon hour={hour} place={place} size={16} tone="muted" />
              <Text size="secondary" tone="muted">
                {sky}
              </Text>
            </Row>
          )}
          {notes.map((note) => (
            <Text key={note} size="secondary">
              {note}
            </Text>
          ))}
        </View>
        <Pill exposure={hour} past={past} large />
      </Row>
    </Statement>
  );
}

const styles = StyleSheet.create({
  numberFirst: { flexWrap: 'wrap-reverse' },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
