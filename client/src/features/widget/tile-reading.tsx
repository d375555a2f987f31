import type { WidgetHour, WidgetReading, WidgetSize } from '@windchill/core/widget/snapshot';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Fill, Row } from '../../ui/layout';
import { useColors } from '../../ui/preferences';
import { Text } from '../../ui/text';
import { radius, space } from '../../ui/tokens';
import { SkyIcon } from '../../weather/sky-icon';

/** A generous mean width of a character, because browsers cannot shrink text to fit. */
const CHARACTER_EM = { regular: 0.55, semibold: 0.62 };
const HEAD_SHARE = 0.4;
const UNIT_ROOM = 16;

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
    <Text
      size={fitting}
      weight={weight}
      color={ink}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1}
      style={[styles.line, size > 20 && styles.tight]}
    >
      {text}
    </Text>
  );
}

function HourColumn({ hour, ...fit }: { hour: WidgetHour; room: number; ink: string }): ReactNode {
  return (
    <Fill style={styles.hour}>
      <Line text={hour.time} size={hour.timeSize} {...fit} />
      <View style={styles.sky}>
        <SkyIcon sky={hour.sky?.key} night={hour.sky?.night} size={styles.sky.height} color={fit.ink} />
      </View>
      <View
        style={[
          styles.dot,
          { marginTop: 4 + 22 * (hour.drop ?? 0.5) },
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
  size: WidgetSize;
  room: number;
  ink: string;
}

export function TileReading({ reading, size, room, ink }: TileReadingProps): ReactNode {
  const colors = useColors();
  const { age, updated, credit, hours } = reading;
  const details = reading.details[size];
  const medium = size === 'medium';
  const head = { ink, room: medium ? room * HEAD_SHARE : room };
  const besideAge = room - (age ? age.length * 5 + space.m : 0);
  const updatedRoom = medium ? (besideAge * updated.length) / (updated + credit).length : besideAge;
  return (
    <>
      <Fill style={styles.top}>
        <View style={{ width: head.room }}>
          <Row gap="xs">
            <SkyIcon sky={reading.sky?.key} night={reading.sky?.night} size={16} color={ink} />
            <Text size="secondary" weight="semibold" color={ink} numberOfLines={1} maxFontSizeMultiplier={1}>
              {reading.place}
            </Text>
          </Row>
          <View style={styles.number}>
            <Line
              text={reading.number}
              size={details.length < 3 ? 44 : 26}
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
      {details.map((detail) => (
        <Line key={detail} text={detail} size={11} room={room} ink={ink} />
      ))}
      <View style={medium ? styles.wideFoot : styles.foot}>
        <Row gap="xs">
          {age !== '' && (
            <View style={[styles.stale, { backgroundColor: colors.staleBackground }]}>
              <Line text={age} size={10} weight="semibold" room={room} ink={colors.stale} />
            </View>
          )}
          <Line text={updated} size={10} room={updatedRoom} ink={ink} />
        </Row>
        <Line text={credit} size={9} room={medium ? besideAge - updatedRoom : room} ink={ink} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { fontVariant: ['proportional-nums'], flexShrink: 0 },
  tight: { letterSpacing: -1 },
  top: { flexDirection: 'row' },
  number: { flexDirection: 'row', alignItems: 'baseline' },
  hour: { alignItems: 'center' },
  sky: { height: 15 },
  dot: { width: 7, height: 7, borderRadius: radius.round, marginBottom: 3 },
  foot: { alignItems: 'flex-start' },
  wideFoot: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  stale: { borderRadius: radius.round, paddingHorizontal: space.xs },
});
