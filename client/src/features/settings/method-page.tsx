import { assess } from '@windchill/core/exposure/exposure';
import { BLOWING_SNOW_KMH, WET_COLD_C, WET_COLD_MM } from '@windchill/core/exposure/hazards';
import { MAX_TEMP_C } from '@windchill/core/exposure/wind-chill';
import { STATION_WITHIN_HEIGHT_M, STATION_WITHIN_KM } from '@windchill/core/forecast/observations';
import { GRID_KM } from '@windchill/core/layer/frames';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from './section';
import { commonText } from '../../i18n/catalogues/common';
import { methodText } from '../../i18n/catalogues/settings-method';
import { dotted } from '../../i18n/format/format';
import { Columns } from '../../ui/layout';
import { useColors, useFormat, useText } from '../../ui/preferences';
import { Statement } from '../../ui/statement';
import { Text } from '../../ui/text';
import { useTextScale } from '../../ui/text-scale';
import { radius, space } from '../../ui/tokens';
import { Pill } from '../../weather/pill';
import { describeReading } from '../../weather/wording/reading';

/** Worked out by the function behind every screen. */
function Example({ tempC, windKmh }: { tempC: number; windKmh: number }): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const { example } = useText(methodText);
  const scale = useTextScale();
  const exposure = assess(tempC, windKmh);
  const wind = format.wind(exposure);
  const { name, risk, notes, spoken } = describeReading(exposure, format);
  return (
    <Statement
      says={format.aloud(example(format.temp(tempC), wind), spoken)}
      style={[styles.inset, styles.example, { backgroundColor: colors.background }]}
    >
      <View style={[styles.lines, { flexBasis: 130 * scale }]}>
        <Text weight="semibold">{example(format.tempWithUnit(tempC), wind)}</Text>
        <Text size="secondary" tone="muted">
          {dotted(name, risk, ...notes)}
        </Text>
      </View>
      <Pill large exposure={exposure} />
    </Statement>
  );
}

export function MethodPage(): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const text = useText(methodText);
  const { disclaimer } = useText(commonText);
  return (
    <Columns
      first={
        <>
          <Section {...text.derived}>
            <Example tempC={-20} windKmh={30} />
          </Section>
          <Section {...text.formula}>
            <Statement
              says={text.spokenEquation}
              style={[styles.inset, { backgroundColor: colors.background }]}
            >
              <Text size={16} weight="semibold">
                {text.equation}
              </Text>
            </Statement>
          </Section>
          <Section {...text.limits(format.tempWithUnit(MAX_TEMP_C), format.leastWind)} />
          <Section {...text.plan} />
          <Section {...text.layer(format.distance(GRID_KM))} />
        </>
      }
      second={
        <>
          <Section {...text.calm(format.tempWithUnit(0))}>
            <Example tempC={-45} windKmh={3} />
          </Section>
          <Section {...text.age} />
          <Section
            {...text.sky(
              format.water(WET_COLD_MM),
              format.tempWithUnit(WET_COLD_C),
              format.speed(BLOWING_SNOW_KMH),
            )}
          />
          <Section
            {...text.measured(format.distance(STATION_WITHIN_KM), format.height(STATION_WITHIN_HEIGHT_M))}
          />
          <Section title={text.leftOut.title} paragraphs={[...text.leftOut.paragraphs, disclaimer]} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  inset: { padding: space.m, borderRadius: radius.control },
  example: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
  lines: { flexGrow: 1, flexShrink: 1 },
});
