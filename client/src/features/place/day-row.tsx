import type { Day } from '@windchill/core/forecast/days';
import type { LocalTime } from '@windchill/core/forecast/local-time';
import type { Verdict } from '@windchill/core/plan/limit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { placeText } from '../../i18n/catalogues/place';
import { briefText } from '../../i18n/catalogues/plan-brief';
import { weatherText } from '../../i18n/catalogues/weather';
import { listed } from '../../i18n/format/format';
import { Row } from '../../ui/layout';
import { useColors, useFormat, useText } from '../../ui/preferences';
import { StatementButton } from '../../ui/statement-button';
import { Text } from '../../ui/text';
import { useTextScale } from '../../ui/text-scale';
import { radius, space } from '../../ui/tokens';
import { Pill } from '../../weather/pill';

interface DayRowProps {
  day: Day;
  now: LocalTime;
  /** The ends of the scale that all days share. */
  lowC: number;
  highC: number;
  verdict?: Verdict;
}

const BAR_FROM_WIDTH = 350;

function RangeBar({ day, lowC, highC }: Omit<DayRowProps, 'now'>): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.track, { backgroundColor: colors.line }]}>
      <View style={{ flexGrow: day.tempMinC - lowC }} />
      <View
        style={[styles.range, { flexGrow: day.tempMaxC - day.tempMinC, backgroundColor: colors.accent }]}
      />
      <View style={{ flexGrow: highC - day.tempMaxC }} />
    </View>
  );
}

export function DayRow({ day, now, lowC, highC, verdict }: DayRowProps): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const text = useText(placeText);
  const words = useText(weatherText);
  const verdicts = useText(briefText).verdict;
  const scale = useTextScale();
  const roomy = useWindowDimensions().width >= BAR_FROM_WIDTH;

  const { date, category, estimated } = day;
  const { windChill, calm } = day.coldest;
  const lowest = windChill ?? calm;
  const note = windChill && calm && text.calmDay(format.temp(calm.tempC));
  const spoken = format.aloud(
    format.longDay(date, now),
    listed(
      windChill ? `${words.windChill} ${format.temp(windChill.valueC)}` : text.noWindChill,
      calm && text.calmDay(format.temp(calm.tempC)),
      category && words.risk[category],
      estimated && text.estimated,
    ).toLowerCase(),
    text.airRange(format.temp(day.tempMinC), format.temp(day.tempMaxC)),
    text.windUpTo(format.wind({ windKmh: day.windMaxKmh })),
    verdict && verdicts[verdict].toLowerCase(),
  );

  return (
    <StatementButton
      says={spoken}
      onPress={() => router.navigate(`/day/${date}`)}
      style={[styles.day, { borderColor: colors.line }]}
    >
      <Row wrap gap="xs" style={styles.cells}>
        <View style={{ minWidth: 60 * scale }}>
          <Text size={14} weight="semibold">
            {format.day(date, now)}
          </Text>
          <Text size="fine" tone="muted">
            {format.wind({ windKmh: day.windMaxKmh })}
          </Text>
        </View>
        <Row gap="xs" style={[styles.air, { flexBasis: 70 * scale }]}>
          <Text size={14} tone="muted" style={[styles.end, { minWidth: 34 * scale }]}>
            {format.temp(day.tempMinC)}
          </Text>
          {roomy && <RangeBar day={day} lowC={lowC} highC={highC} />}
          <Text size={14} style={[styles.start, { minWidth: 34 * scale }]}>
            {format.temp(day.tempMaxC)}
          </Text>
        </Row>
        <Row style={[styles.result, { minWidth: 116 * scale }]}>
          <View style={styles.labels}>
            <Text size="fine" tone="muted">
              {category ? words.category[category] : !lowest && text.noWindChillDay}
            </Text>
            {estimated && (
              <Text size="fine" weight="semibold" tone="muted">
                {text.est}
              </Text>
            )}
          </View>
          {lowest && <Pill exposure={{ ...lowest, category }} past={verdict === 'past'} />}
        </Row>
      </Row>
      {note && (
        <Text size="fine" tone="muted" style={styles.end}>
          {note}
        </Text>
      )}
    </StatementButton>
  );
}

const styles = StyleSheet.create({
  day: { minHeight: 55, justifyContent: 'center', borderTopWidth: 1, paddingVertical: space.s },
  cells: { justifyContent: 'flex-end' },
  air: { flexGrow: 1, justifyContent: 'center' },
  track: { flex: 1, flexDirection: 'row', height: 5, borderRadius: radius.round },
  range: { minWidth: 5, borderRadius: radius.round },
  start: { flexShrink: 0, paddingLeft: 2 },
  end: { flexShrink: 0, textAlign: 'right', paddingRight: 2 },
  result: { justifyContent: 'flex-end', columnGap: 5, maxWidth: '100%' },
  labels: { alignItems: 'flex-end', flexShrink: 1 },
});
