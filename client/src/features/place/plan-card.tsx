import type { View } from '@windchill/core/forecast/view';
import { MILDEST_HOUR } from '@windchill/core/plan/choices';
import { mildestOf } from '@windchill/core/plan/mildest-hour';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Footprints from 'lucide-react-native/icons/footprints';
import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { placeText } from '../../i18n/catalogues/place';
import { briefText } from '../../i18n/catalogues/plan-brief';
import { dotted, type Format } from '../../i18n/format/format';
import { Icon } from '../../ui/icon';
import { Fill, Row } from '../../ui/layout';
import { useColors, useFormat, useText } from '../../ui/preferences';
import { StatementButton } from '../../ui/statement-button';
import { Text } from '../../ui/text';
import { useTextScale } from '../../ui/text-scale';
import { radius, space } from '../../ui/tokens';
import type { Summary } from '../../weather/wording/limit';
import { describeReading } from '../../weather/wording/reading';

function mildestAnswer({ next24, now }: View, format: Format): Summary {
  const text = briefText[format.language];
  const { hour, complete, nothingCold } = mildestOf(next24);
  if (nothingCold) {
    const span = [MILDEST_HOUR.startMin, MILDEST_HOUR.endMin].map(format.timeOfDay).join('–');
    return {
      title: `${complete ? text.nothingCold : text.nothingColdKnown} ${span}`,
      detail: placeText[format.language].next24,
    };
  }
  return {
    title: text.mildest(hour ? format.moment(hour.at, now) : text.unknown),
    detail: dotted(hour && describeReading(hour, format).line, !complete && text.verdict.unknown),
  };
}

/** The mildest hour, and when the limit is next reached. It always leads to the plan. */
export function PlanCard({ view, limit }: { view: View; limit?: Summary | null }): ReactNode {
  const format = useFormat();
  const text = useText(briefText);
  const colors = useColors();
  const roomy = useTextScale() < 1.5;
  const mildest = mildestAnswer(view, format);
  const answers = limit ? [mildest, limit] : [mildest];
  return (
    <StatementButton
      says={format.aloud(...answers.flatMap(({ title, detail }) => [title, detail]), text.title)}
      onPress={() => router.navigate('/plan')}
      style={[styles.card, { backgroundColor: colors.card }]}
    >
      <Fill style={styles.answers}>
        {answers.map(({ title, detail }, index) => (
          <Row key={index} gap="m">
            {roomy && <Icon of={index === 0 ? Footprints : ThermometerSnowflake} tone="accent" />}
            <Fill>
              <Text weight="semibold">{title}</Text>
              <Text size="secondary" tone="muted">
                {detail}
              </Text>
            </Fill>
          </Row>
        ))}
      </Fill>
      <Icon of={ChevronRight} tone="muted" />
    </StatementButton>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    padding: space.l,
    borderRadius: radius.card,
  },
  answers: { gap: space.m },
});
