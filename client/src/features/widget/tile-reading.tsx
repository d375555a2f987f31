import type { WidgetHour, WidgetReading } from '@windchill/core/widget-snapshot';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { dotted } from '../../text/format';
import { Fill } from '../../ui/layout';
import { useColors } from '../../ui/preferences';
import { Text } from '../../ui/text';
import { radius, space } from '../../ui/tokens';

/** A generous mean width of a character, because browsers cannot shrink text to fit. */
const CHARACTER_EM = { regular: 0.55, semibold: 0.6 };
const HEAD_SHARE = 0.38;
const UNIT_ROOM = 12;

interface LineProps {
  text: string;
  size: number;
  room: number;
  ink: string;
  weight?: keyof typeof CHARACTER_EM;
}

function Line({ text, size, room, ink, weight = 'regular' }: LineProps): ReactNode {
  const fitting = Math.min(size, room / (text.length * CHARACTER_EM[weight]));
  return (
    <Text size={fitting} weight={weight} color={ink} numberOfLines={1} maxFontSizeMultiplier={1}>
      {text}
    </Text>
  );
}

function HourColumn({ hour, ...fit }: { hour: WidgetHour; room: number; ink: string }): ReactNode {
  return (
    <Fill style={styles.hour}>
      <Line text={hour.time} size={11} {...fit} />
      <View
        style={[
          styles.dot,
          { marginTop: 6 + 36 * (hour.drop ?? 0.5) },
          hour.drop !== undefined && { backgroundColor: fit.ink },
        ]}
      />
      <Line text={hour.number} size={12} weight="semibold" {...fit} />
      {hour.note !== '' && <Line text={hour.note} size={10} {...fit} />}
    </Fill>
  );
}

interface TileReadingProps {
  reading: WidgetReading;
  medium: boolean;
  room: number;
  ink: string;
}

export function TileReading({ reading, medium, room, ink }: TileReadingProps): ReactNode {
  const colors = useColors();
  const { details, hours, stale } = reading;
  const head = { ink, room: medium ? room * HEAD_SHARE : room };
  const footRoom = medium ? room / 2 - space.xs : room;
  return (
    <>
      <Fill style={styles.top}>
        <View style={{ width: head.room }}>
          <Text size="secondary" weight="semibold" color={ink} numberOfLines={1} maxFontSizeMultiplier={1}>
            {reading.place}
          </Text>
          <View style={styles.number}>
            <Line
              text={reading.number}
              size={medium || details.length < 3 ? 44 : 26}
              weight="semibold"
              ink={ink}
              room={head.room - UNIT_ROOM}
            />
            <Line text={reading.unit} size={14} {...head} />
          </View>
          <Line text={reading.label} size={12} weight="semibold" {...head} />
        </View>
        {medium &&
          hours.map((hour, index) => (
            <HourColumn key={index} hour={hour} ink={ink} room={(room - head.room) / hours.length - 2} />
          ))}
      </Fill>
      {(medium ? [dotted(...details)] : details).map((detail) => (
        <Line key={detail} text={detail} size={11} room={room} ink={ink} />
      ))}
      <View style={medium ? styles.wideFoot : styles.foot}>
        {stale ? (
          <View style={[styles.stale, { backgroundColor: colors.staleBackground }]}>
            <Line
              text={reading.updated}
              size={10}
              weight="semibold"
              room={footRoom - space.s}
              ink={colors.stale}
            />
          </View>
        ) : (
          <Line text={reading.updated} size={10} room={footRoom} ink={ink} />
        )}
        <Line text={reading.credit} size={9} room={footRoom} ink={ink} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row' },
  number: { flexDirection: 'row', alignItems: 'baseline' },
  hour: { alignItems: 'center' },
  dot: { width: 7, height: 7, borderRadius: radius.round, marginBottom: 3 },
  foot: { alignItems: 'flex-start' },
  wideFoot: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  stale: { borderRadius: radius.round, paddingHorizontal: space.xs },
});
