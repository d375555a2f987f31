import type { Plan } from '@windchill/core/plan/plan';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardAction } from './card-action';
import { Finding } from './finding';
import { planText } from '../../i18n/catalogues/plan';
import { Card } from '../../ui/layout';
import { useFormat, useText } from '../../ui/preferences';
import { useTextScale } from '../../ui/text-scale';
import { space } from '../../ui/tokens';
import { LimitMark } from '../../weather/limit-mark';
import { limitSummary } from '../../weather/wording/limit';

export function LimitCard({ plan, onEdit }: { plan: Plan; onEdit: () => void }): ReactNode {
  const format = useFormat();
  const text = useText(planText);
  const scale = useTextScale();
  const { limit, limitOutlook, now } = plan;
  const words =
    limit && limitOutlook
      ? limitSummary(limit, limitOutlook, now, format)
      : { title: text.myLimit, detail: text.noLimit };
  const action = limit
    ? { label: text.change, name: text.changeLimit }
    : { label: text.set, name: text.setLimit };
  return (
    <Card style={styles.card}>
      {limitOutlook?.next && <LimitMark />}
      <View style={[styles.words, { flexBasis: 110 * scale }]}>
        <Finding {...words} />
      </View>
      <CardAction {...action} onPress={onEdit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: space.m },
  words: { flexGrow: 1, flexShrink: 1 },
});
