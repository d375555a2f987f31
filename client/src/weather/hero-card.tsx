import { degreesColderThanAir } from '@windchill/core/exposure/exposure';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Advice } from './advice';
import { RiskBar } from './risk-bar';
import { guidanceText } from '../i18n/catalogues/guidance';
import { dotted, listed } from '../i18n/format/format';
import { Card } from '../ui/layout';
import { useFormat, useScheme, useText } from '../ui/preferences';
import { Statement } from '../ui/statement';
import { Text } from '../ui/text';
import { fontSize, radius, space, swatchOf } from '../ui/tokens';
import { describeReading, type Reading, shownValue } from './wording/reading';
import { weatherText } from '../i18n/catalogues/weather';

interface HeroCardProps {
  exposure: Reading;
  /** Follows the number's name, such as "forecast for 09:00". */
  qualifier?: string;
  remark?: string;
  compact?: boolean;
  /** Draws what stands under a rule at the foot of the card, in the card's text colour. */
  footer?: (ink: string) => ReactNode;
}

const COMPACT_SIZE = 68;
const DIGIT_EM = 0.66;
const SIDE_ROOM = 2 * (space.l + space.xl);

/** The answer: one large number, its risk and how long bare skin lasts, with the advice one tap away. */
export function HeroCard({ exposure, qualifier, remark, compact, footer }: HeroCardProps): ReactNode {
  const { category } = exposure;
  const { fill, text: ink, outline } = swatchOf(category, useScheme());
  const format = useFormat();
  const text = useText(weatherText);
  const guidance = useText(guidanceText);
  const [advised, setAdvised] = useState(false);

  const { name, risk, reason, notes } = describeReading(exposure, format);
  const number = shownValue(exposure, format);
  const fitting = (useWindowDimensions().width - SIDE_ROOM) / (number.length * DIGIT_EM + 0.2);
  const size = Math.max(
    fontSize.title,
    Math.min(compact ? COMPACT_SIZE : fontSize.headline, Math.floor(fitting)),
  );
  const summary = reason ?? text.colderThanAir(degreesColderThanAir(exposure, format.tempUnit));
  const note = listed(remark, ...notes);
  const spoken = listed(format.aloud(`${name} ${number}${format.tempUnit}`, qualifier, risk), summary, note);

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
          <Text size={14} weight="semibold" color={ink}>
            {dotted(name, qualifier)}
          </Text>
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
            <Text size={Math.round(size * 0.32)} color={ink} maxFontSizeMultiplier={1}>
              {format.tempUnit}
            </Text>
          </View>
          <Text size={16} color={ink}>
            {summary}
          </Text>
          {note !== '' && (
            <Text size="secondary" color={ink} style={styles.note}>
              {note}
            </Text>
          )}
        </Statement>
        {category && (
          <RiskBar category={category} ink={ink} expanded={advised} onPress={() => setAdvised(!advised)} />
        )}
        {footer && <View style={[styles.rule, { backgroundColor: ink }]} />}
        {footer?.(ink)}
      </View>
      {category && advised && (
        <Card title={guidance.whatToDo}>
          <Advice category={category} />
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
    paddingHorizontal: space.xl - 1,
    paddingVertical: space.l,
  },
  filling: { flexGrow: 1 },
  number: { flexDirection: 'row', alignItems: 'baseline' },
  digits: { letterSpacing: -2, flexShrink: 0 },
  note: { marginTop: space.xs },
  rule: { height: 1, opacity: 0.25, marginVertical: space.m },
});
