import { degreesColderThanAir } from '@windchill/core/exposure/exposure';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Advice } from './advice';
import { LimitBadge } from './limit-mark';
import { RiskBar } from './risk-bar';
import { briefAdvice, fullAdvice } from './wording/advice';
import { describeReading, type Reading, shownValue } from './wording/reading';
import type { SkyAhead } from './wording/sky';
import { guidanceText } from '../i18n/catalogues/guidance';
import { weatherText } from '../i18n/catalogues/weather';
import { dotted, listed } from '../i18n/format/format';
import { Card, Row } from '../ui/layout';
import { useFormat, useScheme, useText } from '../ui/preferences';
import { Statement } from '../ui/statement';
import { Text } from '../ui/text';
import { useTextScale } from '../ui/text-scale';
import { fontSize, radius, space, swatchOf } from '../ui/tokens';
import { unbroken } from '../ui/unbroken';

/** Draws something in the card's text colour. */
type InInk = (ink: string) => ReactNode;

interface HeroCardProps {
  exposure: Reading;
  /** Follows the number's name, such as "forecast for 09:00". */
  qualifier?: string;
  /** Why there is no wind chill, in place of the usual words. */
  reason?: string;
  /** "Past your limit until 12:00" */
  badge?: string;
  sky?: (SkyAhead & { icon: InInk }) | null;
  /** Lines under the risk. Hazards belong here, with their times. */
  remarks?: (string | undefined)[];
  wetLater?: boolean;
  compact?: boolean;
  /** Stands under a rule at the foot of the card. */
  footer?: InInk;
}

const COMPACT_SIZE = 68;
const DIGIT_EM = 0.66;
const SIDE_ROOM = 2 * (space.l + space.xl);
const SKY_WIDTH = 96;

/** The answer: one large number, its risk, how long bare skin lasts and what to wear. */
export function HeroCard({
  exposure,
  qualifier,
  reason,
  badge,
  sky,
  remarks = [],
  wetLater,
  compact,
  footer,
}: HeroCardProps): ReactNode {
  const { category } = exposure;
  const { fill, text: ink, outline } = swatchOf(category, useScheme());
  const format = useFormat();
  const text = useText(weatherText);
  const guidance = useText(guidanceText);
  const scale = useTextScale();
  const room = useWindowDimensions().width - SIDE_ROOM;
  const [advised, setAdvised] = useState(false);

  const { name, risk, notes, reason: usualReason } = describeReading({ ...exposure, hazards: [] }, format);
  const number = shownValue(exposure, format);
  const why = reason ?? usualReason;
  const summary = why ?? text.colderThanAir(degreesColderThanAir(exposure, format.tempUnit));
  const lines = [...remarks, ...notes].filter(Boolean);
  const advice = briefAdvice(exposure, format, wetLater);
  const spoken = listed(
    format.aloud(`${name} ${number}${format.tempUnit}`, qualifier, risk, badge),
    summary,
    format.aloud(sky?.sentence, ...lines),
  );

  const sizeIn = (width: number): number => Math.floor(width / (number.length * DIGIT_EM));
  const beside = sky && sizeIn(room - SKY_WIDTH * scale) >= COMPACT_SIZE;
  // A reason is too long to stand beside the sky.
  const summaryBelow = beside && why !== undefined;
  const size = Math.min(
    compact ? COMPACT_SIZE : fontSize.headline,
    sizeIn(beside ? room - SKY_WIDTH * scale : room - space.l),
  );

  const remarked = lines.map((line) => (
    <Text key={line} size={14} weight="semibold" color={ink} style={styles.remark}>
      {line}
    </Text>
  ));

  return (
    <>
      <View
        testID="hero"
        style={[
          styles.hero,
          compact && styles.filling,
          { backgroundColor: fill, borderColor: category ? outline : fill },
        ]}
      >
        <Statement says={spoken} live>
          <Row spread wrap>
            <Text weight="semibold" color={ink}>
              {dotted(name, qualifier)}
            </Text>
            {badge !== undefined && <LimitBadge label={badge} />}
          </Row>
          <View style={beside ? styles.sideBySide : styles.stacked}>
            <View style={beside && styles.reading}>
              <View style={styles.number}>
                <Text
                  testID="headline"
                  size={size}
                  weight="semibold"
                  color={ink}
                  maxFontSizeMultiplier={1}
                  style={styles.digits}
                >
                  {number}
                </Text>
                <Text
                  size={Math.round(size * 0.32)}
                  color={ink}
                  maxFontSizeMultiplier={1}
                  style={styles.unit}
                >
                  {format.tempUnit}
                </Text>
              </View>
              {!summaryBelow && <Text color={ink}>{summary}</Text>}
            </View>
            {sky && (
              <View
                style={
                  beside ? [styles.skyBeside, { width: (SKY_WIDTH + space.xl) * scale }] : styles.skyBelow
                }
              >
                {sky.icon(ink)}
                <View style={styles.skyWords}>
                  <Text weight="semibold" color={ink} center={beside === true}>
                    {sky.title}
                  </Text>
                  {sky.detail !== '' && (
                    <Text size="secondary" color={ink} center={beside === true}>
                      {unbroken(sky.detail)}
                    </Text>
                  )}
                </View>
              </View>
            )}
          </View>
          {summaryBelow && (
            <Text color={ink} style={styles.remark}>
              {summary}
            </Text>
          )}
          {!advice && remarked}
        </Statement>
        {advice && (
          <RiskBar
            category={category}
            advice={advice}
            ink={ink}
            expanded={advised}
            onPress={() => setAdvised(!advised)}
          >
            {remarked}
          </RiskBar>
        )}
        {footer && <View style={[styles.rule, { backgroundColor: ink }]} />}
        {footer?.(ink)}
      </View>
      {advice && advised && (
        <Card title={guidance.whatToDo}>
          <Advice
            concern={category ? guidance.byCategory[category].concern : undefined}
            advice={fullAdvice(exposure, format, wetLater)}
          />
          <Text size="secondary" tone="muted">
            {guidance.general}
          </Text>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    borderRadius: radius.hero,
    borderWidth: 1,
    paddingHorizontal: space.l + 1,
    paddingVertical: space.l,
  },
  filling: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-end' },
  stacked: { gap: space.s },
  reading: { flex: 1 },
  number: { flexDirection: 'row', alignItems: 'baseline' },
  digits: { letterSpacing: -2, flexShrink: 0 },
  unit: { flexShrink: 0 },
  skyBeside: { alignItems: 'center', gap: space.xs, marginRight: -space.s, paddingTop: space.xs },
  skyBelow: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  skyWords: { flexShrink: 1, maxWidth: '100%' },
  remark: { marginTop: space.xs },
  rule: { height: 1, opacity: 0.25, marginVertical: space.m },
});
