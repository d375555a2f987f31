import { assess } from '@windchill/core/exposure/exposure';
import type { TempUnit, WindUnit } from '@windchill/core/exposure/units';
import { MAX_TEMP_C } from '@windchill/core/exposure/wind-chill';
import { readQuantity, SPEED, TEMPERATURE, type Typed } from '@windchill/core/input/quantity';
import { viewedPlace } from '@windchill/core/user/user-data';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChillTable } from './chill-table';
import { OnTheMove } from './on-the-move';
import { PresentValues } from './present-values';
import { calculatorText } from '../../i18n/catalogues/calculator';
import { commonText } from '../../i18n/catalogues/common';
import { guidanceText } from '../../i18n/catalogues/guidance';
import { weatherText } from '../../i18n/catalogues/weather';
import { useStore } from '../../state/store-context';
import { useUserData } from '../../state/user/use-user-data';
import { Card, Columns, Row } from '../../ui/layout';
import { LowPriority } from '../../ui/low-priority';
import { NumberField } from '../../ui/number-field';
import { useFormat, useText } from '../../ui/preferences';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useTextScale } from '../../ui/text-scale';
import { radius, space } from '../../ui/tokens';
import { UnitChoices } from '../../ui/unit-choices';
import { HeroCard } from '../../weather/hero-card';

function Calculator(): ReactNode {
  const store = useStore();
  const format = useFormat();
  const text = useText(calculatorText);
  const words = useText(weatherText);
  const { general } = useText(guidanceText);
  const scale = useTextScale();
  const place = useUserData(viewedPlace);
  const { tempUnit, windUnit } = format;
  const [temp, setTemp] = useState<Typed<TempUnit>>({ text: '', unit: tempUnit });
  const [wind, setWind] = useState<Typed<WindUnit>>({ text: '', unit: windUnit });
  const fill = useCallback((degrees: Typed<TempUnit>, windSpeed: Typed<WindUnit>) => {
    setTemp(degrees);
    setWind(windSpeed);
  }, []);

  const air = readQuantity(TEMPERATURE, temp);
  const speed = readQuantity(SPEED, wind);
  const exposure = air.kind === 'value' && speed.kind === 'value' ? assess(air.metric, speed.metric) : null;

  return (
    <Columns
      first={
        <>
          <View style={styles.result}>
            {exposure ? (
              <HeroCard
                compact
                exposure={exposure}
                reason={
                  exposure.kind === 'tooWarm' ? text.tooWarm(format.tempWithUnit(MAX_TEMP_C)) : undefined
                }
                remarks={exposure.kind === 'tooCalm' ? [words.needsWind(format.leastWind)] : []}
              />
            ) : (
              <Card style={styles.prompt}>
                <Text size={14} weight="semibold">
                  {words.windChill}
                </Text>
                <Text size="large" tone="muted">
                  {text.prompt}
                </Text>
              </Card>
            )}
          </View>
          <Card>
            <Row wrap gap="m" style={styles.fields}>
              <View style={[styles.field, { flexBasis: 152 * scale }]}>
                <NumberField
                  label={text.temperature}
                  quantity={TEMPERATURE}
                  unit={tempUnit}
                  symbol={format.tempSymbol}
                  value={temp}
                  onChange={setTemp}
                />
              </View>
              <View style={[styles.field, { flexBasis: 128 * scale }]}>
                <NumberField
                  label={text.windSpeed}
                  quantity={SPEED}
                  unit={windUnit}
                  symbol={format.windSymbol}
                  value={wind}
                  onChange={setWind}
                />
              </View>
            </Row>
            <UnitChoices compact onChange={store.changeSettings} />
            {place && (
              <PresentValues
                place={place}
                typed={exposure}
                onTake={({ tempC, windKmh }) =>
                  fill(
                    { text: format.number(tempC, 2), unit: 'C' },
                    { text: format.number(windKmh, 2), unit: 'kmh' },
                  )
                }
              />
            )}
          </Card>
          <OnTheMove exposure={exposure} />
        </>
      }
      second={
        <>
          <LowPriority>
            <ChillTable chosen={exposure} onChoose={fill} />
          </LowPriority>
          <Text size="fine" tone="muted" style={styles.note}>
            {general}
          </Text>
        </>
      }
    />
  );
}

export function CalculatorScreen(): ReactNode {
  return (
    <Screen columns title={useText(commonText).calculator}>
      <Calculator />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // As tall as the result for calm air, which the 3 of 30 km/h gives, so that the fields stay put while someone types.
  result: { minHeight: 244, gap: space.m },
  prompt: { flexGrow: 1, borderRadius: radius.hero, paddingHorizontal: space.xl },
  fields: { alignItems: 'flex-start', rowGap: space.m },
  field: { flexGrow: 1, flexShrink: 1 },
  note: { paddingHorizontal: 6 },
});
