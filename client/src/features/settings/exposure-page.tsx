import {
  CATEGORIES,
  CATEGORY_STARTS_C,
  type CategoryKey,
  STRONG_WIND_KMH,
} from '@windchill/core/exposure/exposure';
import { shownTemp, type TempUnit, toCelsius } from '@windchill/core/exposure/units';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from './section';
import { guidanceText } from '../../i18n/catalogues/guidance';
import { exposureText } from '../../i18n/catalogues/settings-exposure';
import { sourcesText } from '../../i18n/catalogues/settings-sources';
import { weatherText } from '../../i18n/catalogues/weather';
import { Card, Columns, Row } from '../../ui/layout';
import { useFormat, useScheme, useText } from '../../ui/preferences';
import { Statement } from '../../ui/statement';
import { Text } from '../../ui/text';
import { radius, space, swatchOf } from '../../ui/tokens';
import { Advice } from '../../weather/advice';

/** One shown degree above the next band's start, so that the ranges leave no gap in °F either. */
function coldEndC(category: CategoryKey, unit: TempUnit): number | undefined {
  const next = CATEGORIES[CATEGORIES.indexOf(category) + 1];
  return next && toCelsius(shownTemp(CATEGORY_STARTS_C[next], unit) + 1, unit);
}

function Band({ category }: { category: CategoryKey }): ReactNode {
  const { fill, text: ink, outline } = swatchOf(category, useScheme());
  const format = useFormat();
  const text = useText(exposureText);
  const guidance = useText(guidanceText);
  const { risk } = useText(weatherText);

  const startC = CATEGORY_STARTS_C[category];
  const endC = coldEndC(category, format.tempUnit);
  const start = format.tempWithUnit(startC);
  const range = endC === undefined ? text.orColder(start) : text.range(start, format.tempWithUnit(endC));
  const freezeTime = guidance.freezeTime[category];

  return (
    <Card>
      <View style={[styles.band, { backgroundColor: fill, borderColor: outline }]}>
        <Row spread wrap>
          <Text heading={2} size="heading" weight="bold" color={ink}>
            {risk[category]}
          </Text>
          <Statement says={format.aloud(range)} style={styles.range}>
            <Text weight="semibold" color={ink}>
              {range}
            </Text>
          </Statement>
        </Row>
        {freezeTime !== undefined && (
          <>
            <Text color={ink}>{guidance.skinFreezes(freezeTime)}</Text>
            <Text size="secondary" color={ink}>
              {guidance.strongWind(format.speed(STRONG_WIND_KMH))}
            </Text>
          </>
        )}
      </View>
      <Advice {...guidance.byCategory[category]} />
    </Card>
  );
}

export function ExposurePage(): ReactNode {
  const text = useText(exposureText);
  const { general } = useText(guidanceText);
  const { windChillIndex } = useText(sourcesText);
  const edges = useFormat().tempUnit === 'F' ? [text.edges] : [];
  const bands = CATEGORIES.map((category) => <Band key={category} category={category} />);
  const half = bands.length / 2;
  return (
    <Columns
      first={
        <>
          <Section
            title={text.title}
            paragraphs={[text.summary, general, ...edges]}
            links={[windChillIndex]}
          />
          {bands.slice(0, half)}
        </>
      }
      second={
        <>
          {bands.slice(half)}
          <Section {...text.atRisk} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  band: {
    margin: -space.l,
    marginBottom: 0,
    padding: space.l - 1,
    gap: space.xs,
    borderWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  range: { flexShrink: 1 },
});
