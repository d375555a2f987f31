import type { Day } from '@windchill/core/forecast/days';
import type { LocalTime } from '@windchill/core/forecast/local-time';
import type { Verdict } from '@windchill/core/plan/limit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { describeDay } from './day-wording';
import { placeText } from '../../i18n/catalogues/place';
import { Fill, Row } from '../../ui/layout';
import { useColors, useFormat, useText } from '../../ui/preferences';
import { StatementButton } from '../../ui/statement-button';
import { Text } from '../../ui/text';
import { useTextScale } from '../../ui/text-scale';
import { space } from '../../ui/tokens';
import { DayHazards } from '../../weather/day-hazards';
import { Pill } from '../../weather/pill';
import { SkyIcon } from '../../weather/sky-icon';

interface DayRowProps {
  day: Day;
  now: LocalTime;
  verdict?: Verdict;
  /** Some day of the list has a sky, so every row keeps room for one. */
  withSky: boolean;
}

const NAME_WIDTH = 56;
const SKY_WIDTH = 48;
/** On a narrower screen, or with larger text, the words go under the day's name. */
const ONE_LINE_WIDTH = 340;

export function DayRow({ day, now, verdict, withSky }: DayRowProps): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const { est } = useText(placeText);
  const scale = useTextScale();
  const oneLine = useWindowDimensions().width >= ONE_LINE_WIDTH * scale;
  const { lowest, title, facts, notes, sky, amounts, chance, spoken } = describeDay(
    day,
    now,
    verdict,
    format,
  );
  const nameWidth = NAME_WIDTH * (oneLine ? scale : 1) + (withSky ? 0 : space.m);
  const indent = oneLine ? nameWidth + space.xs + (withSky ? SKY_WIDTH * scale + space.xs : 0) : 0;

  const words = (
    <>
      <Text>{title}</Text>
      <Text size="fine" tone="muted">
        {facts}
      </Text>
      {notes !== '' && (
        <Text size="fine" tone="muted">
          {notes}
        </Text>
      )}
    </>
  );
  return (
    <StatementButton
      says={spoken}
      onPress={() => router.navigate(`/day/${day.date}`)}
      style={[styles.day, { borderColor: colors.line }]}
    >
      <Row gap={oneLine ? 'xs' : 'm'} wrap={!oneLine}>
        <Text weight="semibold" style={{ minWidth: nameWidth }}>
          {format.day(day.date, now)}
        </Text>
        {withSky && (
          <View style={[styles.sky, oneLine && { width: SKY_WIDTH * scale }]}>
            <SkyIcon sky={sky} size={22} />
            {amounts.map((amount) => (
              <Text key={amount} size={11} weight="semibold" tone="precipitation" center>
                {amount}
              </Text>
            ))}
            {chance !== undefined && (
              <Text size={11} tone="muted">
                {chance}
              </Text>
            )}
          </View>
        )}
        {oneLine && <Fill style={styles.lines}>{words}</Fill>}
        <View style={styles.result}>
          {lowest && <Pill exposure={lowest} past={verdict === 'past'} />}
          {day.estimated && (
            <Text size="fine" weight="semibold" tone="muted">
              {est}
            </Text>
          )}
        </View>
      </Row>
      <View style={[styles.lines, { marginLeft: indent }]}>
        {!oneLine && words}
        <DayHazards slots={day.slots} />
      </View>
    </StatementButton>
  );
}

const styles = StyleSheet.create({
  day: {
    minHeight: 60,
    justifyContent: 'center',
    borderTopWidth: 1,
    paddingTop: space.m,
    paddingBottom: space.s,
    gap: space.xs,
  },
  sky: { alignItems: 'center' },
  lines: { gap: 2 },
  result: { alignItems: 'center', marginLeft: 'auto' },
});
