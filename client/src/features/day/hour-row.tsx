import { precipTypeOf } from '@windchill/core/exposure/hazards';
import type { Slot } from '@windchill/core/forecast/hours';
import type { Coordinates } from '@windchill/core/places/place';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { briefText } from '../../i18n/catalogues/plan-brief';
import { weatherText } from '../../i18n/catalogues/weather';
import { dotted } from '../../i18n/format/format';
import { InSight } from '../../ui/in-sight';
import { useColors, useFormat, useText } from '../../ui/preferences';
import { Statement } from '../../ui/statement';
import { Text } from '../../ui/text';
import { radius, space } from '../../ui/tokens';
import { Pill } from '../../weather/pill';
import { HourSkyIcon } from '../../weather/sky-icon';
import { describeReading } from '../../weather/wording/reading';
import { hourSkyLine } from '../../weather/wording/sky';

interface HourRowProps {
  slot: Slot;
  place: Coordinates;
  past: boolean;
  /** The screen was opened at this hour. */
  chosen: boolean;
  /** Tells apart the hours that the clocks repeat. */
  withOffset: boolean;
}

function ChosenItem({ style, ...props }: ViewProps): ReactNode {
  const { accent } = useColors();
  return <InSight {...props} middle aria-current style={[style, styles.chosen, { borderColor: accent }]} />;
}

export function HourRow({ slot: { at, hour }, place, past, chosen, withOffset }: HourRowProps): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const { lightWind, noForecastThisHour } = useText(weatherText);
  const { verdict } = useText(briefText);
  const time = format.time(at) + (withOffset ? ` (${format.offset(at)})` : '');
  const words = hour && describeReading(hour, format);
  const sky = hour && hourSkyLine(hour, format);
  const Item = chosen ? ChosenItem : View;
  const says = words ? [words.spoken, past && verdict.past, words.conditions, sky] : [noForecastThisHour];
  return (
    <Item role="listitem" testID="hour" style={[styles.item, { borderColor: colors.line }]}>
      <Statement says={format.aloud(time, ...says)} style={styles.row}>
        <View style={styles.words}>
          <Text size={14}>
            <Text weight="semibold">{time}</Text>
            {'\u2002'}
            {dotted(words?.risk, hour?.kind === 'tooCalm' && lightWind, past && verdict.past)}
          </Text>
          <Text size="fine" tone="muted">
            {words ? words.conditions : noForecastThisHour}
          </Text>
          {sky ? (
            <Text size="fine" tone={precipTypeOf(hour) ? 'precipitation' : 'muted'}>
              {sky}
            </Text>
          ) : null}
          {words?.notes.map((note) => (
            <Text key={note} size="fine" weight="semibold">
              {note}
            </Text>
          ))}
        </View>
        {hour && <HourSkyIcon hour={hour} place={place} size={22} />}
        {hour && <Pill exposure={hour} past={past} />}
      </Statement>
    </Item>
  );
}

const styles = StyleSheet.create({
  item: { borderTopWidth: 1, paddingVertical: 10 },
  chosen: {
    borderWidth: 2,
    borderTopWidth: 2,
    borderRadius: radius.control,
    marginHorizontal: -space.m,
    paddingHorizontal: space.m - 2,
    marginBottom: -1,
    zIndex: 1,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  words: { flex: 1 },
});
